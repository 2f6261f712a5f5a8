import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFakeStore } from '../../dev/fakeStore';
import { version } from '../../package.json';
import { createPhoneLinks } from '../../src/device/links';
import { openSettings, openSettingsOverPage, openSettingsScreen } from '../../test/screenActions';
import { getControl, getHeading, pressButtons, pressControl, submitAddress } from '../../test/userActions';
import { getPageConfig, getPendingUrl } from '../../test/webView/engine';

describe('browsing settings', () => {
    it('sends searches to the selected engine', async () => {
        await openSettings();
        await pressButtons('Search engine');
        await pressControl('Bing', 'radio');
        await pressButtons('Back', 'Back');

        submitAddress('cats');

        expect(getPendingUrl()).toBe('https://www.bing.com/search?q=cats');
    });

    it('restores the color of a page outside the selected grayscale scope', async () => {
        await openSettingsOverPage({ settings: { grayscale: true } });
        await pressButtons('Grayscale applies to');

        await pressControl('Distracting sites only', 'radio');

        expect(getPageConfig()).toMatchObject({ isGrayscale: false });
    });

    it('applies background play to the open page', async () => {
        await openSettingsOverPage();

        await pressControl('Background play', 'switch');

        expect(getPageConfig()).toMatchObject({ isBackgroundPlayEnabled: true });
    });

    it('offers "Set as default browser" only on Android', async () => {
        await openSettings({ deviceOverrides: { links: createPhoneLinks() } });

        expect(screen.queryAllByText('Set as default browser')).toHaveLength(Platform.select({ android: 1, ios: 0 }));
    });
});

describe('Appearance', () => {
    it.each([
        ['Dark', 'Dark · Blue · Bottom right'],
        ['Teal', 'System · Teal · Bottom right'],
        ['Top left', 'System · Blue · Top left'],
    ])('shows the selection %s in Settings as "%s"', async (optionName, expectedText) => {
        await openSettingsScreen('Theme, color and timer');

        await pressControl(optionName, 'radio');
        await pressButtons('Back');

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it('draws the screen in the selected theme', async () => {
        await openSettingsScreen('Theme, color and timer');

        await pressControl('Dark', 'radio');

        expect(getHeading('Appearance')).toHaveStyle({ color: '#ECEDEF' });
    });
});

describe('row values', () => {
    it.each([
        ['Domain limits, None yet', {}],
        [
            'Domain limits, 1 site · 1 h for all distracting',
            { domainLimits: [{ domain: 'x.com', dailyMinutes: 5 }], aggregateLimit: { enabled: true } },
        ],
        ['Distracting domains, 2 sites', { distractingDomains: ['x.com', 'youtube.com/shorts'] }],
        ['Quiet hours, Off', { settings: { isWorkHoursBlockEnabled: true } }],
        ['Quiet hours, Bedtime 23:00–07:00', { nightlyBlockSchedule: { enabled: true } }],
        [
            'Quiet hours, During work hours',
            { workHours: { enabled: true }, settings: { isWorkHoursBlockEnabled: true } },
        ],
        ['Work hours, Sun–Thu · 09:00–17:00', { workHours: { enabled: true, weekdays: [0, 1, 2, 3, 4] } }],
        ['Feeds, Off', {}],
        ['Feeds, Stop every 20 screens', { settings: { scrollThresholdScreenCount: 20 } }],
        ['Feeds, No Shorts feed', { settings: { shouldHideYouTubeShorts: true } }],
    ])('shows "%s"', async (expectedName, options) => {
        await openSettings(options);

        expect(getControl(expectedName)).toBeOnTheScreen();
    });

    it.each([
        ['Domain limits', 'button', /^aggregateLimit$/],
        ['Quiet hours', 'button', /^nightlyBlockSchedule$/],
        ['Feeds', 'button', /^settings$/],
        ['Search engine', 'button', /^settings$/],
        ['Strict mode', 'switch', /^settings$/],
        ['Grayscale', 'switch', /^settings$/],
    ])('shows the %s %s as unread when reading %s fails', async (title, role, keyPattern) => {
        const store = createFakeStore();
        store.setFailingReads(keyPattern);

        await openSettings({ store });

        expect(getControl(`${title}, Couldn’t be read`, role)).toBeOnTheScreen();
    });
});

it.each([`Version ${version}`, 'The safe-browsing check'])('shows "%s" in About', async expectedText => {
    await openSettings();

    await pressButtons('About');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
