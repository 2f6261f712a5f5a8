import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../hooks/useServices';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
    onPress(): void;
    hasHaptics?: boolean;
    style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button unless `role` says otherwise, dimmed while pressed. */
export function Touchable({ onPress, hasHaptics, style, ...pressableProps }: TouchableProps) {
    const { haptics } = useServices().device;

    function handlePress() {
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
