import { expect, type Page } from '@playwright/test';
import { createArticleScript } from '../../src/device/webView/pageScript';
import { parseArticleMessage } from '../../src/device/webView/parseArticleMessage';
import { getColors } from '../../src/theme/colors';
import { escapeDisallowedTags } from '../../src/utils/readerHtml';
import {
    ACTIVE_CONTENT,
    ACTIVE_CONTENT_PATTERN,
    addReaderDocument,
    ARTICLE_PAGES,
    createArticlePage,
    DOCUMENT_STATE_EXPRESSION,
    FORGED_ARTICLES,
    INERT_DOCUMENT_STATE,
    OVERFLOW_WIDTH_EXPRESSION,
    PAGES_WITHOUT_ARTICLE,
    PARAGRAPHS,
    RED_IMAGE,
    SCRIPT_LINK,
    WIDE_CONTENT,
} from './support/readerCases';
import { test } from './support/tab';

/** Returns the article of each message that one run of the article script posts. */
async function extractArticles(page: Page) {
    await page.evaluate(createArticleScript());
    const messages = (await page.evaluate(() => window.postedMessages)).map(parseArticleMessage);
    return messages.filter(message => message !== null).map(({ article }) => article);
}

test.describe('article script', () => {
    for (const [name, html] of Object.entries(ARTICLE_PAGES)) {
        test(`extracts the article of ${name}`, async ({ page, tab }) => {
            await tab.openDocument(html);

            expect(await extractArticles(page)).toEqual([
                {
                    title: 'Nine days on the high route',
                    siteName: 'Field Notes',
                    byline: 'Ada Moreno',
                    language: 'en',
                    direction: 'ltr',
                    html: expect.stringContaining(PARAGRAPHS),
                    wordCount: 120,
                },
            ]);
        });
    }

    for (const [name, html] of Object.entries(PAGES_WITHOUT_ARTICLE)) {
        test(`posts null for ${name}`, async ({ page, tab }) => {
            await tab.openDocument(html);

            expect(await extractArticles(page)).toEqual([null]);
        });
    }

    test('omits the navigation and recommendations', async ({ page, tab }) => {
        await tab.openDocument(createArticlePage());

        const [article] = await extractArticles(page);

        expect(article.html).not.toMatch(/Home|Recommended/);
    });

    test('removes active content', async ({ page, tab }) => {
        await tab.openDocument(createArticlePage(ACTIVE_CONTENT));

        const [article] = await extractArticles(page);

        expect(article.html).not.toMatch(ACTIVE_CONTENT_PATTERN);
    });

    test('produces only markup that the reader document keeps', async ({ page, tab }) => {
        await tab.openDocument(
            createArticlePage(`${ACTIVE_CONTENT}<!-- Comment --><P CLASS=a data-id=1 aria-label=b is=x-p>
                <x-term>Col</x-term> <font>pass</font> <math><mi>x</mi></math> <abbr title='"Hut"'>H</abbr>`),
        );

        const [article] = await extractArticles(page);

        expect(escapeDisallowedTags(article.html)).toBe(article.html);
    });

    test('makes links absolute', async ({ page, tab }) => {
        await tab.openDocument(createArticlePage('<p>See <a href="/map">the map</a>.</p>'));

        const [article] = await extractArticles(page);

        expect(article.html).toContain(`href="${new URL('/map', page.url())}"`);
    });

    test('reads a direction that a style sheet sets', async ({ page, tab }) => {
        await tab.openDocument(createArticlePage('<style>body { direction: rtl }</style>'));

        expect(await extractArticles(page)).toMatchObject([{ direction: 'rtl' }]);
    });

    test('uses the host when the page has no site name', async ({ page, tab }) => {
        await tab.openDocument(PARAGRAPHS);

        expect(await extractArticles(page)).toMatchObject([{ siteName: '127.0.0.1' }]);
    });

    test('counts the words of a text without spaces', async ({ page, tab }) => {
        await tab.openDocument(`<p>${'小路离开村庄。'.repeat(20)}</p>`.repeat(5));

        expect(await extractArticles(page)).toMatchObject([{ wordCount: 300 }]);
    });

    test("leaves the page's DOM unchanged", async ({ page, tab }) => {
        await tab.openDocument(createArticlePage(ACTIVE_CONTENT));
        const expectedContent = await page.content();

        await extractArticles(page);

        expect(await page.content()).toBe(expectedContent);
    });
});

// JavaScript stays enabled, so that these tests show what the document prevents by itself.
test.describe('reader document', () => {
    for (const [name, fields] of Object.entries(FORGED_ARTICLES)) {
        test(`stays inert with ${name}`, async ({ page, server }) => {
            await page.goto(addReaderDocument(server, fields));

            expect(await page.evaluate(DOCUMENT_STATE_EXPRESSION)).toEqual(INERT_DOCUMENT_STATE);
        });
    }

    test('blocks a javascript: link', async ({ page, server }) => {
        await page.goto(addReaderDocument(server, { html: SCRIPT_LINK }));
        const violation = page.waitForEvent('console', message => message.text().includes('Content Security Policy'));

        await page.getByRole('link').click();

        await violation;
        expect(await page.evaluate(DOCUMENT_STATE_EXPRESSION)).toEqual(INERT_DOCUMENT_STATE);
    });

    test('shows markup in the title as text', async ({ page, server }) => {
        await page.goto(addReaderDocument(server, { title: '<i>Tea</i> &amp; "cake"' }));

        await expect(page.getByRole('heading')).toHaveText('<i>Tea</i> &amp; "cake"');
    });

    test('requests an image without a referrer', async ({ page, server }) => {
        const request = page.waitForRequest('**/photo.png');

        await page.goto(addReaderDocument(server, { html: '<img src="/photo.png">' }));

        expect(await (await request).allHeaders()).not.toHaveProperty('referer');
    });

    test('applies the colors and text size', async ({ page, server }) => {
        await page.goto(addReaderDocument(server, {}, { colors: getColors('dark', 'blue'), textSize: 26 }));

        await expect(page.locator('main p')).toHaveCSS('color', 'rgb(236, 237, 239)');
        await expect(page.locator('main p')).toHaveCSS('font-size', '26px');
    });

    test('shows an image in color', async ({ page, server, tab }) => {
        await page.goto(addReaderDocument(server, { html: RED_IMAGE }, { isGrayscale: false }));

        expect(await tab.countColoredPixels()).toBeGreaterThan(0);
    });

    test('shows an image in gray if isGrayscale is true', async ({ page, server, tab }) => {
        await page.goto(addReaderDocument(server, { html: RED_IMAGE }, { isGrayscale: true }));

        expect(await tab.countColoredPixels()).toBe(0);
    });

    test('keeps wide content within 320 px at the largest text size', async ({ page, server }) => {
        await page.goto(addReaderDocument(server, { html: WIDE_CONTENT }, { textSize: 36 }));

        expect(await page.evaluate(OVERFLOW_WIDTH_EXPRESSION)).toBe(0);
    });
});
