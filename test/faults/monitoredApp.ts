import { dequal } from 'dequal';
import { enforcePolicy } from '../../src/tracking/tabs/enforcement';
import { getDay, listLiveDates } from '../../src/tracking/usageState';
import { launchWithStoredValues } from '../storage/storageDriver';
import { ADDRESSES_BY_URL, getRemainingMs } from './accessOracle';
import { getLocalDate } from './calendarOracle';
import { findRestoredParts } from './scenarioBackup';
import { CHECKPOINT_KEYS, readStoredRows, readStoredUsage, sumDurationsBy, sumNumbers } from './usageOracle';

const MAX_TIMEOUT_COUNT = 5000;
const MAX_COUNTED_GAP_MS = 15_000;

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

/** The inputs of the oracles, and the addresses that the user can see and hear. */
export function takeSnapshot(app) {
    const { preferences, usage, browser, restriction } = app.getState();
    const loadedTabs = browser.tabs.filter(tab => tab.isCommitted);
    const uncoveredTab = loadedTabs.find(tab => tab.id === browser.activeTabId && !tab.error && !restriction);
    const isOnScreen = browser.isBrowserFocused && browser.lifecycleState === 'active';
    return {
        time: app.device.clock.getTime(),
        timeZone: app.device.clock.getTimeZone(),
        preferences,
        usage,
        visibleAddress: isOnScreen ? ADDRESSES_BY_URL[uncoveredTab?.url] : undefined,
        accessibleAddresses: loadedTabs
            .filter(tab => tab === uncoveredTab || tab.isAudible || !tab.pageConfig.isMediaSuspended)
            .map(tab => ADDRESSES_BY_URL[tab.url]),
    };
}

function listAccessibleBlockedAddresses(snapshot) {
    return snapshot.accessibleAddresses.filter(address => getRemainingMs(snapshot, address) === 0);
}

/** The milliseconds that this run has counted for each "date address background": all segments but the loaded ones. */
function getCountedUsage(usage, launchEntries) {
    const { loadedDates, isCheckpointLoaded } = usage;
    const loadedKeys = loadedDates.map(date => `segments:${date}`).concat(isCheckpointLoaded ? CHECKPOINT_KEYS : []);
    const loadedRows = loadedKeys.flatMap(key => readStoredRows(launchEntries, key));
    const rows = listLiveDates(usage)
        .flatMap(date => getDay(usage, date).segments)
        .map(({ date, domain, pathPrefix, background, start, end }) => ({
            date,
            address: domain + (pathPrefix ?? ''),
            background,
            durationMs: end - start,
        }));
    return sumDurationsBy(
        rows.concat(loadedRows.map(row => ({ ...row, durationMs: -row.durationMs }))),
        ({ date, address, background }) => `${date} ${address} ${background}`,
    );
}

/** The differences between two results of `getCountedUsage`. */
function listCharges(earlierUsage, laterUsage) {
    return Object.keys({ ...earlierUsage, ...laterUsage })
        .map(key => {
            const [date, address, background] = key.split(' ');
            const durationMs = (laterUsage[key] ?? 0) - (earlierUsage[key] ?? 0);
            return { date, address, isBackground: background === 'true', durationMs };
        })
        .filter(charge => charge.durationMs !== 0);
}

function recordCharges(monitor, before, after, charges) {
    const isChangeDue = before.preferences.pendingChanges.some(({ effectiveAt }) => effectiveAt <= after.time);
    // Playback that is reported late is charged under the rules of an earlier time than that of `before`.
    const hasSameRules = !monitor.isReportLate && !isChangeDue;
    for (const { date, address, isBackground, durationMs } of charges) {
        monitor.countedMs += durationMs;
        monitor.droppedMs += Math.max(0, -durationMs);
        monitor.backgroundMs += isBackground ? durationMs : 0;
        if (hasSameRules && date === getLocalDate(before.time, before.timeZone)) {
            monitor.overQuotaMs += Math.max(0, durationMs - getRemainingMs(before, address));
        }
    }
}

/** The time between two events for which a page was on screen and was not charged. */
function getFreeMs(monitor, before, after, charges) {
    const gapMs = after.time - before.time;
    if (!before.visibleAddress || gapMs <= 0 || gapMs > MAX_COUNTED_GAP_MS) {
        return 0;
    }
    // An overdue timeout cannot start a block on time, and a blocked page is not charged.
    const isBlockOverdue =
        monitor.isTimeoutOverdue &&
        [before.time, after.time].some(time => getRemainingMs({ ...before, time }, before.visibleAddress) < gapMs);
    return isBlockOverdue
        ? 0
        : gapMs - sumNumbers(charges.map(charge => (charge.isBackground ? 0 : charge.durationMs)));
}

