import { createDomainLimit, createSegment, createTotal, createWorkHours } from '../../test/factories';
import { startServices } from '../../test/serviceDriver';

it.each([
    [{ timezone: 'UTC' }, 'timezone'],
    [{ settings: { strictMode: true } }, 'strictMode'],
    [{ domainLimits: [{ domain: 'x.com', dailyMinutes: 1, path: '/home' }] }, 'path'],
])('startServices rejects %j and names %s', async (options, unknownField) => {
    await expect(startServices(options)).rejects.toThrow(unknownField);
});

it.each([
    ['createDomainLimit', () => createDomainLimit({ minutes: 5 })],
    ['createWorkHours', () => createWorkHours({ minutes: 5 })],
    ['createTotal', () => createTotal('example.com', 60, { minutes: 5 })],
    ['createSegment', () => createSegment('2027-03-10T10:00Z', 60, { minutes: 5 })],
])('%s throws for the unknown field minutes', (_name, createValue) => {
    expect(createValue).toThrow('minutes');
});
