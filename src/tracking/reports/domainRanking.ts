// Six months can hold 70,000 rows. Without a JIT, the loop over them is fastest when indexed and on integers.
import { SECOND_MS } from '../../constants/time';
import type { DailyDomainTotal } from '../../types/usage';
import { getTotalMs } from '../dayUsage';
import type { DomainGrouping } from './domainGrouping';
import type { UsageSummary } from './summary';

/** One domain's usage over consecutive days. */
export interface DomainUsage extends UsageSummary {
    domain: string;
    totalMs: number;
    /** By path prefix. Null if all of the time is outside sections. */
    sectionMs: Record<string, number> | null;
}

export interface DomainSums {
    usageByDomain: ReadonlyMap<string, DomainUsage>;
    /** The total of each day. */
    dailySeconds: number[];
    /** Pairs of a day's index and milliseconds of `domain` on that day, flattened. A day has any number of pairs. */
    listDayMsPairs(domain: string): number[];
}

export interface Ranking extends DomainSums {
    /** Largest first, without those under a second. */
    domains: DomainUsage[];
}

export interface SectionUsage {
    pathPrefix: string;
    seconds: number;
}

interface RunningSum {
    usage: DomainUsage;
    dayMsPairs: number[];
}

const EMPTY_SUMS: DomainSums = { usageByDomain: new Map(), dailySeconds: [], listDayMsPairs: () => [] };

function createUsage(domain: string): DomainUsage {
    return { domain, totalMs: 0, seconds: 0, focusSeconds: 0, distractionSeconds: 0, sectionMs: null };
}

/** Sums the days that follow those of `earlierSums`, one at a time, so that a long range can take several tasks. */
export function createSumsBuilder({ getReportDomain }: DomainGrouping, earlierSums = EMPTY_SUMS) {
    const sumsByDomain = new Map<string, RunningSum>();
    const sumsByHost = new Map<string, RunningSum>();
    const dailySeconds = earlierSums.dailySeconds.slice();

    function addHost(host: string): RunningSum {
        const domain = getReportDomain(host);
        const earlierUsage = earlierSums.usageByDomain.get(domain);
        const sum = sumsByDomain.get(domain) ?? {
            usage: earlierUsage ? { ...earlierUsage } : createUsage(domain),
            dayMsPairs: [],
        };
        sumsByDomain.set(domain, sum);
        sumsByHost.set(host, sum);
        return sum;
    }

    function addDay(totals: DailyDomainTotal[]) {
        const dayIndex = dailySeconds.length;
        let dayMs = 0;
        for (let index = 0; index < totals.length; index += 1) {
            const total = totals[index] as DailyDomainTotal;
            const { usage, dayMsPairs } = sumsByHost.get(total.domain) ?? addHost(total.domain);
            const totalMs = getTotalMs(total);
            dayMs += totalMs;
            usage.totalMs += totalMs;
            usage.seconds = usage.totalMs / SECOND_MS;
            usage.focusSeconds += total.focusSeconds;
            usage.distractionSeconds += total.distractionSeconds;
            dayMsPairs.push(dayIndex, totalMs);
            if (total.pathPrefix) {
                const sectionMs = (usage.sectionMs?.[total.pathPrefix] ?? 0) + totalMs;
                usage.sectionMs = { ...usage.sectionMs, [total.pathPrefix]: sectionMs };
            }
        }
        dailySeconds.push(dayMs / SECOND_MS);
    }

    function listDayMsPairs(domain: string): number[] {
        return earlierSums.listDayMsPairs(domain).concat(sumsByDomain.get(domain)?.dayMsPairs ?? []);
    }

    function buildSums(): DomainSums {
        const usageByDomain = new Map(earlierSums.usageByDomain);
        sumsByDomain.forEach(({ usage }, domain) => usageByDomain.set(domain, usage));
        return { usageByDomain, dailySeconds, listDayMsPairs };
    }

    return { addDay, buildSums };
}

/** Largest first. */
export function sortDomains({ usageByDomain }: DomainSums): DomainUsage[] {
    return [...usageByDomain.values()].sort((first, second) => second.totalMs - first.totalMs);
}

export function rankSums<Sums extends DomainSums>(sums: Sums): Sums & Ranking {
    return { ...sums, domains: sortDomains(sums).filter(usage => usage.seconds >= 1) };
}

export function rankDomains(days: DailyDomainTotal[][], grouping: DomainGrouping, earlierSums?: DomainSums): Ranking {
    const { addDay, buildSums } = createSumsBuilder(grouping, earlierSums);
    days.forEach(addDay);
    return rankSums(buildSums());
}

/** The seconds of `domain` on each day of `sums`. */
export function listDailySeconds(sums: DomainSums, domain: string): number[] {
    const dayMsPairs = sums.listDayMsPairs(domain);
    const dailyMs = new Float64Array(sums.dailySeconds.length);
    for (let index = 0; index < dayMsPairs.length; index += 2) {
        const dayIndex = dayMsPairs[index] ?? 0;
        dailyMs[dayIndex] = (dailyMs[dayIndex] ?? 0) + (dayMsPairs[index + 1] ?? 0);
    }
    return Array.from(dailyMs, totalMs => totalMs / SECOND_MS);
}

/** Largest first, without those under a second. */
export function rankSections({ sectionMs }: DomainUsage): SectionUsage[] {
    return Object.entries(sectionMs ?? {})
        .map(([pathPrefix, totalMs]) => ({ pathPrefix, seconds: totalMs / SECOND_MS }))
        .filter(section => section.seconds >= 1)
        .sort((first, second) => second.seconds - first.seconds);
}
