import { expect } from '@playwright/test';
import { COLORED_DOCUMENTS, RED_SQUARE } from './support/documents';
import { readPixels } from './support/pixels';
import { test } from './support/tab';

for (const [name, html] of Object.entries(COLORED_DOCUMENTS)) {
    test(`shows ${name} in gray until grayscale is disabled`, async ({ tab }) => {
        await tab.openDocument(html, { isGrayscale: true });
        await expect.poll(tab.countColoredPixels).toBe(0);

        await tab.sendConfig({ isGrayscale: false });

        expect(await tab.countColoredPixels()).toBeGreaterThan(5000);
    });
}

test('applies the filter before the first frame is painted', async ({ page, tab }) => {
    await tab.openDocument(
        `<script>
            var firstFilter = new Promise(requestAnimationFrame).then(() => document.documentElement.style.filter);
        </script>`,
        { isGrayscale: true },
    );

    expect(await page.evaluate('firstFilter')).toBe('grayscale(1)');
});

test('enables grayscale for a page and its dialog under a strict Content Security Policy', async ({ page, tab }) => {
    await tab.openDocument(`${RED_SQUARE}<dialog>${RED_SQUARE}</dialog>`, {}, { hasStrictCsp: true });
    await page.evaluate(`document.querySelector('dialog').showModal()`);
    expect(await tab.countColoredPixels()).toBeGreaterThan(10_000);

    await tab.sendConfig({ isGrayscale: true });

    expect(await tab.countColoredPixels()).toBe(0);
});

test('enables grayscale for a cross-origin frame', async ({ tab }) => {
    await tab.openDocument(tab.createCrossOriginFrame(RED_SQUARE));
    await expect.poll(tab.countColoredPixels).toBe(10_000);

    await tab.sendConfig({ isGrayscale: true });

    expect(await tab.countColoredPixels()).toBe(0);
});

test('enables grayscale for a dialog in an engine without adoptedStyleSheets', async ({ page, tab }) => {
    await page.addInitScript(
        'delete Document.prototype.adoptedStyleSheets; delete CSSStyleSheet.prototype.replaceSync',
    );
    await tab.openDocument(COLORED_DOCUMENTS['a modal dialog and its backdrop']);
    expect(await tab.countColoredPixels()).toBeGreaterThan(10_000);

    await tab.sendConfig({ isGrayscale: true });

    expect(await tab.countColoredPixels()).toBe(0);
});

test('keeps grayscale after document.write replaces the root', async ({ page, tab }) => {
    await tab.openDocument('', { isGrayscale: true });

    await page.evaluate(`document.write('${RED_SQUARE}'); document.close()`);

    await expect(page.locator('svg')).toBeVisible();
    expect(await tab.countColoredPixels()).toBe(0);
});

test('keeps grayscale on a page that answers each root mutation with another', async ({ tab }) => {
    await tab.openDocument(`${RED_SQUARE}<script>
        const root = document.documentElement;
        new MutationObserver(() => root.classList.add('themed')).observe(root, { attributeFilter: ['style'] });
    </script>`);

    await tab.sendConfig({ isGrayscale: true });

    expect(await tab.countColoredPixels()).toBe(0);
});

test('restores grayscale after a burst of root style rewrites', async ({ page, tab }) => {
    await tab.openDocument(RED_SQUARE, { isGrayscale: true });

    await page.evaluate(`Array.fromAsync({ length: 50 }, () => document.documentElement.setAttribute('style', ''))`);

    await expect.poll(tab.countColoredPixels).toBe(0);
});

test('leaves a fixed header at the top of a scrolled page', async ({ page, tab }) => {
    await tab.openDocument('<body style="height: 3000px"><header style="position: fixed; top: 0">News</header>', {
        isGrayscale: true,
    });

    await page.evaluate(() => scrollTo(0, 1000));

    expect(await page.locator('header').boundingBox()).toMatchObject({ y: 0 });
});

test("keeps the page's own root filter", async ({ page, tab }) => {
    await tab.openDocument('<style>html { background: white; filter: invert(1) }</style>', { isGrayscale: true });

    expect(readPixels(await page.screenshot())[0]).toEqual([0, 0, 0]);
});

test('follows a root filter that the page switches on with a transition', async ({ page, tab }) => {
    await tab.openDocument('<style>html { transition: filter 60s } .dark { filter: invert(1) }</style>', {
        isGrayscale: true,
    });

    await page.evaluate(() => document.documentElement.classList.add('dark'));

    await expect(page.locator('html')).toHaveCSS('filter', 'invert(1) grayscale(1)');
});

test("restores the page's inline root filter", async ({ page, tab }) => {
    await tab.openDocument(`<script>document.documentElement.style.filter = 'sepia(1)'</script>`, {
        isGrayscale: true,
    });

    await tab.sendConfig({ isGrayscale: false });

    await expect(page.locator('html')).toHaveCSS('filter', 'sepia(1)');
});

test('stops its interval when grayscale is disabled', async ({ page, tab }) => {
    await page.addInitScript(`
        window.intervalCount = 0;
        window.setInterval = () => ++intervalCount;
        window.clearInterval = () => --intervalCount;
    `);
    await tab.openDocument(RED_SQUARE, { isGrayscale: true });
    expect(await page.evaluate('intervalCount')).toBe(1);

    await tab.sendConfig({ isGrayscale: false });

    expect(await page.evaluate('intervalCount')).toBe(0);
});
