import type { LucideIcon } from 'lucide-react-native';
import Trash from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../hooks/useColors';
import type { ColorRole } from '../theme/colors';
import { RADIUS, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'plain' | 'subtle' | 'outlined' | 'primary' | 'danger';

interface IconButtonProps {
    icon: LucideIcon;
    label: string;
    onPress(): void;
    variant?: Variant;
    isDisabled?: boolean;
}

const VARIANT_STYLES: Record<Variant, { iconSize: number; color: ColorRole; fill?: ColorRole; border?: ColorRole }> = {
    plain: { iconSize: 22, color: 'text' },
    subtle: { iconSize: 18, color: 'textSecondary' },
    outlined: { iconSize: 19, color: 'text', fill: 'surface', border: 'border' },
    primary: { iconSize: 19, color: 'textOnAccent', fill: 'accent', border: 'accent' },
    danger: { iconSize: 19, color: 'danger', border: 'border' },
};

/** These remove or dismiss something, so a double tap on them acts once. Every other icon button is repeatable. */
const REMOVAL_ICONS = [X, Trash];

export const IconButton = memo(function IconButton({
    icon,
    label,
    onPress,
    variant = 'plain',
    isDisabled,
}: IconButtonProps) {
    const colors = useColors();
    const { iconSize, color, fill, border } =
        VARIANT_STYLES[isDisabled && variant === 'primary' ? 'outlined' : variant];
    const colorStyle = { backgroundColor: fill && colors[fill], borderColor: border ? colors[border] : 'transparent' };
    return (
        <Touchable
            aria-label={label}
            disabled={isDisabled}
            onPress={onPress}
            shouldGuardDoubleTap={REMOVAL_ICONS.includes(icon)}
            style={[styles.button, colorStyle]}>
            <Icon icon={icon} size={iconSize} color={isDisabled ? 'textDisabled' : color} />
        </Touchable>
    );
});

const styles = StyleSheet.create({
    button: {
        width: TOUCH_TARGET_SIZE,
        height: TOUCH_TARGET_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.md,
        borderWidth: 1,
    },
});
