import { z } from 'zod';
import { MAX_PAGE_MESSAGE_LENGTH, MAX_TITLE_LENGTH } from '../../constants/limits';
import type { PageMessage } from '../../types/pageScript';

const countSchema = z.int().nonnegative();

const pageMessageSchema: z.ZodType<PageMessage> = z.discriminatedUnion('type', [
    z.object({ type: z.literal('documentStart') }),
    z.object({ type: z.literal('title'), title: z.string().transform(title => title.slice(0, MAX_TITLE_LENGTH)) }),
    z.object({ type: z.literal('playback'), isAudible: z.boolean(), playedMs: z.number().nonnegative() }),
    z.object({ type: z.literal('fullscreen'), isFullscreen: z.boolean() }),
    z.object({ type: z.literal('findResult'), matchCount: countSchema, matchIndex: countSchema }),
]);

/** Returns null unless `data` is the JSON text of a valid message. Any page can post any data. */
export function parsePageMessage(data: unknown): PageMessage | null {
    if (typeof data !== 'string' || data.length > MAX_PAGE_MESSAGE_LENGTH) {
        return null;
    }
    try {
        return pageMessageSchema.parse(JSON.parse(data));
    } catch {
        return null;
    }
}
