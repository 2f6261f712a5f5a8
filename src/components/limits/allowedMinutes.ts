import { MINUTE_MS } from '../../constants/time';
import { getAllowedMs, getRegularMinutes } from '../../tracking/quota';
import type { Limit } from '../../types/rules';

export function getAllowedMinutes(limit: Limit, today: string): number {
    return Math.floor(getAllowedMs(limit, today) / MINUTE_MS);
}

/** Null unless `limit.override` or `limit.quotaExtension` changes the minutes of `today`. */
export function findRaisedMinutes(limit: Limit, today: string): number | null {
    const allowedMinutes = getAllowedMinutes(limit, today);
    return allowedMinutes === getRegularMinutes(limit, today) ? null : allowedMinutes;
}
