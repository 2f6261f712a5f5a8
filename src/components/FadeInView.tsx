import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../theme/tokens';

interface FadeInViewProps extends ViewProps {
    /** The vertical offset from which the view slides into position. */
    startOffset?: number;
}

const START_OPACITY = 0.2;

/** Animates once, on mount. Reanimated skips the animation under reduced motion. */
export function FadeInView({ startOffset = 0, style, ...viewProps }: FadeInViewProps) {
    const progress = useSharedValue(0);
    const animatedStyle = useAnimatedStyle(() => ({
        opacity: START_OPACITY + (1 - START_OPACITY) * progress.get(),
        transform: [{ translateY: startOffset * (1 - progress.get()) }],
    }));

    useEffect(() => progress.set(withTiming(1, { duration: MOTION_DURATION_MS })), [progress]);

    return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
