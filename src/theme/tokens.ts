export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };
export const PAGE_MARGIN = SPACING.lg;
export const RADIUS = { sm: 6, md: 10, lg: 14 };

export const TOUCH_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 48;
export const ROW_HEIGHT = 56;
/** Keeps lines readable in landscape and on tablets. */
export const MAX_CONTENT_WIDTH = 640;

export const MOTION_DURATION_MS = 180;
export const FLOATING_SHADOW = '0 4px 16px rgba(0, 0, 0, 0.24)';
