import type { Article } from '../src/types/reader';
import { mergeKnownFields } from './knownFields';

export function createArticle(fields: Partial<Article> = {}): Article {
    const defaults = {
        title: 'Nine days on the high route',
        siteName: 'Field Notes',
        byline: 'Ada Moreno',
        language: 'en',
        direction: 'ltr',
        html: '<p>The trail leaves the last village before dawn.</p>',
        wordCount: 8,
    };
    return mergeKnownFields('the article', defaults, fields);
}
