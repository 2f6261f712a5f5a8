import { expect } from '@playwright/test';
import { FAKE_CLOCK_SCRIPT } from './support/fakeClock';
import { createClosedShadowHost, createLink } from './support/pageDocuments';
import { LONG_TEXT, MAP } from './support/scrollDocuments';
import { test } from './support/touch';

const LINK = createLink('#trip');
const TEXT = '<p style="margin: 0; font: 40px/100px serif">Alpine trip</p>';
const EXPECTED_LINK = { url: expect.stringMatching(/^http:.*#trip$/), text: 'Alpine trip' };

test.describe('a long press', () => {
    for (const [name, html] of Object.entries({
        'a link': LINK,
        'a link in a closed shadow root': createClosedShadowHost(LINK),
        'an image link': createLink('#trip', '<img alt="Alpine trip" width="200" height="80">'),
    })) {
        test(`reports ${name} once`, async ({ tab, touch }) => {
            await tab.openDocument(html);

            await touch.sendLongPress([50, 50]);

            expect(await tab.getMessages('linkLongPress')).toMatchObject([EXPECTED_LINK]);
        });
    }

    test('reports a link once if contextmenu also fires, as on Android', async ({ page, tab }) => {
        await tab.openDocument(LINK);
        await page.locator('a').hover();
        await page.mouse.down();
        await expect.poll(() => tab.getMessages('linkLongPress')).toHaveLength(1);

        await page.mouse.down({ button: 'right' });

        expect(await tab.getMessages('linkLongPress')).toHaveLength(1);
    });

    for (const [name, html, isMenuCanceled] of [
        ["cancels the engine's menu on a link", LINK, true],
        ["keeps the engine's menu on text", TEXT, false],
    ] as const) {
        test(name, async ({ page, tab }) => {
            await tab.openDocument(`${html}<script>oncontextmenu = event => { window.menuEvent = event }</script>`);

            await page.mouse.click(50, 50, { button: 'right' });

            expect(await page.evaluate('menuEvent.defaultPrevented')).toBe(isMenuCanceled);
        });
    }

    test('reports a link in a cross-origin frame', async ({ tab, touch }) => {
        await tab.openDocument(tab.createCrossOriginFrame(LINK));
        await touch.waitUntilIdle();

        await touch.sendLongPress([50, 50]);

        await expect.poll(() => tab.getMessages('linkLongPress')).toMatchObject([EXPECTED_LINK]);
    });

    for (const href of ['javascript:void 0', 'tel:5550100']) {
        test(`does not report ${href}`, async ({ tab, touch }) => {
            await tab.openDocument(createLink(href));

            await touch.sendLongPress([50, 50]);

            expect(await tab.getMessages('linkLongPress')).toEqual([]);
        });
    }

    test('suppresses the click that follows', async ({ page, tab }) => {
        await tab.openDocument(LINK);
        await page.locator('a').hover();
        await page.mouse.down();
        await expect.poll(() => tab.getMessages('linkLongPress')).toHaveLength(1);

        await page.mouse.up();

        expect(await page.evaluate('location.hash')).toBe('');
    });

    test('does not suppress the next tap', async ({ page, tab, touch }) => {
        await tab.openDocument(LINK);
        await touch.sendLongPress([50, 50]);

        await touch.sendTap([50, 50]);

        await expect(page).toHaveURL(/#trip$/);
    });

    test('leaves text selectable', async ({ page, tab }) => {
        await tab.openDocument(TEXT);

        await page.mouse.dblclick(50, 50);

        expect(await page.evaluate('String(getSelection())')).toBe('Alpine');
    });

    test('is canceled by scrolling', async ({ page, tab, touch }) => {
        await page.addInitScript(FAKE_CLOCK_SCRIPT);
        await tab.openDocument(LINK + LONG_TEXT);
        await touch.moveTouch([
            [50, 50],
            [50, 500],
        ]);
        await touch.waitUntilIdle();

        await page.evaluate('advanceClock(500)');

        expect(await tab.getMessages('linkLongPress')).toEqual([]);
    });
});

test.describe('reportNextTap', () => {
    test('reports only the first of two taps', async ({ tab, touch }) => {
        await tab.openDocument('Text');
        await tab.sendCommand({ type: 'reportNextTap' });

        await touch.sendTap([50, 50]);
        await touch.sendTap([250, 250]);

        expect(await tab.getMessages('tap')).toHaveLength(1);
    });

    test('reports a tap in a cross-origin frame', async ({ tab, touch }) => {
        await tab.openDocument(tab.createCrossOriginFrame('Text'));
        await touch.waitUntilIdle();
        await tab.sendCommand({ type: 'reportNextTap' });

        await touch.sendTap([50, 50]);

        await expect.poll(() => tab.getMessages('tap')).toHaveLength(1);
    });

    test('does not report an earlier tap', async ({ tab, touch }) => {
        await tab.openDocument('Text');
        await touch.sendTap([50, 50]);

        await tab.sendCommand({ type: 'reportNextTap' });

        expect(await tab.getMessages('tap')).toEqual([]);
    });

    test('does not report a drag', async ({ tab, touch }) => {
        await tab.openDocument(MAP);
        await tab.sendCommand({ type: 'reportNextTap' });

        await touch.sendDrag([180, 500], [180, 200]);

        expect(await tab.getMessages('tap')).toEqual([]);
    });

    test('does not report events that the page dispatches', async ({ page, tab }) => {
        await tab.openDocument('Text');
        await tab.sendCommand({ type: 'reportNextTap' });

        await page.dispatchEvent('body', 'pointerdown', { isPrimary: true });
        await page.dispatchEvent('body', 'pointerup', { isPrimary: true });

        expect(await tab.getMessages('tap')).toEqual([]);
    });
});
