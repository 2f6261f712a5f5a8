import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../hooks/useColors';
import { layout } from '../theme/layout';
import { DoubleTapOverlay } from './DoubleTapOverlay';

interface ScreenBackgroundProps {
    children?: ReactNode;
    shouldAvoidKeyboard?: boolean;
}

/** An opaque screen inside the top and side insets. Its content adds the bottom inset, so that it can scroll under it. */
export function ScreenBackground({ children, shouldAvoidKeyboard = true }: ScreenBackgroundProps) {
    const colors = useColors();
    const { top, left, right, bottom } = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView
            behavior="padding"
            enabled={shouldAvoidKeyboard}
            keyboardVerticalOffset={-bottom}
            style={[
                layout.fill,
                { paddingTop: top, paddingLeft: left, paddingRight: right, backgroundColor: colors.background },
            ]}>
            {children}
            <DoubleTapOverlay />
        </KeyboardAvoidingView>
    );
}
