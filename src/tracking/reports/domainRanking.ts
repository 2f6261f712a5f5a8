// Six months can hold 70,000 rows. Without a JIT, the loops over them are fastest when indexed and on integers.
import { SECOND_MS } from '../../constants/time';
import type { DailyDomainTotal } from '../../types/usage';
import { getTotalMs } from '../dayUsage';
import type { DomainGrouping } from './domainGrouping';
import type { UsageSummary } from './summary';

export interface DomainUsage extends UsageSummary {
    domain: string;
    totalMs: number;
    /** The hosts that are reported under `domain`. */
    hosts: string[];
    /** By path prefix; null if all of the time is outside sections. */
    sectionMs: Map<string, number> | null;
}

export interface Ranking {
    /** Largest first, without those under a second. */
    domains: DomainUsage[];
    days: DailyDomainTotal[][];
    /** The total of each day. */
    dailySeconds: number[];
}

export interface SectionUsage {
    pathPrefix: string;
    seconds: number;
}

/** Ranks days that are added in order, so that a long range can be spread over several tasks. */
export function createRankingBuilder({ getReportDomain }: DomainGrouping) {
    const usageByDomain = new Map<string, DomainUsage>();
    const usageByHost = new Map<string, DomainUsage>();
    const days: DailyDomainTotal[][] = [];
    const dailySeconds: number[] = [];

    function addHost(host: string): DomainUsage {
        const domain = getReportDomain(host);
        const usage: DomainUsage = usageByDomain.get(domain) ?? {
            domain,
            totalMs: 0,
            seconds: 0,
            focusSeconds: 0,
            distractionSeconds: 0,
            hosts: [],
            sectionMs: null,
        };
        usage.hosts.push(host);
        usageByDomain.set(domain, usage);
        usageByHost.set(host, usage);
        return usage;
    }

    function addDay(totals: DailyDomainTotal[]) {
        let dayMs = 0;
        for (let index = 0; index < totals.length; index += 1) {
            const total = totals[index] as DailyDomainTotal;
            const usage = usageByHost.get(total.domain) ?? addHost(total.domain);
            const totalMs = getTotalMs(total);
            dayMs += totalMs;
            usage.totalMs += totalMs;
            usage.focusSeconds += total.focusSeconds;
            usage.distractionSeconds += total.distractionSeconds;
            if (total.pathPrefix) {
                usage.sectionMs ??= new Map();
                usage.sectionMs.set(total.pathPrefix, (usage.sectionMs.get(total.pathPrefix) ?? 0) + totalMs);
            }
        }
        days.push(totals);
        dailySeconds.push(dayMs / SECOND_MS);
    }

    function buildRanking(): Ranking {
        const domains = [...usageByDomain.values()].filter(usage => usage.totalMs >= SECOND_MS);
        domains.forEach(usage => (usage.seconds = usage.totalMs / SECOND_MS));
        return { domains: domains.sort((first, second) => second.totalMs - first.totalMs), days, dailySeconds };
    }

    return { addDay, buildRanking };
}

export function rankDomains(days: DailyDomainTotal[][], grouping: DomainGrouping): Ranking {
    const { addDay, buildRanking } = createRankingBuilder(grouping);
    days.forEach(addDay);
    return buildRanking();
}

/** For each of `domains`, its seconds on each of `days`. */
export function listDailySeconds(domains: DomainUsage[], days: DailyDomainTotal[][]): number[][] {
    const series = domains.map(() => days.map(() => 0));
    const valuesByHost = new Map(domains.flatMap(({ hosts }, rank) => hosts.map(host => [host, series[rank]])));
    days.forEach((totals, dayIndex) => {
        for (let index = 0; index < totals.length; index += 1) {
            const total = totals[index] as DailyDomainTotal;
            const values = valuesByHost.get(total.domain);
            if (values) {
                values[dayIndex] = (values[dayIndex] ?? 0) + getTotalMs(total) / SECOND_MS;
            }
        }
    });
    return series;
}

/** Largest first, without those under a second. */
export function rankSections({ sectionMs }: DomainUsage): SectionUsage[] {
    return [...(sectionMs ?? [])]
        .map(([pathPrefix, totalMs]) => ({ pathPrefix, seconds: totalMs / SECOND_MS }))
        .filter(section => section.seconds >= 1)
        .sort((first, second) => second.seconds - first.seconds);
}
