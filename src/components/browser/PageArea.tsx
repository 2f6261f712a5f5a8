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
export function PageArea() {
    const tabIds = useBrowserState(state => state.tabs.map(tab => tab.id));
    const isTimerHidden = useRuntimeState(state => state.session.isTimerHidden);
    const restrictionKind = useRuntimeState(state => state.restriction?.kind);
    // The URL is selected only with an error, so that a navigation does not render this component.
    const { activeTabId, error, failedUrl, isOnStartPage, isLoaded } = useActiveTab(tab => ({
        activeTabId: tab.id,
        error: tab.error,
        failedUrl: tab.error && getDisplayUrl(tab),
        isOnStartPage: isStartPage(tab),
        isLoaded: hasLoadedPage(tab),
    }));
    const isPageVisible = !isOnStartPage && !error && (!restrictionKind || restrictionKind === 'scrollInterstitial');

    return (
        <View style={styles.area}>
            {tabIds.map(tabId => (
                <TabPage key={tabId} tabId={tabId} isVisible={isPageVisible && tabId === activeTabId} />
            ))}
            {isOnStartPage && <StartPage />}
            {error && failedUrl ? <ErrorPage error={error} host={getHost(failedUrl) ?? failedUrl} /> : null}
            {isLoaded && !restrictionKind && !isTimerHidden && <FloatingTimer />}
        </View>
    );
}

const styles = StyleSheet.create({
    area: { flex: 1, overflow: 'hidden' },
});
