import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { MAX_ARTICLE_MESSAGE_LENGTH } from '../../constants/reader';
import type { ArticleMessage } from '../../types/reader';
import { parsePostedJson } from './parsePostedJson';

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

export function parseArticleMessage(data: unknown): ArticleMessage | null {
    return parsePostedJson(data, articleMessageSchema, MAX_ARTICLE_MESSAGE_LENGTH);
}
