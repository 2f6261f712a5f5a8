import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useColors';
import { clampNumber } from '../utils/numbers';

interface UsageBarProps {
    fraction: number;
    color: string;
}

export function UsageBarTrack({ children }: { children: ReactNode }) {
    const colors = useColors();
    return <View style={[styles.bar, { backgroundColor: colors.border }]}>{children}</View>;
}

export function UsageBarFill({ fraction, color }: UsageBarProps) {
    return (
        <View
            testID="usageBarFill"
            style={[styles.bar, { width: `${clampNumber(fraction, 0, 1) * 100}%`, backgroundColor: color }]}
        />
    );
}

export function UsageBar(props: UsageBarProps) {
    return (
        <UsageBarTrack>
            <UsageBarFill {...props} />
        </UsageBarTrack>
    );
}

const styles = StyleSheet.create({
    bar: { height: 4, borderRadius: 2 },
});
