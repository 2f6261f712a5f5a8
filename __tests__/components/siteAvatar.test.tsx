import { listRenderedComponents } from '../../test/renderRecorder';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeStore } from '../../dev/fakeStore';
import { renderApp } from '../../test/renderApp';
import { ICON_DATA_URL, STORED_ICON } from '../../test/siteIcons';

const BOOKMARKS = [
    { url: 'https://docs.example/', title: 'Docs' },
    { url: 'https://video.example/', title: 'Video' },
];
/** An avatar is hidden from screen readers. */
const QUERY_OPTIONS = { includeHiddenElements: true };

function renderStartPage(iconText = JSON.stringify(STORED_ICON)) {
    const entries = { formatVersion: '2', bookmarks: JSON.stringify(BOOKMARKS), 'siteIcon:docs.example': iconText };
    return renderApp({ store: createFakeStore(Object.entries(entries)) });
}

describe('a site avatar', () => {
    it('shows the stored icon', async () => {
        await renderStartPage();

        expect(screen.getByTestId('siteIcon', QUERY_OPTIONS)).toHaveProp('source', { uri: ICON_DATA_URL });
    });

    it('shows the initial of a site without an icon', async () => {
        await renderStartPage();

        expect(screen.getByText('V', QUERY_OPTIONS)).toBeOnTheScreen();
    });

    it('shows the initial when the icon cannot be decoded', async () => {
        await renderStartPage();

        fireEvent(screen.getByTestId('siteIcon', QUERY_OPTIONS), 'error');

        expect(screen.getByText('D', QUERY_OPTIONS)).toBeOnTheScreen();
    });

    it('does not report a malformed icon', async () => {
        await renderStartPage('{"dataUrl');

        expect(screen.queryByText('Some saved data was damaged')).toBeNull();
    });

    it('is the only one to render when its icon arrives', async () => {
        const { services } = await renderStartPage();

        const names = await listRenderedComponents(() =>
            act(async () => services.siteIcons.saveIcon('video.example', STORED_ICON)),
        );

        expect(names.filter(name => /SiteAvatar|BookmarkGrid/.test(name))).toEqual(['SiteAvatar']);
    });
});
