import { expect } from '@playwright/test';
import { test } from '../preview';
import { listLayoutFaults } from './layoutFaults';
import { SCREEN_STATES } from './screenStates';

const VIEWPORTS = {
    390: { width: 390, height: 844 },
    320: { width: 320, height: 568 },
    landscape: { width: 844, height: 390 },
};
// Long enough for the longest animation, and for a streamed page to follow a resize.
const RENDER_DELAY_MS = 400;

for (const [name, showState] of Object.entries(SCREEN_STATES)) {
    test(name, async ({ page, preview }) => {
        await showState(page, preview);
        for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
            await page.setViewportSize(viewport);
            for (const colorScheme of ['dark', 'light']) {
                await page.emulateMedia({ colorScheme });
                await page.evaluate(() => new Promise(requestAnimationFrame));
                await page.waitForTimeout(RENDER_DELAY_MS);
                await page.screenshot({ path: `out/screenshots/${viewportName}-${colorScheme}/${name}.png` });
            }
            await expect.poll(() => page.evaluate(listLayoutFaults), viewportName).toEqual([]);
        }
    });
}
