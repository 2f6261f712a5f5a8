import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsLargeText, useIsNarrow } from '../hooks/useWindowShape';
import { layout } from '../theme/layout';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';

export interface Metric {
    label: string;
    value: string;
}

const MIN_TILE_WIDTH = 88;
/** The characters that fit across all tiles of a row in the larger type. */
const MAX_LARGE_ROW_LENGTHS = { narrow: 16, regular: 22 };

export function MetricTiles({ metrics }: { metrics: Metric[] }) {
    const { fontScale } = useWindowDimensions();
    const isNarrow = useIsNarrow();
    // Large text wraps the tiles into rows of one or two.
    const isWrapped = useIsLargeText();
    const longestValueLength = Math.max(...metrics.map(({ value }) => value.length));
    const isCompact = longestValueLength * metrics.length > MAX_LARGE_ROW_LENGTHS[isNarrow ? 'narrow' : 'regular'];
    const isCramped = isNarrow && !isWrapped && (isCompact || metrics.length > 2);
    return (
        <View style={layout.wrapRow}>
            {metrics.map(({ label, value }) => (
                <Card
                    key={label}
                    accessible
                    aria-label={`${label}, ${value}`}
                    style={[styles.tile, isCramped && styles.crampedTile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
                    <AppText variant="overline" color="textSecondary" style={isCramped && styles.crampedLabel}>
                        {label}
                    </AppText>
                    <AppText variant={isCompact ? 'headline' : 'title'} style={isCramped && styles.crampedValue}>
                        {value}
                    </AppText>
                </Card>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { flexGrow: 1, gap: SPACING.xs, padding: SPACING.md },
    crampedTile: { paddingHorizontal: SPACING.sm },
    crampedLabel: { letterSpacing: 0 },
    crampedValue: { fontSize: 16, lineHeight: 22, letterSpacing: -0.3 },
});
