import { startServices } from '../../test/serviceDriver';
import { launchWithStoredValues } from '../../test/storage/storageDriver';
import { createCheckpointRow, createStoredLimit, createStoredTab } from '../../test/storage/storedValues';

describe('a restored tab', () => {
    it('loads its page once when the browser is shown', async () => {
        const app = await launchWithStoredValues({ tabs: [createStoredTab('https://example.com/')] });

        expect(app.getTab().request).toEqual({ url: 'https://example.com/', id: 1 });
    });

    it('does not load a page whose quota the checkpoint exhausts', async () => {
        const app = await launchWithStoredValues({
            tabs: [createStoredTab('https://example.com/')],
            domainLimits: [createStoredLimit('example.com', 1)],
            checkpoint: [createCheckpointRow('2027-03-10', 'example.com', 60)],
        });

        expect(app.getTab().request).toBeNull();
    });

    it('loads an address that had failed offline', async () => {
        const app = await startServices();
        app.services.browser.submitAddress('example.com');
        app.failLoad('offline');
        app.setForeground(false);

        const restartedApp = await app.restartServices();

        expect(restartedApp.getTab().pendingUrl).toBe('https://example.com/');
    });
});
