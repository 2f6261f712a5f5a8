import { scaleLinear } from 'd3-scale';
import { Fragment, useMemo, type ReactNode } from 'react';
import { Line } from 'react-native-svg';
import { useColors } from '../../hooks/useColors';
import { useIsLandscape } from '../../hooks/useWindowShape';
import { clampNumber } from '../../utils/numbers';
import { AxisText, ChartCanvas, type ChartProps } from './ChartCanvas';
import type { AxisLabel } from './dateAxis';
import { getTimeTicks } from './timeAxis';

export interface Plot {
    width: number;
    top: number;
    getY(seconds: number): number;
}

interface ChartFrameProps extends ChartProps {
    plotHeight?: number;
    maxSeconds: number;
    labels: AxisLabel[];
    /** `position` is that of the finger across the plot, from 0 to 1. */
    getIndex(position: number): number;
    renderPlot(plot: Plot): ReactNode;
}

const PLOT_HEIGHTS = { portrait: 150, landscape: 110 };
const MARGIN = { top: 8, right: 38, bottom: 22 };
const GRID_LINE_SPACING = 50;
const LABEL_CHARACTER_WIDTH = 6.4;

function createTimeAxis(maxSeconds: number, plotHeight: number) {
    const ticks = getTimeTicks(maxSeconds, Math.max(1.5, plotHeight / GRID_LINE_SPACING));
    return { ticks, getY: scaleLinear([0, ticks.at(-1)?.seconds ?? 0], [MARGIN.top + plotHeight, MARGIN.top]) };
}

function getLabelX({ position, text }: AxisLabel, width: number): number {
    const halfWidth = (text.length * LABEL_CHARACTER_WIDTH) / 2;
    return clampNumber(position * width, halfWidth, width - halfWidth);
}

/** The axes and grid of a chart of time. The time axis starts at zero. */
export function ChartFrame({ maxSeconds, labels, getIndex, renderPlot, ...props }: ChartFrameProps) {
    const defaultHeight = useIsLandscape() ? PLOT_HEIGHTS.landscape : PLOT_HEIGHTS.portrait;
    const plotHeight = props.plotHeight ?? defaultHeight;
    const colors = useColors();
    const height = MARGIN.top + plotHeight + MARGIN.bottom;
    const { ticks, getY } = useMemo(() => createTimeAxis(maxSeconds, plotHeight), [maxSeconds, plotHeight]);

    function renderDrawing(frameWidth: number) {
        const width = frameWidth - MARGIN.right;
        return (
            <>
                {ticks.map(({ seconds, label }) => (
                    <Fragment key={seconds}>
                        <Line x2={width} y1={getY(seconds)} y2={getY(seconds)} stroke={colors.border} />
                        <AxisText x={frameWidth} y={getY(seconds) + 4} textAnchor="end">
                            {label}
                        </AxisText>
                    </Fragment>
                ))}
                {labels.map(label => (
                    <AxisText key={label.text} x={getLabelX(label, width)} y={height - 4} textAnchor="middle">
                        {label.text}
                    </AxisText>
                ))}
                {renderPlot({ width, top: MARGIN.top, getY })}
            </>
        );
    }

    return (
        <ChartCanvas
            {...props}
            height={height}
            getIndex={({ x }, frameWidth) => getIndex(clampNumber(x / (frameWidth - MARGIN.right), 0, 1))}
            renderDrawing={renderDrawing}
        />
    );
}
