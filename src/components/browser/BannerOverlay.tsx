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
import type { Block } from '../../types/browser';
import { getReminderText } from '../../utils/reminderText';
import { formatPatternName } from '../../utils/sitePattern';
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
    const { runtime, rules, playback } = useServices();
    const dismissBanner = () => runtime.dispatch({ type: 'bannerDismissed' });
    const { title, body } = getReminderText(sessionMinutes);
    useAnnouncement(`${title}. ${body}`);

    function handleTakeBreak() {
        dismissBanner();
        playback.stopPlayback();
        rules.startBreak();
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

function BlockWarning({ block, isDismissible }: { block: Block; isDismissible: boolean }) {
    const { runtime } = useServices();
    const title = `1 minute left on ${formatPatternName(block.pattern)}`;
    useAnnouncement(title);
    return (
        <RowWithActions
            icon={Hourglass}
            iconColor="warningText"
            title={title}
            description="Enough to finish what you’re doing.">
            {isDismissible && (
                <IconButton
                    icon={X}
                    label="Dismiss"
                    variant="subtle"
                    onPress={() => runtime.dispatch({ type: 'bannerDismissed' })}
                />
            )}
        </RowWithActions>
    );
}

/** The current banner, above whichever screen is open. */
export function BannerOverlay({ onOpenDashboard }: BannerOverlayProps) {
    const insets = useSafeAreaInsets();
    const { reminder, warning } = useRuntimeState(state => state.banners);
    const isTimerAtTop = useSetting('timerCorner').startsWith('t');
    const top = insets.top + (isTimerAtTop ? TIMER_CLEARANCE : SPACING.sm);
    if (!reminder && !warning) {
        return null;
    }
    return (
        <FadeInView startOffset={-SPACING.lg} style={[styles.container, { top }]}>
            <Card style={styles.card}>
                {warning && <BlockWarning block={warning} isDismissible={!reminder} />}
                {reminder && <Reminder {...reminder} onOpenDashboard={onOpenDashboard} />}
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
