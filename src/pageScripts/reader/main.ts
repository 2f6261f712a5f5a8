import { MAX_ARTICLE_MESSAGE_LENGTH } from '../../constants/reader';
import type { Article, ArticleMessage } from '../../types/reader';
import { extractArticle } from './extractArticle';

export function postArticle(): void {
    const data = serializeMessage(extractArticle());
    window.ReactNativeWebView?.postMessage(data.length > MAX_ARTICLE_MESSAGE_LENGTH ? serializeMessage(null) : data);
}

function serializeMessage(article: Article | null): string {
    return JSON.stringify({ type: 'article', article } satisfies ArticleMessage);
}
