import type { ReportRange } from '../types/navigation';
import { TOTALS_RETENTION_DAYS } from './limits';

export const TOP_DOMAIN_COUNT = 5;

export const RANGE_DAY_COUNTS: Record<ReportRange, number> = { week: 7, month: 30, halfYear: TOTALS_RETENTION_DAYS };

export const RANGE_OPTIONS: { value: ReportRange; label: string }[] = [
    { value: 'week', label: '7 days' },
    { value: 'month', label: '30 days' },
    { value: 'halfYear', label: '6 months' },
];
