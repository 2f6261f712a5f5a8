import { getDay } from '../../src/tracking/usageState';
import fc from 'fast-check';
import { loadReportNumbers } from '../../test/faults/loadReportNumbers';
import { limitTimeoutCount } from '../../test/faults/monitoredApp';
import { getRunParameters } from '../../test/runParameters';
import { launchWithStoredValues } from '../../test/storage/storageDriver';
import { garbageStoreArbitrary, nearlyValidStoreArbitrary } from '../../test/faults/storedDataArbitraries';

async function browseSite(app, address) {
    app.loadPage(address);
    app.services.restrictions.continueToSite();
    app.completeLoad();
    await app.advanceAndFlush(2000);
}

describe.each([
    ['arbitrary garbage', garbageStoreArbitrary, 30],
    ['nearly valid data', nearlyValidStoreArbitrary, 70],
])('after a launch on %s in every key', (_name, storeArbitrary, runCount) => {
    function checkEachLaunch(checkApp) {
        const property = fc.asyncProperty(storeArbitrary, async texts => {
            const app = await launchWithStoredValues(texts);
            limitTimeoutCount(app.device.clock);
            await checkApp(app);
        });
        return fc.assert(property, getRunParameters(runCount));
    }

    it('the services run into the next day without a storage failure', async () => {
        await checkEachLaunch(async app => {
            await browseSite(app, 'news.example.com');
            app.services.rules.addPattern('distractingDomains', 'docs.example');
            app.services.limits.addLimit('docs.example', 1);
            app.services.tabs.closeTab(app.getTab().id);
            await app.enterBackground();
            await app.advanceAndFlush(86_400_000);

            expect(app.getStorageStatus()).toMatchObject({
                isReadFailing: false,
                isWriteFailing: false,
                isFormatNewer: false,
            });
        });
    });

    it('every number in the reports is finite and not negative', async () => {
        await checkEachLaunch(async app => {
            await browseSite(app, 'news.example.com');

            const numbers = await loadReportNumbers(app.services);

            expect(numbers.filter(number => !Number.isFinite(number) || number < 0)).toEqual([]);
        });
    });

    it('new usage survives a restart', async () => {
        await checkEachLaunch(async app => {
            await browseSite(app, 'new.example');
            await app.enterBackground();

            const { services } = await app.restartServices();

            expect(getDay(services.runtime.getState().usage, '2027-03-10').totals).toContainEqual(
                expect.objectContaining({ domain: 'new.example', seconds: 2 }),
            );
        });
    });
});
