import type { Quota } from '../types/usage';
import { findEffectiveQuota } from './quota';
import type { SiteMatch } from './siteRules';

/** The pattern key of the domain limit in force for a page, or else of one that is switched off. */
export function findLimitedPattern(quotas: Quota[], pageMatch: SiteMatch, siteMatch: SiteMatch): string | undefined {
    // No limit covers an always-allowed page, but its site may still have one.
    const match = pageMatch.isAllowed ? siteMatch : pageMatch;
    const domainQuotas = quotas.filter(quota => quota.pattern !== null);
    const quota = findEffectiveQuota(domainQuotas, match) ?? domainQuotas[match.limitIndexes[0] ?? -1];
    return quota?.pattern ?? undefined;
}
