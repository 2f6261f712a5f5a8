import { fireEvent, screen, within } from '@testing-library/react-native';
import { launchApp } from '../../test/renderApp';
import {
    getControl,
    getHeading,
    loadPage,
    pressButtons,
    pressControl,
    queryControl,
    submitAddress,
} from '../../test/userActions';

async function openSetup() {
    const app = await launchApp();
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
