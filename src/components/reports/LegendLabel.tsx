import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { AppText } from '../AppText';

export function LegendLabel({ label, color }: { label: string; color: string }) {
    return (
        <View style={styles.label}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <AppText variant="caption" color="textSecondary" numberOfLines={1} style={layout.shrink}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    label: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
    dot: { width: 8, height: 8, borderRadius: 4 },
});
