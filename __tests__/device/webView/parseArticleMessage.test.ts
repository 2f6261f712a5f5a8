import { parseArticleMessage } from '../../../src/device/webView/parseArticleMessage';
import { createArticle } from '../../../test/articles';

function serializeArticle(fields = {}) {
    return JSON.stringify({ type: 'article', article: createArticle(fields) });
}

describe('parseArticleMessage', () => {
    it('accepts an article', () => {
        expect(parseArticleMessage(serializeArticle())).toEqual({ type: 'article', article: createArticle() });
    });

    it('accepts a message without an article', () => {
        expect(parseArticleMessage('{"type":"article","article":null}')).toEqual({ type: 'article', article: null });
    });

    it('accepts an article just under 2 MB', () => {
        expect(parseArticleMessage(serializeArticle({ html: 'a'.repeat(1_999_000) }))).not.toBeNull();
    });

    it.each(['title', 'siteName', 'byline', 'language'])('truncates %s to 300 characters', fieldName => {
        const message = parseArticleMessage(serializeArticle({ [fieldName]: 'a'.repeat(301) }));

        expect(message.article[fieldName]).toHaveLength(300);
    });

    it.each([
        ['undefined', undefined],
        ['invalid JSON', '{'],
        ['another message type', '{"type":"title","title":"Inbox"}'],
        ['a missing article', '{"type":"article"}'],
        ['a non-string html', serializeArticle({ html: ['<p>'] })],
        ['an unknown direction', serializeArticle({ direction: '"><script>' })],
        ['a negative wordCount', serializeArticle({ wordCount: -1 })],
        ['an impossible wordCount', serializeArticle({ wordCount: 1e12 })],
        ['a message over 2 MB', serializeArticle({ html: 'a'.repeat(2_000_000) })],
    ])('rejects %s', (_name, data) => {
        expect(parseArticleMessage(data)).toBeNull();
    });
});
