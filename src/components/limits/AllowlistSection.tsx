import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useArePreferencesLoaded } from '../../hooks/useLoadState';
import { usePreference } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { listAllowedPatterns } from '../../tracking/patternValidation';
import { formatPatternName } from '../../utils/sitePattern';
import { HelpText } from '../HelpText';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { AllowlistDialog } from './AllowlistDialog';
import { PatternRow } from './PatternRow';
import { UnreadRuleRow } from './UnreadRuleRow';
import { useStrictConfirmation } from './useStrictConfirmation';

export function AllowlistSection() {
    const { rules } = useServices();
    const isLoaded = useArePreferencesLoaded('allowlist');
    const allowlist = usePreference('allowlist');
    const pendingChanges = usePreference('pendingChanges');
    const [isFormOpen, setFormOpen] = useState(false);
    const { confirmIfStrict, confirmationDialog } = useStrictConfirmation();
    const patterns = listAllowedPatterns({ allowlist, pendingChanges });

    function removePattern(pattern: string) {
        confirmIfStrict({
            title: `Remove ${formatPatternName(pattern)}?`,
            confirmLabel: 'Remove',
            onConfirm: () => rules.setPatternListed('allowlist', pattern, false),
        });
    }

    const emptyRow = isLoaded ? (
        <Row icon={ShieldCheck} title="Nothing yet" description="Keep a part of a site open, like its messages" />
    ) : (
        <UnreadRuleRow title="Your allowed sites" />
    );
    return (
        <Section
            title="Always allowed"
            action={isLoaded ? { label: 'Add', onPress: () => setFormOpen(true) } : undefined}>
            <RowGroup>
                {patterns.length === 0 && emptyRow}
                {patterns.map(pattern => (
                    <PatternRow
                        key={pattern}
                        listName="allowlist"
                        pattern={pattern}
                        onRemove={() => removePattern(pattern)}
                    />
                ))}
            </RowGroup>
            <HelpText>Never blocked, and no time is taken from a limit.</HelpText>
            {isFormOpen && <AllowlistDialog listedPatterns={patterns} onClose={() => setFormOpen(false)} />}
            {confirmationDialog}
        </Section>
    );
}
