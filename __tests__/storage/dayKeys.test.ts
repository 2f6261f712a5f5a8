import { listDayKeys } from '../../src/storage/keys';
import { launchWithStoredValues } from '../../test/storage/storageDriver';
import { createTotalRow, STORED_SETTINGS } from '../../test/storage/storedValues';

const FIRST_START = Date.parse('2027-03-10T07:00Z');

/** Browses for 10 s after 250 stored segments of 1 s, and merges the checkpoint. */
async function mergeLongDay() {
    const app = await launchWithStoredValues({
        settings: STORED_SETTINGS,
        'totals:2027-03-10': [createTotalRow('example.org', 250)],
        'segments:2027-03-10': Array.from({ length: 250 }, (_, index) => [
            1,
            ['example.org', FIRST_START + index * 2000, 1000, 'neutral', false, false],
        ]),
    });
    app.loadPage('example.com');
    await app.advanceAndFlush(10_000);
    await app.enterBackground();
    return app;
}

describe('the keys of a day', () => {
    it('are those that listDayKeys names', async () => {
        const app = await mergeLongDay();

        expect(app.listStoredKeys(/2027-03-10/)).toEqual(listDayKeys('2027-03-10').sort());
    });

    it('give back every segment in order after a restart', async () => {
        const app = await mergeLongDay();

        expect((await app.restartServices()).getDay().segments.map(({ id }) => id)).toEqual(
            app.getDay().segments.map(({ id }) => id),
        );
    });

    it('are merged again without the earlier segments', async () => {
        const app = await mergeLongDay();
        app.setForeground(true);
        await app.advanceAndFlush(10_000);

        await app.enterBackground();

        expect(
            app
                .listBatches()
                .at(-1)
                .filter(key => /segments/i.test(key)),
        ).toEqual(['segments:2027-03-10']);
    });

    it('give the usual time after a crash that follows a periodic merge', async () => {
        const app = await mergeLongDay();
        app.setForeground(true);
        await app.advanceAndFlush(300_000);

        const restartedApp = await app.restartServices({ time: '2027-03-11T12:00Z' });

        expect(await restartedApp.services.reports.loadUsualSeconds()).toBe(560);
    });

    it('give the usual time without a read of the segments', async () => {
        const app = await (await mergeLongDay()).restartServices({ time: '2027-03-11T12:00Z' });
        app.device.store.setFailingReads(/segments:2027-03-10/i);

        expect(await app.services.reports.loadUsualSeconds()).toBe(260);
    });
});
