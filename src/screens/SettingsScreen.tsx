import Palette from 'lucide-react-native/icons/palette';
import { Row } from '../components/Row';
import { RowGroup } from '../components/RowGroup';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollContent } from '../components/ScrollContent';
import { Section } from '../components/Section';
import { BrowsingSection } from '../components/settings/BrowsingSection';
import { DataSection } from '../components/settings/DataSection';
import { SettingSwitch } from '../components/settings/SettingSwitch';
import { StorageNotice } from '../components/settings/StorageNotice';
import { StrictModeSwitch } from '../components/settings/StrictModeSwitch';
import { TimeSection } from '../components/settings/TimeSection';
import { ACCENT_LABELS, CORNER_LABELS, THEME_MODE_LABELS } from '../constants/labels';
import { useSetting } from '../hooks/usePreferences';
import type { ScreenProps } from '../types/navigation';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
    const appearanceLabels = [
        THEME_MODE_LABELS[useSetting('themeMode')],
        ACCENT_LABELS[useSetting('accentColor')],
        CORNER_LABELS[useSetting('timerCorner')],
    ];
    return (
        <ScreenFrame title="Settings" subtitle="Limits, browsing and your data">
            <ScrollContent>
                <StorageNotice />
                <TimeSection />
                <BrowsingSection />
                <Section title="Extra help">
                    <RowGroup>
                        <SettingSwitch name="isInterstitialEnabled" />
                        <StrictModeSwitch />
                    </RowGroup>
                </Section>
                <Section title="Appearance">
                    <RowGroup>
                        <Row
                            icon={Palette}
                            title="Theme, color and timer"
                            description={appearanceLabels.join(' · ')}
                            onPress={() => navigation.navigate('Appearance')}
                        />
                    </RowGroup>
                </Section>
                <DataSection />
            </ScrollContent>
        </ScreenFrame>
    );
}
