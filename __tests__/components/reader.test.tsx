import { act, screen } from '@testing-library/react-native';
import { createArticle } from '../../test/articles';
import { scrollDown } from '../../test/pageInput';
import { renderReader } from '../../test/renderReader';
import { getControl, getHeading, pressButtons, queryControl, renderAppWithPage } from '../../test/userActions';
import {
    completeLoad,
    crashRenderer,
    getLoadCount,
    getPageConfig,
    getPendingUrl,
    getView,
    pushState,
    replaceState,
    tapLink,
} from '../../test/webView/engine';
import { getReaderHtml, getReaderView, postArticle, tapReaderLink } from '../../test/webView/reader';

const CLOSE_LABEL = 'Close reader view';
const TOOLBAR_LABEL = 'Search or enter address';

async function requestReader() {
    const app = await renderAppWithPage();
    await pressButtons('Menu', 'Reader view');
    return app;
}

describe('opening the reader view', () => {
    it('asks the page for its article', async () => {
        await requestReader();

        expect(getView().articleRequestCount).toBe(1);
    });

    it('shows a loading state until the article arrives', async () => {
        await requestReader();

        expect(screen.getByLabelText('Loading the article')).toBeOnTheScreen();
    });

    it('shows the article with its reading time', async () => {
        await renderReader();

        expect(getHeading('Reader · 6 min')).toBeOnTheScreen();
        expect(getReaderHtml()).toContain('<h1>Nine days on the high route</h1>');
    });

    it('says that a page has no article', async () => {
        await requestReader();

        postArticle(null);

        expect(getHeading('No article on this page')).toBeOnTheScreen();
    });

    it('times out after 10 s', async () => {
        const app = await requestReader();

        app.advanceClock(10_000);

        expect(getHeading('This is taking too long')).toBeOnTheScreen();
    });

    it('shows an article that arrives after the timeout', async () => {
        const app = await requestReader();
        app.advanceClock(10_000);

        postArticle(createArticle());

        expect(getHeading('Reader · 1 min')).toBeOnTheScreen();
    });

    it('accepts an article of a million characters', async () => {
        await requestReader();

        postArticle(createArticle({ html: 'word '.repeat(200_000) }));

        expect(getReaderHtml().length).toBeGreaterThan(1_000_000);
    });

    it('ignores an article that was not asked for', async () => {
        await renderAppWithPage();

        postArticle(createArticle());

        expect(queryControl(CLOSE_LABEL)).not.toBeOnTheScreen();
    });

    it('ignores an article that arrives after the view was closed', async () => {
        await requestReader();
        await pressButtons(CLOSE_LABEL);

        postArticle(createArticle());

        expect(queryControl(CLOSE_LABEL)).not.toBeOnTheScreen();
    });

    it('ignores a second article', async () => {
        await renderReader();

        postArticle(createArticle({ title: 'Swapped' }));

        expect(getReaderHtml()).not.toContain('Swapped');
    });
});

describe('the appearance of the reader view', () => {
    it.each([
        ['Larger text', 'font: 20px'],
        ['Smaller text', 'font: 16px'],
    ])('changes on "%s" to %s', async (buttonName, expectedStyle) => {
        await renderReader();

        await pressButtons(buttonName);

        expect(getReaderHtml()).toContain(expectedStyle);
    });

    it.each([
        ['Larger text', 36],
        ['Smaller text', 14],
    ])('disables "%s" at size %i', async (buttonName, readerTextSize) => {
        await renderReader({ settings: { readerTextSize } });

        expect(getControl(buttonName)).toBeDisabled();
    });

    it('keeps its text size after a restart', async () => {
        const app = await renderReader();
        await pressButtons('Larger text');

        const { services } = await app.restartApp();

        expect(services.runtime.getState().preferences.settings.readerTextSize).toBe(20);
    });

    it('is gray when the page is', async () => {
        await renderReader({ settings: { grayscale: true } });

        expect(getReaderHtml()).toContain('filter: grayscale(1)');
    });
});

