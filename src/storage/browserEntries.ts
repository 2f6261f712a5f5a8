import { z } from 'zod';
import type { Bookmark, StoredTab, VisitedPage } from '../types/browser';
import { getHost } from '../utils/url';
import { createListEntry } from './entry';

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

const pageSchema = z.object({ url: z.string(), title: z.string() });

export const bookmarksEntry = createListEntry<Bookmark>('bookmarks', pageSchema);
export const visitedPagesEntry = createListEntry<VisitedPage>('visitedPages', pageSchema);
