import { flushPromises } from '../../test/fakeDevice';
import { launchWithStoredValues } from '../../test/storage/storageDriver';

describe('writing', () => {
    it('writes a setting without waiting for the clock', async () => {
        const app = await launchWithStoredValues();

        app.services.preferences.updateSettings({ grayscale: true });
        await flushPromises();

        expect(app.getStoredValue('settings').grayscale).toBe(true);
    });

    it('writes the changes of one task in one batch', async () => {
        const app = await launchWithStoredValues();

        app.services.preferences.updateSessionLimit({ minutes: 5 });
        app.services.preferences.updateSessionLimit({ minutes: 6 });
        app.services.limits.addLimit('example.com', 10);
        await flushPromises();

        expect(app.listBatches()).toEqual([['domainLimits', 'sessionLimit']]);
    });

    it('adds a delayed write to the checkpoint that precedes its deadline', async () => {
        const app = await launchWithStoredValues();
        app.loadPage('example.com');
        await app.advanceAndFlush(7000);
        app.followLink('https://example.com/next');

        await app.advanceAndFlush(3000);

        expect(app.listBatches().at(-1)).toEqual(['checkpoint', 'session', 'tabs']);
    });

    it('writes nothing while nothing changes', async () => {
        const app = await launchWithStoredValues();

        await app.advanceAndFlush(3_600_000);

        expect(app.listBatches()).toEqual([]);
    });
});

describe('a change during a slow write', () => {
    async function editDuringSlowWrite() {
        const app = await launchWithStoredValues();
        app.store.pauseOperations();
        app.services.preferences.updateSessionLimit({ minutes: 5 });
        await flushPromises();
        app.services.preferences.updateSessionLimit({ minutes: 6 });
        await flushPromises();
        return app;
    }

    it('starts no second write', async () => {
        const app = await editDuringSlowWrite();

        expect(app.listBatches()).toHaveLength(1);
    });

    it('is written when that write completes', async () => {
        const app = await editDuringSlowWrite();

        await app.store.resumeOperations();

        expect(app.getStoredValue('sessionLimit').minutes).toBe(6);
    });
});

describe('a failed write', () => {
    async function failSessionLimitWrite() {
        const app = await launchWithStoredValues();
        app.store.setWritesFailing(true);
        app.services.preferences.updateSessionLimit({ minutes: 5 });
        await flushPromises();
        return app;
    }

    it('keeps the value in memory', async () => {
        const app = await failSessionLimitWrite();

        expect(app.getState().preferences.sessionLimit.minutes).toBe(5);
    });

    it('is reported', async () => {
        const app = await failSessionLimitWrite();

        expect(app.getStorageStatus().isWriteFailing).toBe(true);
    });

    it.each([
        [29_999, null],
        [30_000, { minutes: 5, sound: 'chime', repeatEveryMin: 0 }],
    ])('after %i ms has stored %j', async (elapsedMs, expected) => {
        const app = await failSessionLimitWrite();
        app.store.setWritesFailing(false);

        await app.advanceAndFlush(elapsedMs);

        expect(app.getStoredValue('sessionLimit')).toEqual(expected);
    });

    it('is attempted once every 30 s while usage accrues', async () => {
        const app = await failSessionLimitWrite();
        app.loadPage('example.com');

        await app.advanceAndFlush(30_000);
        await app.advanceAndFlush(30_000);

        expect(app.listBatches()).toHaveLength(3);
    });

    it('is no longer reported once a retry succeeds', async () => {
        const app = await failSessionLimitWrite();
        app.store.setWritesFailing(false);

        await app.advanceAndFlush(30_000);

        expect(app.getStorageStatus().isWriteFailing).toBe(false);
    });

    it('is retried with the newest value', async () => {
        const app = await failSessionLimitWrite();
        app.services.preferences.updateSessionLimit({ minutes: 6 });
        app.store.setWritesFailing(false);

        await app.advanceAndFlush(30_000);

        expect(app.getStoredValue('sessionLimit').minutes).toBe(6);
    });

    it('is retried at once on backgrounding', async () => {
        const app = await failSessionLimitWrite();
        app.store.setWritesFailing(false);

        await app.enterBackground();

        expect(app.getStoredValue('sessionLimit').minutes).toBe(5);
    });

    it('does not delay a change made while its retry is in flight', async () => {
        const app = await failSessionLimitWrite();
        app.store.setWritesFailing(false);
        app.store.pauseOperations();
        await app.advanceAndFlush(30_000);

        app.services.preferences.updateSessionLimit({ minutes: 6 });
        await app.store.resumeOperations();

        expect(app.getStoredValue('sessionLimit').minutes).toBe(6);
    });
});
