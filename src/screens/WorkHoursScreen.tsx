import Briefcase from 'lucide-react-native/icons/briefcase';
import { HelpText } from '../components/HelpText';
import { ScrollContent } from '../components/ScrollContent';
import { Section } from '../components/Section';
import { DayBar, type DaySpan } from '../components/settings/DayBar';
import { EditorFrame } from '../components/settings/EditorFrame';
import { ScheduleCard } from '../components/settings/ScheduleCard';
import { MINUTES_PER_DAY } from '../constants/time';
import { useArePreferencesLoaded } from '../hooks/useLoadState';
import { usePreference, useSetting } from '../hooks/usePreferences';
import { getWindowMinutes } from '../tracking/calendar';
import type { Schedule } from '../types/rules';
import { formatCount, formatMinutes, formatSchedule, formatScheduleWindow } from '../utils/formatting';

function WorkDayBar({ workHours }: { workHours: Schedule }) {
    const span: DaySpan = { startMinute: workHours.startMinute, endMinute: workHours.endMinute, color: 'accent' };
    if (span.startMinute < span.endMinute) {
        return <DayBar spans={[span]} label={formatScheduleWindow(workHours)} caption={formatSchedule(workHours)} />;
    }
    return (
        <DayBar
            spans={[
                { ...span, startMinute: 0 },
                { ...span, endMinute: MINUTES_PER_DAY },
            ]}
            label={`${formatScheduleWindow(workHours)}, overnight`}
            caption="Ends the next day. Choose the days on which it starts."
        />
    );
}

export function WorkHoursScreen() {
    const workHours = usePreference('workHours');
    const isBlocking = useSetting('isWorkHoursBlockEnabled');
    const isLoaded = useArePreferencesLoaded('workHours', 'pendingChanges');
    const summary = `${formatMinutes(getWindowMinutes(workHours))} a day · ${formatCount(workHours.weekdays.length, 'day')} a week`;
    return (
        <EditorFrame isLoaded={isLoaded} title="Work hours" subtitle="When focus is measured">
            <ScrollContent>
                <ScheduleCard
                    rule="workHours"
                    icon={Briefcase}
                    iconColor="accent"
                    title="Track work hours"
                    description={workHours.enabled ? summary : 'See how much of them is focused'}
                />
                <Section title="A work day">
                    <WorkDayBar workHours={workHours} />
                </Section>
                <HelpText>
                    {isBlocking
                        ? 'Your distracting sites are closed in these hours, as set in Quiet hours.'
                        : 'In these hours, time on your distracting sites counts as distracted and the rest as focused. Changes apply from now on.'}
                </HelpText>
            </ScrollContent>
        </EditorFrame>
    );
}
