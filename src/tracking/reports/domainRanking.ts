// Six months can hold 70,000 rows. Without a JIT, the loops over them are fastest when indexed and on integers.
import { rollup, sum, zip } from 'd3-array';
import { SECOND_MS } from '../../constants/time';
import type { DailyDomainTotal } from '../../types/usage';
import { memoizeByKey } from '../../utils/memoize';
import { getTotalMs } from '../dayUsage';
import type { DomainGrouping } from './domainGrouping';
import { summarizeUsage, type UsageSummary } from './summary';

export interface DomainUsage extends UsageSummary {
    domain: string;
    totalMs: number;
    /** By path prefix; null if all of the time is outside sections. */
    sectionMs: Map<string, number> | null;
}

export interface Ranking {
    usageByDomain: ReadonlyMap<string, DomainUsage>;
    /** Largest first, without those under a second. */
    domains: DomainUsage[];
    /** The total of each day. */
    dailySeconds: number[];
    /** For each of `domains`, its seconds on each day. */
    listDailySeconds(domains: DomainUsage[]): number[][];
}

export interface SectionUsage {
    pathPrefix: string;
    seconds: number;
}

function sortUsages(usageByDomain: Ranking['usageByDomain']): DomainUsage[] {
    return [...usageByDomain.values()]
        .filter(usage => usage.seconds >= 1)
        .sort((first, second) => second.totalMs - first.totalMs);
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

    function buildRanking(): Ranking {
        const getSeries = memoizeByKey(domainsJson => sumByDay(JSON.parse(domainsJson) as string[]));
        usageByDomain.forEach(usage => (usage.seconds = usage.totalMs / SECOND_MS));
        return {
            usageByDomain,
            domains: sortUsages(usageByDomain),
            dailySeconds,
            listDailySeconds: domains => getSeries(JSON.stringify(domains.map(({ domain }) => domain))),
        };
    }

    return { addDay, buildRanking };
}

export function rankDomains(days: DailyDomainTotal[][], grouping: DomainGrouping): Ranking {
    const { addDay, buildRanking } = createRankingBuilder(grouping);
    days.forEach(addDay);
    return buildRanking();
}

function addUsages(first: DomainUsage, second: DomainUsage): DomainUsage {
    const sections = [...(first.sectionMs ?? []), ...(second.sectionMs ?? [])];
    return {
        ...summarizeUsage([first, second]),
        domain: first.domain,
        totalMs: first.totalMs + second.totalMs,
        sectionMs: rollup(
            sections,
            entries => sum(entries, ([, totalMs]) => totalMs),
            ([pathPrefix]) => pathPrefix,
        ),
    };
}

/** The ranking of the days of `earlier` followed by those of `later`. */
export function joinRankings(earlier: Ranking, later: Ranking): Ranking {
    const usageByDomain = new Map(earlier.usageByDomain);
    later.usageByDomain.forEach((usage, domain) => {
        const earlierUsage = usageByDomain.get(domain);
        usageByDomain.set(domain, earlierUsage ? addUsages(earlierUsage, usage) : usage);
    });
    return {
        usageByDomain,
        domains: sortUsages(usageByDomain),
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
