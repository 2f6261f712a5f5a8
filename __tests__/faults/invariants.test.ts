import { getDay } from '../../src/tracking/usageState';
import { dequal } from 'dequal';
import fc from 'fast-check';
import {
    ADDRESSES_BY_URL,
    getQuotaRemainingMs,
    getRemainingMs,
    isDistracting,
    isInBlockWindow,
    listLimits,
} from '../../test/faults/accessOracle';
import { getEffectiveTime, getLocalDate } from '../../test/faults/calendarOracle';
import { UNEDITED_DOMAIN } from '../../test/faults/initialValues';
import { runScenario } from '../../test/faults/runScenario';
import { scenarioArbitrary } from '../../test/faults/scenarioArbitrary';
import { getPreferencesAt, listEarlyRelaxations } from '../../test/faults/strictModeOracle';
import { getRunParameters } from '../../test/runParameters';

const DEFAULT_RUN_COUNT = 550;
const RUN_PARAMETERS = getRunParameters(DEFAULT_RUN_COUNT);
const MAX_UNSAVED_MS = 5000;

/** The steps of each scenario. All tests share this one run. */
const runs = [];

jest.setTimeout(600_000);

// Fails if a scenario throws, recurses or schedules timeouts without end.
beforeAll(() => {
    const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
        runs.push(await runScenario(scenario));
    });
    return fc.assert(property, RUN_PARAMETERS);
});

/** Fails with the shortest scenario found that has a step for which `isViolation` holds. */
async function expectNoStep(isViolation) {
    const violatingRuns = runs.filter(steps => steps.some(isViolation));
    if (violatingRuns.length > 0) {
        const isValid = async scenario => !(await runScenario(scenario)).some(isViolation);
        await fc.assert(fc.asyncProperty(scenarioArbitrary, isValid), RUN_PARAMETERS);
    }
    expect(violatingRuns).toHaveLength(0);
}

const isStorageWorking = ({ before, after }) => before.isStorageWorking && after.isStorageWorking;
const isStrict = ({ preferences }) => preferences.settings.isStrictModeEnabled;
const listEffectiveTimes = ({ preferences }) => preferences.pendingChanges.map(({ effectiveAt }) => effectiveAt);

/** The pending changes that the user requested in a step. */
function listNewPendingChanges({ isRestart, before, after }) {
    const isLoad = isRestart || before.unreadPreferences.includes('pendingChanges');
    const earlierChanges = before.preferences.pendingChanges.map(({ change }) => change);
    return isLoad ? [] : after.preferences.pendingChanges.filter(({ change }) => !earlierChanges.includes(change));
}

/** Whether the rules offer "5 more minutes" for `address`. */
function canExtendQuota(observation, address) {
    const limits = listLimits(observation.preferences, address);
    const exhaustedLimits = limits.filter(limit => getQuotaRemainingMs(observation, limit) === 0);
    const isOnlyBlock = exhaustedLimits.length === 1 && !isInBlockWindow(observation, address);
    return isOnlyBlock && !exhaustedLimits[0].quotaExtension && !isStrict(observation);
}

