import { sum } from 'd3-array';
import { findEffectiveQuota, getUsageLevel } from '../tracking/quota';
import { formatCount, formatDuration, formatQuotaStatus, formatTimer } from '../utils/formatting';
import { listMatchingPatterns } from '../utils/sitePattern';
import { usePreference } from './usePreferences';
import { useDomainGrouping } from './useReports';
import { useQuotas, useRuntimeState, useSiteRules, useTodayUsage } from './useRuntime';

export type TimerReading = ReturnType<typeof useTimerReading>;

function formatSessionStatus(remainingSec: number): string {
    if (remainingSec > 0) {
        return `${formatDuration(remainingSec, Math.ceil)} until your reminder`;
    }
    return remainingSec > -60 ? 'You’re at your limit' : `${formatDuration(-remainingSec, Math.floor)} over your limit`;
}

/** Everything that the timer shows for `url`. Changes every second. */
export function useTimerReading(url: string) {
    const match = useSiteRules().matchUrl(url);
    const activeSec = useRuntimeState(state => Math.floor(state.session.activeSec));
    const limitSec = usePreference('sessionLimit').minutes * 60;
    const quota = findEffectiveQuota(useQuotas(), match);
    const reportDomain = useDomainGrouping().getReportDomain(match?.site.domain ?? '');
    const domain = quota?.pattern ?? reportDomain;
    const todaySec = sum(useTodayUsage().totals, total =>
        listMatchingPatterns(total).includes(domain) ? total.seconds : 0,
    );
    const todayText = `${formatDuration(todaySec, Math.floor)} today`;
    const sessionText = formatSessionStatus(limitSec - activeSec);
    // Whole minutes only, so that a screen reader is not interrupted every second.
    const spokenParts = [
        `Timer, ${formatCount(Math.floor(activeSec / 60), 'minute')}`,
        sessionText,
        `${domain}, ${todayText}`,
    ];

    return {
        domain,
        quota,
        sessionFraction: activeSec / limitSec,
        level: getUsageLevel(activeSec / limitSec),
        clockText: formatTimer(activeSec),
        sessionText,
        todayText,
        spokenText: [...spokenParts, ...(quota ? [formatQuotaStatus(quota)] : [])].join('. '),
    };
}
