import { memo, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntimeState } from '../../hooks/useRuntime';
import { useServices } from '../../hooks/useServices';
import { useBrowserState } from '../../hooks/useTabs';
import { isTabOnScreen } from '../../tracking/activity';
import type { PageEvent, PageHandle } from '../../types/page';
import { Reader } from './Reader';

interface TabPageProps {
    tabId: string;
    isVisible: boolean;
}

/** Hides a page under the reader view at its last height, which the collapsing toolbar would change. */
function PageFrame({ isCovered, children }: { isCovered: boolean; children: ReactNode }) {
    const [height, setHeight] = useState<number>();
    return (
        <View
            collapsable={false}
            aria-hidden={isCovered}
            onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
            style={[StyleSheet.absoluteFill, isCovered && [styles.hidden, { height }]]}>
            {children}
        </View>
    );
}

export const TabPage = memo(function TabPage({ tabId, isVisible }: TabPageProps) {
    const { device, pages, pageEvents } = useServices();
    const page = useBrowserState(state => {
        const tab = state.tabs.find(({ id }) => id === tabId);
        return (
            tab && {
                request: tab.request,
                viewKey: tab.viewKey,
                config: tab.pageConfig,
                isDesktopSite: tab.isDesktopSite,
                reader: tab.reader,
                isPlaybackTab: tabId === state.playbackTabId,
            }
        );
    });
    const isUncovered = useRuntimeState(state => isTabOnScreen(tabId, state.browser) && !state.restriction);
    const setHandle = useCallback((handle: PageHandle | null) => pages.setHandle(tabId, handle), [pages, tabId]);
    const handleEvent = useCallback((event: PageEvent) => pageEvents.handleEvent(tabId, event), [pageEvents, tabId]);
    const shouldAllowNavigation = useCallback(
        (url: string) => pageEvents.shouldAllowNavigation(tabId, url),
        [pageEvents, tabId],
    );

    if (!page?.request) {
        return null;
    }
    return (
        <View
            collapsable={false}
            aria-hidden={!isVisible}
            style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}>
            <PageFrame isCovered={page.reader !== null}>
                <device.PageView
                    key={page.viewKey}
                    ref={setHandle}
                    tabId={tabId}
                    request={page.request}
                    initialConfig={page.config}
                    isDesktopSite={page.isDesktopSite}
                    isInteractive={isVisible && isUncovered && !page.reader}
                    shouldKeepVisible={page.isPlaybackTab}
                    shouldAllowNavigation={shouldAllowNavigation}
                    shouldPreventAppLink={pageEvents.shouldPreventAppLink}
                    shouldAllowPopupUrl={url => pageEvents.shouldAllowPopupUrl(tabId, url)}
                    onEvent={handleEvent}
                />
            </PageFrame>
            {page.reader && <Reader tabId={tabId} state={page.reader} isGrayscale={page.config.isGrayscale} />}
        </View>
    );
});

const styles = StyleSheet.create({
    // `display: 'none'` would destroy the web view on iOS.
    hidden: { opacity: 0, pointerEvents: 'none' },
});
