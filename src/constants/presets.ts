export const DEFAULT_DAILY_MINUTES = 30;
export const DAILY_MINUTE_PRESETS = [15, 30, 60, 120];
export const SECTION_MINUTE_PRESETS = [10, 30, 60, 120];
export const SESSION_MINUTE_PRESETS = [10, 20, 30, 60];
export const REPEAT_MINUTE_PRESETS = [0, 5, 10, 15];
export const FOCUS_MINUTE_PRESETS = [25, 50, 120];
export const SCROLL_THRESHOLDS = [10, 20, 40] as const;
export const DEFAULT_SCROLL_THRESHOLD = 20;
