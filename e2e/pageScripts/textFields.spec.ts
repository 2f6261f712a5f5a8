import { expect } from '@playwright/test';
import { createClosedShadowHost } from './support/pageDocuments';
import { test } from './support/tab';

const FIELD = '<input style="height: 60px" onblur="window.isBlurred = true">';
const TYPED_THEN_CLEARED = [{ hasTypedText: true }, { hasTypedText: false }];

test.describe('typedText', () => {
    for (const [name, html] of Object.entries({
        'an input': FIELD,
        'an input in a closed shadow root': createClosedShadowHost(FIELD),
        'a text area': '<textarea rows="4"></textarea>',
        'an editor that inserts the text itself': `<div contenteditable style="height: 60px"
            onbeforeinput="this.append(event.data); return false"></div>`,
    })) {
        test(`is posted once for typing in ${name}`, async ({ page, tab }) => {
            await tab.openDocument(html);
            await page.mouse.click(40, 40);

            await page.keyboard.type('Hello');

            await expect.poll(() => tab.getMessages('typedText')).toMatchObject([{ hasTypedText: true }]);
        });
    }

    for (const [name, script] of Object.entries({
        'clears the field': `document.querySelector('input').value = ''`,
        'removes the field': `document.querySelector('input').remove()`,
    })) {
        test(`becomes false when the page ${name}`, async ({ page, tab }) => {
            await tab.openDocument(FIELD);
            await page.locator('input').fill('Hello');
            await expect.poll(() => tab.getMessages('typedText')).toHaveLength(1);

            await page.evaluate(script);

            await expect.poll(() => tab.getMessages('typedText')).toMatchObject(TYPED_THEN_CLEARED);
        });
    }

    test('becomes false when the cross-origin frame with the text is removed', async ({ page, tab }) => {
        await tab.openDocument(tab.createCrossOriginFrame(FIELD));
        await page.frameLocator('iframe').locator('input').fill('Hello');
        await expect.poll(() => tab.getMessages('typedText')).toHaveLength(1);

        await page.evaluate(`document.querySelector('iframe').remove()`);

        await expect.poll(() => tab.getMessages('typedText')).toMatchObject(TYPED_THEN_CLEARED);
    });

    test('is not posted for a prefilled field or a checkbox', async ({ page, tab }) => {
        await tab.openDocument('<input value="Hello"><input type="checkbox">');

        await page.getByRole('checkbox').check();

        await page.evaluate('new Promise(resolve => setTimeout(resolve))');
        expect(await tab.getMessages('typedText')).toEqual([]);
    });
});

test.describe('dismissKeyboard', () => {
    for (const [name, html] of Object.entries({
        'a field': FIELD,
        'a field in a closed shadow root': createClosedShadowHost(FIELD),
    })) {
        test(`blurs ${name}`, async ({ page, tab }) => {
            await tab.openDocument(html);
            await page.mouse.click(40, 40);

            await tab.sendCommand({ type: 'dismissKeyboard' });

            expect(await page.evaluate('window.isBlurred')).toBe(true);
        });
    }

    test('blurs a field in a cross-origin frame', async ({ page, tab }) => {
        await tab.openDocument(tab.createCrossOriginFrame(FIELD));
        await page.frameLocator('iframe').locator('input').focus();

        await tab.sendCommand({ type: 'dismissKeyboard' });

        await expect.poll(() => tab.getInnermostFrame().evaluate('document.activeElement.tagName')).toBe('BODY');
    });
});
