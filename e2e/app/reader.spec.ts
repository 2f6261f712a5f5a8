import { expect } from '@playwright/test';
import { getControl, pressButtons } from '../controls';
import { getReaderFrame } from '../pageOverlays';
import { test } from '../preview';

test.beforeEach(async ({ preview }) => {
    await preview.openApp();
    await preview.loadPage('https://fieldnotes.example/');
});

test('the page keeps its size under the reader view', async ({ page, preview }) => {
    const expectedBox = await preview.pageArea.boundingBox();

    await pressButtons(page, 'Menu', 'Reader view');

    await getControl(page, 'Larger text').waitFor();
    expect(await page.locator('.page-canvas').boundingBox()).toEqual(expectedBox);
});

test.describe('the reader view', () => {
    test.beforeEach(({ page }) => pressButtons(page, 'Menu', 'Reader view'));

    test('shows the article without its recommendations', async ({ page }) => {
        await expect(getReaderFrame(page).getByRole('heading')).toHaveText([
            'Nine days on the high route',
            'Learning the pace',
            'The hut below the pass',
            'Coming down',
        ]);
    });

    test('scrolls to a footnote', async ({ page }) => {
        await getReaderFrame(page).getByRole('link', { name: '1', exact: true }).click();

        await expect(getReaderFrame(page).getByText('soon after seven')).toBeInViewport();
    });

    test('keeps the reading position when the text grows', async ({ page }) => {
        const heading = getReaderFrame(page).getByText('The hut below the pass');
        await heading.evaluate(element => element.scrollIntoView({ block: 'center' }));

        await pressButtons(page, 'Larger text', 'Larger text');

        await expect(getReaderFrame(page).locator('html')).toHaveCSS('font-size', '23px');
        await expect(heading).toBeInViewport();
    });

    test('opens a link in the tab', async ({ page, preview }) => {
        await getReaderFrame(page).getByRole('link', { name: 'the clouds came in' }).click();

        await expect(preview.pageArea).toHaveAttribute('data-loaded-url', 'https://example.org/mountain-weather');
    });
});
