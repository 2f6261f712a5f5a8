import type { ZodType } from 'zod';

/** Returns null unless `data` is JSON text of at most `maxLength` that matches `schema`. Any page can post any data. */
export function parsePostedJson<Message>(data: unknown, schema: ZodType<Message>, maxLength: number): Message | null {
    if (typeof data !== 'string' || data.length > maxLength) {
        return null;
    }
    try {
        return schema.parse(JSON.parse(data));
    } catch {
        return null;
    }
}
