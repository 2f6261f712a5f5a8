import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates, renderApp } from '../../test/renderApp';
import {
    fillField,
    getControl,
    pressButtons,
    pressControl,
    queryControl,
    renderAppWithPage,
} from '../../test/userActions';

describe('Session limit', () => {
    async function openSessionLimit(options = {}) {
        const app = await renderApp(options);
        await pressButtons('Settings', 'Session limit');
        return app;
    }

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

describe('Distracting domains', () => {
    async function openDistractingDomains() {
        await renderApp({ distractingDomains: ['feed.example'] });
        await pressButtons('Settings', 'Distracting domains');
    }

    it('moves a typed domain from the field to the list', async () => {
        await openDistractingDomains();
        fillField('Site', 'video.example');

        await pressButtons('Add');

        expect(getControl('Remove video.example')).toBeOnTheScreen();
        expect(screen.getByLabelText('Site')).toHaveDisplayValue('');
    });

    it('refuses a duplicate with a message', async () => {
        await openDistractingDomains();
        fillField('Site', 'feed.example');

        await pressButtons('Add');

        expect(screen.getByText('Already marked as distracting')).toBeOnTheScreen();
    });

    it('removes a domain', async () => {
        await openDistractingDomains();

        await pressButtons('Remove feed.example');

        expect(screen.getByText('No sites yet')).toBeOnTheScreen();
    });

    it('restores a removed domain on Undo', async () => {
        await openDistractingDomains();

        await pressButtons('Remove feed.example', 'Undo');

        expect(getControl('Remove feed.example')).toBeOnTheScreen();
    });

    it.each([
        ['most used', 'example.com'],
        ['popular', 'reddit.com'],
    ])('moves the %s site %s from the suggestions to the list', async (_, domain) => {
        const app = await renderAppWithPage();
        app.advanceClock(60_000);
        await pressButtons('Menu', 'Settings', 'Distracting domains');

        await pressButtons(`Add ${domain}`);

        expect(getControl(`Remove ${domain}`)).toBeOnTheScreen();
        expect(queryControl(`Add ${domain}`)).not.toBeOnTheScreen();
    });
});
