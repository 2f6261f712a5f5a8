import { area, curveMonotoneX, line, stack } from 'd3-shape';
import { Circle, G, Line, Path } from 'react-native-svg';
import { useColors } from '../../hooks/useColors';
import { getRankColor } from '../../theme/colors';
import type { UsageSeries } from '../../tracking/reports/rangeReport';
import { ChartFrame, type Plot } from './ChartFrame';
import { getDateLabels } from './dateAxis';

interface StackedAreaChartProps {
    summary: string;
    dates: string[];
    /** In rank order, which is also the order from the bottom up. */
    series: UsageSeries[];
    selectedIndex: number | null;
    onSelect(index: number | null): void;
}

/** The lower and upper edge of a layer on one day, in seconds. */
type Band = { 0: number; 1: number };

const PLOT_HEIGHT = 150;
// Outlines would hide the layers where days are closer than this.
const MIN_OUTLINED_DAY_WIDTH = 4;

export function StackedAreaChart({ summary, dates, series, selectedIndex, onSelect }: StackedAreaChartProps) {
    const colors = useColors();
    const lastIndex = dates.length - 1;
    const layers = stack<string, UsageSeries>()
        .keys(series)
        .value((_date, { values }, index) => values[index] ?? 0)(dates);

    function renderPlot({ width, top, getY }: Plot) {
        const getX = (index: number) => (index / lastIndex) * width;
        const isOutlined = width / dates.length >= MIN_OUTLINED_DAY_WIDTH;
        const getUpperY = (band: Band) => getY(band[1]);
        const drawArea = area<Band>(
            (_, index) => getX(index),
            band => getY(band[0]),
            getUpperY,
        ).curve(curveMonotoneX);
        const drawLine = line<Band>((_, index) => getX(index), getUpperY).curve(curveMonotoneX);
        // Reversed, so that where edges coincide the line of the lower layer, which has the usage, is visible.
        const shapes = layers.map((layer, rank) => {
            const color = getRankColor(colors.series, rank);
            const selectedBand = selectedIndex !== null && layer[selectedIndex];
            return (
                <G key={rank}>
                    <Path d={drawArea(layer) ?? ''} fill={color} fillOpacity={isOutlined ? 0.5 : 0.8} />
                    {isOutlined && <Path d={drawLine(layer) ?? ''} fill="none" stroke={color} strokeWidth={1.5} />}
                    {selectedBand && (
                        <Circle cx={getX(selectedIndex)} cy={getUpperY(selectedBand)} r={3} fill={color} />
                    )}
                </G>
            );
        });
        return (
            <>
                {shapes.reverse()}
                {selectedIndex !== null && (
                    <Line
                        x1={getX(selectedIndex)}
                        x2={getX(selectedIndex)}
                        y1={top}
                        y2={getY(0)}
                        stroke={colors.text}
                    />
                )}
            </>
        );
    }

    return (
        <ChartFrame
            summary={summary}
            plotHeight={PLOT_HEIGHT}
            maxSeconds={Math.max(0, ...(layers.at(-1) ?? []).map(band => band[1]))}
            labels={getDateLabels(dates, index => index / lastIndex)}
            onTouch={position => onSelect(position === null ? null : Math.round(position * lastIndex))}
            renderPlot={renderPlot}
        />
    );
}
