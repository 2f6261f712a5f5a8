import { applySettings } from '../dev/applySettings';
import { createServices } from '../src/state/createServices';
import { summarizeUsage } from '../src/tracking/reports/summary';
import { getVisibleBanner } from '../src/tracking/banners';
import { EMPTY_DAY } from '../src/tracking/dayUsage';
import { listDates } from '../src/utils/dates';
import { findTab } from '../src/utils/tabs';
import { createFakeDevice, flushPromises, getRestartOptions } from './fakeDevice';

function createServiceDriver(services) {
    const { device, tabs, runtime } = services;
    const { getState } = runtime;
    const getDay = (date = getState().calendar.date) => getState().usage.days[date] ?? EMPTY_DAY;
    const shownBanners = [];
    runtime.store.subscribe(state => {
        const banner = getVisibleBanner(state);
        if (banner && !shownBanners.includes(banner)) {
            shownBanners.push(banner);
        }
    });
    const commandsByTabId = new Map();
    const getActiveTabId = () => tabs.getActiveTab().id;
    const getLimits = () => services.preferences.domainLimits.getValue();
    const getLimit = domain => getLimits().find(limit => limit.domain === domain);

    /** The commands sent to the page of `tabId` since it first loaded. */
    function getPageCommands(tabId = getActiveTabId()) {
        commandsByTabId.set(tabId, commandsByTabId.get(tabId) ?? []);
        return commandsByTabId.get(tabId);
    }

    function emitPageEvent(event, tabId = getActiveTabId()) {
        services.pageEvents.handleEvent(tabId, event);
    }

    function commitPage(url, title = '') {
        const tabId = getActiveTabId();
        services.pages.setHandle(tabId, { sendCommand: command => getPageCommands(tabId).push(command) });
        emitPageEvent({ type: 'commit', url, title, canGoBack: false, canGoForward: false });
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
        reportPlayback({ isAudible, playedMs = 0, tabId = getActiveTabId() }) {
            emitPageEvent({ type: 'message', message: { type: 'playback', isAudible, playedMs } }, tabId);
        },
        /** Fails the active tab's pending navigation. */
        failLoad(kind = 'offline', isPageReplaced = false) {
            const url = tabs.getActiveTab().pendingUrl;
            emitPageEvent({ type: 'error', url, error: { kind, code: 'TEST_ERROR' }, isPageReplaced });
        },
        /** Saves the limit form of `domain` with `changes` applied. */
        editLimit(domain, changes) {
            const limit = getLimit(domain);
            const edit = { dailyMinutes: limit.dailyMinutes, enabled: limit.enabled, isTodayOnly: false, ...changes };
            return services.domainLimits.updateLimit(limit, domain, edit);
        },
        getLimits,
        getLimit,
        getTab: (tabId = getActiveTabId()) => findTab(getState().browser, tabId),
        getTabs: () => getState().browser.tabs,
        getSnackbar: () => services.snackbar.store.getState().message,
        advanceClock: device.clock.advanceTime,
        setForeground: isForeground => device.lifecycle.setState(isForeground ? 'active' : 'background'),
        getSession: () => getState().session,
        getRestriction: () => getState().restriction,
        getUsage: date => summarizeUsage(getDay(date).totals),
        getState,
        getDay,
        /** Each banner that has been on screen, once. */
        shownBanners,
        getBanner: () => getVisibleBanner(getState()),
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
    const driver = await launchServices(options);
    applySettings(driver.services, options);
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
