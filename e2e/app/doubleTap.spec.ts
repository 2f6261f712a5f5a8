import { expect } from '@playwright/test';
import { getControl, pressButtons } from '../controls';
import { test } from '../preview';

const TAP_INTERVAL_MS = 150;

test.use({ hasTouch: true });

async function getCenter(control) {
    await control.tap({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
}

/** The touches carry their own timestamps, so their interval does not depend on the machine's speed. */
async function doubleTapControl(page, name) {
    const point = await getCenter(getControl(page, name));
    const cdp = await page.context().newCDPSession(page);
    const startTimeMs = Date.now();
    for (const offsetMs of [0, TAP_INTERVAL_MS]) {
        const timestamp = (startTimeMs + offsetMs) / 1000;
        await cdp.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point], timestamp });
        await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
        await page.waitForTimeout(TAP_INTERVAL_MS);
    }
}

test.describe('in a list', () => {
    test.beforeEach(async ({ page, preview }) => {
        await preview.openApp({ distractingDomains: ['a.example', 'b.example', 'c.example'] });
        await pressButtons(page, 'Settings', 'Distracting domains');
    });

    test('a double tap removes one row', async ({ page }) => {
        await doubleTapControl(page, 'Remove b.example');

        await expect(page.getByRole('button', { name: /^Remove / })).toHaveCount(2);
    });

    test('a tap at the same position after the guard ends removes the next row', async ({ page }) => {
        // Playwright waits until DoubleTapOverlay no longer covers the second button.
        await pressButtons(page, 'Remove b.example', 'Remove a.example');

        await expect(page.getByRole('button', { name: /^Remove / })).toHaveCount(1);
    });
});

test('a double tap on plus adds two steps', async ({ page, preview }) => {
    await preview.openApp({ domainLimits: [{ domain: 'example.com', dailyMinutes: 1 }] });
    await pressButtons(page, 'Limits', 'example.com');

    await doubleTapControl(page, 'Increase daily limit');

    await expect(page.getByText('3 min', { exact: true })).toBeVisible();
});

test('a double tap on Continue does not reach the toolbar under it', async ({ page, preview }) => {
    await preview.openApp({ distractingDomains: ['example.com'], settings: { isInterstitialEnabled: true } });
    await preview.submitAddress('example.com');
    await page.getByText('Take a breath').waitFor();
    await preview.advanceClock(10_000);

    await doubleTapControl(page, 'Continue');

    await expect(getControl(page, 'Menu')).toBeVisible();
});
