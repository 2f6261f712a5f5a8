import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { getTint } from '../../theme/colors';
import { RADIUS } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface MenuTileProps {
    icon: LucideIcon;
    label: string;
    onPress(): void;
    accessibilityLabel?: string;
    /** Announces `isActive` as the state of a switch. */
    isSwitch?: boolean;
    isActive?: boolean;
    isDisabled?: boolean;
}

const MAX_FOUR_COLUMN_FONT_SCALE = 1.2;
/** In a lower window the tiles have less padding, so that the menu fits without scrolling. */
const MIN_PADDED_WINDOW_HEIGHT = 660;

export function MenuTileGroup({ children }: { children: ReactNode }) {
    return <Card style={styles.group}>{children}</Card>;
}

export function MenuTile({ icon, label, onPress, accessibilityLabel, isSwitch, isActive, isDisabled }: MenuTileProps) {
    const colors = useColors();
    const { fontScale, height } = useWindowDimensions();
    const enabledColor = isActive ? 'accent' : 'text';
    const color = isDisabled ? 'textDisabled' : enabledColor;
    return (
        <Touchable
            role={isSwitch ? 'switch' : 'button'}
            aria-label={accessibilityLabel ?? label}
            aria-checked={isSwitch && isActive}
            hasHaptics={isSwitch}
            disabled={isDisabled}
            onPress={onPress}
            style={[
                styles.tile,
                fontScale > MAX_FOUR_COLUMN_FONT_SCALE && styles.wideTile,
                height >= MIN_PADDED_WINDOW_HEIGHT && styles.paddedTile,
            ]}>
            <View style={[styles.iconBox, isActive && { backgroundColor: getTint(colors.accent) }]}>
                <Icon icon={icon} size={20} color={color} />
            </View>
            <AppText variant="footnote" weight="500" color={color} style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 0, paddingTop: 2, paddingBottom: 4 },
    tile: { flexGrow: 1, flexBasis: '24%', alignItems: 'center', gap: 1, paddingVertical: 5 },
    wideTile: { flexBasis: '48%' },
    paddedTile: { gap: 3, paddingVertical: 10 },
    iconBox: { paddingHorizontal: 12, paddingVertical: 4, borderRadius: RADIUS.md },
    label: { textAlign: 'center', letterSpacing: -0.2 },
});
