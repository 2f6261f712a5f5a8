import { flushPromises } from '../fakeDevice';

// Just under the gap that the tracker discards, so that a few updates cover a minute.
const LATE_TICK_MS = 14_000;
const RETRY_TICK_COUNT = 3;

const selectItem = (items, listIndex) => items[listIndex % items.length];

function showBrowserScreen(app) {
    app.setForeground(true);
    app.services.tabs.setBrowserFocused(true);
}

function advanceTime(app, { durationMs }) {
    app.monitor.elapsedMs += durationMs;
    app.advanceClock(durationMs);
}

function skipTime(app, durationMs) {
    app.monitor.elapsedMs += durationMs;
    app.device.clock.skipTime(durationMs);
}

async function advanceWithLateTicks(app, { tickCount }) {
    for (let tickIndex = 0; tickIndex < tickCount; tickIndex += 1) {
        skipTime(app, LATE_TICK_MS);
        app.advanceClock(0);
        await flushPromises();
    }
}

const pageActions = {
    submitAddress(app, { host }) {
        showBrowserScreen(app);
        app.loadPage(host);
    },
    followLink: (app, { host }) => app.followLink(`https://${host}/link`),
    commitRedirect: (app, { host }) => app.commitPage(`https://${host}/redirect`),
    failPage(app, { isCrash }) {
        const failure = { url: 'https://example.org/', error: { kind: 'dns', code: '-2' }, isPageReplaced: true };
        app.emitPageEvent(isCrash ? { type: 'crash' } : { type: 'error', ...failure });
    },
    openTab: app => app.services.tabs.openTab(),
    selectTab: (app, { listIndex }) => app.services.tabs.selectTab(selectItem(app.getTabs(), listIndex).id),
    closeTab: (app, { listIndex }) => app.services.tabs.closeTab(selectItem(app.getTabs(), listIndex).id),
    startPlayback: app => app.reportPlayback({ isAudible: true }),
    startBackgroundPlayback(app) {
        app.reportPlayback({ isAudible: true });
        app.setForeground(false);
    },
    stopPlayback: app => app.reportPlayback({ isAudible: false }),
    continueToSite: app => app.services.restrictions.continueToSite(),
    leaveRestrictedSite: app => app.services.restrictions.leaveRestrictedSite(),
};

const settingsActions = {
    addLimit: (app, { host, minutes }) => app.services.limits.addLimit(host, minutes),
    editLimit(app, { listIndex, minutes, enabled, isTodayOnly }) {
        const limit = selectItem(app.getLimits(), listIndex);
        if (limit) {
            app.editLimit(limit.domain, { dailyMinutes: minutes, enabled, isTodayOnly });
        }
    },
    deleteLimit(app, { listIndex }) {
        const limit = selectItem(app.getLimits(), listIndex);
        if (limit) {
            app.services.limits.deleteLimit(limit);
        }
    },
    setStrictMode: (app, { isEnabled }) =>
        app.services.rules.requestChange({ rule: 'isStrictModeEnabled', value: isEnabled }),
    editSessionLimit(app, { successiveMinutes }) {
        successiveMinutes.forEach(minutes => app.services.preferences.updateSessionLimit({ minutes }));
    },
    setDistracting: (app, { host, isDistracting }) =>
        app.services.rules.setPatternListed('distractingDomains', host, isDistracting),
    toggleSetting(app, { field }) {
        app.services.preferences.updateSettings({ [field]: !app.getState().preferences.settings[field] });
    },
};

const deviceActions = {
    advanceTime,
    advanceWithLateTicks,
    showBrowserScreen,
    leaveBrowserScreen: app => app.services.tabs.setBrowserFocused(false),
    leaveApp: (app, { lifecycleState }) => app.device.lifecycle.setState(lifecycleState),
    /** No timeout fires for `durationMs`. Afterwards an audible page reports how long it played. */
    async freezeInBackground(app, { durationMs, playedFraction, isPlaybackStarted, isEndedByUser }) {
        if (isPlaybackStarted) {
            app.reportPlayback({ isAudible: true });
        }
        await app.enterBackground();
        const audibleTab = app.getTabs().find(tab => tab.isAudible);
        skipTime(app, durationMs);
        app.setForeground(isEndedByUser);
        app.advanceClock(0);
        if (audibleTab) {
            const playedMs = durationMs * playedFraction;
            app.reportPlayback({ tabId: audibleTab.id, isAudible: playedFraction === 1, playedMs });
        }
    },
    changeClock(app, { offsetMs }) {
        app.device.clock.setTime(app.device.clock.getTime() + offsetMs);
        advanceTime(app, { durationMs: 1000 });
    },
    changeTimeZone(app, { timeZone }) {
        app.setForeground(false);
        app.device.clock.setTimeZone(timeZone);
        app.setForeground(true);
    },
};

const storageActions = {
    setStorageFailures(app, { failingReads, areWritesFailing }) {
        app.monitor.isStorageWorking = false;
        app.store.setFailingReads(failingReads);
        app.store.setWritesFailing(areWritesFailing);
    },
    pauseStorage(app) {
        app.monitor.isStorageWorking = false;
        app.store.pauseOperations();
    },
    /** Ends all failures and advances past the 30 s retry interval. */
    async restoreStorage(app) {
        app.store.setFailingReads(null);
        app.store.setWritesFailing(false);
        await app.store.resumeOperations();
        await advanceWithLateTicks(app, { tickCount: RETRY_TICK_COUNT });
        app.monitor.isStorageWorking = true;
    },
};

export const SCENARIO_ACTIONS = { ...pageActions, ...settingsActions, ...deviceActions, ...storageActions };
