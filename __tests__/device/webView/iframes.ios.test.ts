// On Android, PageWebViewClient.kt decides about iframes without asking JavaScript.
import { navigateIframe } from '../../../test/webView/engine';
import { renderLoadedPageView } from '../../../test/webView/renderPageView';

describe('an iframe', () => {
    it.each([
        'https://example.net/player',
        'http://example.net/',
        'about:srcdoc',
        'data:text/html,hello',
        'blob:https://example.com/4f2a',
    ])('loads %s without an event', url => {
        const view = renderLoadedPageView();

        const isAllowed = navigateIframe(url);

        expect(isAllowed).toBe(true);
        expect(view.events).toEqual([]);
    });

    it('loads an https URL without asking the app', () => {
        const view = renderLoadedPageView();

        navigateIframe('https://example.net/player');

        expect(view.shouldAllowNavigation).not.toHaveBeenCalled();
    });

    it('is refused an app scheme without asking the app', () => {
        const view = renderLoadedPageView();

        const isAllowed = navigateIframe('someapp://open');

        expect(isAllowed).toBe(false);
        expect(view.shouldAllowNavigation).not.toHaveBeenCalled();
    });
});
