// The wording of limits and of their pending changes.
import type { Limit, RuleChange, Schedule } from '../types/rules';
import { formatCount, formatMinutes, formatWeekdays, formatScheduleWindow } from './formatting';
import { findKnownSite, formatPatternName, getPatternKey, parsePatternKey } from './sitePattern';

type LimitMinutes = Pick<Limit, 'dailyMinutes' | 'weekendMinutes'>;

export interface Allowance extends LimitMinutes {
    /** Today's minutes after a "Today only" raise or a quota extension. Null without either. */
    raisedMinutes: number | null;
}

export const AGGREGATE_LIMIT_NAME = 'All distracting sites';
export const SUBDOMAIN_NOTE = 'Its subdomains are covered too.';
export const NEW_SECTION_NOTE = 'Time in this section counts from now.';

export function formatLimitName(limit: Limit): string {
    return 'domain' in limit ? formatPatternName(getPatternKey(limit)) : AGGREGATE_LIMIT_NAME;
}

/** "YouTube" for the main domain of a known site, and otherwise the domain. */
export function formatSiteName(domain: string): string {
    const site = findKnownSite(domain);
    return site?.domain === domain ? site.name : formatPatternName(domain);
}

/** "all of example.com" for a whole site, and the name of a section. */
export function formatRuleScope(pattern: string): string {
    return parsePatternKey(pattern).pathPrefix ? formatPatternName(pattern) : `all of ${formatPatternName(pattern)}`;
}

/** "30 min a day, 1 h on weekends". */
export function formatRegularMinutes({ dailyMinutes, weekendMinutes }: LimitMinutes): string {
    const dailyText = `${formatMinutes(dailyMinutes)} a day`;
    return weekendMinutes === null ? dailyText : `${dailyText}, ${formatMinutes(weekendMinutes)} on weekends`;
}

function formatMinutesInWords(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    const parts = [hours > 0 && formatCount(hours, 'hour'), minutes > 0 && formatCount(minutes, 'minute')];
    return parts.filter(Boolean).join(' ');
}

function formatAllowance({ dailyMinutes, weekendMinutes, raisedMinutes }: Allowance): string {
    const dailyText = formatMinutesInWords(dailyMinutes);
    const regularText =
        weekendMinutes === null
            ? `${dailyText} a day`
            : `${dailyText} on weekdays and ${formatMinutesInWords(weekendMinutes)} on weekends`;
    return raisedMinutes === null ? regularText : `${formatMinutesInWords(raisedMinutes)} today, then ${regularText}`;
}

export function formatAggregateLimitEffect(limit: Allowance): string {
    return `Your distracting sites close together after a total of ${formatAllowance(limit)}.`;
}

/** `pattern` is undefined while the site field holds no valid pattern. */
export function formatDomainLimitEffect(limit: Allowance, pattern: string | undefined): string {
    const { domain, pathPrefix } = parsePatternKey(pattern ?? '');
    const section = findKnownSite(domain)?.feedSections?.find(candidate => candidate.pattern === pattern);
    const subject = section?.name ?? (pattern ? formatPatternName(pattern) : 'The site');
    const verb = section?.name.endsWith('s') ? 'close' : 'closes';
    const scopeText = pathPrefix ? `The rest of ${formatSiteName(domain)} stays open.` : SUBDOMAIN_NOTE;
    return `${subject} ${verb} after ${formatAllowance(limit)}. ${scopeText}`;
}

function formatLimitChange(limit: Limit | null): string {
    if (!limit) {
        return 'Deleted';
    }
    return limit.enabled ? `Changes to ${formatRegularMinutes(limit)}` : 'Switches off';
}

function formatScheduleChange(schedule: Schedule): string {
    return schedule.enabled
        ? `Changes to ${formatScheduleWindow(schedule)} (${formatWeekdays(schedule.weekdays)})`
        : 'Switches off';
}

/** What a change that strict mode has deferred will do, to be followed by its time. */
export function formatDeferredChange(change: RuleChange): string {
    if ('limit' in change) {
        return formatLimitChange(change.limit);
    }
    if ('isListed' in change) {
        return change.isListed ? 'Becomes always allowed' : 'Unmarked';
    }
    if ('schedule' in change) {
        return formatScheduleChange(change.schedule);
    }
    if (typeof change.value === 'number') {
        return `Changes to ${change.value} screens`;
    }
    return change.rule === 'isStrictModeEnabled' ? 'Ends' : 'Switches off';
}

/** `effectiveTimeText` is the result of `useEffectiveTimeText`. */
export function formatDeferralNote(effectiveTimeText: string): string {
    return `Strict mode is on, so this change starts ${effectiveTimeText}.`;
}
