import { DAY_MS } from '../constants/time';
import type { Quota } from '../types/usage';
import { isInInterval } from '../utils/dates';
import { parsePatternKey } from '../utils/sitePattern';
import { advancePolicy, getWindowAccess, type AccessPolicy } from './accessPolicy';
import { findEffectiveQuota } from './quota';

export interface BlockWindowStatus {
    /** Whether a block window closes the distracting sites. */
    isClosed: boolean;
    /** When `isClosed` next changes, across adjoining windows and pending changes; null if not within 24 h. */
    changesAt: number | null;
}

function isWindowInForce({ calendar, time }: AccessPolicy): boolean {
    return calendar.blockWindows.some(window => isInInterval(time, window));
}

export function getBlockWindowStatus(policy: AccessPolicy): BlockWindowStatus {
    const isClosed = isWindowInForce(policy);
    let laterPolicy = policy;
    while (laterPolicy.calendar.nextBoundaryAt <= policy.time + DAY_MS) {
        laterPolicy = advancePolicy(laterPolicy, laterPolicy.calendar.nextBoundaryAt);
        if (isWindowInForce(laterPolicy) !== isClosed) {
            return { isClosed, changesAt: laterPolicy.time };
        }
    }
    return { isClosed, changesAt: null };
}

/** Whether a block window or an exhausted quota closes the sites of `quota`, whatever is left of it. */
export function isQuotaClosed({ pattern, remainingMs }: Quota, policy: AccessPolicy): boolean {
    if (pattern === null) {
        return isWindowInForce(policy) || remainingMs === 0;
    }
    const match = policy.rules.matchSite(parsePatternKey(pattern));
    return (
        getWindowAccess(match, policy).remainingMs === 0 || findEffectiveQuota(policy.quotas, match)?.remainingMs === 0
    );
}
