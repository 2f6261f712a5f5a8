import { MINUTE_MS } from '../../constants/time';
import { usePreference } from '../../hooks/usePreferences';
import { useRuntimeState, useSiteRules, useToday } from '../../hooks/useRuntime';
import { useEffectiveTimeText } from '../../hooks/useStrictMode';
import { isUnrecordedSection } from '../../tracking/patternValidation';
import { getRegularMinutes } from '../../tracking/quota';
import { isStrictModeInForce } from '../../tracking/strictMode';
import type { Limit } from '../../types/rules';
import { formatMinutes } from '../../utils/formatting';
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
    const today = useToday();
    const usedMinutes = useRuntimeState(({ quotas }) => {
        const quota = quotas.find(candidate => candidate.pattern === (isAggregate ? null : pattern));
        return Math.floor((quota?.usedMs ?? 0) / MINUTE_MS);
    });
    const isExhausted = usedMinutes >= (limit.raisedMinutes ?? getRegularMinutes(limit, today.date));
    const sentences = [
        isAggregate ? formatAggregateLimitEffect(limit) : formatDomainLimitEffect(limit, pattern),
        isAggregate && !hasDistractingSites && 'No site is marked as distracting yet.',
        isUnrecordedSection(pattern, siteRules) && NEW_SECTION_NOTE,
        isExhausted && `You’ve already used ${formatMinutes(usedMinutes)} today.`,
        isNew && isStrict && `Strict mode is on, so loosening it later starts ${effectiveTimeText}.`,
    ];
    return (
        <AppText variant="caption" color="textSecondary">
            {limit.enabled ? sentences.filter(Boolean).join(' ') : 'While this limit is off, it closes nothing.'}
        </AppText>
    );
}
