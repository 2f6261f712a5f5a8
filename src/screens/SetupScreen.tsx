import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Check from 'lucide-react-native/icons/check';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { Chip } from '../components/Chip';
import { DecisionLayout } from '../components/DecisionLayout';
import { HelpText } from '../components/HelpText';
import { OptionChips } from '../components/OptionChips';
import { Row } from '../components/Row';
import { RowGroup } from '../components/RowGroup';
import { ScreenFrame } from '../components/ScreenFrame';
import { Section } from '../components/Section';
import { InterstitialSwitch } from '../components/settings/InterstitialSwitch';
import { NotificationsSwitch } from '../components/settings/NotificationsSwitch';
import { SwitchRow } from '../components/SwitchRow';
import {
    DAILY_MINUTE_PRESETS,
    DEFAULT_DAILY_MINUTES,
    DEFAULT_SCROLL_THRESHOLD,
    SESSION_MINUTE_PRESETS,
} from '../constants/presets';
import { POPULAR_SITES } from '../constants/sites';
import { usePreference } from '../hooks/usePreferences';
import { useServices } from '../hooks/useServices';
import { layout } from '../theme/layout';
import type { ScreenProps } from '../types/navigation';
import { formatMinutes, formatSchedule, formatScheduleWindow } from '../utils/formatting';
import { AGGREGATE_LIMIT_NAME } from '../utils/limitText';
import { toggleItem } from '../utils/lists';

function getMinuteOptions(presets: number[]) {
    return presets.map(value => ({ value, label: formatMinutes(value) }));
}

const AGGREGATE_OPTIONS = [...getMinuteOptions([30, 60, 120]), { value: null, label: 'No limit' }];

export function SetupScreen({ navigation }: ScreenProps<'Setup'>) {
    const { setup } = useServices();
    const workHours = usePreference('workHours');
    const bedtime = usePreference('nightlyBlockSchedule');
    const [domains, setDomains] = useState<string[]>([]);
    const [dailyMinutes, setDailyMinutes] = useState(DEFAULT_DAILY_MINUTES);
    const [sessionMinutes, setSessionMinutes] = useState(usePreference('sessionLimit').minutes);
    const [selectedAggregateMinutes, setAggregateMinutes] = useState<number | null>();
    const [isBedtimeEnabled, setBedtimeEnabled] = useState(false);
    const [hasScrollStops, setHasScrollStops] = useState(true);
    // Until one is selected, the aggregate limit is never below the time for one site.
    const defaultAggregateMinutes = Math.max(usePreference('aggregateLimit').dailyMinutes, dailyMinutes);
    const aggregateMinutes =
        selectedAggregateMinutes === undefined ? defaultAggregateMinutes : selectedAggregateMinutes;
    const choices = { domains, dailyMinutes, aggregateMinutes, sessionMinutes, isBedtimeEnabled, hasScrollStops };
    return (
        <ScreenFrame title="Your limits" subtitle="You can change all of this later">
            <DecisionLayout
                primaryButton={<Button label="Start browsing" onPress={() => setup.completeSetup(choices)} />}>
                <Section title="Which sites take your time?" isFirst>
                    <View style={layout.chipRow}>
                        {POPULAR_SITES.map(({ name, domain }) => (
                            <Chip
                                key={domain}
                                role="checkbox"
                                icon={domains.includes(domain) ? Check : Plus}
                                label={name}
                                isSelected={domains.includes(domain)}
                                onPress={() => setDomains(toggleItem(domains, domain))}
                            />
                        ))}
                    </View>
                    <HelpText>
                        Each gets a daily limit and is marked as distracting. Add any other site from the menu.
                    </HelpText>
                </Section>
                <Section title="Daily time for each">
                    <OptionChips
                        label="Daily time"
                        options={getMinuteOptions(DAILY_MINUTE_PRESETS)}
                        value={dailyMinutes}
                        onChange={setDailyMinutes}
                    />
                </Section>
                <Section title="And for all of them together">
                    <OptionChips
                        label={AGGREGATE_LIMIT_NAME}
                        options={AGGREGATE_OPTIONS}
                        value={aggregateMinutes}
                        onChange={setAggregateMinutes}
                    />
                </Section>
                <Section title="On these sites">
                    <RowGroup>
                        <SwitchRow
                            icon={Moon}
                            title="Bedtime"
                            description={`Closed ${formatScheduleWindow(bedtime)} every night`}
                            isOn={isBedtimeEnabled}
                            onChange={setBedtimeEnabled}
                        />
                        <SwitchRow
                            icon={ArrowDownToLine}
                            title="Scroll stops"
                            description={`Stop every ${DEFAULT_SCROLL_THRESHOLD} screens`}
                            isOn={hasScrollStops}
                            onChange={setHasScrollStops}
                        />
                        <InterstitialSwitch />
                    </RowGroup>
                </Section>
                <Section title="Remind me after browsing for">
                    <OptionChips
                        label="Session length"
                        options={getMinuteOptions(SESSION_MINUTE_PRESETS)}
                        value={sessionMinutes}
                        onChange={setSessionMinutes}
                    />
                </Section>
                <Section title="Optional">
                    <RowGroup>
                        <NotificationsSwitch />
                        <Row
                            icon={Briefcase}
                            title="Work hours"
                            description={
                                workHours.enabled ? formatSchedule(workHours) : 'See how much of them is focused'
                            }
                            onPress={() => navigation.navigate('WorkHours')}
                        />
                    </RowGroup>
                </Section>
            </DecisionLayout>
        </ScreenFrame>
    );
}
