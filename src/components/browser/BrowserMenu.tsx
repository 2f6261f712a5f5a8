import ChartArea from 'lucide-react-native/icons/chart-area';
import Contrast from 'lucide-react-native/icons/contrast';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Library from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import Target from 'lucide-react-native/icons/target';
import { View } from 'react-native';
import { MAX_TAB_COUNT } from '../../constants/limits';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useArePreferencesLoaded } from '../../hooks/useLoadState';
import { usePreference, useSetting } from '../../hooks/usePreferences';
import { useDomainGrouping } from '../../hooks/useReports';
import { useRuntimeState } from '../../hooks/useRuntime';
import { useServices } from '../../hooks/useServices';
import { useActiveTab, useBrowserState } from '../../hooks/useTabs';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { hasLoadedPage } from '../../utils/tabs';
import { getHost } from '../../utils/url';
import { Columns } from '../Columns';
import { Row } from '../Row';
import { Section } from '../Section';
import { SiteRuleRows } from '../SiteRuleRows';
import { BottomSheet } from './BottomSheet';
import { MenuPageTiles } from './MenuPageTiles';
import { MenuTile, MenuTileGroup } from './MenuTile';

interface BrowserMenuProps {
    onClose(): void;
    onOpenPanel(panel: 'find' | 'focus'): void;
}

// Side by side, the two long labels would touch at 320 pt.
const DESTINATIONS = [
    { icon: RotateCcwClock, label: 'Visited pages', route: 'VisitedPages' },
    { icon: Library, label: 'Bookmarks', route: 'Bookmarks' },
    { icon: ChartArea, label: 'Usage history', route: 'History' },
    { icon: Settings, label: 'Settings', route: 'Settings' },
] as const;

function GrayscaleTile() {
    const { preferences } = useServices();
    const isGrayscale = useSetting('grayscale');
    const isLoaded = useArePreferencesLoaded('settings');
    return (
        <MenuTile
            isSwitch
            icon={Contrast}
            label="Grayscale"
            isActive={isGrayscale}
            isDisabled={!isLoaded}
            onPress={() => preferences.updateSettings({ grayscale: !isGrayscale })}
        />
    );
}

export function BrowserMenu({ onClose, onOpenPanel }: BrowserMenuProps) {
    const { tabs, externalLinks, runtime } = useServices();
    const navigation = useAppNavigation();
    const { getReportDomain } = useDomainGrouping();
    const url = useActiveTab(tab => (hasLoadedPage(tab) ? tab.url : ''));
    const host = getHost(url);
    const canOpenTab = useBrowserState(state => state.tabs.length < MAX_TAB_COUNT);
    const canOpenInOtherBrowser = useRuntimeState(() => externalLinks.canOpenInOtherBrowser(url));
    const isTimerHidden = useRuntimeState(state => state.session.isTimerHidden);
    const isFocusActive = Boolean(usePreference('temporaryBlocks').manualBlock);

    function createClosingHandler(action: () => void) {
        return () => {
            onClose();
            action();
        };
    }

    const showTimer = createClosingHandler(() =>
        runtime.dispatch({ type: 'timerVisibilityChanged', isTimerHidden: false }),
    );

    return (
        <BottomSheet closeLabel="Close" onClose={onClose}>
            <Section
                isFirst
                title={host ?? 'Menu'}
                action={isTimerHidden ? { label: 'Show timer', onPress: showTimer } : undefined}>
                <Columns gap={SPACING.sm}>
                    {host !== null && (
                        <SiteRuleRows domain={getReportDomain(host)} url={url}>
                            {canOpenInOtherBrowser && (
                                <Row
                                    icon={ExternalLink}
                                    title="Open in another browser"
                                    trailing={null}
                                    onPress={createClosingHandler(() => externalLinks.openInOtherBrowser(url))}
                                />
                            )}
                        </SiteRuleRows>
                    )}
                    <View style={layout.tightStack}>
                        <MenuTileGroup>
                            {host !== null && (
                                <MenuPageTiles
                                    createClosingHandler={createClosingHandler}
                                    onFind={() => onOpenPanel('find')}
                                />
                            )}
                            <GrayscaleTile />
                            <MenuTile
                                icon={Target}
                                label="Focus now"
                                isActive={isFocusActive}
                                onPress={() => onOpenPanel('focus')}
                            />
                            <MenuTile
                                icon={Plus}
                                label="New tab"
                                isDisabled={!canOpenTab}
                                onPress={createClosingHandler(tabs.openTab)}
                            />
                        </MenuTileGroup>
                        <MenuTileGroup>
                            {DESTINATIONS.map(({ route, ...tile }) => (
                                <MenuTile
                                    key={route}
                                    {...tile}
                                    onPress={createClosingHandler(() => navigation.navigate(route))}
                                />
                            ))}
                        </MenuTileGroup>
                    </View>
                </Columns>
            </Section>
        </BottomSheet>
    );
}
