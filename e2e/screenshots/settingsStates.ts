import { getControl, pressButtons } from '../controls';
import { EMPTY, SAMPLE } from './stateInputs';
import { createSettingsState, openSettings, openWorkHours } from './stateActions';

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
