import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { importTypeScript } from './importTypeScript.mjs';
import { openTab } from './tab.mjs';
import { waitForValue } from './waitForValue.mjs';

const { COUNT_CASES, FRAMED_DOCUMENT, REACHABLE_DOCUMENTS, UNREACHABLE_DOCUMENTS } = importTypeScript(
    'e2e/pageScripts/support/findCases.ts',
);

let tab;
before(async () => (tab = await openTab()));
after(() => tab?.closeTab());

describe('find', () => {
    for (const { name, html, query = 'tea', matchCount } of COUNT_CASES) {
        it(name, async () => {
            await tab.openDocument(html);

            const result = await tab.findText(query);

            assert.equal(result.matchCount, matchCount);
        });
    }

    for (const [name, html] of Object.entries(UNREACHABLE_DOCUMENTS)) {
        it(`skips ${name}`, async () => {
            await tab.openDocument(html);

            const result = await tab.findText('tea');

            assert.equal(result.matchCount, 0);
        });
    }

    for (const [name, html] of Object.entries(REACHABLE_DOCUMENTS)) {
        it(`shows a match ${name}`, async () => {
            await tab.openDocument(html);
            await waitForValue(tab.hasColoredPixels, false);

            await tab.findText('tea');

            await waitForValue(tab.hasColoredPixels, true);
        });
    }

    it('highlights and scrolls to a match under a strict Content Security Policy', async () => {
        await tab.openDocument(`<pre>${'\n'.repeat(300)}Tea</pre>`, {}, { hasStrictCsp: true });
        await waitForValue(tab.hasColoredPixels, false);

        await tab.findText('tea');

        await waitForValue(tab.hasColoredPixels, true);
    });

    it('clears the highlights of every frame for an empty query', async () => {
        await tab.openDocument(FRAMED_DOCUMENT);
        await tab.findText('tea');
        await waitForValue(tab.hasColoredPixels, true);

        await tab.findText('');

        await waitForValue(tab.hasColoredPixels, false);
    });
});
