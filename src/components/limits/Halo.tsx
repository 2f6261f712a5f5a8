import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint } from '../../theme/colors';

/** Two concentric circles, tinted with the #RRGGBB `color`, around `children`. */
export function Halo({ color, children }: { color: string; children: ReactNode }) {
    const circleStyle = [styles.circle, { backgroundColor: getTint(color) }];
    return (
        <View style={circleStyle}>
            <View style={circleStyle}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    circle: { padding: 22, borderRadius: '50%' },
});
