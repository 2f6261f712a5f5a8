import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { findBlockEndTime } from '../../src/tracking/accessPolicy';
import { createWorkHours } from '../../test/factories';
import { startBrowsing, startLockedPlayback, startServices } from '../../test/serviceDriver';

const BEDTIME = { nightlyBlockSchedule: { enabled: true }, distractingDomains: ['example.com'] };
const STRICT_MODE = { settings: { isStrictModeEnabled: true } };

const getBlockReason = app => app.getState().restriction?.reason;

function getBlockEnd(app) {
    const endTime = findBlockEndTime(app.getState().restriction.url, app.getState());
    return endTime && new Date(endTime).toISOString().slice(0, 16);
}

describe('a 2 h limit and bedtime, browsing from 22:15', () => {
    const options = {
        time: '2027-03-10T22:15Z',
        nightlyBlockSchedule: { enabled: true },
        sessionLimit: { minutes: 240 },
        domainLimits: [{ domain: 'x.com', dailyMinutes: 120 }],
    };

    it.each([
        [44 * MINUTE_MS - 1, []],
        [44 * MINUTE_MS, [{ kind: 'warning', reason: 'nightlyBlockSchedule', pattern: 'x.com' }]],
    ])('after %d ms has shown %j', async (durationMs, expectedBanners) => {
        expect((await startBrowsing('x.com', durationMs, options)).shownBanners).toEqual(expectedBanners);
    });

    it.each([45, 106])('after %d min is blocked until 07:00', async minutes => {
        expect(getBlockEnd(await startBrowsing('x.com', minutes * MINUTE_MS, options))).toBe('2027-03-11T07:00');
    });
});

describe('the time at which a page is available again', () => {
    it.each([
        ['a quota alone', { domainLimits: [{ domain: 'example.com', dailyMinutes: 1 }] }, '2027-03-11T00:00'],
        [
            'a quota used up at 21:00, and bedtime',
            { ...BEDTIME, time: '2027-03-10T20:59Z', domainLimits: [{ domain: 'example.com', dailyMinutes: 1 }] },
            '2027-03-11T07:00',
        ],
        [
            'bedtime that adjoins work hours',
            {
                ...BEDTIME,
                time: '2027-03-10T23:00Z',
                workHours: createWorkHours({ startMinute: 420 }),
                settings: { isWorkHoursBlockEnabled: true },
            },
            '2027-03-11T17:00',
        ],
        [
            'the night on which daylight saving starts',
            { ...BEDTIME, time: '2027-03-13T23:00-05:00', timeZone: 'America/New_York' },
            '2027-03-14T11:00',
        ],
        [
            'the night on which daylight saving ends',
            { ...BEDTIME, time: '2027-11-06T23:00-04:00', timeZone: 'America/New_York' },
            '2027-11-07T12:00',
        ],
        [
            'windows without a gap',
            {
                ...BEDTIME,
                workHours: createWorkHours({ startMinute: 420, endMinute: 1380, weekdays: [0, 1, 2, 3, 4, 5, 6] }),
                settings: { isWorkHoursBlockEnabled: true },
            },
            null,
        ],
    ])('for %s', async (_name, options, expectedTime) => {
        expect(getBlockEnd(await startBrowsing('example.com', 60_000, options))).toBe(expectedTime);
    });
});

describe('which sites a window closes', () => {
    const sites = {
        distractingDomains: ['example.com'],
        allowlist: ['example.com/inbox'],
        domainLimits: [
            { domain: 'x.com', dailyMinutes: 30 },
            { domain: 'off.example', dailyMinutes: 30, enabled: false },
        ],
    };

    it.each([
        ['example.com', 'nightlyBlockSchedule'],
        ['x.com', 'nightlyBlockSchedule'],
        ['example.com/inbox', undefined],
        ['off.example', undefined],
        ['example.org', undefined],
    ])('at bedtime, %s has the reason %s', async (address, expectedReason) => {
        const app = await startBrowsing(address, 0, { ...BEDTIME, ...sites, time: '2027-03-10T23:00Z' });

        expect(getBlockReason(app)).toBe(expectedReason);
    });

    it.each([
        ['example.com', 'workHours'],
        ['x.com', undefined],
    ])('in work hours, %s has the reason %s', async (address, expectedReason) => {
        const app = await startBrowsing(address, 0, {
            ...sites,
            workHours: createWorkHours(),
            settings: { isWorkHoursBlockEnabled: true },
        });

        expect(getBlockReason(app)).toBe(expectedReason);
    });
});

describe('background playback before bedtime', () => {
    const options = { ...BEDTIME, time: '2027-03-10T22:58Z' };

    it('is suspended at its start', async () => {
        const app = await startLockedPlayback(options);

        app.advanceWithPlayback(2 * MINUTE_MS);

        expect(app.getTab().pageConfig.isMediaSuspended).toBe(true);
    });

    it('gives the page the start time', async () => {
        expect((await startLockedPlayback(options)).getPageCommands()).toContainEqual({
            type: 'setPlaybackTimeout',
            timeoutMs: null,
            blockStartsAt: Date.parse('2027-03-10T23:00Z'),
            pauseTimeoutMs: null,
        });
    });
});

describe.each([
    ['manualBlock', 25, app => app.services.rules.startFocus(25)],
    ['reminderBlock', 5, app => app.services.rules.startBreak()],
])('%s', (source, minutes, startBlock) => {
    async function startBlocked(options = {}) {
        const app = await startBrowsing('example.com', 6000, { distractingDomains: ['example.com'], ...options });
        startBlock(app);
        return app;
    }

    it.each([
        [minutes * MINUTE_MS - 1, 'blocked'],
        [minutes * MINUTE_MS, 'blockEnded'],
    ])('after %d ms leaves the open page %s', async (durationMs, expectedKind) => {
        const app = await startBlocked();

        app.advanceClock(durationMs);

        expect(app.getRestriction().kind).toBe(expectedKind);
    });

    it('survives a restart', async () => {
        expect(getBlockReason(await (await startBlocked()).restartServices())).toBe(source);
    });

    it.each([
        [{}, undefined],
        [STRICT_MODE, source],
    ])('ended early with %j leaves the reason %s', async (options, expectedReason) => {
        const app = await startBlocked(options);

        app.services.rules.endTemporaryBlock(source);

        expect(getBlockReason(app)).toBe(expectedReason);
    });
});

it('a break also closes the whole site that was on screen', async () => {
    const app = await startBrowsing('news.example.org', 0);

    app.services.rules.startBreak();

    expect(app.getRestriction()).toEqual({ kind: 'blocked', pattern: 'example.org' });
});

it('in strict mode a shorter focus does not replace a longer one', async () => {
    const app = await startBrowsing('example.com', 0, { ...STRICT_MODE, distractingDomains: ['example.com'] });
    app.services.rules.startFocus(120);

    app.services.rules.startFocus(25);
    app.advanceClock(HOUR_MS);

    expect(getBlockReason(app)).toBe('manualBlock');
});

it.each([
    ['reminderBlock', '2027-03-09T10:05Z', rules => rules.startBreak()],
    ['manualBlock', '2027-03-09T12:00Z', rules => rules.startFocus(120)],
])('after the date is set back a day, %s ends at %s', async (source, expectedTime, startBlock) => {
    const app = await startServices({ time: '2027-03-10T10:00Z' });
    startBlock(app.services.rules);

    const restartedApp = await app.restartServices({ time: '2027-03-09T10:00Z' });

    expect(restartedApp.getState().preferences.temporaryBlocks[source].endsAt).toBe(Date.parse(expectedTime));
});
