import { expect } from '@playwright/test';
import { getControl, pressButtons } from '../controls';
import { test } from '../preview';

test('work hours are on after typing two hours and pressing Back', async ({ page, preview }) => {
    await preview.openApp();
    await pressButtons(page, 'Dashboard', 'Set your work hours');
    await page.getByLabel('Start hour').fill('08');
    await page.getByLabel('End hour').fill('16');

    await pressButtons(page, 'Back', 'Back', 'Settings');

    await expect(getControl(page, 'Work hours, Mon–Fri · 08:00–16:00')).toBeVisible();
});
