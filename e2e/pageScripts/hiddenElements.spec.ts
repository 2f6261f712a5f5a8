import { expect } from '@playwright/test';
import { test } from './support/tab';

const HOME_PAGE = '<h1>Search</h1><section tab="home"><p>Recommended</p></section>';
const HIDDEN_FEED = { selector: '[tab="home"]', notice: null };
const NOTICE_EXPRESSION = `getComputedStyle(document.querySelector('section'), '::before').content`;

test('hides an element without a reload under a strict Content Security Policy', async ({ page, tab }) => {
    await tab.openDocument(HOME_PAGE, {}, { hasStrictCsp: true });

    await tab.sendConfig({ hiddenElements: [HIDDEN_FEED] });

    expect(await page.innerText('body')).toBe('Search');
});

test('shows the element again when its selector is removed', async ({ page, tab }) => {
    await tab.openDocument(HOME_PAGE, { hiddenElements: [HIDDEN_FEED] });

    await tab.sendConfig({ hiddenElements: [] });

    await expect(page.getByText('Recommended')).toBeVisible();
});

for (const [name, script] of Object.entries({
    'navigates and replaces its content': `history.pushState(null, '', '/home'); document.documentElement.innerHTML = '${HOME_PAGE}'`,
    'rewrites the document': `document.write('${HOME_PAGE}'); document.close()`,
    'reassigns adoptedStyleSheets': 'document.adoptedStyleSheets = []',
})) {
    test(`keeps the element hidden after the page ${name}`, async ({ page, tab }) => {
        await tab.openDocument(HOME_PAGE, { hiddenElements: [HIDDEN_FEED] });

        await page.evaluate(script);

        await expect.poll(() => page.innerText('body')).toBe('Search');
    });
}

for (const selector of ['h1:unsupported(p)', 'h1[', '.missing']) {
    test(`ignores the selector ${selector} and applies the next one`, async ({ page, tab }) => {
        await tab.openDocument(HOME_PAGE, { hiddenElements: [{ selector, notice: 'Hidden' }, HIDDEN_FEED] });

        expect(await page.innerText('body')).toBe('Search');
    });
}

test("shows a notice as text in place of the element's content", async ({ page, tab }) => {
    await tab.openDocument(HOME_PAGE, {
        hiddenElements: [{ ...HIDDEN_FEED, notice: '1 feed’s "off"} h1{display:none}' }],
    });

    expect(await page.evaluate(NOTICE_EXPRESSION)).toBe('"1 feed’s \\"off\\"} h1{display:none}"');
    expect(await page.innerText('body')).toBe('Search');
});

test('removes the notice when the element no longer matches', async ({ page, tab }) => {
    await tab.openDocument(HOME_PAGE, { hiddenElements: [{ ...HIDDEN_FEED, notice: 'Hidden' }] });

    await page.evaluate(`document.querySelector('section').setAttribute('tab', 'subscriptions')`);

    expect(await page.evaluate(NOTICE_EXPRESSION)).toBe('none');
});
