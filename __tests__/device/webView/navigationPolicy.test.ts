import { Linking, Platform } from 'react-native';
import {
    commitLoad,
    completeLoad,
    downloadResponse,
    getLoadCount,
    getNativeProps,
    getPendingUrl,
    openWindow,
    redirectLoad,
    submitForm,
    tapLink,
    tapLinkWithLateDecision,
} from '../../../test/webView/engine';
import { renderLoadedPageView } from '../../../test/webView/renderPageView';

afterEach(() => {
    jest.restoreAllMocks();
});

describe('a main-frame navigation', () => {
    it.each(['https://example.org/story', 'tel:+15555550100', 'intent://scan#Intent;end', 'file:///notes.txt'])(
        'to %s is decided by the app',
        url => {
            const view = renderLoadedPageView();
            view.shouldAllowNavigation.mockReturnValue(false);

            tapLink(url);

            expect(view.shouldAllowNavigation.mock.calls).toEqual([[url]]);
            expect(getPendingUrl()).toBeNull();
        },
    );

    it('to an app scheme is never opened by the library', () => {
        const view = renderLoadedPageView();
        view.shouldAllowNavigation.mockReturnValue(false);

        tapLink('someapp://open');

        expect(Linking.canOpenURL).not.toHaveBeenCalled();
    });

    it('reports only loadEnd when it is refused', () => {
        const view = renderLoadedPageView();
        view.shouldAllowNavigation.mockReturnValue(false);

        tapLink('https://example.org/story');

        expect(view.events).toEqual([{ type: 'loadEnd' }]);
    });

    it('ends without a commit when its redirect is refused', () => {
        const view = renderLoadedPageView();
        tapLink('https://example.net/redirect');
        view.shouldAllowNavigation.mockReturnValue(false);

        redirectLoad('https://example.org/story');

        expect(view.getEvents('commit', 'loadEnd')).toEqual([{ type: 'loadEnd' }]);
    });

    it('is refused when shouldAllowNavigation throws', () => {
        jest.spyOn(console, 'error').mockImplementation(() => {});
        const view = renderLoadedPageView();
        view.shouldAllowNavigation.mockImplementation(() => {
            throw new Error('Unexpected failure');
        });

        tapLink('https://example.org/story');

        expect(getPendingUrl()).toBeNull();
    });

    it('is reported as committed when Android ignores a late refusal', () => {
        const view = renderLoadedPageView();
        view.shouldAllowNavigation.mockReturnValue(false);

        tapLinkWithLateDecision('https://example.org/story');

        expect(view.getEvents('commit')).toMatchObject(
            Platform.select({ android: [{ url: 'https://example.org/story' }], ios: [] }),
        );
    });
});

describe('a link that could be an iOS universal link', () => {
    it('is loaded through source on iOS when it leads to another host', () => {
        renderLoadedPageView();

        tapLink('https://video.example.com/');

        expect(getNativeProps().newSource.uri).toBe(
            Platform.select({ android: 'https://example.com/', ios: 'https://video.example.com/' }),
        );
    });

    it('keeps its Referer when shouldPreventAppLink is false for its URL', () => {
        renderLoadedPageView({ shouldPreventAppLink: url => url !== 'https://example.org/story' });

        tapLink('https://example.org/story');

        expect(getNativeProps().newSource.uri).toBe('https://example.com/');
        expect(getPendingUrl()).toBe('https://example.org/story');
    });

    it('is loaded once', () => {
        renderLoadedPageView();

        tapLink('https://example.org/story');

        expect(getLoadCount()).toBe(2);
    });

    it('is loaded again when it is tapped after going back', () => {
        const view = renderLoadedPageView();
        tapLink('https://example.org/story');
        completeLoad();
        view.callHandle(handle => handle.goBack());
        completeLoad();

        tapLink('https://example.org/story');

        expect(getPendingUrl()).toBe('https://example.org/story');
    });

    it('does not override the next request', () => {
        const view = renderLoadedPageView();
        tapLink('https://example.org/story');
        commitLoad();

        view.requestUrl('https://example.net/');

        expect(getPendingUrl()).toBe('https://example.net/');
    });

    it('keeps its Referer by leaving source unchanged within one host', () => {
        renderLoadedPageView();

        tapLink('https://example.com/about');

        expect(getNativeProps().newSource.uri).toBe('https://example.com/');
    });
});

describe('a POST to another host', () => {
    it('keeps its body by leaving source unchanged', () => {
        renderLoadedPageView();

        submitForm('https://example.org/login');

        expect(getNativeProps().newSource.uri).toBe('https://example.com/');
    });
});

describe('a new-window link', () => {
    it('reports openWindow only', () => {
        const view = renderLoadedPageView();

        openWindow('https://example.org/story');

        expect(view.events).toEqual([{ type: 'openWindow', url: 'https://example.org/story' }]);
    });
});

describe('an attachment', () => {
    it('is reported as a download on iOS, where the engine does not save it', () => {
        const view = renderLoadedPageView();
        tapLink('https://example.com/report.zip');

        downloadResponse();

        expect(view.getEvents('download')).toEqual(
            Platform.select({ android: [], ios: [{ type: 'download', url: 'https://example.com/report.zip' }] }),
        );
    });

    it('ends the load without a commit', () => {
        const view = renderLoadedPageView();
        tapLink('https://example.com/report.zip');

        downloadResponse();

        expect(view.getEvents('commit', 'loadEnd')).toEqual([{ type: 'loadEnd' }]);
    });
});