describe('in any sequence of actions and faults', () => {
    it('counted time never exceeds elapsed time', async () => {
        await expectNoStep(({ after }) => after.countedMs > after.elapsedMs);
    });

    it('no counted time is stored twice', async () => {
        await expectNoStep(({ after }) => after.unsavedMs < 0);
    });

    it('no counted time is dropped from memory', async () => {
        await expectNoStep(({ after }) => after.droppedMs > 0);
    });

    it('a page is charged for exactly the time that it is on screen', async () => {
        await expectNoStep(({ after }) => after.freeMs !== 0);
    });

    it('no blocked page is visible or audible', async () => {
        await expectNoStep(({ after }) => after.accessibleBlockedCount > 0);
    });

    it('enforcement is skipped only when it would change nothing', async () => {
        await expectNoStep(({ after }) => after.missedEnforcementCount > 0);
    });

    it('no blocked page is charged', async () => {
        await expectNoStep(({ after }) => after.overQuotaMs > 0);
    });

    it('Blocked covers only a page that a rule blocks', async () => {
        await expectNoStep(
            ({ after }) =>
                after.restriction?.kind === 'blocked' &&
                getRemainingMs(after, ADDRESSES_BY_URL[after.restriction.url]) > 0,
        );
    });

    it('no distracting page is visible while a scroll stop is due', async () => {
        await expectNoStep(
            ({ after: { isScrollStopDue, preferences, visibleAddress = '' } }) =>
                isScrollStopDue &&
                preferences.settings.scrollThresholdScreenCount !== null &&
                isDistracting(preferences, visibleAddress),
        );
    });

    it('"5 more minutes" unblocks a page exactly when the rules offer it', async () => {
        await expectNoStep(step => {
            const { action, before, after } = step;
            const address = before.restriction?.kind === 'blocked' && ADDRESSES_BY_URL[before.restriction.url];
            const isRequested = action.type === 'extendQuota' && address && isStorageWorking(step);
            return isRequested && canExtendQuota(before, address) === (getRemainingMs(after, address) === 0);
        });
    });

    it('in strict mode no control gives more time before effectiveAt', async () => {
        await expectNoStep(step => {
            const { action, isRestart, before, after } = step;
            // A value that loads late, or that a restart finds unsaved, replaces the one in memory.
            const isSameData = isRestart
                ? isStorageWorking(step)
                : before.unreadPreferences === after.unreadPreferences;
            const isProtected = isStrict(before) && isSameData && action.type !== 'changeClock';
            return isProtected && listEarlyRelaxations(before, after, isRestart ? MAX_UNSAVED_MS : 0).length > 0;
        });
    });

    it('a deferred change waits for midnight or the end of that night’s bedtime', async () => {
        await expectNoStep(step =>
            listNewPendingChanges(step).some(({ effectiveAt }) => effectiveAt !== getEffectiveTime(step.after)),
        );
    });

    it('no change is pending after its effectiveAt while storage works', async () => {
        await expectNoStep(
            ({ after }) => after.isStorageWorking && Math.min(...listEffectiveTimes(after)) <= after.time,
        );
    });

    it('a change of time zone alters no rule and no effectiveAt', async () => {
        await expectNoStep(
            ({ action, before, after }) =>
                action.type === 'changeTimeZone' && !dequal(before.preferences, after.preferences),
        );
    });

    it('a limit keeps its pending change through a migration and any failure', async () => {
        const hasRaisedLimit = ({ preferences }) =>
            getPreferencesAt(preferences, Infinity).domainLimits.some(
                limit => limit.domain === UNEDITED_DOMAIN && limit.dailyMinutes === 45,
            );

        await expectNoStep(({ after }) => after.unreadPreferences.length === 0 && !hasRaisedLimit(after));
    });

    it('no stored value becomes malformed', async () => {
        await expectNoStep(({ after }) => after.malformedKeys.length > 0);
    });

    it('the reminder fires once per crossing of the session limit', async () => {
        await expectNoStep(({ after }) => after.soundCount !== after.crossingCount);
    });

    it('a restart loses at most 5 s while storage works', async () => {
        await expectNoStep(({ after }) => after.isStorageWorking && after.unsavedMs > MAX_UNSAVED_MS);
    });

    it('a restart right after backgrounding loses nothing while storage works', async () => {
        await expectNoStep(({ action, before, after }) => {
            const isBackgrounding = action.lifecycleState === 'background' && before.lifecycleState !== 'background';
            return isBackgrounding && after.isStorageWorking && after.unsavedMs > 0;
        });
    });

    it('every rule survives a restart while storage works', async () => {
        await expectNoStep(
            step =>
                step.isRestart &&
                step.action.type !== 'restoreDaysAndRestart' &&
                isStorageWorking(step) &&
                !dequal(step.before.preferences, step.after.preferences),
        );
    });

    it('usage on disk survives any failure', async () => {
        await expectNoStep(
            ({ action, before, after }) =>
                !['clearUsageAndRestart', 'restoreDaysAndRestart'].includes(action.type) &&
                Object.entries(before.storedUsage).some(
                    ([row, durationMs]) => (after.storedUsage[row] ?? 0) < durationMs,
                ),
        );
    });

    it('a restore is on disk whole or not at all', async () => {
        await expectNoStep(({ before, after }) => {
            const { hasStoredDay, hasStoredBookmark, hasStoredSettings, isStrictModeStored } = after;
            const shouldHaveSettings = hasStoredBookmark && !isStrictModeStored;
            const isPartial = hasStoredDay !== hasStoredBookmark || hasStoredSettings !== shouldHaveSettings;
            // After the first restore, other actions can delete its day or end strict mode.
            return !before.hasStoredBookmark && isPartial;
        });
    });

    it('a restore is in memory exactly when it is on disk', async () => {
        await expectNoStep(
            ({ after }) =>
                !after.isReadFailing &&
                (after.hasLiveBookmark !== after.hasStoredBookmark ||
                    after.hasLiveSettings !== after.hasStoredSettings),
        );
    });

    it('no stored key is overwritten before it has been read', async () => {
        await expectNoStep(({ after }) => after.keysWrittenUnread.length > 0);
    });

    it('no failure is reported while storage works', async () => {
        await expectNoStep(({ after }) => after.isStorageWorking && (after.isReadFailing || after.isWriteFailing));
    });
});

