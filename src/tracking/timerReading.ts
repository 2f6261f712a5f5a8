import { MINUTE_MS } from '../constants/time';
import type { Quota } from '../types/usage';
import { formatCount, formatDuration, formatQuotaStatus, formatQuotaUsage, formatTimer } from '../utils/formatting';
import { formatLimitName } from '../utils/limitText';
import { memoizeLastCall } from '../utils/memoize';
import { formatPatternName } from '../utils/sitePattern';
import { getActiveTab } from '../utils/tabs';
import { formatSessionStatus, formatWindowStart } from '../utils/timerText';
import { getAccess } from './accessPolicy';
import { findEffectiveQuota, getUsageLevel, getUsedFraction } from './quota';
import type { DomainGrouping } from './reports/domainGrouping';
import type { RuntimeState } from './runtimeState';
import { getSiteUsage } from './siteUsage';

export type TimerReading = ReturnType<ReturnType<typeof createTimerReader>>;

const MAX_WINDOW_NOTICE_MS = 60 * MINUTE_MS;

/** A step of 1% is about one point of the ring or the bar, so a smaller one is not worth a render. */
function roundFraction(fraction: number): number {
    return Math.min(1, Math.round(fraction * 100) / 100);
}

function summarizeQuota(quota: Quota) {
    return {
        name: formatLimitName(quota.limit),
        level: getUsageLevel(getUsedFraction(quota)),
        usageText: formatQuotaUsage(quota),
        statusText: formatQuotaStatus(quota),
    };
}

function getWindowText(url: string, state: RuntimeState): string | null {
    const { block, remainingMs } = getAccess(url, state);
    return block && block.reason !== 'quota' && remainingMs <= MAX_WINDOW_NOTICE_MS
        ? formatWindowStart(block.reason, remainingMs)
        : null;
}

/** Returns a function that computes everything that the timer shows for the active tab, once for each `state`. */
export function createTimerReader() {
    return memoizeLastCall((state: RuntimeState, { getReportDomain }: DomainGrouping) => {
        const { browser, rules, session, preferences, quotas, usage, calendar } = state;
        const { url } = getActiveTab(browser);
        const match = rules.matchUrl(url);
        const quota = findEffectiveQuota(quotas, match);
        const domain = getReportDomain(match?.site.domain ?? '');
        const { seconds, scrolledScreenCount } = getSiteUsage(usage, calendar.date, domain);
        const activeSec = Math.floor(session.activeSec);
        const limitSec = preferences.sessionLimit.minutes * 60;

        return {
            clockText: formatTimer(activeSec),
            // Whole minutes only, so that a screen reader is not interrupted every second.
            spokenClockText: formatCount(Math.floor(activeSec / 60), 'minute'),
            sessionText: formatSessionStatus(limitSec - activeSec),
            sessionLevel: getUsageLevel(activeSec / limitSec),
            sessionFraction: roundFraction(activeSec / limitSec),
            siteName: formatPatternName(domain),
            todayText: formatDuration(seconds, Math.floor),
            scrolledText: formatCount(Math.round(scrolledScreenCount), 'screen'),
            isAlwaysAllowed: match?.isAllowed ?? false,
            quota: quota && summarizeQuota(quota),
            quotaFraction: quota ? roundFraction(getUsedFraction(quota)) : 0,
            windowText: getWindowText(url, state),
        };
    });
}
