import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { importTypeScript } from './importTypeScript.mjs';
import { openTab } from './tab.mjs';
import { waitForValue } from './waitForValue.mjs';

const {
    COUNT_CASES,
    FRAMED_DOCUMENT,
    NAMED_ELEMENTS_DOCUMENT,
    REACHABLE_DOCUMENTS,
    SET_TITLE_SCRIPT,
    UNREACHABLE_DOCUMENTS,
} = importTypeScript('e2e/pageScripts/support/findCases.ts');

let tab;
before(async () => (tab = await openTab()));
after(() => tab?.closeTab());

describe('find', () => {
    for (const { name, html, query = 'tea', matchCount } of COUNT_CASES) {
        it(name, async () => {
            await tab.openDocument(html);

            await tab.sendCommand({ type: 'find', query, matchIndex: 0 });

            assert.deepEqual(await tab.getMessageValues('findResult', 'matchCount'), [matchCount]);
        });
    }

    for (const [name, html] of Object.entries(UNREACHABLE_DOCUMENTS)) {
        it(`skips ${name}`, async () => {
            await tab.openDocument(html);

            await tab.sendCommand({ type: 'find', query: 'tea', matchIndex: 0 });

            assert.deepEqual(await tab.getMessageValues('findResult', 'matchCount'), [0]);
        });
    }

    for (const [name, html] of Object.entries(REACHABLE_DOCUMENTS)) {
        it(`shows a match ${name}`, async () => {
            await tab.openDocument(html);
            await waitForValue(tab.hasColoredPixels, false);

            await tab.sendCommand({ type: 'find', query: 'tea', matchIndex: 0 });

            await waitForValue(tab.hasColoredPixels, true);
        });
    }

    it('clears the highlights of every frame for an empty query', async () => {
        await tab.openDocument(FRAMED_DOCUMENT);
        await tab.sendCommand({ type: 'find', query: 'tea', matchIndex: 0 });
        await waitForValue(tab.hasColoredPixels, true);

        await tab.sendCommand({ type: 'find', query: '', matchIndex: 0 });

        await waitForValue(tab.hasColoredPixels, false);
    });
});

describe('title', () => {
    it('is reported in a page with an element named "title"', async () => {
        await tab.openDocument(NAMED_ELEMENTS_DOCUMENT);

        await tab.runScript(SET_TITLE_SCRIPT);

        await waitForValue(() => tab.getMessageValues('title', 'title'), ['Inbox', 'Drafts']);
    });
});
