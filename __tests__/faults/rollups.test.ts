import fc from 'fast-check';
import { isRollupKey } from '../../src/storage/keys';
import { getEpochTime } from '../../src/utils/dates';
import { runScenario } from '../../test/faults/runScenario';
import { scenarioArbitrary } from '../../test/faults/scenarioArbitrary';
import { getRunParameters } from '../../test/runParameters';
import { launchWithStoredValues } from '../../test/storage/storageDriver';

jest.setTimeout(600_000);

async function loadSeriesAfterLaunch(entries, clockOptions) {
    const { services } = await launchWithStoredValues(Object.fromEntries(entries), clockOptions);
    const { series } = await services.reports.loadRangeReport('week', false);
    return Object.fromEntries(series.map(({ domain, values }) => [domain, values]));
}

/** Launches at the date and zone of the stored signature, which are the only ones that use the stored rollups. */
async function expectStoredRollupsToMatchDays({ store, getStoredValue }) {
    const signature = getStoredValue('usageRollup:signature');
    if (!signature) {
        return;
    }
    const [date, timeZone] = JSON.parse(signature);
    const clockOptions = { time: getEpochTime(date, 12 * 60, timeZone), timeZone };
    const dayEntries = [...store.entries].filter(([key]) => !isRollupKey(key));

    expect(await loadSeriesAfterLaunch(store.entries, clockOptions)).toEqual(
        await loadSeriesAfterLaunch(dayEntries, clockOptions),
    );
}

it('never leaves a stored rollup in use that disagrees with the stored days', async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
        await runScenario(scenario, expectStoredRollupsToMatchDays);
    });

    await fc.assert(property, getRunParameters(25));
});
