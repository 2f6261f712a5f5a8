import { useEffect, useState } from 'react';
import { FOCUS_MINUTE_PRESETS } from '../constants/presets';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useFormVisibilityReport } from '../hooks/useFormVisibilityReport';
import { useArePreferencesLoaded } from '../hooks/useLoadState';
import { usePreference } from '../hooks/usePreferences';
import { useRuntimeState } from '../hooks/useRuntime';
import { useServices } from '../hooks/useServices';
import { isStrictModeInForce } from '../tracking/strictMode';
import { formatMinutes } from '../utils/formatting';
import { formatDistractingNames } from '../utils/settingsText';
import { Dialog } from './Dialog';
import { OptionChips } from './OptionChips';
import { TimingNote } from './settings/TimingNote';
import { TEMPORARY_BLOCK_DETAILS, TemporaryBlockDialog } from './TemporaryBlockDialog';

interface FocusDialogProps {
    onClose(): void;
}

const { icon, title } = TEMPORARY_BLOCK_DETAILS.manualBlock;
const MINUTE_OPTIONS = FOCUS_MINUTE_PRESETS.map(value => ({ value, label: formatMinutes(value) }));
const UNAVAILABLE_PROMPTS = {
    unread: {
        message: 'Some of your data couldn’t be read, so focus can’t start yet.',
        confirmLabel: 'Open Settings',
        route: 'Settings',
    },
    noSites: {
        message: 'Focus closes your distracting sites, and you haven’t marked any yet. Choose them first.',
        confirmLabel: 'Choose sites',
        route: 'DistractingDomains',
    },
} as const;

function UnavailableDialog({ reason, onClose }: FocusDialogProps & { reason: keyof typeof UNAVAILABLE_PROMPTS }) {
    const navigation = useAppNavigation();
    const { route, ...texts } = UNAVAILABLE_PROMPTS[reason];

    function openRoute() {
        onClose();
        navigation.navigate(route);
    }

    return <Dialog icon={icon} title={title} {...texts} onConfirm={openRoute} onCancel={onClose} />;
}

function DurationDialog({ onClose }: FocusDialogProps) {
    const { rules } = useServices();
    const isStrict = useRuntimeState(isStrictModeInForce);
    const siteNames = useRuntimeState(state => formatDistractingNames(state.preferences));
    const [minutes, setMinutes] = useState(Math.min(...FOCUS_MINUTE_PRESETS));

    function startFocus() {
        onClose();
        rules.startFocus(minutes);
    }

    return (
        <Dialog
            icon={icon}
            title={title}
            message={`Closes ${siteNames} for ${formatMinutes(minutes)}.`}
            confirmLabel="Start"
            onConfirm={startFocus}
            onCancel={onClose}>
            <OptionChips label="Focus length" options={MINUTE_OPTIONS} value={minutes} onChange={setMinutes} />
            {isStrict && <TimingNote text="Strict mode won’t let it end early." />}
        </Dialog>
    );
}

/** Starts "Focus now", or shows the one that is in force. */
export function FocusDialog({ onClose }: FocusDialogProps) {
    const { manualBlock } = usePreference('temporaryBlocks');
    const hasSites = usePreference('distractingDomains').length > 0;
    const isLoaded = useArePreferencesLoaded('temporaryBlocks', 'distractingDomains');
    const [wasFocusInForce] = useState(manualBlock !== null);
    // iOS cannot replace one Modal with another, so the dialog closes instead of offering a new focus.
    const hasFocusEnded = wasFocusInForce && !manualBlock;

    useFormVisibilityReport();
    useEffect(() => {
        if (hasFocusEnded) {
            onClose();
        }
    }, [hasFocusEnded, onClose]);

    if (hasFocusEnded) {
        return null;
    }
    if (manualBlock) {
        return <TemporaryBlockDialog source="manualBlock" endsAt={manualBlock.endsAt} onClose={onClose} />;
    }
    if (!isLoaded || !hasSites) {
        return <UnavailableDialog reason={isLoaded ? 'noSites' : 'unread'} onClose={onClose} />;
    }
    return <DurationDialog onClose={onClose} />;
}
