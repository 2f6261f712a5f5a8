import { expect } from '@playwright/test';
import { test } from '../preview';
import { listLayoutFaults } from './layoutFaults';
import { SCREEN_STATES } from './screenStates';

const VIEWPORTS = {
    390: { width: 390, height: 844 },
    320: { width: 320, height: 568 },
    landscape: { width: 844, height: 390 },
};
// Longer than any animation.
const RENDER_DELAY_MS = 300;

function arePageFramesResized(canvases) {
    return canvases.every(
        canvas => Math.abs(canvas.width / canvas.height - canvas.clientWidth / canvas.clientHeight) < 0.02,
    );
}

for (const [name, showState] of Object.entries(SCREEN_STATES)) {
    test(name, async ({ page, preview }) => {
        await showState(page, preview);
        for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
            await page.setViewportSize(viewport);
            // react-native-web misses a color scheme change that comes in the same frame as a resize.
            await page.waitForTimeout(RENDER_DELAY_MS);
            await expect.poll(() => preview.pageArea.evaluateAll(arePageFramesResized)).toBe(true);
            for (const colorScheme of ['dark', 'light']) {
                await page.emulateMedia({ colorScheme });
                await page.waitForTimeout(RENDER_DELAY_MS);
                await page.screenshot({ path: `out/screenshots/${viewportName}-${colorScheme}/${name}.png` });
            }
            await expect.poll(() => page.evaluate(listLayoutFaults), viewportName).toEqual([]);
        }
    });
}
