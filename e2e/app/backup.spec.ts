import { expect } from '@playwright/test';
import { pressButtons } from '../controls';
import { chooseBackup, downloadFile } from '../files';
import { test } from '../preview';

test.beforeEach(async ({ page, preview }) => {
    await preview.openApp({ hasSampleData: true });
    await pressButtons(page, 'Settings');
});

test('a backup that is restored on Welcome gives the same exported usage', async ({ page }) => {
    const expectedCsv = await downloadFile(page, 'Export usage');
    const backupText = await downloadFile(page, 'Save a backup');
    await page.evaluate(() => window.preview.resetData());

    await chooseBackup(page, backupText);
    await pressButtons(page, 'Restore', 'Settings');

    expect(await downloadFile(page, 'Export usage')).toBe(expectedCsv);
});

test('the exported file starts with a byte order mark and its header', async ({ page }) => {
    expect(await downloadFile(page, 'Export usage')).toMatch(/^\ufeffDate,Site,Seconds,/);
});
