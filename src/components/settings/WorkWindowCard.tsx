import { useState } from 'react';
import { View } from 'react-native';
import { usePreference } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { layout } from '../../theme/layout';
import { workHoursSchema, type Schedule } from '../../types/rules';
import { getTimeText, parseTimeText, type TimeText } from '../../utils/timeOfDay';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { FieldError } from '../FieldError';
import { DayBar } from './DayBar';
import { TimeField } from './TimeField';

type WindowEdge = 'start' | 'end';
type WindowText = Record<WindowEdge, TimeText>;

interface WindowResult {
    workHours?: Schedule;
    error?: { message: string | undefined; edges: WindowEdge[] };
}

const EDGES = [
    { edge: 'start', label: 'Start' },
    { edge: 'end', label: 'End' },
] as const;

function parseWindow(text: WindowText, workHours: Schedule): WindowResult {
    const start = parseTimeText(text.start);
    const end = parseTimeText(text.end);
    if (start.errorMessage !== undefined) {
        return { error: { message: start.errorMessage, edges: ['start'] } };
    }
    if (end.errorMessage !== undefined) {
        return { error: { message: end.errorMessage, edges: ['end'] } };
    }
    const { data, error } = workHoursSchema.safeParse({
        ...workHours,
        startMinute: start.minuteOfDay,
        endMinute: end.minuteOfDay,
    });
    return error ? { error: { message: error.issues[0]?.message, edges: ['start', 'end'] } } : { workHours: data };
}

/** Saves each valid keystroke. Invalid text restores the window from before the field was focused. */
export function WorkWindowCard() {
    const { rules } = useServices();
    const workHours = usePreference('workHours');
    const [workHoursAtFocus, setWorkHoursAtFocus] = useState(workHours);
    const [text, setText] = useState({
        start: getTimeText(workHours.startMinute),
        end: getTimeText(workHours.endMinute),
    });
    const { error } = parseWindow(text, workHours);

    function changeText(newText: WindowText) {
        const { startMinute, endMinute } = parseWindow(newText, workHours).workHours ?? workHoursAtFocus;
        setText(newText);
        rules.requestChange({ rule: 'workHours', schedule: { ...workHours, startMinute, endMinute } });
    }

    return (
        <Card style={layout.stack}>
            <View style={layout.row}>
                {EDGES.map(({ edge, label }) => (
                    <TimeField
                        key={edge}
                        label={label}
                        text={text[edge]}
                        hasError={error?.edges.includes(edge) ?? false}
                        onFocus={() => setWorkHoursAtFocus(workHours)}
                        onChange={edgeText => changeText({ ...text, [edge]: edgeText })}
                    />
                ))}
            </View>
            <FieldError message={error?.message} />
            <DayBar workHours={workHours} />
            {workHours.endMinute < workHours.startMinute && (
                <AppText variant="caption" color="textSecondary">
                    Ends the next day. Choose the days on which it starts.
                </AppText>
            )}
        </Card>
    );
}
