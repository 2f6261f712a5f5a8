import { expect } from '@playwright/test';
import {
    CONTINUOUS_FEEDS,
    createRecyclingPager,
    DOCUMENT_FEED,
    LONG_TEXT,
    MAP,
    SELF_SCROLLING_FEED,
    TRANSFORM_PAGER,
} from './support/scrollDocuments';
import { test, VIEWPORT } from './support/touch';

const VIDEO_PAGERS = {
    'a scroll-snap pager that recycles its videos': createRecyclingPager('<video></video>'),
    "a scroll-snap pager above the site's own bar": createRecyclingPager('<video></video>', '85vh'),
    'a pager moved by transforms': TRANSFORM_PAGER,
};
const FULL_FRAME_STYLE = '<style>iframe { display: block; width: 100%; height: 100vh; border: 0 }</style>';

test.describe('screenCount', () => {
    for (const [name, html] of Object.entries({
        ...CONTINUOUS_FEEDS,
        'a scroll-snap pager that recycles its text slides': createRecyclingPager('Post'),
    })) {
        test(`is within 5% of two swipes on ${name}`, async ({ page, tab, touch }) => {
            await tab.openDocument(html);

            await touch.sendUpwardSwipes(2);

            const { screenCount, videoScreenCount } = await tab.getScrollTotals();
            expect(screenCount / (await page.evaluate('getActualScreenCount()'))).toBeCloseTo(1, 1);
            expect(videoScreenCount).toBe(0);
        });
    }

    for (const [name, html] of Object.entries(VIDEO_PAGERS)) {
        test(`is one video screen for each swipe on ${name}`, async ({ tab, touch }) => {
            await tab.openDocument(html);

            await touch.sendUpwardSwipes(2);

            const { screenCount, videoScreenCount } = await tab.getScrollTotals();
            expect(screenCount / 2).toBeCloseTo(1, 1);
            expect(videoScreenCount).toBe(screenCount);
        });

        test(`excludes a swipe back on ${name}`, async ({ tab, touch }) => {
            await tab.openDocument(html);

            await touch.sendDrag([180, 50], [180, 480]);

            expect((await tab.getScrollTotals()).screenCount).toBe(0);
        });
    }

    test('includes momentum, under a strict Content Security Policy', async ({ page, tab, touch }) => {
        await tab.openDocument(LONG_TEXT, {}, { hasStrictCsp: true });

        await touch.sendSwipe([180, 500], [180, 200]);

        await touch.waitUntilIdle();
        const distancePx = (await tab.getScrollTotals()).screenCount * VIEWPORT.height;
        expect(distancePx).toBeGreaterThan(400);
        expect(distancePx / (await page.evaluate('scrollY'))).toBeCloseTo(1, 1);
    });

    test('includes swipes that interrupt momentum', async ({ page, tab, touch }) => {
        await tab.openDocument(DOCUMENT_FEED);
        await touch.sendSwipe([180, 500], [180, 200]);

        await touch.sendUpwardSwipes(1);

        const { screenCount } = await tab.getScrollTotals();
        expect(screenCount / (await page.evaluate('getActualScreenCount()'))).toBeCloseTo(1, 1);
    });

    test("includes the momentum after a page's long task", async ({ page, tab, touch }) => {
        await tab.openDocument(`${DOCUMENT_FEED}<script>
            addEventListener('touchend', () => { for (const endMs = Date.now() + 250; Date.now() < endMs; ); });
        </script>`);

        await touch.sendUpwardSwipes(1);

        const { screenCount } = await tab.getScrollTotals();
        expect(screenCount / (await page.evaluate('getActualScreenCount()'))).toBeCloseTo(1, 1);
    });

    test('includes the wheel', async ({ page, tab, touch }) => {
        await tab.openDocument(`${DOCUMENT_FEED}<script>scrollTo(0, 3000)</script>`);
        await page.mouse.move(180, 300);

        await page.mouse.wheel(0, 1200);

        await touch.waitUntilIdle();
        expect((await tab.getScrollTotals()).screenCount).toBeCloseTo(2, 1);
    });

    test('includes a cross-origin frame that scrolls', async ({ tab, touch }) => {
        await tab.openDocument(FULL_FRAME_STYLE + tab.createCrossOriginFrame(DOCUMENT_FEED));
        await touch.waitUntilIdle();

        await touch.sendUpwardSwipes(1);

        const { screenCount } = await tab.getScrollTotals();
        expect(screenCount / (await tab.getInnermostFrame().evaluate('getActualScreenCount()'))).toBeCloseTo(1, 1);
    });

    test('includes a swipe on an embedded frame that scrolls the document', async ({ tab, touch }) => {
        await tab.openDocument(FULL_FRAME_STYLE + tab.createCrossOriginFrame('Advertisement') + DOCUMENT_FEED);
        await touch.waitUntilIdle();

        await touch.sendUpwardSwipes(1);

        expect((await tab.getScrollTotals()).screenCount).toBeGreaterThan(0.5);
    });

    test('has no video part in comments that cover a video', async ({ tab, touch }) => {
        await tab.openDocument(
            `${TRANSFORM_PAGER}<div style="position: fixed; inset: 20% 0 0; overflow: auto">${LONG_TEXT}</div>`,
        );

        await touch.sendDrag([180, 500], [180, 185]);

        const { screenCount, videoScreenCount } = await tab.getScrollTotals();
        expect(screenCount).toBeGreaterThan(0);
        expect(videoScreenCount).toBe(0);
    });

    test('excludes the shift of a pager that is resized during a swipe', async ({ page, tab, touch }) => {
        await tab.openDocument(`<div id="pager" style="height: 100vh; overflow: auto"><p style="height: 5000vh"></div>
            <script>
                pager.scrollTop = 20 * innerHeight;
                onresize = () => (pager.scrollTop += 20 * 60);
            </script>`);
        await touch.sendSwipe([180, 500], [180, 200]);

        await page.setViewportSize({ width: 360, height: 660 });

        await touch.waitUntilIdle();
        const scrolledPx = (await page.evaluate('pager.scrollTop')) - 20 * 660;
        expect((await tab.getScrollTotals()).screenCount).toBeLessThan((1.05 * scrolledPx) / 600);
    });
});

