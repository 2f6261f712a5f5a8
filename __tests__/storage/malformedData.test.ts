import { flushPromises } from '../../test/fakeDevice';
import { launchWithStoredValues } from '../../test/storage/storageDriver';
import {
    createCheckpointRow,
    createStoredLimit,
    createStoredTab,
    createTotalRow,
    LAUNCH_DATA_KEYS,
} from '../../test/storage/storedValues';

describe('a malformed value', () => {
    it.each(['', '{"minutes":', 'null', '7', '"text"', '[]', '{}'])('%j is replaced by the defaults', async text => {
        const app = await launchWithStoredValues({ sessionLimit: text });

        expect(app.getState().preferences.sessionLimit).toEqual({
            minutes: 20,
            sound: 'chime',
            repeatEveryMin: 0,
        });
    });

    it.each(LAUNCH_DATA_KEYS)('of %s is copied to a malformed: key', async key => {
        const app = await launchWithStoredValues({ [key]: '[{"truncated' });

        expect(app.store.entries.get(`malformed:${key}`)).toBe('[{"truncated');
    });

    it('of an earlier day is copied to a malformed: key when History reads it', async () => {
        const app = await launchWithStoredValues({ 'totals:2027-03-08': '[["truncated' });

        await app.loadDays('totals', '2027-03-10', 7);
        await flushPromises();

        expect(app.store.entries.get('malformed:totals:2027-03-08')).toBe('[["truncated');
    });

    it('keeps its valid fields', async () => {
        const app = await launchWithStoredValues({ sessionLimit: { minutes: 241, sound: 'bell', repeatEveryMin: 5 } });

        expect(app.getState().preferences.sessionLimit).toEqual({
            minutes: 20,
            sound: 'bell',
            repeatEveryMin: 5,
        });
    });

    it('of work hours that start and end together is replaced by the default window', async () => {
        const app = await launchWithStoredValues({
            workHours: { enabled: true, startMinute: 60, endMinute: 60, weekdays: [1] },
        });

        expect(app.getState().preferences.workHours).toMatchObject({ startMinute: 540, endMinute: 1020 });
    });

    it('is copied in the write that repairs it', async () => {
        const app = await launchWithStoredValues({ domainLimits: '[{"truncated' });

        expect(app.store.calls.batches[0]).toEqual(['domainLimits', 'malformed:domainLimits']);
    });

    it('is reported', async () => {
        const app = await launchWithStoredValues({ domainLimits: '[{"truncated' });

        expect(app.getStorageStatus().malformedKeys).toEqual(['domainLimits']);
    });

    it('is not reported again after a restart', async () => {
        const app = await launchWithStoredValues({ domainLimits: '[{"truncated' });

        const { services } = await app.restartServices();

        expect(services.storage.statusStore.getState().malformedKeys).toEqual([]);
    });

    it('of today’s totals is rebuilt from the segments before a restored tab loads', async () => {
        const app = await launchWithStoredValues({
            tabs: [createStoredTab('https://example.com/')],
            domainLimits: [createStoredLimit('example.com', 1)],
            'totals:2027-03-10': '[["example.com",60,0,0,0]',
            'segments:2027-03-10': [[60, ['example.com', 1804662000000, 60_000, 'neutral', false, false]]],
        });

        expect(app.getTab()).toMatchObject({ request: null, blockedPattern: 'example.com' });
    });

    it('is overwritten only together with a copy whose first write failed', async () => {
        const app = await launchWithStoredValues({ domainLimits: '[{"truncated' }, { areWritesFailing: true });
        app.store.setWritesFailing(false);

        app.services.limits.addLimit('example.com', 5);
        await app.advanceAndFlush(30_000);

        expect(app.listBatches()).toEqual([expect.arrayContaining(['malformed:domainLimits', 'domainLimits'])]);
    });
});

describe('a list with a malformed row', () => {
    it.each([
        ['null', null],
        ['0 minutes', createStoredLimit('example.org', 0)],
        ['721 minutes', createStoredLimit('example.org', 721)],
        ['1.5 minutes', createStoredLimit('example.org', 1.5)],
        ['an empty domain', createStoredLimit('', 5)],
        ['missing fields', { domain: 'example.org' }],
    ])('keeps the valid limit after a row of %s', async (_name, row) => {
        const app = await launchWithStoredValues({ domainLimits: [row, createStoredLimit('example.com', 5)] });

        expect(app.getLimits()).toMatchObject([{ domain: 'example.com' }]);
    });

    it.each([
        ['negative seconds', ['example.org', -5, 0, 0, 0]],
        ['seconds as text', ['example.org', '5', 0, 0, 0]],
        ['more focus than seconds', ['example.org', 5, 6, 0, 0]],
        ['missing columns', ['example.org', 5]],
        ['more seconds than a date can hold', ['example.org', 1e308, 0, 0, 0]],
        ['a remainder of over a second', ['example.org', 5, 0, 0, 1e308]],
        ['no domain', [null, 5, 0, 0, 0]],
        ['fractional seconds', ['example.org', 5.5, 0, 0, 0]],
        ['negative focus seconds', ['example.org', 5, -1, 0, 0]],
        ['negative distraction seconds', ['example.org', 5, 0, -1, 0]],
        ['a negative remainder', ['example.org', 5, 0, 0, -1]],
        ['a screen count as text', ['example.org', 5, 0, 0, 0, '1']],
        ['a negative screen count', ['example.org', 5, 0, 0, 0, -1]],
        ['an unknown detail', ['example.org', 5, 0, 0, 0, 0, { seconds: 9 }]],
        ['an extra column', ['example.org', 5, 0, 0, 0, 0, {}, 0]],
    ])('keeps only the valid total after a row with %s', async (_name, row) => {
        const app = await launchWithStoredValues({ 'totals:2027-03-10': [row, createTotalRow('example.com', 60)] });

        expect(app.getUsage().seconds).toBe(60);
    });

    it('keeps the valid checkpoint rows', async () => {
        const app = await launchWithStoredValues({
            checkpoint: [
                createCheckpointRow('2027-03-10', 'example.org', -5),
                createCheckpointRow('2027-03-10', 'example.com', 4),
            ],
        });

        expect(app.getUsage().seconds).toBe(4);
    });

    it('restores only the tabs with a web address', async () => {
        const app = await launchWithStoredValues({
            tabs: [createStoredTab('javascript:void(0)'), createStoredTab('https://example.com/')],
        });

        expect(app.getTabs()).toMatchObject([{ url: 'https://example.com/' }]);
    });

    it('is copied whole', async () => {
        const text = '[ {"url":"https://example.com/","title":"Valid"}, 7 ]';

        const app = await launchWithStoredValues({ bookmarks: text });

        expect(app.store.entries.get('malformed:bookmarks')).toBe(text);
    });
});
