import { expect } from '@playwright/test';
import { getControl, pressButtons } from '../controls';
import { openLinkSheet } from '../pageOverlays';
import { PLAIN_PAGE, test } from '../preview';

test('a long press on a link opens it in a new tab', async ({ page, preview }) => {
    await preview.openApp();
    await preview.loadPage('https://example.com/');
    await openLinkSheet(page, preview, PLAIN_PAGE.redirectLink);

    await pressButtons(page, 'Open in new tab');

    await preview.waitForPage('https://example.org/redirected');
    await expect(getControl(page, 'Tabs, 2 open')).toBeVisible();
});

test('the menu of a limited section fits 320 × 568 below a status bar', async ({ page, preview }) => {
    await page.setViewportSize({ width: 320, height: 548 });
    await preview.openApp({
        domainLimits: [{ domain: 'feed.example', dailyMinutes: 25 }],
        distractingDomains: ['feed.example/explore'],
        aggregateLimit: { enabled: true, dailyMinutes: 30 },
    });
    await preview.loadPage('https://feed.example/explore');

    await pressButtons(page, 'Menu');

    await expect(getControl(page, 'Settings')).toBeInViewport({ ratio: 1 });
});
