import { SECOND_MS } from '../../constants/time';

export interface UsageSummary {
    seconds: number;
    focusSeconds: number;
    distractionSeconds: number;
}

/** The rows' `remainderMs` add up to further `seconds`, which have no category. */
export function summarizeUsage(rows: readonly (UsageSummary & { remainderMs?: number })[]): UsageSummary {
    const summary = { seconds: 0, focusSeconds: 0, distractionSeconds: 0 };
    let remainderMs = 0;
    rows.forEach(row => {
        summary.seconds += row.seconds;
        summary.focusSeconds += row.focusSeconds;
        summary.distractionSeconds += row.distractionSeconds;
        remainderMs += row.remainderMs ?? 0;
    });
    return { ...summary, seconds: summary.seconds + Math.floor(remainderMs / SECOND_MS) };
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
