import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '../hooks/useColors';
import { useIsLargeText } from '../hooks/useWindowShape';
import { getTint } from '../theme/colors';
import { layout } from '../theme/layout';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
    label: string;
    onPress(): void;
    accessibilityLabel?: string;
    icon?: LucideIcon;
    role?: 'button' | 'radio' | 'checkbox';
    isSelected?: boolean;
    /** False by default for a radio chip, which gets its width from OptionChips. */
    hasPadding?: boolean;
    style?: StyleProp<ViewStyle>;
}

const VISIBLE_HEIGHT = 36;

export function Chip(props: ChipProps) {
    const { label, onPress, accessibilityLabel, icon, role = 'button', isSelected, style } = props;
    const hasPadding = props.hasPadding ?? role !== 'radio';
    const colors = useColors();
    const lineCount = useIsLargeText() ? 2 : 1;
    const textColor = isSelected ? 'accent' : 'text';
    const colorStyle = isSelected
        ? { backgroundColor: getTint(colors.accent), borderColor: colors.accent }
        : { backgroundColor: colors.surface, borderColor: colors.border };
    return (
        <Touchable
            hasHaptics
            shouldGuardDoubleTap={role === 'button'}
            role={role}
            aria-label={accessibilityLabel}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.target, style]}>
            <View style={[styles.chip, hasPadding && styles.padded, colorStyle]}>
                {icon && <Icon icon={icon} size={14} color={textColor} />}
                <AppText
                    variant="caption"
                    weight="500"
                    color={textColor}
                    numberOfLines={lineCount}
                    style={layout.shrink}>
                    {label}
                </AppText>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: {
        minWidth: TOUCH_TARGET_SIZE,
        maxWidth: '100%',
        paddingVertical: (TOUCH_TARGET_SIZE - VISIBLE_HEIGHT) / 2,
    },
    chip: {
        minHeight: VISIBLE_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.xs,
        borderRadius: RADIUS.md,
        borderWidth: 1,
    },
    padded: { paddingHorizontal: 10 },
});
