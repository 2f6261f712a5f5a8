import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { isStrictModeInForce } from '../tracking/strictMode';
import type { RuleChange } from '../types/rules';
import { createScheduleDraft, parseScheduleDraft, type ScheduleDraft } from '../utils/scheduleDraft';
import { formatTimeText } from '../utils/timeOfDay';
import { useAppNavigation } from './useAppNavigation';
import { usePreference } from './usePreferences';
import { useRuntimeState } from './useRuntime';
import { useServices } from './useServices';
import { useChangeTiming } from './useStrictMode';

export type ScheduleName = 'workHours' | 'nightlyBlockSchedule';

/**
 * Holds the edits of a schedule as a draft, so that a half-typed time never applies. A valid draft is saved when an
 * edit is completed or the screen is left. In strict mode, where a stricter value cannot be undone, only `saveDraft`
 * saves it.
 */
export function useScheduleEditor(rule: ScheduleName) {
    const { rules } = useServices();
    const navigation = useAppNavigation();
    const savedSchedule = usePreference(rule);
    const isStrict = useRuntimeState(isStrictModeInForce);
    const [draft, setDraft] = useState<ScheduleDraft | null>(null);
    const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
    const fields = draft ?? createScheduleDraft(savedSchedule);
    const { schedule = savedSchedule, error } = draft ? parseScheduleDraft(draft) : {};
    // In strict mode the switch saves no draft, so that it cannot apply a half-typed time.
    const switchChange: RuleChange = {
        rule,
        schedule: { ...(isStrict ? savedSchedule : schedule), enabled: !fields.enabled },
    };
    const isDirty = useChangeTiming({ rule, schedule }).kind !== 'unchanged' || error !== undefined;

    function saveDraft(newDraft = fields) {
        const newSchedule = parseScheduleDraft(newDraft).schedule;
        if (newSchedule) {
            rules.requestChange({ rule, schedule: newSchedule });
            setDraft(null);
        }
    }

    /** An edit of the times or weekdays also switches the schedule on. */
    function updateDraft(edit: Partial<ScheduleDraft>): ScheduleDraft {
        const newDraft = { ...fields, enabled: true, ...edit };
        setDraft(newDraft);
        return newDraft;
    }

    function completeEdit(edit: Partial<ScheduleDraft>) {
        const newDraft = updateDraft(edit);
        if (!isStrict) {
            saveDraft(newDraft);
        }
    }

    function completeTyping() {
        if (draft) {
            completeEdit({ start: formatTimeText(draft.start), end: formatTimeText(draft.end) });
        }
    }

    function toggleSchedule() {
        rules.requestChange(switchChange);
        setDraft(null);
    }

    /** Saves the draft if it is valid. */
    function exitScreen(action: NavigationAction) {
        setExitAction(null);
        saveDraft();
        navigation.dispatch(action);
    }

    usePreventRemove(isDirty, ({ data }) => (isStrict || error ? setExitAction(data.action) : exitScreen(data.action)));

    return {
        fields,
        error,
        schedule,
        switchChange,
        shouldOfferSave: isStrict && isDirty,
        updateDraft,
        completeEdit,
        completeTyping,
        toggleSchedule,
        saveDraft: () => saveDraft(),
        discardDraft: () => setDraft(null),
        /** Not null while leaving the screen needs the user's confirmation. */
        exitPrompt: exitAction && { onConfirm: () => exitScreen(exitAction), onCancel: () => setExitAction(null) },
    };
}
