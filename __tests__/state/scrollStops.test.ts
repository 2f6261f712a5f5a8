import { getScrollStopDelaySec } from '../../src/tracking/scrolling';
import { startBrowsing, startPlayback } from '../../test/serviceDriver';

const SCROLL_STOPS = {
    settings: { scrollThresholdScreenCount: 10 },
    distractingDomains: ['x.com', 'instagram.com'],
    allowlist: ['instagram.com/direct'],
};

async function scrollSite(address, screenCount, options = SCROLL_STOPS) {
    const app = await startBrowsing(address, 1000, options);
    app.reportScroll(screenCount);
    return app;
}

const isStopped = app => app.getRestriction()?.kind === 'scrollInterstitial';

describe('scrolling', () => {
    it('is kept across a restart', async () => {
        const app = await scrollSite('example.org', 1.25, {});
        app.reportScroll(2);
        app.advanceClock(5000);

        expect((await app.restartServices()).getDay().totals).toMatchObject([
            { domain: 'example.org', scrolledScreenCount: 3.25 },
        ]);
    });

    it('is kept for each site', async () => {
        const app = await scrollSite('example.org', 2);
        app.loadPage('example.com');

        app.reportScroll(3);

        expect(app.getDay().totals).toMatchObject([
            { domain: 'example.org', scrolledScreenCount: 2 },
            { domain: 'example.com', scrolledScreenCount: 3 },
        ]);
    });

    it('starts a new count at midnight', async () => {
        const app = await scrollSite('example.org', 2, { time: '2027-03-10T23:59Z' });
        app.advanceClock(60_000);

        app.reportScroll(3);

        expect(app.getDay('2027-03-11').totals).toMatchObject([{ scrolledScreenCount: 3 }]);
    });

    it('is not counted for a page that is off screen', async () => {
        const app = await scrollSite('example.org', 1);
        app.services.tabs.setBrowserFocused(false);

        app.reportScroll(5);

        expect(app.getDay().totals[0].scrolledScreenCount).toBe(1);
    });
});

describe('a scroll stop', () => {
    it.each([
        ['x.com', 9.9, false],
        ['x.com', 10, true],
        ['example.org', 10, false],
        ['instagram.com/direct/t/1', 10, false],
    ])('on %s after %d screens is %s', async (address, screenCount, isExpected) => {
        expect(isStopped(await scrollSite(address, screenCount))).toBe(isExpected);
    });

    it.each([
        [20, 19, false],
        [20, 20, true],
        [40, 39, false],
        [40, 40, true],
        [null, 40, false],
    ])(
        'with a threshold of %s, after %d screens is %s',
        async (scrollThresholdScreenCount, screenCount, isExpected) => {
            const app = await scrollSite('x.com', screenCount, {
                ...SCROLL_STOPS,
                settings: { scrollThresholdScreenCount },
            });

            expect(isStopped(app)).toBe(isExpected);
        },
    );

    it('gives precedence to Blocked', async () => {
        const app = await scrollSite('x.com', 10);

        app.services.rules.startFocus(25);

        expect(app.getRestriction().kind).toBe('blocked');
    });

    it('does not suspend a distracting site that plays in another tab', async () => {
        const app = await startPlayback({ ...SCROLL_STOPS, distractingDomains: ['example.com', 'x.com'] });
        app.loadPagesInNewTabs(['x.com']);

        app.reportScroll(10);

        expect(app.getTabs().map(tab => tab.pageConfig.isMediaSuspended)).toEqual([false, true]);
    });

    it('follows swipes through videos in an always-allowed section', async () => {
        const app = await scrollSite('instagram.com/direct/t/1', 0);

        app.reportScroll(10, 10);

        expect(isStopped(app)).toBe(true);
    });

    it('does not cover a sign-in address', async () => {
        const app = await scrollSite('instagram.com/direct/t/1', 0);
        app.reportScroll(10, 10);

        app.loadPagesInNewTabs(['x.com/i/oauth2/authorize']);

        expect(isStopped(app)).toBe(false);
    });

    it('that began in an always-allowed section is not due there after "I’m done"', async () => {
        const app = await scrollSite('instagram.com/direct/t/1', 0);
        app.reportScroll(10, 10);

        app.services.restrictions.leaveRestrictedSite();
        app.loadPage('instagram.com/direct');

        expect(isStopped(app)).toBe(false);
    });

    it('counts across sites and tabs', async () => {
        const app = await scrollSite('x.com', 6);
        app.loadPagesInNewTabs(['instagram.com']);

        app.reportScroll(4);

        expect(isStopped(app)).toBe(true);
    });

    it.each([
        ['momentum', { type: 'stopScrolling' }],
        ['media', { type: 'configure', config: expect.objectContaining({ isMediaSuspended: true }) }],
    ])('stops the page’s %s', async (_name, expectedCommand) => {
        expect((await scrollSite('x.com', 10)).getPageCommands()).toContainEqual(expectedCommand);
    });

    it('counts no time', async () => {
        const app = await scrollSite('x.com', 10);

        app.advanceClock(60_000);

        expect(app.getUsage().seconds).toBe(1);
    });

    it('waits while the keyboard is open', async () => {
        const app = await scrollSite('x.com', 0);
        app.services.runtime.dispatch({ type: 'keyboardChanged', isKeyboardOpen: true });

        app.reportScroll(10);

        expect(isStopped(app)).toBe(false);
    });

    it.each([
        ['instagram.com', true],
        ['instagram.com/direct', false],
        ['example.org', false],
    ])('after "I’m done" is due on %s: %s', async (address, isExpected) => {
        const app = await scrollSite('x.com', 10);
        app.services.restrictions.leaveRestrictedSite();

        app.loadPage(address);

        expect(isStopped(app)).toBe(isExpected);
    });

    it('adds one to scrollStopCount, although it is shown again on a return', async () => {
        const app = await scrollSite('x.com', 10);

        app.services.restrictions.leaveRestrictedSite();
        app.loadPage('x.com');

        expect(app.getDay().totals).toMatchObject([{ scrollStopCount: 1 }]);
    });

    it('adds one to exitCount on "I’m done"', async () => {
        const app = await scrollSite('x.com', 10);

        app.services.restrictions.leaveRestrictedSite();

        expect(app.getDay().totals).toMatchObject([{ exitCount: 1 }]);
    });

    it('starts a new count on "Keep going"', async () => {
        const app = await scrollSite('x.com', 12);

        app.services.restrictions.continueToSite();
        app.reportScroll(9);

        expect(isStopped(app)).toBe(false);
    });

    it.each([
        [299_000, true],
        [300_000, false],
    ])('after a pause of %d ms and a restart is %s', async (pauseMs, isExpected) => {
        const app = await scrollSite('x.com', 10);
        app.setForeground(false);
        app.advanceClock(pauseMs);

        const restartedApp = await app.restartServices();
        restartedApp.completeLoad();

        expect(isStopped(restartedApp)).toBe(isExpected);
    });

    it.each([
        [1, 3],
        [2, 6],
        [5, 15],
        [6, 15],
    ])('number %d delays "Keep going" by %d s', (scrollStopCount, expectedSec) => {
        expect(getScrollStopDelaySec({ scrollStopCount })).toBe(expectedSec);
    });
});
