import { getTimer, pressButtons } from '../controls';
import { MINUTE_MS, SAMPLE } from './stateInputs';
import { openArticle } from './stateActions';

export const PAGE_STATES = {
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
