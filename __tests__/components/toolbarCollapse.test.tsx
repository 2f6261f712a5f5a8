import { act } from '@testing-library/react-native';
import { scrollDown, scrollUp } from '../../test/pageInput';
import { getAddressBar, getControl, pressButtons, queryControl, renderAppWithPage } from '../../test/userActions';
import { getReceivedCommands, postPageMessage, pushState, replaceState, tapLink } from '../../test/webView/engine';

const NEXT_URL = 'https://example.com/next';

async function renderCollapsedToolbar(options = {}) {
    const app = await renderAppWithPage(options);
    scrollDown();
    return app;
}

function pushHistoryEntry() {
    pushState(NEXT_URL);
    postPageMessage({ type: 'historyChange', kind: 'push', url: NEXT_URL });
}

function replaceHistoryEntry() {
    replaceState(NEXT_URL);
    postPageMessage({ type: 'historyChange', kind: 'replace', url: NEXT_URL });
}

it('collapses to the host on a scroll down', async () => {
    await renderAppWithPage();

    scrollDown();

    expect(queryControl('Menu')).not.toBeOnTheScreen();
    expect(getAddressBar()).toHaveTextContent('example.com');
});

it('marks an http page as not secure in the strip', async () => {
    await renderCollapsedToolbar({ initialUrl: 'http://example.com/' });

    expect(getAddressBar()).toHaveTextContent(/^Not secure/);
});

it.each([
    ['a scroll up', scrollUp],
    ['a tap on the strip', () => pressButtons('Search or enter address')],
    ['a link', () => tapLink(NEXT_URL)],
    ['a new document', () => postPageMessage({ type: 'documentStart', navigationKind: 'reload' })],
    ['a history traversal', () => postPageMessage({ type: 'historyChange', kind: 'traverse', url: NEXT_URL })],
])('expands on %s', async (_, performAction) => {
    await renderCollapsedToolbar();

    await performAction();

    expect(getControl('Menu')).toBeOnTheScreen();
});

it.each([
    ['pushState', pushHistoryEntry],
    ['replaceState', replaceHistoryEntry],
])('stays collapsed on a %s that follows scrolling', async (_, changeHistory) => {
    await renderCollapsedToolbar();

    changeHistory();

    expect(queryControl('Menu')).not.toBeOnTheScreen();
});

it('expands on a pushState that follows a tap', async () => {
    await renderCollapsedToolbar();
    postPageMessage({ type: 'tap' });

    pushHistoryEntry();

    expect(getControl('Menu')).toBeOnTheScreen();
});

it('asks the page to report the tap that follows scrolling', async () => {
    await renderCollapsedToolbar();

    expect(getReceivedCommands().at(-1)).toEqual({ type: 'reportNextTap' });
});

it('stays expanded during the momentum that follows a tap on the strip', async () => {
    await renderCollapsedToolbar();
    await pressButtons('Search or enter address');
    act(() => jest.advanceTimersByTime(500));

    scrollDown();

    expect(getControl('Menu')).toBeOnTheScreen();
});

it('collapses again on a later scroll down', async () => {
    await renderCollapsedToolbar();
    await pressButtons('Search or enter address');
    act(() => jest.advanceTimersByTime(700));

    scrollDown();

    expect(queryControl('Menu')).not.toBeOnTheScreen();
});

it('stays expanded under a screen reader', async () => {
    const app = await renderAppWithPage();
    act(() => app.device.screenReader.setEnabled(true));

    scrollDown();

    expect(getControl('Menu')).toBeOnTheScreen();
});
