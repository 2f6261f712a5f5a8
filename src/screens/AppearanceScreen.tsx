import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { HelpText } from '../components/HelpText';
import { RadioRow } from '../components/RadioRow';
import { RowGroup } from '../components/RowGroup';
import { ScrollContent } from '../components/ScrollContent';
import { Section } from '../components/Section';
import { SegmentedControl } from '../components/SegmentedControl';
import { AccentPicker } from '../components/settings/AccentPicker';
import { EditorFrame } from '../components/settings/EditorFrame';
import { ACCENT_LABELS, CORNER_LABELS, THEME_MODE_LABELS } from '../constants/labels';
import { useArePreferencesLoaded } from '../hooks/useLoadState';
import { usePreference } from '../hooks/usePreferences';
import { useServices } from '../hooks/useServices';
import { listOptions } from '../utils/lists';

const CORNER_ICONS = { tl: ArrowUpLeft, tr: ArrowUpRight, bl: ArrowDownLeft, br: ArrowDownRight };

export function AppearanceScreen() {
    const { preferences } = useServices();
    const settings = usePreference('settings');
    return (
        <EditorFrame
            isLoaded={useArePreferencesLoaded('settings')}
            title="Appearance"
            subtitle="Theme, color and timer">
            <ScrollContent>
                <Section title="Theme" isFirst>
                    <SegmentedControl
                        options={listOptions(THEME_MODE_LABELS)}
                        value={settings.themeMode}
                        onChange={themeMode => preferences.updateSettings({ themeMode })}
                    />
                </Section>
                <Section title={`Color · ${ACCENT_LABELS[settings.accentColor]}`}>
                    <AccentPicker
                        accentColor={settings.accentColor}
                        onChange={accentColor => preferences.updateSettings({ accentColor })}
                    />
                </Section>
                <Section title="Timer corner">
                    <RowGroup>
                        {listOptions(CORNER_LABELS).map(({ value, label }) => (
                            <RadioRow
                                key={value}
                                icon={CORNER_ICONS[value]}
                                title={label}
                                isSelected={value === settings.timerCorner}
                                onPress={() => preferences.updateSettings({ timerCorner: value })}
                            />
                        ))}
                    </RowGroup>
                </Section>
                <HelpText>You can also drag the timer, or hold it to hide it for the session.</HelpText>
            </ScrollContent>
        </EditorFrame>
    );
}
