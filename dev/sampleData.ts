import { TOTALS_RETENTION_DAYS } from '../src/constants/limits';
import { DEFAULT_SCROLL_THRESHOLD } from '../src/constants/presets';
import { MINUTE_MS } from '../src/constants/time';
import { bookmarksEntry, tabsEntry, visitedPagesEntry } from '../src/storage/browserEntries';
import { FORMAT_VERSION_KEY } from '../src/storage/keys';
import { FORMAT_VERSION } from '../src/storage/migrations';
import { DEFAULT_PREFERENCES, PREFERENCE_ENTRIES } from '../src/storage/settingsEntries';
import { createSiteIconEntry } from '../src/storage/siteIconEntries';
import { getDay } from '../src/tracking/usageState';
import { domainLimitSchema, type DomainLimit, type ListedPattern } from '../src/types/rules';
import { addDaysToDate, getDayOfDate, getLocalDay, listDates } from '../src/utils/dates';
import { getPatternKey } from '../src/utils/sitePattern';
import iconDataUrlsByHost from './sampleIcons.json';
import { simulateSampleDay } from './sampleUsage';
import { createSeededRandom } from './seededRandom';
import { encodeDay, encodeEntry, type StoreEntry } from './storeEntries';

const SEED = 127;
const LIMIT_AGE_DAYS = 75;
const INITIAL_LEISURE_FACTOR = 2.1;

const WORK_HOURS = { ...PREFERENCE_ENTRIES.workHours.defaultValue, enabled: true };
const DISTRACTING_DOMAINS = ['youtube.com', 'reddit.com', 'instagram.com', 'x.com', 'feed.example'];
const LIMITS = [
    { domain: 'reddit.com', dailyMinutes: 25, enabled: true },
    { domain: 'youtube.com', dailyMinutes: 45, enabled: true },
    { domain: 'instagram.com', dailyMinutes: 20, enabled: true },
    { domain: 'fieldnotes.example', dailyMinutes: 30, enabled: true },
    { domain: 'x.com', dailyMinutes: 15, enabled: false },
    { domain: 'youtube.com', pathPrefix: '/shorts', dailyMinutes: 10, enabled: true },
];
const AGGREGATE_LIMIT = { ...DEFAULT_PREFERENCES.aggregateLimit, enabled: true, dailyMinutes: 90, weekendMinutes: 120 };
const ALLOWED_SECTION = { domain: 'instagram.com', pathPrefix: '/direct' };
const PAGES = [
    { url: 'https://fieldnotes.example/', name: 'Field Notes', title: 'Nine days on the high route' },
    { url: 'https://en.wikipedia.org/wiki/Attention_economy', name: 'Wikipedia', title: 'Attention economy' },
    { url: 'https://github.com/', name: 'GitHub', title: 'GitHub' },
    { url: 'https://www.bbc.com/weather', name: 'BBC', title: 'BBC Weather' },
];
const VISITS = [
    { ageMinutes: 9, url: 'https://fieldnotes.example/', title: 'Nine days on the high route' },
    { ageMinutes: 21, url: 'https://en.wikipedia.org/wiki/Haute_Route', title: 'Haute Route' },
    { ageMinutes: 216, url: 'https://github.com/pulls', title: 'Pull requests' },
    { ageMinutes: 391, url: 'https://m.youtube.com/watch?v=lecture7', title: 'Linear algebra, lecture 7' },
    { ageMinutes: 1317, url: 'https://www.bbc.com/weather', title: 'Weather for the weekend' },
    { ageMinutes: 1363, url: 'https://www.reddit.com/r/books/', title: 'What are you reading this week?' },
    { ageMinutes: 1870, url: 'https://en.wikipedia.org/wiki/Attention_economy', title: 'Attention economy' },
];

/** buildSampleIcons.mjs draws the icons. */
function encodeIcons(savedAt: number): StoreEntry[] {
    return Object.entries(iconDataUrlsByHost).map(([host, dataUrl]) =>
        encodeEntry(createSiteIconEntry(host), { dataUrl, savedAt }),
    );
}

function encodeUsage(now: number, timeZone: string, distractingDomains: ListedPattern[]): StoreEntry[] {
    const today = getLocalDay(now, timeZone).date;
    const limitsDate = addDaysToDate(today, -LIMIT_AGE_DAYS);
    const createdAt = new Date(getDayOfDate(limitsDate, timeZone).start).toISOString();
    const limits = LIMITS.map((limit): DomainLimit => {
        return domainLimitSchema.parse({ ...limit, id: getPatternKey(limit), createdAt });
    });
    const allowlist = [{ ...ALLOWED_SECTION, addedAt: createdAt }];
    const rules = { domainLimits: limits, aggregateLimit: AGGREGATE_LIMIT, allowlist };
    const getRandom = createSeededRandom(SEED);
    const dayEntries = listDates(today, TOTALS_RETENTION_DAYS).flatMap((date, index) => {
        const policy = simulateSampleDay({
            day: getDayOfDate(date, timeZone),
            now,
            leisureFactor: INITIAL_LEISURE_FACTOR - ((INITIAL_LEISURE_FACTOR - 0.9) * index) / TOTALS_RETENTION_DAYS,
            preferences: {
                ...DEFAULT_PREFERENCES,
                workHours: WORK_HOURS,
                distractingDomains,
                ...(date >= limitsDate && rules),
            },
            getRandom,
        });
        return encodeDay(getDay(policy.usage, date), policy, today);
    });
    return [
        encodeEntry(PREFERENCE_ENTRIES.domainLimits, limits),
        encodeEntry(PREFERENCE_ENTRIES.aggregateLimit, AGGREGATE_LIMIT),
        encodeEntry(PREFERENCE_ENTRIES.allowlist, allowlist),
        ...dayEntries,
    ];
}

/** The stored data of someone who has used the app for six months up to `now`, and uses it less and less. */
export function createSampleEntries(now: number, timeZone: string): Record<string, string> {
    const timestamp = new Date(now).toISOString();
    const visitedPages = VISITS.map(({ ageMinutes, ...page }) => ({
        ...page,
        visitedAt: now - ageMinutes * MINUTE_MS,
    }));
    const bookmarks = PAGES.map(({ url, name }) => ({ url, title: name }));
    const distractingDomains = DISTRACTING_DOMAINS.map(domain => ({ domain, pathPrefix: null, addedAt: timestamp }));
    const tabs = [...PAGES.slice(0, 3), { url: '', title: '' }].map(({ url, title }, index) => {
        return { url, title, id: `sample${index}`, createdAt: timestamp, lastActiveAt: timestamp, isActive: !url };
    });
    return Object.fromEntries([
        [FORMAT_VERSION_KEY, String(FORMAT_VERSION)],
        encodeEntry(PREFERENCE_ENTRIES.settings, {
            ...PREFERENCE_ENTRIES.settings.defaultValue,
            isWelcomeCompleted: true,
            scrollThresholdScreenCount: DEFAULT_SCROLL_THRESHOLD,
            isScrollStopOfferAnswered: true,
        }),
        encodeEntry(PREFERENCE_ENTRIES.workHours, WORK_HOURS),
        encodeEntry(PREFERENCE_ENTRIES.distractingDomains, distractingDomains),
        encodeEntry(bookmarksEntry, bookmarks),
        encodeEntry(visitedPagesEntry, visitedPages),
        encodeEntry(tabsEntry, tabs),
        ...encodeIcons(now),
        ...encodeUsage(now, timeZone, distractingDomains),
    ]);
}
