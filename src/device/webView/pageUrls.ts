import { abbreviateUrl, parseHttpUrl, removeFragment } from '../../utils/url';

type UrlComponent = 'href' | 'origin' | 'hostname';

/** False unless both URLs are http(s). */
function hasSameComponent(component: UrlComponent, url: string, otherUrl: string | null): boolean {
    const value = parseHttpUrl(url)?.[component];
    return value !== undefined && otherUrl !== null && value === parseHttpUrl(otherUrl)?.[component];
}

export function isHttpUrl(url: string): boolean {
    return parseHttpUrl(url) !== null;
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