describe('a tab in reader view', () => {
    it('is blocked when its limit is used up', async () => {
        const app = await renderReader({ domainLimits: [{ domain: 'example.com', dailyMinutes: 1 }] });

        app.advanceClock(60_000);

        expect(getControl('Go back')).toBeOnTheScreen();
        expect(queryControl(CLOSE_LABEL)).not.toBeOnTheScreen();
    });

    it('suspends the media of its page', async () => {
        await renderReader();

        expect(getPageConfig()).toMatchObject({ isMediaSuspended: true });
    });

    it('counts no scrolling', async () => {
        await renderReader({ distractingDomains: ['example.com'], settings: { scrollThresholdScreenCount: 10 } });

        scrollDown(10);

        expect(queryControl('I’m done')).not.toBeOnTheScreen();
    });

    it('has a collapsed toolbar', async () => {
        await renderReader();

        expect(queryControl('Menu')).not.toBeOnTheScreen();
    });

    it('has an expanded toolbar under a screen reader', async () => {
        const app = await renderReader();

        act(() => app.device.screenReader.setEnabled(true));

        expect(getControl('Menu')).toBeOnTheScreen();
    });

    it('has no find', async () => {
        await renderReader();

        await pressButtons(TOOLBAR_LABEL, 'Menu');

        expect(getControl('Find in page')).toBeDisabled();
    });

    it('keeps its view while another tab is active', async () => {
        await renderReader();
        const view = getReaderView();

        await pressButtons(TOOLBAR_LABEL, 'Menu', 'New tab');

        expect(queryControl(CLOSE_LABEL)).not.toBeOnTheScreen();
        expect(getReaderView()).toBe(view);
    });
});

describe('the end of the reader view', () => {
    it.each([[[CLOSE_LABEL]], [[TOOLBAR_LABEL, 'Back']], [[TOOLBAR_LABEL, 'Menu', CLOSE_LABEL]]])(
        'uncovers the same document after %j',
        async buttonNames => {
            await renderReader();

            await pressButtons(...buttonNames);

            expect(getPageConfig()).toMatchObject({ isMediaSuspended: false });
            expect(getLoadCount()).toBe(1);
        },
    );

    it.each([
        ['starts a navigation', () => tapLink('https://example.org/')],
        ['changes its path', () => pushState('https://example.com/next')],
        ['crashes', crashRenderer],
    ])('comes when the page %s', async (_, changePage) => {
        await renderReader();

        changePage();

        expect(queryControl(CLOSE_LABEL)).not.toBeOnTheScreen();
    });

    it('comes with a reload', async () => {
        await renderReader();

        await pressButtons(TOOLBAR_LABEL, 'Reload');
        completeLoad();

        expect(queryControl(CLOSE_LABEL)).not.toBeOnTheScreen();
    });

    it('does not come when the page changes only its fragment', async () => {
        await renderReader();

        replaceState('https://example.com/#section');

        expect(getControl(CLOSE_LABEL)).toBeOnTheScreen();
    });
});

describe('a link in the reader view', () => {
    it('loads in the page view', async () => {
        await renderReader();

        tapReaderLink('https://example.org/weather');

        expect(getPendingUrl()).toBe('https://example.org/weather');
        expect(queryControl(CLOSE_LABEL)).not.toBeOnTheScreen();
    });

    it('stops at the interstitial, which leads back to the article', async () => {
        await renderReader({ distractingDomains: ['feed.example'], settings: { isInterstitialEnabled: true } });
        tapReaderLink('https://feed.example/');

        await pressButtons('Not now');

        expect(getHeading('Reader · 6 min')).toBeOnTheScreen();
    });

    it('asks before opening another app, also after a refusal', async () => {
        await renderReader();
        tapReaderLink('mailto:hello@example.com');
        await pressButtons('Cancel');

        tapReaderLink('mailto:hello@example.com');

        expect(getHeading('Open your mail app?')).toBeOnTheScreen();
    });
});
