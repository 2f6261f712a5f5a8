import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeStore } from '../../dev/fakeStore';
import { flushUpdates, renderApp } from '../../test/renderApp';
import { fillField, getControl, getHeading, pressButtons, pressControl, submitAddress } from '../../test/userActions';

const BEDTIME = { nightlyBlockSchedule: { enabled: true } };
const WORK_BLOCK = { workHours: { enabled: true }, settings: { isWorkHoursBlockEnabled: true } };

/** Enters the first character of `text`, then all of it, and leaves the field. */
function typeTime(label, text) {
    fillField(label, text.slice(0, 1));
    fillField(label, text);
    fireEvent(screen.getByLabelText(label), 'blur');
    return flushUpdates();
}

async function openSchedule(rowTitle, options = {}) {
    const app = await renderApp(options);
    await pressButtons('Settings', rowTitle);
    return app;
}

describe('Work hours', () => {
    it('shows the edited schedule in Settings', async () => {
        await openSchedule('Work hours', { workHours: { enabled: true } });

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
        await openSchedule('Work hours');

        await typeTime('Start hour', '22');
        await typeTime('End hour', '6');

        expect(getControl('22:00–06:00, overnight', 'img')).toBeOnTheScreen();
    });

    it.each([
        ['0930', '09:30–17:00'],
        ['٠٨', '08:00–17:00'],
    ])('reads the start hour %s as %s', async (text, expectedWindow) => {
        await openSchedule('Work hours');

        await typeTime('Start hour', text);

        expect(getControl(expectedWindow, 'img')).toBeOnTheScreen();
    });

    it.each([
        ['Start hour', '17', 'Start must differ from end'],
        ['Start hour', '25', 'Enter an hour from 0 to 23'],
        ['End minute', '60', 'Enter minutes from 0 to 59'],
    ])('keeps the saved window for %s %s and says "%s"', async (label, text, expectedMessage) => {
        await openSchedule('Work hours');

        await typeTime(label, text);

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
        expect(getControl('09:00–17:00', 'img')).toBeOnTheScreen();
    });

    it('does not save a schedule without a weekday', async () => {
        await openSchedule('Work hours', { workHours: { weekdays: [1] } });

        await pressControl('Monday', 'checkbox');

        expect(screen.getByText('Keep at least one day')).toBeOnTheScreen();
        expect(screen.getByText('Mon · 09:00–17:00')).toBeOnTheScreen();
    });

    it('asks before Back discards an invalid time', async () => {
        await openSchedule('Work hours');
        fillField('Start hour', '25');

        await pressButtons('Back');

        expect(screen.getByText('It can’t be saved. Enter an hour from 0 to 23.')).toBeOnTheScreen();
    });

    it('leaves the schedule as it was when an invalid time is discarded', async () => {
        await openSchedule('Work hours');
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
            await openSchedule('Work hours', {
                workHours: { enabled: true },
                settings: { isStrictModeEnabled: true, isWorkHoursBlockEnabled },
            });

            await typeTime('End hour', '16');

            expect(screen.getByText(expectedText)).toBeOnTheScreen();
        },
    );
});

describe('Quiet hours', () => {
    it('saves a bedtime that is still being typed on Back, and switches it on', async () => {
        await openSchedule('Quiet hours');
        fillField('Start hour', '22');

        await pressButtons('Back');

        expect(getControl('Quiet hours, Bedtime 22:00–07:00')).toBeOnTheScreen();
    });

    it('switches bedtime on when a weekday is edited', async () => {
        await openSchedule('Quiet hours');

        await pressControl('Friday', 'checkbox');

        expect(screen.getByText('Open now, until 23:00')).toBeOnTheScreen();
    });

    it('leaves bedtime off when a field is left without an edit', async () => {
        await openSchedule('Quiet hours');

        fireEvent(screen.getByLabelText('Start hour'), 'blur');

        expect(getControl('Bedtime', 'switch')).not.toBeChecked();
    });

    it('does not apply a half-typed time', async () => {
        await openSchedule('Quiet hours', BEDTIME);

        fillField('Start hour', '2');

        expect(getControl('Closed 00:00–07:00, 23:00–24:00', 'img')).toBeOnTheScreen();
    });

    it('blocks a distracting site after "During work hours", although work hours were off', async () => {
        const app = await openSchedule('Quiet hours', { distractingDomains: ['reddit.com'] });
        await pressControl('During work hours', 'switch');
        await pressButtons('Back', 'Back');

        submitAddress('reddit.com');

        expect(app.services.runtime.getState().restriction).toMatchObject({ reason: 'workHours' });
    });

    it.each([
        ['Open for the rest of today', '2027-03-10T19:41Z', {}],
        ['Open now, until 23:00', '2027-03-10T19:41Z', { ...BEDTIME, ...WORK_BLOCK }],
        ['Closed now, until 07:00', '2027-03-10T23:12Z', { ...BEDTIME, ...WORK_BLOCK }],
        [
            'Closed now, until 17:00',
            '2027-03-10T23:12Z',
            { ...WORK_BLOCK, nightlyBlockSchedule: { enabled: true, endMinute: 540 } },
        ],
        ['Closed now, until 07:00', '2027-03-14T06:30Z', { ...BEDTIME, timeZone: 'America/New_York' }],
    ])('says "%s" at %s', async (expectedText, time, options) => {
        await openSchedule('Quiet hours', { time, ...options });

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it.each([
        [[], 'None yet. Choose your sites first.'],
        [['youtube.com/shorts', 'reddit.com'], 'YouTube Shorts and reddit.com'],
        [['youtube.com/shorts', 'reddit.com', 'x.com'], 'YouTube Shorts, reddit.com and 1 more'],
    ])('names the sites %j as "%s"', async (distractingDomains, expectedText) => {
        await openSchedule('Quiet hours', { distractingDomains });

        expect(getControl(`Distracting domains, ${expectedText}`)).toBeOnTheScreen();
    });

    it('offers no controls while the bedtime is unread', async () => {
        const store = createFakeStore();
        store.setFailingReads(/^nightlyBlockSchedule$/);

        await openSchedule('Quiet hours', { store });

        expect(getHeading('Couldn’t read some of your data')).toBeOnTheScreen();
        expect(screen.queryAllByRole('switch')).toHaveLength(0);
    });
});

describe('Bedtime in strict mode at 22:50', () => {
    function openStrictBedtime() {
        return openSchedule('Quiet hours', {
            ...BEDTIME,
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
