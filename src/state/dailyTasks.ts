import type { Storage } from '../storage/createStorage';
import { isExpiredKey } from '../storage/keys';
import { retentionEntry } from '../storage/usageEntries';
import { applyDueChanges } from '../tracking/limitChanges';
import { isClockTrusted, recordRunDate } from '../tracking/retention';
import { createDomainSet } from '../utils/domain';
import { createPersistedStore } from './persistedStore';
import type { Preferences } from './preferences';
import type { Tracker } from './tracker';
import type { Usage } from './usage';

// Each task depends on today's date, and runs again when that date or its stored input changes.

function getToday(tracker: Tracker): string {
    return tracker.store.getState().day.date;
}

function subscribeToDateChange(tracker: Tracker, listener: () => void) {
    tracker.store.subscribe((state, previous) => state.day.date !== previous.day.date && listener());
}

/** Reverts "Today only" raises and applies the changes that strict mode deferred. */
export function startScheduledChanges({ domainLimits, settings }: Preferences, tracker: Tracker) {
    function applyScheduledChanges() {
        const today = getToday(tracker);
        const limits = domainLimits.getValue();
        if (limits.some(limit => applyDueChanges(limit, today) !== limit)) {
            domainLimits.setValue(limits.flatMap(limit => applyDueChanges(limit, today) ?? []));
        }
        const { strictModeExitRequestDate } = settings.getValue();
        if (strictModeExitRequestDate !== null && strictModeExitRequestDate !== today) {
            settings.updateFields({ isStrictModeEnabled: false, strictModeExitRequestDate: null });
        }
    }

    subscribeToDateChange(tracker, applyScheduledChanges);
    domainLimits.subscribe(applyScheduledChanges);
    settings.subscribe(applyScheduledChanges);
}

/** Keeps today's categories consistent with the distracting domains. */
export function startReclassification({ distractingDomains }: Preferences, usage: Usage, tracker: Tracker) {
    function reclassifyToday() {
        const { value, isLoaded } = distractingDomains.getState();
        if (isLoaded) {
            usage.reclassifyDate(getToday(tracker), createDomainSet(value));
        }
    }

    distractingDomains.subscribe(reclassifyToday);
    usage.store.subscribe((state, previous) => state.revision !== previous.revision && reclassifyToday());
}

export async function startRetention(storage: Storage, tracker: Tracker) {
    const retention = createPersistedStore(storage, retentionEntry);

    async function deleteExpiredUsage() {
        const today = getToday(tracker);
        retention.setValue(recordRunDate(retention.getValue(), today));
        const { value, isLoaded } = retention.getState();
        if (isLoaded && isClockTrusted(value)) {
            // Reports never read expired keys, so a failed deletion can wait for the next run.
            await Promise.allSettled([storage.deleteKeys(key => isExpiredKey(key, today))]);
        }
    }

    await retention.loadValue();
    subscribeToDateChange(tracker, deleteExpiredUsage);
    await deleteExpiredUsage();
}
