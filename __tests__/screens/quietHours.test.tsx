import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeStore } from '../../dev/fakeStore';
import { openSettingsScreen } from '../../test/screenActions';
import { fillField, getControl, getHeading, pressButtons, pressControl, submitAddress } from '../../test/userActions';

const BEDTIME = { nightlyBlockSchedule: { enabled: true } };
const WORK_BLOCK = { workHours: { enabled: true }, settings: { isWorkHoursBlockEnabled: true } };

describe('Quiet hours', () => {
    it('saves a bedtime that is still being typed on Back, and switches it on', async () => {
        await openSettingsScreen('Quiet hours');
        fillField('Start hour', '22');

        await pressButtons('Back');

        expect(getControl('Quiet hours, Bedtime 22:00–07:00')).toBeOnTheScreen();
    });

    it('switches bedtime on when a weekday is edited', async () => {
        await openSettingsScreen('Quiet hours');

        await pressControl('Friday', 'checkbox');

        expect(screen.getByText('Open now, until 23:00')).toBeOnTheScreen();
    });

    it('leaves bedtime off when a field is left without an edit', async () => {
        await openSettingsScreen('Quiet hours');

        fireEvent(screen.getByLabelText('Start hour'), 'blur');

        expect(getControl('Bedtime', 'switch')).not.toBeChecked();
    });

    it('does not apply a half-typed time', async () => {
        await openSettingsScreen('Quiet hours', BEDTIME);

        fillField('Start hour', '2');

        expect(getControl('Closed 00:00–07:00, 23:00–24:00', 'img')).toBeOnTheScreen();
    });

    it('blocks a distracting site after "During work hours", although work hours were off', async () => {
        const app = await openSettingsScreen('Quiet hours', { distractingDomains: ['reddit.com'] });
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
        await openSettingsScreen('Quiet hours', { time, ...options });

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it.each([
        [[], 'None yet. Choose your sites first.'],
        [['youtube.com/shorts', 'reddit.com'], 'YouTube Shorts and reddit.com'],
        [['youtube.com/shorts', 'reddit.com', 'x.com'], 'YouTube Shorts, reddit.com and 1 more'],
    ])('names the sites %j as "%s"', async (distractingDomains, expectedText) => {
        await openSettingsScreen('Quiet hours', { distractingDomains });

        expect(getControl(`Distracting domains, ${expectedText}`)).toBeOnTheScreen();
    });

    it('offers no controls while the bedtime is unread', async () => {
        const store = createFakeStore();
        store.setFailingReads(/^nightlyBlockSchedule$/);

        await openSettingsScreen('Quiet hours', { store });

        expect(getHeading('Couldn’t read some of your data')).toBeOnTheScreen();
        expect(screen.queryAllByRole('switch')).toHaveLength(0);
    });
});
