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

export interface RingShape {
    size: number;
    strokeWidth: number;
}

interface RingTrackProps extends RingShape {
    /** SVG circles with the props of `getArcProps`. */
    arcs: ReactNode;
    children?: ReactNode;
}

interface RingProps extends RingShape {
    arcs: Arc[];
    children?: ReactNode;
}

function getCircleProps({ size, strokeWidth }: RingShape) {
    return { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, fill: 'none', strokeWidth };
}

export function getArcProps(shape: RingShape, start: number, end: number) {
    const circleProps = getCircleProps(shape);
    const circumference = 2 * Math.PI * circleProps.r;
    return {
        ...circleProps,
        strokeDasharray: [(end - start) * circumference, circumference],
        strokeDashoffset: -start * circumference,
    };
}

export function RingTrack({ arcs, children, ...shape }: RingTrackProps) {
    const colors = useColors();
    const { size } = shape;
    return (
        <View style={[styles.ring, { width: size, height: size }]}>
            <View aria-hidden style={styles.drawing}>
                <Svg width={size} height={size}>
                    <Circle {...getCircleProps(shape)} stroke={colors.border} />
                    {arcs}
                </Svg>
            </View>
            {children}
        </View>
    );
}

export function Ring({ arcs, children, ...shape }: RingProps) {
    const colors = useColors();
    const circles = arcs
        .filter(({ start, end }) => end > start)
        .map(({ start, end, color }) => (
            <Circle
                key={color}
                {...getArcProps(shape, start, end)}
                stroke={colors[color]}
                strokeLinecap={arcs.length === 1 ? 'round' : 'butt'}
            />
        ));
    return (
        <RingTrack {...shape} arcs={circles}>
            {children}
        </RingTrack>
    );
}

const styles = StyleSheet.create({
    ring: { alignItems: 'center', justifyContent: 'center' },
    drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
