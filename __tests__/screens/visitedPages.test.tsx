import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import { createObservedStore } from '../../test/storage/observedStore';
import { fillField, getControl, pressButtons } from '../../test/userActions';
import { getPendingUrl } from '../../test/webView/engine';

const PAGES = [
    { url: 'https://example.com/trip', title: 'Älpine trip', visitedAt: Date.parse('2027-03-10T08:32:00Z') },
    { url: 'https://xn--bcher-kva.de/', title: 'Books', visitedAt: Date.parse('2027-03-09T22:59:00Z') },
    { url: 'https://example.org/', title: 'News', visitedAt: Date.parse('2027-03-01T12:00:00Z') },
    { url: 'https://docs.example/', title: 'Docs' },
];

async function renderVisitedPages() {
    const app = await renderApp({ time: '2027-03-10T10:00:00Z', timeZone: 'Europe/Berlin' });
    act(() => app.services.visitedPages.store.setValue(PAGES));
    await pressButtons('Menu', 'Visited pages');
    return app;
}

const listTexts = pattern => screen.queryAllByText(pattern).map(element => element.props.children);
const listTitles = () => listTexts(/^(Älpine trip|Books|News|Docs)$/);

it('groups pages by local day, with undated ones under Earlier', async () => {
    await renderVisitedPages();

    expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual([
        'Visited pages',
        'Today',
        'Yesterday',
        'Monday, 1 March',
        'Earlier',
    ]);
});

it('shows the site and the local time of a visit', async () => {
    await renderVisitedPages();

    expect(screen.getByText('bücher.de · 23:59')).toBeOnTheScreen();
});

it('opens a page in the current tab', async () => {
    await renderVisitedPages();

    await pressButtons('News');

    expect(getPendingUrl()).toBe('https://example.org/');
});

it.each([
    [' TRIP alpine ', ['Älpine trip']],
    ['bücher', ['Books']],
    ['https://www.example.org/', ['News']],
])('finds "%s" in %j', async (query, expectedTitles) => {
    await renderVisitedPages();

    fillField('Search visited pages', query);

    expect(listTitles()).toEqual(expectedTitles);
});

it('says when nothing matches', async () => {
    await renderVisitedPages();

    fillField('Search visited pages', 'glacier');

    expect(screen.getByText('No pages match')).toBeOnTheScreen();
});

it('removes a page', async () => {
    await renderVisitedPages();

    await pressButtons('Remove Books');

    expect(screen.queryByText('Books')).not.toBeOnTheScreen();
});

it('restores a removed page at its index on Undo', async () => {
    const app = await renderVisitedPages();

    await pressButtons('Remove Books', 'Undo');

    expect(app.services.visitedPages.store.getValue()).toEqual(PAGES);
});

it('is empty after a confirmed Clear', async () => {
    await renderVisitedPages();

    await pressButtons('Clear visited pages', 'Clear');

    expect(screen.getByText('No visited pages yet')).toBeOnTheScreen();
});

it('keeps every page when Clear is canceled', async () => {
    await renderVisitedPages();

    await pressButtons('Clear visited pages', 'Cancel');

    expect(listTitles()).toHaveLength(4);
});

it('offers Retry instead of an empty list when the pages cannot be read', async () => {
    const store = createObservedStore();
    store.setFailingReads(/^visitedPages$/);
    await renderApp({ store });

    await pressButtons('Menu', 'Visited pages');

    expect(getControl('Retry')).toBeOnTheScreen();
});
