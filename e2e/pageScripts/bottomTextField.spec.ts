import { expect } from '@playwright/test';
import { test } from './support/tab';

const CHAT = `<button onclick="document.querySelector('input').remove()">Leave</button>
    <input style="position: fixed; bottom: 60px; width: 80%; height: 44px">`;

test('reports a text field above a bottom bar', async ({ tab }) => {
    await tab.openDocument(CHAT);

    await expect.poll(() => tab.getMessages('bottomTextField')).toMatchObject([{ hasBottomTextField: true }]);
});

test('reports that a click has removed the text field', async ({ page, tab }) => {
    await tab.openDocument(CHAT);
    await expect.poll(() => tab.getMessages('bottomTextField')).toHaveLength(1);

    await page.getByText('Leave').click();

    await expect
        .poll(() => tab.getMessages('bottomTextField'))
        .toMatchObject([{ hasBottomTextField: true }, { hasBottomTextField: false }]);
});
