import { screen } from '@testing-library/react-native';
import { renderFeed, scrollDown, scrollUp, setKeyboardOpen } from '../../test/pageInput';
import { renderApp } from '../../test/renderApp';
import { getControl, getHeading, loadPage, pressButtons, queryControl } from '../../test/userActions';
import { getLoadCount } from '../../test/webView/engine';

async function renderScrollStop() {
    const app = await renderFeed();
    scrollDown(10);
    return app;
}

describe('scroll stop', () => {
    it('shows the session time', async () => {
        const app = await renderFeed();
        app.advanceClock(504_000);

        scrollDown(10);

        expect(screen.getByLabelText('This visit, 8 min')).toBeOnTheScreen();
    });

    it('shows the screens of all distracting sites', async () => {
        await renderFeed();
        scrollDown(8);
        scrollUp();
        loadPage('example.org');

        scrollDown(4);

        expect(getHeading('That’s 10 screens')).toBeOnTheScreen();
        expect(screen.getByLabelText('Today, 12 screens')).toBeOnTheScreen();
    });

    it('offers no control but its two buttons', async () => {
        await renderScrollStop();

        expect(screen.getAllByRole('button')).toHaveLength(2);
    });

    it('leads to the start page on "I’m done"', async () => {
        await renderScrollStop();

        await pressButtons('I’m done');

        expect(getHeading('Awhile')).toBeOnTheScreen();
    });

    it('disables "Keep going" during its countdown', async () => {
        const app = await renderScrollStop();

        app.advanceClock(2999);

        expect(getControl('Keep going in 1')).toBeDisabled();
    });

    it('returns to the page without a reload on "Keep going"', async () => {
        const app = await renderScrollStop();
        app.advanceClock(3000);

        await pressButtons('Keep going');

        expect(getControl('Timer')).toBeOnTheScreen();
        expect(getLoadCount()).toBe(1);
    });

    it('keeps the toolbar, and so the size of the page, as it was', async () => {
        const app = await renderScrollStop();
        app.advanceClock(3000);

        await pressButtons('Keep going');

        expect(getControl('Menu')).toBeOnTheScreen();
    });

    it('counts down from 6 s at the second stop', async () => {
        const app = await renderScrollStop();
        app.advanceClock(3000);
        await pressButtons('Keep going');

        scrollDown(10);

        expect(getControl('Keep going in 6')).toBeDisabled();
    });

    it('waits while the keyboard is open', async () => {
        await renderFeed();
        await setKeyboardOpen(true);

        scrollDown(10);

        expect(queryControl('I’m done')).not.toBeOnTheScreen();
    });

    it('appears when the keyboard closes', async () => {
        await renderFeed();
        await setKeyboardOpen(true);
        scrollDown(10);

        await setKeyboardOpen(false);

        expect(getControl('I’m done')).toBeOnTheScreen();
    });
});

describe('countdown', () => {
    function renderInterstitial() {
        return renderApp({
            initialUrl: 'https://example.com/',
            distractingDomains: ['example.com'],
            settings: { isInterstitialEnabled: true },
        });
    }

    it.each([
        ['a scroll stop', renderScrollStop, 'Keep going in 1'],
        ['the interstitial', renderInterstitial, 'Continue in 3'],
    ])('of %s excludes the time for which the phone was locked', async (_, renderRestriction, expectedLabel) => {
        const app = await renderRestriction();
        app.advanceClock(1000);
        await app.setForeground(false);
        app.advanceClock(30_000);
        await app.setForeground(true);

        app.advanceClock(1000);

        expect(getControl(expectedLabel)).toBeDisabled();
    });
});
