import { abbreviateUrl, getScheme, parseHttpUrl, removeFragment } from '../../utils/url';

type UrlComponent = 'href' | 'origin' | 'hostname';

// Must match ENGINE_SCHEMES in PageWebViewClient.kt and IsEngineScheme in PagePopup.mm.
const ENGINE_SCHEMES = ['http', 'https', 'about', 'data', 'blob'];

/** False unless both URLs are http(s). */
function hasSameComponent(component: UrlComponent, url: string, otherUrl: string | null): boolean {
    const value = parseHttpUrl(url)?.[component];
    return value !== undefined && otherUrl !== null && value === parseHttpUrl(otherUrl)?.[component];
}

export function isHttpUrl(url: string): boolean {
    return parseHttpUrl(url) !== null;
}

/** False for a URL that only another app can open. */
export function hasEngineScheme(url: string): boolean {
    return ENGINE_SCHEMES.includes(getScheme(url));
}

export function isSameUrl(url: string, otherUrl: string | null): boolean {
    return hasSameComponent('href', url, otherUrl);
}

export function isSameUrlIgnoringFragment(url: string, otherUrl: string | null): boolean {
    return otherUrl !== null && isSameUrl(removeFragment(url), removeFragment(otherUrl));
}

export function isSameOrigin(url: string, otherUrl: string | null): boolean {
    return hasSameComponent('origin', url, otherUrl);
}

export function isSameHostname(url: string, otherUrl: string | null): boolean {
    return hasSameComponent('hostname', url, otherUrl);
}

/** Chromium substitutes the URL, sometimes abbreviated, for the title of a document that has none yet. */
export function isPlaceholderTitle(title: string, url: string): boolean {
    return abbreviateUrl(title) === abbreviateUrl(url);
}

/** Whether following `url` only scrolls the document at `documentUrl`. */
export function isFragmentLink(url: string, documentUrl: string): boolean {
    return url.includes('#') && isSameUrlIgnoringFragment(url, documentUrl);
}
