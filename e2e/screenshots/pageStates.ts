import { getTimer, pressButtons } from '../controls';
import { getReaderFrame, openLinkSheet } from '../pageOverlays';
import { PLAIN_PAGE } from '../preview';
import { EMPTY, LONG_DOMAIN, MINUTE_MS, SAMPLE } from './stateInputs';
import { dropPageActions, openArticle } from './stateActions';

const BEDTIME = { time: '2027-01-08T22:39:00Z', nightlyBlockSchedule: { enabled: true } };

async function openFeed(preview, browsingMs, options = {}) {
    const aggregateLimit = { enabled: true, dailyMinutes: 30 };
    await preview.openApp({ ...EMPTY, distractingDomains: ['feed.example'], aggregateLimit, ...options });
    await preview.loadPage('https://feed.example/');
    await preview.advanceClock(browsingMs);
}

async function openReader(page, preview, options = {}) {
    await openArticle(preview, 504_000, options);
    await pressButtons(page, 'Menu', 'Reader view');
    await getReaderFrame(page).getByRole('main').waitFor();
}

async function openReaderWithoutAnswer(page, preview) {
    await dropPageActions(page, 'postArticle');
    await openArticle(preview, MINUTE_MS);
    await pressButtons(page, 'Menu', 'Reader view');
}

async function openPlainPage(preview, host = 'example.com') {
    await preview.openApp(EMPTY);
    await preview.loadPage(`https://${host}/`);
}

export const PAGE_STATES = {
    'toolbar-collapsed': async (page, preview) => {
        await openFeed(preview, 504_000);
        await preview.swipePage(500);
    },
    'scroll-stop': async (page, preview) => {
        await openFeed(preview, 504_000, { settings: { scrollThresholdScreenCount: 10 } });
        await preview.swipeToScrollStop();
    },
    'timer-shared-limit-before-bedtime': async (page, preview) => {
        await openFeed(preview, 504_000, BEDTIME);
        await preview.swipePage(600, 3);
        await getTimer(page).click();
    },
    'timer-always-allowed': async (page, preview) => {
        await openFeed(preview, 504_000, { allowlist: ['feed.example/messages'] });
        await preview.loadPage('https://feed.example/messages');
        await getTimer(page).click();
    },
    'bedtime-warning-with-reminder': (page, preview) =>
        openFeed(preview, 20 * MINUTE_MS, { ...BEDTIME, settings: { timerCorner: 'tr' } }),
    'reminder-over-blocked': (page, preview) => openFeed(preview, 30 * MINUTE_MS, { sessionLimit: { minutes: 30 } }),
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
    menu: async (page, preview) => {
        await openArticle(preview, MINUTE_MS);
        await pressButtons(page, 'Menu');
    },
    'menu-unlimited-site-timer-hidden': async (page, preview) => {
        await openPlainPage(preview);
        await getTimer(page).click({ delay: 1000 });
        await pressButtons(page, 'Menu');
    },
    'menu-limited-section': async (page, preview) => {
        await openFeed(preview, MINUTE_MS, {
            distractingDomains: ['feed.example/explore'],
            domainLimits: [{ domain: 'feed.example', dailyMinutes: 25 }],
            settings: { grayscale: true },
        });
        await preview.loadPage('https://feed.example/explore');
        await pressButtons(page, 'Menu', 'Bookmark', 'Menu');
    },
    'menu-in-reader': async (page, preview) => {
        await openReader(page, preview);
        await pressButtons(page, 'Search or enter address', 'Menu');
    },
    'menu-focus-now': async (page, preview) => {
        await openFeed(preview, MINUTE_MS);
        await pressButtons(page, 'Menu', 'Focus now');
    },
    'link-sheet': async (page, preview) => {
        await openPlainPage(preview);
        await openLinkSheet(page, preview, PLAIN_PAGE.newWindowLink);
    },
    'link-sheet-long-address': async (page, preview) => {
        await openPlainPage(preview, LONG_DOMAIN);
        await openLinkSheet(page, preview, PLAIN_PAGE.redirectLink);
    },
    reader: (page, preview) => openReader(page, preview),
    'reader-largest-text-grayscale': (page, preview) =>
        openReader(page, preview, { settings: { readerTextSize: 36, grayscale: true } }),
    'reader-loading': openReaderWithoutAnswer,
    'reader-timeout': async (page, preview) => {
        await openReaderWithoutAnswer(page, preview);
        await preview.advanceClock(10_000);
    },
    'reader-no-article': async (page, preview) => {
        await openPlainPage(preview);
        await pressButtons(page, 'Menu', 'Reader view');
        await page.getByText('No article on this page').waitFor();
    },
    'menu-start-page': async (page, preview) => {
        await preview.openApp(SAMPLE);
        await pressButtons(page, 'Menu');
    },
};
