import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WEEKDAYS } from '../../constants/labels';
import { useColors } from '../../hooks/useColors';
import { usePreference } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { useIsNarrow } from '../../hooks/useWindowShape';
import { layout } from '../../theme/layout';
import { RADIUS, SPACING } from '../../theme/tokens';
import { workHoursSchema } from '../../types/rules';
import { toggleItem } from '../../utils/lists';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { FieldError } from '../FieldError';
import { Touchable } from '../Touchable';

export function WeekdayCard() {
    const { rules } = useServices();
    const colors = useColors();
    const workHours = usePreference('workHours');
    // Seven touch targets do not fit in a narrow row, so the weekend gets its own.
    const isNarrow = useIsNarrow();
    const [errorMessage, setErrorMessage] = useState<string>();

    function toggleWeekday(weekday: number) {
        const { data, error } = workHoursSchema.safeParse({
            ...workHours,
            weekdays: toggleItem(workHours.weekdays, weekday),
        });
        setErrorMessage(error?.issues[0]?.message);
        if (data) {
            rules.requestChange({ rule: 'workHours', schedule: data });
        }
    }

    return (
        <Card style={[layout.tightStack, styles.card]}>
            <View style={styles.days}>
                {WEEKDAYS.map(({ weekday, name }) => {
                    const isSelected = workHours.weekdays.includes(weekday);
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
                            onPress={() => toggleWeekday(weekday)}
                            style={[styles.target, { width: isNarrow ? '20%' : '14.28%' }]}>
                            <View style={[styles.day, colorStyle]}>
                                <AppText
                                    variant="caption"
                                    weight="600"
                                    color={isSelected ? 'textOnAccent' : 'textSecondary'}>
                                    {name.charAt(0)}
                                </AppText>
                            </View>
                        </Touchable>
                    );
                })}
            </View>
            <FieldError message={errorMessage} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: SPACING.sm },
    days: { flexDirection: 'row', flexWrap: 'wrap' },
    target: { padding: 3 },
    day: { minHeight: 42, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.md, borderWidth: 1 },
});
