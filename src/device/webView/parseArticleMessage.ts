import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { MAX_ARTICLE_MESSAGE_LENGTH } from '../../constants/reader';
import type { ArticleMessage } from '../../types/reader';

const metadataSchema = z.string().transform(text => text.trim().slice(0, MAX_TITLE_LENGTH));

const articleMessageSchema: z.ZodType<ArticleMessage> = z.object({
    type: z.literal('article'),
    article: z
        .object({
            title: metadataSchema,
            siteName: metadataSchema,
            byline: metadataSchema,
            language: metadataSchema,
            direction: z.enum(['ltr', 'rtl']),
            html: z.string(),
            wordCount: z.int().nonnegative().max(MAX_ARTICLE_MESSAGE_LENGTH),
        })
        .nullable(),
});

/** Returns null unless `data` is the JSON text of a valid article message. Any page can post any data. */
export function parseArticleMessage(data: unknown): ArticleMessage | null {
    if (typeof data !== 'string' || data.length > MAX_ARTICLE_MESSAGE_LENGTH) {
        return null;
    }
    try {
        return articleMessageSchema.parse(JSON.parse(data));
    } catch {
        return null;
    }
}
