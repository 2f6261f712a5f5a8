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
    /**
     * "dayIndex,milliseconds," for each row of `domain`. It is text, so that reading six months parses only the few
     * domains of a chart.
     */
    getSeriesText(domain: string): string;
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
    seriesText: string;
}

const EMPTY_SUMS: DomainSums = { usageByDomain: new Map(), dailySeconds: [], getSeriesText: () => '' };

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
            seriesText: '',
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
            const sum = sumsByHost.get(total.domain) ?? addHost(total.domain);
            const { usage } = sum;
            const totalMs = getTotalMs(total);
            dayMs += totalMs;
            usage.totalMs += totalMs;
            usage.seconds = usage.totalMs / SECOND_MS;
            usage.focusSeconds += total.focusSeconds;
            usage.distractionSeconds += total.distractionSeconds;
            sum.seriesText += `${dayIndex},${totalMs},`;
            if (total.pathPrefix) {
                const sectionMs = (usage.sectionMs?.[total.pathPrefix] ?? 0) + totalMs;
                usage.sectionMs = { ...usage.sectionMs, [total.pathPrefix]: sectionMs };
            }
        }
        dailySeconds.push(dayMs / SECOND_MS);
    }

    function getSeriesText(domain: string): string {
        return earlierSums.getSeriesText(domain) + (sumsByDomain.get(domain)?.seriesText ?? '');
    }

    function buildSums(): DomainSums {
        const usageByDomain = new Map(earlierSums.usageByDomain);
        sumsByDomain.forEach(({ usage }, domain) => usageByDomain.set(domain, usage));
        return { usageByDomain, dailySeconds, getSeriesText };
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
    const dailyMs = new Float64Array(sums.dailySeconds.length);
    for (const [, indexText, msText] of sums.getSeriesText(domain).matchAll(/(\d+),(\d+),/g)) {
        const dayIndex = Number(indexText);
        dailyMs[dayIndex] = (dailyMs[dayIndex] ?? 0) + Number(msText);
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
