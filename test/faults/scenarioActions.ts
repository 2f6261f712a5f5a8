import { flushPromises } from '../fakeDevice';
import { isDistracting, isMarked, UNRESTRICTED_URL } from './accessOracle';
import { UNEDITED_DOMAIN } from './initialValues';
import { takeSnapshot } from './monitoredApp';
import { startRestore } from './scenarioBackup';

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
    app.monitor.isTimeoutOverdue = true;
    app.device.clock.skipTime(durationMs);
}

async function advanceWithLateTicks(app, { tickCount }) {
    for (let tickIndex = 0; tickIndex < tickCount; tickIndex += 1) {
        skipTime(app, LATE_TICK_MS);
        app.advanceClock(0);
        await flushPromises();
    }
}

function submitAddress(app, { url }) {
    showBrowserScreen(app);
    app.loadPage(url);
}

/** Also works out whether a scroll stop is due afterwards. */
function scrollPage(app, { screenCount, isVideo }) {
    const { monitor } = app;
    const { preferences, visibleAddress = '' } = takeSnapshot(app);
    const threshold = preferences.settings.scrollThresholdScreenCount;
    const isCounted = isVideo ? isMarked(preferences, visibleAddress) : isDistracting(preferences, visibleAddress);
    app.reportScroll(screenCount, isVideo ? screenCount : 0);
    if (threshold !== null && isCounted) {
        monitor.scrolledScreenCount += screenCount;
        monitor.isScrollStopDue ||= monitor.scrolledScreenCount >= threshold;
    }
}

function continueToSite(app) {
    if (app.getRestriction()?.kind === 'scrollInterstitial') {
        Object.assign(app.monitor, { scrolledScreenCount: 0, isScrollStopDue: false });
    }
    app.services.restrictions.continueToSite();
}

const pageActions = {
    submitAddress,
    scrollPage,
    continueToSite,
    followLink: (app, { url }) => app.followLink(url),
    commitRedirect: (app, { url }) => app.commitPage(url),
    failPage(app, { isCrash }) {
        const failure = { url: UNRESTRICTED_URL, error: { kind: 'dns', code: '-2' }, isPageReplaced: true };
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
    playBehindNewTab(app, { url }) {
        app.reportPlayback({ isAudible: true });
        app.services.tabs.openTab();
        submitAddress(app, { url });
    },
    extendQuota: app => app.services.restrictions.extendBlockingQuota(),
    leaveRestrictedSite: app => app.services.restrictions.leaveRestrictedSite(),
};

function selectLimit(app, listIndex) {
    return selectItem(
        app.getLimits().filter(limit => limit.domain !== UNEDITED_DOMAIN),
        listIndex,
    );
}

const settingsActions = {
    addLimit: (app, { pattern, minutes }) => app.services.limits.addLimit(pattern, minutes),
    /** A null `pattern` keeps the limit's own. */
    editLimit(app, { listIndex, pattern, edit }) {
        const limit = selectLimit(app, listIndex);
        if (limit) {
            app.services.limits.updateLimit(limit, pattern ?? limit.domain + (limit.pathPrefix ?? ''), edit);
        }
    },
    deleteLimit(app, { listIndex }) {
        const limit = selectLimit(app, listIndex);
        if (limit) {
            app.services.limits.deleteLimit(limit);
        }
    },
    editAggregateLimit: (app, { edit }) => app.services.limits.updateAggregateLimit(edit),
    setPatternListed: (app, { rule, pattern, isListed }) =>
        app.services.rules.setPatternListed(rule, pattern, isListed),
    requestChange: (app, { change }) => app.services.rules.requestChange(change),
    cancelChange(app, { listIndex }) {
        const pendingChanges = app.getPendingChanges().filter(({ change }) => change.id !== UNEDITED_DOMAIN);
        if (pendingChanges.length > 0) {
            app.services.rules.cancelChange(selectItem(pendingChanges, listIndex).change);
        }
    },
    pressUndo: app => app.getSnackbar()?.onUndo?.(),
    startFocus: (app, { minutes }) => app.services.rules.startFocus(minutes),
    startBreak: app => app.services.rules.startBreak(),
    endTemporaryBlock: (app, { source }) => app.services.rules.endTemporaryBlock(source),
    editSessionLimit(app, { successiveMinutes }) {
        successiveMinutes.forEach(minutes => app.services.preferences.updateSessionLimit({ minutes }));
    },
    setBackgroundPlay: (app, { backgroundPlay }) => app.services.preferences.updateSettings({ backgroundPlay }),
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
            app.monitor.isReportLate = true;
            app.reportPlayback({ tabId: audibleTab.id, isAudible: playedFraction === 1, playedMs });
            app.monitor.isReportLate = false;
        }
    },
    changeClock(app, { offsetMs }) {
        app.monitor.isTimeoutOverdue = true;
        app.device.clock.setTime(app.device.clock.getTime() + offsetMs);
        // The device reports no change of its clock, so the rules can follow it only from the next event.
        app.services.runtime.dispatch({ type: 'tick' });
        advanceTime(app, { durationMs: 1000 });
    },
    changeTimeZone(app, { timeZone }) {
        app.setForeground(false);
        app.device.clock.setTimeZone(timeZone);
        app.setForeground(true);
    },
};

const storageActions = {
    restoreBackup: startRestore,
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
