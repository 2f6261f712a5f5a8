import { pressButtons } from '../controls';
import { PLAIN_PAGE } from '../preview';
import { EMPTY, MINUTE_MS, SAMPLE } from './stateInputs';
import { openArticle } from './stateActions';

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
