import { getControl, pressButtons } from '../controls';
import { EMPTY, SAMPLE } from './stateInputs';

/** The state reached from `options` by opening Settings and pressing `buttonNames`. */
function createSettingsState(options, ...buttonNames) {
    return async (page, preview) => {
        await preview.openApp(options);
        await pressButtons(page, 'Settings', ...buttonNames);
    };
}

const openSettings = createSettingsState(SAMPLE);
const openLimitForm = createSettingsState(SAMPLE, 'Domain limits', 'Add a limit');
const openWorkHours = createSettingsState(SAMPLE, 'Work hours');
const raiseLimit = createSettingsState(SAMPLE, 'Domain limits', 'reddit.com', 'Increase daily limit');
const STRICT = { ...SAMPLE, settings: { isStrictModeEnabled: true } };

export const SETTINGS_STATES = {
    settings: openSettings,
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
        await preview.openApp(EMPTY);
        await page.evaluate(() => {
            // An object without getItem makes every read throw.
            Object.defineProperty(window, 'localStorage', { value: {} });
            return window.preview.resetData();
        });
        await pressButtons(page, 'Settings');
    },
    'session-limit': createSettingsState(SAMPLE, 'Session limit'),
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
    'distracting-domains': createSettingsState(SAMPLE, 'Distracting domains'),
    'distracting-domains-empty': createSettingsState(EMPTY, 'Distracting domains'),
    'grayscale-scope': createSettingsState({ settings: { grayscale: true } }, 'Grayscale applies to'),
    'search-engine': createSettingsState(EMPTY, 'Search engine'),
    appearance: createSettingsState({ settings: { accentColor: 'teal' } }, 'Theme, color and timer'),
    about: createSettingsState(EMPTY, 'About'),
    'clear-browsing-data': createSettingsState(EMPTY, 'Clear browsing data'),
    'clear-usage-history': createSettingsState(EMPTY, 'Clear usage history'),
};
