import { getControl, pressButtons } from '../controls';
import { EMPTY, LONG_DOMAIN, MINUTE_MS, SAMPLE } from './stateInputs';
import { STRICT, blockArticle, createSettingsState, openLimitForm, raiseLimit } from './stateActions';

export const LIMIT_STATES = {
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
    limits: createSettingsState(SAMPLE, 'Domain limits'),
    'limits-empty': createSettingsState(EMPTY, 'Domain limits'),
    'limit-form-duplicate': async (page, preview) => {
        await openLimitForm(page, preview);
        await getControl(page, 'Site', 'textbox').fill('reddit.com');
        await pressButtons(page, 'Save');
    },
    'limit-form-pasted-link': async (page, preview) => {
        await openLimitForm(page, preview);
        await getControl(page, 'Site', 'textbox').fill('https://m.twitch.tv/directory');
        await pressButtons(page, 'Save');
    },
    'limit-form-raise': raiseLimit,
    'limits-today-only': async (page, preview) => {
        await raiseLimit(page, preview);
        await getControl(page, 'Today only', 'radio').click();
        await pressButtons(page, 'Save');
    },
    'limit-form-strict': createSettingsState(STRICT, 'Domain limits', 'reddit.com', 'Increase daily limit'),
    'limits-pending-change': createSettingsState(STRICT, 'Domain limits', 'reddit.com', 'Increase daily limit', 'Save'),
    'distracting-domains': createSettingsState(SAMPLE, 'Distracting domains'),
    'distracting-domains-empty': createSettingsState(EMPTY, 'Distracting domains'),
};
