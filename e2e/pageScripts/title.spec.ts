import { expect } from '@playwright/test';
import { NAMED_ELEMENTS_DOCUMENT, SET_TITLE_SCRIPT } from './support/pageDocuments';
import { test } from './support/tab';

test('reports the parsed title and each change', async ({ page, tab }) => {
    await tab.openDocument('<title>Inbox</title>');

    await page.evaluate(`document.title = 'Inbox (2)'`);

    expect(await tab.getMessages('title')).toMatchObject([{ title: 'Inbox' }, { title: 'Inbox (2)' }]);
});

test('reports a title element that the page replaces', async ({ page, tab }) => {
    await tab.openDocument('<title>Inbox</title>');

    await page.evaluate(`document.head.innerHTML = '<title>Drafts</title>'`);

    expect(await tab.getMessages('title')).toMatchObject([{ title: 'Inbox' }, { title: 'Drafts' }]);
});

test('truncates a title that would exceed the message length limit', async ({ tab }) => {
    await tab.openDocument(`<title>${'a'.repeat(20_000)}</title>`);

    expect(await tab.getMessages('title')).toMatchObject([{ title: 'a'.repeat(300) }]);
});

test('reports the title of a page with an element named "title"', async ({ page, tab }) => {
    await tab.openDocument(NAMED_ELEMENTS_DOCUMENT);

    await page.evaluate(SET_TITLE_SCRIPT);

    expect(await tab.getMessages('title')).toMatchObject([{ title: 'Inbox' }, { title: 'Drafts' }]);
});
