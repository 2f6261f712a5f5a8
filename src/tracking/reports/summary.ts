import { sum } from 'd3-array';
import { SECOND_MS } from '../../constants/time';

export interface UsageSummary {
    seconds: number;
    focusSeconds: number;
    distractionSeconds: number;
}

/** The rows' `remainderMs` add up to further `seconds`, which have no category. */
export function summarizeUsage(rows: readonly (UsageSummary & { remainderMs?: number })[]): UsageSummary {
    return {
        seconds: sum(rows, row => row.seconds) + Math.floor(sum(rows, row => row.remainderMs) / SECOND_MS),
        focusSeconds: sum(rows, row => row.focusSeconds),
        distractionSeconds: sum(rows, row => row.distractionSeconds),
    };
}

export function getWorkSeconds(summary: UsageSummary): number {
    return summary.focusSeconds + summary.distractionSeconds;
}

export function getNeutralSeconds(summary: UsageSummary): number {
    return summary.seconds - getWorkSeconds(summary);
}

/** A rounded percentage, or null when `whole` is 0. */
function getPercentage(part: number, whole: number): number | null {
    // Adding 0 turns the -0 of a tiny decrease into 0.
    return whole === 0 ? null : Math.round((part / whole) * 100) + 0;
}

export function getFocusRatio(summary: UsageSummary): number | null {
    return getPercentage(summary.focusSeconds, getWorkSeconds(summary));
}

/** Null when there is no earlier usage to compare with. */
export function getPercentChange(seconds: number, earlierSeconds: number): number | null {
    return getPercentage(seconds - earlierSeconds, earlierSeconds);
}
