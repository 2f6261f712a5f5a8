import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useArePreferencesLoaded } from '../hooks/useLoadState';
import { usePreference } from '../hooks/usePreferences';
import { useRuntimeState, useSiteRules } from '../hooks/useRuntime';
import { findEffectiveQuota } from '../tracking/quota';
import type { SiteMatch } from '../tracking/siteRules';
import type { Quota } from '../types/usage';
import { formatPatternName, getPatternKey } from '../utils/sitePattern';
import { DistractingSwitch } from './limits/DistractingSwitch';
import { LimitDialog } from './limits/LimitDialog';
import { SiteLimitRow } from './limits/SiteLimitRow';
import { UnreadRuleRow } from './limits/UnreadRuleRow';
import { Row } from './Row';
import { RowGroup } from './RowGroup';

interface SiteRuleRowsProps {
    domain: string;
    /** The page on screen, whose section may have rules of its own. */
    url?: string;
    /** Further rows. */
    children?: ReactNode;
}

/** The pattern key of the domain limit in force for `match`, or else of one that is switched off. */
function findLimitedPattern(quotas: Quota[], match: SiteMatch): string | undefined {
    const domainQuotas = quotas.slice(0, -1);
    const quota = findEffectiveQuota(domainQuotas, match) ?? domainQuotas[match.limitIndexes[0] ?? -1];
    return quota?.pattern ?? undefined;
}

/** The limit and the distracting mark that apply to `url`, or without it to `domain`. */
export function SiteRuleRows({ domain, url, children }: SiteRuleRowsProps) {
    const siteRules = useSiteRules();
    const limits = usePreference('domainLimits');
    const isLimitListLoaded = useArePreferencesLoaded('domainLimits');
    const isDistractingListLoaded = useArePreferencesLoaded('distractingDomains');
    const [formPattern, setFormPattern] = useState<string | null>(null);
    const siteMatch = siteRules.matchSite({ domain });
    const match = siteRules.matchUrl(url ?? null) ?? siteMatch;
    // No limit covers an always-allowed page, but its site may still have one.
    const limitedPattern = useRuntimeState(({ quotas }) =>
        findLimitedPattern(quotas, match.isAllowed ? siteMatch : match),
    );

    const findLimit = (pattern: string | undefined) => limits.find(limit => getPatternKey(limit) === pattern);
    const { pathPrefix } = match.site;
    const section = pathPrefix && !match.isAllowed ? getPatternKey({ domain, pathPrefix }) : undefined;
    return (
        <>
            <RowGroup>
                {isLimitListLoaded ? (
                    <SiteLimitRow
                        domain={domain}
                        match={match}
                        limit={findLimit(limitedPattern)}
                        onPress={() => setFormPattern(limitedPattern ?? domain)}
                    />
                ) : (
                    <UnreadRuleRow title="Daily limit" />
                )}
                {section !== undefined && limitedPattern !== undefined && !findLimit(section) && (
                    <Row
                        isTruncated
                        icon={Plus}
                        title={`Limit ${formatPatternName(section)}`}
                        onPress={() => setFormPattern(section)}
                    />
                )}
                {isDistractingListLoaded ? (
                    <DistractingSwitch domain={domain} markedPattern={match.markedPattern} />
                ) : (
                    <UnreadRuleRow title="Distracting" />
                )}
                {children}
            </RowGroup>
            {formPattern !== null && (
                <LimitDialog
                    limit={findLimit(formPattern)}
                    initialPattern={formPattern}
                    visibleSection={section}
                    onClose={() => setFormPattern(null)}
                />
            )}
        </>
    );
}
