import { applySettings } from '../dev/applySettings';
import { createServices } from '../src/state/createServices';
import { summarizeUsage } from '../src/tracking/reports/summary';
import { getLimitEdit } from '../src/tracking/limitEdits';
import { getDay as getDayUsage } from '../src/tracking/usageState';
import { listDates } from '../src/utils/dates';
import { findTab } from '../src/utils/tabs';
import { createFakeDevice, flushPromises, getRestartOptions } from './fakeDevice';
import { assertKnownFields, mergeKnownFields } from './knownFields';
import { splitOptions } from './options';

const REPORT_INTERVAL_MS = 5000;

function createServiceDriver(services) {
    const { device, tabs, runtime } = services;
    const { getState } = runtime;
    const getDay = (date = getState().calendar.date) => getDayUsage(getState().usage, date);
    const shownBanners = [];
    runtime.store.subscribe(({ banners: { reminder, warning } }, previous) => {
        if (reminder && reminder !== previous.banners.reminder) {
            shownBanners.push({ kind: 'reminder', ...reminder });
        }
        if (warning && warning !== previous.banners.warning) {
            shownBanners.push({ kind: 'warning', reason: warning.reason, pattern: warning.pattern });
        }
    });
    const pausedTabIds = new Set();
    const commandsByTabId = new Map();
    const getActiveTabId = () => tabs.getActiveTab().id;
    const getLimits = () => getState().preferences.domainLimits;
    const getLimit = domain => getLimits().find(limit => limit.domain === domain);

    /** The commands sent to the page of `tabId` since it first loaded. */
    function getPageCommands(tabId = getActiveTabId()) {
        commandsByTabId.set(tabId, commandsByTabId.get(tabId) ?? []);
        return commandsByTabId.get(tabId);
    }

    function emitPageEvent(event, tabId = getActiveTabId()) {
        services.pageEvents.handleEvent(tabId, event);
    }

    function reportPlayback({ isAudible, playedMs = 0, tabId = getActiveTabId(), ...unknownOptions }) {
        assertKnownFields('the playback report', unknownOptions);
        emitPageEvent({ type: 'message', message: { type: 'playback', isAudible, playedMs } }, tabId);
    }

    function recordCommand(tabId, command) {
        getPageCommands(tabId).push(command);
        if (command.type === 'pauseMedia') {
            pausedTabIds.add(tabId);
        }
    }

    function commitPage(url, title = '') {
        const tabId = getActiveTabId();
        services.pages.setHandle(tabId, {
            sendCommand: command => recordCommand(tabId, command),
            // A traversal is pending like any other navigation, until `completeLoad`.
            goBack: () => {},
            goForward: () => {},
        });
        emitPageEvent({ type: 'commit', url, title, canGoBack: tabs.getActiveTab().isCommitted, canGoForward: false });
        emitPageEvent({ type: 'loadEnd' });
    }

    /** Loads the active tab's pending navigation. A refused one is not pending, so nothing happens. */
    function completeLoad(title = '') {
        const { pendingUrl } = tabs.getActiveTab();
        if (pendingUrl) {
            commitPage(pendingUrl, title);
        }
    }

    function loadPage(address, title = '') {
        services.browser.submitAddress(address);
        completeLoad(title);
    }

    return {
        services,
        device,
        getPageCommands,
        emitPageEvent,
        commitPage,
        completeLoad,
        loadPage,
        loadPagesInNewTabs(addresses) {
            for (const address of addresses) {
                tabs.openTab();
                loadPage(address);
            }
        },
        followLink(url, title = '') {
            if (services.pageEvents.shouldAllowNavigation(getActiveTabId(), url)) {
                emitPageEvent({ type: 'loadStart', url });
                completeLoad(title);
            }
        },
        reportPlayback,
        /** Advances the clock while the audible tab, for as long as there is one, reports every 5 s. */
        advanceWithPlayback(durationMs) {
            for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += REPORT_INTERVAL_MS) {
                const playedMs = Math.min(REPORT_INTERVAL_MS, durationMs - elapsedMs);
                device.clock.advanceTime(playedMs);
                const tabId = getState().browser.tabs.find(tab => tab.isAudible)?.id;
                if (tabId) {
                    reportPlayback({ tabId, playedMs, isAudible: !pausedTabIds.delete(tabId) });
                }
            }
        },
        reportScroll(screenCount, videoScreenCount = 0) {
            emitPageEvent({
                type: 'message',
                message: { type: 'scroll', screenCount, videoScreenCount, direction: 'down' },
            });
        },
        /** Fails the active tab's pending navigation. */
        failLoad(kind = 'offline', isPageReplaced = false) {
            const url = tabs.getActiveTab().pendingUrl;
            emitPageEvent({ type: 'error', url, error: { kind, code: 'TEST_ERROR' }, isPageReplaced });
        },
        /** Saves the limit form of `domain` with `changes` applied. */
        editLimit(domain, changes) {
            const limit = getLimit(domain);
            const edit = mergeKnownFields('the edit', getLimitEdit(limit, getState().calendar.date), changes);
            return services.limits.updateLimit(limit, domain, edit);
        },
        getLimits,
        getLimit,
        getTab: (tabId = getActiveTabId()) => findTab(getState().browser, tabId),
        getTabs: () => getState().browser.tabs,
        getSnackbar: () => services.snackbar.store.getState().message,
        advanceClock: device.clock.advanceTime,
        setForeground: isForeground => device.lifecycle.setState(isForeground ? 'active' : 'background'),
        getSession: () => getState().session,
        /** The kind and pattern of the active tab's restriction. */
        getRestriction() {
            const { restriction } = getState();
            return restriction && { kind: restriction.kind, pattern: restriction.pattern };
        },
        getUsage: date => summarizeUsage(getDay(date).totals),
        getState,
        getDay,
        /** Each banner that has been on screen, once. */
        shownBanners,
        getBanners: () => getState().banners,
        getPendingChanges: () => getState().preferences.pendingChanges,
        /** `rowType` is 'totals' or 'segments'. */
        loadDays: (rowType, lastDate, dayCount) => services.reports[rowType].loadDays(listDates(lastDate, dayCount)),
        /** Kills the app once its started writes have finished, and launches it on the same stored data. */
        async restartServices(deviceOptions = {}) {
            await flushPromises();
            return launchServices({ ...getRestartOptions(device), ...deviceOptions });
        },
    };
}

