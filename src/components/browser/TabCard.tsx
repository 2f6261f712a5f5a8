import House from 'lucide-react-native/icons/house';
import Volume from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { useRuntimeState } from '../../hooks/useRuntime';
import { useServices } from '../../hooks/useServices';
import { findBlock } from '../../tracking/accessPolicy';
import type { OpenTab } from '../../types/browser';
import type { BlockReason } from '../../types/rules';
import { getDisplayUrl } from '../../utils/tabs';
import { getHost } from '../../utils/url';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { RowWithActions } from '../RowWithActions';

interface TabCardProps {
    tab: OpenTab;
    isActive: boolean;
    onSelect(): void;
}

const BLOCK_LABELS: Record<BlockReason, string> = {
    quota: 'Used up',
    nightlyBlockSchedule: 'Bedtime',
    workHours: 'Work hours',
    manualBlock: 'Focus',
    reminderBlock: 'On a break',
};

export function TabCard({ tab, isActive, onSelect }: TabCardProps) {
    const { tabs } = useServices();
    const colors = useColors();
    const host = getHost(getDisplayUrl(tab)) ?? undefined;
    const blockReason = useRuntimeState(state => findBlock(getDisplayUrl(tab), state)?.reason);
    const blockLabel = blockReason && BLOCK_LABELS[blockReason];
    const title = (!tab.error && tab.title) || host || 'Start page';
    const states = [isActive && 'Current tab', tab.isAudible && 'Playing', blockLabel];
    return (
        <Card style={[styles.card, isActive && { borderColor: colors.accent }]}>
            <RowWithActions
                host={host}
                icon={host ? undefined : House}
                title={title}
                description={host ?? 'Nothing open yet'}
                aria-valuetext={states.filter(Boolean).join(', ')}
                badge={blockLabel && <Badge label={blockLabel} color="textSecondary" />}
                trailing={tab.isAudible && <Icon icon={Volume} color="accent" />}
                onPress={onSelect}>
                <IconButton icon={X} label={`Close ${title}`} variant="subtle" onPress={() => tabs.closeTab(tab.id)} />
            </RowWithActions>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { marginBottom: 10, paddingHorizontal: 0, paddingVertical: 5 },
});
