import BellRing from 'lucide-react-native/icons/bell-ring';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSetting } from '../../hooks/usePreferences';
import { useRuntimeState } from '../../hooks/useRuntime';
import { useServices } from '../../hooks/useServices';
import { FLOATING_SHADOW, SPACING } from '../../theme/tokens';
import { getVisibleBanner } from '../../tracking/banners';
import { getReminderText } from '../../utils/reminderText';
import { ButtonPair } from '../ButtonPair';
import { Card } from '../Card';
import { FadeInView } from '../FadeInView';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { RowWithActions } from '../RowWithActions';

interface BannerOverlayProps {
    onOpenDashboard(): void;
}

const MAX_WIDTH = 460;
const TIMER_CLEARANCE = 88;

function Reminder({ sessionMinutes, onOpenDashboard }: BannerOverlayProps & { sessionMinutes: number }) {
    const { runtime, playback } = useServices();
    const dismissBanner = () => runtime.dispatch({ type: 'bannerDismissed' });
    const { title, body } = getReminderText(sessionMinutes);
    useAnnouncement(`${title}. ${body}`);

    function handleTakeBreak() {
        dismissBanner();
        playback.stopPlayback();
        onOpenDashboard();
    }

    return (
        <View style={styles.reminder}>
            <Row icon={BellRing} iconColor="danger" title={title} description={body} />
            <View style={styles.buttons}>
                <ButtonPair
                    secondary={{ label: 'Dismiss', isCompact: true, onPress: dismissBanner }}
                    primary={{ label: 'Take a break', isCompact: true, onPress: handleTakeBreak }}
                />
            </View>
        </View>
    );
}

function QuotaWarning({ domain }: { domain: string }) {
    const { runtime } = useServices();
    const title = `1 minute left on ${domain}`;
    useAnnouncement(title);
    return (
        <RowWithActions
            icon={Hourglass}
            iconColor="warningText"
            title={title}
            description="Enough to finish what you’re doing.">
            <IconButton
                icon={X}
                label="Dismiss"
                variant="subtle"
                onPress={() => runtime.dispatch({ type: 'bannerDismissed' })}
            />
        </RowWithActions>
    );
}

/** The current banner, above whichever screen is open. */
export function BannerOverlay({ onOpenDashboard }: BannerOverlayProps) {
    const insets = useSafeAreaInsets();
    const banner = useRuntimeState(getVisibleBanner);
    const isTimerAtTop = useSetting('timerCorner').startsWith('t');
    const top = insets.top + (isTimerAtTop ? TIMER_CLEARANCE : SPACING.sm);
    if (!banner) {
        return null;
    }
    return (
        <FadeInView startOffset={-SPACING.lg} style={[styles.container, { top }]}>
            <Card style={styles.card}>
                {banner.kind === 'reminder' ? (
                    <Reminder sessionMinutes={banner.sessionMinutes} onOpenDashboard={onOpenDashboard} />
                ) : (
                    <QuotaWarning domain={banner.domain} />
                )}
            </Card>
        </FadeInView>
    );
}

const styles = StyleSheet.create({
    container: {
        position: 'absolute',
        width: '100%',
        maxWidth: MAX_WIDTH,
        alignSelf: 'center',
        paddingHorizontal: SPACING.md,
    },
    card: { padding: 0, boxShadow: FLOATING_SHADOW },
    reminder: { paddingTop: SPACING.xs },
    buttons: { padding: SPACING.lg, paddingTop: 2 },
});
