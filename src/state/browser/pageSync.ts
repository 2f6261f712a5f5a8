import { shallow } from 'zustand/vanilla/shallow';
import { isMediaAllowed, isTabOnScreen } from '../../tracking/activity';
import { findTabRestriction } from '../../tracking/restrictions';
import { isSessionLimitExceeded } from '../../tracking/session';
import type { OpenTab } from '../../types/browser';
import type { PageConfig } from '../../types/pageScript';
import { createDomainSet, isUrlInDomains } from '../../utils/domain';
import type { Preferences } from '../preferences';
import type { Tracker } from '../tracker';
import type { PageLoader } from './pageLoader';
import type { Tabs } from './tabs';

interface Dependencies {
    preferences: Preferences;
    tabs: Tabs;
    tracker: Tracker;
    pageLoader: PageLoader;
}

/**
 * Brings each tab in line with the rules after every tracker update. This is not a React effect,
 * because Android applies no view updates while the app is in the background.
 */
export function startPageSync({ preferences, tabs, tracker, pageLoader }: Dependencies) {
    function isInGrayscaleScope(tab: OpenTab): boolean {
        switch (preferences.settings.getValue().grayscaleScope) {
            case 'all':
                return true;
            case 'distracting': {
                const domains = createDomainSet(preferences.distractingDomains.getValue());
                // The pending URL counts, so that a distracting page is gray from its first paint.
                return isUrlInDomains(tab.url, domains) || isUrlInDomains(tab.pendingUrl ?? '', domains);
            }
            case 'afterSessionLimit':
                return isSessionLimitExceeded(tracker.store.getState().session, preferences.sessionLimit.getValue());
        }
    }

    function getPageConfig(tab: OpenTab): PageConfig {
        const { grayscale, backgroundPlay } = preferences.settings.getValue();
        return {
            isGrayscale: grayscale && isInGrayscaleScope(tab),
            isMediaSuspended: !isMediaAllowed(
                tab,
                tabs.store.getState(),
                tracker.store.getState().rules,
                backgroundPlay,
            ),
            isBackgroundPlayEnabled: backgroundPlay,
        };
    }

    /** Makes at most one change, which triggers another tracker update and so another call. */
    function syncTab(tab: OpenTab) {
        const restriction = findTabRestriction(tab, tracker.store.getState().rules);
        const config = getPageConfig(tab);
        const urlToLoad = tab.attemptedUrl ?? (tab.request ? '' : tab.url);
        if (!shallow(config, tab.pageConfig)) {
            tabs.sendCommand(tab.id, { type: 'configure', config });
            tabs.updateTab(tab.id, { pageConfig: config, isAudible: tab.isAudible && !config.isMediaSuspended });
        } else if (restriction?.kind === 'blocked' && restriction.domain !== tab.blockedDomain) {
            tabs.updateTab(tab.id, { blockedDomain: restriction.domain });
        } else if (urlToLoad && !restriction && !tab.error && isTabOnScreen(tab, tabs.store.getState())) {
            pageLoader.requestUrl(tab.id, urlToLoad);
        }
    }

    tracker.store.subscribe(() => {
        for (const { id } of tabs.store.getState().tabs) {
            // Looked up again, because syncing an earlier tab may have changed this one.
            const tab = tabs.findTab(id);
            if (tab && (tab.request || id === tabs.store.getState().activeTabId)) {
                syncTab(tab);
            }
        }
    });
}
