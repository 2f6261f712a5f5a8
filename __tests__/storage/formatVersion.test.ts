import { launchServices } from '../../test/serviceDriver';
import { launchWithStoredValues } from '../../test/storage/storageDriver';

const NEWER_VALUES = {
    formatVersion: '3',
    sessionLimit: '{"seconds":90}',
    tabs: '{"groups":[]}',
    checkpoint: 'binary',
    'totals:2020-01-01': '{"rows":[]}',
};

describe('the format version', () => {
    it('is stored on the first launch', async () => {
        const app = await launchServices();

        expect(app.device.store.entries.get('formatVersion')).toBe('2');
    });

    it('is taken as 1 when it is malformed', async () => {
        const app = await launchWithStoredValues({
            formatVersion: '?',
            sessionLimit: { minutes: 45, sound: 'bell', repeatEveryMin: 0 },
        });

        expect(app.getState().preferences.sessionLimit.minutes).toBe(45);
    });
});

describe('data of a newer format', () => {
    it('is reported', async () => {
        const app = await launchWithStoredValues(NEWER_VALUES);

        expect(app.getStorageStatus().isFormatNewer).toBe(true);
    });

    it('does not stop time from being counted in memory', async () => {
        const app = await launchWithStoredValues(NEWER_VALUES);
        app.loadPage('example.com');

        await app.advanceAndFlush(10_000);

        expect(app.getUsage().seconds).toBe(10);
    });

    describe.each([
        ['readable', null],
        ['unreadable', /formatVersion/],
    ])('whose version is %s', (_readability, failingReads) => {
        it.each([
            ['browsing', app => app.loadPage('example.com')],
            ['a settings edit', app => app.services.preferences.updateSessionLimit({ minutes: 5 })],
            ['Clear usage history', app => app.services.dataClearing.clearUsageHistory()],
            ['Clear browsing data', app => app.services.dataClearing.clearBrowsingData()],
        ])('is left untouched by %s', async (_name, performAction) => {
            const app = await launchWithStoredValues(NEWER_VALUES, { failingReads });

            await performAction(app);
            await app.advanceAndFlush(31_000);
            await app.enterBackground();

            expect(Object.fromEntries(app.store.entries)).toEqual(NEWER_VALUES);
        });
    });
});
