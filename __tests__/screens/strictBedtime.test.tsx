import { screen } from '@testing-library/react-native';
import { openSettingsScreen, typeTime } from '../../test/screenActions';
import { fillField, getControl, pressButtons, pressControl } from '../../test/userActions';

describe('Bedtime in strict mode at 22:50', () => {
    function openStrictBedtime() {
        return openSettingsScreen('Quiet hours', {
            nightlyBlockSchedule: { enabled: true },
            time: '2027-03-10T22:50Z',
            settings: { isStrictModeEnabled: true },
        });
    }

    it('says beforehand when switching off applies', async () => {
        await openStrictBedtime();

        expect(screen.getByText('Strict mode: switching off applies at 07:00.')).toBeOnTheScreen();
    });

    it('stays on with a pending change when switched off', async () => {
        await openStrictBedtime();

        await pressControl('Bedtime', 'switch');

        expect(getControl('Bedtime', 'switch')).toBeChecked();
        expect(screen.getByText('Switches off at 07:00')).toBeOnTheScreen();
    });

    it('does not postpone the pending change when pressed again after midnight', async () => {
        const app = await openStrictBedtime();
        await pressControl('Bedtime', 'switch');
        app.advanceClock(2 * 3_600_000);

        await pressControl('Bedtime', 'switch');

        expect(screen.getByText('Switches off at 07:00')).toBeOnTheScreen();
    });

    it('removes the pending change on Cancel', async () => {
        await openStrictBedtime();
        await pressControl('Bedtime', 'switch');

        await pressButtons('Cancel the change to Bedtime');

        expect(screen.queryByText('Switches off at 07:00')).not.toBeOnTheScreen();
    });

    it('does not apply a stricter time before Save', async () => {
        await openStrictBedtime();

        await typeTime('Start hour', '20');

        expect(screen.getByText('Open now, until 23:00')).toBeOnTheScreen();
    });

    it.each([
        ['Start hour', '20', 'Strict mode: this change applies now.'],
        ['End hour', '06', 'Strict mode: this change applies at 07:00.'],
    ])('says of %s %s before Save: "%s"', async (label, text, expectedText) => {
        await openStrictBedtime();

        await typeTime(label, text);

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it.each([
        ['Start hour', '20', 'Closed now, until 07:00'],
        ['End hour', '06', 'Changes to 23:00–06:00 (Every day) at 07:00'],
    ])('says of %s %s after Save: "%s"', async (label, text, expectedText) => {
        await openStrictBedtime();
        await typeTime(label, text);

        await pressButtons('Save');

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it('says that a later edit replaces the pending change', async () => {
        await openStrictBedtime();
        await pressControl('Bedtime', 'switch');

        await pressControl('Friday', 'checkbox');

        expect(
            screen.getByText('Strict mode: this change applies at 07:00 and replaces the waiting change.'),
        ).toBeOnTheScreen();
    });

    it('restores the time in force on Discard', async () => {
        await openStrictBedtime();
        await typeTime('Start hour', '20');

        await pressButtons('Discard');

        expect(screen.getByLabelText('Start hour')).toHaveDisplayValue('23');
    });

    it('offers to save a typed time on Back', async () => {
        await openStrictBedtime();
        fillField('Start hour', '20');

        await pressButtons('Back', 'Save change');

        expect(getControl('Quiet hours, Bedtime 20:00–07:00')).toBeOnTheScreen();
    });

    it('keeps a typed time when leaving is canceled', async () => {
        await openStrictBedtime();
        fillField('Start hour', '20');

        await pressButtons('Back', 'Cancel');

        expect(screen.getByLabelText('Start hour')).toHaveDisplayValue('20');
    });
});
