import { Platform } from 'react-native';
import {
    commitLoad,
    completeLoad,
    emitNativeEvent,
    pushState,
    replaceState,
    tapHashLink,
    tapLink,
} from '../../../test/webView/engine';
import { renderLoadedPageView, renderPageView } from '../../../test/webView/renderPageView';

describe('a same-document navigation', () => {
    it('commits pushState and leaves nothing loading', () => {
        const view = renderLoadedPageView();

        pushState('https://example.com/feed');

        expect(view.events).toEqual([
            { type: 'commit', url: 'https://example.com/feed', title: 'Example', canGoBack: true, canGoForward: false },
            { type: 'loadEnd' },
        ]);
    });

    it('commits replaceState without a back entry', () => {
        const view = renderLoadedPageView();

        replaceState('https://example.com/feed');

        expect(view.getEvents('commit')).toMatchObject([{ url: 'https://example.com/feed', canGoBack: false }]);
    });

    it('does not end the load when the loading document calls replaceState', () => {
        const view = renderPageView();
        commitLoad();

        replaceState('https://example.com/');

        expect(view.getEvents('loadEnd')).toEqual([]);
    });

    it('commits pushState while the document is loading', () => {
        const view = renderPageView();
        commitLoad();

        pushState('https://example.com/feed');

        expect(view.events.at(-1)).toMatchObject({ type: 'commit', url: 'https://example.com/feed' });
    });

    it.each(['https://example.com/about', 'https://example.org/story'])(
        'does not commit the pending %s when the previous document calls replaceState',
        url => {
            const view = renderLoadedPageView();
            tapLink(url);

            replaceState('https://example.com/');

            expect(view.getEvents('commit', 'loadEnd')).toEqual([]);
        },
    );

    it('commits a hash link once and leaves nothing loading', () => {
        const view = renderLoadedPageView();

        tapHashLink('https://example.com/#part');

        expect(view.getEvents('commit')).toMatchObject([{ url: 'https://example.com/#part', canGoBack: true }]);
        expect(view.events.at(-1)).toEqual({ type: 'loadEnd' });
    });
});

describe('history', () => {
    it('commits the previous document after goBack', () => {
        const view = renderLoadedPageView();
        tapLink('https://example.org/story');
        completeLoad();

        view.callHandle(handle => handle.goBack());
        completeLoad();

        expect(view.getEvents('commit').at(-1)).toMatchObject({
            url: 'https://example.com/',
            canGoBack: false,
            canGoForward: true,
        });
    });

    it('commits the next document after goForward', () => {
        const view = renderLoadedPageView();
        tapLink('https://example.org/story');
        completeLoad();
        view.callHandle(handle => handle.goBack());
        completeLoad();

        view.callHandle(handle => handle.goForward());
        completeLoad();

        expect(view.getEvents('commit').at(-1)).toMatchObject({
            url: 'https://example.org/story',
            canGoBack: true,
            canGoForward: false,
        });
    });

    it('commits goBack within one document and leaves nothing loading', () => {
        const view = renderLoadedPageView();
        pushState('https://example.com/feed');

        view.callHandle(handle => handle.goBack());

        expect(view.events.slice(-2)).toEqual([
            { type: 'commit', url: 'https://example.com/', title: 'Example', canGoBack: false, canGoForward: true },
            { type: 'loadEnd' },
        ]);
    });

    it('commits a back-forward cache restore from the final progress event, only on iOS', () => {
        const view = renderLoadedPageView();

        emitNativeEvent('onLoadingProgress', { url: 'https://example.org/story', progress: 1, loading: false });

        expect(view.getEvents('commit')).toMatchObject(
            Platform.select({ android: [], ios: [{ url: 'https://example.org/story' }] }),
        );
    });
});
