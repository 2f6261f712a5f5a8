import type { PageEvent } from '../../types/page';
import { parseArticleMessage } from './parseArticleMessage';
import { parsePageMessage } from './parsePageMessage';

export type PostedEvent = Extract<PageEvent, { type: 'message' | 'article' }>;
export type MessageParser = ReturnType<typeof createMessageParser>;

/** Parses what the pages of one view post. An article can be large, so each `expectArticle` admits only one. */
export function createMessageParser() {
    let isArticleExpected = false;

    function expectArticle() {
        isArticleExpected = true;
    }

    function parseData(data: unknown): PostedEvent | null {
        const articleMessage = isArticleExpected ? parseArticleMessage(data) : null;
        if (articleMessage) {
            isArticleExpected = false;
            return articleMessage;
        }
        const message = parsePageMessage(data);
        return message && { type: 'message', message };
    }

    return { expectArticle, parseData };
}
