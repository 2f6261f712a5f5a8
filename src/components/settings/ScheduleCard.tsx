import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useScheduleEditor, type ScheduleName } from '../../hooks/useScheduleEditor';
import { useTimingText } from '../../hooks/useTimingText';
import { layout } from '../../theme/layout';
import type { MarkColor } from '../../theme/markColors';
import { SPACING } from '../../theme/tokens';
import { formatSchedule } from '../../utils/formatting';
import { ButtonPair } from '../ButtonPair';
import { Dialog } from '../Dialog';
import { FieldError } from '../FieldError';
import { RowGroup } from '../RowGroup';
import { RuleSwitch } from './RuleSwitch';
import { TimeField } from './TimeField';
import { TimingNote } from './TimingNote';
import { WeekdayPicker } from './WeekdayPicker';

interface ScheduleCardProps {
    rule: ScheduleName;
    icon: LucideIcon;
    iconColor: MarkColor;
    title: string;
    description: string;
}

const TIME_FIELDS = [
    { name: 'start', label: 'Start' },
    { name: 'end', label: 'End' },
] as const;

/** The switch, times and weekdays of a schedule. */
export function ScheduleCard({ rule, ...rowProps }: ScheduleCardProps) {
    const editor = useScheduleEditor(rule);
    const { fields, error, schedule, switchChange, exitPrompt } = editor;
    const timingText = useTimingText({ rule, schedule }, 'this change');
    const hasWeekdayError = error?.fields.includes('weekdays') ?? false;
    const exitTexts = error
        ? { title: 'Discard this change?', message: `It can’t be saved. ${error.message}.`, confirmLabel: 'Discard' }
        : {
              title: 'Save this change?',
              message: `${formatSchedule(schedule)}\n\n${timingText ?? ''}`,
              confirmLabel: 'Save change',
          };

    return (
        <>
            <RowGroup>
                <RuleSwitch {...rowProps} isOn={fields.enabled} change={switchChange} onPress={editor.toggleSchedule} />
                <View style={styles.fields}>
                    <View style={layout.row}>
                        {TIME_FIELDS.map(({ name, label }) => (
                            <TimeField
                                key={name}
                                label={label}
                                text={fields[name]}
                                hasError={error?.fields.includes(name) ?? false}
                                onChange={text => editor.updateDraft({ [name]: text })}
                                onBlur={editor.completeTyping}
                            />
                        ))}
                    </View>
                    {!hasWeekdayError && <FieldError message={error?.message} />}
                    <WeekdayPicker
                        weekdays={fields.weekdays}
                        onChange={weekdays => editor.completeEdit({ weekdays })}
                    />
                    {hasWeekdayError && <FieldError message={error?.message} />}
                    <TimingNote text={timingText} />
                    {editor.shouldOfferSave && (
                        <ButtonPair
                            secondary={{ label: 'Discard', onPress: editor.discardDraft }}
                            primary={{ label: 'Save', isDisabled: error !== undefined, onPress: editor.saveDraft }}
                        />
                    )}
                </View>
            </RowGroup>
            {exitPrompt && <Dialog icon={rowProps.icon} {...exitTexts} {...exitPrompt} />}
        </>
    );
}

const styles = StyleSheet.create({
    fields: { gap: SPACING.md, padding: SPACING.lg },
});
