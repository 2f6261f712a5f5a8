import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { importTypeScript } from './importTypeScript.mjs';
import { openTab } from './tab.mjs';
import { waitForValue } from './waitForValue.mjs';

const { RED_SQUARE } = importTypeScript('e2e/pageScripts/support/documents.ts');
const { createClobberingForm, createClosedShadowHost, createLink, GLOBAL_DECLARATIONS, HISTORY_CHANGES } =
    importTypeScript('e2e/pageScripts/support/pageDocuments.ts');
const { countPixelsOfColor } = importTypeScript('e2e/pageScripts/support/pixels.ts');
const { CONTINUOUS_FEEDS, DOCUMENT_FEED, LONG_TEXT, SELF_SCROLLING_FEED, TRANSFORM_PAGER } = importTypeScript(
    'e2e/pageScripts/support/scrollDocuments.ts',
);

let tab;
before(async () => (tab = await openTab()));
after(() => tab?.closeTab());

describe('scrolling', () => {
    for (const [name, html] of Object.entries(CONTINUOUS_FEEDS)) {
        it(`counts two screens of ${name}`, async () => {
            await tab.openDocument(html);

            await tab.scrollWheel(await tab.runScript('return 2 * innerHeight'));

            await waitForValue(() => tab.getScrollTotal('screenCount'), 2);
        });
    }

    it('counts under a strict Content Security Policy', async () => {
        await tab.openDocument(LONG_TEXT, {}, { hasStrictCsp: true });

        await tab.scrollWheel(await tab.runScript('return innerHeight'));

        await waitForValue(() => tab.getScrollTotal('screenCount'), 1);
    });

    it('counts one video of a pager that is moved by transforms', async () => {
        await tab.openDocument(TRANSFORM_PAGER);

        await tab.scrollWheel(120);

        await waitForValue(() => tab.getScrollTotal('videoScreenCount'), 1);
    });

    it('reports the direction of an upward scroll', async () => {
        await tab.openDocument(`${DOCUMENT_FEED}<script>scrollTo(0, 3000)</script>`);

        await tab.scrollWheel(-300);

        await waitForValue(() => tab.getMessageValues('scroll', 'direction'), ['up']);
    });

    it('counts nothing for a page that scrolls itself', async () => {
        await tab.openDocument(SELF_SCROLLING_FEED);

        await waitForValue(() => tab.runScript('return scrollY'), 2000);

        assert.deepEqual(await tab.getMessageValues('scroll', 'screenCount'), []);
    });
});

describe('history', () => {
    for (const [name, script, kind] of HISTORY_CHANGES) {
        it(`reports ${name} as ${kind}`, async () => {
            await tab.openDocument(createLink('#end'));

            await tab.runScript(script);

            await waitForValue(async () => (await tab.getMessageValues('historyChange', 'kind')).at(-1), kind);
        });
    }
});

describe('input', () => {
    it('reports a long press on a link instead of following it', async () => {
        await tab.openDocument(createLink('#trip'));
        await tab.pressMouse();
        await waitForValue(() => tab.getMessageValues('linkLongPress', 'text'), ['Alpine trip']);

        await tab.releaseMouse();

        assert.equal(await tab.runScript('return location.hash'), '');
    });

    it('reports the next tap', async () => {
        await tab.openDocument('<p>Text</p>');
        await tab.sendCommand({ type: 'reportNextTap' });

        await tab.clickElement('p');

        await waitForValue(() => tab.getMessageValues('tap', 'type'), ['tap']);
    });

    it('reports text that is typed in a closed shadow root', async () => {
        await tab.openDocument(createClosedShadowHost('<input>'));
        await tab.runScript('root.firstChild.focus()');

        await tab.pressKey('a');

        await waitForValue(() => tab.getMessageValues('typedText', 'hasTypedText'), [true]);
    });

    it('blurs a field in a closed shadow root', async () => {
        await tab.openDocument(createClosedShadowHost('<input>'));
        await tab.runScript('root.firstChild.focus()');

        await tab.sendCommand({ type: 'dismissKeyboard' });

        assert.equal(await tab.runScript('return root.activeElement'), null);
    });
});

describe('content', () => {
    for (const [name, html, options] of [
        ['a strict Content Security Policy', `<p>${RED_SQUARE}</p>`, { hasStrictCsp: true }],
        ['named elements', createClobberingForm(`<p>${RED_SQUARE}</p>`)],
        ["the page's own globals", `<p>${RED_SQUARE}</p>${GLOBAL_DECLARATIONS}`],
    ]) {
        it(`hides an element despite ${name}`, async () => {
            await tab.openDocument(html, {}, options);
            await waitForValue(tab.hasColoredPixels, true);

            await tab.sendConfig({ hiddenElements: [{ selector: 'p', notice: 'Hidden' }] });

            await waitForValue(tab.hasColoredPixels, false);
        });
    }

    it('draws the declared icon', async () => {
        const svg = RED_SQUARE.replace('<svg', '<svg xmlns="http://www.w3.org/2000/svg"');
        await tab.openDocument(`<link rel="icon" href='data:image/svg+xml,${svg}'>`);

        await tab.sendCommand({ type: 'requestIcon' });

        await waitForValue(() => tab.getMessageValues('icon', 'type'), ['icon']);
        const [dataUrl] = await tab.getMessageValues('icon', 'dataUrl');
        assert.equal(countPixelsOfColor(Buffer.from(dataUrl.split(',')[1], 'base64'), [255, 0, 0]), 64 * 64);
    });
});
