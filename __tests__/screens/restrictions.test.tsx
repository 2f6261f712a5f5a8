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
import { getLoadCount, getPageConfig, getPendingUrl, getReceivedCommands, tapLink } from '../../test/webView/engine';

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
        const app = await renderAppWithPage(TWO_MINUTE_LIMIT);
        const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

        app.advanceClock(120_000);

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
