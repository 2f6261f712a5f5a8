import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsLandscape } from '../../hooks/useWindowShape';
import { useServices } from '../../hooks/useServices';
import { useActiveTab } from '../../hooks/useTabs';
import { useToolbarCollapse } from '../../hooks/useToolbarCollapse';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { canTabGoForward, isStartPage } from '../../utils/tabs';
import { IconButton } from '../IconButton';
import { AddressBar } from './AddressBar';
import { BottomBar } from './BottomBar';
import { CollapsedToolbar } from './CollapsedToolbar';
import { LoadProgress } from './LoadProgress';
import { TabCountButton } from './TabCountButton';

interface ToolbarProps {
    onEditAddress(): void;
    onOpenMenu(): void;
}

function HistoryButtons() {
    const { browser } = useServices();
    const isBackDisabled = useActiveTab(isStartPage);
    const canGoForward = useActiveTab(canTabGoForward);
    return (
        <>
            <IconButton icon={ArrowLeft} label="Back" isDisabled={isBackDisabled} onPress={browser.goBack} />
            <IconButton icon={ArrowRight} label="Forward" isDisabled={!canGoForward} onPress={browser.goForward} />
        </>
    );
}

const ExpandedToolbar = memo(function ExpandedToolbar({ onEditAddress, onOpenMenu }: ToolbarProps) {
    const navigation = useAppNavigation();
    const isLandscape = useIsLandscape();
    return (
        <BottomBar style={isLandscape ? [layout.row, styles.singleRow] : styles.twoRows}>
            <LoadProgress />
            <View style={isLandscape && layout.fill}>
                <AddressBar onEdit={onEditAddress} />
            </View>
            <View style={styles.buttons}>
                <HistoryButtons />
                <IconButton icon={ChartColumn} label="Dashboard" onPress={() => navigation.navigate('Dashboard')} />
                <TabCountButton />
                <IconButton icon={Ellipsis} label="Menu" onPress={onOpenMenu} />
            </View>
        </BottomBar>
    );
});

/** The page is resized in one step and stays anchored at its top, since each step would make it lay out again. */
export function Toolbar(props: ToolbarProps) {
    const { isCollapsed, expandToolbar } = useToolbarCollapse();
    return (
        <>
            {/* Stays mounted, so that expanding it renders none of its controls. */}
            <View style={isCollapsed && styles.hidden}>
                <ExpandedToolbar {...props} />
            </View>
            {isCollapsed && <CollapsedToolbar onExpand={expandToolbar} />}
        </>
    );
}

const styles = StyleSheet.create({
    hidden: { display: 'none' },
    twoRows: { gap: SPACING.xs, paddingTop: 10, paddingBottom: 2 },
    singleRow: { paddingVertical: SPACING.xs },
    buttons: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
});
