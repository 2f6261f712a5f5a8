import { sum } from 'd3-array';
import { line } from 'd3-shape';
import { G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../hooks/useColors';
import type { ChartProps } from './ChartCanvas';
import { ChartFrame, type Plot } from './ChartFrame';
import type { AxisLabel } from './dateAxis';

/** The stacked parts of one column, bottom first. */
type Column = { seconds: number; color: string }[];

interface ColumnChartProps extends ChartProps {
    plotHeight?: number;
    columns: Column[];
    labels: AxisLabel[];
    /** The height of the limit line over each column; 0 where there is none. */
    limitSeconds?: number[];
}

const COLUMN_WIDTH_RATIO = 0.68;
const MIN_PART_HEIGHT = 1.5;
const UNSELECTED_OPACITY = 0.5;

const getColumnSeconds = (column: Column) => sum(column, part => part.seconds);

function getLimitPath(limitSeconds: number[], { width, getY }: Plot): string {
    const edges = limitSeconds.flatMap((seconds, index) => [
        { seconds, index },
        { seconds, index: index + 1 },
    ]);
    const drawLine = line<(typeof edges)[number]>()
        .defined(edge => edge.seconds > 0)
        .x(edge => (edge.index * width) / limitSeconds.length)
        .y(edge => getY(edge.seconds));
    return drawLine(edges) ?? '';
}

export function ColumnChart({ columns, limitSeconds = [], ...frameProps }: ColumnChartProps) {
    const { selectedIndex } = frameProps;
    const colors = useColors();

    function renderColumn(column: Column, index: number, { width, getY }: Plot) {
        const step = width / columns.length;
        const columnWidth = step * COLUMN_WIDTH_RATIO;
        const x = index * step + (step - columnWidth) / 2;
        return (
            <G key={index} opacity={selectedIndex === null || selectedIndex === index ? 1 : UNSELECTED_OPACITY}>
                {column.map(({ seconds, color }, partIndex) => {
                    const bottom = getY(getColumnSeconds(column.slice(0, partIndex)));
                    const height = Math.max(MIN_PART_HEIGHT, getY(0) - getY(seconds));
                    return (
                        seconds > 0 && (
                            <Rect
                                key={color}
                                x={x}
                                y={bottom - height}
                                width={columnWidth}
                                height={height}
                                rx={Math.min(4, columnWidth / 4)}
                                fill={color}
                            />
                        )
                    );
                })}
            </G>
        );
    }

    function renderPlot(plot: Plot) {
        return (
            <>
                {columns.map((column, index) => renderColumn(column, index, plot))}
                {limitSeconds.some(Boolean) && (
                    <Path
                        d={getLimitPath(limitSeconds, plot)}
                        fill="none"
                        stroke={colors.warningFill}
                        strokeWidth={1.5}
                        strokeDasharray={[4, 4]}
                    />
                )}
            </>
        );
    }

    return (
        <ChartFrame
            {...frameProps}
            maxSeconds={Math.max(...limitSeconds, ...columns.map(getColumnSeconds))}
            getIndex={position => Math.min(columns.length - 1, Math.floor(position * columns.length))}
            renderPlot={renderPlot}
        />
    );
}
