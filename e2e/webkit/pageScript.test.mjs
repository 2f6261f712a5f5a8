import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { importTypeScript } from './importTypeScript.mjs';
import { openTab } from './tab.mjs';
import { waitForValue } from './waitForValue.mjs';

const {
    AUDIBLE_DOCUMENTS,
    AUDIBLE_VIDEO,
    COLORED_DOCUMENTS,
    FULLSCREEN_BUTTON,
    MUTED_VIDEO,
    RED_SQUARE,
    RESTARTING_DOCUMENTS,
} = importTypeScript('e2e/pageScripts/support/documents.ts');
const { NAMED_ELEMENTS_DOCUMENT, SET_TITLE_SCRIPT } = importTypeScript('e2e/pageScripts/support/pageDocuments.ts');

let tab;
before(async () => (tab = await openTab()));
after(() => tab?.closeTab());

describe('grayscale', () => {
    for (const [name, html] of Object.entries(COLORED_DOCUMENTS)) {
        it(`shows ${name} in gray until it is disabled`, async () => {
            await tab.openDocument(html, { isGrayscale: true });
            await waitForValue(tab.hasColoredPixels, false);

            await tab.sendConfig({ isGrayscale: false });

            await waitForValue(tab.hasColoredPixels, true);
        });
    }

    it('covers a page and its dialog under a strict Content Security Policy', async () => {
        await tab.openDocument(`${RED_SQUARE}<dialog>${RED_SQUARE}</dialog>`, {}, { hasStrictCsp: true });
        await tab.runScript(`document.querySelector('dialog').showModal()`);
        await waitForValue(tab.hasColoredPixels, true);

        await tab.sendConfig({ isGrayscale: true });

        await waitForValue(tab.hasColoredPixels, false);
    });

    it('covers a fullscreen element', async () => {
        await tab.openDocument(FULLSCREEN_BUTTON);
        await tab.clickElement('button');
        await waitForValue(() => tab.getMessageValues('fullscreen', 'isFullscreen'), [true]);
        await waitForValue(tab.hasColoredPixels, true);

        await tab.sendConfig({ isGrayscale: true });

        await waitForValue(tab.hasColoredPixels, false);
    });

    it('leaves a fixed header at the top of a scrolled page', async () => {
        await tab.openDocument(
            '<body style="height: 3000px"><p id="header" style="position: fixed; top: 0; margin: 0">News',
            {
                isGrayscale: true,
            },
        );

        await tab.runScript('scrollTo(0, 1000)');

        assert.equal(await tab.runScript('return header.getBoundingClientRect().top'), 0);
    });
});

describe('media', () => {
    for (const [name, html] of Object.entries({ ...AUDIBLE_DOCUMENTS, ...RESTARTING_DOCUMENTS })) {
        it(`suspends ${name}`, async () => {
            await tab.openDocument(html);
            await waitForValue(tab.isAdvancing, true);
            await waitForValue(tab.isReportedAudible, true);

            await tab.sendConfig({ isMediaSuspended: true });

            await waitForValue(tab.isAdvancing, false);
        });
    }

    it('resumes a paused video', async () => {
        await tab.openDocument(AUDIBLE_VIDEO);
        await waitForValue(tab.isReportedAudible, true);
        await tab.sendCommand({ type: 'pauseMedia' });
        await waitForValue(tab.isAdvancing, false);

        await tab.sendCommand({ type: 'resumeMedia' });

        await waitForValue(tab.isAdvancing, true);
    });

    it('does not report muted autoplay', async () => {
        await tab.openDocument(MUTED_VIDEO);

        await waitForValue(tab.isAdvancing, true);

        assert.equal(await tab.isReportedAudible(), false);
    });

    it('suspends a cross-origin frame after the playback timeout', async () => {
        await tab.openDocument(tab.createCrossOriginFrame(AUDIBLE_VIDEO));
        await waitForValue(tab.isReportedAudible, true);

        await tab.sendTimeouts({ timeoutMs: 700 });

        await waitForValue(tab.isReportedAudible, false);
        await tab.selectFrame(0);
        await waitForValue(tab.isAdvancing, false);
    });
});

describe('document', () => {
    it('reports the parsed title and each change', async () => {
        await tab.openDocument('<title>Inbox</title>');

        await tab.runScript(`document.title = 'Inbox (2)'`);

        await waitForValue(() => tab.getMessageValues('title', 'title'), ['Inbox', 'Inbox (2)']);
    });

    it('reports the title of a page with an element named "title"', async () => {
        await tab.openDocument(NAMED_ELEMENTS_DOCUMENT);

        await tab.runScript(SET_TITLE_SCRIPT);

        await waitForValue(() => tab.getMessageValues('title', 'title'), ['Inbox', 'Drafts']);
    });

    it('posts documentStart again after a back/forward cache restore', async () => {
        await tab.openDocument('First');
        await tab.openDocument('Second');

        await tab.goBack();

        await waitForValue(() => tab.getMessageValues('documentStart', 'navigationKind'), ['push', 'traverse']);
    });

    it('exits fullscreen', async () => {
        await tab.openDocument(FULLSCREEN_BUTTON);
        await tab.clickElement('button');
        await waitForValue(() => tab.getMessageValues('fullscreen', 'isFullscreen'), [true]);

        await tab.sendCommand({ type: 'exitFullscreen' });

        await waitForValue(() => tab.getMessageValues('fullscreen', 'isFullscreen'), [true, false]);
    });
});
