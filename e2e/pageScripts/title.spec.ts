import { expect } from '@playwright/test';
import { NAMED_ELEMENTS_DOCUMENT, SET_TITLE_SCRIPT } from './support/findCases';
import { test } from './support/tab';

test('reports the title of a page with an element named "title"', async ({ page, tab }) => {
    await tab.openDocument(NAMED_ELEMENTS_DOCUMENT);

    await page.evaluate(SET_TITLE_SCRIPT);

    expect(await tab.getMessages('title')).toMatchObject([{ title: 'Inbox' }, { title: 'Drafts' }]);
});
