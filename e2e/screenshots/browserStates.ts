import { pressButtons } from '../controls';
import { PLAIN_PAGE } from '../preview';
import { EMPTY, LONG_DOMAIN, MINUTE_MS, SAMPLE } from './stateInputs';
import { openArticle } from './stateActions';

async function openVisitedPages(page, preview) {
    await preview.openApp({ ...SAMPLE, time: '2027-01-07T21:44:00Z' });
    await preview.loadPage('https://docs.example/');
    await page.evaluate(time => window.preview.setClock(time), SAMPLE.time);
    await preview.loadPage(`https://${LONG_DOMAIN}/`);
    await preview.advanceClock(MINUTE_MS);
    await preview.loadPage('https://video.example/');
    await pressButtons(page, 'Menu', 'Visited pages');
}

export const BROWSER_STATES = {
    'error-offline': async (page, preview) => {
        await preview.openApp(EMPTY);
        await preview.setOnline(false);
        await preview.submitAddress('docs.example');
        await page.getByText('No connection').waitFor();
    },
    'error-not-found': async (page, preview) => {
        await preview.openApp(EMPTY);
        await preview.submitAddress('missing.test');
        await page.getByText('Site not found').waitFor();
    },
    'address-editor': async (page, preview) => {
        await preview.openApp(SAMPLE);
        await pressButtons(page, 'Search or enter address');
        await page.keyboard.type('wi');
    },
    'address-editor-empty': async (page, preview) => {
        await preview.openApp(EMPTY);
        await pressButtons(page, 'Search or enter address');
    },
    'find-in-page': async (page, preview) => {
        await openArticle(preview, MINUTE_MS);
        await pressButtons(page, 'Menu', 'Find in page');
        await page.keyboard.type('the');
    },
    'external-link': async (page, preview) => {
        await preview.openApp(EMPTY);
        await preview.loadPage('http://example.com');
        await preview.tapPage(PLAIN_PAGE.mailLink);
        await page.getByText('Open your mail app?').waitFor();
    },
    tabs: async (page, preview) => {
        await preview.openApp({ ...SAMPLE, domainLimits: [{ domain: 'github.com', dailyMinutes: 1, enabled: true }] });
        await pressButtons(page, 'Tabs, 4 open', 'Close Attention economy');
    },
    'tabs-full': async (page, preview) => {
        await preview.openApp(EMPTY);
        for (let tabCount = 1; tabCount < 10; tabCount += 1) {
            await pressButtons(page, `Tabs, ${tabCount} open`, 'New tab');
        }
        await pressButtons(page, 'Tabs, 10 open');
    },
    'visited-pages': openVisitedPages,
    'visited-pages-no-match': async (page, preview) => {
        await openVisitedPages(page, preview);
        await page.getByLabel('Search visited pages').fill('glacier');
    },
    'visited-pages-clear': async (page, preview) => {
        await openVisitedPages(page, preview);
        await pressButtons(page, 'Clear visited pages');
    },
    'visited-pages-empty': async (page, preview) => {
        await preview.openApp(EMPTY);
        await pressButtons(page, 'Menu', 'Visited pages');
    },
    bookmarks: async (page, preview) => {
        await preview.openApp(SAMPLE);
        await pressButtons(page, 'Edit bookmarks');
    },
    'bookmarks-rename': async (page, preview) => {
        await preview.openApp(SAMPLE);
        await pressButtons(page, 'Edit bookmarks', 'Rename GitHub');
    },
    'bookmarks-empty': async (page, preview) => {
        await preview.openApp(EMPTY);
        await pressButtons(page, 'Menu', 'Bookmarks');
    },
};
