import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface MenuTileProps {
    icon: LucideIcon;
    label: string;
    onPress(): void;
    accessibilityLabel?: string;
    isActive?: boolean;
    isDisabled?: boolean;
}

const MIN_WIDTH = 60;

export function MenuTile({ icon, label, onPress, accessibilityLabel, isActive, isDisabled }: MenuTileProps) {
    const { fontScale } = useWindowDimensions();
    const enabledColor = isActive ? 'accent' : 'text';
    const color = isDisabled ? 'textDisabled' : enabledColor;
    return (
        <Touchable
            aria-label={accessibilityLabel ?? label}
            disabled={isDisabled}
            onPress={onPress}
            style={{ flexGrow: 1, flexBasis: MIN_WIDTH * fontScale }}>
            <Card style={styles.tile}>
                <Icon icon={icon} size={20} color={color} />
                <AppText variant="footnote" weight="500" color={color} style={layout.centeredText}>
                    {label}
                </AppText>
            </Card>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', gap: 6, paddingHorizontal: 0, paddingVertical: SPACING.md },
});
