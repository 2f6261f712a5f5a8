import { screen } from '@testing-library/react-native';
import { createDomains } from '../../test/factories';
import { renderApp } from '../../test/renderApp';
import { openMenu } from '../../test/screenActions';
import { fillField, getControl, getHeading, pressButtons, pressControl, queryControl } from '../../test/userActions';
import {
    completeLoad,
    getNativeProps,
    getPageConfig,
    getPendingUrl,
    getReceivedCommands,
    postPageMessage,
    tapLink,
} from '../../test/webView/engine';

describe('menu', () => {
    it.each([
        ['New tab', 'Awhile'],
        ['Bookmarks', 'No bookmarks yet'],
        ['Visited pages', 'Visited pages'],
        ['Usage history', 'History'],
        ['Settings', 'Settings'],
    ])('leads from "%s" to the heading "%s"', async (entryName, expectedHeading) => {
        await openMenu();

        await pressButtons(entryName);

        expect(getHeading(expectedHeading)).toBeOnTheScreen();
    });

    it('closes on a tap outside it', async () => {
        await openMenu();

        await pressButtons('Close');

        expect(queryControl('Share')).not.toBeOnTheScreen();
    });

    it('omits the page entries on the start page', async () => {
        await renderApp();

        await pressButtons('Menu');

        expect(
            screen.queryAllByText(
                /^(Bookmark|Share|Find in page|Reader view|Open in another browser|Limit this site|Desktop site)$/,
            ),
        ).toHaveLength(0);
    });

    it('shares the URL of the page', async () => {
        const app = await openMenu();

        await pressButtons('Share');

        expect(app.device.links.calls).toEqual([{ type: 'shareUrl', url: 'https://example.com/' }]);
    });

    it('opens the page in another browser', async () => {
        const app = await openMenu();

        await pressButtons('Open in another browser');

        expect(app.device.links.calls).toEqual([{ type: 'openInOtherBrowser', url: 'https://example.com/' }]);
    });

    it('offers no other browser for a limited site', async () => {
        await openMenu({ domainLimits: [{ domain: 'example.com', dailyMinutes: 5 }] });

        expect(queryControl('Open in another browser')).not.toBeOnTheScreen();
    });

    it('withdraws the other browser when the site is marked as distracting', async () => {
        await openMenu();

        await pressControl('Distracting', 'switch');

        expect(queryControl('Open in another browser')).not.toBeOnTheScreen();
    });

    it.each([
        ['blocks a distracting page', 'example.com', 'Go back'],
        ['returns to any other page', 'example.org', 'Reload'],
    ])('starts focus, which %s', async (_, distractingDomain, expectedButtonName) => {
        await openMenu({ distractingDomains: [distractingDomain] });

        await pressButtons('Focus now', 'Start');

        expect(getControl(expectedButtonName)).toBeOnTheScreen();
    });

    it('reloads with a desktop user agent', async () => {
        await openMenu();

        await pressControl('Desktop site', 'switch');

        expect(getNativeProps().userAgent).toMatch(/X11|Macintosh/);
        expect(getPendingUrl()).toBe('https://example.com/');
    });

    it('applies grayscale to the open page', async () => {
        await openMenu();

        await pressControl('Grayscale', 'switch');

        expect(getPageConfig()).toMatchObject({ isGrayscale: true });
    });

    it('opens the limit form with the registrable domain of the page', async () => {
        await openMenu({ initialUrl: 'https://news.example.com/' });

        await pressButtons('Limit this site');

        expect(screen.getByLabelText('Site')).toHaveDisplayValue('example.com');
    });

    it('marks the site as distracting', async () => {
        await openMenu();

        await pressControl('Distracting', 'switch');

        expect(getControl('Distracting', 'switch')).toBeChecked();
    });

    it('says why a site cannot be marked as distracting', async () => {
        await openMenu({ distractingDomains: createDomains(500) });

        await pressControl('Distracting', 'switch');

        expect(screen.getByText('You can mark up to 500 sites')).toBeOnTheScreen();
    });
});

describe('find in page', () => {
    async function findText(query, result) {
        await openMenu();
        await pressButtons('Find in page');
        fillField('Find in page', query);
        postPageMessage({ type: 'findResult', isFinal: true, ...result });
    }

    function getLastFindCommand() {
        return getReceivedCommands().findLast(command => command.type === 'find');
    }

    it('sends the typed text to the page', async () => {
        await findText('otter', { matchCount: 3, matchIndex: 0 });

        expect(getLastFindCommand()).toEqual({ type: 'find', query: 'otter', matchIndex: 0 });
    });

    it.each([
        ['2 of 3', { matchCount: 3, matchIndex: 1 }],
        ['No match', { matchCount: 0, matchIndex: 0 }],
        ['2 of …', { matchCount: 3, matchIndex: 1, isFinal: false }],
        ['Finding…', { matchCount: 0, matchIndex: 0, isFinal: false }],
    ])('shows "%s" for the result %j', async (expectedText, result) => {
        await findText('otter', result);

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it.each([
        ['Next match', 1],
        ['Previous match', -1],
    ])('moves from the first of 3 matches on "%s" to index %i', async (buttonName, matchIndex) => {
        await findText('otter', { matchCount: 3, matchIndex: 0 });

        await pressButtons(buttonName);

        expect(getLastFindCommand()).toMatchObject({ matchIndex });
    });

    it('clears the highlights when closed', async () => {
        await findText('otter', { matchCount: 3, matchIndex: 0 });

        await pressButtons('Close find');

        expect(getLastFindCommand()).toMatchObject({ query: '' });
    });

    it('does not report "No match" for a new page that it has not searched', async () => {
        await findText('otter', { matchCount: 3, matchIndex: 0 });

        tapLink('https://example.org/otters');
        completeLoad();

        expect(screen.queryByText('No match')).not.toBeOnTheScreen();
    });
});
