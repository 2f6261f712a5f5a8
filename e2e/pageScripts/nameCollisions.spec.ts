import { expect } from '@playwright/test';
import { AUDIBLE_VIDEO, RED_SQUARE } from './support/documents';
import { findGlobalNames } from './support/findGlobalNames';
import { createClobberingForm, createLink, GLOBAL_DECLARATIONS } from './support/pageDocuments';
import { LONG_TEXT } from './support/scrollDocuments';
import { test } from './support/touch';

const COLLISIONS = {
    "the page's own globals": (html: string) => html + GLOBAL_DECLARATIONS,
    'named elements': createClobberingForm,
};

for (const [scriptName, entryPath, expectedNames] of [
    ['the page script', 'src/pageScripts/main.ts', ['Infinity', 'document', 'location', 'window']],
    ['the find script', 'src/pageScripts/find/findInPage.ts', ['Infinity', 'document', 'findDependencies', 'window']],
] as const) {
    test(`${scriptName} refers to no global that a page can replace`, () => {
        expect(findGlobalNames(entryPath)).toEqual(expectedNames);
    });
}

test("finds text despite the page's own globals", async ({ tab }) => {
    await tab.openDocument(`<p>larch, larch</p>${GLOBAL_DECLARATIONS}`);

    const result = await tab.findText('larch');

    expect(result).toMatchObject({ matchCount: 2 });
});

for (const [name, addCollisions] of Object.entries(COLLISIONS)) {
    test.describe(`despite ${name}`, () => {
        for (const [effect, config] of Object.entries({
            'applies grayscale': { isGrayscale: true },
            'hides an element': { hiddenElements: [{ selector: 'p', notice: 'Hidden' }] },
        })) {
            test(effect, async ({ tab }) => {
                await tab.openDocument(addCollisions(`<p>${RED_SQUARE}</p>`));

                await tab.sendConfig(config);

                expect(await tab.countColoredPixels()).toBe(0);
            });
        }

        test('suspends media in a frame', async ({ tab }) => {
            await tab.openDocument(addCollisions(tab.createSameOriginFrame(addCollisions(AUDIBLE_VIDEO))));
            await expect.poll(tab.isReportedAudible).toBe(true);

            await tab.sendConfig({ isMediaSuspended: true });

            await expect.poll(tab.isReportedAudible).toBe(false);
        });

        test('counts scrolling', async ({ page, tab, touch }) => {
            await tab.openDocument(addCollisions(LONG_TEXT));

            await touch.sendUpwardSwipes(1);

            expect((await tab.getScrollTotals()).screenCount).toBeCloseTo(
                await page.evaluate('scrollY / innerHeight'),
                1,
            );
        });

        test('reports a long press', async ({ tab, touch }) => {
            await tab.openDocument(addCollisions(createLink('#trip')));

            await touch.sendLongPress([50, 50]);

            expect(await tab.getMessages('linkLongPress')).toHaveLength(1);
        });

        test('reports typed text', async ({ page, tab }) => {
            await tab.openDocument(addCollisions('<input>'));
            await page.keyboard.press('Tab');

            await page.keyboard.type('Hello');

            await expect.poll(() => tab.getMessages('typedText')).toHaveLength(1);
        });
    });
}
