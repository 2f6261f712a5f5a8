import type { Article } from '../src/types/reader';

export function createArticle(fields: Partial<Article> = {}): Article {
    return {
        title: 'Nine days on the high route',
        siteName: 'Field Notes',
        byline: 'Ada Moreno',
        language: 'en',
        direction: 'ltr',
        html: '<p>The trail leaves the last village before dawn.</p>',
        wordCount: 8,
        ...fields,
    };
}
