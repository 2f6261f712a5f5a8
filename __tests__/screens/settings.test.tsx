import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFakeStore } from '../../dev/fakeStore';
import { version } from '../../package.json';
import { createPhoneLinks } from '../../src/device/links';
import { getColors } from '../../src/theme/colors';
import { flushUpdates, launchApp, renderApp } from '../../test/renderApp';
import {
    getControl,
    getHeading,
    openAddressEditor,
    pressButtons,
    pressControl,
    queryControl,
    renderAppWithPage,
    submitAddress,
} from '../../test/userActions';
import { getMountedTabIds, getPageConfig, getPendingUrl } from '../../test/webView/engine';

async function openSettings(options = {}) {
    const app = await renderApp(options);
    await pressButtons('Settings');
    return app;
}

async function openSettingsOverPage(options = {}) {
    const app = await renderAppWithPage(options);
    await pressButtons('Menu', 'Settings');
    return app;
}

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
    it('shows the selected theme, color and corner in Settings, drawn in that theme', async () => {
        await openSettings();
        await pressButtons('Theme, color and timer');

        await pressControl('Dark', 'radio');
        await pressControl('Teal', 'radio');
        await pressControl('Top left', 'radio');
        await pressButtons('Back');

        expect(screen.getByText('Dark · Teal · Top left')).toHaveStyle({
            color: getColors('dark', 'teal').textSecondary,
        });
    });
});

describe('denied notification permission', () => {
    async function denyPermission() {
        const app = await openSettings();
        app.device.notifications.setPermissionGranted(false);
        await pressControl('Notifications', 'switch');
        return app;
    }

    it('shows a hint', async () => {
        await denyPermission();

        expect(screen.getByText(/Off in phone settings/)).toBeOnTheScreen();
    });

    it('offers the phone settings', async () => {
        const app = await denyPermission();

        await pressButtons('Open phone settings');

        expect(app.device.links.calls).toEqual([{ type: 'openAppSettings' }]);
    });

    it('hides the hint when the app returns with the permission granted', async () => {
        const app = await denyPermission();
        await app.setForeground(false);

        app.device.notifications.setPermissionGranted(true);
        await app.setForeground(true);

        expect(screen.queryByText(/Off in phone settings/)).not.toBeOnTheScreen();
    });
});

describe('strict mode switch', () => {
    it.each([
        [true, 'Turn on'],
        [false, 'Cancel'],
    ])('has checked = %s after "%s" in its confirmation', async (checked, buttonName) => {
        await openSettings();
        await pressControl('Strict mode', 'switch');

        await pressButtons(buttonName);

        expect(screen.getByRole('switch', { name: 'Strict mode', checked })).toBeOnTheScreen();
    });

    it('shows a pending exit when switched off', async () => {
        await openSettings({ settings: { isStrictModeEnabled: true } });

        await pressControl('Strict mode', 'switch');

        expect(screen.getByText(/Ends at midnight/)).toBeOnTheScreen();
    });

    it('stays on after midnight once its pending exit is canceled', async () => {
        const app = await openSettings({ time: '2027-03-10T23:59Z', settings: { isStrictModeEnabled: true } });
        await pressControl('Strict mode', 'switch');

        await pressButtons('Cancel the change to Strict mode');
        app.advanceClock(60_000);
        await flushUpdates();

        expect(getControl('Strict mode', 'switch')).toBeChecked();
    });
});

describe('interstitial switch in strict mode', () => {
    const OPTIONS = { time: '2027-03-10T23:59Z', settings: { isStrictModeEnabled: true, isInterstitialEnabled: true } };

    it('stays on with a pending change when pressed', async () => {
        await openSettings(OPTIONS);

        await pressControl('Pause before distracting sites', 'switch');

        expect(getControl('Pause before distracting sites', 'switch')).toBeChecked();
        expect(screen.getByText('Switches off at midnight')).toBeOnTheScreen();
    });

    it('switches off at midnight', async () => {
        const app = await openSettings(OPTIONS);
        await pressControl('Pause before distracting sites', 'switch');

        app.advanceClock(60_000);
        await flushUpdates();

        expect(getControl('Pause before distracting sites', 'switch')).not.toBeChecked();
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

describe('data settings', () => {
    it('removes tabs, visited pages and site data on Clear browsing data', async () => {
        const app = await openSettingsOverPage();

        await pressButtons('Clear browsing data', 'Clear', 'Back');
        openAddressEditor();

        expect(getMountedTabIds()).toEqual([]);
        expect(queryControl('Example')).not.toBeOnTheScreen();
        expect(app.device.calls.clearBrowsingDataCount).toBe(1);
    });

    it('clears nothing on Cancel', async () => {
        const app = await openSettings();

        await pressButtons('Clear browsing data', 'Cancel');

        expect(app.device.calls.clearBrowsingDataCount).toBe(0);
    });

    it.each([
        [/Today’s limits start over/, false],
        [/today’s usage is kept/, true],
    ])('says %s before clearing usage with isStrictModeEnabled = %s', async (expectedText, isStrictModeEnabled) => {
        await openSettings({ settings: { isStrictModeEnabled } });

        await pressButtons('Clear usage history');

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it('shows the package version and the safe-browsing disclosure in About', async () => {
        await openSettings();

        await pressButtons('About');

        expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
        expect(screen.getByText('The safe-browsing check')).toBeOnTheScreen();
    });
});

describe('storage failure', () => {
    async function failSettingWrite() {
        const app = await openSettings();
        app.device.store.setWritesFailing(true);
        await pressControl('Grayscale', 'switch');
        return app;
    }

    async function openUnreadSessionLimit() {
        const store = createFakeStore([['sessionLimit', '{"minutes":45,"sound":"bell","repeatEveryMin":0}']]);
        store.setFailingReads(/sessionLimit/);
        const app = await openSettings({ store });
        await pressButtons('Session limit, Couldn’t be read');
        return app;
    }

    it('keeps an unsaved change and says that it is unsaved', async () => {
        await failSettingWrite();

        expect(getControl('Grayscale', 'switch')).toBeChecked();
        expect(getHeading('Changes aren’t being saved')).toBeOnTheScreen();
    });

    it('hides the notice once Retry has saved the change', async () => {
        const app = await failSettingWrite();
        app.device.store.setWritesFailing(false);

        await pressButtons('Retry');

        expect(screen.queryByText('Changes aren’t being saved')).not.toBeOnTheScreen();
    });

    it('replaces the controls of an unread setting with a notice', async () => {
        await openUnreadSessionLimit();

        expect(getHeading('Couldn’t read some of your data')).toBeOnTheScreen();
        expect(screen.queryAllByRole('radio')).toHaveLength(0);
    });

    it('shows the stored value once Retry has read it', async () => {
        const app = await openUnreadSessionLimit();
        app.device.store.setFailingReads(null);

        await pressButtons('Retry');

        expect(screen.getByText('45 min')).toBeOnTheScreen();
    });

    it('shows Welcome once Retry has read the settings of a fresh install', async () => {
        const store = createFakeStore();
        store.setFailingReads(/^settings$/);
        await launchApp({ store });
        await pressButtons('Settings');
        store.setFailingReads(null);

        await pressButtons('Retry');

        expect(getControl('Just browse')).toBeOnTheScreen();
    });
});

it('requests the notification permission for background play on Android only', async () => {
    const app = await openSettings();

    await pressControl('Background play', 'switch');

    const { permissionRequestCount } = app.device.notifications.recordStore.getState();
    expect(permissionRequestCount).toBe(Platform.select({ android: 1, ios: 0 }));
});
