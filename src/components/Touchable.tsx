import {
    Pressable,
    StyleSheet,
    type GestureResponderEvent,
    type PressableProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';
import { useServices } from '../hooks/useServices';
import { acceptPress, guardLastTap } from './doubleTapGuard';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
    onPress(): void;
    hasHaptics?: boolean;
    /** For a press that removes, confirms or dismisses something, after which a second tap would hit something else. */
    shouldGuardDoubleTap?: boolean;
    style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button unless `role` says otherwise, dimmed while pressed. */
export function Touchable({ onPress, hasHaptics, shouldGuardDoubleTap, style, ...pressableProps }: TouchableProps) {
    const { haptics } = useServices().device;

    function handlePress(event: GestureResponderEvent) {
        if (!acceptPress(event)) {
            return;
        }
        if (shouldGuardDoubleTap) {
            guardLastTap();
        }
        if (hasHaptics) {
            haptics.playImpact();
        }
        onPress();
    }

    return (
        <Pressable
            role="button"
            {...pressableProps}
            onPress={handlePress}
            style={({ pressed }) => [style, pressed && styles.pressed]}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
});
