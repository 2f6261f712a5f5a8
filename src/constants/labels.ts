import type { AccentColor, GrayscaleScope, ReminderSound, ThemeMode, TimerCorner } from '../types/settings';

export const APP_VERSION = '2.0.1';

export const ADDRESS_LABEL = 'Search or enter address';

export const HOUR_AXIS_LABELS = ['00', '06', '12', '18', '24'];

export const SOUND_LABELS: Record<ReminderSound, string> = { chime: 'Chime', bell: 'Bell', beep: 'Beep' };

export const THEME_MODE_LABELS: Record<ThemeMode, string> = { system: 'System', dark: 'Dark', light: 'Light' };

export const ACCENT_LABELS: Record<AccentColor, string> = {
    blue: 'Blue',
    violet: 'Violet',
    teal: 'Teal',
    green: 'Green',
    sky: 'Sky',
    orchid: 'Orchid',
};

export const CORNER_LABELS: Record<TimerCorner, string> = {
    tl: 'Top left',
    tr: 'Top right',
    bl: 'Bottom left',
    br: 'Bottom right',
};

export const GRAYSCALE_SCOPE_LABELS: Record<GrayscaleScope, string> = {
    all: 'All sites',
    distracting: 'Distracting sites only',
    afterSessionLimit: 'After the session limit',
};

/** In display order. */
export const WEEKDAYS = [
    { weekday: 1, name: 'Monday' },
    { weekday: 2, name: 'Tuesday' },
    { weekday: 3, name: 'Wednesday' },
    { weekday: 4, name: 'Thursday' },
    { weekday: 5, name: 'Friday' },
    { weekday: 6, name: 'Saturday' },
    { weekday: 0, name: 'Sunday' },
];
