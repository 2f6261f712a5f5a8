import { getDay } from '../../src/tracking/usageState';
import { launchWithStoredValues } from '../../test/storage/storageDriver';
import fixture from '../../test/fixtures/storageVersion1.json';

const MIDNIGHT = Date.parse('2027-03-11T00:00Z');

// The fixture represents data on users' phones. A format change adds a new fixture and never edits this one.
describe('the version 1 fixture', () => {
    it.each(['sessionLimit', 'workHours', 'distractingDomains'])('loads %s', async key => {
        const app = await launchWithStoredValues(fixture);

        expect(app.getState().preferences[key]).toMatchObject(fixture[key]);
    });

    it('loads the settings', async () => {
        const app = await launchWithStoredValues(fixture);

        expect({ ...app.getState().preferences.settings, strictModeExitRequestDate: '2027-03-10' }).toMatchObject(
            fixture.settings,
        );
    });

    it('loads the limits, with a raise that ends at its midnight', async () => {
        const app = await launchWithStoredValues(fixture);

        expect(app.getLimits()).toMatchObject([
            { domain: 'example.com', dailyMinutes: 10, override: { dailyMinutes: 15, endsAt: MIDNIGHT } },
            { domain: 'video.example', dailyMinutes: 30, createdAt: '2027-03-02T08:00:00.000Z' },
            { domain: 'feed.example', dailyMinutes: 5 },
            { domain: 'example.org', dailyMinutes: 720, enabled: false },
        ]);
    });

    it('keeps each pending change until its midnight', async () => {
        const app = await launchWithStoredValues(fixture);

        expect(app.getPendingChanges()).toMatchObject([
            { change: { id: 'limit-2', limit: { dailyMinutes: 60 } }, effectiveAt: MIDNIGHT },
            { change: { id: 'limit-3', limit: null }, effectiveAt: MIDNIGHT },
            { change: { rule: 'isStrictModeEnabled', value: false }, effectiveAt: MIDNIGHT },
        ]);
    });

    it('applies the pending changes when it is first opened on a later date', async () => {
        const app = await launchWithStoredValues(fixture, { time: '2027-03-11T10:00:00Z' });

        expect(app.getLimits()).toMatchObject([{ override: null }, { dailyMinutes: 60 }, { domain: 'example.org' }]);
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

        expect(getDay(services.runtime.getState().usage, '2027-03-10').totals).toContainEqual(
            expect.objectContaining({ exitCount: 3 }),
        );
    });

    it('adds the checkpoint to the totals of today', async () => {
        const app = await launchWithStoredValues(fixture);

        expect(app.getUsage()).toEqual({ seconds: 540, focusSeconds: 60, distractionSeconds: 300 });
    });

    it('loads the segments of today', async () => {
        const { services } = await launchWithStoredValues(fixture);

        expect(getDay(services.runtime.getState().usage, '2027-03-10').segments).toMatchObject([
            { domain: 'video.example', durationSec: 180, category: 'neutral', inWorkHours: false, background: true },
            { domain: 'duckduckgo.com', durationSec: 20, category: 'focus', inWorkHours: true, isSearchPage: true },
            { domain: 'news.example.com', category: 'distraction', start: 1804669220000, end: 1804669520250 },
            { domain: 'docs.example', durationSec: 40, background: false, isSearchPage: false },
        ]);
    });

    it('applies the stored usage and the today-only raise to the quota', async () => {
        const { services } = await launchWithStoredValues(fixture);

        expect(services.runtime.getState().quotas[0]).toMatchObject({
            allowedMs: 900_000,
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

    it('deletes nothing on the date jump that format 1 had not confirmed', async () => {
        const app = await launchWithStoredValues({ ...fixture, 'totals:2026-01-01': [] });

        expect(app.store.entries.has('totals:2026-01-01')).toBe(true);
    });

    it('is opened without a malformed value', async () => {
        const app = await launchWithStoredValues(fixture);

        expect(app.getStorageStatus().malformedKeys).toEqual([]);
    });

    it('has none of its days rewritten', async () => {
        const app = await launchWithStoredValues(fixture);

        expect(app.store.calls.batches.flat().filter(key => /^(totals|segments):/.test(key))).toEqual([]);
    });

    it('keeps the copy of a malformed value under its new key', async () => {
        const app = await launchWithStoredValues(fixture);

        expect(app.listKeysContaining('{"url":7}')).toEqual(['malformed:bookmarks']);
    });
});
