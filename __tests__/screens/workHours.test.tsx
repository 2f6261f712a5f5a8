import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import { openSettingsScreen, typeTime } from '../../test/screenActions';
import { fillField, getControl, pressButtons, pressControl } from '../../test/userActions';

describe('Work hours', () => {
    it('shows the edited schedule in Settings', async () => {
        await openSettingsScreen('Work hours', { workHours: { enabled: true } });

        await typeTime('Start hour', '8');
        await typeTime('End minute', '30');
        await pressControl('Friday', 'checkbox');
        await pressButtons('Back');

        expect(getControl('Work hours, Mon–Thu · 08:00–17:30')).toBeOnTheScreen();
    });

    it('is on after Dashboard › Set your work hours, 08 and 16, and Back', async () => {
        const app = await renderApp();
        await pressButtons('Dashboard', 'Set your work hours');
        await typeTime('Start hour', '08');
        fillField('End hour', '16');

        await pressButtons('Back');
        await app.restartApp();
        await pressButtons('Settings');

        expect(getControl('Work hours, Mon–Fri · 08:00–16:00')).toBeOnTheScreen();
    });

    it('draws an overnight window', async () => {
        await openSettingsScreen('Work hours');

        await typeTime('Start hour', '22');
        await typeTime('End hour', '6');

        expect(getControl('22:00–06:00, overnight', 'img')).toBeOnTheScreen();
    });

    it.each([
        ['0930', '09:30–17:00'],
        ['٠٨', '08:00–17:00'],
    ])('reads the start hour %s as %s', async (text, expectedWindow) => {
        await openSettingsScreen('Work hours');

        await typeTime('Start hour', text);

        expect(getControl(expectedWindow, 'img')).toBeOnTheScreen();
    });

    it.each([
        ['Start hour', '17', 'Start must differ from end'],
        ['Start hour', '25', 'Enter an hour from 0 to 23'],
        ['End minute', '60', 'Enter minutes from 0 to 59'],
    ])('keeps the saved window for %s %s and says "%s"', async (label, text, expectedMessage) => {
        await openSettingsScreen('Work hours');

        await typeTime(label, text);

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
        expect(getControl('09:00–17:00', 'img')).toBeOnTheScreen();
    });

    it('does not save a schedule without a weekday', async () => {
        await openSettingsScreen('Work hours', { workHours: { weekdays: [1] } });

        await pressControl('Monday', 'checkbox');

        expect(screen.getByText('Keep at least one day')).toBeOnTheScreen();
        expect(screen.getByText('Mon · 09:00–17:00')).toBeOnTheScreen();
    });

    it('asks before Back discards an invalid time', async () => {
        await openSettingsScreen('Work hours');
        fillField('Start hour', '25');

        await pressButtons('Back');

        expect(screen.getByText('It can’t be saved. Enter an hour from 0 to 23.')).toBeOnTheScreen();
    });

    it('leaves the schedule as it was when an invalid time is discarded', async () => {
        await openSettingsScreen('Work hours');
        fillField('Start hour', '25');

        await pressButtons('Back', 'Discard');

        expect(getControl('Work hours, Off')).toBeOnTheScreen();
    });

    it.each([
        [true, 'Strict mode: this change applies at midnight.'],
        [false, 'Strict mode: this change applies now.'],
    ])(
        'says of a shorter day with isWorkHoursBlockEnabled = %s: "%s"',
        async (isWorkHoursBlockEnabled, expectedText) => {
            await openSettingsScreen('Work hours', {
                workHours: { enabled: true },
                settings: { isStrictModeEnabled: true, isWorkHoursBlockEnabled },
            });

            await typeTime('End hour', '16');

            expect(screen.getByText(expectedText)).toBeOnTheScreen();
        },
    );
});
