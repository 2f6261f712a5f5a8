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

describe('Work hours', () => {
    async function openWorkHours(options = {}) {
        await renderApp(options);
        await pressButtons('Dashboard', 'Set your work hours');
    }

    /** Enters `text` one character at a time, as the form saves on each keystroke. */
    function typeTime(label, text) {
        fireEvent(screen.getByLabelText(label), 'focus');
        fillField(label, text.slice(0, 1));
        fillField(label, text);
        fireEvent(screen.getByLabelText(label), 'blur');
        return flushUpdates();
    }

    it('shows the edited schedule in Settings', async () => {
        await renderApp({ workHours: { enabled: true } });
        await pressButtons('Settings', 'Work hours');

        await typeTime('Start hour', '8');
        await typeTime('End minute', '30');
        await pressControl('Friday', 'checkbox');
        await pressButtons('Back');

        expect(getControl('Work hours, Mon–Thu · 08:00–17:30')).toBeOnTheScreen();
    });

    it('draws an overnight window', async () => {
        await openWorkHours();

        await typeTime('Start hour', '22');
        await typeTime('End hour', '6');

        expect(getControl('22:00–06:00, overnight', 'img')).toBeOnTheScreen();
    });

    it.each([
        ['Start hour', '17', 'Start must differ from end'],
        ['Start hour', '25', 'Enter an hour from 0 to 23'],
        ['End minute', '60', 'Enter minutes from 0 to 59'],
    ])('keeps the saved window for %s %s and says "%s"', async (label, text, expectedMessage) => {
        await openWorkHours();

        await typeTime(label, text);

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
        expect(getControl('09:00–17:00', 'img')).toBeOnTheScreen();
    });

    it('refuses to remove the last weekday', async () => {
        await openWorkHours({ workHours: { weekdays: [1] } });

        await pressControl('Monday', 'checkbox');

        expect(screen.getByText('Keep at least one day')).toBeOnTheScreen();
        expect(getControl('Monday', 'checkbox')).toBeChecked();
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
