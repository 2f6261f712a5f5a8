import { startServices } from '../../test/serviceDriver';

it('reads a date once when two loads overlap', async () => {
    const { device, loadDays } = await startServices();
    const getMany = jest.spyOn(device.store, 'getMany');

    await Promise.all([loadDays('totals', '2027-03-09', 1), loadDays('totals', '2027-03-09', 2)]);

    expect(getMany.mock.calls).toEqual([[['totals:2027-03-09']], [['totals:2027-03-08']]]);
});
