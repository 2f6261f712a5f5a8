import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bell from 'lucide-react-native/icons/bell';
import Music from 'lucide-react-native/icons/music';
import { Card } from '../components/Card';
import { HelpText } from '../components/HelpText';
import { RadioRow } from '../components/RadioRow';
import { RowGroup } from '../components/RowGroup';
import { ScrollContent } from '../components/ScrollContent';
import { Section } from '../components/Section';
import { EditorFrame } from '../components/settings/EditorFrame';
import { MinutesControl } from '../components/settings/MinutesControl';
import { SOUND_LABELS } from '../constants/labels';
import { MAX_REPEAT_MINUTES, MAX_SESSION_MINUTES } from '../constants/limits';
import { REPEAT_MINUTE_PRESETS, SESSION_MINUTE_PRESETS } from '../constants/presets';
import { useArePreferencesLoaded } from '../hooks/useLoadState';
import { usePreference } from '../hooks/usePreferences';
import { useServices } from '../hooks/useServices';
import type { ReminderSound } from '../types/settings';
import { formatMinutes } from '../utils/formatting';
import { listOptions } from '../utils/lists';

const SOUND_ICONS = { chime: Music, bell: Bell, beep: AudioLines };

function formatRepeatInterval(minutes: number): string {
    return minutes === 0 ? 'Never' : formatMinutes(minutes);
}

export function SessionLimitScreen() {
    const { device, preferences } = useServices();
    const { updateSessionLimit } = preferences;
    const sessionLimit = usePreference('sessionLimit');

    function selectSound(sound: ReminderSound) {
        updateSessionLimit({ sound });
        device.alerts.playSound(sound);
    }

    return (
        <EditorFrame
            isLoaded={useArePreferencesLoaded('sessionLimit')}
            title="Session limit"
            subtitle="When the reminder sounds">
            <ScrollContent>
                <Section title="Remind me after" isFirst>
                    <Card>
                        <MinutesControl
                            label="Session length"
                            minutes={sessionLimit.minutes}
                            maxMinutes={MAX_SESSION_MINUTES}
                            presets={SESSION_MINUTE_PRESETS}
                            onChange={minutes => updateSessionLimit({ minutes })}
                        />
                    </Card>
                </Section>
                <Section title="Sound · tap to hear it">
                    <RowGroup>
                        {listOptions(SOUND_LABELS).map(({ value, label }) => (
                            <RadioRow
                                key={value}
                                icon={SOUND_ICONS[value]}
                                title={label}
                                isSelected={value === sessionLimit.sound}
                                onPress={() => selectSound(value)}
                            />
                        ))}
                    </RowGroup>
                </Section>
                <Section title="Repeat every">
                    <Card>
                        <MinutesControl
                            label="Repeat interval"
                            minutes={sessionLimit.repeatEveryMin}
                            minMinutes={0}
                            maxMinutes={MAX_REPEAT_MINUTES}
                            presets={REPEAT_MINUTE_PRESETS}
                            formatValue={formatRepeatInterval}
                            onChange={repeatEveryMin => updateSessionLimit({ repeatEveryMin })}
                        />
                    </Card>
                </Section>
                <HelpText>A session ends after 5 minutes away from your pages.</HelpText>
            </ScrollContent>
        </EditorFrame>
    );
}
