import Magnet from 'lucide-react-native/icons/magnet';
import { formatDistractingNames } from '../../utils/settingsText';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { PreferenceRow } from './PreferenceRow';

/** Names the sites that a screen's rules apply to. */
export function DistractingSitesSection() {
    return (
        <Section title="Applies to">
            <RowGroup>
                <PreferenceRow
                    icon={Magnet}
                    title="Distracting domains"
                    route="DistractingDomains"
                    names={['distractingDomains']}
                    formatValue={formatDistractingNames}
                />
            </RowGroup>
        </Section>
    );
}