describe('the generated scenarios', () => {
    const isBlockedBy =
        reason =>
        ({ after }) =>
            after.restriction?.reason === reason;
    const getDate = ({ time, timeZone }) => getLocalDate(time, timeZone);

    it.each([
        ['an exhausted quota', 50, isBlockedBy('quota')],
        ['bedtime', 25, isBlockedBy('nightlyBlockSchedule')],
        ['blocking work hours', 5, isBlockedBy('workHours')],
        ['focus', 5, isBlockedBy('manualBlock')],
        ['a break', 10, isBlockedBy('reminderBlock')],
        ['an exhausted aggregate limit', 5, ({ after }) => after.restriction?.limitId === 'aggregate'],
        ['a blocked section', 3, ({ after }) => after.restriction?.pattern.includes('/')],
        ['a lifted block', 10, ({ after }) => after.restriction?.kind === 'blockEnded'],
        ['an interstitial', 25, ({ after }) => after.restriction?.kind === 'interstitial'],
        ['a scroll stop', 10, ({ after }) => after.restriction?.kind === 'scrollInterstitial'],
        [
            'audio behind another page',
            10,
            ({ after }) => getDay(after.usage, getDate(after)).totals.some(total => total.concurrentPlaybackSeconds),
        ],
        ['a reminder', 50, ({ after }) => after.soundCount > 0],
        ['a second reminder', 5, ({ after }) => after.soundCount > 1],
        ['background playback', 20, ({ after }) => after.backgroundMs > 0],
        [
            'playback reported after a freeze',
            5,
            ({ action, before, after }) =>
                action.type === 'freezeInBackground' && after.backgroundMs - before.backgroundMs > 15_000,
        ],
        ['a today-only raise', 5, ({ after }) => after.preferences.domainLimits.some(limit => limit.override)],
        ['"5 more minutes"', 5, ({ after }) => after.preferences.domainLimits.some(limit => limit.quotaExtension)],
        ['a change deferred by strict mode', 50, step => listNewPendingChanges(step).length > 0],
        ['a date change', 50, ({ before, after }) => getDate(before) !== getDate(after)],
        ['a delayed migration', 10, ({ before, after }) => before.storedFormatVersion < after.storedFormatVersion],
        ['a restore', 25, ({ after }) => after.hasStoredSettings],
        ['a restore in strict mode', 25, ({ after }) => after.hasStoredDay && !after.hasStoredSettings],
        ['a restore in flight', 10, ({ after }) => after.backupStatus.kind === 'restoring'],
        ['a failed restore', 10, ({ after }) => after.backupStatus.reason === 'storeWriteFailure'],
        ['a failed read', 50, ({ after }) => after.isReadFailing],
        ['a failed write', 25, ({ after }) => after.isWriteFailing],
        ['a recovered read', 50, ({ before, after }) => before.isReadFailing && !after.isReadFailing],
        [
            'a restart with unsaved time',
            5,
            ({ action, before }) => action.type === 'restartApp' && before.unsavedMs > 0,
        ],
    ])('reach %s at least %i times', (_name, minimumCount, isMatchingStep) => {
        const matchCount = runs.filter(steps => steps.some(isMatchingStep)).length;

        expect(matchCount).toBeGreaterThanOrEqual(Math.floor((minimumCount * runs.length) / DEFAULT_RUN_COUNT));
    });
});
