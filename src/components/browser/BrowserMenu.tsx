import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import ChartArea from 'lucide-react-native/icons/chart-area';
import Library from 'lucide-react-native/icons/library';
import Monitor from 'lucide-react-native/icons/monitor';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import TextSearch from 'lucide-react-native/icons/text-search';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { MAX_TAB_COUNT } from '../../constants/limits';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDomainGrouping } from '../../hooks/useReports';
import { useRuntimeState } from '../../hooks/useRuntime';
import { useServices } from '../../hooks/useServices';
import { useActiveTab, useBrowserState } from '../../hooks/useTabs';
import { layout } from '../../theme/layout';
import { hasLoadedPage } from '../../utils/tabs';
import { getHost } from '../../utils/url';
import { AppText } from '../AppText';
import { Columns } from '../Columns';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { SettingSwitch } from '../settings/SettingSwitch';
import { SiteRuleRows } from '../SiteRuleRows';
import { SwitchRow } from '../SwitchRow';
import { BottomSheet } from './BottomSheet';
import { MenuTile } from './MenuTile';

interface BrowserMenuProps {
    onClose(): void;
    onFind(): void;
}

export function BrowserMenu({ onClose, onFind }: BrowserMenuProps) {
    const { browser, tabs, bookmarks, externalLinks, runtime } = useServices();
    const navigation = useAppNavigation();
    const { getReportDomain } = useDomainGrouping();
    const { url, title, isDesktopSite } = useActiveTab(tab => tab);
    const host = getHost(url) ?? '';
    const hasPage = useActiveTab(hasLoadedPage);
    const canOpenTab = useBrowserState(state => state.tabs.length < MAX_TAB_COUNT);
    const isBookmarked = useStore(bookmarks.store, state => state.value.some(bookmark => bookmark.url === url));
    const isTimerHidden = useRuntimeState(state => state.session.isTimerHidden);

    function createClosingHandler(action: () => void) {
        return () => {
            onClose();
            action();
        };
    }

    function toggleBookmark() {
        if (isBookmarked) {
            bookmarks.removeBookmark(url);
        } else {
            bookmarks.addBookmark({ url, title });
        }
    }

    return (
        <BottomSheet closeLabel="Close" onClose={onClose}>
            {hasPage && (
                <AppText role="heading" variant="caption" weight="600" numberOfLines={1} style={layout.centeredText}>
                    {host}
                </AppText>
            )}
            <Columns>
                {hasPage && (
                    <>
                        <View style={layout.wrapRow}>
                            <MenuTile
                                icon={isBookmarked ? BookmarkCheck : Bookmark}
                                label={isBookmarked ? 'Bookmarked' : 'Bookmark'}
                                accessibilityLabel={isBookmarked ? 'Remove bookmark' : 'Bookmark'}
                                isActive={isBookmarked}
                                onPress={createClosingHandler(toggleBookmark)}
                            />
                            <MenuTile
                                icon={Share}
                                label="Share"
                                onPress={createClosingHandler(() => externalLinks.shareUrl(url))}
                            />
                            <MenuTile icon={TextSearch} label="Find in page" onPress={onFind} />
                        </View>
                        <SiteRuleRows domain={getReportDomain(host)} url={url} />
                    </>
                )}
                <>
                    <RowGroup>
                        {hasPage && (
                            <SwitchRow
                                icon={Monitor}
                                title="Desktop site"
                                isOn={isDesktopSite}
                                onChange={createClosingHandler(() => browser.setDesktopSite(!isDesktopSite))}
                            />
                        )}
                        <SettingSwitch name="grayscale" />
                        {isTimerHidden && (
                            <Row
                                icon={Timer}
                                title="Show timer"
                                trailing={null}
                                onPress={createClosingHandler(() =>
                                    runtime.dispatch({ type: 'timerVisibilityChanged', isTimerHidden: false }),
                                )}
                            />
                        )}
                    </RowGroup>
                    <View style={layout.wrapRow}>
                        <MenuTile
                            icon={Plus}
                            label="New tab"
                            isDisabled={!canOpenTab}
                            onPress={createClosingHandler(tabs.openTab)}
                        />
                        <MenuTile
                            icon={Library}
                            label="Bookmarks"
                            onPress={createClosingHandler(() => navigation.navigate('Bookmarks'))}
                        />
                        <MenuTile
                            icon={RotateCcwClock}
                            label="Visited pages"
                            onPress={createClosingHandler(() => navigation.navigate('VisitedPages'))}
                        />
                    </View>
                    <View style={layout.wrapRow}>
                        <MenuTile
                            icon={ChartArea}
                            label="Time report"
                            onPress={createClosingHandler(() => navigation.navigate('History'))}
                        />
                        <MenuTile
                            icon={Settings}
                            label="Settings"
                            onPress={createClosingHandler(() => navigation.navigate('Settings'))}
                        />
                    </View>
                </>
            </Columns>
        </BottomSheet>
    );
}
