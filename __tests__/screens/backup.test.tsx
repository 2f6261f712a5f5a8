import { screen } from '@testing-library/react-native';
import { createBackupText } from '../../test/backupDriver';
import { createDomains } from '../../test/factories';
import { launchApp, renderApp } from '../../test/renderApp';
import { createObservedStore } from '../../test/storage/observedStore';
import { createStoredLimit, createTotalRow } from '../../test/storage/storedValues';
import { getAddressBar, getControl, pressButtons, queryControl } from '../../test/userActions';

const TEXT = createBackupText({
    domainLimits: [createStoredLimit('example.com', 10)],
    'totals:2027-03-01': [createTotalRow('example.com', 60)],
    'totals:2027-03-02': [createTotalRow('example.com', 60)],
});

async function selectBackup(text, options) {
    const app = await renderApp(options);
    app.device.files.dialog.selectedText = text;
    await pressButtons('Settings', 'Restore a backup');
    return app;
}

describe('Save a backup', () => {
    it('shows the date of the last backup', async () => {
        await renderApp();

        await pressButtons('Settings', 'Save a backup');

        expect(getControl('Save a backup')).toHaveAccessibleName('Save a backup, Last saved 10 March');
    });

    it('names the year of a backup from an earlier one', async () => {
        await renderApp({ settings: { lastBackupDate: '2026-03-10' } });

        await pressButtons('Settings');

        expect(screen.getByText('Last saved 10 March 2026')).toBeVisible();
    });

    it('shows its progress', async () => {
        const { device } = await renderApp({ store: createObservedStore() });
        device.store.pauseOperations();

        await pressButtons('Settings', 'Save a backup');

        expect(screen.getByRole('progressbar', { name: 'Preparing the backup…' })).toBeVisible();
    });
});

describe('the file dialog', () => {
    it.each(['Save a backup', 'Restore a backup'])('of %s is canceled silently', async name => {
        const { device } = await renderApp();
        device.files.dialog.outcome = 'canceled';

        await pressButtons('Settings', name);

        expect(screen.queryByText(/^(OK|Backup saved|Restore this backup\?)$/)).toBeNull();
    });

    it.each([
        ['Save a backup', /The file couldn’t be written/],
        ['Restore a backup', /That file couldn’t be opened/],
    ])('of %s reports a failure', async (name, expectedMessage) => {
        const { device } = await renderApp();
        device.files.dialog.outcome = 'failed';

        await pressButtons('Settings', name);

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });
});

describe('Restore a backup', () => {
    it.each(['Days, 2', 'Limits, 1', 'Bookmarks, 0'])('shows the tile %s', async label => {
        await selectBackup(TEXT);

        expect(screen.getByLabelText(label)).toBeOnTheScreen();
    });

    it.each([
        ['Saved 9 March 2027', {}],
        ['It has strict mode on.', { settings: { isStrictModeEnabled: true } }],
        ['1 day outside the last six months will be left out.', { 'totals:2026-01-01': [createTotalRow('a.b', 1)] }],
        [
            '2 bookmarks won’t fit, because you can have up to 500.',
            { bookmarks: createDomains(502).map(domain => ({ url: `https://${domain}/`, title: domain })) },
        ],
    ])('says "%s"', async (expectedText, entries) => {
        await selectBackup(createBackupText(entries));

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it('says what strict mode leaves out', async () => {
        await selectBackup(TEXT, { settings: { isStrictModeEnabled: true } });

        expect(screen.getByText(/only usage and bookmarks are restored/)).toBeOnTheScreen();
    });

    it.each([
        ['Cancel', 0],
        ['Restore', 1],
    ])('after %s leaves %i limits', async (name, expectedCount) => {
        const { services } = await selectBackup(TEXT);

        await pressButtons(name);

        expect(services.runtime.getState().preferences.domainLimits).toHaveLength(expectedCount);
    });

    it('cannot be canceled during its write', async () => {
        const { device } = await selectBackup(TEXT, { store: createObservedStore() });
        device.store.pauseOperations();

        await pressButtons('Restore');

        expect(queryControl('Cancel')).toBeNull();
    });

    it('reports a failed write', async () => {
        const { device } = await selectBackup(TEXT);
        device.store.setWritesFailing(true);

        await pressButtons('Restore');

        expect(screen.getByText(/may be full. Your data is as it was/)).toBeOnTheScreen();
    });

    it('on Welcome leads to the browser', async () => {
        const { device } = await launchApp();
        device.files.dialog.selectedText = TEXT;

        await pressButtons('Restore a backup', 'Restore');

        expect(getAddressBar()).toBeVisible();
    });
});
