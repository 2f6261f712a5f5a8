import type { CDPSession, Page } from '@playwright/test';
import { SCROLL_IDLE_EXPRESSION } from './scrollDocuments';
import { test as base } from './tab';

type Point = [x: number, y: number];

export const VIEWPORT = { width: 360, height: 600 };
const LONG_PRESS_MS = 600;
const MOVE_COUNT_PER_SEGMENT = 8;
const MOVE_INTERVAL_SEC = 0.016;

/** Sends real touch input. The events carry their own timestamps, so a swipe's velocity is the same on any machine. */
function createTouchscreen(page: Page, session: CDPSession) {
    let timestamp = 0;

    async function sendTouchEvent(type: string, points: Point[], elapsedSec = MOVE_INTERVAL_SEC) {
        timestamp += elapsedSec;
        const touchPoints = points.map(([x, y], id) => ({ x, y, id }));
        await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
    }

    /** The compositor ignores input until it has drawn the document. */
    async function waitForPaint() {
        await page.evaluate(
            () => new Promise(resolve => window.requestAnimationFrame(() => window.requestAnimationFrame(resolve))),
        );
    }

    async function startTouch(point: Point) {
        await waitForPaint();
        timestamp = Math.max(timestamp, Date.now() / 1000);
        await sendTouchEvent('touchStart', [point], 0);
    }

    async function moveTouch([startPoint, ...points]: Point[]) {
        await startTouch(startPoint);
        let [startX, startY] = startPoint;
        for (const [endX, endY] of points) {
            for (let moveIndex = 1; moveIndex <= MOVE_COUNT_PER_SEGMENT; moveIndex++) {
                const ratio = moveIndex / MOVE_COUNT_PER_SEGMENT;
                await sendTouchEvent('touchMove', [
                    [startX + (endX - startX) * ratio, startY + (endY - startY) * ratio],
                ]);
            }
            [startX, startY] = [endX, endY];
        }
    }

    /** Releases while moving, which starts momentum. */
    async function sendSwipe(...points: Point[]) {
        await moveTouch(points);
        await sendTouchEvent('touchEnd', []);
    }

    const endTouch = () => sendTouchEvent('touchEnd', [], 0.1);
    const waitUntilIdle = () => page.evaluate(SCROLL_IDLE_EXPRESSION);

    return {
        sendSwipe,
        /** Leaves the touch down at the last point. */
        moveTouch,
        /** Moves the touch that is down from `startY` up to `endY`, by 5 px for each painted frame. */
        async continueTouch([x, startY]: Point, endY: number) {
            for (let y = startY; y >= endY; y -= 5) {
                await waitForPaint();
                await sendTouchEvent('touchMove', [[x, y]]);
            }
        },
        waitUntilIdle,
        /** Releases at rest, so no momentum follows. */
        async sendDrag(...points: Point[]) {
            await moveTouch(points);
            await endTouch();
            await waitUntilIdle();
        },
        async sendUpwardSwipes(swipeCount: number) {
            for (let swipeIndex = 0; swipeIndex < swipeCount; swipeIndex++) {
                await sendSwipe([180, 500], [180, 150]);
                await waitUntilIdle();
            }
        },
        /** As on iOS, no `contextmenu` event follows. */
        async sendLongPress(point: Point) {
            await startTouch(point);
            await waitForPaint();
            await page.evaluate(delayMs => new Promise(resolve => window.setTimeout(resolve, delayMs)), LONG_PRESS_MS);
            await endTouch();
        },
        async sendTap(point: Point) {
            await waitForPaint();
            const [x, y] = point;
            await Promise.all([
                session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] }),
                session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
            ]);
        },
    };
}

export const test = base.extend<{ touch: ReturnType<typeof createTouchscreen> }>({
    touch: async ({ page }, use) => {
        await page.setViewportSize(VIEWPORT);
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setTouchEmulationEnabled', { enabled: true });
        await use(createTouchscreen(page, session));
    },
});
