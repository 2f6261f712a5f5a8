import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { ACCENT_LABELS } from '../../constants/labels';
import { useAppColorScheme } from '../../hooks/useColors';
import { getColors } from '../../theme/colors';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import type { AccentColor } from '../../types/settings';
import { listOptions } from '../../utils/lists';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface AccentPickerProps {
    accentColor: AccentColor;
    onChange(accentColor: AccentColor): void;
}

const SWATCH_SIZE = 36;

export function AccentPicker({ accentColor, onChange }: AccentPickerProps) {
    const colorScheme = useAppColorScheme();
    return (
        <Card role="radiogroup" style={styles.card}>
            {listOptions(ACCENT_LABELS).map(({ value, label }) => (
                <Touchable
                    key={value}
                    hasHaptics
                    role="radio"
                    aria-label={label}
                    aria-checked={value === accentColor}
                    onPress={() => onChange(value)}
                    style={styles.target}>
                    <View style={[styles.swatch, { backgroundColor: getColors(colorScheme, value).accent }]}>
                        {value === accentColor && <Icon icon={Check} color="textOnAccent" />}
                    </View>
                </Touchable>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
    target: { flex: 1, height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
    swatch: {
        width: SWATCH_SIZE,
        height: SWATCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: SWATCH_SIZE / 2,
    },
});
