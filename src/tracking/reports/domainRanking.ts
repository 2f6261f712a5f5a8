// Six months can hold 70,000 rows. Without a JIT, the loops over them are fastest when indexed and on integers.
import { zip } from 'd3-array';
import { SECOND_MS } from '../../constants/time';
import type { DailyDomainTotal } from '../../types/usage';
import { memoizeByKey } from '../../utils/memoize';
import { getTotalMs } from '../dayUsage';
import type { DomainGrouping } from './domainGrouping';
import type { UsageSummary } from './summary';

/** By path prefix. */
type SectionMs = Map<string, number>;

export interface DomainUsage extends UsageSummary {
    domain: string;
    totalMs: number;
    /** Null if all of the time is outside sections. */
    sectionMs: SectionMs | null;
}

export interface DomainSums {
    usageByDomain: ReadonlyMap<string, DomainUsage>;
    /** The total of each day. */
    dailySeconds: number[];
    /** For each of `domains`, its seconds on each day. */
    listDailySeconds(domains: DomainUsage[]): number[][];
}

export interface Ranking extends DomainSums {
    /** Largest first, without those under a second. */
    domains: DomainUsage[];
}

export interface SectionUsage {
    pathPrefix: string;
    seconds: number;
}

/** Sums days that are added in order, so that a long range can be spread over several tasks. */
export function createSumsBuilder({ getReportDomain }: DomainGrouping) {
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
            sectionMs: null,
        };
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

    function sumByDay(domains: string[]): number[][] {
        const valuesByDomain = new Map(domains.map(domain => [domain, days.map(() => 0)]));
        const valuesByHost = new Map<string, number[]>();
        usageByHost.forEach(({ domain }, host) => {
            const values = valuesByDomain.get(domain);
            if (values) {
                valuesByHost.set(host, values);
            }
        });
        days.forEach((totals, dayIndex) => {
            for (let index = 0; index < totals.length; index += 1) {
                const total = totals[index] as DailyDomainTotal;
                const values = valuesByHost.get(total.domain);
                if (values) {
                    values[dayIndex] = (values[dayIndex] ?? 0) + getTotalMs(total) / SECOND_MS;
                }
            }
        });
        return [...valuesByDomain.values()];
    }

    function buildSums(): DomainSums {
        const getSeries = memoizeByKey(domainsJson => sumByDay(JSON.parse(domainsJson) as string[]));
        usageByDomain.forEach(usage => (usage.seconds = usage.totalMs / SECOND_MS));
        return {
            usageByDomain,
            dailySeconds,
            listDailySeconds: domains => getSeries(JSON.stringify(domains.map(({ domain }) => domain))),
        };
    }

    return { addDay, buildSums };
}

export function rankSums<Sums extends DomainSums>(sums: Sums): Sums & Ranking {
    const domains = [...sums.usageByDomain.values()]
        .filter(usage => usage.seconds >= 1)
        .sort((first, second) => second.totalMs - first.totalMs);
    return { ...sums, domains };
}

export function rankDomains(days: DailyDomainTotal[][], grouping: DomainGrouping): Ranking {
    const { addDay, buildSums } = createSumsBuilder(grouping);
    days.forEach(addDay);
    return rankSums(buildSums());
}

function addSections(first: SectionMs | null, second: SectionMs | null): SectionMs | null {
    if (!first || !second) {
        return first ?? second;
    }
    const sums = new Map(first);
    second.forEach((totalMs, pathPrefix) => sums.set(pathPrefix, (sums.get(pathPrefix) ?? 0) + totalMs));
    return sums;
}

function addUsages(first: DomainUsage, second: DomainUsage): DomainUsage {
    return {
        domain: first.domain,
        totalMs: first.totalMs + second.totalMs,
        seconds: first.seconds + second.seconds,
        focusSeconds: first.focusSeconds + second.focusSeconds,
        distractionSeconds: first.distractionSeconds + second.distractionSeconds,
        sectionMs: addSections(first.sectionMs, second.sectionMs),
    };
}

/** The sums of the days of `earlier` followed by those of `later`. */
export function joinSums(earlier: DomainSums, later: DomainSums): DomainSums {
    const usageByDomain = new Map(earlier.usageByDomain);
    later.usageByDomain.forEach((usage, domain) => {
        const earlierUsage = usageByDomain.get(domain);
        usageByDomain.set(domain, earlierUsage ? addUsages(earlierUsage, usage) : usage);
    });
    return {
        usageByDomain,
        dailySeconds: [...earlier.dailySeconds, ...later.dailySeconds],
        listDailySeconds: domains =>
            zip(earlier.listDailySeconds(domains), later.listDailySeconds(domains)).map(parts => parts.flat()),
    };
}

/** Largest first, without those under a second. */
export function rankSections({ sectionMs }: DomainUsage): SectionUsage[] {
    return [...(sectionMs ?? [])]
        .map(([pathPrefix, totalMs]) => ({ pathPrefix, seconds: totalMs / SECOND_MS }))
        .filter(section => section.seconds >= 1)
        .sort((first, second) => second.seconds - first.seconds);
}
