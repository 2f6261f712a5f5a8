import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import Svg, { Text, type TextProps } from 'react-native-svg';
import { MINUTE_MS } from '../../constants/time';
import { useColors } from '../../hooks/useColors';
import { FONT_FAMILY, TEXT_STYLES } from '../../theme/typography';

export interface ChartProps {
    /** What a screen reader says instead of the drawing. */
    summary: string;
    selectedIndex: number | null;
    onSelect(index: number | null): void;
}

export interface Point {
    x: number;
    y: number;
}

interface ChartCanvasProps extends ChartProps {
    height: number;
    getIndex(point: Point, width: number): number;
    renderDrawing(width: number): ReactNode;
}

const DRAG_THRESHOLD = 6;
const MIN_DRAWN_WIDTH = 100;

export function AxisText(props: TextProps) {
    const { textSecondary } = useColors();
    return <Text fill={textSecondary} fontFamily={FONT_FAMILY} fontSize={TEXT_STYLES.footnote.fontSize} {...props} />;
}

/** A tap or a sideways drag selects, and a tap on the selection clears it. A vertical drag scrolls the screen. */
export function ChartCanvas({ summary, selectedIndex, onSelect, height, getIndex, renderDrawing }: ChartCanvasProps) {
    const [width, setWidth] = useState(0);

    function handleDrag(point: Point) {
        onSelect(getIndex(point, width));
    }

    function handleTap(point: Point) {
        const index = getIndex(point, width);
        onSelect(index === selectedIndex ? null : index);
    }

    const drag = usePanGesture({
        testID: 'chartDrag',
        runOnJS: true,
        activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
        onUpdate: handleDrag,
    });
    const tap = useTapGesture({
        testID: 'chartTap',
        runOnJS: true,
        maxDuration: MINUTE_MS,
        maxDistance: 2 * DRAG_THRESHOLD,
        onActivate: handleTap,
    });
    const gesture = useCompetingGestures(drag, tap);

    return (
        <GestureDetector gesture={gesture} touchAction="pan-y">
            <View
                accessible
                role="img"
                aria-label={summary}
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                style={{ height }}>
                {width >= MIN_DRAWN_WIDTH && (
                    <View style={styles.drawing}>
                        <Svg width={width} height={height}>
                            {renderDrawing(width)}
                        </Svg>
                    </View>
                )}
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    // Absolute, so that the drawing never holds the canvas at its previous width.
    drawing: { position: 'absolute', pointerEvents: 'none', userSelect: 'none' },
});
