import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { startBrowsing, startPlayback, startServices } from '../../test/serviceDriver';

const STRICT_MODE = { settings: { isStrictModeEnabled: true } };

const getBlockReason = app => app.getState().restriction?.reason;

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
        ['feed.example', source],
        ['feed.example/inbox', undefined],
        ['limited.example', undefined],
    ])('gives %s in another tab the reason %s', async (address, expectedReason) => {
        const app = await startBlocked({
            distractingDomains: ['feed.example'],
            allowlist: ['feed.example/inbox'],
            domainLimits: [{ domain: 'limited.example', dailyMinutes: 30 }],
        });

        app.loadPagesInNewTabs([address]);

        expect(getBlockReason(app)).toBe(expectedReason);
    });

    it('suspends a distracting site that plays behind another page', async () => {
        const app = await startPlayback({ distractingDomains: ['example.com'] });
        app.loadPagesInNewTabs(['example.org']);

        startBlock(app);

        expect(app.getTabs()[0].pageConfig.isMediaSuspended).toBe(true);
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

it('a second break does not reopen the site of the first', async () => {
    const app = await startBrowsing('example.org', 0);
    app.services.rules.startBreak();
    app.loadPagesInNewTabs(['example.com']);

    app.services.rules.startBreak();
    app.loadPagesInNewTabs(['example.org']);

    expect(getBlockReason(app)).toBe('reminderBlock');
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
