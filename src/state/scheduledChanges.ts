import { applyDueChanges } from '../tracking/limitChanges';
import type { Preferences } from './preferences';
import type { Tracker } from './tracker';

/** Reverts "Today only" raises and applies the changes that strict mode deferred. */
export function startScheduledChanges({ domainLimits, settings }: Preferences, tracker: Tracker) {
    function applyScheduledChanges() {
        const today = tracker.getToday();
        const limits = domainLimits.getValue();
        if (limits.some(limit => applyDueChanges(limit, today) !== limit)) {
            domainLimits.setValue(limits.flatMap(limit => applyDueChanges(limit, today) ?? []));
        }
        const { strictModeExitRequestDate } = settings.getValue();
        if (strictModeExitRequestDate !== null && strictModeExitRequestDate !== today) {
            settings.updateFields({ isStrictModeEnabled: false, strictModeExitRequestDate: null });
        }
    }

    tracker.subscribeToDateChange(applyScheduledChanges);
    domainLimits.subscribe(applyScheduledChanges);
    settings.subscribe(applyScheduledChanges);
}
