import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../hooks/useColors';
import { useStableCentering } from '../hooks/useStableCentering';
import { useIsLandscape } from '../hooks/useWindowShape';
import { layout } from '../theme/layout';
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS, PAGE_MARGIN, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonPair } from './ButtonPair';
import { Card } from './Card';
import { guardLastTap } from './doubleTapGuard';
import { DoubleTapOverlay } from './DoubleTapOverlay';
import { IconBox } from './IconBox';
import { ScrollArea } from './ScrollArea';

interface DialogProps {
    icon: LucideIcon;
    title: string;
    subtitle?: string;
    message?: string;
    confirmLabel: string;
    isDestructive?: boolean;
    onConfirm(): void;
    /** Without it the dialog has one button, and dismissing it confirms. */
    onCancel?(): void;
    headerAction?: ReactNode;
    /** Stays visible with the buttons, for what changes the meaning of confirming. */
    footer?: ReactNode;
    /** The dialog's top stays in place as its content changes, until this value changes. */
    layoutKey?: string;
    /** A form. A tap outside the dialog then does not cancel it, so that typed text is not lost. */
    children?: ReactNode;
}

const MAX_WIDTH = 420;

/** Open for as long as it is mounted. */
export function Dialog(props: DialogProps) {
    const { icon, title, message, confirmLabel, isDestructive, onConfirm, headerAction, children } = props;
    const onCancel = props.onCancel ?? onConfirm;
    const confirmButton = {
        label: confirmLabel,
        variant: isDestructive ? 'danger' : 'primary',
        onPress: onConfirm,
    } as const;
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const { width, height, fontScale } = useWindowDimensions();
    const isLandscape = useIsLandscape();
    // react-native-modal replaces a duration of 0 with its default.
    const durationMs = useReducedMotion() ? 1 : MOTION_DURATION_MS;
    const maxWidth = children && isLandscape ? MAX_CONTENT_WIDTH : MAX_WIDTH;
    const hasSideFooter = isLandscape && Boolean(props.footer);
    const marginStyle = { marginTop: insets.top + SPACING.sm, marginBottom: insets.bottom + SPACING.sm };
    const centering = useStableCentering([width, height, fontScale, title, props.layoutKey].join());

    // A double tap on the control that opens the dialog must neither confirm nor cancel it.
    useEffect(guardLastTap, []);

    const backdrop = (
        <Pressable
            aria-hidden
            onPress={children ? Keyboard.dismiss : onCancel}
            style={[layout.fill, { backgroundColor: colors.backdrop }]}
        />
    );
    const buttons = props.onCancel ? (
        <ButtonPair secondary={{ label: 'Cancel', onPress: onCancel }} primary={confirmButton} />
    ) : (
        <Button {...confirmButton} />
    );
    return (
        <Modal
            isVisible
            statusBarTranslucent
            deviceWidth={width}
            deviceHeight={height}
            animationIn="fadeIn"
            animationInTiming={durationMs}
            customBackdrop={backdrop}
            backdropOpacity={1}
            backdropTransitionInTiming={durationMs}
            useNativeDriverForBackdrop
            onBackButtonPress={onCancel}
            style={styles.modal}>
            <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
                <View
                    onLayout={centering.handleContainerLayout}
                    style={[styles.container, marginStyle, centering.containerStyle]}>
                    <Card
                        aria-modal
                        onAccessibilityEscape={onCancel}
                        onLayout={centering.handleContentLayout}
                        style={[styles.card, { maxWidth }]}>
                        <ScrollArea contentContainerStyle={styles.content}>
                            <View style={layout.row}>
                                <IconBox icon={icon} size={40} color={isDestructive ? 'danger' : 'accent'} />
                                <View style={layout.fill}>
                                    <AppText role="heading" variant="headline">
                                        {title}
                                    </AppText>
                                    {props.subtitle !== undefined && (
                                        <AppText variant="caption" color="textSecondary">
                                            {props.subtitle}
                                        </AppText>
                                    )}
                                </View>
                                {headerAction}
                            </View>
                            {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
                            {children}
                        </ScrollArea>
                        <View style={[styles.buttons, hasSideFooter && layout.row]}>
                            {props.footer && <View style={hasSideFooter && layout.fill}>{props.footer}</View>}
                            <View style={hasSideFooter && layout.fill}>{buttons}</View>
                        </View>
                    </Card>
                </View>
                <DoubleTapOverlay />
            </KeyboardAvoidingView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    modal: { margin: 0 },
    keyboardArea: { flex: 1, pointerEvents: 'box-none' },
    container: { flex: 1, alignItems: 'center', paddingHorizontal: PAGE_MARGIN, pointerEvents: 'box-none' },
    card: { width: '100%', flexShrink: 1, padding: 0 },
    content: { gap: SPACING.lg, padding: SPACING.xl, paddingBottom: SPACING.sm },
    buttons: { gap: SPACING.sm, padding: SPACING.xl, paddingTop: SPACING.md },
});
