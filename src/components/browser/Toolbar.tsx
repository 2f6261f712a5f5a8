import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsLandscape } from '../../hooks/useWindowShape';
import { useServices } from '../../hooks/useServices';
import { useActiveTab } from '../../hooks/useTabs';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { canTabGoForward, isStartPage } from '../../utils/tabs';
import { IconButton } from '../IconButton';
import { AddressBar } from './AddressBar';
import { BottomBar } from './BottomBar';
import { LoadProgress } from './LoadProgress';
import { TabCountButton } from './TabCountButton';

interface ToolbarProps {
    onEditAddress(): void;
    onOpenMenu(): void;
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
});
