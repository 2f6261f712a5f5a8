import { area, curveLinear, curveMonotoneX, stack } from 'd3-shape';
import { memo, useMemo } from 'react';
import { Circle, Line, Path } from 'react-native-svg';
import { useColors } from '../../hooks/useColors';
import type { UsageSeries } from '../../tracking/reports/rangeReport';
import type { ChartProps } from './ChartCanvas';
import { ChartFrame, type Plot } from './ChartFrame';
import { getDateLabels } from './dateAxis';

interface StackedAreaChartProps extends ChartProps {
    dates: string[];
    /** In rank order, which is also the order from the bottom up. */
    series: UsageSeries[];
    seriesColors: string[];
}

/** The lower and upper edge of a layer on one day, in seconds. */
type Band = { 0: number; 1: number };

interface AreaLayerProps extends Pick<Plot, 'width' | 'getY'> {
    bands: Band[];
    color: string | undefined;
}

// Where days are closer than this, a curve looks the same as the cheaper straight segments.
const MIN_CURVED_DAY_WIDTH = 4;

function stackSeries(series: UsageSeries[]): Band[][] {
    const stackDays = stack<number, UsageSeries>()
        .keys(series)
        .value((dayIndex, { values }) => values[dayIndex] ?? 0);
    return stackDays([...(series[0]?.values.keys() ?? [])]);
}

/** Memoized, because the paths are costly to build and do not change while a finger moves. */
const AreaLayer = memo(function AreaLayer({ bands, color, width, getY }: AreaLayerProps) {
    const dayWidth = width / (bands.length - 1);
    const drawArea = area<Band>()
        .x((_, index) => index * dayWidth)
        .y0(band => getY(band[0]))
        .y1(band => getY(band[1]))
        .curve(dayWidth >= MIN_CURVED_DAY_WIDTH ? curveMonotoneX : curveLinear);
    return (
        <>
            <Path d={drawArea(bands) ?? ''} fill={color} fillOpacity={0.5} />
            <Path d={drawArea.lineY1()(bands) ?? ''} fill="none" stroke={color} strokeWidth={1.5} />
        </>
    );
});

export function StackedAreaChart({ dates, series, seriesColors, ...chartProps }: StackedAreaChartProps) {
    const { selectedIndex } = chartProps;
    const colors = useColors();
    const lastIndex = dates.length - 1;
    const layers = useMemo(() => stackSeries(series), [series]);

    function renderCursor(index: number, { width, top, getY }: Plot) {
        const x = (index / lastIndex) * width;
        return (
            <>
                <Line x1={x} x2={x} y1={top} y2={getY(0)} stroke={colors.text} />
                {layers.map((bands, rank) => (
                    <Circle key={rank} cx={x} cy={getY(bands[index]?.[1] ?? 0)} r={3} fill={seriesColors[rank]} />
                ))}
            </>
        );
    }

    function renderPlot(plot: Plot) {
        const areas = layers.map((bands, rank) => (
            <AreaLayer key={rank} bands={bands} color={seriesColors[rank]} width={plot.width} getY={plot.getY} />
        ));
        return (
            <>
                {/* Where outlines coincide, that of the lower layer, which has the usage, is drawn last. */}
                {areas.reverse()}
                {selectedIndex !== null && renderCursor(selectedIndex, plot)}
            </>
        );
    }

    return (
        <ChartFrame
            {...chartProps}
            maxSeconds={Math.max(0, ...(layers.at(-1) ?? []).map(band => band[1]))}
            labels={getDateLabels(dates, index => index / lastIndex)}
            getIndex={position => Math.round(position * lastIndex)}
            renderPlot={renderPlot}
        />
    );
}
