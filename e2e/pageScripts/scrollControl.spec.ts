import { expect } from '@playwright/test';
import { FAKE_CLOCK_SCRIPT } from './support/fakeClock';
import { CONTINUOUS_FEEDS, createRecyclingPager, DOCUMENT_FEED } from './support/scrollDocuments';
import { test } from './support/touch';

test.describe('direction', () => {
    test('is up, with no screens, for an upward scroll', async ({ tab, touch }) => {
        await tab.openDocument(`${DOCUMENT_FEED}<script>scrollTo(0, 3000)</script>`);

        await touch.sendDrag([180, 200], [180, 240]);

        expect(await tab.getMessages('scroll')).toEqual([
            { type: 'scroll', screenCount: 0, videoScreenCount: 0, direction: 'up' },
        ]);
    });

    for (const [name, endY, expectedDirection] of [
        ['stays down after jitter of 15 px', 215, 'down'],
        ['follows a reversal of 100 px', 300, 'up'],
    ] as const) {
        test(name, async ({ tab, touch }) => {
            await tab.openDocument(DOCUMENT_FEED);

            await touch.sendDrag([180, 500], [180, 200], [180, endY]);

            expect((await tab.getMessages('scroll')).at(-1)?.direction).toBe(expectedDirection);
        });
    }

    test('stays down when a pager snaps back', async ({ tab, touch }) => {
        await tab.openDocument(createRecyclingPager('Post'));

        await touch.sendDrag([180, 500], [180, 400]);

        expect((await tab.getMessages('scroll')).at(-1)?.direction).toBe('down');
    });
});

test.describe('cost', () => {
    for (const [elapsedMs, expectedCount] of [
        [499, 1],
        [500, 2],
    ]) {
        test(`has posted ${expectedCount} messages after ${elapsedMs} ms`, async ({ page, tab, touch }) => {
            await page.addInitScript(FAKE_CLOCK_SCRIPT);
            await tab.openDocument(DOCUMENT_FEED);
            await touch.sendUpwardSwipes(2);

            await page.evaluate(`advanceClock(${elapsedMs})`);

            expect(await tab.getMessages('scroll')).toHaveLength(expectedCount);
        });
    }

    test('adds no listener that can block scrolling', async ({ page, tab, touch }) => {
        await tab.openDocument(`${DOCUMENT_FEED}<script>
            var cancelableTypes = [];
            for (const type of ['touchstart', 'touchmove', 'wheel']) {
                addEventListener(type, event => event.cancelable && cancelableTypes.push(type), { passive: true });
            }
        </script>`);

        await page.mouse.wheel(0, 100);
        await touch.sendUpwardSwipes(1);

        expect(await page.evaluate('cancelableTypes')).toEqual([]);
    });
});

test.describe('stopScrolling', () => {
    for (const [name, html] of Object.entries(CONTINUOUS_FEEDS)) {
        test(`ends momentum at the current position of ${name}`, async ({ page, tab, touch }) => {
            await tab.openDocument(html);
            await touch.sendSwipe([180, 590], [180, 10]);

            await tab.sendCommand({ type: 'stopScrolling' });

            const expectedScreenCount = await page.evaluate('getActualScreenCount()');
            await touch.waitUntilIdle();
            expect(await page.evaluate('getActualScreenCount()')).toBeCloseTo(expectedScreenCount, 0);
        });
    }

    test('keeps a touch that is still down from dragging the page', async ({ page, tab, touch }) => {
        await page.addInitScript(FAKE_CLOCK_SCRIPT);
        await tab.openDocument(
            `${DOCUMENT_FEED}<script>addEventListener('touchmove', () => advanceClock(50))</script>`,
        );
        await touch.moveTouch([
            [180, 590],
            [180, 400],
        ]);
        await touch.waitUntilIdle();
        await tab.sendCommand({ type: 'stopScrolling' });
        const stopOffsetPx = await page.evaluate('scrollY');

        await touch.continueTouch([180, 400], 50);

        expect((await page.evaluate('scrollY')) - stopOffsetPx).toBeLessThan(100);
    });

    test('leaves the page scrollable', async ({ page, tab, touch }) => {
        await tab.openDocument(DOCUMENT_FEED);
        await touch.sendDrag([180, 500], [180, 185]);
        await tab.sendCommand({ type: 'stopScrolling' });
        await touch.waitUntilIdle();
        const stopOffsetPx = await page.evaluate('scrollY');

        await touch.sendDrag([180, 500], [180, 185]);

        expect(await page.evaluate('scrollY')).toBeGreaterThan(stopOffsetPx);
    });
});
