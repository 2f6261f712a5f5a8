import { getControl, pressButtons } from '../controls';
import { EMPTY, SAMPLE } from './stateInputs';
import { createSettingsState, openSettings, openWorkHours } from './stateActions';

const RULES = {
    ...SAMPLE,
    distractingDomains: ['youtube.com/shorts', 'reddit.com', 'instagram.com'],
    aggregateLimit: { enabled: true },
    nightlyBlockSchedule: { enabled: true, weekdays: [0, 1, 2, 3, 4, 5] },
    settings: {
        isWorkHoursBlockEnabled: true,
        isInterstitialEnabled: true,
        scrollThresholdScreenCount: 20,
        shouldHideYouTubeRecommendations: true,
    },
};
const STRICT_RULES = { ...RULES, settings: { ...RULES.settings, isStrictModeEnabled: true } };

async function openUnreadApp(page, preview) {
    await preview.openApp(EMPTY);
    await page.evaluate(() => {
        // An object without getItem makes every read throw.
        Object.defineProperty(window, 'localStorage', { value: {} });
        return window.preview.resetData();
    });
}

async function editStrictBedtime(page, preview) {
    await createSettingsState(STRICT_RULES, 'Quiet hours')(page, preview);
    await getControl(page, 'Bedtime', 'switch').click();
    await page.getByLabel('End hour').fill('06');
}

export const SETTINGS_STATES = {
    settings: createSettingsState(RULES),
    'settings-strict': async (page, preview) => {
        await createSettingsState(STRICT_RULES)(page, preview);
        await getControl(page, 'Strict mode', 'switch').click();
    },
    'quiet-hours': createSettingsState(RULES, 'Quiet hours'),
    'quiet-hours-empty': createSettingsState(EMPTY, 'Quiet hours'),
    'quiet-hours-strict': editStrictBedtime,
    'quiet-hours-unsaved': async (page, preview) => {
        await editStrictBedtime(page, preview);
        await pressButtons(page, 'Back');
    },
    feeds: createSettingsState(RULES, 'Feeds'),
    'feeds-empty': createSettingsState(EMPTY, 'Feeds'),
    'feeds-strict': async (page, preview) => {
        await createSettingsState(STRICT_RULES, 'Feeds')(page, preview);
        await getControl(page, '40 screens', 'radio').click();
    },
    'start-page-reads-failing': openUnreadApp,
    'settings-notifications-denied': async (page, preview) => {
        await openSettings(page, preview);
        await page.evaluate(() => window.preview.setNotificationsDenied(true));
        await getControl(page, 'Grayscale', 'switch').click();
        await getControl(page, 'Notifications', 'switch').click();
        await getControl(page, 'About').scrollIntoViewIfNeeded();
    },
    'settings-writes-failing': async (page, preview) => {
        await openSettings(page, preview);
        await page.evaluate(() => window.preview.setWritesFailing(true));
        await preview.applySettings({ settings: { grayscale: true } });
    },
    'settings-reads-failing': async (page, preview) => {
        await openUnreadApp(page, preview);
        await pressButtons(page, 'Settings');
    },
    'damaged-data': async (page, preview) => {
        await preview.openApp(EMPTY);
        await page.evaluate(() => localStorage.setItem('awhile/domainLimits', '[{"id":"1"}'));
        await page.reload();
        await page.getByText('Some saved data was damaged').waitFor();
    },
    'session-limit': createSettingsState(SAMPLE, 'Session limit'),
    'strict-mode-dialog': async (page, preview) => {
        await openSettings(page, preview);
        await getControl(page, 'Strict mode', 'switch').click();
    },
    'work-hours': openWorkHours,
    'work-hours-overnight': createSettingsState(
        { workHours: { enabled: true, startMinute: 1320, endMinute: 360 } },
        'Work hours',
    ),
    'work-hours-error': async (page, preview) => {
        await openWorkHours(page, preview);
        await page.getByLabel('End hour').fill('09');
    },
    'grayscale-scope': createSettingsState({ settings: { grayscale: true } }, 'Grayscale applies to'),
    'search-engine': createSettingsState(EMPTY, 'Search engine'),
    appearance: createSettingsState({ settings: { accentColor: 'teal' } }, 'Theme, color and timer'),
    about: createSettingsState(EMPTY, 'About'),
    'clear-browsing-data': createSettingsState(EMPTY, 'Clear browsing data'),
    'clear-usage-history': createSettingsState(EMPTY, 'Clear usage history'),
};
