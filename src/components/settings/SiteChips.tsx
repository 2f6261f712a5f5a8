import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { formatPatternName } from '../../utils/sitePattern';
import { Chip } from '../Chip';
import { Section } from '../Section';

interface SiteChipsProps {
    title: string;
    sites: { domain: string }[];
    onAdd(domain: string): void;
}

/** One-tap suggestions under a heading. Renders nothing without any. */
export function SiteChips({ title, sites, onAdd }: SiteChipsProps) {
    if (sites.length === 0) {
        return null;
    }
    return (
        <Section title={title}>
            <View style={layout.chipRow}>
                {sites.map(({ domain }) => (
                    <Chip
                        key={domain}
                        icon={Plus}
                        label={formatPatternName(domain)}
                        accessibilityLabel={`Add ${formatPatternName(domain)}`}
                        onPress={() => onAdd(domain)}
                    />
                ))}
            </View>
        </Section>
    );
}
