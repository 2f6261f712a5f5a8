import { screen } from '@testing-library/react-native';
import { createFakeStore } from '../../dev/fakeStore';
import { openMenu } from '../../test/screenActions';
import { getControl, getHeading, pressButtons, pressControl } from '../../test/userActions';

const SHORTS_URL = 'https://m.youtube.com/shorts/abc';
const STRICT_MODE = { settings: { isStrictModeEnabled: true } };

describe('"Limit this site"', () => {
    it.each(['https://www.gov.uk/', 'http://homeserver/', 'http://wiki.corp/'])(
        'accepts the host of %s',
        async initialUrl => {
            await openMenu({ initialUrl });

            await pressButtons('Limit this site', 'Save');

            expect(getControl('Daily limit, 30 min a day')).toBeOnTheScreen();
        },
    );

    it('offers the section on screen', async () => {
        await openMenu({ initialUrl: SHORTS_URL });
        await pressButtons('Limit this site');

        await pressControl('Shorts only', 'radio');
        await pressButtons('Save');

        expect(getControl('Daily limit, 30 min a day, for YouTube Shorts')).toBeOnTheScreen();
    });

    it('offers the section on screen when its site already has a limit', async () => {
        await openMenu({ initialUrl: SHORTS_URL, domainLimits: [{ domain: 'youtube.com', dailyMinutes: 60 }] });

        await pressButtons('Limit YouTube Shorts');

        expect(screen.getByLabelText('Site')).toHaveDisplayValue('youtube.com/shorts');
    });

    it('does not count the page behind its form', async () => {
        const app = await openMenu();
        await pressButtons('Limit this site');

        app.advanceClock(120_000);
        await pressButtons('Save', 'Close');

        expect(getControl('Timer')).toHaveAccessibleName(/30 min left/);
    });
});

describe('a limit form that is open when bedtime starts', () => {
    async function startBedtimeBehindForm() {
        const app = await openMenu({
            time: '2027-03-10T22:59:00Z',
            nightlyBlockSchedule: { enabled: true },
            distractingDomains: ['example.com'],
        });
        await pressButtons('Limit this site');
        await pressControl('1 h', 'radio');
        app.advanceClock(120_000);
    }

    it('keeps its fields', async () => {
        await startBedtimeBehindForm();

        expect(getControl('1 h', 'radio')).toBeChecked();
    });

    it('is followed by Blocked', async () => {
        await startBedtimeBehindForm();

        await pressButtons('Save');

        expect(screen.getByText('Available again at 07:00')).toBeOnTheScreen();
    });
});

describe('the limit row of the menu', () => {
    it.each([
        [
            'Daily limit, 10 min a day, for all of example.com',
            {
                initialUrl: 'https://news.example.com/',
                domainLimits: [
                    { domain: 'news.example.com', dailyMinutes: 5, enabled: false },
                    { domain: 'example.com', dailyMinutes: 10 },
                ],
            },
        ],
        [
            'Daily limit, 1 h today, then 10 min a day',
            {
                domainLimits: [
                    {
                        domain: 'example.com',
                        dailyMinutes: 10,
                        override: { dailyMinutes: 60, endsAt: Date.parse('2027-03-11') },
                    },
                ],
            },
        ],
        [
            'Daily limit, 10 min a day · This page is always allowed',
            {
                initialUrl: 'https://example.com/inbox',
                domainLimits: [{ domain: 'example.com', dailyMinutes: 10 }],
                allowlist: ['example.com/inbox'],
            },
        ],
        [
            'Limit this site, Shares 1 h with all distracting sites',
            { aggregateLimit: { enabled: true }, distractingDomains: ['example.com'] },
        ],
    ])('reads "%s"', async (expectedName, options) => {
        await openMenu(options);

        expect(getControl(expectedName)).toBeOnTheScreen();
    });

    it('says that the limits could not be read', async () => {
        const store = createFakeStore();
        store.setFailingReads(/^domainLimits/);

        await openMenu({ store });

        expect(screen.getByText('Couldn’t be read. Awhile keeps trying.')).toBeOnTheScreen();
        expect(screen.queryByText('No daily limit yet')).not.toBeOnTheScreen();
    });
});

describe('the Distracting switch in strict mode', () => {
    it('asks before marking the site', async () => {
        await openMenu(STRICT_MODE);

        await pressControl('Distracting', 'switch');

        expect(getHeading('Mark example.com as distracting?')).toBeOnTheScreen();
    });

    it('says beforehand that unmarking waits', async () => {
        await openMenu({ ...STRICT_MODE, distractingDomains: ['example.com'] });

        expect(getControl('Distracting, Switching it off starts at midnight', 'switch')).toBeChecked();
    });

    it('shows the pending change', async () => {
        await openMenu({ ...STRICT_MODE, distractingDomains: ['example.com'] });

        await pressControl('Distracting', 'switch');

        expect(screen.getByText('Unmarked at midnight')).toBeOnTheScreen();
    });
});
