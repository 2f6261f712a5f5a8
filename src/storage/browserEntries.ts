import { z } from 'zod';
import type { Bookmark, StoredTab, VisitedPage } from '../types/browser';
import type { StoredTabHistory } from '../types/tabHistory';
import { getHost } from '../utils/url';
import { createListEntry } from './entry';

/** Keeps the visited pages, and the histories of all tabs, under 1 MB each. */
export const MAX_HISTORY_URL_LENGTH = 1024;

export const tabsEntry = createListEntry<StoredTab>(
    'tabs',
    z.object({
        id: z.string(),
        url: z.string().refine(url => url === '' || getHost(url) !== null),
        title: z.string(),
        createdAt: z.string(),
        lastActiveAt: z.string(),
        isActive: z.boolean(),
    }),
);

export const tabHistoriesEntry = createListEntry<StoredTabHistory>(
    'tabHistories',
    z.object({
        tabId: z.string(),
        urls: z.array(z.string().refine(url => getHost(url) !== null)),
        index: z.int().min(-1),
    }),
);

const MAX_EPOCH_TIME = Date.UTC(9999, 0);
const pageSchema = z.object({ url: z.string(), title: z.string() });

export const bookmarksEntry = createListEntry<Bookmark>('bookmarks', pageSchema);
export const visitedPagesEntry = createListEntry<VisitedPage>(
    'visitedPages',
    pageSchema.extend({ visitedAt: z.number().min(0).max(MAX_EPOCH_TIME).optional() }),
);
