import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useColors';
import { getTint, type ColorRole } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
    label: string;
    color: ColorRole;
    icon?: LucideIcon;
    accessibilityLabel?: string;
}

export function Badge({ label, color, icon, accessibilityLabel }: BadgeProps) {
    const colors = useColors();
    return (
        <View style={[styles.badge, { backgroundColor: getTint(colors[color]) }]}>
            {icon && <Icon icon={icon} size={12} color={color} />}
            <AppText
                variant="overline"
                color={color}
                aria-label={accessibilityLabel}
                maxFontSizeMultiplier={1.4}
                style={styles.label}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 2,
        paddingHorizontal: SPACING.sm,
        paddingVertical: SPACING.xs,
        borderRadius: RADIUS.sm,
    },
    label: { letterSpacing: 0.4 },
});
