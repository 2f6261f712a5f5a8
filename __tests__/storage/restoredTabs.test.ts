import { launchWithStoredValues } from '../../test/faults/storageDriver';
import { createCheckpointRow, createStoredLimit, createStoredTab } from '../../test/faults/storedValues';

describe('a restored tab', () => {
    it('loads its page once when the browser is shown', async () => {
        const app = await launchWithStoredValues({ tabs: [createStoredTab('https://example.com/')] });

        expect(app.services.tabs.getActiveTab().request).toEqual({ url: 'https://example.com/', id: 1 });
    });

    it('does not load a page whose quota the checkpoint exhausts', async () => {
        const app = await launchWithStoredValues({
            tabs: [createStoredTab('https://example.com/')],
            domainLimits: [createStoredLimit('example.com', 1)],
            checkpoint: [createCheckpointRow('2027-03-10', 'example.com', 60)],
        });

        expect(app.services.tabs.getActiveTab().request).toBeNull();
    });

    it('has the address that was open at backgrounding', async () => {
        const app = await launchWithStoredValues();
        app.loadPage('example.com/article');
        await app.enterBackground();

        const restartedApp = await app.restartServices();

        expect(restartedApp.services.tabs.getActiveTab().url).toBe('https://example.com/article');
    });
});
