import punycode from 'punycode/punycode.js';
import { URL } from 'react-native-url-polyfill';
import { parse as parseHostname } from 'tldts';
import { MAX_ADDRESS_LENGTH } from '../constants/limits';
import { SEARCH_ENGINES } from '../constants/searchEngines';
import type { SearchEngine } from '../types/settings';
import { getTextBefore, joinUrlParts, splitHttpUrl } from './urlParts';

/** The URL of a committed document that belongs to no site. It is never requested. */
export const BLANK_URL = 'about:blank';

// The usual form of a URL from the engine: a lowercase domain name without userinfo or port.
const NORMALIZED_ORIGIN = /^https?:\/\/([a-z\d.-]{1,253}\.[a-z]{2,63})(?=\/)/;
// Matches a path that the URL parser may change: a possible dot segment, or a character that it rewrites.
const UNNORMALIZED_PATH = /\/(\.|%2[eE])|[^\w/.~%!$&'()*+,;=:@-]/;
const LOCAL_HOST = /(^|\.)localhost$|\.(local|lan|internal)$/;
const RESERVED_HOST = /\.(example|test)$/;
// Matched against the typed text, because the URL parser also reads "2.5" as an IP address.
const TYPED_IP_ADDRESS = /^(\d{1,3}(\.\d{1,3}){3}|\[[\da-f:.]+\])([:/?#]|$)/i;
const TYPED_LABEL_WITH_PORT = /^\d*[a-z][\w-]*:\d+([/?#]|$)/i;
// A scheme followed by a number would otherwise read as a label with a port.
const TYPED_NON_HTTP_SCHEME = /^(javascript|file|data|tel|sms):/i;
const TYPED_USERINFO = /^[^/?#]*@/;
const SPACE_BEFORE_PATH = /^[^/]*\s/;
const LEADING_DELIMITER = /^[/\\.]/;
const SEARCH_PATTERNS = [TYPED_NON_HTTP_SCHEME, TYPED_USERINFO, SPACE_BEFORE_PATH, LEADING_DELIMITER];
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const LONE_SURROGATES = /[\ud800-\udfff]/gu;

/** Trims `text` and removes the zero-width and direction marks that pasting brings along. */
export function trimInput(text: string): string {
    return text.replace(INVISIBLE_CHARACTERS, '').trim();
}

/**
 * Returns null unless `text` is an http(s) URL with a host. The hostname is in punycode. A URL longer than
 * MAX_ADDRESS_LENGTH is truncated and loses its userinfo, so load the result of `getLoadableUrl` instead.
 */
export function parseHttpUrl(text: string): URL | null {
    const parts = splitHttpUrl(text);
    if (!parts) {
        return null;
    }
    const url = joinUrlParts(parts);
    // Truncation inside the userinfo would make it read as the host.
    const shortenedUrl = url.length > MAX_ADDRESS_LENGTH ? joinUrlParts({ ...parts, userinfo: '' }) : url;
    try {
        return new URL(shortenedUrl.slice(0, MAX_ADDRESS_LENGTH));
    } catch {
        return null;
    }
}

/** The normalized host under which time on `url` is counted, or null if `url` is not http(s). */
export function getHost(url: string): string | null {
    const hostname = NORMALIZED_ORIGIN.exec(url)?.[1] ?? splitHttpUrl(url)?.hostname.replace(/\.+$/, '');
    return hostname?.replace(/^(www\.)+(?=.+\.)/, '') || null;
}

/**
 * The normalized form of `text`, or null unless it is an http(s) URL with a host that time can be counted under.
 * In a URL longer than MAX_ADDRESS_LENGTH only the scheme and the host are normalized.
 */
export function getLoadableUrl(text: string): string | null {
    const parts = splitHttpUrl(text);
    if (!parts || !getHost(text)) {
        return null;
    }
    const url = joinUrlParts(parts);
    return url.length > MAX_ADDRESS_LENGTH ? url : (parseHttpUrl(url)?.href ?? null);
}

/** The path in the first MAX_ADDRESS_LENGTH characters of `url`, with dot segments resolved; "/" if it is not http(s). */
export function getPath(url: string): string {
    const origin = NORMALIZED_ORIGIN.exec(url)?.[0];
    const path = origin && /^[^?#]*/.exec(url.slice(origin.length, MAX_ADDRESS_LENGTH))?.[0];
    return path && !UNNORMALIZED_PATH.test(path) ? path : (parseHttpUrl(url)?.pathname ?? '/');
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
    return getTextBefore(url, '#');
}

/** `url` as people write it: without its scheme, www. or a final slash. */
export function abbreviateUrl(url: string): string {
    const address = url.replace(/^(https?:\/\/)?(www\.)?/, '');
    return address.endsWith('/') ? address.slice(0, -1) : address;
}

/** The lowercase scheme without its colon, or an empty string. */
export function getScheme(url: string): string {
    return /^([a-z][a-z\d+.-]*):/i.exec(url.slice(0, MAX_ADDRESS_LENGTH))?.[1]?.toLowerCase() ?? '';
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

/** Whether `host` ends in a public, reserved or local suffix. */
export function hasKnownSuffix(host: string): boolean {
    const hasPublicSuffix = host.includes('.') && parseHostname(host, { extractHostname: false }).isIcann === true;
    return hasPublicSuffix || RESERVED_HOST.test(host) || LOCAL_HOST.test(host);
}

function inferScheme(text: string): 'http' | 'https' | null {
    const host = getHost(`https://${text}`);
    if (!host || SEARCH_PATTERNS.some(pattern => pattern.test(text))) {
        return null;
    }
    const halfWidthText = text.normalize('NFKC').replace(/。/g, '.');
    if (TYPED_IP_ADDRESS.test(halfWidthText) || TYPED_LABEL_WITH_PORT.test(halfWidthText) || LOCAL_HOST.test(host)) {
        return 'http';
    }
    const isValidHostname = parseHostname(host).hostname !== null;
    return isValidHostname && hasKnownSuffix(host) ? 'https' : null;
}

/** The URL that trimmed address bar text stands for, or null if it is a search. */
export function parseTypedAddress(text: string): string | null {
    const scheme = inferScheme(text.slice(0, MAX_ADDRESS_LENGTH));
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
