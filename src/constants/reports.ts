import type { ReportRange } from '../types/navigation';
import { TOTALS_RETENTION_DAYS } from './limits';

export const TOP_DOMAIN_COUNT = 5;
/** The series palette has this many colors for sites, followed by the one for "Other". */
export const SITE_COLOR_COUNT = 9;
export const HOURS_PER_DAY = 24;
export const DAYS_PER_WEEK = 7;
/** The days that each side of a comparison, and a weekly review, needs. */
export const MIN_COMPARED_DAY_COUNT = 3;

export const RANGE_DAY_COUNTS: Record<ReportRange, number> = { week: 7, month: 30, halfYear: TOTALS_RETENTION_DAYS };

export const RANGE_OPTIONS: { value: ReportRange; label: string }[] = [
    { value: 'week', label: '7 days' },
    { value: 'month', label: '30 days' },
    { value: 'halfYear', label: '6 months' },
];
