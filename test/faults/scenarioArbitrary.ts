import fc from 'fast-check';
import { ADDRESSES_BY_URL } from './accessOracle';

const HOUR_MS = 3_600_000;

const createRecord = fields => fc.record(fields, { noNullPrototype: true });

const isMostlyTrue = fc.constantFrom(true, true, false);
const isRarelyTrue = fc.constantFrom(false, false, false, false, true);
const url = fc.constantFrom(...Object.keys(ADDRESSES_BY_URL));
const pattern = fc.constantFrom(
    'example.com',
    'news.example.com',
    'example.com/feed',
    'example.com/help',
    'notexample.com',
    'youtube.com',
    'youtube.com/shorts',
    'music.youtube.com',
);
const listIndex = fc.nat(3);
const minutes = fc.integer({ min: 1, max: 3 });
const edit = createRecord({
    dailyMinutes: minutes,
    weekendMinutes: fc.option(minutes, { freq: 2 }),
    enabled: isMostlyTrue,
    isTodayOnly: fc.boolean(),
});
const scrollThreshold = fc.constantFrom(10, 10, 20, null);
const scheduleChange = createRecord({
    rule: fc.constantFrom('nightlyBlockSchedule', 'workHours'),
    schedule: createRecord({
        enabled: isMostlyTrue,
        startMinute: fc.constantFrom(0, 60, 660, 1320, 1380),
        endMinute: fc.constantFrom(360, 420, 1020),
        weekdays: fc.constantFrom([0, 1, 2, 3, 4, 5, 6], [1, 2, 3, 4, 5], [2, 6]),
    }),
});
const switchChange = createRecord({
    rule: fc.constantFrom('isStrictModeEnabled', 'isInterstitialEnabled', 'isWorkHoursBlockEnabled'),
    value: fc.boolean(),
});
const scrollThresholdChange = createRecord({ rule: fc.constant('scrollThresholdScreenCount'), value: scrollThreshold });
const failingReads = fc.constantFrom(
    null,
    /checkpoint/,
    /totals/,
    /segments/,
    /settings|Limit/,
    /domainLimits|allowlist/,
    /pendingChanges|temporaryBlocks/,
    /nightlyBlockSchedule|workHours|distractingDomains/,
    /tabs|visitedPages|^session$|retention/,
    /^(?!formatVersion)/,
    /./,
);
const writeFault = fc.constantFrom(null, null, 'failure', 'pause');

function defineAction(weight, type, fields = {}) {
    return { weight, arbitrary: createRecord({ type: fc.constant(type), ...fields }) };
}

