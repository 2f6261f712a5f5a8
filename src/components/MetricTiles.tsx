import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsNarrow } from '../hooks/useWindowShape';
import { layout } from '../theme/layout';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';

export interface Metric {
    label: string;
    value: string;
}

const MIN_TILE_WIDTH = 88;
const MAX_LARGE_VALUE_LENGTH = 7;

export function MetricTiles({ metrics }: { metrics: Metric[] }) {
    const { fontScale } = useWindowDimensions();
    const isNarrow = useIsNarrow();
    const isCompact =
        metrics.length > 2 && (isNarrow || metrics.some(({ value }) => value.length > MAX_LARGE_VALUE_LENGTH));
    return (
        <View style={layout.wrapRow}>
            {metrics.map(({ label, value }) => (
                <Card
                    key={label}
                    accessible
                    aria-label={`${label}, ${value}`}
                    style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
                    <AppText variant="overline" color="textSecondary">
                        {label}
                    </AppText>
                    <AppText variant={isCompact ? 'headline' : 'title'}>{value}</AppText>
                </Card>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { flexGrow: 1, gap: SPACING.xs, padding: SPACING.md, paddingRight: 0 },
});
