import { listRenderedComponents } from '../../test/renderRecorder';
import { expandTimer, scrollDown } from '../../test/pageInput';
import { renderAppWithPage } from '../../test/userActions';
import { commitLoad, completeLoad, postPageMessage, setLoadProgress, tapLink } from '../../test/webView/engine';

const LIMITS = { sessionLimit: { minutes: 2 }, domainLimits: [{ domain: 'example.com', dailyMinutes: 8 }] };

function followLink(url) {
    tapLink(url);
    setLoadProgress(0.3);
    commitLoad();
    setLoadProgress(0.7);
    completeLoad({ title: 'Next' });
}

describe('a tick', () => {
    it('renders only the digits when no other figure changes', async () => {
        const app = await renderAppWithPage();
        app.advanceClock(2000);

        const names = await listRenderedComponents(() => app.advanceClock(1000));

        expect(names).toEqual(['TimerValue']);
    });

    it('renders at most 10 components when the digits, minutes, ring and bar all change', async () => {
        const app = await renderAppWithPage(LIMITS);
        app.advanceClock(59_000);

        const names = await listRenderedComponents(() => app.advanceClock(1000));

        expect(names.length).toBeLessThanOrEqual(10);
    });

    it('renders at most 10 components in the expanded timer', async () => {
        const app = await renderAppWithPage(LIMITS);
        expandTimer();
        app.advanceClock(10_000);

        const names = await listRenderedComponents(() => app.advanceClock(1000));

        expect(names.length).toBeLessThanOrEqual(10);
    });
});

describe('a navigation', () => {
    it.each(['https://example.com/next', 'https://example.org/'])('to %s renders at most 120 components', async url => {
        const app = await renderAppWithPage(LIMITS);
        app.advanceClock(10_000);

        const names = await listRenderedComponents(() => followLink(url));

        expect(names.length).toBeLessThanOrEqual(120);
    });

    it('that expands the toolbar renders at most 120 components', async () => {
        await renderAppWithPage(LIMITS);
        scrollDown();

        const names = await listRenderedComponents(() => followLink('https://example.org/'));

        expect(names.length).toBeLessThanOrEqual(120);
    });
});

describe('a page message', () => {
    it('about more scrolling renders nothing while the timer is compact', async () => {
        await renderAppWithPage(LIMITS);
        scrollDown();

        expect(await listRenderedComponents(() => scrollDown())).toEqual([]);
    });

    it('about more scrolling renders only the count in the expanded timer, and its label', async () => {
        await renderAppWithPage(LIMITS);
        expandTimer();
        scrollDown();

        expect(await listRenderedComponents(() => scrollDown())).toEqual(['TimerButton', 'View', 'TimerValue']);
    });

    it('about a new title renders nothing', async () => {
        await renderAppWithPage(LIMITS);

        expect(await listRenderedComponents(() => postPageMessage({ type: 'title', title: '(1) Example' }))).toEqual(
            [],
        );
    });
});
