import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface RoundedBoxProps {
    size: number;
    backgroundColor: string;
    children: ReactNode;
}

export const RADIUS_RATIO = 0.28;

export function RoundedBox({ size, backgroundColor, children }: RoundedBoxProps) {
    return (
        <View
            aria-hidden
            style={[styles.box, { width: size, height: size, borderRadius: size * RADIUS_RATIO, backgroundColor }]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    box: { alignItems: 'center', justifyContent: 'center' },
});
