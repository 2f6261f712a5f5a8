import type { Storage } from '../../storage/createStorage';
import { interstitialDismissalsEntry } from '../../storage/usageEntries';
import type { InterstitialDismissals } from '../../types/usage';
import { createPersistedStore } from '../persistedStore';
import type { Runtime } from '../runtime';

export type RestrictionControls = ReturnType<typeof createRestrictionControls>;

function addDismissals(earlier: InterstitialDismissals, later: InterstitialDismissals): InterstitialDismissals {
    return { date: later.date, count: later.count + (earlier.date === later.date ? earlier.count : 0) };
}

/** The buttons of Blocked and of the interstitial. */
export function createRestrictionControls({ getState, dispatch }: Runtime, storage: Storage) {
    const dismissals = createPersistedStore(storage, interstitialDismissalsEntry, { mergeUnsaved: addDismissals });

    function leaveRestrictedSite() {
        const { restriction, calendar } = getState();
        if (restriction?.kind === 'interstitial') {
            dismissals.setValue(addDismissals(dismissals.getValue(), { date: calendar.date, count: 1 }));
        }
        dispatch({ type: 'restrictedSiteLeft' });
    }

    return { dismissals, leaveRestrictedSite, continueToSite: () => dispatch({ type: 'restrictionConfirmed' }) };
}
