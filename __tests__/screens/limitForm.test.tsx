import { screen } from '@testing-library/react-native';
import { createTotal } from '../../test/factories';
import { openSettingsScreen } from '../../test/screenActions';
import { createStoreWithDays } from '../../test/storage/usageStore';
import { fillField, getControl, pressButtons, pressControl } from '../../test/userActions';

const EXAMPLE_LIMIT = { domainLimits: [{ domain: 'example.com', dailyMinutes: 30 }] };

const openDomainLimits = (options = {}) => openSettingsScreen('Domain limits', options);

async function typeNewSite(text, options = {}) {
    await openDomainLimits(options);
    await pressButtons('Add a limit');
    fillField('Site', text);
}

describe('a limit on a section', () => {
    it('is added from a chip, beside the limit of its site', async () => {
        await typeNewSite('youtube.com', { domainLimits: [{ domain: 'youtube.com', dailyMinutes: 60 }] });

        await pressControl('Shorts only', 'radio');
        await pressButtons('Save');

        expect(getControl('YouTube Shorts, 0 of 30 min')).toBeOnTheScreen();
    });

    it('is offered with its site as soon as a link is pasted', async () => {
        await typeNewSite('https://m.youtube.com/shorts/abc');

        expect(getControl('Use youtube.com')).toBeOnTheScreen();
        expect(getControl('Use youtube.com/shorts')).toBeOnTheScreen();
    });

    it.each([
        ['youtube.com/shorts', 'Shorts close after 30 minutes a day. The rest of YouTube stays open.'],
        [
            'reddit.com/r/all',
            'reddit.com/r/all closes after 30 minutes a day. The rest of Reddit stays open. Time in this section counts from now.',
        ],
        ['example.com', 'example.com closes after 30 minutes a day. Its subdomains are covered too.'],
    ])('describes %s as "%s"', async (text, expectedSentence) => {
        await typeNewSite(text);

        expect(screen.getByText(expectedSentence)).toBeOnTheScreen();
    });
});

describe('"Different on weekends"', () => {
    it.each([
        ['Friday', '2027-03-12T10:00:00Z', 'example.com, 0 of 30 min'],
        ['Saturday', '2027-03-13T10:00:00Z', 'example.com, 0 of 31 min'],
    ])('applies the minutes of a %s', async (_day, time, expectedRow) => {
        await typeNewSite('example.com', { time });

        await pressControl('Different on weekends', 'switch');
        await pressButtons('Increase weekend limit', 'Save');

        expect(getControl(expectedRow)).toHaveTextContent(/30 min a day, 31 min on weekends/);
    });
});

describe('the shared limit', () => {
    it('is switched on in the limit form', async () => {
        await openDomainLimits();
        await pressButtons('All distracting sites');

        await pressControl('Block when used up', 'switch');
        await pressButtons('Save');

        expect(getControl('All distracting sites, 0 of 60 min')).toBeOnTheScreen();
    });

    it('says when it covers no site', async () => {
        await openDomainLimits({ aggregateLimit: { enabled: true } });

        await pressButtons('All distracting sites');

        expect(screen.getByText(/No site is marked as distracting yet\./)).toBeOnTheScreen();
    });
});

describe('a limit row', () => {
    it('shows playback behind other pages', async () => {
        const total = createTotal('example.com', 60, { concurrentPlaybackSeconds: { 'example.org': 1200 } });

        await openDomainLimits({
            ...EXAMPLE_LIMIT,
            store: createStoreWithDays([{ date: '2027-03-10', totals: [total] }]),
        });

        expect(getControl('example.com, 21 of 30 min')).toHaveTextContent(/20 min playing behind other pages/);
    });
});

it.each([
    ['15 min', 1],
    ['1 h', 0],
])('after 20 min of use, a limit of %s has %i notes that it is used up', async (presetLabel, expectedCount) => {
    const store = createStoreWithDays([{ date: '2027-03-10', totals: [createTotal('example.com', 1200)] }]);
    await openDomainLimits({ ...EXAMPLE_LIMIT, store });
    await pressButtons('example.com');

    await pressControl(presetLabel, 'radio');

    expect(screen.queryAllByText(/You’ve already used 20 min today\.$/)).toHaveLength(expectedCount);
});

it('offers the main domain of an alias', async () => {
    await typeNewSite('twitter.com');

    expect(getControl('Use x.com')).toBeOnTheScreen();
});
