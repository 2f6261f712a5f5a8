import type { Article } from '../../src/types/reader';
import { getView } from './engine';
import type { FakeWebView } from './FakeWebView';
import { findReaderView, flushOperations } from './nativeComponent';

/** Posts the answer of the article script from the page's main frame, whether or not the app has asked. */
export function postArticle(article: Article | null): void {
    const view = getView();
    view.emitMessage(JSON.stringify({ type: 'article', article }), view.currentEntry.url);
}

export function getReaderView(): FakeWebView {
    flushOperations();
    const view = findReaderView();
    if (!view) {
        throw new Error('No fake web view has an HTML source');
    }
    return view;
}

export function getReaderHtml(): string {
    return getReaderView().props.newSource.html;
}

/** Returns whether the reader view itself was allowed to load `url`. */
export function tapReaderLink(url: string): boolean {
    const view = getReaderView();
    const { loadCount } = view;
    view.startNavigation({ url, type: 'click' });
    return view.loadCount > loadCount;
}
