import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useOverlayLayout } from '../hooks/useOverlayHeights';
import { useServices } from '../hooks/useServices';
import { useIsLargeText } from '../hooks/useWindowShape';
import { layout } from '../theme/layout';
import { BUTTON_HEIGHT, FLOATING_SHADOW, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { FadeInView } from './FadeInView';
import { Touchable } from './Touchable';

/** Shows the current message at the bottom of its parent, while its screen is focused. */
export function Snackbar({ bottomInset = 0 }: { bottomInset?: number }) {
    const { snackbar } = useServices();
    const isFocused = useIsFocused();
    const isLargeText = useIsLargeText();
    const message = useStore(snackbar.store, state => (isFocused ? state.message : null));
    const handleLayout = useOverlayLayout('snackbar', message !== null);
    useAnnouncement(message?.text);

    if (!message) {
        return null;
    }

    function handleUndo() {
        snackbar.hideMessage();
        message?.onUndo?.();
    }

    return (
        <FadeInView
            startOffset={SPACING.md}
            onLayout={handleLayout}
            style={[layout.pageColumn, styles.container, { bottom: bottomInset + SPACING.md }]}>
            <Card style={styles.card}>
                <AppText numberOfLines={isLargeText ? 6 : 3} style={styles.text}>
                    {message.text}
                </AppText>
                {message.onUndo && (
                    <Touchable shouldGuardDoubleTap onPress={handleUndo} style={styles.undoButton}>
                        <AppText weight="600" color="accent">
                            Undo
                        </AppText>
                    </Touchable>
                )}
            </Card>
        </FadeInView>
    );
}

const styles = StyleSheet.create({
    container: { position: 'absolute', pointerEvents: 'box-none' },
    card: { flexDirection: 'row', alignItems: 'center', padding: 0, boxShadow: FLOATING_SHADOW },
    text: { flex: 1, paddingHorizontal: SPACING.lg, marginVertical: 14 },
    undoButton: { minHeight: BUTTON_HEIGHT, justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
