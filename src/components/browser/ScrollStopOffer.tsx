import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_SCROLL_THRESHOLD } from '../../constants/presets';
import { useArePreferencesLoaded } from '../../hooks/useLoadState';
import { useRuntimeState } from '../../hooks/useRuntime';
import { useServices } from '../../hooks/useServices';
import { useTimingText } from '../../hooks/useTimingText';
import { SPACING } from '../../theme/tokens';
import type { RuntimeState } from '../../tracking/runtimeState';
import { ButtonPair } from '../ButtonPair';
import { Card } from '../Card';
import { Row } from '../Row';
import { TimingNote } from '../settings/TimingNote';

function isOfferDue({ preferences: { settings, distractingDomains } }: RuntimeState): boolean {
    return (
        !settings.isScrollStopOfferAnswered &&
        settings.scrollThresholdScreenCount === null &&
        distractingDomains.length > 0
    );
}

/** Offers scroll stops, until answered, to a user who has distracting sites and was not asked in Setup. */
export function ScrollStopOffer() {
    const { setup } = useServices();
    const isDue = useRuntimeState(isOfferDue);
    const isLoaded = useArePreferencesLoaded('settings', 'pendingChanges');
    const timingText = useTimingText(
        { rule: 'scrollThresholdScreenCount', value: DEFAULT_SCROLL_THRESHOLD },
        'switching on',
    );
    if (!isDue || !isLoaded) {
        return null;
    }
    return (
        <Card style={styles.card}>
            <Row
                icon={ArrowDownToLine}
                iconColor="accent"
                title="Give endless pages an end"
                description={`A stop every ${DEFAULT_SCROLL_THRESHOLD} screens on distracting sites`}
            />
            <View style={styles.actions}>
                <TimingNote text={timingText} />
                <ButtonPair
                    secondary={{
                        label: 'No thanks',
                        isCompact: true,
                        onPress: () => setup.answerScrollStopOffer(false),
                    }}
                    primary={{ label: 'Add stops', isCompact: true, onPress: () => setup.answerScrollStopOffer(true) }}
                />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: 0, paddingTop: SPACING.xs },
    actions: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
