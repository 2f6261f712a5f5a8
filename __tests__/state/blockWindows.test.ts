import { MINUTE_MS } from '../../src/constants/time';
import { findBlockEndTime } from '../../src/tracking/accessPolicy';
import { createWorkHours } from '../../test/factories';
import { startBrowsing, startLockedPlayback } from '../../test/serviceDriver';

const BEDTIME = { nightlyBlockSchedule: { enabled: true }, distractingDomains: ['example.com'] };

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

    it('work hours close no site while isWorkHoursBlockEnabled is off', async () => {
        const app = await startBrowsing('example.com', 0, { ...sites, workHours: createWorkHours() });

        expect(app.getRestriction()).toBeNull();
    });

    describe('bedtime', () => {
        it.each([
            ['2027-03-10T22:59Z', 59_999, undefined],
            ['2027-03-10T22:59Z', 60_000, 'blocked'],
            ['2027-03-11T06:59Z', 59_999, 'blocked'],
            ['2027-03-11T06:59Z', 60_000, 'blockEnded'],
        ])('gives a page that is open from %s for %d ms the restriction %s', async (time, durationMs, expectedKind) => {
            const app = await startBrowsing('example.com', durationMs, { ...BEDTIME, time });

            expect(app.getRestriction()?.kind).toBe(expectedKind);
        });

        it.each([
            ['Friday 02:00', undefined, '2027-03-12T02:00Z'],
            ['Saturday 02:00', 'nightlyBlockSchedule', '2027-03-13T02:00Z'],
        ])('on Friday nights only, gives %s the reason %s', async (_name, expectedReason, time) => {
            const nightlyBlockSchedule = { enabled: true, weekdays: [5] };

            const app = await startBrowsing('example.com', 0, { ...BEDTIME, nightlyBlockSchedule, time });

            expect(getBlockReason(app)).toBe(expectedReason);
        });

        it('blocks on resume when it started while the app was frozen', async () => {
            const app = await startBrowsing('example.com', 0, { ...BEDTIME, time: '2027-03-10T22:58Z' });
            app.setForeground(false);
            app.device.clock.skipTime(3 * MINUTE_MS);

            app.setForeground(true);

            expect(getBlockReason(app)).toBe('nightlyBlockSchedule');
        });

        it('survives a restart', async () => {
            const app = await startBrowsing('example.com', MINUTE_MS, { ...BEDTIME, time: '2027-03-10T22:59Z' });

            expect(getBlockReason(await app.restartServices())).toBe('nightlyBlockSchedule');
        });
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
