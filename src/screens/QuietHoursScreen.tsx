import Briefcase from 'lucide-react-native/icons/briefcase';
import Moon from 'lucide-react-native/icons/moon';
import { View } from 'react-native';
import { RowGroup } from '../components/RowGroup';
import { ScrollContent } from '../components/ScrollContent';
import { Section } from '../components/Section';
import { DistractingSitesSection } from '../components/settings/DistractingSitesSection';
import { EditorFrame } from '../components/settings/EditorFrame';
import { QuietHoursBar } from '../components/settings/QuietHoursBar';
import { RuleSwitch } from '../components/settings/RuleSwitch';
import { ScheduleCard } from '../components/settings/ScheduleCard';
import { useArePreferencesLoaded } from '../hooks/useLoadState';
import { usePreference, useSetting } from '../hooks/usePreferences';
import { useServices } from '../hooks/useServices';
import { layout } from '../theme/layout';
import type { RuleChange } from '../types/rules';
import { formatSchedule } from '../utils/formatting';

function WorkHoursBlockSwitch() {
    const { rules } = useServices();
    const workHours = usePreference('workHours');
    const isBlockEnabled = useSetting('isWorkHoursBlockEnabled');
    const isOn = isBlockEnabled && workHours.enabled;
    const blockChange: RuleChange = { rule: 'isWorkHoursBlockEnabled', value: !isOn };
    const scheduleChange: RuleChange = { rule: 'workHours', schedule: { ...workHours, enabled: true } };

    /** The block has no effect while `workHours` is disabled, so both are switched on. */
    function enableBlock() {
        rules.requestChange(scheduleChange);
        rules.requestChange(blockChange);
    }

    return (
        <RuleSwitch
            icon={Briefcase}
            iconColor="accent"
            title="During work hours"
            description={formatSchedule(workHours)}
            isOn={isOn}
            change={isBlockEnabled && !isOn ? scheduleChange : blockChange}
            onPress={isOn ? undefined : enableBlock}
        />
    );
}

export function QuietHoursScreen() {
    const isLoaded = useArePreferencesLoaded('nightlyBlockSchedule', 'workHours', 'settings', 'pendingChanges');
    return (
        <EditorFrame isLoaded={isLoaded} title="Quiet hours" subtitle="When distracting sites are closed">
            <ScrollContent>
                <View style={layout.stack}>
                    <ScheduleCard
                        rule="nightlyBlockSchedule"
                        icon={Moon}
                        iconColor="bedtime"
                        title="Bedtime"
                        description="Sites with a limit close too"
                    />
                    <RowGroup>
                        <WorkHoursBlockSwitch />
                    </RowGroup>
                </View>
                <Section title="Today">
                    <QuietHoursBar />
                </Section>
                <DistractingSitesSection />
            </ScrollContent>
        </EditorFrame>
    );
}
