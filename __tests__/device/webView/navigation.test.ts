import {
    commitLoad,
    completeLoad,
    emitNativeEvent,
    getLoadCount,
    getPendingUrl,
    redirectLoad,
    setLoadProgress,
    submitForm,
    tapLink,
} from '../../../test/webView/engine';
import { renderLoadedPageView, renderPageView } from '../../../test/webView/renderPageView';

describe('a request', () => {
    it('commits the first page without a title, then with its title, and ends the load', () => {
        const view = renderPageView();

        completeLoad({ title: 'Example' });

        expect(view.getEvents('commit', 'loadEnd')).toEqual([
            { type: 'commit', url: 'https://example.com/', title: '', canGoBack: false, canGoForward: false },
            { type: 'commit', url: 'https://example.com/', title: 'Example', canGoBack: false, canGoForward: false },
            { type: 'loadEnd' },
        ]);
    });

    it('commits nothing while it is pending', () => {
        const view = renderPageView();

        expect(view.getEvents('commit', 'loadEnd')).toEqual([]);
    });

    it('commits before the documentStart message, without waiting for the load to finish', () => {
        const view = renderLoadedPageView();
        view.requestUrl('https://example.org/story');

        commitLoad();

        expect(view.getEvents('commit', 'message', 'loadEnd')).toEqual([
            { type: 'commit', url: 'https://example.org/story', title: '', canGoBack: true, canGoForward: false },
            { type: 'message', message: { type: 'documentStart', navigationKind: null } },
        ]);
    });

    it('commits only the final URL of a redirect', () => {
        const view = renderLoadedPageView();
        view.requestUrl('https://example.net/redirect');

        redirectLoad('https://example.org/story');
        commitLoad();

        expect(view.getEvents('commit')).toMatchObject([{ url: 'https://example.org/story' }]);
    });

    it('loads the previous request URL again after a link was followed', () => {
        const view = renderLoadedPageView();
        tapLink('https://example.com/about');
        completeLoad();

        view.requestUrl('https://example.com/');

        expect(getPendingUrl()).toBe('https://example.com/');
    });

    it('reloads once when its URL is the current page', () => {
        const view = renderLoadedPageView();

        view.requestUrl('https://example.com/');

        expect(getLoadCount()).toBe(2);
    });

    it('loads nothing when it is rendered again with the same id', () => {
        const view = renderLoadedPageView();
        tapLink('https://example.org/story');
        completeLoad();

        view.setProps({ request: { url: 'https://example.com/', id: 1 } });

        expect(getPendingUrl()).toBeNull();
    });

    it('neither commits nor ends the load when a second request supersedes it', () => {
        const view = renderLoadedPageView();
        view.requestUrl('https://example.net/slow');

        view.requestUrl('https://example.org/story');
        commitLoad();

        expect(view.getEvents('commit', 'loadEnd')).toMatchObject([{ url: 'https://example.org/story' }]);
    });
});

describe('a navigation that the page starts', () => {
    it('announces a link once, then commits it', () => {
        const view = renderLoadedPageView();

        tapLink('https://example.org/story');
        commitLoad();

        expect(view.getEvents('loadStart', 'commit', 'loadEnd')).toMatchObject([
            { type: 'loadStart', url: 'https://example.org/story' },
            { type: 'commit', url: 'https://example.org/story', canGoBack: true },
        ]);
    });

    it('announces each redirect of a link and commits the last', () => {
        const view = renderLoadedPageView();

        tapLink('https://example.net/redirect');
        redirectLoad('https://example.org/story');
        commitLoad();

        expect(view.getEvents('loadStart', 'commit')).toMatchObject([
            { type: 'loadStart', url: 'https://example.net/redirect' },
            { type: 'loadStart', url: 'https://example.org/story' },
            { type: 'commit', url: 'https://example.org/story' },
        ]);
    });

    it('commits the response to a POST', () => {
        const view = renderLoadedPageView();

        submitForm('https://example.com/login');
        commitLoad();

        expect(view.getEvents('commit')).toMatchObject([{ url: 'https://example.com/login', canGoBack: true }]);
    });

    it('attributes a blob: document to the page that opened it', () => {
        const view = renderLoadedPageView();

        tapLink('blob:https://example.com/4f2a');
        completeLoad();

        expect(view.getEvents('loadStart', 'commit')).toMatchObject([{ url: 'https://example.com/', canGoBack: true }]);
    });
});

describe('reloadPage', () => {
    it('commits the new document although no field changed', () => {
        const view = renderPageView();
        completeLoad({ title: '' });

        view.callHandle(handle => handle.reloadPage());
        completeLoad({ title: '' });

        expect(view.getEvents('commit')).toMatchObject([
            { url: 'https://example.com/' },
            { url: 'https://example.com/' },
        ]);
    });
});

describe('stopLoading', () => {
    it('cancels the pending navigation', () => {
        const view = renderPageView();

        view.callHandle(handle => handle.stopLoading());

        expect(getPendingUrl()).toBeNull();
    });

    it('ends the load without a commit', () => {
        const view = renderLoadedPageView();
        view.requestUrl('https://example.org/story');

        view.callHandle(handle => handle.stopLoading());

        expect(view.getEvents('commit')).toEqual([]);
        expect(view.events.at(-1)).toEqual({ type: 'loadEnd' });
    });
});

describe('progress', () => {
    it('is forwarded', () => {
        const view = renderPageView();

        setLoadProgress(0.4);

        expect(view.events.at(-1)).toEqual({ type: 'progress', progress: 0.4 });
    });

    it('ends the load at 1', () => {
        const view = renderPageView();
        commitLoad();

        setLoadProgress(1);

        expect(view.events.at(-1)).toEqual({ type: 'loadEnd' });
    });
});

describe('the title', () => {
    it.each(['https://www.example.org/story', 'www.example.org/story', 'example.org/story'])(
        'is empty when the engine substitutes %s',
        title => {
            const view = renderPageView({ request: { url: 'https://www.example.org/story', id: 1 } });

            completeLoad({ title });

            expect(view.getEvents('commit')).toMatchObject([{ title: '' }]);
        },
    );

    it('is empty when the engine reports null', () => {
        const view = renderLoadedPageView();

        emitNativeEvent('onLoadingFinish', { title: null });

        expect(view.getEvents('commit')).toMatchObject([{ title: '' }]);
    });

    it('is truncated at 300 characters', () => {
        const view = renderPageView();

        completeLoad({ title: 'a'.repeat(301) });

        expect(view.getEvents('commit').at(-1)).toMatchObject({ title: 'a'.repeat(300) });
    });
});
