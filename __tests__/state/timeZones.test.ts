import { startBrowsing, startServices } from '../../test/serviceDriver';

const STRICT_IN_LONDON = {
    time: '2027-03-10T09:00Z',
    timeZone: 'Europe/London',
    settings: { isStrictModeEnabled: true },
    domainLimits: [{ domain: 'x.com', dailyMinutes: 1 }],
};

function changeTimeZone(app, timeZone) {
    app.setForeground(false);
    app.device.clock.setTimeZone(timeZone);
    app.setForeground(true);
}

it('keeps pending changes through a switch from London to Honolulu and back', async () => {
    const app = await startServices(STRICT_IN_LONDON);
    app.services.limits.deleteLimit(app.getLimit('x.com'));
    app.services.rules.requestChange({ rule: 'isStrictModeEnabled', value: false });

    changeTimeZone(app, 'Pacific/Honolulu');
    changeTimeZone(app, 'Europe/London');

    expect(app.getPendingChanges().map(({ effectiveAt }) => new Date(effectiveAt).toISOString())).toEqual([
        '2027-03-11T00:00:00.000Z',
        '2027-03-11T00:00:00.000Z',
    ]);
});

it('applies a pending change at London’s midnight after a switch to New York', async () => {
    const app = await startServices(STRICT_IN_LONDON);
    app.services.limits.deleteLimit(app.getLimit('x.com'));
    changeTimeZone(app, 'America/New_York');

    app.advanceClock(15 * 3_600_000);

    expect(app.getLimits()).toEqual([]);
});

describe('a "Today only" raise at 00:13 in Madrid, followed by a switch to Lisbon', () => {
    it.each([
        ['2027-03-10T22:59:59Z', 3_600_000],
        ['2027-03-10T23:00:00Z', 900_000],
    ])('at %s allows %d ms', async (time, expectedMs) => {
        const startTime = Date.parse('2027-03-09T23:13Z');
        const app = await startServices({
            time: startTime,
            timeZone: 'Europe/Madrid',
            domainLimits: [{ domain: 'x.com', dailyMinutes: 15 }],
        });
        app.editLimit('x.com', { dailyMinutes: 60, isTodayOnly: true });
        changeTimeZone(app, 'Europe/Lisbon');

        app.advanceClock(Date.parse(time) - startTime);

        expect(app.getState().quotas[0].allowedMs).toBe(expectedMs);
    });
});

it.each([
    ['Pacific/Honolulu', '2027-03-10T09:00Z'],
    ['Pacific/Kiritimati', '2027-03-10T11:00Z'],
])('in strict mode, clearing usage history in %s keeps London’s today', async (timeZone, time) => {
    const app = await startBrowsing('x.com', 60_000, { ...STRICT_IN_LONDON, time });
    changeTimeZone(app, timeZone);

    await app.services.dataClearing.clearUsageHistory();

    expect((await app.restartServices({ timeZone: 'Europe/London' })).getUsage().seconds).toBe(60);
});

it.each(['GMT+05:30', 'UTC+5:30', '+0530'])('counts by the local date of the zone %s', async timeZone => {
    const app = await startBrowsing('example.com', 90_000, { time: '2027-03-10T18:29Z', timeZone });

    expect([app.getUsage('2027-03-10').seconds, app.getUsage('2027-03-11').seconds]).toEqual([60, 30]);
});

it.each(['GMT-08:00', 'Etc/Unknown', 'GMT', ''])('counts in the zone %j', async timeZone => {
    const app = await startBrowsing('example.com', 60_000, { timeZone });

    expect(app.getUsage().seconds).toBe(60);
});
