import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useArePreferencesLoaded } from '../hooks/useLoadState';
import { usePreference } from '../hooks/usePreferences';
import { useRuntimeState, useSiteRules } from '../hooks/useRuntime';
import { findLimitedPattern } from '../tracking/limitedPattern';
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

/** The limit and the distracting mark that apply to `url`, or without it to `domain`. */
export function SiteRuleRows({ domain, url, children }: SiteRuleRowsProps) {
    const siteRules = useSiteRules();
    const limits = usePreference('domainLimits');
    const isLimitListLoaded = useArePreferencesLoaded('domainLimits');
    const isDistractingListLoaded = useArePreferencesLoaded('distractingDomains');
    const [formPattern, setFormPattern] = useState<string | null>(null);
    const siteMatch = siteRules.matchSite({ domain });
    const match = siteRules.matchUrl(url ?? null) ?? siteMatch;
    const limitedPattern = useRuntimeState(({ quotas }) => findLimitedPattern(quotas, match, siteMatch));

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
