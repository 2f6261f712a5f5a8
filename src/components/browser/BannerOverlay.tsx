import BellRing from 'lucide-react-native/icons/bell-ring';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOverlayLayout } from '../../hooks/useOverlayHeights';
import { useRuntimeState } from '../../hooks/useRuntime';
import { useServices } from '../../hooks/useServices';
import { useWarningTitle } from '../../hooks/useWarningTitle';
import { FLOATING_SHADOW, SPACING } from '../../theme/tokens';
import { getReminderText } from '../../utils/reminderText';
import { ButtonPair } from '../ButtonPair';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { FadeInView } from '../FadeInView';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { RowWithActions } from '../RowWithActions';

interface BannerOverlayProps {
    onOpenDashboard(): void;
}

const MAX_WIDTH = 460;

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

/** Beside a reminder it is one line, which the reminder's buttons also dismiss. */
function BlockWarning({ title, hasReminder }: { title: string; hasReminder: boolean }) {
    const { runtime } = useServices();
    const rowProps = { icon: Hourglass, iconColor: 'warningText', title } as const;
    useAnnouncement(title);
    if (hasReminder) {
        return (
            <>
                <Row {...rowProps} />
                <Divider />
            </>
        );
    }
    return (
        <RowWithActions {...rowProps} description="Time to finish what you’re doing.">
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
    const reminder = useRuntimeState(state => state.banners.reminder);
    const warningTitle = useWarningTitle();
    const isVisible = reminder !== null || warningTitle !== null;
    const handleLayout = useOverlayLayout('banner', isVisible);
    if (!isVisible) {
        return null;
    }
    return (
        <FadeInView
            testID="banner"
            startOffset={-SPACING.lg}
            onLayout={handleLayout}
            style={[styles.container, { top: insets.top + SPACING.sm }]}>
            <Card style={styles.card}>
                {warningTitle !== null && <BlockWarning title={warningTitle} hasReminder={reminder !== null} />}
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
