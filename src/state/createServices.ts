import { createStore } from 'zustand/vanilla';
import { createStorage } from '../storage/createStorage';
import type { Device, LifecycleState } from '../types/device';
import { createBookmarks } from './browser/bookmarks';
import { createBrowserControls } from './browser/browserControls';
import { createExternalLinks } from './browser/externalLinks';
import { createIncomingLinks } from './browser/incomingLinks';
import { createPageEvents } from './browser/pageEvents';
import { createPageLoader } from './browser/pageLoader';
import { startPageSync } from './browser/pageSync';
import { createPlayback } from './browser/playback';
import { createRestrictionControls } from './browser/restrictionControls';
import { loadTabs } from './browser/tabPersistence';
import { createTabs } from './browser/tabs';
import { createVisitedPages } from './browser/visitedPages';
import { createDataClearing } from './dataClearing';
import { createDistractingDomainService } from './distractingDomains';
import { createDomainLimitService } from './domainLimits';
import { createHistory } from './history';
import { createNotificationService } from './notifications';
import { createPreferences } from './preferences';
import { startReclassification } from './reclassification';
import { createReminders } from './reminders';
import { startRetention } from './retention';
import { startScheduledChanges } from './scheduledChanges';
import { createSetup } from './setup';
import { createSnackbarService } from './snackbar';
import { createTracker } from './tracker';
import { createUsage } from './usage';

export type Services = ReturnType<typeof createServices>;

/** Builds the app's state on `device` and starts loading it. */
export function createServices(device: Device) {
    const { clock, network } = device;
    const launchStore = createStore(() => ({ isLoaded: false }));
    const storage = createStorage(device.store, clock);
    const snackbar = createSnackbarService(clock);
    const preferences = createPreferences(storage);
    const usage = createUsage(storage);
    const history = createHistory(storage, preferences);
    const tabs = createTabs(device, snackbar);
    const bookmarks = createBookmarks(storage, snackbar);
    const visitedPages = createVisitedPages(storage);
    const externalLinks = createExternalLinks(device.links, snackbar);
    const notifications = createNotificationService(device.notifications, preferences);
    const reminders = createReminders({ device, preferences, tabs, notifications });
    const tracker = createTracker({ clock, preferences, usage, tabs, reminders });
    const domainLimits = createDomainLimitService({ clock, preferences, tracker, snackbar });
    const distractingDomains = createDistractingDomainService({ clock, preferences, snackbar });
    const pageLoader = createPageLoader(tabs, tracker);
    const restrictions = createRestrictionControls({ storage, tabs, tracker, pageLoader });
    startScheduledChanges(preferences, tracker);
    startReclassification(preferences, usage, tracker);
    startPageSync({ preferences, tabs, tracker, pageLoader });
    const playback = createPlayback({ device, preferences, tabs, tracker });

    const firstScreenData = Promise.all([
        ...Object.values(preferences).map(store => store.loadValue()),
        loadTabs(storage, tabs),
        bookmarks.store.loadValue(),
        usage.loadCheckpoint(),
        usage.loadTotals(tracker.getToday()),
    ]);
    const incomingLinks = createIncomingLinks(device.links, pageLoader, firstScreenData);

    async function loadServices() {
        await firstScreenData;
        const { day } = tracker.updateTracker();
        launchStore.setState({ isLoaded: true });
        await Promise.all([
            usage.loadDay(day.date),
            visitedPages.store.loadValue(),
            restrictions.dismissals.loadValue(),
            notifications.refreshPermission(),
            startRetention(storage, tracker),
        ]);
    }

    function handleLifecycleChange(lifecycleState: LifecycleState) {
        tabs.store.setState({ lifecycleState });
        playback.syncPlaybackTimeout();
        if (lifecycleState === 'background') {
            usage.mergeCheckpoint();
            usage.saveUnsavedTime();
            void storage.flushPendingWrites();
        } else if (lifecycleState === 'active') {
            void notifications.refreshPermission();
        }
    }

    device.lifecycle.subscribe(handleLifecycleChange);

    return {
        device,
        launchStore,
        /** Resolves once every launch read has been attempted, which is after the first screen can be shown. */
        loadPromise: loadServices(),
        storage,
        snackbar,
        preferences,
        usage,
        history,
        tracker,
        tabs,
        bookmarks,
        visitedPages,
        externalLinks,
        incomingLinks,
        notifications,
        restrictions,
        playback,
        domainLimits,
        distractingDomains,
        browser: createBrowserControls({ network, preferences, tabs, pageLoader }),
        pageEvents: createPageEvents({ device, tabs, tracker, pageLoader, externalLinks, visitedPages, playback }),
        setup: createSetup({ preferences, domainLimits, distractingDomains }),
        dataClearing: createDataClearing({
            device,
            storage,
            preferences,
            usage,
            history,
            tracker,
            tabs,
            visitedPages,
            restrictions,
            snackbar,
        }),
    };
}
