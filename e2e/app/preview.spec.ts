import { once } from 'node:events';
import { expect } from '@playwright/test';
import { WebSocket } from 'ws';
import { PLAIN_PAGE, test } from '../preview';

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
