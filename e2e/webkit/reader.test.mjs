import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { importTypeScript } from './importTypeScript.mjs';
import { openTab } from './tab.mjs';
import { waitForValue } from './waitForValue.mjs';

const { createArticleScript } = importTypeScript('src/device/webView/pageScript.ts');
const { startFixtureServer } = importTypeScript('e2e/pageScripts/support/fixtureServer.ts');
const {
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
    RED_IMAGE,
    SCRIPT_LINK,
    WIDE_CONTENT,
} = importTypeScript('e2e/pageScripts/support/readerCases.ts');

let tab;
let server;
before(async () => {
    tab = await openTab();
    server = await startFixtureServer();
});
after(async () => {
    server?.closeServer();
    await tab?.closeTab();
});

async function extractArticles() {
    await tab.runScript(createArticleScript());
    return tab.getMessageValues('article', 'article');
}

function openReaderDocument(fields, appearance) {
    return tab.openUrl(addReaderDocument(server, fields, appearance));
}

describe('article script', () => {
    for (const [name, html] of Object.entries(ARTICLE_PAGES)) {
        it(`extracts the article of ${name}`, async () => {
            await tab.openDocument(html);

            const [{ title, wordCount }] = await extractArticles();

            assert.deepEqual({ title, wordCount }, { title: 'Nine days on the high route', wordCount: 120 });
        });
    }

    for (const [name, html] of Object.entries(PAGES_WITHOUT_ARTICLE)) {
        it(`posts null for ${name}`, async () => {
            await tab.openDocument(html);

            assert.deepEqual(await extractArticles(), [null]);
        });
    }

    it('removes active content', async () => {
        await tab.openDocument(createArticlePage(ACTIVE_CONTENT));

        const [article] = await extractArticles();

        assert.doesNotMatch(article.html, ACTIVE_CONTENT_PATTERN);
    });
});

describe('reader document', () => {
    for (const [name, fields] of Object.entries(FORGED_ARTICLES)) {
        it(`stays inert with ${name}`, async () => {
            await openReaderDocument(fields);

            assert.deepEqual(await tab.runScript(`return ${DOCUMENT_STATE_EXPRESSION}`), INERT_DOCUMENT_STATE);
        });
    }

    it('blocks a javascript: link', async () => {
        await openReaderDocument({ html: SCRIPT_LINK });
        await tab.runScript(`addEventListener('securitypolicyviolation', () => (window.hasViolation = true))`);

        await tab.clickElement('a');

        await waitForValue(() => tab.runScript('return window.hasViolation'), true);
        assert.deepEqual(await tab.runScript(`return ${DOCUMENT_STATE_EXPRESSION}`), INERT_DOCUMENT_STATE);
    });

    for (const isGrayscale of [false, true]) {
        it(`renders an image for isGrayscale ${isGrayscale}`, async () => {
            await openReaderDocument({ html: RED_IMAGE }, { isGrayscale });

            await waitForValue(tab.hasColoredPixels, !isGrayscale);
        });
    }

    it('keeps wide content within the viewport', async () => {
        await openReaderDocument({ html: WIDE_CONTENT }, { textSize: 36 });

        assert.equal(await tab.runScript(`return ${OVERFLOW_WIDTH_EXPRESSION}`), 0);
    });
});
