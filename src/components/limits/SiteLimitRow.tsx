import Hourglass from 'lucide-react-native/icons/hourglass';
import { usePendingChange, usePreference } from '../../hooks/usePreferences';
import { useToday } from '../../hooks/useRuntime';
import { useEffectiveTimeText } from '../../hooks/useStrictMode';
import type { SiteMatch } from '../../tracking/siteRules';
import type { DomainLimit, Limit } from '../../types/rules';
import { formatMinutes } from '../../utils/formatting';
import { formatRegularMinutes, formatRuleScope } from '../../utils/limitText';
import { getPatternKey } from '../../utils/sitePattern';
import { Row } from '../Row';
import { findRaisedMinutes, getAllowedMinutes } from './allowedMinutes';

interface SiteLimitRowProps {
    domain: string;
    match: SiteMatch;
    /** The domain limit to show, which may be that of a section or of a parent domain. */
    limit: DomainLimit | undefined;
    onPress(): void;
}

function formatMinutesInForce(limit: Limit, today: string): string {
    if (!limit.enabled) {
        return 'Switched off';
    }
    const raisedMinutes = findRaisedMinutes(limit, today);
    return raisedMinutes === null
        ? formatRegularMinutes(limit)
        : `${formatMinutes(raisedMinutes)} today, then ${formatRegularMinutes(limit)}`;
}

export function SiteLimitRow({ domain, match, limit, onPress }: SiteLimitRowProps) {
    const { date } = useToday();
    const aggregateLimit = usePreference('aggregateLimit');
    const pendingChange = usePendingChange({ rule: 'domainLimits', id: limit?.id });
    const effectiveTimeText = useEffectiveTimeText(pendingChange?.effectiveAt);
    const limitTexts = [
        limit && formatMinutesInForce(limit, date),
        limit && getPatternKey(limit) !== domain && `for ${formatRuleScope(getPatternKey(limit))}`,
        pendingChange && `changing ${effectiveTimeText}`,
    ];
    const texts = [
        limitTexts.filter(Boolean).join(', '),
        match.isDistracting &&
            aggregateLimit.enabled &&
            `Shares ${formatMinutes(getAllowedMinutes(aggregateLimit, date))} with all distracting sites`,
        match.isAllowed && (limit ? 'This page is always allowed' : 'Always allowed'),
    ];
    return (
        <Row
            icon={Hourglass}
            title={limit ? 'Daily limit' : 'Limit this site'}
            description={texts.filter(Boolean).join(' · ') || 'No daily limit yet'}
            onPress={onPress}
        />
    );
}
