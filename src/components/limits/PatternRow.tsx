import X from 'lucide-react-native/icons/x';
import { usePendingChange } from '../../hooks/usePreferences';
import type { PatternListName } from '../../types/rules';
import { formatPatternAddress, formatPatternName, parsePatternKey } from '../../utils/sitePattern';
import { IconButton } from '../IconButton';
import { RowWithActions } from '../RowWithActions';
import { PendingChangeNotice } from '../settings/PendingChangeNotice';

interface PatternRowProps {
    listName: PatternListName;
    pattern: string;
    onRemove(): void;
}

/** An entry of the distracting list or the allowlist. While it has a pending change, Cancel replaces Remove. */
export function PatternRow({ listName, pattern, onRemove }: PatternRowProps) {
    const pendingChange = usePendingChange({ rule: listName, pattern });
    const name = formatPatternName(pattern);
    const address = formatPatternAddress(pattern);
    return (
        <>
            <RowWithActions
                host={parsePatternKey(pattern).domain}
                title={name}
                description={address === name ? undefined : address}>
                {!pendingChange && <IconButton icon={X} label={`Remove ${name}`} variant="subtle" onPress={onRemove} />}
            </RowWithActions>
            {pendingChange && (
                <PendingChangeNotice
                    pendingChange={pendingChange}

                    ruleName={name}
                />
            )}
        </>
    );
}
