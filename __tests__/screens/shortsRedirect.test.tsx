import { act } from '@testing-library/react-native';
import { pressButtons, renderAppWithPage, submitAddress } from '../../test/userActions';
import {
    completeLoad,
    getCurrentUrl,
    getPendingUrl,
    pushState,
    redirectLoad,
    tapLink,
} from '../../test/webView/engine';

const HOME_URL = 'https://m.youtube.com/';
const SHORT_URL = 'https://m.youtube.com/shorts/abc_12-3?feature=share';
const WATCH_URL = 'https://m.youtube.com/watch?v=abc_12-3';

function renderYouTube() {
    return renderAppWithPage({ initialUrl: HOME_URL, settings: { shouldHideYouTubeShorts: true } });
}

describe.each([
    ['typed', submitAddress],
    ['linked', tapLink],
    ['reached by pushState', pushState],
])('a Short that is %s', (_, openUrl) => {
    it('opens as an ordinary video', async () => {
        await renderYouTube();

        openUrl(SHORT_URL);

        expect(getPendingUrl()).toBe(WATCH_URL);
    });

    it('is not where Back leads', async () => {
        await renderYouTube();
        openUrl(SHORT_URL);
        completeLoad();

        await pressButtons('Back');

        expect(getPendingUrl()).toBe(HOME_URL);
    });

    it('loads when YouTube redirects back to it', async () => {
        await renderYouTube();
        openUrl(SHORT_URL);

        redirectLoad(SHORT_URL);
        completeLoad();

        expect([getCurrentUrl(), getPendingUrl()]).toEqual([SHORT_URL, null]);
    });
});

it('blocks a Short whose limit is used up instead of redirecting it', async () => {
    const domainLimits = [{ domain: 'youtube.com', pathPrefix: '/shorts', dailyMinutes: 1 }];
    const app = await renderAppWithPage({ initialUrl: SHORT_URL, domainLimits });
    app.advanceClock(60_000);
    act(() => app.services.restrictions.leaveRestrictedSite());
    app.applySettings({ settings: { shouldHideYouTubeShorts: true } });

    submitAddress(SHORT_URL);

    expect(app.services.runtime.getState().restriction).toMatchObject({ kind: 'blocked', url: SHORT_URL });
});

it('redirects the open Short when the setting is turned on', async () => {
    const app = await renderAppWithPage({ initialUrl: SHORT_URL });

    app.applySettings({ settings: { shouldHideYouTubeShorts: true } });

    expect(getPendingUrl()).toBe(WATCH_URL);
});

it.each(['https://example.com/shorts/abc', 'https://m.youtube.com/@channel/shorts'])(
    'loads %s unchanged',
    async url => {
        await renderYouTube();

        tapLink(url);

        expect(getPendingUrl()).toBe(url);
    },
);
