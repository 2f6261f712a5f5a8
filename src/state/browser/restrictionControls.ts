import { extendQuota } from '../../tracking/limitEdits';
import { findExtendableQuota } from '../../tracking/restrictions';
import { createLimitChange } from '../../tracking/ruleChanges';
import { findTab, getActiveTab, isStartPage } from '../../utils/tabs';
import type { Runtime } from '../runtime';

/** The buttons of Blocked, the interstitial and a scroll stop. */
export function createRestrictionControls({ getState, dispatch }: Runtime) {
    const continueToSite = () => dispatch({ type: 'restrictionConfirmed' });

    /** "5 more minutes". */
    function extendBlockingQuota() {
        const quota = findExtendableQuota(getState());
        if (quota) {
            dispatch({
                type: 'ruleChangeRequested',
                change: createLimitChange(extendQuota(quota, getState().calendar)),
            });
            continueToSite();
        }
    }

    /** `shouldExitApp` is for system Back: another app's link opened the tab, and no page of it is left. */
    function leaveRestrictedSite() {
        const { id, opener } = getActiveTab(getState().browser);
        dispatch({ type: 'restrictedSiteLeft' });
        const tab = findTab(getState().browser, id);
        return { shouldExitApp: opener === 'app' && (!tab || isStartPage(tab)) };
    }

    return { leaveRestrictedSite, continueToSite, extendBlockingQuota };
}
