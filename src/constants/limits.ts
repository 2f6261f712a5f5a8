import { HOUR_MS, SECOND_MS } from './time';

export const MAX_TAB_COUNT = 10;
export const MAX_MOUNTED_TAB_COUNT = 4;
/** Applies separately to domain limits, distracting domains, the allowlist, bookmarks and visited pages. */
export const MAX_LIST_LENGTH = 500;
export const MAX_DOMAIN_LENGTH = 253;
export const MAX_PATH_PREFIX_LENGTH = 200;
export const MAX_ADDRESS_LENGTH = 8192;
export const MAX_TITLE_LENGTH = 300;
export const MAX_PAGE_MESSAGE_LENGTH = 16_384;

export const MAX_DAILY_MINUTES = 720;
export const MAX_SESSION_MINUTES = 240;
export const MAX_REPEAT_MINUTES = 30;
/** How long one stretch of background playback is counted. */
export const MAX_BACKGROUND_MS = HOUR_MS;
/** The longest time that is counted without an event, or without a report while audio plays. */
export const MAX_EVENT_GAP_MS = 15 * SECOND_MS;

/** Both periods include today. */
export const TOTALS_RETENTION_DAYS = 183;
export const SEGMENTS_RETENTION_DAYS = 14;
