import { startBrowsing } from '../../../test/serviceDriver';

const SECTION_LIMIT = { domainLimits: [{ domain: 'example.com', pathPrefix: '/feed', dailyMinutes: 1 }] };

/** The tab has gone from example.com/inbox to example.com/feed, whose quota has 1 s left. */
async function startBeforeBlock() {
    const app = await startBrowsing('example.com/inbox', 0, SECTION_LIMIT);
    app.loadPage('example.com/feed');
    app.advanceClock(59_000);
    return app;
}

describe('a section that is blocked while a navigation on its host is pending', () => {
    it('is uncovered when a submitted address commits', async () => {
        const app = await startBeforeBlock();
        app.services.browser.submitAddress('example.com/help');
        app.advanceClock(1000);

        app.completeLoad();

        expect(app.getRestriction()).toBeNull();
    });

    it('is uncovered when the redirect of a submitted address commits', async () => {
        const app = await startBeforeBlock();
        app.services.browser.submitAddress('example.com/help');
        app.advanceClock(1000);

        app.followLink('https://example.com/help/index');

        expect(app.getRestriction()).toBeNull();
    });

    it('is uncovered when Back commits', async () => {
        const app = await startBeforeBlock();
        app.services.browser.goBack();
        app.advanceClock(1000);

        app.completeLoad();

        expect(app.getRestriction()).toBeNull();
    });
});

it('keeps Blocked when the page under it navigates out of the blocked section', async () => {
    const app = await startBeforeBlock();
    app.advanceClock(1000);

    app.followLink('https://example.com/help');

    expect(app.getRestriction()).toEqual({ kind: 'blockEnded', pattern: 'example.com/feed' });
});
