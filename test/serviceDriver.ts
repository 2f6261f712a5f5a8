import { applySettings } from '../dev/applySettings';
import { createServices } from '../src/state/createServices';
import { summarizeUsage } from '../src/tracking/reports/summary';
import { findTabRestriction } from '../src/tracking/restrictions';
import { createFakeDevice, flushPromises, getRestartOptions } from './fakeDevice';

function createServiceDriver(services) {
    const { device, tabs, tracker, usage } = services;
    const commandsByTabId = new Map();
    const getActiveTabId = () => tabs.getActiveTab().id;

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
        tabs.setPageHandle(tabId, { sendCommand: command => getPageCommands(tabId).push(command) });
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

    return {
        services,
        device,
        getPageCommands,
        emitPageEvent,
        commitPage,
        completeLoad,
        loadPage(address, title = '') {
            services.browser.submitAddress(address);
            completeLoad(title);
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
        advanceClock: device.clock.advanceTime,
        setForeground: isForeground => device.lifecycle.setState(isForeground ? 'active' : 'background'),
        getSession: () => tracker.store.getState().session,
        getRestriction: () => findTabRestriction(tabs.getActiveTab(), tracker.store.getState().rules),
        getUsage: (date = tracker.store.getState().day.date) => summarizeUsage(usage.getDay(date).totals),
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
