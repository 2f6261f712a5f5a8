export const EMPTY = { time: '2027-01-08T19:41:00Z' };
export const SAMPLE = { ...EMPTY, hasSampleData: true };

export const ARTICLE_URL = 'https://fieldnotes.example/';
export const LONG_DOMAIN = 'the-longest-site-name-that-anyone-has-ever-visited.example.org';
export const MINUTE_MS = 60_000;
