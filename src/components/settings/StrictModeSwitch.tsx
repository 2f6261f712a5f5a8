import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';
import { useIsPreferenceLoaded, usePendingChange, usePreference } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { Dialog } from '../Dialog';
import { SwitchRow } from '../SwitchRow';

export function StrictModeSwitch() {
    const { rules } = useServices();
    const settings = usePreference('settings');
    const isLoaded = useIsPreferenceLoaded('settings');
    const [isConfirming, setConfirming] = useState(false);
    const pendingExit = usePendingChange({ rule: 'isStrictModeEnabled' });
    const isExitPending = pendingExit !== undefined;

    function setStrictModeEnabled(value: boolean) {
        if (pendingExit) {
            rules.cancelChange(pendingExit.change);
        } else {
            rules.requestChange({ rule: 'isStrictModeEnabled', value });
        }
    }

    function enableStrictMode() {
        setConfirming(false);
        setStrictModeEnabled(true);
    }

    return (
        <>
            <SwitchRow
                icon={LockKeyhole}
                iconColor={isExitPending ? 'warningText' : undefined}
                title="Strict mode"
                description={
                    isExitPending
                        ? 'Ends at midnight. Switch it back on to cancel.'
                        : 'Looser limits wait until midnight'
                }
                descriptionColor={isExitPending ? 'warningText' : undefined}
                isOn={settings.isStrictModeEnabled && !isExitPending}
                isDisabled={!isLoaded}
                onChange={settings.isStrictModeEnabled ? setStrictModeEnabled : setConfirming}
            />
            {isConfirming && (
                <Dialog
                    icon={LockKeyhole}
                    title="Turn on strict mode?"
                    message="Raising, switching off or deleting a domain limit will wait until midnight, and so will leaving strict mode. Lowering a limit still works at once."
                    confirmLabel="Turn on"
                    onConfirm={enableStrictMode}
                    onCancel={() => setConfirming(false)}
                />
            )}
        </>
    );
}
