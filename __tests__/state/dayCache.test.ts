import { createDayCache } from '../../src/state/dayCache';
import { startServices } from '../../test/serviceDriver';

it('reads a date once when two loads overlap', async () => {
    const { device, loadDays } = await startServices();
    const getMany = jest.spyOn(device.store, 'getMany');

    await Promise.all([loadDays('totals', '2027-03-09', 1), loadDays('totals', '2027-03-09', 2)]);

    expect(getMany.mock.calls).toEqual([[['totals:2027-03-09']], [['totals:2027-03-08']]]);
});

it('reads a date again when the cache is cleared during its read', async () => {
    const readDays = jest.fn().mockResolvedValue(['new']);
    const cache = createDayCache(readDays, () => undefined);
    readDays.mockImplementationOnce(async () => {
        cache.clearValues();
        return ['old'];
    });

    expect(await cache.loadDays(['2027-03-09'])).toEqual(['new']);
});
