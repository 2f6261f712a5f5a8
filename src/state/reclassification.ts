import { createDomainSet } from '../utils/domain';
import type { Preferences } from './preferences';
import type { Tracker } from './tracker';
import type { Usage } from './usage';

/** Keeps today's categories consistent with the distracting domains. */
export function startReclassification({ distractingDomains }: Preferences, usage: Usage, tracker: Tracker) {
    function reclassifyToday() {
        const { value, isLoaded } = distractingDomains.getState();
        if (isLoaded) {
            usage.reclassifyDate(tracker.getToday(), createDomainSet(value));
        }
    }

    distractingDomains.subscribe(reclassifyToday);
    usage.store.subscribe((state, previous) => state.revision !== previous.revision && reclassifyToday());
}
