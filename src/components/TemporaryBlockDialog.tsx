import Coffee from 'lucide-react-native/icons/coffee';
import Target from 'lucide-react-native/icons/target';
import { useRemainingTimeText } from '../hooks/useRemainingTimeText';
import { useRuntimeState } from '../hooks/useRuntime';
import { useServices } from '../hooks/useServices';
import { isStrictModeInForce } from '../tracking/strictMode';
import type { TemporaryBlocks } from '../types/rules';
import { Dialog } from './Dialog';

export interface TemporaryBlockProps {
    source: keyof TemporaryBlocks;
    endsAt: number;
}

export const TEMPORARY_BLOCK_DETAILS = {
    manualBlock: { icon: Target, title: 'Focus now', endLabel: 'End focus' },
    reminderBlock: { icon: Coffee, title: 'On a break', endLabel: 'End break' },
};

/** The time left of a focus or break that is in force, and the way to end it. */
export function TemporaryBlockDialog({ source, endsAt, onClose }: TemporaryBlockProps & { onClose(): void }) {
    const { rules } = useServices();
    const isStrict = useRuntimeState(isStrictModeInForce);
    const { icon, title, endLabel } = TEMPORARY_BLOCK_DETAILS[source];
    const message = `${useRemainingTimeText(endsAt)}. Distracting sites stay closed until the time is up.`;

    function endBlock() {
        onClose();
        rules.endTemporaryBlock(source);
    }

    const dialogProps = isStrict
        ? { message: `${message} Strict mode won’t let it end early.`, confirmLabel: 'OK', onConfirm: onClose }
        : { message, confirmLabel: endLabel, onConfirm: endBlock, onCancel: onClose };
    return <Dialog icon={icon} title={title} {...dialogProps} />;
}
