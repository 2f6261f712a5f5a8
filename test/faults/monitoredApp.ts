import { launchWithStoredValues } from '../storage/storageDriver';
import { getRemainingMs, readStoredUsage, sumNumbers } from './usageOracle';

const MAX_TIMEOUT_COUNT = 5000;

/** Turns an endless chain of timeouts, which would hang the test run, into an error. */
export function limitTimeoutCount(clock) {
    const { scheduleTimeout } = clock;
    let timeoutCount = 0;
    clock.scheduleTimeout = (callback, delayMs) => {
        timeoutCount += 1;
        if (timeoutCount > MAX_TIMEOUT_COUNT) {
            throw new RangeError(`timeoutCount exceeds ${MAX_TIMEOUT_COUNT}; the last delayMs was ${delayMs}`);
        }
        return scheduleTimeout(callback, delayMs);
    };
}

/** The time that one event added to the segments of `date`, which only its last ones can hold. */
function listCharges(previous, state, date) {
    const earlierSegments = previous.usage.days[date]?.segments ?? [];
    const getDurationMs = segment => (segment ? segment.end - segment.start : 0);
    return state.usage.days[date].segments
        .map((segment, index) => ({
            ...segment,
            durationMs: getDurationMs(segment) - getDurationMs(earlierSegments[index]),
        }))
        .filter(charge => charge.durationMs > 0);
}

function monitorCharges({ runtime }, monitor) {
    runtime.store.subscribe((state, previous) => {
        const isLoad =
            state.usage.loadedDates !== previous.usage.loadedDates ||
            state.usage.isCheckpointLoaded !== previous.usage.isCheckpointLoaded;
        const charges = isLoad ? [] : Object.keys(state.usage.days).flatMap(date => listCharges(previous, state, date));
        for (const { domain, date, background, durationMs } of charges) {
            monitor.countedMs += durationMs;
            monitor.backgroundMs += background ? durationMs : 0;
            monitor.overQuotaMs += Math.max(0, durationMs - Math.max(0, getRemainingMs(previous, domain, date)));
        }
    });
}

function monitorSessionLimitCrossings({ runtime }, monitor) {
    let wasExceeded = runtime.getState().session.alertedAt !== null;
    runtime.store.subscribe(({ session, preferences }) => {
        const isExceeded = session.activeSec >= preferences.sessionLimit.minutes * 60;
        monitor.crossingCount += isExceeded && !wasExceeded ? 1 : 0;
        wasExceeded = isExceeded;
    });
}

/** Launches the services with a `monitor` whose figures cover this one run of the app. */
export async function launchMonitoredApp(values, options) {
    const driver = await launchWithStoredValues(values, options);
    const monitor = {
        isStorageWorking: !options.failingReads,
        elapsedMs: 0,
        countedMs: 0,
        backgroundMs: 0,
        overQuotaMs: 0,
        crossingCount: driver.device.alerts.calls.sounds.length,
    };
    limitTimeoutCount(driver.device.clock);
    monitorCharges(driver.services, monitor);
    monitorSessionLimitCrossings(driver.services, monitor);
    return { ...driver, monitor, launchUsage: readStoredUsage(driver.store.entries) };
}

/** The hosts of the page that the Browser screen displays and of every page that may play media. */
function listAccessibleHosts(app) {
    const { tabs, activeTabId } = app.services.runtime.getState().browser;
    const isDisplayed = tab => tab.id === activeTabId && !tab.error && !app.getRestriction();
    return tabs
        .filter(tab => tab.isCommitted && (!tab.pageConfig.isMediaSuspended || isDisplayed(tab)))
        .map(tab => new URL(tab.url).hostname);
}

/** Everything that the invariants need to know about `app` now. */
export function observeApp(app) {
    const { date } = app.services.runtime.getState().calendar;
    const storedUsage = readStoredUsage(app.store.entries);
    const savedMs = sumNumbers(Object.values(storedUsage)) - sumNumbers(Object.values(app.launchUsage));
    return {
        ...app.monitor,
        ...app.getStorageStatus(),
        date,
        storedUsage,
        unsavedMs: app.monitor.countedMs - savedMs,
        keysWrittenUnread: [...app.store.calls.keysWrittenUnread],
        accessibleExhaustedHosts: listAccessibleHosts(app).filter(
            host => getRemainingMs(app.getState(), host, date) <= 0,
        ),
        soundCount: app.device.alerts.calls.sounds.length,
        lifecycleState: app.device.lifecycle.getState(),
        restrictionKind: app.getRestriction()?.kind,
        pendingChanges: app.getPendingChanges(),
        limits: app.getLimits(),
        storedLimits: app.getStoredValue('domainLimits'),
    };
}
