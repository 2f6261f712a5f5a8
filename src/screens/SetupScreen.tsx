import Briefcase from 'lucide-react-native/icons/briefcase';
import Check from 'lucide-react-native/icons/check';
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
import { NotificationsSwitch } from '../components/settings/NotificationsSwitch';
import { SettingSwitch } from '../components/settings/SettingSwitch';
import { DAILY_MINUTE_PRESETS, DEFAULT_DAILY_MINUTES, SESSION_MINUTE_PRESETS } from '../constants/presets';
import { POPULAR_SITES } from '../constants/sites';
import { usePreference } from '../hooks/usePreferences';
import { useServices } from '../hooks/useServices';
import { layout } from '../theme/layout';
import type { ScreenProps } from '../types/navigation';
import { formatMinutes, formatWorkSchedule } from '../utils/formatting';
import { toggleItem } from '../utils/lists';

function getMinuteOptions(presets: number[]) {
    return presets.map(value => ({ value, label: formatMinutes(value) }));
}

export function SetupScreen({ navigation }: ScreenProps<'Setup'>) {
    const { setup } = useServices();
    const workHours = usePreference('workHours');
    const [domains, setDomains] = useState<string[]>([]);
    const [dailyMinutes, setDailyMinutes] = useState(DEFAULT_DAILY_MINUTES);
    const [sessionMinutes, setSessionMinutes] = useState(usePreference('sessionLimit').minutes);
    return (
        <ScreenFrame title="Your limits" subtitle="You can change all of this later">
            <DecisionLayout
                primaryButton={
                    <Button
                        label="Start browsing"
                        onPress={() => setup.completeSetup({ domains, dailyMinutes, sessionMinutes })}
                    />
                }>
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
                        <SettingSwitch name="isInterstitialEnabled" />
                        <NotificationsSwitch />
                        <Row
                            icon={Briefcase}
                            title="Work hours"
                            description={
                                workHours.enabled ? formatWorkSchedule(workHours) : 'See how much of them is focused'
                            }
                            onPress={() => navigation.navigate('WorkHours')}
                        />
                    </RowGroup>
                </Section>
            </DecisionLayout>
        </ScreenFrame>
    );
}
