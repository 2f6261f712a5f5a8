import { screen } from '@testing-library/react-native';
import { getAddressBar, getControl, loadPage, pressButtons, renderAppWithPage } from '../../test/userActions';
import { completeLoad, getPendingUrl, tapLink } from '../../test/webView/engine';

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

    it('returns to the page on "Not now"', async () => {
        await tapDistractingLink();

        await pressButtons('Not now');

        expect(getAddressBar()).toHaveTextContent('example.com');
    });

    it('counts no time while it is on screen', async () => {
        const app = await tapDistractingLink();
        app.advanceClock(30_000);

        await pressButtons('Not now');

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
