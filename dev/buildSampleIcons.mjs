// Run with Node to write sampleIcons.json: a PNG data URL for each sample host, with a plain glyph instead of its logo.
import { writeFile } from 'node:fs/promises';
import { chromium } from 'playwright-core';
import { CHROMIUM_ARGS, findChromium } from './server/findChromium.mjs';

const ICON_SIZE_PX = 128;

/** In a box of 24 by 24 units. */
const GLYPH_PATHS = {
    book: 'M12 7Q9 3 2 4V18Q9 17 12 21Q15 17 22 18V4Q15 3 12 7V21',
    branch: 'M6 3V15a3 3 0 1 0 .01 0M9 18a9 9 0 0 0 9-9a3 3 0 1 0-.01 0',
    bubble: 'M7.9 20A9 9 0 1 0 4 16.1L2.5 21.5Z',
    camera: 'M2 7H7L9 4H15L17 7H22V20H2ZM12 10a3.2 3.2 0 1 0 .01 0',
    code: 'M8 6 2 12 8 18M16 6 22 12 16 18',
    hash: 'M4 9H21M3 15H20M10 3 8 21M16 3 14 21',
    magnifier: 'M11 3a7.5 7.5 0 1 0 .01 0M16.5 16 21 21',
    mountain: 'M2 20 9 4 13 12 16 8 22 20Z',
    newspaper: 'M3 3H21V21H3ZM7 7H17V11H7ZM7 16H14',
    play: 'M7 4 20 12 7 20Z',
};

const SAMPLE_ICONS = [
    { host: 'fieldnotes.example', color: '#53358C', path: GLYPH_PATHS.mountain },
    { host: 'en.wikipedia.org', color: '#656A73', path: GLYPH_PATHS.book },
    { host: 'github.com', color: '#30363D', path: GLYPH_PATHS.branch },
    { host: 'bbc.com', color: '#9B1C1C', path: GLYPH_PATHS.newspaper },
    { host: 'm.youtube.com', color: '#E52D27', path: GLYPH_PATHS.play },
    { host: 'reddit.com', color: '#F4591C', path: GLYPH_PATHS.bubble },
    { host: 'instagram.com', color: '#C13584', path: GLYPH_PATHS.camera },
    { host: 'x.com', color: '#1F5AD9', path: GLYPH_PATHS.hash },
    { host: 'stackoverflow.com', color: '#B8730A', path: GLYPH_PATHS.code },
    { host: 'duckduckgo.com', color: '#0B7368', path: GLYPH_PATHS.magnifier },
];

const browser = await chromium.launch({ executablePath: findChromium(), args: CHROMIUM_ARGS });
const page = await browser.newPage();
const dataUrlsByHost = {};
for (const { host, color, path } of SAMPLE_ICONS) {
    await page.setContent(`<svg width="${ICON_SIZE_PX}" viewBox="-10 -10 44 44" style="background: ${color}">
        <path d="${path}" fill="none" stroke="#fff" stroke-width="2" stroke-linecap="round" stroke-linejoin="round" />
    </svg>`);
    const png = await page.locator('svg').screenshot();
    dataUrlsByHost[host] = `data:image/png;base64,${png.toString('base64')}`;
}
await browser.close();
await writeFile(new URL('sampleIcons.json', import.meta.url), `${JSON.stringify(dataUrlsByHost, null, 4)}\n`);
