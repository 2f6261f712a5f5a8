import { createArticle } from './articles';
import { pressButtons, renderAppWithPage } from './userActions';
import { postArticle } from './webView/reader';

/** Like `renderAppWithPage`, with a six-minute article in reader view. */
export async function renderReader(options = {}) {
    const app = await renderAppWithPage(options);
    await pressButtons('Menu', 'Reader view');
    postArticle(createArticle({ wordCount: 1380 }));
    return app;
}
