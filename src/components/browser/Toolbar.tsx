import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useColors } from '../../hooks/useColors';
import { useIsLandscape } from '../../hooks/useWindowShape';
import { useServices } from '../../hooks/useServices';
import { useActiveTab } from '../../hooks/useTabs';
import { layout } from '../../theme/layout';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { canTabGoForward, isStartPage } from '../../utils/tabs';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { AddressBar } from './AddressBar';
import { BottomBar } from './BottomBar';
import { LoadProgress } from './LoadProgress';

interface ToolbarProps {
    onEditAddress(): void;
    onOpenMenu(): void;
}

function TabCountButton() {
    const colors = useColors();
    const navigation = useAppNavigation();
    const tabCount = useStore(useServices().tabs.store, state => state.tabs.length);
    return (
        <Touchable
            aria-label={`Tabs, ${tabCount} open`}
            onPress={() => navigation.navigate('Tabs')}
            style={styles.tabButton}>
            <View style={[styles.tabCount, { borderColor: colors.text }]}>
                <AppText variant="footnote" weight="700" allowFontScaling={false}>
                    {tabCount}
                </AppText>
            </View>
        </Touchable>
    );
}

export function Toolbar({ onEditAddress, onOpenMenu }: ToolbarProps) {
    const { browser } = useServices();
    const navigation = useAppNavigation();
    const isLandscape = useIsLandscape();
    const isBackDisabled = useActiveTab(isStartPage);
    const canGoForward = useActiveTab(canTabGoForward);
    return (
        <BottomBar style={isLandscape ? [layout.row, styles.singleRow] : styles.twoRows}>
            <LoadProgress />
            <View style={isLandscape && layout.fill}>
                <AddressBar onEdit={onEditAddress} />
            </View>
            <View style={styles.buttons}>
                <IconButton icon={ArrowLeft} label="Back" isDisabled={isBackDisabled} onPress={browser.goBack} />
                <IconButton icon={ArrowRight} label="Forward" isDisabled={!canGoForward} onPress={browser.goForward} />
                <IconButton icon={ChartColumn} label="Dashboard" onPress={() => navigation.navigate('Dashboard')} />
                <TabCountButton />
                <IconButton icon={Ellipsis} label="Menu" onPress={onOpenMenu} />
            </View>
        </BottomBar>
    );
}

const styles = StyleSheet.create({
    twoRows: { gap: SPACING.xs, paddingTop: 10, paddingBottom: 2 },
    singleRow: { paddingVertical: SPACING.xs },
    buttons: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
    tabButton: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
    tabCount: {
        width: 22,
        height: 22,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.sm,
        borderWidth: 1.5,
    },
});
