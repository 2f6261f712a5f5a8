import { expect } from '@playwright/test';
import { MINUTE_MS } from '../../src/constants/time';
import { getTimer, pressButtons } from '../controls';
import { test } from '../preview';

/** Pauses the browser's timers until the pointer has moved, so that a slow machine cannot cause a long press. */
async function startTimerDrag(page, x, y) {
    await getTimer(page).hover();
    await page.clock.pauseAt(Date.now() + MINUTE_MS);
    await page.mouse.down();
    await page.mouse.move(x, y, { steps: 8 });
    await page.clock.resume();
}

test.describe('the timer', () => {
    test.beforeEach(async ({ page, preview }) => {
        await page.clock.install();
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
        await startTimerDrag(page, 120, 200);

        await page.mouse.up();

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

    test('stays visible after a long press that has moved', async ({ page }) => {
        await startTimerDrag(page, 120, 600);

        await page.clock.runFor(1000);
        await page.mouse.up();

        await expect.poll(() => getTimer(page).boundingBox()).toMatchObject({ x: 12 });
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
