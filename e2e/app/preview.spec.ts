import { once } from 'node:events';
import { expect } from '@playwright/test';
import { WebSocket } from 'ws';
import { PLAIN_PAGE, test } from '../preview';

const SWIPE_STEP_COUNT = 5;
const SWIPE_STEP_MS = 8;

/** The touches carry their own timestamps, so the velocity does not depend on the machine's speed. */
async function swipeUp(page, distance) {
    const cdp = await page.context().newCDPSession(page);
    const startTimeMs = Date.now();
    const phases = ['touchStart', ...Array(SWIPE_STEP_COUNT).fill('touchMove'), 'touchEnd'];
    for (const [index, type] of phases.entries()) {
        await cdp.send('Input.dispatchTouchEvent', {
            type,
            touchPoints: type === 'touchEnd' ? [] : [{ x: 100, y: 560 - (distance * index) / SWIPE_STEP_COUNT }],
            timestamp: (startTimeMs + index * SWIPE_STEP_MS) / 1000,
        });
    }
}

test.describe('remote pages', () => {
    test.beforeEach(async ({ preview }) => {
        await preview.openApp();
        await preview.loadPage('https://example.com/');
        await expect.poll(() => preview.classifyPixel(PLAIN_PAGE.header)).toBe('color');
    });

    test('follows a tapped link through a redirect', async ({ preview }) => {
        await preview.tapPage(PLAIN_PAGE.redirectLink);

        await preview.waitForPage('https://example.org/redirected');
    });

    test('types into a text field', async ({ page, preview }) => {
        await preview.tapPage(PLAIN_PAGE.textField);
        await page.keyboard.type('High route\n');

        await preview.waitForPage('https://example.com/search?q=High+route');
    });

    test('scrolls with the wheel', async ({ page, preview }) => {
        await preview.pageArea.hover();
        await page.mouse.wheel(0, 600);

        await expect.poll(() => preview.classifyPixel(PLAIN_PAGE.header)).toBe('blank');
    });

    test('scrolls with a drag', async ({ page, preview }) => {
        await page.mouse.move(100, 560);
        await page.mouse.down();
        await page.mouse.move(100, 40, { steps: 10 });
        await page.mouse.up();

        await expect.poll(() => preview.classifyPixel(PLAIN_PAGE.header)).toBe('blank');
    });

    test('keeps scrolling after a fast swipe', async ({ page, preview }) => {
        // The header is 120 px high, so only momentum can scroll it out of view.
        await swipeUp(page, 80);

        await expect.poll(() => preview.classifyPixel(PLAIN_PAGE.header)).toBe('blank');
    });

    test('does not click after a long press', async ({ page, preview }) => {
        await preview.pageArea.click({ position: PLAIN_PAGE.mailLink, delay: 700 });

        // The navigation shows that the page has processed the earlier press.
        await preview.tapPage(PLAIN_PAGE.redirectLink);

        await preview.waitForPage('https://example.org/redirected');
        await expect(page.getByText('hello@example.com')).toHaveCount(0);
    });

    test('opens a new-window link in a second tab', async ({ page, preview }) => {
        await preview.tapPage(PLAIN_PAGE.newWindowLink);

        await preview.waitForPage('https://example.org/new-window');
        await expect(page.getByLabel('Tabs, 2 open')).toBeVisible();
    });

    test('reports an unresolvable host', async ({ page, preview }) => {
        await preview.submitAddress('missing.example');

        await expect(page.getByText('ERR_NAME_NOT_RESOLVED')).toBeVisible();
    });

    test('restores the tab after a reload', async ({ page, preview }) => {
        await preview.restartApp();

        await expect(page.getByLabel('Search or enter address')).toContainText('example.com');
    });
});

test.describe('control panel', () => {
    test('is absent at phone width', async ({ page, preview }) => {
        await preview.openApp();

        await expect(page.getByLabel('Preview controls')).toHaveCount(0);
    });

    test('opens a fixture site', async ({ page, preview }) => {
        await page.setViewportSize({ width: 1280, height: 720 });
        await preview.openApp();

        await page.getByRole('button', { name: 'docs.example' }).click();

        await preview.waitForPage('https://docs.example/');
    });
});

test.describe('socket', () => {
    test('rejects another origin', async ({ baseURL }) => {
        const socket = new WebSocket(`${baseURL}/remote-browser`, { origin: 'https://example.com' });

        await expect(once(socket, 'open')).rejects.toThrow('403');
    });

    test('closes on a URL that is not http(s)', async ({ baseURL }) => {
        const socket = new WebSocket(`${baseURL}/remote-browser`, { origin: baseURL });
        await once(socket, 'open');

        socket.send(JSON.stringify({ type: 'pageAction', pageId: 1, action: { type: 'navigate', url: 'data:,text' } }));

        const [closeCode] = await once(socket, 'close');
        expect(closeCode).toBe(1008);
    });
});
