import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useSetting } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import type { RuleChange } from '../../types/rules';
import { Dialog } from '../Dialog';
import { RuleSwitch } from './RuleSwitch';

const CONFIRMATION_MESSAGE = [
    'Loosening a limit, quiet hours, scroll stops, the pause or your lists of sites will wait until midnight, or until that night’s bedtime ends. So will leaving strict mode.',
    'There is no “5 more minutes”, and focus and breaks can’t end early. Stricter changes still apply at once.',
].join('\n\n');

export function StrictModeSwitch() {
    const { rules } = useServices();
    const isOn = useSetting('isStrictModeEnabled');
    const [isConfirming, setConfirming] = useState(false);
    const change: RuleChange = { rule: 'isStrictModeEnabled', value: !isOn };

    function enableStrictMode() {
        setConfirming(false);
        rules.requestChange(change);
    }

    return (
        <>
            <RuleSwitch
                icon={Lock}
                title="Strict mode"
                description="Looser rules wait until tomorrow"
                isOn={isOn}
                change={change}
                onPress={isOn ? undefined : () => setConfirming(true)}
            />
            {isConfirming && (
                <Dialog
                    icon={Lock}
                    title="Turn on strict mode?"
                    message={CONFIRMATION_MESSAGE}
                    confirmLabel="Turn on"
                    onConfirm={enableStrictMode}
                    onCancel={() => setConfirming(false)}
                />
            )}
        </>
    );
}
