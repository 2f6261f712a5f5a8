import { fireEvent, screen } from '@testing-library/react-native';
import { createTotal } from '../../test/factories';
import { openSettingsScreen } from '../../test/screenActions';
import { createStoreWithDays } from '../../test/storage/usageStore';
import { getControl, pressButtons, pressControl } from '../../test/userActions';

const EXAMPLE_LIMIT = { domainLimits: [{ domain: 'example.com', dailyMinutes: 30 }] };
const STRICT_MODE = { settings: { isStrictModeEnabled: true } };

const openDomainLimits = (options = {}) => openSettingsScreen('Domain limits', options);

describe('the limit form in strict mode', () => {
    async function saveMinutes(presetLabel) {
        await pressButtons('example.com');
        await pressControl(presetLabel, 'radio');
        await pressButtons('Save');
    }

    async function requestRaise() {
        await openDomainLimits({ ...EXAMPLE_LIMIT, ...STRICT_MODE });
        await saveMinutes('1 h');
    }

    async function lowerAndDisableLimit() {
        await openDomainLimits({ ...EXAMPLE_LIMIT, ...STRICT_MODE });
        await pressButtons('example.com');
        await pressControl('15 min', 'radio');
        await pressControl('Block when used up', 'switch');
        await pressButtons('Save');
    }

    it('opens on the minutes in force and names the pending change', async () => {
        await requestRaise();

        await pressButtons('example.com');

        expect(getControl('30 min', 'radio')).toBeChecked();
        expect(
            screen.getByText('Changes to 1 h a day at midnight. A new edit replaces that change.'),
        ).toBeOnTheScreen();
    });

    it('keeps the pending change when saved unchanged', async () => {
        await requestRaise();

        await pressButtons('example.com', 'Save');

        expect(screen.getByText('Changes to 1 h a day at midnight')).toBeOnTheScreen();
    });

    it('replaces the pending change with a later edit', async () => {
        await requestRaise();

        await saveMinutes('2 h');

        expect(screen.getByText(/^Changes to/)).toHaveTextContent('Changes to 2 h a day at midnight');
    });

    it('defers a lower limit that is also switched off, as a whole', async () => {
        await lowerAndDisableLimit();

        expect(getControl('example.com, 0 of 30 min')).toBeOnTheScreen();
        expect(screen.getByText('Switches off at midnight')).toBeOnTheScreen();
    });

    it('keeps the minutes when that change is canceled', async () => {
        await lowerAndDisableLimit();

        await pressButtons('Cancel the change to example.com');

        expect(getControl('example.com, 0 of 30 min')).toBeOnTheScreen();
    });

    it('says that a raise waits for the end of bedtime', async () => {
        await openDomainLimits({ ...EXAMPLE_LIMIT, ...STRICT_MODE, nightlyBlockSchedule: { enabled: true } });

        await pressButtons('example.com', 'Increase daily limit');

        expect(screen.getByText('Strict mode is on, so this change starts at 07:00.')).toBeOnTheScreen();
    });

    it('says that a deletion waits before requesting it', async () => {
        await openDomainLimits({ ...EXAMPLE_LIMIT, ...STRICT_MODE });

        await pressButtons('example.com', 'Delete limit');

        expect(screen.getByText('Strict mode is on, so this change starts at midnight.')).toBeOnTheScreen();
    });

    it('keeps a deletion pending after a change from London to Honolulu', async () => {
        const app = await openDomainLimits({
            ...EXAMPLE_LIMIT,
            ...STRICT_MODE,
            time: '2027-03-10T09:00:00Z',
            timeZone: 'Europe/London',
        });
        await pressButtons('example.com', 'Delete limit', 'Delete');

        await app.setForeground(false);
        app.device.clock.setTimeZone('Pacific/Honolulu');
        await app.setForeground(true);

        expect(screen.getByText('Deleted at 14:00')).toBeOnTheScreen();
    });

    describe('for a 15 min limit that was raised to 1 h for today', () => {
        async function openRaisedLimit() {
            const override = { dailyMinutes: 60, endsAt: Date.parse('2027-03-11T00:00:00Z') };
            const app = await openDomainLimits({
                ...STRICT_MODE,
                domainLimits: [{ domain: 'example.com', dailyMinutes: 15, override }],
            });
            await pressButtons('example.com');
            return app;
        }

        it('shows the hour', async () => {
            await openRaisedLimit();

            expect(getControl('1 h', 'radio')).toBeChecked();
            expect(screen.getByText(/closes after 1 hour today, then 15 minutes a day/)).toBeOnTheScreen();
        });

        it('changes nothing when saved', async () => {
            const { services } = await openRaisedLimit();
            const { preferences } = services.runtime.getState();

            await pressButtons('Save');

            expect(services.runtime.getState().preferences).toEqual(preferences);
        });
    });
});

describe('a suggested limit in strict mode', () => {
    it.each([
        ['Add limit', 1],
        ['Cancel', 0],
    ])('after "%s" in its confirmation leaves %i limits', async (buttonLabel, expectedCount) => {
        const store = createStoreWithDays([{ date: '2027-03-09', totals: [createTotal('feed.example', 8400)] }]);
        await openDomainLimits({ ...STRICT_MODE, store });
        fireEvent.press(screen.getByLabelText(/^Limit feed\.example to/));

        await pressButtons(buttonLabel);

        expect(screen.queryAllByLabelText(/^feed\.example, 0 of/)).toHaveLength(expectedCount);
    });
});
