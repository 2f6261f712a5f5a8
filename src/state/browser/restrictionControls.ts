import type { Storage } from '../../storage/createStorage';
import { interstitialDismissalsEntry } from '../../storage/usageEntries';
import { findTabRestriction, findUrlRestriction } from '../../tracking/restrictions';
import type { InterstitialDismissals } from '../../types/usage';
import { isUrlInDomains } from '../../utils/domain';
import { createPersistedStore } from '../persistedStore';
import type { Tracker } from '../tracker';
import { getUrlsIncludingCurrent } from './openTab';
import { NO_ATTEMPT, type PageLoader } from './pageLoader';
import type { Tabs } from './tabs';

interface Dependencies {
    storage: Storage;
    tabs: Tabs;
    tracker: Tracker;
    pageLoader: PageLoader;
}

export type RestrictionControls = ReturnType<typeof createRestrictionControls>;

function addDismissals(earlier: InterstitialDismissals, later: InterstitialDismissals): InterstitialDismissals {
    return { date: later.date, count: later.count + (earlier.date === later.date ? earlier.count : 0) };
}

/** The buttons of Blocked and of the interstitial. */
export function createRestrictionControls({ storage, tabs, tracker, pageLoader }: Dependencies) {
    const dismissals = createPersistedStore(storage, interstitialDismissalsEntry, { mergeUnsaved: addDismissals });

    /** Returns to the last allowed page outside the restricted domain, or else to the start page. */
    function leaveRestrictedSite() {
        const { rules, day } = tracker.updateTracker();
        const tab = tabs.getActiveTab();
        const restriction = findTabRestriction(tab, rules);
        if (!restriction) {
            return;
        }
        if (restriction.kind === 'interstitial') {
            dismissals.setValue(addDismissals(dismissals.getValue(), { date: day.date, count: 1 }));
        }
        const restrictedDomains = new Set([restriction.domain]);
        // An attempt from the start page returns to it, not to a page that the user had already left.
        const candidateUrls = tab.url ? getUrlsIncludingCurrent(tab) : [];
        const allowedUrl = candidateUrls
            .filter(url => !isUrlInDomains(url, restrictedDomains) && !findUrlRestriction(url, rules))
            .at(-1);
        if (tab.isCommitted && allowedUrl === tab.url) {
            tabs.updateTab(tab.id, NO_ATTEMPT);
        } else if (!allowedUrl && tab.hasOpener) {
            tabs.closeTab(tab.id);
        } else {
            pageLoader.replacePage(tab, allowedUrl ?? '');
        }
    }

    function continueToSite() {
        const { rules } = tracker.updateTracker();
        const tab = tabs.getActiveTab();
        const restriction = findTabRestriction(tab, rules);
        if (restriction && restriction.kind !== 'blocked') {
            tracker.confirmHost(restriction.domain);
            tabs.updateTab(tab.id, { blockedDomain: null });
        }
    }

    return { dismissals, leaveRestrictedSite, continueToSite };
}
