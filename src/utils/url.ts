import punycode from 'punycode/punycode.js';
import { URL } from 'react-native-url-polyfill';
import { parse as parseHostname } from 'tldts';
import { SEARCH_ENGINES } from '../constants/searchEngines';
import type { SearchEngine } from '../types/settings';
import { memoizeByKey } from './memoize';

const HTTP_PREFIX = /^https?:\/\//i;
const LOCAL_HOST = /(^|\.)localhost$|\.(local|lan|internal)$/;
const RESERVED_HOST = /\.(example|test)$/;
// Matched against the typed text, because the URL parser also reads "2.5" as an IP address.
const TYPED_IP_ADDRESS = /^(\d{1,3}(\.\d{1,3}){3}|\[[\da-f:.]+\])([:/?#]|$)/i;
const TYPED_USERINFO = /^[^/?#]*@/;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const LONE_SURROGATES = /[\ud800-\udfff]/gu;
// Each tracker update needs the host of every mounted tab several times, and the URL parser is slow.
const MAX_CACHED_HOST_COUNT = 100;
const MAX_PARSED_LENGTH = 8192;
const RAW_PATH = /^https?:[/\\]*[^/\\?#]*([^?#]*)/i;
// Matches a path that the URL parser may change: a possible dot segment, or a character that it rewrites.
const UNNORMALIZED_PATH = /\/(\.|%2e)|[^\w/.~%!$&'()*+,;=:@-]/i;

/** Trims `text` and removes the zero-width and direction marks that pasting brings along. */
export function trimInput(text: string): string {
    return text.replace(INVISIBLE_CHARACTERS, '').trim();
}

/** Returns null unless `text` is an http(s) URL with a host. The hostname is in punycode. */
export function parseHttpUrl(text: string): URL | null {
    if (!HTTP_PREFIX.test(text)) {
        return null;
    }
    try {
        const url = new URL(text);
        const hostname = punycode.toASCII(url.hostname.normalize('NFKC').toLowerCase());
        // The setter ignores or truncates a hostname in which normalization produced a delimiter.
        url.hostname = hostname;
        return url.hostname === hostname ? url : null;
    } catch {
        return null;
    }
}

function parseHost(url: string): string | null {
    const hostname = parseHttpUrl(url)?.hostname;
    return hostname?.replace(/\.+$/, '').replace(/^(www\.)+(?=.+\.)/, '') || null;
}

/** The normalized host under which time on `url` is counted, or null if `url` is not http(s). */
export const getHost = memoizeByKey(parseHost, MAX_CACHED_HOST_COUNT);

/** The normalized form of `text`, or null unless it is an http(s) URL with a host that time can be counted under. */
export function getLoadableUrl(text: string): string | null {
    const url = parseHttpUrl(text)?.href;
    return url && getHost(url) ? url : null;
}

/** The path in the first 8,192 characters of an http(s) `url`, with dot segments resolved; "/" for any other URL. */
export function getPath(url: string): string {
    const path = RAW_PATH.exec(url.slice(0, MAX_PARSED_LENGTH))?.[1] || '/';
    return UNNORMALIZED_PATH.test(path) ? new URL(`http://h${path}`).pathname : path;
}

/** `domain` as lists and reports show it: xn--bcher-kva.de reads bücher.de. Invalid punycode is returned unchanged. */
export function getUnicodeDomain(domain: string): string {
    try {
        return punycode.toUnicode(domain);
    } catch {
        return domain;
    }
}

export function removeFragment(url: string): string {
    return url.replace(/#.*/, '');
}

/** `url` as people write it: without its scheme, www. or a final slash. */
export function abbreviateUrl(url: string): string {
    return url.replace(/^(https?:\/\/)?(www\.)?/, '').replace(/\/$/, '');
}

/** The lowercase scheme without its colon, or an empty string. */
export function getScheme(url: string): string {
    return /^([a-z][a-z\d+.-]*):/i.exec(url)?.[1]?.toLowerCase() ?? '';
}

export function isSearchPageUrl(text: string): boolean {
    const host = getHost(text);
    const engine = Object.values(SEARCH_ENGINES).find(({ domain }) => domain === host);
    const url = engine && parseHttpUrl(text);
    if (!url) {
        return false;
    }
    return url.pathname === parseHttpUrl(engine.queryUrl)?.pathname && url.searchParams.has('q');
}

/** The web page that an Android intent: link offers when its app is missing. */
export function getIntentFallbackUrl(intentUrl: string): string | null {
    const encodedUrl = /^intent:.*;S\.browser_fallback_url=([^;]+)/i.exec(intentUrl)?.[1] ?? '';
    try {
        return parseHttpUrl(decodeURIComponent(encodedUrl))?.href ?? null;
    } catch {
        return null;
    }
}

/** Whether `host` ends in a public, reserved or local suffix. */
export function hasKnownSuffix(host: string): boolean {
    const hasPublicSuffix = host.includes('.') && parseHostname(host, { extractHostname: false }).isIcann === true;
    return hasPublicSuffix || RESERVED_HOST.test(host) || LOCAL_HOST.test(host);
}

function inferScheme(text: string): 'http' | 'https' | null {
    const host = getHost(`https://${text}`);
    if (!host || /\s|^[/\\.]/.test(text) || TYPED_USERINFO.test(text)) {
        return null;
    }
    if (TYPED_IP_ADDRESS.test(text) || LOCAL_HOST.test(host)) {
        return 'http';
    }
    const isValidHostname = parseHostname(host).hostname !== null;
    return isValidHostname && hasKnownSuffix(host) ? 'https' : null;
}

/** The URL that trimmed address bar text stands for, or null if it is a search. */
export function parseTypedAddress(text: string): string | null {
    const scheme = inferScheme(text);
    return getLoadableUrl(scheme ? `${scheme}://${text}` : text);
}

/** The URL to load for address bar text: the address itself, a search for it, or null for empty input. */
export function resolveAddressInput(input: string, searchEngine: SearchEngine): string | null {
    // encodeURIComponent throws on a lone surrogate.
    const text = trimInput(input).replace(LONE_SURROGATES, '\ufffd');
    if (text === '') {
        return null;
    }
    return parseTypedAddress(text) ?? SEARCH_ENGINES[searchEngine].queryUrl + encodeURIComponent(text);
}
