import { getControl, getTimer, pressButtons } from '../controls';
import { PLAIN_PAGE } from '../preview';
import { ARTICLE_URL, EMPTY, LONG_DOMAIN, MINUTE_MS, SAMPLE } from './stateInputs';

async function openArticle(preview, browsingMs, settings = {}) {
    const domainLimits = [{ domain: 'fieldnotes.example', dailyMinutes: 25, enabled: true }];
    await preview.openApp({ ...EMPTY, domainLimits, ...settings });
    await preview.loadPage(ARTICLE_URL);
    await preview.advanceClock(browsingMs);
}

function blockArticle(preview) {
    return openArticle(preview, 25 * MINUTE_MS, { sessionLimit: { minutes: 60 } });
}

export const BROWSER_STATES = {
    welcome: (page, preview) => preview.openApp({ settings: { isWelcomeCompleted: false } }),
    'welcome-setup': async (page, preview) => {
        await preview.openApp({ settings: { isWelcomeCompleted: false } });
        await pressButtons(page, 'Choose my limits');
        await getControl(page, 'YouTube', 'checkbox').click();
        await getControl(page, 'Reddit', 'checkbox').click();
    },
    'start-page': (page, preview) => preview.openApp(SAMPLE),
    'start-page-first-day': (page, preview) => preview.openApp(EMPTY),
    timer: (page, preview) => openArticle(preview, 504_000),
    'timer-red-past-an-hour': async (page, preview) => {
        await openArticle(preview, 4_510_000, { domainLimits: [] });
        await pressButtons(page, 'Dismiss');
    },
    'timer-amber-expanded': async (page, preview) => {
        await openArticle(preview, 17 * MINUTE_MS, { domainLimits: [] });
        await getTimer(page).click();
    },
    reminder: async (page, preview) => {
        await openArticle(preview, 1_267_000, { settings: { grayscale: true } });
        await getTimer(page).click();
    },
    'quota-warning': (page, preview) => openArticle(preview, 24 * MINUTE_MS, { sessionLimit: { minutes: 60 } }),
    blocked: (page, preview) => blockArticle(preview),
    'blocked-long-domain': async (page, preview) => {
        await preview.openApp({ ...EMPTY, domainLimits: [{ domain: LONG_DOMAIN, dailyMinutes: 1, enabled: true }] });
        await preview.loadPage(`https://${LONG_DOMAIN}`);
        await preview.advanceClock(MINUTE_MS);
    },
    'blocked-available-again': async (page, preview) => {
        await blockArticle(preview);
        await preview.applySettings({
            domainLimits: [{ domain: 'fieldnotes.example', dailyMinutes: 40, enabled: true }],
        });
    },
    interstitial: async (page, preview) => {
        await preview.openApp({ ...SAMPLE, settings: { isInterstitialEnabled: true } });
        await preview.submitAddress('instagram.com');
        await page.getByText('Take a breath').waitFor();
        await preview.advanceClock(3000);
    },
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
    menu: async (page, preview) => {
        await openArticle(preview, MINUTE_MS);
        await pressButtons(page, 'Menu');
    },
    'menu-start-page': async (page, preview) => {
        await preview.openApp(SAMPLE);
        await pressButtons(page, 'Menu');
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
