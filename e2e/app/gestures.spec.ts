import { expect } from '@playwright/test';
import { getControl, getTimer, pressButtons } from '../controls';
import { test } from '../preview';

async function dragTimer(page, x, y) {
    await getTimer(page).hover();
    await page.mouse.down();
    await page.mouse.move(x, y, { steps: 8 });
    await page.mouse.up();
}

test.describe('the timer', () => {
    test.beforeEach(async ({ preview }) => {
        await preview.openApp();
        await preview.loadPage('https://example.com');
    });

    test('is one line, 44 pt high', async ({ page }) => {
        expect(await getTimer(page).boundingBox()).toMatchObject({ height: 44 });
    });

    test('expands on a tap', async ({ page }) => {
        await getTimer(page).click();

        await expect(page.getByText('20 min until your reminder')).toBeVisible();
    });

    test('snaps to the corner nearest to where it is released', async ({ page }) => {
        await dragTimer(page, 120, 200);

        await expect.poll(() => getTimer(page).boundingBox()).toMatchObject({ x: 12, y: 64 });
    });

    test('moves below a banner', async ({ page, preview }) => {
        await preview.applySettings({ sessionLimit: { minutes: 1 }, settings: { timerCorner: 'tr' } });

        await preview.advanceClock(60_000);

        const { height } = await page.getByTestId('banner').boundingBox();
        await expect.poll(() => getTimer(page).boundingBox()).toMatchObject({ y: Math.round(height) + 20 });
    });

    test('hides on a long press', async ({ page }) => {
        await getTimer(page).hover();
        await page.mouse.down();

        await expect(page.getByText('Timer hidden for this session')).toBeVisible();
    });
});

test('the History readout follows the pointer', async ({ page, preview }) => {
    await preview.openApp({ hasSampleData: true, time: '2027-03-10T20:00:00Z' });
    await pressButtons(page, 'Dashboard', 'History');
    const chart = page.getByRole('img', { name: /^Time over 7 days/ });

    await chart.hover({ position: { x: 2, y: 80 } });
    await page.mouse.down();
    await chart.hover({ position: { x: 143, y: 80 } });

    await expect(page.getByText('In total by 7 Mar')).toBeVisible();
});

test('dragging the session slider to its end sets the maximum', async ({ page, preview }) => {
    await preview.openApp();
    await pressButtons(page, 'Settings', 'Session limit');

    await page.getByRole('slider').first().hover();
    await page.mouse.down();
    await page.mouse.move(385, 190, { steps: 4 });
    await page.mouse.up();
    await pressButtons(page, 'Back');

    await expect(page.getByText('4 h · Chime · once')).toBeVisible();
});

test('the plus button stays in position when a limit is raised', async ({ page, preview }) => {
    await preview.openApp({ domainLimits: [{ domain: 'example.com', dailyMinutes: 10 }] });
    await pressButtons(page, 'Limits', 'example.com');
    const plusButton = getControl(page, 'Increase daily limit');
    const expectedBox = await plusButton.boundingBox();

    await plusButton.click();

    expect(await plusButton.boundingBox()).toEqual(expectedBox);
});
