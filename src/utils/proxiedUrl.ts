import { MAX_DOMAIN_LENGTH } from '../constants/limits';
import { getHost, getPath } from './url';

const MAX_PROXY_DEPTH = 3;

/** The first group of `path` is the original URL, with or without its scheme. */
const PATH_PROXIES = [
    { host: /^google\.(com?\.)?[a-z]+$/, path: /^\/amp\/(?:s\/)?(.+)/ },
    { host: /(^|\.)cdn\.ampproject\.org$/, path: /^\/[a-z]\/(?:s\/)?(.+)/ },
    { host: /^web\.archive\.org$/, path: /^\/web\/\d+[a-z_]*\/(.+)/ },
];
const TRANSLATION_HOST = /^([^.]+)\.translate\.goog$/;
const VALID_HOST = /^[\w-]+(\.[\w-]+)+$/;

function findProxiedAddress(host: string, path: string): string | undefined {
    const label = TRANSLATION_HOST.exec(host)?.[1];
    if (label) {
        return label.replace(/--?/g, hyphens => (hyphens === '-' ? '.' : '-')) + path;
    }
    return PATH_PROXIES.find(proxy => proxy.host.test(host))?.path.exec(path)?.[1];
}

/** Unlike the host of a page that has loaded, one that is read from a path can be any text. */
function hasValidHost(url: string): boolean {
    const host = getHost(url) ?? '';
    return host.length <= MAX_DOMAIN_LENGTH && VALID_HOST.test(host);
}

/** The URL of the page that `url` is a translated, AMP or archived copy of; otherwise `url` itself. */
export function getOriginalUrl(url: string, depth = 0): string {
    const address = findProxiedAddress(getHost(url) ?? '', getPath(url));
    const originalUrl = address && `https://${address.replace(/^https?:\/+/i, '')}`;
    return originalUrl && depth < MAX_PROXY_DEPTH && hasValidHost(originalUrl)
        ? getOriginalUrl(originalUrl, depth + 1)
        : url;
}
