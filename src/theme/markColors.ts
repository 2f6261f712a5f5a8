import { getRankColor, type ColorRole, type Colors } from './colors';

/** The color of an icon or a bar. */
export type MarkColor = ColorRole | 'bedtime';

const VIOLET_SERIES_RANK = 1;

export function getMarkColor(colors: Colors, color: MarkColor): string {
    return color === 'bedtime' ? getRankColor(colors.series, VIOLET_SERIES_RANK) : colors[color];
}
