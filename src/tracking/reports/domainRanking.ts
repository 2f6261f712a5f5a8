import { SECOND_MS } from '../../constants/time';
import type { DailyDomainTotal } from '../../types/usage';
import type { DomainGrouping } from './domainGrouping';
import type { UsageSummary } from './summary';

export interface DomainUsage extends UsageSummary {
    domain: string;
    /** One value for each day of the ranking. */
    dailySeconds: Float64Array;
    /** By path prefix; null if all of the time is outside sections. */
    sectionSeconds: Map<string, number> | null;
}

export interface Ranking {
    /** Largest first, without those under a second. */
    domains: DomainUsage[];
    /** The total of each day. */
    dailySeconds: number[];
}

export interface SectionUsage {
    pathPrefix: string;
    seconds: number;
}

/** Ranks `dayCount` days that are added in order, so that a long range can be spread over several tasks. */
export function createRankingBuilder(dayCount: number, { getReportDomain }: DomainGrouping) {
    const usageByDomain = new Map<string, DomainUsage>();
    const usageByHost = new Map<string, DomainUsage>();
    const dailySeconds: number[] = [];

    function addHost(host: string): DomainUsage {
        const domain = getReportDomain(host);
        const usage = usageByDomain.get(domain) ?? {
            domain,
            seconds: 0,
            focusSeconds: 0,
            distractionSeconds: 0,
            dailySeconds: new Float64Array(dayCount),
            sectionSeconds: null,
        };
        usageByDomain.set(domain, usage);
        usageByHost.set(host, usage);
        return usage;
    }

    function addDay(totals: DailyDomainTotal[]) {
        const dayIndex = dailySeconds.length;
        let daySeconds = 0;
        for (const total of totals) {
            const usage = usageByHost.get(total.domain) ?? addHost(total.domain);
            const seconds = total.seconds + total.remainderMs / SECOND_MS;
            daySeconds += seconds;
            usage.seconds += seconds;
            usage.focusSeconds += total.focusSeconds;
            usage.distractionSeconds += total.distractionSeconds;
            usage.dailySeconds[dayIndex] = (usage.dailySeconds[dayIndex] ?? 0) + seconds;
            if (total.pathPrefix) {
                usage.sectionSeconds ??= new Map();
                usage.sectionSeconds.set(total.pathPrefix, (usage.sectionSeconds.get(total.pathPrefix) ?? 0) + seconds);
            }
        }
        dailySeconds.push(daySeconds);
    }

    function buildRanking(): Ranking {
        const domains = [...usageByDomain.values()].filter(usage => usage.seconds >= 1);
        return { domains: domains.sort((first, second) => second.seconds - first.seconds), dailySeconds };
    }

    return { addDay, buildRanking };
}

export function rankDomains(days: DailyDomainTotal[][], grouping: DomainGrouping): Ranking {
    const { addDay, buildRanking } = createRankingBuilder(days.length, grouping);
    days.forEach(addDay);
    return buildRanking();
}

/** Largest first, without those under a second. */
export function rankSections({ sectionSeconds }: DomainUsage): SectionUsage[] {
    return [...(sectionSeconds ?? [])]
        .map(([pathPrefix, seconds]) => ({ pathPrefix, seconds }))
        .filter(section => section.seconds >= 1)
        .sort((first, second) => second.seconds - first.seconds);
}
