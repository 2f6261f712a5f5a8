import { startBrowsing } from '../../../test/serviceDriver';

it('keeps one visit for a page that changes only its fragment', async () => {
    const app = await startBrowsing('example.com', 0);

    app.commitPage('https://example.com/#part-2');

    expect(app.services.visitedPages.store.getValue()).toEqual([{ url: 'https://example.com/#part-2', title: '' }]);
});
