import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../hooks/useColors';
import type { ColorRole } from '../theme/colors';

/** `start` and `end` are fractions of a full turn, clockwise from the top. */
interface Arc {
    start: number;
    end: number;
    color: ColorRole;
}

interface RingProps {
    size: number;
    strokeWidth: number;
    arcs: Arc[];
    children?: ReactNode;
}

export function Ring({ size, strokeWidth, arcs, children }: RingProps) {
    const colors = useColors();
    const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, fill: 'none', strokeWidth };
    const circumference = 2 * Math.PI * circle.r;
    return (
        <View style={[styles.ring, { width: size, height: size }]}>
            <View aria-hidden style={styles.drawing}>
                <Svg width={size} height={size}>
                    <Circle {...circle} stroke={colors.border} />
                    {arcs
                        .filter(({ start, end }) => end > start)
                        .map(({ start, end, color }) => (
                            <Circle
                                key={color}
                                {...circle}
                                stroke={colors[color]}
                                strokeDasharray={[(end - start) * circumference, circumference]}
                                strokeDashoffset={-start * circumference}
                                strokeLinecap={arcs.length === 1 ? 'round' : 'butt'}
                            />
                        ))}
                </Svg>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { alignItems: 'center', justifyContent: 'center' },
    drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
