import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { flushUpdates } from '../../test/renderApp';
import {
    getAddressBar,
    getControl,
    getHeading,
    loadPage,
    pressButtons,
    pressControl,
    renderAppWithPage,
} from '../../test/userActions';
import {
    completeLoad,
    getCurrentUrl,
    getLoadCount,
    getPageConfig,
    getReceivedCommands,
    getPendingUrl,
    tapLink,
} from '../../test/webView/engine';

const TWO_MINUTE_LIMIT = { domainLimits: [{ domain: 'example.com', dailyMinutes: 2 }] };

describe('Blocked', () => {
    async function exhaustQuota(options = {}) {
        const app = await renderAppWithPage({ ...TWO_MINUTE_LIMIT, ...options });
        app.advanceClock(120_000);
        return app;
    }

    async function tapBlockedLink() {
        await exhaustQuota();
        await pressButtons('Go back');
        loadPage('example.org');
        tapLink('https://example.com/story');
    }

    async function raiseLimit() {
        await pressButtons('Edit limit');
        await pressControl('15 min', 'radio');
        await pressButtons('Save');
    }

    it('shows the domain, the quota and the time used', async () => {
        await exhaustQuota();

        expect(getHeading('example.com')).toBeOnTheScreen();
        expect(screen.getByLabelText('Daily limit, 2 min')).toBeOnTheScreen();
        expect(screen.getByLabelText('Used today, 2 min')).toBeOnTheScreen();
    });

    it('counts down to midnight', async () => {
        const app = await exhaustQuota({ time: '2027-03-10T23:28:00Z' });

        app.advanceClock(600_000);

        expect(screen.getByText('in 20 min')).toBeOnTheScreen();
    });

    it('suspends the media of the page', async () => {
        await exhaustQuota({ settings: { backgroundPlay: true } });

        expect(getPageConfig()).toMatchObject({ isMediaSuspended: true });
    });

    it('dismisses the keyboard', async () => {
        const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

        await exhaustQuota();

        expect(dismissSpy).toHaveBeenCalled();
    });

    it('dismisses the keyboard of the page', async () => {
        await exhaustQuota();

        expect(getReceivedCommands()).toContainEqual({ type: 'dismissKeyboard' });
    });

    it('closes a menu that was open', async () => {
        const app = await renderAppWithPage(TWO_MINUTE_LIMIT);
        await pressButtons('Menu');

        app.advanceClock(120_000);
        await pressButtons('Go back');

        expect(getHeading('Awhile')).toBeOnTheScreen();
    });

    it('closes the dialog of an external link', async () => {
        const app = await renderAppWithPage(TWO_MINUTE_LIMIT);
        tapLink('tel:5550100');

        app.advanceClock(120_000);

        // A native modal is drawn above every screen, also when its own screen is covered.
        expect(screen.queryByText('Open your phone app?', { includeHiddenElements: true })).not.toBeOnTheScreen();
    });

    it('returns to the allowed page underneath on "Go back"', async () => {
        await tapBlockedLink();

        await pressButtons('Go back');

        expect(getAddressBar()).toHaveTextContent('example.org');
        expect(getPendingUrl()).toBeNull();
    });

    it('continues on the same document after the limit is raised', async () => {
        await exhaustQuota();

        await raiseLimit();

        expect(getControl('Timer')).toHaveAccessibleName(/13 min left/);
        expect(getLoadCount()).toBe(1);
    });

    it('loads a refused link after the limit is raised', async () => {
        await tapBlockedLink();

        await raiseLimit();

        expect(getPendingUrl()).toBe('https://example.com/story');
    });

    it('remains after the limit is raised in strict mode', async () => {
        await exhaustQuota({ settings: { isStrictModeEnabled: true } });

        await raiseLimit();

        expect(screen.getByText('Available again at 00:00')).toBeOnTheScreen();
    });

    it('offers Continue at midnight', async () => {
        const app = await exhaustQuota({ time: '2027-03-10T23:57:00Z' });

        app.advanceClock(60_000);
        await flushUpdates();

        expect(getControl('Continue')).toBeOnTheScreen();
    });

    it('is shown again after a restart', async () => {
        const app = await exhaustQuota();
        await app.setForeground(false);

        await app.restartApp();

        expect(screen.getByText('Available again at 00:00')).toBeOnTheScreen();
    });

    it('leads to a new tab and keeps the blocked one', async () => {
        await exhaustQuota();

        await pressButtons('Tabs, 1 open', 'New tab', 'Tabs, 2 open');

        expect(screen.getByText('Used up')).toBeOnTheScreen();
    });
});

