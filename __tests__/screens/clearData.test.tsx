import { screen } from '@testing-library/react-native';
import { openSettings, openSettingsOverPage } from '../../test/screenActions';
import { pressButtons, queryControl, typeAddress } from '../../test/userActions';
import { getMountedTabIds } from '../../test/webView/engine';

describe('data settings', () => {
    it('closes the open page on Clear browsing data', async () => {
        await openSettingsOverPage();

        await pressButtons('Clear browsing data', 'Clear');

        expect(getMountedTabIds()).toEqual([]);
    });

    it('suggests no visited page after Clear browsing data', async () => {
        await openSettingsOverPage();
        await pressButtons('Clear browsing data', 'Clear', 'Back');

        typeAddress('exam');

        expect(queryControl('Example')).not.toBeOnTheScreen();
    });

    it.each([
        [1, 'Clear'],
        [0, 'Cancel'],
    ])('clears site data %i times after "%s"', async (expectedCount, buttonName) => {
        const app = await openSettings();

        await pressButtons('Clear browsing data', buttonName);

        expect(app.device.calls.clearBrowsingDataCount).toBe(expectedCount);
    });

    it.each([
        [/Today’s limits start over/, false],
        [/today’s usage is kept/, true],
    ])('says %s before clearing usage with isStrictModeEnabled = %s', async (expectedText, isStrictModeEnabled) => {
        await openSettings({ settings: { isStrictModeEnabled } });

        await pressButtons('Clear usage history');

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });
});
