import { getControl, pressButtons } from '../controls';
import { EMPTY, LONG_DOMAIN, MINUTE_MS, SAMPLE } from './stateInputs';
import {
    STRICT,
    blockArticle,
    createBrowsingState,
    createSettingsState,
    dropPageActions,
    openLimitForm,
    raiseLimit,
} from './stateActions';

const ALL_RULES = {
    ...SAMPLE,
    aggregateLimit: { enabled: true, dailyMinutes: 120 },
    domainLimits: [
        { domain: 'youtube.com', pathPrefix: '/shorts', dailyMinutes: 10 },
        { domain: 'reddit.com', dailyMinutes: 30, weekendMinutes: 60 },
        { domain: 'instagram.com', dailyMinutes: 45 },
    ],
    allowlist: ['instagram.com/direct'],
};
const FEED_URL = 'https://feed.example/popular';
const DISTRACTING_FEED = { ...EMPTY, distractingDomains: ['feed.example'] };
const SECTION_LIMIT = {
    ...EMPTY,
    domainLimits: [{ domain: 'feed.example', pathPrefix: '/popular', dailyMinutes: 10 }],
};

export const LIMIT_STATES = {
    blocked: (page, preview) => blockArticle(preview),
    'blocked-section': createBrowsingState(SECTION_LIMIT, FEED_URL, 10),
    'blocked-link-loading': async (page, preview) => {
        await dropPageActions(page, '"url":"https://feed.example/"');
        await createBrowsingState(SECTION_LIMIT, FEED_URL, 10)(page, preview);
        await pressButtons(page, 'The rest of feed.example is open');
    },
    'blocked-shared-limit': createBrowsingState(
        {
            ...DISTRACTING_FEED,
            aggregateLimit: { enabled: true, dailyMinutes: 10 },
            allowlist: ['feed.example/messages'],
        },
        FEED_URL,
        10,
    ),
    'blocked-bedtime': createBrowsingState(
        { ...DISTRACTING_FEED, time: '2027-01-08T22:58:00Z', nightlyBlockSchedule: { enabled: true } },
        FEED_URL,
        14,
    ),
    'blocked-work-hours': createBrowsingState(
        {
            ...DISTRACTING_FEED,
            time: '2027-01-08T08:58:00Z',
            workHours: { enabled: true },
            settings: { isWorkHoursBlockEnabled: true },
        },
        FEED_URL,
        4,
    ),
    'blocked-pending-change': async (page, preview) => {
        await blockArticle(preview);
        await preview.applySettings({ settings: STRICT.settings });
        await pressButtons(page, 'Edit limit', 'Increase daily limit', 'Save');
    },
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
    limits: createSettingsState(ALL_RULES, 'Domain limits'),
    'limits-empty': createSettingsState(EMPTY, 'Domain limits'),
    'limit-form-section': async (page, preview) => {
        await openLimitForm(page, preview);
        await getControl(page, 'Site', 'textbox').fill('youtube.com/shorts');
    },
    'limit-form-weekend': createSettingsState(ALL_RULES, 'Domain limits', 'reddit.com'),
    'limit-form-shared': createSettingsState(ALL_RULES, 'Domain limits', 'All distracting sites'),
    'limit-form-duplicate': async (page, preview) => {
        await openLimitForm(page, preview);
        await getControl(page, 'Site', 'textbox').fill('reddit.com');
        await pressButtons(page, 'Save');
    },
    'limit-form-pasted-link': async (page, preview) => {
        await openLimitForm(page, preview);
        await getControl(page, 'Site', 'textbox').fill('https://m.youtube.com/shorts/abc');
        await pressButtons(page, 'Save');
    },
    'limit-form-used-up': async (page, preview) => {
        await blockArticle(preview);
        await pressButtons(page, 'Edit limit');
    },
    'limit-form-raise': raiseLimit,
    'limits-today-only': async (page, preview) => {
        await raiseLimit(page, preview);
        await getControl(page, 'Today only', 'radio').click();
        await pressButtons(page, 'Save');
    },
    'limit-form-strict': createSettingsState(STRICT, 'Domain limits', 'reddit.com', 'Increase daily limit'),
    'limits-pending-change': createSettingsState(STRICT, 'Domain limits', 'reddit.com', 'Increase daily limit', 'Save'),
    'limit-form-pending-change': createSettingsState(
        STRICT,
        'Domain limits',
        'reddit.com',
        'Increase daily limit',
        'Save',
        'reddit.com',
    ),
    'limit-form-delete-strict': createSettingsState(STRICT, 'Domain limits', 'reddit.com', 'Delete limit'),
    'menu-section-rules': async (page, preview) => {
        const options = {
            ...DISTRACTING_FEED,
            ...SECTION_LIMIT,
            aggregateLimit: { enabled: true },
            settings: STRICT.settings,
        };
        await createBrowsingState(options, FEED_URL, 1)(page, preview);
        await pressButtons(page, 'Menu');
    },
    'allowlist-form': createSettingsState(SAMPLE, 'Domain limits', 'Add'),
    'distracting-domains-pending-removal': createSettingsState(STRICT, 'Distracting domains', 'Remove x.com'),
    'distracting-domains-confirmation': createSettingsState(STRICT, 'Distracting domains', 'Add tiktok.com'),
    'distracting-domains': createSettingsState(SAMPLE, 'Distracting domains'),
    'distracting-domains-empty': createSettingsState(EMPTY, 'Distracting domains'),
};
