import { startBrowsing, startServices } from '../../test/serviceDriver';

const STRICT_MODE = {
    time: '2027-03-10T23:50Z',
    settings: { isStrictModeEnabled: true },
    domainLimits: [{ domain: 'x.com', dailyMinutes: 2 }],
};
const UNTIL_MIDNIGHT_MS = 600_000;
const UNCHANGED_LIMITS = [{ dailyMinutes: 2, enabled: true }];

const isStrictModeEnabled = app => app.getState().preferences.settings.isStrictModeEnabled;

describe('a more restrictive change in strict mode', () => {
    it('applies a lowered limit at once', async () => {
        const app = await startBrowsing('x.com', 60_000, STRICT_MODE);

        app.editLimit('x.com', { dailyMinutes: 1 });

        expect(app.getRestriction().kind).toBe('blocked');
    });

    it('applies a new limit at once', async () => {
        const app = await startBrowsing('example.org', 60_000, STRICT_MODE);

        app.services.limits.addLimit('example.org', 1);

        expect(app.getRestriction().kind).toBe('blocked');
    });

    it('enables a disabled limit at once', async () => {
        const domainLimits = [{ domain: 'x.com', dailyMinutes: 1, enabled: false }];
        const app = await startBrowsing('x.com', 60_000, { ...STRICT_MODE, domainLimits });

        app.editLimit('x.com', { enabled: true });

        expect(app.getRestriction().kind).toBe('blocked');
    });

    it('discards a pending raise', async () => {
        const app = await startServices(STRICT_MODE);
        app.editLimit('x.com', { dailyMinutes: 30 });

        app.editLimit('x.com', { dailyMinutes: 1 });
        app.advanceClock(UNTIL_MIDNIGHT_MS);

        expect(app.getLimits()).toMatchObject([{ dailyMinutes: 1 }]);
    });
});

it('strict mode defers the whole of an edit that lowers and disables a limit', async () => {
    const app = await startServices(STRICT_MODE);

    app.editLimit('x.com', { dailyMinutes: 1, enabled: false });

    expect(app.getLimits()).toMatchObject(UNCHANGED_LIMITS);
});

it('strict mode defers a raise of the weekday minutes on a Saturday', async () => {
    const domainLimits = [{ domain: 'x.com', dailyMinutes: 2, weekendMinutes: 60 }];
    const app = await startServices({ ...STRICT_MODE, domainLimits, time: '2027-03-13T10:00Z' });

    app.editLimit('x.com', { dailyMinutes: 30 });

    expect(app.getLimits()).toMatchObject(UNCHANGED_LIMITS);
});

describe.each([
    ['raising', app => app.editLimit('x.com', { dailyMinutes: 30 }), [{ dailyMinutes: 30 }]],
    ['disabling', app => app.editLimit('x.com', { enabled: false }), [{ enabled: false }]],
    ['deleting', app => app.services.limits.deleteLimit(app.getLimit('x.com')), []],
])('%s a limit in strict mode', (_, relaxLimit, expectedLimits) => {
    it('leaves the site blocked', async () => {
        const app = await startBrowsing('x.com', 120_000, STRICT_MODE);

        relaxLimit(app);

        expect(app.getRestriction().kind).toBe('blocked');
    });

    it('is pending until midnight', async () => {
        const app = await startServices(STRICT_MODE);
        relaxLimit(app);

        app.advanceClock(UNTIL_MIDNIGHT_MS - 1);

        expect(app.getLimits()).toMatchObject(UNCHANGED_LIMITS);
        expect(app.getPendingChanges()).toHaveLength(1);
    });

    it('takes effect at midnight', async () => {
        const app = await startServices(STRICT_MODE);
        relaxLimit(app);

        app.advanceClock(UNTIL_MIDNIGHT_MS);

        expect(app.getLimits()).toMatchObject(expectedLimits);
    });

    it('can be canceled', async () => {
        const app = await startServices(STRICT_MODE);
        relaxLimit(app);

        app.services.rules.cancelChange(app.getPendingChanges()[0].change);
        app.advanceClock(UNTIL_MIDNIGHT_MS);

        expect(app.getLimits()).toMatchObject(UNCHANGED_LIMITS);
    });

    it('does not take effect on a restart before midnight', async () => {
        const app = await startServices(STRICT_MODE);
        relaxLimit(app);

        const restartedApp = await app.restartServices();

        expect(restartedApp.getLimits()).toMatchObject(UNCHANGED_LIMITS);
    });

    it('takes effect on a restart after midnight', async () => {
        const app = await startServices(STRICT_MODE);
        relaxLimit(app);

        const restartedApp = await app.restartServices({ time: '2027-03-14T08:00Z' });

        expect(restartedApp.getLimits()).toMatchObject(expectedLimits);
    });

    it('takes effect at the next midnight after the date is set back a year', async () => {
        const app = await startServices(STRICT_MODE);
        relaxLimit(app);

        const restartedApp = await app.restartServices({ time: '2026-03-10T23:50Z' });
        restartedApp.advanceClock(UNTIL_MIDNIGHT_MS);

        expect(restartedApp.getLimits()).toMatchObject(expectedLimits);
    });
});

describe('other edits of an exhausted limit in strict mode', () => {
    it('does not unblock on a "Today only" raise', async () => {
        const app = await startBrowsing('x.com', 120_000, STRICT_MODE);

        app.editLimit('x.com', { dailyMinutes: 30, isTodayOnly: true });

        expect(app.getRestriction().kind).toBe('blocked');
    });

    it('does not unblock on a change of domain', async () => {
        const app = await startBrowsing('x.com', 120_000, STRICT_MODE);
        const edit = { dailyMinutes: 2, weekendMinutes: null, enabled: true, isTodayOnly: false };

        app.services.limits.updateLimit(app.getLimit('x.com'), 'example.org', edit);

        expect(app.getRestriction().kind).toBe('blocked');
    });
});

describe('leaving strict mode', () => {
    async function startWithExitRequest() {
        const app = await startServices(STRICT_MODE);
        app.services.rules.requestChange({ rule: 'isStrictModeEnabled', value: false });
        return app;
    }

    it.each([
        [UNTIL_MIDNIGHT_MS - 1, true],
        [UNTIL_MIDNIGHT_MS, false],
    ])('%d ms after 23:50, isStrictModeEnabled is %s', async (durationMs, isExpected) => {
        const app = await startWithExitRequest();

        app.advanceClock(durationMs);

        expect(isStrictModeEnabled(app)).toBe(isExpected);
    });

    it.each([
        ['2027-03-10T23:59Z', true],
        ['2027-03-11T00:00Z', false],
    ])('after a restart at %s, isStrictModeEnabled is %s', async (time, isExpected) => {
        const app = await startWithExitRequest();

        const restartedApp = await app.restartServices({ time });

        expect(isStrictModeEnabled(restartedApp)).toBe(isExpected);
    });

    it('can be canceled', async () => {
        const app = await startWithExitRequest();

        app.services.rules.cancelChange(app.getPendingChanges()[0].change);
        app.advanceClock(UNTIL_MIDNIGHT_MS);

        expect(isStrictModeEnabled(app)).toBe(true);
    });
});
