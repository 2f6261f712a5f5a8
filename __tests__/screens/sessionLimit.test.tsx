import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates } from '../../test/renderApp';
import { openSettingsScreen } from '../../test/screenActions';
import { getControl, pressButtons, pressControl } from '../../test/userActions';

describe('Session limit', () => {
    const openSessionLimit = (options = {}) => openSettingsScreen('Session limit', options);

    function fireSliderEvent(eventName, value) {
        fireEvent(screen.getByLabelText('Session length'), `RNCSlider${eventName}`, { nativeEvent: { value } });
        return flushUpdates();
    }

    it('shows the selected minutes, sound and repeat interval in Settings', async () => {
        await openSessionLimit();

        await pressControl('30 min', 'radio');
        await pressControl('Bell', 'radio');
        await pressControl('5 min', 'radio');
        await pressButtons('Back');

        expect(getControl('Session limit, 30 min · Bell · every 5 min')).toBeOnTheScreen();
    });

    it('plays a sound when it is selected', async () => {
        const app = await openSessionLimit();

        await pressControl('Beep', 'radio');

        expect(app.device.alerts.calls.sounds).toEqual(['beep']);
    });

    it.each([
        ['Decrease', { minutes: 1, repeatEveryMin: 0 }],
        ['Increase', { minutes: 240, repeatEveryMin: 30 }],
    ])('disables %s at %j', async (direction, sessionLimit) => {
        await openSessionLimit({ sessionLimit });

        expect(getControl(`${direction} session length`)).toBeDisabled();
        expect(getControl(`${direction} repeat interval`)).toBeDisabled();
    });

    it('shows the value under a slider drag without saving it', async () => {
        const app = await openSessionLimit();

        await fireSliderEvent('SlidingStart', 20);
        await fireSliderEvent('ValueChange', 3);

        expect(screen.getByText('3 min')).toBeOnTheScreen();
        expect(app.services.runtime.getState().preferences.sessionLimit.minutes).toBe(20);
    });

    it.each([
        ['the end of a drag', 'SlidingComplete'],
        ['an adjustment by a screen reader', 'ValueChange'],
    ])('saves the slider value on %s', async (_, eventName) => {
        const app = await openSessionLimit();

        await fireSliderEvent(eventName, 31);

        expect(app.services.runtime.getState().preferences.sessionLimit.minutes).toBe(35);
    });
});