test.describe('no scroll message is posted', () => {
    for (const [name, html] of Object.entries({
        'a map': MAP,
        'a page with a small video that does not scroll': '<video style="width: 90vw; margin-top: 40vh"></video>',
    })) {
        test(`for a swipe on ${name}`, async ({ tab, touch }) => {
            await tab.openDocument(html);

            await touch.sendUpwardSwipes(1);

            expect(await tab.getMessages('scroll')).toEqual([]);
        });
    }

    for (const [name, html] of Object.entries({
        'a page that scrolls itself': SELF_SCROLLING_FEED,
        'an anchor link': `<html style="scroll-behavior: smooth">
            <a href="#end" style="display: block; height: 2500px">Skip</a><p id="end">${DOCUMENT_FEED}`,
    })) {
        test(`for a tap on ${name}`, async ({ page, tab, touch }) => {
            await tab.openDocument(html);

            await touch.sendTap([180, 300]);

            await page.waitForFunction('scrollY >= 2000');
            expect(await tab.getMessages('scroll')).toEqual([]);
        });
    }

    test('for a sideways swipe on a video pager', async ({ tab, touch }) => {
        await tab.openDocument(TRANSFORM_PAGER);

        await touch.sendDrag([330, 350], [30, 295]);

        expect(await tab.getMessages('scroll')).toEqual([]);
    });

    test('for a wheel event that the page dispatches', async ({ page, tab, touch }) => {
        await tab.openDocument(TRANSFORM_PAGER);

        await page.evaluate(`track.dispatchEvent(new WheelEvent('wheel', { deltaY: 500, bubbles: true }))`);

        await touch.waitUntilIdle();
        expect(await tab.getMessages('scroll')).toEqual([]);
    });

    test('for a resize at the end of the page', async ({ page, tab, touch }) => {
        await tab.openDocument(`${DOCUMENT_FEED}<script>scrollTo(0, 1e6)</script>`);

        await page.setViewportSize({ width: 360, height: 660 });

        await touch.waitUntilIdle();
        expect(await tab.getMessages('scroll')).toEqual([]);
    });
});
