import Palette from 'lucide-react-native/icons/palette';
import { RowGroup } from '../components/RowGroup';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollContent } from '../components/ScrollContent';
import { Section } from '../components/Section';
import { BrowsingSection } from '../components/settings/BrowsingSection';
import { DataSection } from '../components/settings/DataSection';
import { DistractionsSection } from '../components/settings/DistractionsSection';
import { PreferenceRow } from '../components/settings/PreferenceRow';
import { StorageNotice } from '../components/settings/StorageNotice';
import { TimeSection } from '../components/settings/TimeSection';
import { formatAppearance } from '../utils/settingsText';

export function SettingsScreen() {
    return (
        <ScreenFrame title="Settings" subtitle="Limits, browsing and your data">
            <ScrollContent>
                <StorageNotice />
                <TimeSection />
                <DistractionsSection />
                <BrowsingSection />
                <Section title="Appearance">
                    <RowGroup>
                        <PreferenceRow
                            icon={Palette}
                            title="Theme, color and timer"
                            route="Appearance"
                            names={['settings']}
                            formatValue={formatAppearance}
                        />
                    </RowGroup>
                </Section>
                <DataSection />
            </ScrollContent>
        </ScreenFrame>
    );
}
