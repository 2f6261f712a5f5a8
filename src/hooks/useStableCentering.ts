import { useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';

/**
 * Centers content vertically by its first measured height, so that its top stays in place when it later grows or
 * shrinks. A new `layoutKey` centers it again.
 */
export function useStableCentering(layoutKey: string) {
    const [containerHeight, setContainerHeight] = useState(0);
    const [measurement, setMeasurement] = useState<{ layoutKey: string; height: number }>();
    const isMeasured = measurement?.layoutKey === layoutKey;
    const containerStyle: ViewStyle =
        isMeasured && containerHeight > 0
            ? { paddingTop: Math.max(0, (containerHeight - measurement.height) / 2) }
            : { justifyContent: 'center' };

    function handleContainerLayout({ nativeEvent }: LayoutChangeEvent) {
        setContainerHeight(nativeEvent.layout.height);
    }

    function handleContentLayout({ nativeEvent }: LayoutChangeEvent) {
        if (!isMeasured) {
            setMeasurement({ layoutKey, height: nativeEvent.layout.height });
        }
    }

    return { containerStyle, handleContainerLayout, handleContentLayout };
}
