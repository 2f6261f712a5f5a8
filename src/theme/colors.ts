import type { AccentColor } from '../types/settings';

export type ColorScheme = 'dark' | 'light';

const DARK_COLORS = {
    background: '#0B0C0E',
    surface: '#141518',
    surfaceVariant: '#1C1E22',
    border: '#272A30',
    text: '#ECEDEF',
    textSecondary: '#8B9099',
    textDisabled: '#4A4E56',
    textOnAccent: '#0B0C0E',
    danger: '#F2666B',
    warningText: '#E2A336',
    warningFill: '#E2A336',
    success: '#3DA66E',
    thumb: '#FFFFFF',
    backdrop: '#000000B3',
    /** The colors of sites in charts. The last is for everything below the top five. */
    series: [
        '#4C8DF6',
        '#9B8AF5',
        '#2FB8A8',
        '#E2A336',
        '#DB7BC8',
        '#8DBF4A',
        '#F0805A',
        '#6FD0F2',
        '#C4A484',
        '#8B9099',
    ],
    /** The series colors, darkened where needed to be readable as text. */
    seriesText: [
        '#4C8DF6',
        '#9B8AF5',
        '#2FB8A8',
        '#E2A336',
        '#DB7BC8',
        '#8DBF4A',
        '#F0805A',
        '#6FD0F2',
        '#C4A484',
        '#8B9099',
    ],
};

const LIGHT_COLORS: typeof DARK_COLORS = {
    background: '#F5F6F8',
    surface: '#FFFFFF',
    surfaceVariant: '#EEF0F3',
    border: '#E2E5EA',
    text: '#111316',
    textSecondary: '#62676F',
    textDisabled: '#B9BDC5',
    textOnAccent: '#FFFFFF',
    danger: '#C22A31',
    warningText: '#8F5A05',
    warningFill: '#CC8108',
    success: '#1A7347',
    thumb: '#FFFFFF',
    backdrop: '#11131673',
    series: [
        '#1F5AD9',
        '#6550CF',
        '#0B7368',
        '#B8730A',
        '#A6368F',
        '#55800F',
        '#C4451C',
        '#0C86B8',
        '#7A5636',
        '#62676F',
    ],
    seriesText: [
        '#1F5AD9',
        '#6550CF',
        '#0A6F65',
        '#8B5705',
        '#A6368F',
        '#45690B',
        '#A83812',
        '#08648C',
        '#7A5636',
        '#5F646C',
    ],
};

const ACCENT_COLORS: Record<AccentColor, Record<ColorScheme, string>> = {
    blue: { dark: '#4C8DF6', light: '#1F5AD9' },
    violet: { dark: '#9B8AF5', light: '#624CCC' },
    teal: { dark: '#2FB8A8', light: '#0A6F65' },
    green: { dark: '#5DBB63', light: '#256F2C' },
    sky: { dark: '#3DB5EA', light: '#08689B' },
    orchid: { dark: '#DB7BC8', light: '#A3338C' },
};

export type Colors = typeof DARK_COLORS & { accent: string };
export type ColorRole = Exclude<keyof Colors, 'series' | 'seriesText'>;

export function getColors(scheme: ColorScheme, accentColor: AccentColor): Colors {
    return { ...(scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS), accent: ACCENT_COLORS[accentColor][scheme] };
}

/** `color`, given as #RRGGBB, at 13% opacity. */
export function getTint(color: string): string {
    return `${color}21`;
}

/** The color of `rank` in `palette`. Every rank past its end shares the last color. */
export function getRankColor(palette: string[], rank: number): string {
    return palette[Math.min(rank, palette.length - 1)] ?? '';
}
