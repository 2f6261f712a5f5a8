import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Magnet from 'lucide-react-native/icons/magnet';
import Moon from 'lucide-react-native/icons/moon';
import { formatDistractingCount, formatFeeds, formatQuietHours } from '../../utils/settingsText';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { InterstitialSwitch } from './InterstitialSwitch';
import { PreferenceRow } from './PreferenceRow';

export function DistractionsSection() {
    return (
        <Section title="Distractions">
            <RowGroup>
                <PreferenceRow
                    icon={Magnet}
                    title="Distracting domains"
                    route="DistractingDomains"
                    names={['distractingDomains']}
                    formatValue={formatDistractingCount}
                />
                <PreferenceRow
                    icon={Moon}
                    title="Quiet hours"
                    route="QuietHours"
                    names={['nightlyBlockSchedule', 'workHours', 'settings']}
                    formatValue={formatQuietHours}
                />
                <PreferenceRow
                    icon={ArrowDownToLine}
                    title="Feeds"
                    route="Feeds"
                    names={['settings']}
                    formatValue={formatFeeds}
                />
                <InterstitialSwitch />
            </RowGroup>
        </Section>
    );
}
