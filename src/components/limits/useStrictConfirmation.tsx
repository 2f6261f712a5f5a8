import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';
import { useRuntimeState } from '../../hooks/useRuntime';
import { useEffectiveTimeText } from '../../hooks/useStrictMode';
import { isStrictModeInForce } from '../../tracking/strictMode';
import { Dialog } from '../Dialog';

interface ConfirmationRequest {
    title: string;
    confirmLabel: string;
    /** For a change that itself moves the time until which strict mode defers its reversal. */
    reversibleAt?: number;
    onConfirm(): void;
}

/**
 * For a one-tap change whose reversal strict mode would defer. `confirmIfStrict` calls `onConfirm` at once outside
 * strict mode, and otherwise after the user accepts `confirmationDialog`, which the caller renders.
 */
export function useStrictConfirmation() {
    const isStrict = useRuntimeState(isStrictModeInForce);
    const [request, setRequest] = useState<ConfirmationRequest | null>(null);
    const effectiveTimeText = useEffectiveTimeText(request?.reversibleAt);

    function confirmIfStrict(newRequest: ConfirmationRequest) {
        if (isStrict) {
            setRequest(newRequest);
        } else {
            newRequest.onConfirm();
        }
    }

    function handleConfirm() {
        setRequest(null);
        request?.onConfirm();
    }

    const confirmationDialog = request && (
        <Dialog
            icon={LockKeyhole}
            title={request.title}
            message={`This applies now. Strict mode is on, so the earliest you can take it back is ${effectiveTimeText}.`}
            confirmLabel={request.confirmLabel}
            onConfirm={handleConfirm}
            onCancel={() => setRequest(null)}
        />
    );
    return { confirmIfStrict, confirmationDialog };
}
