import { expect } from '@playwright/test';
import { getControl, pressButtons } from '../controls';
import { test } from '../preview';

test.use({ viewport: { width: 844, height: 390 } });

test('the limit form shows its switch without scrolling', async ({ page, preview }) => {
    await preview.openApp({ domainLimits: [{ domain: 'reddit.com', dailyMinutes: 30 }] });

    await pressButtons(page, 'Limits', 'reddit.com');

    await expect(getControl(page, 'Block when used up', 'switch')).toBeInViewport({ ratio: 1 });
});

test('Blocked shows its link without scrolling', async ({ page, preview }) => {
    await preview.openApp({
        distractingDomains: ['feed.example'],
        aggregateLimit: { enabled: true, dailyMinutes: 1 },
        allowlist: ['feed.example/messages'],
    });
    await preview.loadPage('https://feed.example/');

    await preview.advanceClock(60_000);

    await expect(getControl(page, 'feed.example/messages')).toBeInViewport({ ratio: 1 });
});
