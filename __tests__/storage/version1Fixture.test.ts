import { launchWithStoredValues } from '../../test/storage/storageDriver';
import fixture from '../../test/fixtures/storageVersion1.json';

// The fixture represents data on users' phones. A format change adds a new fixture and never edits this one.
describe('the version 1 fixture', () => {
    it.each(['settings', 'sessionLimit', 'workHours', 'domainLimits', 'distractingDomains'])('loads %s', async key => {
        const { services } = await launchWithStoredValues(fixture);

        expect(services.preferences[key].getValue()).toEqual(fixture[key]);
    });

    it.each(['bookmarks', 'visitedPages'])('loads %s', async key => {
        const { services } = await launchWithStoredValues(fixture);

        expect(services[key].store.getValue()).toEqual(fixture[key]);
    });

    it('restores the tabs and requests only the active page', async () => {
        const { services } = await launchWithStoredValues(fixture);

        expect(services.runtime.getState().browser).toMatchObject({
            activeTabId: 'tab-2',
            tabs: [
                { id: 'tab-1', url: '', request: null },
                { id: 'tab-2', title: 'Guide', request: { url: 'https://docs.example/guide' } },
            ],
        });
    });

    it('loads the count of dismissed interstitials', async () => {
        const { services } = await launchWithStoredValues(fixture);

        expect(services.restrictions.dismissals.getValue()).toEqual({ date: '2027-03-10', count: 3 });
    });

    it('adds the checkpoint to the totals of today', async () => {
        const app = await launchWithStoredValues(fixture);

        expect(app.getUsage()).toEqual({ seconds: 540, focusSeconds: 60, distractionSeconds: 300 });
    });

    it('loads the segments of today', async () => {
        const { services } = await launchWithStoredValues(fixture);

        expect(services.runtime.getState().usage.days['2027-03-10'].segments).toMatchObject([
            { domain: 'video.example', durationSec: 180, category: 'neutral', inWorkHours: false, background: true },
            { domain: 'duckduckgo.com', durationSec: 20, category: 'focus', inWorkHours: true, isSearchPage: true },
            { domain: 'news.example.com', category: 'distraction', start: 1804669220000, end: 1804669520250 },
            { domain: 'docs.example', durationSec: 40, background: false, isSearchPage: false },
        ]);
    });

    it('applies the stored usage and the today-only raise to the quota', async () => {
        const { services } = await launchWithStoredValues(fixture);

        expect(services.runtime.getState().policy.quotas[0]).toMatchObject({
            allowedMinutes: 15,
            usedMs: 300_250,
        });
    });

    it.each([
        ['totals', { domain: 'example.com', seconds: 600, focusSeconds: 0, distractionSeconds: 600 }],
        ['segments', { domain: 'example.com', durationSec: 600, start: 1804582800000, end: 1804583400000 }],
    ])('loads the %s of an earlier day', async (cacheName, expectedRow) => {
        const app = await launchWithStoredValues(fixture);

        const [rows] = await app.loadDays(cacheName, '2027-03-09', 1);

        expect(rows).toMatchObject([expectedRow]);
    });

    it('continues to count the dates since a date jump', async () => {
        const app = await launchWithStoredValues(fixture, { time: '2027-03-11T10:00:00Z' });

        expect(app.getStoredValue('retention')).toEqual({ lastRunDate: '2027-03-11', datesSinceJump: [] });
    });

    it('is opened without a repair, a new backup or any other change', async () => {
        const app = await launchWithStoredValues(fixture);

        const storedValues = app.listStoredKeys(/./).map(key => [key, app.getStoredValue(key)]);

        expect(Object.fromEntries(storedValues)).toEqual(fixture);
    });

    it('holds every key that a launch reads', async () => {
        const app = await launchWithStoredValues(fixture);

        expect(Object.keys(fixture)).toEqual(expect.arrayContaining(app.store.calls.readKeys));
    });
});
