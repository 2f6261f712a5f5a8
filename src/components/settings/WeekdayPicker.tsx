import { StyleSheet, View } from 'react-native';
import { WEEKDAYS } from '../../constants/labels';
import { useColors } from '../../hooks/useColors';
import { useIsNarrow } from '../../hooks/useWindowShape';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { toggleItem } from '../../utils/lists';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface WeekdayPickerProps {
    weekdays: number[];
    onChange(weekdays: number[]): void;
}

const TARGET_PADDING = 3;

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps) {
    const colors = useColors();
    // Seven touch targets do not fit in a narrow row, so the weekend gets its own.
    const isNarrow = useIsNarrow();
    return (
        <View style={[styles.days, isNarrow ? styles.wrapped : styles.centered]}>
            {WEEKDAYS.map(({ weekday, name }) => {
                const isSelected = weekdays.includes(weekday);
                const colorStyle = isSelected
                    ? { backgroundColor: colors.accent, borderColor: colors.accent }
                    : { borderColor: colors.border };
                return (
                    <Touchable
                        key={weekday}
                        hasHaptics
                        role="checkbox"
                        aria-label={name}
                        aria-checked={isSelected}
                        onPress={() => onChange(toggleItem(weekdays, weekday))}
                        style={[styles.target, { width: isNarrow ? '20%' : '14.28%' }]}>
                        <View style={[styles.day, colorStyle]}>
                            <AppText weight="600" color={isSelected ? 'textOnAccent' : 'text'}>
                                {name.charAt(0)}
                            </AppText>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    days: { flexDirection: 'row', margin: -TARGET_PADDING },
    wrapped: { flexWrap: 'wrap' },
    centered: { justifyContent: 'center' },
    target: { minWidth: TOUCH_TARGET_SIZE, padding: TARGET_PADDING },
    day: {
        minHeight: TOUCH_TARGET_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.md,
        borderWidth: 1,
    },
});
