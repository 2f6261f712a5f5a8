import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useDomainField } from '../../hooks/useDomainField';
import { useRuntimeState } from '../../hooks/useRuntime';
import { useServices } from '../../hooks/useServices';
import { useEffectiveTimeText } from '../../hooks/useStrictMode';
import { isStrictModeInForce } from '../../tracking/strictMode';
import { formatDeferralNote } from '../../utils/limitText';
import { listAllowableOptions } from '../../utils/sectionOptions';
import { AppText } from '../AppText';
import { Dialog } from '../Dialog';
import { DomainField } from './DomainField';

interface AllowlistDialogProps {
    /** These pattern keys are not offered. */
    listedPatterns: string[];
    onClose(): void;
}

export function AllowlistDialog({ listedPatterns, onClose }: AllowlistDialogProps) {
    const { rules } = useServices();
    const { fieldProps, setError } = useDomainField('');
    const isStrict = useRuntimeState(isStrictModeInForce);
    const effectiveTimeText = useEffectiveTimeText();

    function addPattern() {
        const error = rules.addPattern('allowlist', fieldProps.value);
        setError(error);
        if (!error) {
            onClose();
        }
    }

    const deferralNote = (
        <AppText variant="caption" color="warningText">
            {formatDeferralNote(effectiveTimeText)}
        </AppText>
    );
    return (
        <Dialog
            icon={ShieldCheck}
            title="Always allow"
            confirmLabel="Save"
            onConfirm={addPattern}
            onCancel={onClose}
            footer={isStrict && deferralNote}>
            <DomainField {...fieldProps} options={listAllowableOptions(listedPatterns)} />
            <AppText variant="caption" color="textSecondary">
                A site, or a part of one like reddit.com/r/rust, stays open whatever else is closed. Its time still
                shows in your reports.
            </AppText>
        </Dialog>
    );
}
