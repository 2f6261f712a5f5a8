import { fireEvent, screen, within } from '@testing-library/react-native';
import { flushUpdates, launchApp } from '../../test/renderApp';
import {
    getControl,
    getHeading,
    loadPage,
    pressButtons,
    pressControl,
    queryControl,
    submitAddress,
} from '../../test/userActions';

const MINUTE_MS = 60_000;

async function openSetup(options = {}) {
    const app = await launchApp(options);
    await pressButtons('Choose my limits');
    return app;
}

function selectOption(groupLabel, name) {
    fireEvent.press(within(screen.getByLabelText(groupLabel)).getByRole('radio', { name }));
}

describe('Welcome', () => {
    it('says that only time in Awhile is measured', async () => {
        await launchApp();

        expect(screen.getByText(/Only time in Awhile is measured/)).toBeOnTheScreen();
    });

    it('opens the start page without limits on "Just browse"', async () => {
        await launchApp();

        await pressButtons('Just browse');

        expect(getControl('Limit a site')).toBeOnTheScreen();
    });

    it('is not shown again after a restart', async () => {
        const app = await launchApp();
        await pressButtons('Just browse');

        await app.restartApp();

        expect(getHeading('Awhile')).toBeOnTheScreen();
    });
});

describe('Setup', () => {
    it('leads to a block once the selected daily time has passed on a selected site', async () => {
        const app = await openSetup();
        await pressControl('Reddit', 'checkbox');
        selectOption('Daily time', '15 min');
        await pressButtons('Start browsing');

        loadPage('reddit.com');
        app.advanceClock(900_000);

        expect(screen.getByText('Available again at 00:00')).toBeOnTheScreen();
    });

    it('limits only the sites that remain selected', async () => {
        await openSetup();

        await pressControl('Reddit', 'checkbox');
        await pressControl('YouTube', 'checkbox');
        await pressControl('Reddit', 'checkbox');
        await pressButtons('Start browsing');

        expect(getControl('youtube.com, 30 min left')).toBeOnTheScreen();
        expect(queryControl('reddit.com')).not.toBeOnTheScreen();
    });

    it.each(['Domain limits, 1 site · 1 h for all distracting', 'Quiet hours, Off', 'Feeds, Stop every 20 screens'])(
        'defaults to "%s"',
        async expectedName => {
            await openSetup();
            await pressControl('Reddit', 'checkbox');

            await pressButtons('Start browsing', 'Settings');

            expect(getControl(expectedName)).toBeOnTheScreen();
        },
    );

    it.each([
        ['All distracting sites', '30 min', 'Domain limits, 1 site · 30 min for all distracting'],
        ['All distracting sites', 'No limit', 'Domain limits, 1 site'],
        ['Daily time', '2 h', 'Domain limits, 1 site · 2 h for all distracting'],
    ])('saves "%s" of "%s" as "%s"', async (groupLabel, optionName, expectedName) => {
        await openSetup();
        await pressControl('Reddit', 'checkbox');

        selectOption(groupLabel, optionName);
        await pressButtons('Start browsing', 'Settings');

        expect(getControl(expectedName)).toBeOnTheScreen();
    });

    it('sets no aggregate limit without a site', async () => {
        await openSetup();

        await pressButtons('Start browsing', 'Settings');

        expect(getControl('Domain limits, None yet')).toBeOnTheScreen();
    });

    it('does not offer declined scroll stops again on the start page', async () => {
        await openSetup();
        await pressControl('Reddit', 'checkbox');
        await pressControl('Scroll stops', 'switch');

        await pressButtons('Start browsing');

        expect(queryControl('Add stops')).not.toBeOnTheScreen();
    });

    it('saves the session length', async () => {
        await openSetup();

        selectOption('Session length', '10 min');
        await pressButtons('Start browsing', 'Settings');

        expect(getControl('Session limit, 10 min · Chime · once')).toBeOnTheScreen();
    });

    it('enables the interstitial for the selected sites', async () => {
        await openSetup();
        await pressControl('Reddit', 'checkbox');
        await pressControl('Pause before distracting sites', 'switch');
        await pressButtons('Start browsing');

        submitAddress('reddit.com');

        expect(getHeading('Take a breath')).toBeOnTheScreen();
    });

    it('keeps the selection while work hours are set', async () => {
        await openSetup();
        await pressControl('Reddit', 'checkbox');

        await pressButtons('Work hours');
        await pressControl('Track work hours', 'switch');
        await pressButtons('Back');

        expect(getControl('Work hours, Mon–Fri · 09:00–17:00')).toBeOnTheScreen();
        expect(getControl('Reddit', 'checkbox')).toBeChecked();
    });

    it('requests the permission once, when notifications are switched on', async () => {
        const app = await openSetup();

        await pressControl('Notifications', 'switch');

        expect(app.device.notifications.recordStore.getState().permissionRequestCount).toBe(1);
    });
});

describe('short videos from 22:15, after Setup with 2 h for YouTube and bedtime', () => {
    async function watchUntilBedtime() {
        const app = await openSetup({ time: '2027-03-10T22:15Z' });
        await pressControl('YouTube', 'checkbox');
        selectOption('Daily time', '2 h');
        await pressControl('Bedtime', 'switch');
        await pressButtons('Start browsing');
        loadPage('youtube.com/shorts/abc');
        app.advanceClock(45 * MINUTE_MS);
        return app;
    }

    it.each([
        ['23:00', 0],
        ['00:01', 61],
        ['02:00', 180],
    ])('are blocked at %s', async (_time, elapsedMinutes) => {
        const app = await watchUntilBedtime();

        app.advanceClock(elapsedMinutes * MINUTE_MS);
        await flushUpdates();

        expect(screen.getByText('Available again at 07:00')).toBeOnTheScreen();
    });

    it('leave the whole quota of the next day', async () => {
        const app = await watchUntilBedtime();
        app.advanceClock(180 * MINUTE_MS);
        await pressButtons('Go back');

        app.advanceClock(300 * MINUTE_MS);
        await flushUpdates();

        expect(getControl('youtube.com, 2 h left')).toBeOnTheScreen();
    });
});

describe('five sites for 14 min each, after Setup with its default minutes', () => {
    const SITE_NAMES = ['YouTube', 'Instagram', 'TikTok', 'Reddit', 'Facebook'];

    async function selectSites(names) {
        for (const name of names) {
            await pressControl(name, 'checkbox');
        }
    }

    function browseSites(app, addresses, minutesPerSite) {
        for (const address of addresses) {
            loadPage(address);
            app.advanceClock(minutesPerSite * MINUTE_MS);
        }
    }

    it('are blocked after one hour in total', async () => {
        const app = await openSetup();
        await selectSites(SITE_NAMES);
        await pressButtons('Start browsing');
        browseSites(app, ['youtube.com', 'instagram.com', 'tiktok.com', 'reddit.com'], 14);

        browseSites(app, ['facebook.com'], 4);
        await flushUpdates();

        expect(screen.getByText('Available again at 00:00')).toBeOnTheScreen();
    });
});
