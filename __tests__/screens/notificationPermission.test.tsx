import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { openSettings } from '../../test/screenActions';
import { pressButtons, pressControl } from '../../test/userActions';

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

it('requests the notification permission for background play on Android only', async () => {
    const app = await openSettings();

    await pressControl('Background play', 'switch');

    const { permissionRequestCount } = app.device.notifications.recordStore.getState();
    expect(permissionRequestCount).toBe(Platform.select({ android: 1, ios: 0 }));
});
