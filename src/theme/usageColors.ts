import type { UsageLevel } from '../tracking/quota';
import type { UsageCategory } from '../types/usage';
import type { ColorRole } from './colors';

export const LEVEL_FILL_COLORS: Record<UsageLevel, ColorRole> = {
    normal: 'accent',
    warning: 'warningFill',
    exceeded: 'danger',
};

export const LEVEL_TEXT_COLORS: Record<UsageLevel, ColorRole> = {
    normal: 'text',
    warning: 'warningText',
    exceeded: 'danger',
};

export const CATEGORY_COLORS: Record<UsageCategory, ColorRole> = {
    focus: 'accent',
    distraction: 'warningFill',
    neutral: 'textSecondary',
};
