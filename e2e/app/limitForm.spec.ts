import { expect } from '@playwright/test';
import { getControl, pressButtons } from '../controls';
import { test } from '../preview';

test('the plus button keeps its position when the sentence below it gains a line', async ({ page, preview }) => {
    await preview.openApp({ domainLimits: [{ domain: 'a-long-name.example.com', dailyMinutes: 60 }] });
    await pressButtons(page, 'Settings', 'Domain limits', 'a-long-name.example.com');
    const plusButton = getControl(page, 'Increase daily limit');
    const sentence = page.getByText(/closes after/);
    // A trial click waits until the dialog's animation has ended.
    await plusButton.click({ trial: true });
    const initialButtonBox = await plusButton.boundingBox();
    const initialSentenceBox = await sentence.boundingBox();

    await plusButton.click();
    await getControl(page, 'Today only', 'radio').click();

    expect((await sentence.boundingBox()).height).toBeGreaterThan(initialSentenceBox.height);
    expect(await plusButton.boundingBox()).toEqual(initialButtonBox);
});

test('the field, its error and Save fit above the keyboard of a 320 × 568 phone', async ({ page, preview }) => {
    await preview.openApp();
    await pressButtons(page, 'Settings', 'Domain limits', 'Add a limit');
    await page.setViewportSize({ width: 320, height: 568 - 253 });

    await pressButtons(page, 'Save');

    await expect(getControl(page, 'Site', 'textbox')).toBeInViewport({ ratio: 1 });
    await expect(page.getByText('Enter a site, like example.com')).toBeInViewport({ ratio: 1 });
    await expect(getControl(page, 'Save')).toBeInViewport({ ratio: 1 });
});
