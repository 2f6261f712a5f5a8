import { AppText } from '../components/AppText';
import { CountdownRings } from '../components/browser/CountdownRings';
import { RestrictionLayout } from '../components/browser/RestrictionLayout';
import { Button } from '../components/Button';
import { ScreenBackground } from '../components/ScreenBackground';
import { useCountdown } from '../hooks/useCountdown';
import { useRestrictionRoute } from '../hooks/useRestrictionRoute';
import { useQuotas, useSiteRules, useTodayUsage } from '../hooks/useRuntime';
import { useServices } from '../hooks/useServices';
import { layout } from '../theme/layout';
import { findEffectiveQuota } from '../tracking/quota';
import { countOpens } from '../tracking/reports/openCount';
import { formatCount, formatRemainingTime } from '../utils/formatting';
import { formatPatternName } from '../utils/sitePattern';

const INTERSTITIAL_DELAY_SEC = 5;

function Interstitial({ pattern, url }: { pattern: string; url: string }) {
    const { restrictions } = useServices();
    const remainingSec = useCountdown(INTERSTITIAL_DELAY_SEC);
    const quota = findEffectiveQuota(useQuotas(), useSiteRules().matchUrl(url));
    const openCount = countOpens(useTodayUsage().segments, pattern);
    return (
        <RestrictionLayout
            illustration={<CountdownRings progress={1 - remainingSec / INTERSTITIAL_DELAY_SEC} />}
            metrics={[
                { label: 'Opened today', value: openCount === 0 ? 'Not yet' : formatCount(openCount, 'time') },
                { label: 'Left today', value: quota ? formatRemainingTime(quota) : 'No limit' },
            ]}
            primaryButton={<Button label="Not now" onPress={restrictions.leaveRestrictedSite} />}
            secondaryButton={
                <Button
                    label={remainingSec > 0 ? `Continue in ${remainingSec}` : 'Continue'}
                    variant="secondary"
                    isDisabled={remainingSec > 0}
                    onPress={restrictions.continueToSite}
                />
            }>
            <AppText role="heading" variant="display" style={layout.centeredText}>
                Take a breath
            </AppText>
            <AppText variant="headline" weight="400" color="textSecondary" style={layout.centeredText}>
                Still want to open {formatPatternName(pattern)}?
            </AppText>
        </RestrictionLayout>
    );
}

export function InterstitialScreen() {
    const restriction = useRestrictionRoute();
    return restriction ? (
        <Interstitial key={restriction.pattern} pattern={restriction.pattern} url={restriction.url} />
    ) : (
        <ScreenBackground />
    );
}
