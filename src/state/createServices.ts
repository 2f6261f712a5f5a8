import { createStore } from 'zustand/vanilla';
import { createStorage } from '../storage/createStorage';
import type { Device, LifecycleState } from '../types/device';
import { readTimeZone } from '../utils/dates';
import { createBackupControls } from './backup/backupControls';
import { createBookmarks } from './browser/bookmarks';
import { createBrowserControls } from './browser/browserControls';
import { createExternalLinks } from './browser/externalLinks';
import { createIncomingLinks } from './browser/incomingLinks';
import { createPageEvents } from './browser/pageEvents';
import { createPageHandles } from './browser/pageHandles';
import { createPageMessages } from './browser/pageMessages';
import { createPlaybackControls } from './browser/playbackControls';
import { createRestrictionControls } from './browser/restrictionControls';
import { createSiteIcons } from './browser/siteIcons';
import { createTabControls } from './browser/tabs';
import { createVisitedPages } from './browser/visitedPages';
import { createDataClearing } from './dataClearing';
import { createBannerEffect } from './effects/banners';
import { createCoveredPageEffect } from './effects/coveredPage';
import { createIconRequests } from './effects/iconRequests';
import { createPageConfigEffect, createTapRequestEffect } from './effects/pageConfig';
import { createBackgroundPlayEffect, createPlaybackTimeoutEffect } from './effects/playback';
import { createLimitControls } from './limits';
import { createNotificationService } from './notifications';
import { createPreferencePersistence } from './persistence/preferences';
import { createSessionPersistence } from './persistence/session';
import { createTabPersistence } from './persistence/tabs';
import { createUsagePersistence } from './persistence/usage';
import { createPreferenceControls } from './preferences';
import { createReports } from './reports';
import { createRetention } from './retention';
import { createRollupCache } from './rollupCache';
import { createRuleControls } from './rules';
import { createRuntime } from './runtime';
import { createSetup } from './setup';
import { createSnackbarService } from './snackbar';

export type Services = ReturnType<typeof createServices>;

/** Builds the app's state on `device` and starts loading it. */
export function createServices(device: Device) {
    const { clock, network } = device;
    const launchStore = createStore(() => ({ isLoaded: false }));
    const snackbar = createSnackbarService(clock);
    const storage = createStorage(device.store, clock, snackbar.showSaveFailure);
    const pages = createPageHandles();
    const pageMessages = createPageMessages();
    const bookmarks = createBookmarks(storage, snackbar);
    const visitedPages = createVisitedPages(storage, snackbar);
    const siteIcons = createSiteIcons(storage);
    const iconRequests = createIconRequests(siteIcons, pages);
    const notifications = createNotificationService(device.notifications);
    const retention = createRetention(storage);
    const rollupCache = createRollupCache(storage);
    const preferencePersistence = createPreferencePersistence(storage);
    const tabPersistence = createTabPersistence(storage);
    const sessionPersistence = createSessionPersistence(storage);
    const usagePersistence = createUsagePersistence(storage);

    const runtime = createRuntime(device, [
        createPageConfigEffect(pages),
        createTapRequestEffect(pages),
        createCoveredPageEffect(pages),
        createPlaybackTimeoutEffect(pages),
        createBackgroundPlayEffect(device, pages),
        createBannerEffect(device.alerts, notifications, pages),
        pageMessages.emitMessage,
        visitedPages.recordVisit,
        iconRequests.handlePageEvent,
        preferencePersistence.writeChanges,
        tabPersistence.writeChanges,
        sessionPersistence.writeChanges,
        rollupCache.discardOnHistoryChange,
        usagePersistence.writeChanges,
        usagePersistence.loadNewDays,
        retention.deleteOnDayChange,
    ]);
    const { getState, dispatch } = runtime;

    const preferences = createPreferenceControls(runtime);
    const tabs = createTabControls(runtime, snackbar);
    const externalLinks = createExternalLinks(device.links, runtime, snackbar);
    const reports = createReports(runtime, storage, rollupCache);
    const playback = createPlaybackControls(runtime, pages);
    const limits = createLimitControls(runtime, clock, snackbar);
    const rules = createRuleControls(runtime, snackbar);

    const firstScreenData = Promise.all([
        preferencePersistence.loadPreferences(dispatch),
        tabPersistence.loadTabs(dispatch),
        sessionPersistence.loadSession(dispatch),
        bookmarks.store.loadValue(),
        usagePersistence.loadQuotaUsage(getState().calendar.date, dispatch),
    ]);

    async function refreshNotificationPermission() {
        if (getState().preferences.settings.notificationsOn) {
            await notifications.refreshPermission();
        }
    }

    async function loadServices() {
        await firstScreenData;
        launchStore.setState({ isLoaded: true });
        await Promise.all([
            rollupCache.loadSignature(),
            usagePersistence.loadDay(getState().calendar.date, dispatch),
            visitedPages.store.loadValue(),
            retention.store.loadValue(),
            refreshNotificationPermission(),
        ]);
        await siteIcons.loadIcons();
        iconRequests.requestMissingIcons(getState());
        await retention.deleteExpiredUsage(getState());
        await reports.refreshRollups();
    }

    const loadPromise = loadServices();

    /** Before the launch has read their signature, the stored rollups would count as outdated. */
    async function refreshRollupsAfterLoads() {
        await loadPromise;
        await usagePersistence.loadDay(getState().calendar.date, dispatch);
        await reports.refreshRollups();
    }

    function handleLifecycleChange(lifecycleState: LifecycleState) {
        const timeZone = lifecycleState === 'active' ? readTimeZone(clock) : getState().calendar.timeZone;
        dispatch({ type: 'lifecycleChanged', lifecycleState, timeZone });
        if (lifecycleState === 'background') {
            void storage.flushPendingWrites();
        } else if (lifecycleState === 'active') {
            void refreshNotificationPermission();
            void refreshRollupsAfterLoads();
        }
    }

    device.lifecycle.subscribe(handleLifecycleChange);
    device.notifications.subscribeToMediaActions(playback.handleMediaAction);

    return {
        device,
        launchStore,
        /** Resolves once every launch read has been attempted, which is after the first screen can be shown. */
        loadPromise,
        runtime,
        storage,
        snackbar,
        preferences,
        reports,
        tabs,
        pages,
        pageMessages,
        bookmarks,
        visitedPages,
        siteIcons,
        externalLinks,
        notifications,
        playback,
        limits,
        rules,
        restrictions: createRestrictionControls(runtime),
        incomingLinks: createIncomingLinks(device.links, tabs, firstScreenData),
        browser: createBrowserControls({ network, runtime, tabs, pages }),
        pageEvents: createPageEvents({ network, runtime, tabs, externalLinks }),
        backup: createBackupControls({
            files: device.files,
            storage,
            runtime,
            reports,
            retention,
            bookmarkStore: bookmarks.store,
            preferences,
            notifications,
            snackbar,
        }),
        setup: createSetup(preferences, limits, rules),
        dataClearing: createDataClearing({
            device,
            storage,
            runtime,
            reports,
            retention,
            visitedPages,
            siteIcons,
            snackbar,
        }),
    };
}
