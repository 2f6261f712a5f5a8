import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useColors';
import { clampNumber } from '../utils/numbers';

interface UsageBarProps {
    fraction: number;
    color: string;
}

export function UsageBar({ fraction, color }: UsageBarProps) {
    const colors = useColors();
    return (
        <View style={[styles.bar, { backgroundColor: colors.border }]}>
            <View
                testID="usageBarFill"
                style={[styles.bar, { width: `${clampNumber(fraction, 0, 1) * 100}%`, backgroundColor: color }]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { height: 4, borderRadius: 2 },
});
