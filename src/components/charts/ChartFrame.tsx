import { scaleLinear } from 'd3-scale';
import { Fragment, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Line, Text } from 'react-native-svg';
import { useColors } from '../../hooks/useColors';
import { useIsLandscape } from '../../hooks/useWindowShape';
import { FONT_FAMILY, TEXT_STYLES } from '../../theme/typography';
import { clampNumber } from '../../utils/numbers';
import type { AxisLabel } from './dateAxis';
import { getTimeTicks } from './timeAxis';

export interface Plot {
    width: number;
    top: number;
    getY(seconds: number): number;
}

interface ChartFrameProps {
    /** What a screen reader says instead of the drawing. */
    summary: string;
    plotHeight?: number;
    maxSeconds: number;
    labels: AxisLabel[];
    /** Receives the finger's position across the plot, from 0 to 1, and null on release. */
    onTouch(position: number | null): void;
    renderPlot(plot: Plot): ReactNode;
}

const PLOT_HEIGHTS = { portrait: 150, landscape: 110 };
const MARGIN = { top: 8, right: 38, bottom: 22 };
const GRID_LINE_SPACING = 50;
const DRAG_THRESHOLD = 6;
const LABEL_CHARACTER_WIDTH = 6.4;

function createTimeAxis(maxSeconds: number, plotHeight: number) {
    const ticks = getTimeTicks(maxSeconds, Math.max(1.5, plotHeight / GRID_LINE_SPACING));
    return { ticks, getY: scaleLinear([0, ticks.at(-1)?.seconds ?? 0], [MARGIN.top + plotHeight, MARGIN.top]) };
}

/** The axes, grid and touch handling that all charts share. The time axis starts at zero. */
export function ChartFrame({ summary, maxSeconds, labels, onTouch, renderPlot, ...props }: ChartFrameProps) {
    const defaultHeight = useIsLandscape() ? PLOT_HEIGHTS.landscape : PLOT_HEIGHTS.portrait;
    const plotHeight = props.plotHeight ?? defaultHeight;
    const colors = useColors();
    const [frameWidth, setFrameWidth] = useState(0);
    const width = frameWidth - MARGIN.right;
    const height = MARGIN.top + plotHeight + MARGIN.bottom;
    const { ticks, getY } = useMemo(() => createTimeAxis(maxSeconds, plotHeight), [maxSeconds, plotHeight]);
    const textProps = { fill: colors.textSecondary, fontFamily: FONT_FAMILY, fontSize: TEXT_STYLES.footnote.fontSize };

    function handleTouch({ x }: { x: number }) {
        onTouch(clampNumber(x / width, 0, 1));
    }

    // A sideways drag keeps the readout; a vertical one scrolls the screen.
    const gesture = usePanGesture({
        testID: 'chartDrag',
        runOnJS: true,
        activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
        onBegin: handleTouch,
        onUpdate: handleTouch,
        onFinalize: () => onTouch(null),
    });

    function getLabelX({ position, text }: AxisLabel): number {
        const halfWidth = (text.length * LABEL_CHARACTER_WIDTH) / 2;
        return clampNumber(position * width, halfWidth, width - halfWidth);
    }

    return (
        <GestureDetector gesture={gesture} touchAction="pan-y">
            <View
                accessible
                role="img"
                aria-label={summary}
                onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
                style={{ height }}>
                {width > 0 && (
                    <View style={styles.drawing}>
                        <Svg width={frameWidth} height={height}>
                            {ticks.map(({ seconds, label }) => (
                                <Fragment key={seconds}>
                                    <Line x2={width} y1={getY(seconds)} y2={getY(seconds)} stroke={colors.border} />
                                    <Text {...textProps} x={frameWidth} y={getY(seconds) + 4} textAnchor="end">
                                        {label}
                                    </Text>
                                </Fragment>
                            ))}
                            {labels.map(label => (
                                <Text
                                    key={label.text}
                                    {...textProps}
                                    x={getLabelX(label)}
                                    y={height - 4}
                                    textAnchor="middle">
                                    {label.text}
                                </Text>
                            ))}
                            {renderPlot({ width, top: MARGIN.top, getY })}
                        </Svg>
                    </View>
                )}
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    // Absolute, so that the drawing never holds the frame at its previous width.
    drawing: { position: 'absolute', pointerEvents: 'none', userSelect: 'none' },
});
