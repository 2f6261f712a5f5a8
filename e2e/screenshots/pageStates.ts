import { getTimer, pressButtons } from '../controls';
import { EMPTY, MINUTE_MS, SAMPLE } from './stateInputs';
import { openArticle } from './stateActions';

const BEDTIME = { time: '2027-01-08T22:39:00Z', nightlyBlockSchedule: { enabled: true } };

async function openFeed(preview, browsingMs, options = {}) {
    const aggregateLimit = { enabled: true, dailyMinutes: 30 };
    await preview.openApp({ ...EMPTY, distractingDomains: ['feed.example'], aggregateLimit, ...options });
    await preview.loadPage('https://feed.example/');
    await preview.advanceClock(browsingMs);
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
    'menu-start-page': async (page, preview) => {
        await preview.openApp(SAMPLE);
        await pressButtons(page, 'Menu');
    },
};