/** Each `type` names a function of scenarioActions.ts or runScenario.ts. */
const action = fc.oneof(
    defineAction(6, 'advanceTime', { durationMs: fc.integer({ min: 1, max: 6000 }) }),
    defineAction(12, 'advanceWithLateTicks', { tickCount: fc.integer({ min: 2, max: 6 }) }),
    defineAction(7, 'submitAddress', { url }),
    defineAction(1, 'followLink', { url }),
    defineAction(1, 'commitRedirect', { url }),
    defineAction(1, 'failPage', { isCrash: fc.boolean() }),
    defineAction(1, 'openTab'),
    defineAction(1, 'selectTab', { listIndex }),
    defineAction(1, 'closeTab', { listIndex }),
    defineAction(1, 'leaveBrowserScreen'),
    defineAction(2, 'leaveApp', { lifecycleState: fc.constantFrom('background', 'inactive') }),
    defineAction(2, 'showBrowserScreen'),
    defineAction(2, 'freezeInBackground', {
        durationMs: fc.constantFrom(4000, 16_000, 180_000, 2 * HOUR_MS),
        playedFraction: fc.constantFrom(1, 0.5, 0),
        isPlaybackStarted: fc.boolean(),
        isEndedByUser: fc.boolean(),
    }),
    defineAction(1, 'startPlayback'),
    defineAction(2, 'startBackgroundPlayback'),
    defineAction(1, 'stopPlayback'),
    defineAction(2, 'playBehindNewTab', { url }),
    defineAction(7, 'scrollPage', { screenCount: fc.constantFrom(5, 10, 20), isVideo: fc.boolean() }),
    defineAction(1, 'addLimit', { pattern, minutes }),
    defineAction(3, 'editLimit', { listIndex, edit, pattern: fc.oneof(fc.constant(null), fc.constant(null), pattern) }),
    defineAction(1, 'deleteLimit', { listIndex }),
    defineAction(1, 'editAggregateLimit', { edit }),
    defineAction(3, 'setPatternListed', {
        rule: fc.constantFrom('distractingDomains', 'allowlist'),
        pattern,
        isListed: isMostlyTrue,
    }),
    defineAction(5, 'requestChange', { change: fc.oneof(switchChange, scheduleChange, scrollThresholdChange) }),
    defineAction(1, 'cancelChange', { listIndex }),
    defineAction(1, 'pressUndo'),
    defineAction(1, 'startFocus', { minutes: fc.constantFrom(25, 120) }),
    defineAction(1, 'startBreak'),
    defineAction(1, 'endTemporaryBlock', { source: fc.constantFrom('manualBlock', 'reminderBlock') }),
    defineAction(4, 'extendQuota'),
    defineAction(2, 'editSessionLimit', { successiveMinutes: fc.constantFrom([1], [2], [3, 1]) }),
    defineAction(1, 'setBackgroundPlay', { backgroundPlay: fc.boolean() }),
    defineAction(2, 'continueToSite'),
    defineAction(1, 'leaveRestrictedSite'),
    defineAction(1, 'changeClock', {
        offsetMs: fc.constantFrom(-3000, -HOUR_MS, -24 * HOUR_MS, 20_000, 3 * HOUR_MS, 24 * HOUR_MS),
    }),
    defineAction(2, 'changeTimeZone', {
        timeZone: fc.constantFrom(
            'UTC',
            'America/New_York',
            'Asia/Kathmandu',
            'Pacific/Kiritimati',
            'Pacific/Pago_Pago',
        ),
    }),
    defineAction(2, 'setStorageFailures', { failingReads, areWritesFailing: fc.boolean() }),
    defineAction(1, 'pauseStorage'),
    defineAction(2, 'restoreStorage'),
    defineAction(2, 'restartApp'),
    defineAction(1, 'restartApp', { failingReads, areWritesFailing: isRarelyTrue }),
    defineAction(1, 'clearUsageAndRestart'),
    defineAction(2, 'restoreBackup', { writeFault }),
    defineAction(1, 'restoreDaysAndRestart', { writeFault }),
);

/** A launch on stored data, a first page load, and a sequence of actions. */
export const scenarioArbitrary = createRecord({
    // Just before work hours, bedtime, a Friday's midnight, and the end of bedtime on New York's daylight-saving day.
    time: fc.constantFrom(
        '2027-03-10T10:00:00Z',
        '2027-03-10T10:59:57Z',
        '2027-03-10T22:59:30Z',
        '2027-03-12T23:59:00Z',
        '2027-03-14T06:59:30Z',
    ),
    formatVersion: fc.constantFrom(2, 2, 2, 1),
    settings: createRecord({
        backgroundPlay: isMostlyTrue,
        isInterstitialEnabled: isRarelyTrue,
        isStrictModeEnabled: fc.boolean(),
        isWorkHoursBlockEnabled: fc.boolean(),
        scrollThresholdScreenCount: scrollThreshold,
    }),
    isBedtimeEnabled: fc.boolean(),
    isAggregateLimitEnabled: fc.boolean(),
    failingReads: fc.oneof(fc.constant(null), fc.constant(null), fc.constant(null), failingReads),
    areWritesFailing: isRarelyTrue,
    firstUrl: url,
    actions: fc.array(action, { maxLength: 30, size: 'max' }),
});
