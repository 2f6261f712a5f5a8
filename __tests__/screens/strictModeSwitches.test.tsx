import { screen } from '@testing-library/react-native';
import { flushUpdates } from '../../test/renderApp';
import { openSettings } from '../../test/screenActions';
import { getControl, pressButtons, pressControl } from '../../test/userActions';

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
