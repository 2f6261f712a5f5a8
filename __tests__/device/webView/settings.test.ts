import { screen } from '@testing-library/react-native';
import { ActivityIndicator, Platform } from 'react-native';
import { createPageScript } from '../../../src/device/webView/pageScript';
import {
    completeLoad,
    getLoadCount,
    getNativeProps,
    getPageConfig,
    getPendingUrl,
    postPageMessage,
    tapLink,
} from '../../../test/webView/engine';
import { getNativeConfig } from '../../../test/webView/windows';
import { renderLoadedPageView, renderPageView } from '../../../test/webView/renderPageView';

const GRAYSCALE_CONFIG = { isGrayscale: true, isMediaSuspended: false, isBackgroundPlayEnabled: false };

describe('the native view', () => {
    it.each(
        Platform.select({
            android: [
                ['allowsFullscreenVideo', true],
                ['applicationNameForUserAgent', expect.stringMatching(/^Awhile\/[\d.]+$/)],
                ['hasOnOpenWindowEvent', true],
                ['mixedContentMode', 'compatibility'],
                ['thirdPartyCookiesEnabled', false],
            ],
            ios: [
                ['allowsBackForwardNavigationGestures', true],
                ['allowsInlineMediaPlayback', true],
                ['allowsLinkPreview', false],
                ['allowsPictureInPictureMediaPlayback', false],
                ['applicationNameForUserAgent', expect.stringMatching(/^Version\/\S+ Safari\/604\.1$/)],
                ['autoManageStatusBarEnabled', false],
                ['dataDetectorTypes', ['none']],
                ['hasOnFileDownload', true],
                ['hasOnOpenWindowEvent', true],
                ['pullToRefreshEnabled', true],
            ],
        }),
    )('has %s set to %p', (name, expectedValue) => {
        renderPageView();

        expect(getNativeProps()[name]).toEqual(expectedValue);
    });

    it('changes its autoplay setting after playback on Android only', () => {
        renderLoadedPageView({ initialConfig: { ...GRAYSCALE_CONFIG, isBackgroundPlayEnabled: true } });

        postPageMessage({ type: 'playback', isAudible: true, playedMs: 0 });

        expect(getNativeProps().mediaPlaybackRequiresUserAction).toBe(Platform.select({ android: false, ios: true }));
    });

    it("is not covered by the library's spinner during a reload", () => {
        const view = renderLoadedPageView();

        view.callHandle(handle => handle.reloadPage());

        expect(screen.UNSAFE_queryByType(ActivityIndicator)).toBeNull();
    });
});

describe('initialConfig', () => {
    it('is injected into all frames at document start and at document end', () => {
        renderPageView({ initialConfig: GRAYSCALE_CONFIG });

        expect(getNativeProps()).toMatchObject({
            injectedJavaScriptBeforeContentLoaded: createPageScript(GRAYSCALE_CONFIG),
            injectedJavaScriptBeforeContentLoadedForMainFrameOnly: false,
            injectedJavaScript: createPageScript(GRAYSCALE_CONFIG),
            injectedJavaScriptForMainFrameOnly: false,
        });
    });

    it('changes without a reload', () => {
        const view = renderLoadedPageView();

        view.setProps({ initialConfig: GRAYSCALE_CONFIG });

        expect(getLoadCount()).toBe(1);
    });

    it('applies to the next document after a change', () => {
        const view = renderLoadedPageView();
        view.setProps({ initialConfig: GRAYSCALE_CONFIG });

        tapLink('https://example.com/about');
        completeLoad();

        expect(getPageConfig()).toEqual(GRAYSCALE_CONFIG);
    });
});

describe('shouldKeepVisible', () => {
    it.each([
        { shouldKeepVisible: true, isBackgroundPlayEnabled: true, expected: true },
        { shouldKeepVisible: false, isBackgroundPlayEnabled: true, expected: false },
        { shouldKeepVisible: true, isBackgroundPlayEnabled: false, expected: false },
    ])(
        '$shouldKeepVisible reaches native code as $expected with background play $isBackgroundPlayEnabled',
        ({ shouldKeepVisible, isBackgroundPlayEnabled, expected }) => {
            const view = renderLoadedPageView();

            view.setProps({ shouldKeepVisible, initialConfig: { ...GRAYSCALE_CONFIG, isBackgroundPlayEnabled } });

            expect(getNativeConfig()?.shouldKeepVisible).toBe(expected);
        },
    );
});

describe('isDesktopSite', () => {
    it('sets a desktop user agent', () => {
        renderPageView({ isDesktopSite: true });

        expect(getNativeProps().userAgent).toContain(Platform.select({ android: 'Linux x86_64', ios: 'Macintosh' }));
    });

    it("restores the engine's user agent when it is cleared", () => {
        const view = renderPageView({ isDesktopSite: true });

        view.setProps({ isDesktopSite: false });

        expect(getNativeProps().userAgent).toBeUndefined();
    });

    it('reloads the current page, not the last request, when it changes', () => {
        const view = renderLoadedPageView();
        tapLink('https://example.com/about');
        completeLoad();

        view.setProps({ isDesktopSite: true });

        expect(getPendingUrl()).toBe('https://example.com/about');
    });

    it('does not cancel a request that changes with it', () => {
        const view = renderLoadedPageView();

        view.setProps({ isDesktopSite: true, request: { url: 'https://example.org/', id: 2 } });

        expect(getPendingUrl()).toBe('https://example.org/');
    });
});
