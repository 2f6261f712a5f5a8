import { getChangeTiming } from '../../src/tracking/strictMode';
import { createWorkHours } from '../../test/factories';
import { startServices } from '../../test/serviceDriver';

const BEDTIME = { enabled: true, startMinute: 1380, endMinute: 420, weekdays: [0, 1, 2, 3, 4, 5, 6] };
const AGGREGATE_LIMIT = {
    id: 'aggregate',
    enabled: true,
    dailyMinutes: 30,
    weekendMinutes: null,
    override: null,
    quotaExtension: null,
};
const ALL_RULES = {
    settings: {
        isStrictModeEnabled: true,
        isInterstitialEnabled: true,
        isWorkHoursBlockEnabled: true,
        scrollThresholdScreenCount: 20,
    },
    nightlyBlockSchedule: BEDTIME,
    workHours: createWorkHours(),
    aggregateLimit: AGGREGATE_LIMIT,
    domainLimits: [{ domain: 'x.com', dailyMinutes: 30 }],
    distractingDomains: ['x.com'],
    allowlist: ['x.com/i/chat'],
};
const TODAY_ONLY_RAISE = { dailyMinutes: 60, endsAt: Date.parse('2027-03-11T00:00Z') };
const END_OF_STRICT_MODE = { rule: 'isStrictModeEnabled', value: false };

it.each([
    ['deferred', { rule: 'isInterstitialEnabled', value: false }],
    ['deferred', { rule: 'isWorkHoursBlockEnabled', value: false }],
    ['deferred', { rule: 'scrollThresholdScreenCount', value: 40 }],
    ['deferred', { rule: 'scrollThresholdScreenCount', value: null }],
    ['immediate', { rule: 'scrollThresholdScreenCount', value: 10 }],
    ['deferred', { rule: 'distractingDomains', pattern: 'x.com', isListed: false }],
    ['immediate', { rule: 'distractingDomains', pattern: 'reddit.com', isListed: true }],
    ['deferred', { rule: 'allowlist', pattern: 'x.com/home', isListed: true }],
    ['immediate', { rule: 'allowlist', pattern: 'x.com/i/chat', isListed: false }],
    ['deferred', { rule: 'aggregateLimit', limit: { ...AGGREGATE_LIMIT, dailyMinutes: 10, weekendMinutes: 31 } }],
    ['deferred', { rule: 'aggregateLimit', limit: { ...AGGREGATE_LIMIT, enabled: false } }],
    ['deferred', { rule: 'aggregateLimit', limit: { ...AGGREGATE_LIMIT, override: TODAY_ONLY_RAISE } }],
    ['immediate', { rule: 'aggregateLimit', limit: { ...AGGREGATE_LIMIT, weekendMinutes: 29 } }],
    ['deferred', { rule: 'nightlyBlockSchedule', schedule: { ...BEDTIME, startMinute: 1260, endMinute: 419 } }],
    ['deferred', { rule: 'nightlyBlockSchedule', schedule: { ...BEDTIME, weekdays: [0, 1, 2, 3, 4] } }],
    ['immediate', { rule: 'nightlyBlockSchedule', schedule: { ...BEDTIME, startMinute: 1320 } }],
    ['unchanged', { rule: 'nightlyBlockSchedule', schedule: BEDTIME }],
    ['deferred', { rule: 'workHours', schedule: createWorkHours({ enabled: false }) }],
    ['immediate', { rule: 'workHours', schedule: createWorkHours({ endMinute: 1080 }) }],
])('in strict mode the timing is %s for %j', async (expectedKind, change) => {
    const app = await startServices(ALL_RULES);

    expect(getChangeTiming(app.getState(), change).kind).toBe(expectedKind);
});

it('does not protect work hours that block nothing', async () => {
    const app = await startServices({ ...ALL_RULES, settings: { isStrictModeEnabled: true } });

    app.services.rules.requestChange({ rule: 'workHours', schedule: createWorkHours({ enabled: false }) });

    expect(app.getState().preferences.workHours.enabled).toBe(false);
});

