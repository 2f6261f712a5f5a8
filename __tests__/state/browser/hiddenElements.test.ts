import { startBrowsing } from '../../../test/serviceDriver';

const BOTH_SETTINGS = { settings: { shouldHideYouTubeRecommendations: true, shouldHideYouTubeShorts: true } };

const listSelectors = app => app.getTab().pageConfig.hiddenElements.map(({ selector }) => selector);

describe('the hidden elements of YouTube', () => {
    it('are none by default', async () => {
        expect(listSelectors(await startBrowsing('m.youtube.com', 0))).toEqual([]);
    });

    it('are the home feed and the related videos with "Hide recommendations"', async () => {
        const app = await startBrowsing('m.youtube.com', 0, { settings: { shouldHideYouTubeRecommendations: true } });

        expect(listSelectors(app)).toEqual([
            '[tab-identifier="FEwhat_to_watch"]',
            'ytm-item-section-renderer[section-identifier="related-items"]',
        ]);
    });

    it('are the Shorts tab, shelves and results with "No Shorts feed"', async () => {
        const app = await startBrowsing('m.youtube.com', 0, { settings: { shouldHideYouTubeShorts: true } });

        expect(listSelectors(app)).toEqual([
            'ytm-pivot-bar-item-renderer:has(.pivot-shorts)',
            'ytm-reel-shelf-renderer',
            'ytm-rich-section-renderer:has(ytm-shorts-lockup-view-model)',
            'grid-shelf-view-model:has(ytm-shorts-lockup-view-model)',
            'ytm-video-with-context-renderer:has([data-style="SHORTS"])',
        ]);
    });

    it('are set before the page commits', async () => {
        const app = await startBrowsing('example.com', 0, BOTH_SETTINGS);

        app.services.browser.submitAddress('m.youtube.com');

        expect(listSelectors(app)).toHaveLength(7);
    });

    it('are removed when the tab moves to another site', async () => {
        const app = await startBrowsing('m.youtube.com', 0, BOTH_SETTINGS);

        app.loadPage('example.com');

        expect(listSelectors(app)).toEqual([]);
    });
});
