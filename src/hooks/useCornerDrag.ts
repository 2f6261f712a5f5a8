import { useEffect } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { TimerCorner } from '../types/settings';

// 0 is the left or top edge of the area, and 1 the right or bottom edge.
const CORNER_POSITIONS: Record<TimerCorner, { x: number; y: number }> = {
    tl: { x: 0, y: 0 },
    tr: { x: 1, y: 0 },
    bl: { x: 0, y: 1 },
    br: { x: 1, y: 1 },
};
const SPRING = { duration: 260, dampingRatio: 0.8 };
// A release counts as being where its velocity would carry the item in this time.
const FLING_PROJECTION_SEC = 0.15;

function getNearestCorner(x: number, y: number): TimerCorner {
    'worklet';
    return `${y < 0.5 ? 't' : 'b'}${x < 0.5 ? 'l' : 'r'}`;
}

function springToCorner(x: SharedValue<number>, y: SharedValue<number>, corner: TimerCorner, isTopOnly: boolean) {
    'worklet';
    x.set(withSpring(CORNER_POSITIONS[corner].x, SPRING));
    y.set(withSpring(isTopOnly ? 0 : CORNER_POSITIONS[corner].y, SPRING));
}

/**
 * Lets an absolutely positioned item be dragged within an area, and springs it to the nearest corner.
 * While `isTopOnly`, it rests at the top on the side of `corner`.
 */
export function useCornerDrag(corner: TimerCorner, isTopOnly: boolean, onCornerChange: (corner: TimerCorner) => void) {
    const x = useSharedValue(CORNER_POSITIONS[corner].x);
    const y = useSharedValue(CORNER_POSITIONS[corner].y);
    const areaSize = useSharedValue({ width: 0, height: 0 });
    const itemSize = useSharedValue({ width: 0, height: 0 });

    function getTravel() {
        'worklet';
        return {
            x: Math.max(1, areaSize.get().width - itemSize.get().width),
            y: Math.max(1, areaSize.get().height - itemSize.get().height),
        };
    }

    const gesture = usePanGesture({
        testID: 'timerDrag',
        onUpdate: ({ changeX, changeY }) => {
            'worklet';
            x.set(clamp(x.get() + changeX / getTravel().x, 0, 1));
            y.set(clamp(y.get() + changeY / getTravel().y, 0, 1));
        },
        onDeactivate: ({ velocityX, velocityY }) => {
            'worklet';
            const nearestCorner = getNearestCorner(
                x.get() + (velocityX * FLING_PROJECTION_SEC) / getTravel().x,
                y.get() + (velocityY * FLING_PROJECTION_SEC) / getTravel().y,
            );
            springToCorner(x, y, nearestCorner, isTopOnly);
            scheduleOnRN(onCornerChange, nearestCorner);
        },
    });

    useEffect(() => springToCorner(x, y, corner, isTopOnly), [x, y, corner, isTopOnly]);

    // Percentages keep the item in its corner when it or the area changes size.
    const positionStyle = useAnimatedStyle(() => ({
        left: `${x.get() * 100}%`,
        top: `${y.get() * 100}%`,
        transform: [{ translateX: `${x.get() * -100}%` }, { translateY: `${y.get() * -100}%` }],
    }));

    // For a child of the area, which it keeps at least as high as the item.
    const spacerStyle = useAnimatedStyle(() => ({ height: itemSize.get().height }));

    return {
        gesture,
        spacerStyle,
        positionStyle,
        handleAreaLayout: ({ nativeEvent }: LayoutChangeEvent) => areaSize.set(nativeEvent.layout),
        handleItemLayout: ({ nativeEvent }: LayoutChangeEvent) => itemSize.set(nativeEvent.layout),
    };
}
