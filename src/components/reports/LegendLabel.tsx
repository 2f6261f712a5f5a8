import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useWindowShape';
import { layout } from '../../theme/layout';
import { AppText } from '../AppText';

export function LegendLabel({ label, color }: { label: string; color: string }) {
    const lineCount = useIsLargeText() ? 2 : 1;
    return (
        <View style={styles.label}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <AppText variant="caption" color="textSecondary" numberOfLines={lineCount} style={layout.shrink}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    label: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
    dot: { width: 8, height: 8, borderRadius: 4 },
});
