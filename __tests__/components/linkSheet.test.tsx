import { screen } from '@testing-library/react-native';
import { renderFeed, scrollDown } from '../../test/pageInput';
import { renderReader } from '../../test/renderReader';
import { getControl, getHeading, pressButtons, renderAppWithPage } from '../../test/userActions';
import { getCurrentUrl, getPendingUrl, longPressLink, postPageMessage } from '../../test/webView/engine';

const LINK_URL = 'https://example.org/wiki/Haute_Route';
const ONE_MINUTE_LIMIT = { domainLimits: [{ domain: 'example.com', dailyMinutes: 1 }] };

async function openLinkSheet(options = {}) {
    const app = await renderAppWithPage(options);
    longPressLink(LINK_URL, 'Haute Route');
    return app;
}

function querySheet() {
    return screen.queryByText('Copy link', { includeHiddenElements: true });
}

it('shows the text and the address of the link', async () => {
    await openLinkSheet();

    expect(getHeading('Haute Route')).toBeOnTheScreen();
    expect(screen.getByText('example.org/wiki/Haute_Route')).toBeOnTheScreen();
});

it('opens the link in a new tab', async () => {
    await openLinkSheet();

    await pressButtons('Open in new tab');

    expect(getControl('Tabs, 2 open')).toBeOnTheScreen();
    expect(getPendingUrl()).toBe(LINK_URL);
});

it('opens the link in a background tab', async () => {
    await openLinkSheet();

    await pressButtons('Open in background');

    expect(getControl('Tabs, 2 open')).toBeOnTheScreen();
    expect(getCurrentUrl()).toBe('https://example.com/');
});

it('bookmarks the link under its text', async () => {
    await openLinkSheet();

    await pressButtons('Bookmark link', 'Menu', 'Bookmarks');

    expect(getControl('Haute Route')).toBeOnTheScreen();
});

it.each([
    ['Copy link', 'copyUrl'],
    ['Share link', 'shareUrl'],
])('passes the link on "%s" to %s', async (buttonName, type) => {
    const app = await openLinkSheet();

    await pressButtons(buttonName);

    expect(app.device.links.calls).toEqual([{ type, url: LINK_URL }]);
});

it('keeps its link when the page reports another', async () => {
    const app = await openLinkSheet();
    longPressLink('https://feed.example/');

    await pressButtons('Copy link');

    expect(app.device.links.calls).toEqual([{ type: 'copyUrl', url: LINK_URL }]);
});

it('reopens on another long press', async () => {
    await openLinkSheet();
    await pressButtons('Close');

    longPressLink(LINK_URL);

    expect(querySheet()).toBeOnTheScreen();
});

it('does not reopen without a touch of the page', async () => {
    await openLinkSheet();
    await pressButtons('Close');

    postPageMessage({ type: 'linkLongPress', url: LINK_URL, text: '' });

    expect(querySheet()).toBeNull();
});

it('closes when the page is blocked', async () => {
    const app = await openLinkSheet(ONE_MINUTE_LIMIT);

    app.advanceClock(60_000);

    expect(querySheet()).toBeNull();
});

it.each([
    ['Blocked', () => renderAppWithPage(ONE_MINUTE_LIMIT).then(app => void app.advanceClock(60_000))],
    ['a scroll stop', () => renderFeed().then(() => scrollDown(10))],
    ['the menu', () => renderAppWithPage().then(() => pressButtons('Menu'))],
    ['the reader view', () => renderReader()],
])('does not open over %s', async (_, renderCoveredPage) => {
    await renderCoveredPage();

    longPressLink(LINK_URL);

    expect(querySheet()).toBeNull();
});
