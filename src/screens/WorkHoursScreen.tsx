import Briefcase from 'lucide-react-native/icons/briefcase';
import { HelpText } from '../components/HelpText';
import { RowGroup } from '../components/RowGroup';
import { ScrollContent } from '../components/ScrollContent';
import { Section } from '../components/Section';
import { EditorFrame } from '../components/settings/EditorFrame';
import { WeekdayCard } from '../components/settings/WeekdayCard';
import { WorkWindowCard } from '../components/settings/WorkWindowCard';
import { SwitchRow } from '../components/SwitchRow';
import { useIsPreferenceLoaded, usePreference } from '../hooks/usePreferences';
import { useServices } from '../hooks/useServices';
import { getWindowMinutes } from '../tracking/calendar';
import { formatCount, formatMinutes } from '../utils/formatting';

export function WorkHoursScreen() {
    const { rules } = useServices();
    const workHours = usePreference('workHours');
    const summary = `${formatMinutes(getWindowMinutes(workHours))} a day · ${formatCount(workHours.weekdays.length, 'day')} a week`;
    return (
        <EditorFrame isLoaded={useIsPreferenceLoaded('workHours')} title="Work hours" subtitle="When focus is measured">
            <ScrollContent>
                <RowGroup>
                    <SwitchRow
                        icon={Briefcase}
                        iconColor={workHours.enabled ? 'accent' : undefined}
                        title="Track work hours"
                        description={workHours.enabled ? summary : 'Off, so focus isn’t measured'}
                        isOn={workHours.enabled}
                        onChange={enabled =>
                            rules.requestChange({ rule: 'workHours', schedule: { ...workHours, enabled } })
                        }
                    />
                </RowGroup>
                <Section title="Hours">
                    <WorkWindowCard />
                </Section>
                <Section title="Days">
                    <WeekdayCard />
                </Section>
                <HelpText>
                    In these hours, time on your distracting sites counts as distracted and the rest as focused. Changes
                    apply from now on.
                </HelpText>
            </ScrollContent>
        </EditorFrame>
    );
}