/** Whether `enforcePolicy` finds its inputs unchanged, although a pass would change `state`. */
function isEnforcementMissed(state) {
    const { browser, restriction } = enforcePolicy({ ...state, enforcementInputs: null });
    const result = enforcePolicy(state);
    return !dequal([result.browser, result.restriction], [browser, restriction]);
}

function monitorEvents(app, monitor, launchEntries) {
    let before = takeSnapshot(app);
    let countedUsage = getCountedUsage(before.usage, launchEntries);
    app.services.runtime.store.subscribe(() => {
        const after = takeSnapshot(app);
        const earlierUsage = countedUsage;
        countedUsage = after.usage === before.usage ? countedUsage : getCountedUsage(after.usage, launchEntries);
        const charges = countedUsage === earlierUsage ? [] : listCharges(earlierUsage, countedUsage);
        recordCharges(monitor, before, after, charges);
        monitor.freeMs += getFreeMs(monitor, before, after, charges);
        monitor.accessibleBlockedCount += listAccessibleBlockedAddresses(after).length;
        monitor.missedEnforcementCount += isEnforcementMissed(app.getState()) ? 1 : 0;
        monitor.isTimeoutOverdue = false;
        before = after;
    });
}

function monitorSession({ runtime }, monitor) {
    let wasExceeded = runtime.getState().session.alertedAt !== null;
    runtime.store.subscribe(({ session, preferences, time }, previous) => {
        if (session.startedAt !== previous.session.startedAt) {
            // A session that is read late, or resumed by a late report, may already have had its reminder.
            wasExceeded = session.alertedAt !== null && session.alertedAt !== time;
            Object.assign(monitor, { scrolledScreenCount: 0, isScrollStopDue: false });
        }
        const isExceeded = session.activeSec >= preferences.sessionLimit.minutes * 60;
        monitor.crossingCount += isExceeded && !wasExceeded ? 1 : 0;
        wasExceeded = isExceeded;
    });
}

/** Launches the services with a `monitor` whose figures cover this one run of the app. */
export async function launchMonitoredApp(values, options) {
    const driver = await launchWithStoredValues(values, options);
    const monitor = {
        isStorageWorking: !options.failingReads && !options.areWritesFailing,
        isTimeoutOverdue: false,
        isReportLate: false,
        elapsedMs: 0,
        countedMs: 0,
        droppedMs: 0,
        backgroundMs: 0,
        overQuotaMs: 0,
        freeMs: 0,
        accessibleBlockedCount: 0,
        missedEnforcementCount: 0,
        crossingCount: driver.device.alerts.calls.sounds.length,
        scrolledScreenCount: 0,
        isScrollStopDue: false,
    };
    limitTimeoutCount(driver.device.clock);
    monitorEvents(driver, monitor, new Map(driver.store.entries));
    monitorSession(driver.services, monitor);
    return { ...driver, monitor, launchUsage: readStoredUsage(driver.store.entries) };
}

/** Everything that the invariants need to know about `app` now, which may be later than its last event. */
export function observeApp(app) {
    const snapshot = takeSnapshot(app);
    const { restriction, unreadPreferences } = app.getState();
    const storedUsage = readStoredUsage(app.store.entries);
    const savedMs = sumNumbers(Object.values(storedUsage)) - sumNumbers(Object.values(app.launchUsage));
    return {
        ...app.monitor,
        ...app.getStorageStatus(),
        ...snapshot,
        ...findRestoredParts(app),
        restriction,
        unreadPreferences,
        storedUsage,
        unsavedMs: app.monitor.countedMs - savedMs,
        keysWrittenUnread: [...app.store.calls.keysWrittenUnread],
        accessibleBlockedCount: app.monitor.accessibleBlockedCount + listAccessibleBlockedAddresses(snapshot).length,
        soundCount: app.device.alerts.calls.sounds.length,
        lifecycleState: app.device.lifecycle.getState(),
        backupStatus: app.services.backup.store.getState(),
        storedFormatVersion: app.getStoredValue('formatVersion'),
    };
}
