import { startServices } from '../../test/serviceDriver';

it('reads a date once when two loads overlap', async () => {
    const { device, services } = await startServices();
    const getMany = jest.spyOn(device.store, 'getMany');

    await Promise.all([
        services.history.totals.loadDays('2027-03-09', 1),
        services.history.totals.loadDays('2027-03-09', 2),
    ]);

    expect(getMany.mock.calls).toEqual([[['totals:2027-03-09']], [['totals:2027-03-08']]]);
});
