import { useLayoutEffect, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../hooks/useColors';
import { useOverlayHeights } from '../../hooks/useOverlayHeights';
import { layout } from '../../theme/layout';
import { PAGE_MARGIN, SPACING } from '../../theme/tokens';
import { guardLastTap } from '../doubleTapGuard';
import { FadeInView } from '../FadeInView';
import { Snackbar } from '../Snackbar';

interface BottomSheetProps {
    /** Names the backdrop. Without it a tap there does nothing, and only a screen reader's escape calls `onClose`. */
    closeLabel?: string;
    onClose(): void;
    children: ReactNode;
}

const MAX_WIDTH = 720;
const SLIDE_DISTANCE = 48;
const MIN_SNACKBAR_AREA_HEIGHT = 64;

/** An overlay rather than a Modal, since iOS cannot open the share sheet while a Modal is closing. */
export function BottomSheet({ closeLabel, onClose, children }: BottomSheetProps) {
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const { fontScale } = useWindowDimensions();
    const snackbarHeight = useOverlayHeights().snackbar;
    const snackbarAreaHeight = Math.max(MIN_SNACKBAR_AREA_HEIGHT * fontScale, snackbarHeight + SPACING.md);

    // The second tap of a double tap must reach neither the sheet as it opens, nor the page once it has closed.
    useLayoutEffect(() => {
        guardLastTap();
        return guardLastTap;
    }, []);

    return (
        <View
            aria-modal
            onAccessibilityEscape={onClose}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}>
            {closeLabel !== undefined && (
                <Pressable role="button" aria-label={closeLabel} onPress={onClose} style={StyleSheet.absoluteFill} />
            )}
            <View style={[styles.container, { paddingTop: insets.top }]}>
                <View testID="sheetSnackbarArea" style={[styles.snackbarAnchor, { height: snackbarAreaHeight }]}>
                    <Snackbar />
                </View>
                <FadeInView
                    startOffset={SLIDE_DISTANCE}
                    style={[styles.sheet, { backgroundColor: colors.background, borderColor: colors.border }]}>
                    <ScrollView
                        alwaysBounceVertical={false}
                        contentContainerStyle={[
                            layout.stack,
                            styles.content,
                            { paddingBottom: Math.max(insets.bottom, PAGE_MARGIN) },
                        ]}>
                        {children}
                    </ScrollView>
                </FadeInView>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'flex-end',
        overflow: 'hidden',
        pointerEvents: 'box-none',
    },
    snackbarAnchor: { width: '100%', pointerEvents: 'box-none' },
    sheet: {
        width: '100%',
        maxWidth: MAX_WIDTH,
        flexShrink: 1,
        overflow: 'hidden',
        borderTopLeftRadius: SPACING.xxl,
        borderTopRightRadius: SPACING.xxl,
        borderTopWidth: 1,
    },
    content: { padding: PAGE_MARGIN },
});
