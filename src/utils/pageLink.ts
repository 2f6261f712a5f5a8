import { getHost, parseHttpUrl, trimInput } from './url';

export interface PageLink {
    url: string;
    host: string;
    /** The page's untrusted text for the link, or else `host`. */
    title: string;
    /** The whole host and the start of the path. It omits the userinfo, which can imitate another host. */
    address: string;
}

const MAX_PATH_LENGTH = 60;

/** Returns null unless `unvalidatedUrl` is an http(s) URL with a host. */
export function createPageLink(unvalidatedUrl: string, text: string): PageLink | null {
    const url = parseHttpUrl(unvalidatedUrl);
    const host = url && getHost(url.href);
    if (!url || !host) {
        return null;
    }
    const path = `${url.pathname}${url.search}${url.hash}`.replace(/^\/$/, '');
    const shortPath = path.length > MAX_PATH_LENGTH ? `${path.slice(0, MAX_PATH_LENGTH)}…` : path;
    return {
        url: url.href,
        host,
        title: trimInput(text).replace(/\s+/g, ' ') || host,
        address: `${host}${url.port && `:${url.port}`}${shortPath}`,
    };
}
