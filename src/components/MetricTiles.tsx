import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout } from '../theme/layout';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';

export interface Metric {
    label: string;
    value: string;
}

const MIN_TILE_WIDTH = 88;
const NARROW_WINDOW_WIDTH = 360;

export function MetricTiles({ metrics }: { metrics: Metric[] }) {
    const { width, fontScale } = useWindowDimensions();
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
                    <AppText variant={width < NARROW_WINDOW_WIDTH ? 'headline' : 'title'}>{value}</AppText>
                </Card>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { flexGrow: 1, gap: SPACING.xs, padding: SPACING.md, paddingRight: SPACING.xs },
});
