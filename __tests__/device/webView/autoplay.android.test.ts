import { completeLoad, getNativeProps, postPageMessage, tapLink } from '../../../test/webView/engine';
import { renderLoadedPageView } from '../../../test/webView/renderPageView';

function renderPage({ isBackgroundPlayEnabled = true, isAudible = true } = {}) {
    const view = renderLoadedPageView();
    view.setProps({ initialConfig: { isGrayscale: false, isMediaSuspended: false, isBackgroundPlayEnabled } });
    postPageMessage({ type: 'playback', isAudible, playedMs: 0 });
    return view;
}

function isAutoplayAllowed(): boolean {
    return getNativeProps().mediaPlaybackRequiresUserAction === false;
}

describe('autoplay', () => {
    it('is refused before the page has been audible', () => {
        renderPage({ isAudible: false });

        expect(isAutoplayAllowed()).toBe(false);
    });

    it('is refused while background play is off', () => {
        renderPage({ isBackgroundPlayEnabled: false });

        expect(isAutoplayAllowed()).toBe(false);
    });

    it('is allowed after a track ends', () => {
        renderPage();

        postPageMessage({ type: 'playback', isAudible: false, playedMs: 5000 });

        expect(isAutoplayAllowed()).toBe(true);
    });

    it('is allowed in the next document of the same origin', () => {
        renderPage();

        tapLink('https://example.com/track/2');
        completeLoad();

        expect(isAutoplayAllowed()).toBe(true);
    });

    it('is refused once a link to another origin starts loading', () => {
        renderPage();

        tapLink('https://example.org/');

        expect(isAutoplayAllowed()).toBe(false);
    });

    it('is refused after a request for another origin commits', () => {
        const view = renderPage();

        view.requestUrl('https://example.org/');
        completeLoad();

        expect(isAutoplayAllowed()).toBe(false);
    });
});
