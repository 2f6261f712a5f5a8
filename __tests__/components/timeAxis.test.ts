import { getTimeTicks } from '../../src/components/charts/timeAxis';

it.each([
    [0, ['0', '1 m', '2 m']],
    [2700, ['0', '20 m', '40 m', '60 m']],
    [36_000, ['0', '5 h', '10 h']],
])('an axis up to %d s starts at zero, with the labels %j', (maxSeconds, expectedLabels) => {
    expect(getTimeTicks(maxSeconds, 3).map(({ label }) => label)).toEqual(expectedLabels);
});