describe('interstitial', () => {
    async function tapDistractingLink() {
        const app = await renderAppWithPage({
            domainLimits: [{ domain: 'feed.example', dailyMinutes: 10 }],
            distractingDomains: ['feed.example'],
            settings: { isInterstitialEnabled: true },
        });
        tapLink('https://feed.example/');
        return app;
    }

    async function returnInNewSession() {
        const app = await tapDistractingLink();
        app.advanceClock(5_000);
        await pressButtons('Continue');
        completeLoad();
        app.advanceClock(180_000);
        await app.setForeground(false);
        app.advanceClock(600_000);
        await app.setForeground(true);
        return app;
    }

    it('appears before a distracting site loads', async () => {
        await tapDistractingLink();

        expect(screen.getByText('Still want to open feed.example?')).toBeOnTheScreen();
        expect(getPendingUrl()).toBeNull();
    });

    it('names a known section', async () => {
        await renderAppWithPage({
            distractingDomains: ['youtube.com/shorts'],
            settings: { isInterstitialEnabled: true },
        });

        tapLink('https://m.youtube.com/shorts/abc');

        expect(screen.getByText('Still want to open YouTube Shorts?')).toBeOnTheScreen();
    });

    it.each([
        ['https://youtube.com/shorts/abc', 'Opened today, 1 time'],
        ['https://youtube.com/watch?v=abc', 'Opened today, Not yet'],
    ])('of a section, after a visit to %s, shows "%s"', async (initialUrl, expectedLabel) => {
        const app = await renderAppWithPage({ initialUrl, settings: { isInterstitialEnabled: true } });
        app.advanceClock(60_000);
        loadPage('example.com');
        app.applySettings({ distractingDomains: ['youtube.com/shorts'] });

        tapLink('https://youtube.com/shorts/def');

        expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    });

    it('keeps Continue disabled for 5 s', async () => {
        const app = await tapDistractingLink();

        app.advanceClock(4_999);

        expect(getControl('Continue in 1')).toBeDisabled();
    });

    it('loads the site on Continue', async () => {
        const app = await tapDistractingLink();
        app.advanceClock(5_000);

        await pressButtons('Continue');

        expect(getPendingUrl()).toBe('https://feed.example/');
    });

    it('returns to the page on "Not now", with its own time uncounted', async () => {
        const app = await tapDistractingLink();
        app.advanceClock(30_000);

        await pressButtons('Not now');

        expect(getCurrentUrl()).toBe('https://example.com/');
        expect(screen.getByText('00:00')).toBeOnTheScreen();
    });

    it('restarts the countdown on the next attempt', async () => {
        const app = await tapDistractingLink();
        app.advanceClock(5_000);
        await pressButtons('Not now');

        tapLink('https://feed.example/');

        expect(getControl('Continue in 5')).toBeDisabled();
    });

    it('has each "Not now" counted on the Dashboard', async () => {
        await tapDistractingLink();

        await pressButtons('Not now', 'Dashboard');

        expect(screen.getByLabelText('You left, 1 time')).toBeOnTheScreen();
    });

    it('shows the opens and the time left today in a new session', async () => {
        await returnInNewSession();

        expect(screen.getByLabelText('Opened today, 1 time')).toBeOnTheScreen();
        expect(screen.getByLabelText('Left today, 7 min')).toBeOnTheScreen();
    });

    it('is replaced by Blocked when the quota becomes exhausted', async () => {
        const app = await returnInNewSession();

        app.applySettings({ domainLimits: [{ domain: 'feed.example', dailyMinutes: 3 }] });

        expect(screen.getByText('Available again at 00:00')).toBeOnTheScreen();
    });
});
