import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import { createDailyVisits, createStoreWithRecords } from '../../test/storage/usageStore';
import { getControl, getHeading, pressButtons, queryControl } from '../../test/userActions';

const SUNDAY = '2027-03-07';
const LATE_NIGHTS = createDailyVisits(SUNDAY, 5, { domain: 'feed.example', time: '23:00' });

function renderAppWithUsage(records, options = {}) {
    const distractingDomains = ['feed.example', 'clips.example'];
    return renderApp({ store: createStoreWithRecords(records), distractingDomains, ...options });
}

async function openReview(records, options = {}) {
    const { services } = await renderAppWithUsage(records, options);
    await pressButtons('Dashboard', 'Your week');
    return { getPreferences: () => services.runtime.getState().preferences };
}

describe('the offer on the start page', () => {
    it('compares the week with the one before', async () => {
        await renderAppWithUsage([
            ...createDailyVisits('2027-02-28', 7),
            ...createDailyVisits(SUNDAY, 7, { minutes: 42 }),
        ]);

        expect(getControl('Your week is ready, 18 min a day less than the week before')).toBeOnTheScreen();
    });

    it('is absent with two days of data', async () => {
        await renderAppWithUsage(createDailyVisits(SUNDAY, 2));

        expect(queryControl('Your week is ready')).not.toBeOnTheScreen();
    });

    it('is absent once the review has been opened', async () => {
        await renderAppWithUsage(LATE_NIGHTS);

        await pressButtons('Your week is ready', 'Back');

        expect(queryControl('Your week is ready')).not.toBeOnTheScreen();
    });

    it('returns for the next week', async () => {
        await renderAppWithUsage(LATE_NIGHTS, { settings: { reviewedWeekStartDate: '2027-02-22' } });

        expect(getControl('Your week is ready')).toBeOnTheScreen();
    });
});

describe('the weekly review', () => {
    it('shows the late-night time, screens and exits of the week', async () => {
        await openReview([
            ...LATE_NIGHTS,
            { date: SUNDAY, domain: 'feed.example', scrolledScreenCount: 1980, exitCount: 12 },
        ]);

        expect(screen.getByLabelText('Late night, 5 h')).toBeOnTheScreen();
        expect(screen.getByLabelText('Screens, 1,980')).toBeOnTheScreen();
        expect(screen.getByLabelText('You left, 12 times')).toBeOnTheScreen();
    });

    it('says when there is too little data', async () => {
        await openReview([]);

        expect(getHeading('Not enough to review yet')).toBeOnTheScreen();
    });

    it('says when a day could not be read', async () => {
        const store = createStoreWithRecords(LATE_NIGHTS);
        store.setFailingReads(/totals:2027-03-05/);

        await openReview([], { store });

        expect(getHeading('Couldn’t read your history')).toBeOnTheScreen();
    });
});

describe('the suggestion', () => {
    describe.each([
        ['bedtime', LATE_NIGHTS, 'Set bedtime', { nightlyBlockSchedule: { enabled: true, startMinute: 23 * 60 } }],
        [
            'a limit',
            createDailyVisits(SUNDAY, 7),
            'Set limit',
            { domainLimits: [{ domain: 'example.com', dailyMinutes: 45 }] },
        ],
        [
            'a shared limit',
            [
                ...createDailyVisits(SUNDAY, 7, { domain: 'feed.example', minutes: 25 }),
                ...createDailyVisits(SUNDAY, 7, { domain: 'clips.example', time: '12:00', minutes: 25 }),
            ],
            'Set limit',
            { aggregateLimit: { enabled: true, dailyMinutes: 35 } },
        ],
        [
            'scroll stops',
            [
                ...createDailyVisits(SUNDAY, 7, { minutes: 5 }),
                { date: SUNDAY, domain: 'feed.example', scrolledScreenCount: 700 },
            ],
            'Turn on',
            { settings: { scrollThresholdScreenCount: 20 } },
        ],
    ])('of %s', (_name, records, buttonName, expectedPreferences) => {
        it('applies with one tap', async () => {
            const { getPreferences } = await openReview(records);

            await pressButtons(buttonName);

            expect(getPreferences()).toMatchObject(expectedPreferences);
        });

        it('is reverted by Undo', async () => {
            const { getPreferences } = await openReview(records);
            const initialPreferences = getPreferences();

            await pressButtons(buttonName, 'Undo');

            expect(getPreferences()).toEqual(initialPreferences);
        });
    });

    it.each(['Set bedtime', 'Not now'])('is not followed by another after "%s"', async buttonName => {
        await openReview(LATE_NIGHTS);

        await pressButtons(buttonName);

        expect(screen.queryByText('One thing to try')).not.toBeOnTheScreen();
    });

    it.each(['Set bedtime', 'Not now'])('stays absent after "%s" and a restart', async buttonName => {
        const app = await renderAppWithUsage(LATE_NIGHTS);
        await pressButtons('Dashboard', 'Your week', buttonName);
        await app.restartApp();

        await pressButtons('Dashboard', 'Your week');

        expect(screen.getByLabelText('Late night, 5 h')).toBeOnTheScreen();
        expect(screen.queryByText('One thing to try')).not.toBeOnTheScreen();
    });

    it('is offered although the previous week’s was answered', async () => {
        await openReview(LATE_NIGHTS, { settings: { answeredWeekStartDate: '2027-02-22' } });

        expect(getControl('Set bedtime')).toBeOnTheScreen();
    });

    it('asks before it applies in strict mode', async () => {
        const { getPreferences } = await openReview(LATE_NIGHTS, { settings: { isStrictModeEnabled: true } });

        await pressButtons('Set bedtime');

        expect(getHeading('Close distracting sites at 23:00?')).toBeOnTheScreen();
        expect(getPreferences().nightlyBlockSchedule.enabled).toBe(false);
    });

    it.each([
        ['Set bedtime', 'at 07:00', LATE_NIGHTS],
        ['Set limit', 'at midnight', createDailyVisits(SUNDAY, 7)],
    ])('says in strict mode that "%s" can be reversed %s', async (buttonName, expectedText, records) => {
        await openReview(records, { settings: { isStrictModeEnabled: true } });

        await pressButtons(buttonName);

        expect(screen.getByText(`take it back is ${expectedText}.`, { exact: false })).toBeOnTheScreen();
    });

    it('applies without Undo once confirmed in strict mode', async () => {
        const { getPreferences } = await openReview(LATE_NIGHTS, { settings: { isStrictModeEnabled: true } });

        await pressButtons('Set bedtime', 'Confirm');

        expect(getPreferences().nightlyBlockSchedule.enabled).toBe(true);
        expect(queryControl('Undo')).not.toBeOnTheScreen();
    });
});
