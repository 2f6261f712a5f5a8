import { z } from 'zod';
import { MAX_PAGE_MESSAGE_LENGTH } from '../constants/limits';
import { createNullableEntry } from './entry';

const KEY_PREFIX = 'siteIcon:';

const siteIconSchema = z.object({
    // Any other URL would make the app send a request.
    dataUrl: z.string().startsWith('data:image/png;base64,').max(MAX_PAGE_MESSAGE_LENGTH),
    /** Epoch milliseconds. */
    savedAt: z.number(),
});

export type StoredSiteIcon = z.infer<typeof siteIconSchema>;

export function getSiteIconKey(host: string): string {
    return KEY_PREFIX + host;
}

export function createSiteIconEntry(host: string) {
    return createNullableEntry(getSiteIconKey(host), siteIconSchema);
}

/** The host of each icon key among `keys`. */
export function listIconHosts(keys: string[]): string[] {
    return keys.filter(key => key.startsWith(KEY_PREFIX)).map(key => key.slice(KEY_PREFIX.length));
}
