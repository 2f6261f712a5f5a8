import { test as base, expect, type Page } from '@playwright/test';
import type { SettingsInput } from '../dev/applySettings';
import { getControl, getTimer } from './controls';

interface Point {
    x: number;
    y: number;
}

interface OpenOptions extends SettingsInput {
    time?: string;
    hasSampleData?: boolean;
}

const ADDRESS_LABEL = 'Search or enter address';
/** A Wednesday. */
const DEFAULT_TIME = '2027-03-10T10:00:00Z';
/** Frames are JPEG images, so the channels of a gray pixel can differ slightly. */
const GRAY_TOLERANCE = 6;

/** Positions in the unscrolled page of example.com and example.org. */
export const PLAIN_PAGE = {
    header: { x: 10, y: 10 },
    textField: { x: 100, y: 148 },
    /** Redirects to the page's `to` parameter, or else to example.org/redirected. */
    redirectLink: { x: 100, y: 316 },
    newWindowLink: { x: 100, y: 372 },
    mailLink: { x: 100, y: 428 },
};

/** A tap on the player of video.example plays or pauses it. */
const VIDEO_PLAYER_POSITION = { x: 100, y: 150 };

/** The timer moves here while the page holds typed text. */
const TIMER_TOP_Y = 64;
/** Left of the timer. */
const SWIPE_X = 60;
/** Chromium adds no momentum to a touch that rests for this long before its release. */
const SWIPE_REST_MS = 150;
/** Longer than a pager's snap animation. */
const SWIPE_GAP_MS = 500;

function createPreviewDriver(page: Page) {
    const pageArea = page.locator('.page-canvas:not([aria-hidden="true"] *):visible');
    const waitForApi = () => page.waitForFunction(() => 'preview' in window);
    const tapPage = (position: Point) => pageArea.click({ position });
    const listAudibleHosts = () => page.evaluate(() => window.preview.listAudibleHosts());

    /** Opens the app with a held clock, past Welcome unless `settings.isWelcomeCompleted` is false. */
    async function openApp({ time = DEFAULT_TIME, hasSampleData, ...settings }: OpenOptions = {}) {
        await page.goto('/');
        await waitForApi();
        await page.evaluate(
            async options => {
                window.preview.setTimeZone('UTC');
                window.preview.setClock(options.time);
                await (options.hasSampleData ? window.preview.loadSampleData() : window.preview.resetData());
                window.preview.applySettings(options.settings);
            },
            { time, hasSampleData, settings },
        );
    }

    async function restartApp() {
        await page.reload();
        await waitForApi();
    }

    async function submitAddress(text: string) {
        await page.getByLabel(ADDRESS_LABEL).filter({ visible: true }).click();
        const textField = page.getByLabel(ADDRESS_LABEL).and(page.locator('input'));
        await textField.fill(text);
        await textField.press('Enter');
    }

    async function waitForPage(url: string) {
        await expect(pageArea).toHaveAttribute('data-loaded-url', new URL(url).href);
    }

    async function loadPage(url: string) {
        await submitAddress(url);
        await waitForPage(url);
    }

    async function playVideo() {
        await loadPage('https://video.example/');
        await tapPage(VIDEO_PLAYER_POSITION);
        await expect.poll(listAudibleHosts).toContain('video.example');
    }

    /** Types one `character`, and waits until the app knows that the page holds text. */
    async function typeInPlainPage(character: string) {
        await tapPage(PLAIN_PAGE.textField);
        await page.keyboard.press(character);
        await expect.poll(() => getTimer(page).boundingBox()).toMatchObject({ y: TIMER_TOP_Y });
    }

    /** Scrolls by touch, without momentum. A positive `distance` scrolls down. */
    async function swipePage(distance: number, swipeCount = 1) {
        const startY = distance > 0 ? distance + 60 : 60;
        for (let index = 0; index < swipeCount; index += 1) {
            await page.mouse.move(SWIPE_X, startY);
            await page.mouse.down();
            await page.mouse.move(SWIPE_X, startY - distance, { steps: 10 });
            await page.waitForTimeout(SWIPE_REST_MS);
            await page.mouse.up();
            await page.waitForTimeout(SWIPE_GAP_MS);
        }
    }

    async function swipeToScrollStop() {
        while (await getControl(page, 'I’m done').isHidden()) {
            await swipePage(600);
        }
    }

    /** Returns the red, green and blue values. */
    function readPixel(point: Point): Promise<number[]> {
        return pageArea.evaluate((canvas: HTMLCanvasElement, { x, y }) => {
            const scale = canvas.width / canvas.clientWidth;
            const [red, green, blue] = canvas.getContext('2d').getImageData(x * scale, y * scale, 1, 1).data;
            return [red, green, blue];
        }, point);
    }

    /** Frames arrive after the page changes, so call it through `expect.poll`. */
    async function classifyPixel(point: Point): Promise<'color' | 'gray' | 'blank'> {
        const channels = await readPixel(point);
        const [min, max] = [Math.min(...channels), Math.max(...channels)];
        if (max - min > GRAY_TOLERANCE) {
            return 'color';
        }
        return max === 0 || min >= 255 - GRAY_TOLERANCE ? 'blank' : 'gray';
    }

    return {
        pageArea,
        openApp,
        restartApp,
        submitAddress,
        waitForPage,
        loadPage,
        classifyPixel,
        tapPage,
        typeInPlainPage,
        swipePage,
        swipeToScrollStop,
        playVideo,
        advanceClock: (durationMs: number) => page.evaluate(value => window.preview.advanceClock(value), durationMs),
        setForeground: (isForeground: boolean) =>
            page.evaluate(value => window.preview.setForeground(value), isForeground),
        setOnline: (isOnline: boolean) => page.evaluate(value => window.preview.setOnline(value), isOnline),
        applySettings: (input: SettingsInput) => page.evaluate(value => window.preview.applySettings(value), input),
        getEventLog: () => page.evaluate(() => window.preview.getEventLog()),
    };
}

type PreviewDriver = ReturnType<typeof createPreviewDriver>;

/** Provides `preview`, and fails a test during which the app throws an uncaught error. */
export const test = base.extend<{ preview: PreviewDriver }>({
    preview: async ({ page }, provideFixture) => {
        const uncaughtErrors: Error[] = [];
        page.on('pageerror', error => uncaughtErrors.push(error));
        await provideFixture(createPreviewDriver(page));
        expect(uncaughtErrors).toEqual([]);
    },
});
