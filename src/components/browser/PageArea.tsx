import { StyleSheet, View } from 'react-native';
import { useRuntimeState } from '../../hooks/useRuntime';
import { useActiveTab, useBrowserState } from '../../hooks/useTabs';
import { getDisplayUrl, hasLoadedPage, isStartPage } from '../../utils/tabs';
import { getHost } from '../../utils/url';
import { ErrorPage } from './ErrorPage';
import { FloatingTimer } from './FloatingTimer';
import { StartPage } from './StartPage';
import { TabPage } from './TabPage';

/** Every mounted page, with the start page, an error page or the timer for the active tab. */
export function PageArea({ isRestricted }: { isRestricted: boolean }) {
    const tabIds = useBrowserState(state => state.tabs.map(tab => tab.id));
    const isTimerHidden = useRuntimeState(state => state.session.isTimerHidden);
    const { activeTabId, url, error, isLoaded, isOnStartPage } = useActiveTab(tab => ({
        activeTabId: tab.id,
        url: getDisplayUrl(tab),
        error: tab.error,
        isLoaded: hasLoadedPage(tab),
        isOnStartPage: isStartPage(tab),
    }));
    const host = getHost(url);
    const isPageVisible = !isOnStartPage && !error && !isRestricted;

    return (
        <View style={styles.area}>
            {tabIds.map(tabId => (
                <TabPage key={tabId} tabId={tabId} isVisible={isPageVisible && tabId === activeTabId} />
            ))}
            {isOnStartPage && <StartPage />}
            {!isOnStartPage && error && <ErrorPage error={error} host={host ?? url} />}
            {isPageVisible && isLoaded && host !== null && !isTimerHidden && <FloatingTimer url={url} />}
        </View>
    );
}

const styles = StyleSheet.create({
    area: { flex: 1, overflow: 'hidden' },
});
