import { sum } from 'd3-array';
import { startBrowsing, startServices } from '../../../test/serviceDriver';

const INTERSTITIAL_ENABLED = {
    time: '2027-03-10T23:59Z',
    settings: { isInterstitialEnabled: true },
    distractingDomains: ['example.com', 'x.com'],
};
const INTERSTITIAL = { kind: 'interstitial', pattern: 'example.com' };

const getExitCount = app => sum(app.getDay().totals, total => total.exitCount);

function startOnInterstitial(options = {}) {
    return startBrowsing('example.com', 0, { ...INTERSTITIAL_ENABLED, ...options });
}

async function startAfterContinue(options = {}) {
    const app = await startOnInterstitial(options);
    app.services.restrictions.continueToSite();
    app.completeLoad();
    return app;
}

describe('the interstitial', () => {
    it.each([
        ['example.com', INTERSTITIAL],
        ['m.example.com', INTERSTITIAL],
        ['example.org', null],
    ])('on opening %s the restriction is %j', async (address, expectedRestriction) => {
        const app = await startBrowsing(address, 0, INTERSTITIAL_ENABLED);

        expect(app.getRestriction()).toEqual(expectedRestriction);
    });

    it('is absent by default', async () => {
        const app = await startBrowsing('example.com', 0, { distractingDomains: ['example.com'] });

        expect(app.getRestriction()).toBeNull();
    });

    it('does not request the site before "Continue"', async () => {
        const app = await startOnInterstitial();

        expect(app.getTab().request).toBeNull();
    });

    it('loads the site on "Continue"', async () => {
        const app = await startAfterContinue();

        expect(app.getTab().url).toBe('https://example.com/');
    });

    it('counts no time', async () => {
        const app = await startBrowsing('example.org', 10_000, INTERSTITIAL_ENABLED);

        app.followLink('https://example.com/');
        app.advanceClock(20_000);

        expect(app.getUsage().seconds).toBe(10);
    });

    it('suspends the media behind it even with background play on', async () => {
        const settings = { isInterstitialEnabled: true, backgroundPlay: true };
        const app = await startBrowsing('example.org', 0, { ...INTERSTITIAL_ENABLED, settings });
        app.reportPlayback({ isAudible: true });

        app.followLink('https://example.com/');

        expect(app.getTab().pageConfig.isMediaSuspended).toBe(true);
    });

    it('gives precedence to Blocked', async () => {
        const domainLimits = [{ domain: 'example.com', dailyMinutes: 1 }];
        const app = await startAfterContinue({ domainLimits, time: '2027-03-10T10:00Z' });
        app.advanceClock(600_000);
        app.services.tabs.openTab();

        app.loadPage('example.com');

        expect(app.getRestriction().kind).toBe('blocked');
    });
});

describe('after "Continue", the interstitial', () => {
    it('is absent on a subdomain', async () => {
        const app = await startAfterContinue();

        app.followLink('https://news.example.com/');

        expect(app.getRestriction()).toBeNull();
    });

    it('is absent in a second tab', async () => {
        const app = await startAfterContinue();
        app.services.tabs.openTab();

        app.loadPage('example.com');

        expect(app.getRestriction()).toBeNull();
    });

    it.each(['https://m.example.com/', 'https://x.com/'])('is absent on a redirect to %s', async url => {
        const app = await startOnInterstitial();
        app.services.restrictions.continueToSite();

        app.followLink(url);

        expect(app.getRestriction()).toBeNull();
    });

    it('appears for another distracting site', async () => {
        const app = await startAfterContinue();

        app.followLink('https://x.com/');

        expect(app.getRestriction()).toEqual({ kind: 'interstitial', pattern: 'x.com' });
    });

    it('is absent when the session crosses midnight', async () => {
        const app = await startAfterContinue();

        app.advanceClock(90_000);

        expect(app.getRestriction()).toBeNull();
    });

    it.each([
        [299_999, null],
        [300_000, INTERSTITIAL],
    ])('after a pause of %d ms is %j', async (pauseMs, expectedRestriction) => {
        const app = await startAfterContinue();
        app.setForeground(false);
        app.advanceClock(pauseMs);

        app.setForeground(true);

        expect(app.getRestriction()).toEqual(expectedRestriction);
    });

    it('does not interrupt playback that continues after its session has ended', async () => {
        const app = await startAfterContinue({ settings: { isInterstitialEnabled: true, backgroundPlay: true } });
        app.reportPlayback({ isAudible: true });
        app.setForeground(false);

        app.advanceWithPlayback(70 * 60_000);

        expect(app.getTab().pageConfig.isMediaSuspended).toBe(false);
    });

    it('appears for the restored tab after a restart in a new session', async () => {
        const app = await startAfterContinue();
        app.setForeground(false);
        app.advanceClock(300_000);

        const restartedApp = await app.restartServices();

        expect(restartedApp.getRestriction()).toEqual(INTERSTITIAL);
    });
});

describe('"Not now"', () => {
    async function startAfterDismissal() {
        const app = await startOnInterstitial();
        app.services.restrictions.leaveRestrictedSite();
        return app;
    }

    it('returns to the page underneath', async () => {
        const app = await startBrowsing('example.org', 0, INTERSTITIAL_ENABLED);
        app.followLink('https://example.com/');

        app.services.restrictions.leaveRestrictedSite();

        expect(app.getTab()).toMatchObject({ url: 'https://example.org/', attemptedUrl: null, pendingUrl: null });
    });

    it('does not exempt the next attempt', async () => {
        const app = await startAfterDismissal();

        app.loadPage('example.com');

        expect(app.getRestriction()).toEqual(INTERSTITIAL);
    });

    it('adds to the stored exitCount after a restart', async () => {
        const app = await startAfterDismissal();
        const restartedApp = await app.restartServices();
        restartedApp.loadPage('x.com');

        restartedApp.services.restrictions.leaveRestrictedSite();

        expect(getExitCount(restartedApp)).toBe(2);
    });

    it('starts a new exitCount at midnight', async () => {
        const app = await startAfterDismissal();
        app.advanceClock(60_000);
        app.loadPage('x.com');

        app.services.restrictions.leaveRestrictedSite();

        expect(getExitCount(app)).toBe(1);
    });
});

it('does not add "Go back" on Blocked to exitCount', async () => {
    const app = await startBrowsing('x.com', 60_000, { domainLimits: [{ domain: 'x.com', dailyMinutes: 1 }] });

    app.services.restrictions.leaveRestrictedSite();

    expect(getExitCount(app)).toBe(0);
});

it('shows no interstitial for the replaced page when a failed load is retried in a new session', async () => {
    const app = await startServices({ settings: { isInterstitialEnabled: true }, distractingDomains: ['example.com'] });
    app.loadPage('example.com');
    app.services.restrictions.continueToSite();
    app.completeLoad();
    app.services.browser.submitAddress('example.org');
    app.failLoad('offline', true);
    app.advanceClock(300_000);

    app.services.browser.reloadPage();

    expect(app.getRestriction()).toBeNull();
});
