import { createHash } from 'node:crypto';
import { expect } from '@playwright/test';
import { PNG } from 'pngjs';
import { countPixelsOfColor, type Color } from './support/pixels';
import { test as base } from './support/tab';

const RED: Color = [255, 0, 0];
const GREEN: Color = [0, 255, 0];
const FAVICON_COLOR: Color = [0, 0, 255];
const ICON_PIXEL_COUNT = 64 * 64;

function createPng(color: Color, width = 32, height = width): Buffer {
    return PNG.sync.write({ width, height, data: Buffer.alloc(width * height * 4, Buffer.from([...color, 255])) });
}

function createIconLink(png: Buffer, attributes = 'rel="icon"'): string {
    return `<link ${attributes} href="data:image/png;base64,${png.toString('base64')}">`;
}

const test = base.extend<{ requestIcon: () => Promise<Buffer> }>({
    requestIcon: async ({ server, tab }, use) => {
        server.setFavicon(createPng(FAVICON_COLOR));
        await use(async () => {
            await tab.sendCommand({ type: 'requestIcon' });
            await expect.poll(() => tab.getMessages('icon')).toHaveLength(1);
            const [{ dataUrl }] = await tab.getMessages('icon');
            return Buffer.from(dataUrl.split(',')[1], 'base64');
        });
    },
});

for (const [name, html, expectedColor] of [
    ['a declared icon', createIconLink(createPng(RED), 'rel="Shortcut Icon"'), RED],
    [
        'the larger of two icons',
        createIconLink(createPng(RED), 'rel="icon" sizes="16x16"') +
            createIconLink(createPng(GREEN), 'rel="icon" sizes="96x96"'),
        GREEN,
    ],
    [
        'a touch icon before one of unknown size',
        createIconLink(createPng(RED)) + createIconLink(createPng(GREEN), 'rel="apple-touch-icon"'),
        GREEN,
    ],
    [
        'an SVG icon without dimensions',
        `<link rel="icon" href="data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 1 1'><rect width='1' height='1' fill='red'/></svg>">`,
        RED,
    ],
    ['/favicon.ico if no icon is declared', '', FAVICON_COLOR],
    ['/favicon.ico if the declared icon is missing', '<link rel="icon" href="/missing.png">', FAVICON_COLOR],
] as const) {
    test(`draws ${name}`, async ({ requestIcon, tab }) => {
        await tab.openDocument(html);

        expect(countPixelsOfColor(await requestIcon(), expectedColor)).toBe(ICON_PIXEL_COUNT);
    });
}

for (const [name, hasCorsHeader, expectedColor] of [
    ['draws a cross-origin icon that CORS allows', true, RED],
    ['skips a cross-origin icon that CORS forbids', false, FAVICON_COLOR],
] as const) {
    test(name, async ({ requestIcon, server, tab }) => {
        await tab.openDocument(`<link rel="icon" href="${server.addCrossOriginImage(createPng(RED), hasCorsHeader)}">`);

        expect(countPixelsOfColor(await requestIcon(), expectedColor)).toBe(ICON_PIXEL_COUNT);
    });
}

test('keeps the aspect ratio of a wide icon', async ({ requestIcon, tab }) => {
    await tab.openDocument(createIconLink(createPng(RED, 64, 32)));

    expect(countPixelsOfColor(await requestIcon(), RED)).toBe(44 * 22);
});

for (const [name, color, expectedBackground] of [
    ['a black icon on white', [0, 0, 0], [255, 255, 255]],
    ['a white icon on dark gray', [255, 255, 255], [34, 34, 34]],
] as [string, Color, Color][]) {
    test(`draws ${name} where it is transparent`, async ({ requestIcon, tab }) => {
        await tab.openDocument(createIconLink(createPng(color, 64, 32)));

        expect(countPixelsOfColor(await requestIcon(), expectedBackground)).toBe(ICON_PIXEL_COUNT - 44 * 22);
    });
}

test('skips a fully transparent icon', async ({ requestIcon, tab }) => {
    await tab.openDocument(createIconLink(PNG.sync.write(new PNG({ width: 1, height: 1 }))));

    expect(countPixelsOfColor(await requestIcon(), FAVICON_COLOR)).toBe(ICON_PIXEL_COUNT);
});

test('shrinks an incompressible icon to fit a page message', async ({ requestIcon, tab }) => {
    const noise = createHash('shake256', { outputLength: ICON_PIXEL_COUNT * 4 }).digest();
    const data = noise.map((byte, index) => (index % 4 === 3 ? 255 : byte));
    await tab.openDocument(createIconLink(PNG.sync.write({ width: 64, height: 64, data })));

    expect(PNG.sync.read(await requestIcon()).width).toBe(48);
});

test('posts nothing if the site has no icon', async ({ page, server, tab }) => {
    server.setFavicon(Buffer.from('Not found'));
    await tab.openDocument('');

    await tab.sendCommand({ type: 'requestIcon' });

    await page.waitForFunction(`performance.getEntriesByType('resource').some(entry => entry.initiatorType === 'img')`);
    expect(await tab.getMessages('icon')).toEqual([]);
});
