import { max } from 'd3-array';
import { Rect } from 'react-native-svg';
import { HOUR_AXIS_LABELS, WEEKDAYS } from '../../constants/labels';
import { HOURS_PER_DAY } from '../../constants/reports';
import { useColors } from '../../hooks/useColors';
import { clampNumber } from '../../utils/numbers';
import { AxisText, ChartCanvas, type ChartProps, type Point } from './ChartCanvas';

interface HeatmapProps extends ChartProps {
    /** One value for each hour of a week that starts on Monday. */
    hourlySeconds: number[];
}

const ROW_HEIGHT = 17;
const CELL_GAP = 2.5;
const MARGIN = { left: 18, bottom: 18 };
const HEIGHT = WEEKDAYS.length * ROW_HEIGHT + MARGIN.bottom;
const MIN_OPACITY = 0.2;

function getColumnWidth(width: number): number {
    return (width - MARGIN.left) / HOURS_PER_DAY;
}

function getCellIndex({ x, y }: Point, width: number): number {
    const dayIndex = clampNumber(Math.floor(y / ROW_HEIGHT), 0, WEEKDAYS.length - 1);
    const hour = clampNumber(Math.floor((x - MARGIN.left) / getColumnWidth(width)), 0, HOURS_PER_DAY - 1);
    return dayIndex * HOURS_PER_DAY + hour;
}

export function Heatmap({ hourlySeconds, ...chartProps }: HeatmapProps) {
    const colors = useColors();
    const maxSeconds = max(hourlySeconds) ?? 0;

    function renderDrawing(width: number) {
        const columnWidth = getColumnWidth(width);
        return (
            <>
                {WEEKDAYS.map(({ name }, index) => (
                    <AxisText key={name} y={(index + 1) * ROW_HEIGHT - 4.5}>
                        {name.charAt(0)}
                    </AxisText>
                ))}
                {HOUR_AXIS_LABELS.slice(0, -1).map(label => (
                    <AxisText key={label} x={MARGIN.left + Number(label) * columnWidth} y={HEIGHT - 2}>
                        {label}
                    </AxisText>
                ))}
                {hourlySeconds.map((seconds, index) => (
                    <Rect
                        key={index}
                        x={MARGIN.left + (index % HOURS_PER_DAY) * columnWidth + CELL_GAP / 2}
                        y={Math.floor(index / HOURS_PER_DAY) * ROW_HEIGHT + CELL_GAP / 2}
                        width={columnWidth - CELL_GAP}
                        height={ROW_HEIGHT - CELL_GAP}
                        rx={3}
                        fill={seconds > 0 ? colors.accent : colors.surfaceVariant}
                        fillOpacity={seconds > 0 ? MIN_OPACITY + ((1 - MIN_OPACITY) * seconds) / maxSeconds : 1}
                        stroke={index === chartProps.selectedIndex ? colors.text : 'none'}
                        strokeWidth={1.5}
                    />
                ))}
            </>
        );
    }

    return <ChartCanvas {...chartProps} height={HEIGHT} getIndex={getCellIndex} renderDrawing={renderDrawing} />;
}
