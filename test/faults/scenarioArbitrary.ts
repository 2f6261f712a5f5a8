import fc from 'fast-check';

const HOUR_MS = 3_600_000;

const host = fc.constantFrom('example.com', 'news.example.com', 'video.example', 'notexample.com');
const listIndex = fc.nat(3);
const minutes = fc.integer({ min: 1, max: 3 });
const failingReads = fc.constantFrom(
    null,
    /checkpoint/,
    /totals/,
    /segments/,
    /settings|Limit/,
    /tabs|visitedPages/,
    /^(?!formatVersion)/,
    /./,
);

function defineAction(weight, type, fields = {}) {
    return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }, { noNullPrototype: true }) };
}

/** Each `type` names a function of scenarioActions.ts, except `restartApp`, which the runner performs. */
const action = fc.oneof(
    defineAction(4, 'advanceTime', { durationMs: fc.integer({ min: 1, max: 6000 }) }),
    defineAction(8, 'advanceWithLateTicks', { tickCount: fc.integer({ min: 2, max: 6 }) }),
    defineAction(4, 'submitAddress', { host }),
    defineAction(1, 'followLink', { host }),
    defineAction(1, 'commitRedirect', { host }),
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
    defineAction(1, 'addLimit', { host, minutes }),
    defineAction(2, 'editLimit', {
        listIndex,
        minutes,
        enabled: fc.constantFrom(true, true, false),
        isTodayOnly: fc.boolean(),
    }),
    defineAction(1, 'deleteLimit', { listIndex }),
    defineAction(1, 'setStrictMode', { isEnabled: fc.boolean() }),
    defineAction(2, 'editSessionLimit', { successiveMinutes: fc.constantFrom([1], [2], [3, 1]) }),
    defineAction(1, 'setDistracting', { host, isDistracting: fc.boolean() }),
    defineAction(1, 'toggleSetting', { field: fc.constantFrom('backgroundPlay', 'isInterstitialEnabled') }),
    defineAction(2, 'continueToSite'),
    defineAction(1, 'leaveRestrictedSite'),
    defineAction(1, 'changeClock', {
        offsetMs: fc.constantFrom(-3000, -HOUR_MS, -24 * HOUR_MS, 20_000, 3 * HOUR_MS, 24 * HOUR_MS),
    }),
    defineAction(1, 'changeTimeZone', {
        timeZone: fc.constantFrom('UTC', 'America/New_York', 'Asia/Kathmandu', 'Pacific/Kiritimati'),
    }),
    defineAction(2, 'setStorageFailures', { failingReads, areWritesFailing: fc.boolean() }),
    defineAction(1, 'pauseStorage'),
    defineAction(2, 'restoreStorage'),
    defineAction(1, 'restartApp', { failingReads: fc.constant(null) }),
    defineAction(1, 'restartApp', { failingReads }),
);

/** A launch on stored data, a first page load, and a sequence of actions. */
export const scenarioArbitrary = fc.record({
    time: fc.constantFrom('2027-03-10T10:00:00Z', '2027-03-10T16:29:30Z', '2027-03-10T23:59:00Z'),
    settings: fc.record({
        backgroundPlay: fc.constantFrom(true, true, false),
        isInterstitialEnabled: fc.boolean(),
        isStrictModeEnabled: fc.boolean(),
    }),
    failingReads: fc.oneof(fc.constant(null), fc.constant(null), failingReads),
    firstHost: host,
    actions: fc.array(action, { maxLength: 20, size: 'max' }),
});
