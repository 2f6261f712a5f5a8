import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
    commitLoad,
    completeLoad,
    crashRenderer,
    emitNativeEvent,
    failLoad,
    getLoadCount,
    redirectLoad,
    replaceState,
    setLoadProgress,
    tapLink,
} from '../../../test/webView/engine';
import { renderLoadedPageView, renderPageView } from '../../../test/webView/renderPageView';

describe('a failed load', () => {
    it.each([
        { kind: 'offline', android: 'ERR_INTERNET_DISCONNECTED', ios: 'NSURLErrorDomain -1009' },
        { kind: 'dns', android: 'ERR_NAME_NOT_RESOLVED', ios: 'NSURLErrorDomain -1003' },
        { kind: 'connection', android: 'ERR_CONNECTION_REFUSED', ios: 'NSURLErrorDomain -1004' },
        { kind: 'timeout', android: 'ERR_TIMED_OUT', ios: 'NSURLErrorDomain -1001' },
        { kind: 'certificate', android: 'SSL_UNTRUSTED', ios: 'NSURLErrorDomain -1202' },
    ] as const)('reports $kind for the requested URL and commits nothing', ({ kind, ...codes }) => {
        const view = renderLoadedPageView();
        view.requestUrl('https://example.org/story');

        failLoad(kind);

        expect(view.getEvents('commit', 'error')).toMatchObject([
            { type: 'error', url: 'https://example.org/story', error: { kind, code: Platform.select(codes) } },
        ]);
    });

    it('reports an unlisted code as unknown', () => {
        const view = renderPageView();

        emitNativeEvent('onLoadingError', { url: 'https://example.com/', code: -9999, description: 'net::ERR_FAILED' });

        expect(view.getEvents('error')).toMatchObject([{ error: { kind: 'unknown' } }]);
    });

    it('reports the requested URL on a first load', () => {
        const view = renderPageView();

        failLoad('offline');

        expect(view.getEvents('commit', 'error')).toMatchObject([{ type: 'error', url: 'https://example.com/' }]);
    });

    it('reports the last URL of a redirect', () => {
        const view = renderPageView();
        redirectLoad('https://example.org/story');

        failLoad('dns');

        expect(view.getEvents('error')).toMatchObject([{ url: 'https://example.org/story' }]);
    });

    it('commits nothing when it is a reload of the current page', () => {
        const view = renderLoadedPageView();
        view.callHandle(handle => handle.reloadPage());

        failLoad('offline');

        expect(view.getEvents('commit', 'error')).toMatchObject([{ type: 'error', url: 'https://example.com/' }]);
    });

    it('commits nothing on the final progress event', () => {
        const view = renderLoadedPageView();
        view.requestUrl('https://example.org/story');
        failLoad('offline');

        setLoadProgress(1);

        expect(view.getEvents('commit')).toEqual([]);
    });

    it('replaces the page only on Android', () => {
        const view = renderLoadedPageView();
        view.requestUrl('https://example.org/story');

        failLoad('dns');

        expect(view.getEvents('error')).toMatchObject([
            { isPageReplaced: Platform.select({ android: true, ios: false }) },
        ]);
    });

    it('of an app scheme is reported for the page that Android replaced', () => {
        const view = renderLoadedPageView();

        emitNativeEvent('onLoadingError', {
            url: 'someapp://open',
            code: -10,
            description: 'net::ERR_UNKNOWN_URL_SCHEME',
        });

        expect(view.getEvents('error')).toMatchObject(
            Platform.select({ android: [{ url: 'https://example.com/', isPageReplaced: true }], ios: [] }),
        );
    });

    it("does not render the library's error view", () => {
        renderPageView();

        failLoad('offline');

        expect(screen.queryByText('Error loading page')).toBeNull();
    });
});

describe('a certificate error', () => {
    it('of a tapped link is reported and leaves the page in place', () => {
        const view = renderLoadedPageView();
        tapLink('https://example.org/story');

        failLoad('certificate');

        expect(view.getEvents('commit', 'error')).toMatchObject([
            { type: 'error', url: 'https://example.org/story', error: { kind: 'certificate' }, isPageReplaced: false },
        ]);
    });

    it('of a subresource is ignored', () => {
        const view = renderLoadedPageView();

        emitNativeEvent('onLoadingSubResourceError', { url: 'https://example.net/logo.png', code: 3 });

        expect(view.events).toEqual([]);
    });

    it('is not followed by a commit when the previous document calls replaceState with a new title', () => {
        const view = renderLoadedPageView();
        view.requestUrl('https://example.org/story');
        failLoad('certificate');

        replaceState('https://example.com/');
        emitNativeEvent('onLoadingFinish', { title: '(1) Example' });

        expect(view.getEvents('commit')).toEqual([]);
    });
});

describe.each(['offline', 'certificate'] as const)('after a failure of kind %s', failure => {
    it('a request for the same URL commits it', () => {
        const view = renderLoadedPageView();
        view.requestUrl('https://example.org/story');
        failLoad(failure);

        view.requestUrl('https://example.org/story');
        commitLoad();

        expect(view.getEvents('commit')).toMatchObject([{ url: 'https://example.org/story' }]);
    });

    it('a retry of the first load starts exactly one load', () => {
        const view = renderPageView();
        failLoad(failure);

        view.requestUrl('https://example.com/');

        expect(getLoadCount()).toBe(2);
    });

    it('a retry that fails reports a second error and no commit', () => {
        const view = renderPageView();
        failLoad(failure);

        view.requestUrl('https://example.com/');
        failLoad(failure);

        expect(view.getEvents('commit', 'error')).toMatchObject([{ type: 'error' }, { type: 'error' }]);
    });

    it('a request for the previous page commits it again', () => {
        const view = renderLoadedPageView();
        view.requestUrl('https://example.org/story');
        failLoad(failure);

        view.requestUrl('https://example.com/');
        commitLoad();

        expect(view.getEvents('commit')).toMatchObject([{ url: 'https://example.com/' }]);
    });
});

describe('an HTTP error response', () => {
    it.each([404, 500])('with status %i is an ordinary page', statusCode => {
        const view = renderLoadedPageView();
        view.requestUrl('https://example.org/story');

        emitNativeEvent('onHttpError', { url: 'https://example.org/story', statusCode });
        completeLoad();

        expect(view.getEvents('commit', 'error', 'loadEnd')).toMatchObject([
            { type: 'commit', url: 'https://example.org/story' },
            { type: 'loadEnd' },
        ]);
    });
});

describe('a terminated renderer', () => {
    it('reports crash only', () => {
        const view = renderLoadedPageView();

        crashRenderer();

        expect(view.events).toEqual([{ type: 'crash' }]);
    });
});
