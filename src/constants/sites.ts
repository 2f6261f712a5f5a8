// Facts about particular sites, from public source up to 2027-01. None was tried on a live site.
import type { HiddenElement } from '../types/pageScript';

export interface SiteSection {
    name: string;
    /** A pattern key. */
    pattern: string;
}

export interface KnownSite {
    name: string;
    domain: string;
    /** Offered as a one-tap suggestion. */
    isPopular?: boolean;
    /** Offered for a limit. */
    feedSections?: SiteSection[];
    /** Offered as always allowed. */
    allowableSections?: SiteSection[];
    /** The pattern key of the section that the site's root redirects to. */
    rootSection?: string;
    /** Matches the registrable domains that are counted as `domain`. */
    domainAliases?: RegExp;
    /** Pattern keys that are never restricted, because other sites' sign-ins pass through them. */
    signInPatterns?: string[];
}

export const YOUTUBE_DOMAIN = 'youtube.com';

export const KNOWN_SITES: KnownSite[] = [
    {
        name: 'YouTube',
        domain: YOUTUBE_DOMAIN,
        isPopular: true,
        feedSections: [{ name: 'Shorts', pattern: 'youtube.com/shorts' }],
        allowableSections: [{ name: 'Music', pattern: 'music.youtube.com' }],
        domainAliases: /^(youtube-nocookie\.com|youtu\.be)$/,
        signInPatterns: ['accounts.youtube.com'],
    },
    {
        name: 'Instagram',
        domain: 'instagram.com',
        isPopular: true,
        feedSections: [
            { name: 'Reels', pattern: 'instagram.com/reels' },
            { name: 'Explore', pattern: 'instagram.com/explore' },
        ],
        allowableSections: [{ name: 'messages', pattern: 'instagram.com/direct' }],
        domainAliases: /^instagr\.am$/,
        signInPatterns: ['instagram.com/accounts'],
    },
    {
        name: 'TikTok',
        domain: 'tiktok.com',
        isPopular: true,
        allowableSections: [{ name: 'inbox', pattern: 'tiktok.com/inbox' }],
    },
    {
        name: 'Reddit',
        domain: 'reddit.com',
        isPopular: true,
        feedSections: [{ name: 'Popular', pattern: 'reddit.com/r/popular' }],
        domainAliases: /^redd\.it$/,
    },
    {
        name: 'X',
        domain: 'x.com',
        isPopular: true,
        feedSections: [
            { name: 'Home', pattern: 'x.com/home' },
            { name: 'Explore', pattern: 'x.com/explore' },
        ],
        allowableSections: [{ name: 'messages', pattern: 'x.com/i/chat' }],
        rootSection: 'x.com/home',
        domainAliases: /^twitter\.com$/,
        signInPatterns: ['x.com/i/flow', 'x.com/i/oauth2'],
    },
    {
        name: 'Facebook',
        domain: 'facebook.com',
        isPopular: true,
        feedSections: [{ name: 'Reels', pattern: 'facebook.com/reel' }],
        allowableSections: [{ name: 'messages', pattern: 'facebook.com/messages' }],
        domainAliases: /^fb\.(com|watch)$/,
        signInPatterns: ['facebook.com/login', 'facebook.com/login.php', 'facebook.com/dialog'],
    },
    { name: 'Twitch', domain: 'twitch.tv', isPopular: true },
    { name: 'Netflix', domain: 'netflix.com', isPopular: true },
    {
        name: 'Pinterest',
        domain: 'pinterest.com',
        isPopular: true,
        domainAliases: /^pinterest\.(com?\.)?[a-z]{2}$/,
    },
    {
        name: 'LinkedIn',
        domain: 'linkedin.com',
        feedSections: [{ name: 'Feed', pattern: 'linkedin.com/feed' }],
        allowableSections: [{ name: 'messages', pattern: 'linkedin.com/messaging' }],
        rootSection: 'linkedin.com/feed',
        signInPatterns: ['linkedin.com/oauth'],
    },
    {
        name: 'Snapchat',
        domain: 'snapchat.com',
        feedSections: [{ name: 'Spotlight', pattern: 'snapchat.com/spotlight' }],
    },
    { name: 'Threads', domain: 'threads.com', domainAliases: /^threads\.net$/ },
];

export const POPULAR_SITES = KNOWN_SITES.filter(site => site.isPopular);
export const SIGN_IN_PATTERNS = KNOWN_SITES.flatMap(site => site.signInPatterns ?? []);

// A feed's container is hidden, because hiding only its items makes the page load more without end.
export const YOUTUBE_RECOMMENDATIONS: HiddenElement[] = [
    {
        selector: '[tab-identifier="FEwhat_to_watch"]',
        notice: 'Awhile is hiding recommendations. Search, or open your subscriptions.',
    },
    { selector: 'ytm-item-section-renderer[section-identifier="related-items"]', notice: null },
];

export const YOUTUBE_SHORTS: HiddenElement[] = [
    'ytm-pivot-bar-item-renderer:has(.pivot-shorts)',
    'ytm-reel-shelf-renderer',
    'ytm-rich-section-renderer:has(ytm-shorts-lockup-view-model)',
    'grid-shelf-view-model:has(ytm-shorts-lockup-view-model)',
    'ytm-video-with-context-renderer:has([data-style="SHORTS"])',
].map(selector => ({ selector, notice: null }));
