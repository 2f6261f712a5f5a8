import { usePreference } from '../../hooks/usePreferences';
import { useRuntimeState, useSiteRules } from '../../hooks/useRuntime';
import { useEffectiveTimeText } from '../../hooks/useStrictMode';
import { isUnrecordedSection } from '../../tracking/patternValidation';
import { isStrictModeInForce } from '../../tracking/strictMode';
import type { Limit } from '../../types/rules';
import {
    formatAggregateLimitEffect,
    formatDomainLimitEffect,
    NEW_SECTION_NOTE,
    type Allowance,
} from '../../utils/limitText';
import { AppText } from '../AppText';

interface LimitEffectTextProps {
    /** The limit as the form would save it. */
    limit: Allowance & Pick<Limit, 'enabled'>;
    isAggregate: boolean;
    isNew: boolean;
    /** Undefined while the site field holds no valid pattern. */
    pattern: string | undefined;
}

/** Says what the limit form's fields will do. */
export function LimitEffectText({ limit, isAggregate, isNew, pattern }: LimitEffectTextProps) {
    const siteRules = useSiteRules();
    const hasDistractingSites = usePreference('distractingDomains').length > 0;
    const isStrict = useRuntimeState(isStrictModeInForce);
    const effectiveTimeText = useEffectiveTimeText();
    const sentences = [
        isAggregate ? formatAggregateLimitEffect(limit) : formatDomainLimitEffect(limit, pattern),
        isAggregate && !hasDistractingSites && 'No site is marked as distracting yet.',
        isUnrecordedSection(pattern, siteRules) && NEW_SECTION_NOTE,
        isNew && isStrict && `Strict mode is on, so loosening it later starts ${effectiveTimeText}.`,
    ];
    return (
        <AppText variant="caption" color="textSecondary">
            {limit.enabled ? sentences.filter(Boolean).join(' ') : 'While this limit is off, it closes nothing.'}
        </AppText>
    );
}
