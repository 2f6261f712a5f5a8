import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '../hooks/useColors';
import type { ColorRole } from '../theme/colors';
import { layout } from '../theme/layout';
import { BUTTON_HEIGHT, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'plain' | 'danger';

interface ButtonProps {
    label: string;
    onPress(): void;
    variant?: Variant;
    icon?: LucideIcon;
    isCompact?: boolean;
    isDisabled?: boolean;
    /** Accepts presses in quick succession. Otherwise a double tap acts once. */
    isRepeatable?: boolean;
    style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<Variant, { text: ColorRole; fill?: ColorRole; border?: ColorRole }> = {
    primary: { text: 'textOnAccent', fill: 'accent', border: 'accent' },
    secondary: { text: 'text', fill: 'surfaceVariant', border: 'border' },
    plain: { text: 'text' },
    danger: { text: 'textOnAccent', fill: 'danger', border: 'danger' },
};

export function Button(props: ButtonProps) {
    const { label, onPress, variant = 'primary', icon, isCompact, isDisabled, isRepeatable, style } = props;
    const colors = useColors();
    const { text, fill, border } = VARIANT_COLORS[isDisabled ? 'secondary' : variant];
    const textColor = isDisabled ? 'textSecondary' : text;
    const colorStyle = { backgroundColor: fill && colors[fill], borderColor: border ? colors[border] : 'transparent' };
    return (
        <Touchable
            hasHaptics
            shouldGuardDoubleTap={!isRepeatable}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.button, isCompact && styles.compact, colorStyle, style]}>
            {icon && <Icon icon={icon} size={16} color={textColor} />}
            <AppText
                variant={isCompact ? 'caption' : 'body'}
                weight="600"
                color={textColor}
                style={[layout.shrink, layout.centeredText]}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: BUTTON_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.xs,
        borderRadius: RADIUS.md,
        borderWidth: 1,
    },
    compact: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.md },
});