it.each([
    ['2027-03-10T22:50Z', {}, '2027-03-11T07:00Z'],
    ['2027-03-10T23:30Z', {}, '2027-03-11T07:00Z'],
    ['2027-03-10T22:50Z', { startMinute: 60 }, '2027-03-11T07:00Z'],
    ['2027-03-10T20:00Z', { startMinute: 1260, endMinute: 1380 }, '2027-03-11T00:00Z'],
    ['2027-03-10T22:50Z', { weekdays: [5] }, '2027-03-11T00:00Z'],
    ['2027-03-11T01:00Z', {}, '2027-03-12T07:00Z'],
    ['2027-03-11T01:00Z', { weekdays: [3] }, '2027-03-12T00:00Z'],
])('a change at %s with the bedtime fields %j applies at %s', async (time, fields, expectedTime) => {
    const app = await startServices({ ...ALL_RULES, time, nightlyBlockSchedule: { ...BEDTIME, ...fields } });

    app.services.rules.requestChange(END_OF_STRICT_MODE);

    expect(app.getPendingChanges()).toMatchObject([{ effectiveAt: Date.parse(expectedTime) }]);
});

it('does not extend effectiveAt through work hours that adjoin bedtime', async () => {
    const app = await startServices({ ...ALL_RULES, workHours: createWorkHours({ startMinute: 420 }) });

    app.services.rules.requestChange(END_OF_STRICT_MODE);

    expect(app.getPendingChanges()).toMatchObject([{ effectiveAt: Date.parse('2027-03-11T07:00Z') }]);
});

it.each([
    ['2027-03-09T07:00Z', '2027-03-11T07:00Z'],
    ['2027-03-09T06:59Z', '2027-03-10T07:00Z'],
])('with the clock set back to %s, a change due at 07:00 on 11 March applies at %s', async (time, expectedTime) => {
    const app = await startServices(ALL_RULES);
    app.services.rules.requestChange(END_OF_STRICT_MODE);

    const restartedApp = await app.restartServices({ time });

    expect(restartedApp.getPendingChanges()).toMatchObject([{ effectiveAt: Date.parse(expectedTime) }]);
});

it.each([
    ['2027-03-11T06:59:59Z', true],
    ['2027-03-11T07:00:00Z', false],
])('at %s, a bedtime that was switched off at 22:50 has enabled %s', async (time, isExpected) => {
    const startTime = Date.parse('2027-03-10T22:50Z');
    const app = await startServices({ ...ALL_RULES, time: startTime });
    app.services.rules.requestChange({ rule: 'nightlyBlockSchedule', schedule: { ...BEDTIME, enabled: false } });

    app.advanceClock(Date.parse(time) - startTime);

    expect(app.getState().preferences.nightlyBlockSchedule.enabled).toBe(isExpected);
});

it('replaces a rule’s pending change with a later one', async () => {
    const app = await startServices(ALL_RULES);
    app.editLimit('x.com', { dailyMinutes: 45 });

    app.editLimit('x.com', { dailyMinutes: 60 });

    expect(app.getPendingChanges()).toMatchObject([{ change: { limit: { dailyMinutes: 60 } } }]);
});

describe('saving an unchanged form', () => {
    it('keeps a pending deletion', async () => {
        const app = await startServices(ALL_RULES);
        app.services.limits.deleteLimit(app.getLimit('x.com'));

        app.editLimit('x.com', {});

        expect(app.getPendingChanges()).toMatchObject([{ change: { limit: null } }]);
    });

    it('keeps a raise from before strict mode', async () => {
        const app = await startServices({ domainLimits: [{ domain: 'x.com', dailyMinutes: 15 }] });
        app.editLimit('x.com', { dailyMinutes: 60, isTodayOnly: true });
        app.services.rules.requestChange({ rule: 'isStrictModeEnabled', value: true });
        const { preferences } = app.getState();

        app.editLimit('x.com', {});

        expect(app.getState().preferences).toBe(preferences);
    });
});

it('drops a "Today only" raise, and keeps the daily minutes, when the limit is switched off', async () => {
    const app = await startServices({ domainLimits: [{ domain: 'x.com', dailyMinutes: 2 }] });
    app.editLimit('x.com', { dailyMinutes: 60, isTodayOnly: true });

    app.editLimit('x.com', { enabled: false });

    expect(app.getLimit('x.com')).toMatchObject({ enabled: false, dailyMinutes: 2, override: null });
});
