import { getControl, pressButtons } from '../controls';
import { EMPTY, LONG_DOMAIN, MINUTE_MS, SAMPLE } from './stateInputs';

async function openHistory(page, preview, rangeLabel) {
    await preview.openApp(SAMPLE);
    await pressButtons(page, 'Dashboard', 'History');
    await getControl(page, rangeLabel, 'radio').click();
}

async function browseLongDomainForOneMinute(preview) {
    await preview.openApp({ ...EMPTY, distractingDomains: [{ domain: LONG_DOMAIN }] });
    await preview.loadPage(`https://${LONG_DOMAIN}`);
    await preview.advanceClock(MINUTE_MS);
}

async function openReview(page, preview, options) {
    await preview.openApp(options);
    await pressButtons(page, 'Dashboard', 'Your week');
}

function tapChart(page, position) {
    return page.getByRole('img', { name: /^Time (over|by day)/ }).click({ position });
}

function scrollToText(page, text) {
    return page.getByText(text, { exact: true }).evaluate(element => element.scrollIntoView());
}

export const REPORT_STATES = {
    dashboard: async (page, preview) => {
        await preview.openApp(SAMPLE);
        await pressButtons(page, 'Dashboard');
    },
    'dashboard-all-sites': async (page, preview) => {
        await preview.openApp(SAMPLE);
        await pressButtons(page, 'Dashboard');
        await page.getByText(/^All \d+ today$/).click();
        await scrollToText(page, 'Top sites');
    },
    'dashboard-empty': async (page, preview) => {
        await preview.openApp(EMPTY);
        await pressButtons(page, 'Dashboard');
    },
    'dashboard-one-minute': async (page, preview) => {
        await browseLongDomainForOneMinute(preview);
        await pressButtons(page, 'Dashboard');
    },
    'error-boundary': async (page, preview) => {
        await preview.openApp(EMPTY);
        // The Dashboard's subtitle needs this method, so its render throws.
        await page.evaluate(() => delete Date.prototype.getDay);
        await pressButtons(page, 'Dashboard');
        await page.getByText('Something went wrong').waitFor();
    },
    history: (page, preview) => openHistory(page, preview, '30 days'),
    'history-six-months': (page, preview) => openHistory(page, preview, '6 months'),
    'history-six-months-per-day': async (page, preview) => {
        await openHistory(page, preview, '6 months');
        await getControl(page, 'Per day', 'radio').click();
    },
    'history-readout': async (page, preview) => {
        await openHistory(page, preview, '30 days');
        await tapChart(page, { x: 150, y: 80 });
        await page.getByText(/^In total by/).waitFor();
    },
    'history-distracting-per-day': async (page, preview) => {
        await openHistory(page, preview, '7 days');
        await getControl(page, 'Per day', 'radio').click();
        await pressButtons(page, 'Distracting only');
    },
    'history-empty': async (page, preview) => {
        await preview.openApp(EMPTY);
        await pressButtons(page, 'Dashboard', 'History');
    },
    'history-one-minute': async (page, preview) => {
        await browseLongDomainForOneMinute(preview);
        await pressButtons(page, 'Dashboard', 'History');
    },
    domain: async (page, preview) => {
        await openHistory(page, preview, '30 days');
        await pressButtons(page, 'youtube.com');
    },
    'domain-six-months': async (page, preview) => {
        await openHistory(page, preview, '6 months');
        await pressButtons(page, 'youtube.com');
    },
    'domain-sections': async (page, preview) => {
        await openHistory(page, preview, '7 days');
        await pressButtons(page, 'youtube.com');
        await scrollToText(page, 'Sections');
    },
    'weekly-review': (page, preview) => openReview(page, preview, SAMPLE),
    'weekly-review-readout': async (page, preview) => {
        await openReview(page, preview, SAMPLE);
        await tapChart(page, { x: 180, y: 42 });
        await page.getByText(/^Wednesday, \d\d:00/).waitFor();
    },
    'weekly-review-strict': async (page, preview) => {
        await openReview(page, preview, { ...SAMPLE, settings: { isStrictModeEnabled: true } });
        await pressButtons(page, 'Set bedtime');
    },
    'weekly-review-empty': (page, preview) => openReview(page, preview, EMPTY),
    'domain-one-minute': async (page, preview) => {
        await browseLongDomainForOneMinute(preview);
        await pressButtons(page, 'Dashboard', LONG_DOMAIN);
    },
};