/** Launches the real services, without React, on whatever `deviceOptions.store` holds. */
export async function launchServices(deviceOptions = {}) {
    const services = createServices(createFakeDevice(deviceOptions));
    await services.loadPromise;
    services.tabs.setBrowserFocused(true);
    return createServiceDriver(services);
}

/** `options` holds those of `createFakeDevice`, and the settings to apply as `applySettings` takes them. */
export async function startServices(options = {}) {
    const { deviceOptions, settings } = splitOptions(options);
    const driver = await launchServices(deviceOptions);
    applySettings(driver.services, settings);
    await flushPromises();
    return driver;
}

/** Starts the services and views `address` for `durationMs`. */
export async function startBrowsing(address, durationMs, options = {}) {
    const driver = await startServices(options);
    driver.loadPage(address);
    driver.advanceClock(durationMs);
    return driver;
}

/** Starts the services with background play on, and an audible page on example.com. */
export async function startPlayback(options = {}) {
    const driver = await startServices({ ...options, settings: { backgroundPlay: true, ...options.settings } });
    driver.loadPage('example.com', 'Evening mix');
    driver.reportPlayback({ isAudible: true });
    return driver;
}

/** Like `startPlayback`, with the app then in the background. */
export async function startLockedPlayback(options = {}) {
    const driver = await startPlayback(options);
    driver.setForeground(false);
    return driver;
}
