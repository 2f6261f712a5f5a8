import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useColors';
import { useIsLargeText } from '../hooks/useWindowShape';
import { layout } from '../theme/layout';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import type { Option } from '../utils/lists';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
    options: Option<Value>[];
    value: Value;
    onChange(value: Value): void;
}

export function SegmentedControl<Value>({ options, value, onChange }: SegmentedControlProps<Value>) {
    const colors = useColors();
    const selectedStyle = { backgroundColor: colors.surface, borderColor: colors.textDisabled };
    const flexDirection = useIsLargeText() ? 'column' : 'row';
    return (
        <View role="radiogroup" style={[styles.track, { flexDirection, backgroundColor: colors.surfaceVariant }]}>
            {options.map(option => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.label}
                        hasHaptics
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={[styles.target, flexDirection === 'row' && layout.fill]}>
                        <View style={[styles.segment, isSelected && selectedStyle]}>
                            <AppText
                                variant="caption"
                                weight={isSelected ? '600' : '500'}
                                color={isSelected ? 'text' : 'textSecondary'}
                                style={layout.centeredText}>
                                {option.label}
                            </AppText>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { borderRadius: RADIUS.md },
    target: { minHeight: TOUCH_TARGET_SIZE, padding: 3 },
    segment: {
        flexGrow: 1,
        justifyContent: 'center',
        paddingVertical: SPACING.xs,
        borderRadius: RADIUS.md - 2,
        borderWidth: 1,
        borderColor: 'transparent',
    },
});
