import { MAX_ADDRESS_LENGTH } from '../constants/limits';
import { normalizeHostname } from './hostname';

/** Each part includes its delimiters, so that their concatenation is the URL. */
interface UrlParts {
    /** "http://" or "https://". */
    prefix: string;
    /** Ends in "@", or is empty. */
    userinfo: string;
    /** Normalized. */
    hostname: string;
    /** Starts with ":", or is empty. */
    port: string;
    /** The path, query and fragment as written. Starts with "/". */
    resource: string;
}

// The URL Standard skips any further slashes before the authority.
const HTTP_PREFIX = /^(https?:\/\/)[/\\\t\n\r]*/i;
const AUTHORITY_DELIMITERS = ['/', '?', '#', '\\'];
const TABS_AND_NEWLINES = /[\t\n\r]/g;
const PORT = /:\d*$/;
const MAX_PORT = 65_535;

/** `text` up to the first `delimiter`, or all of it if there is none. */
export function getTextBefore(text: string, delimiter: string): string {
    const index = text.indexOf(delimiter);
    return index === -1 ? text : text.slice(0, index);
}

/**
 * Returns null unless `url` is an http(s) URL with a valid host. Delimiters are found with `indexOf`, which is
 * fast enough to read the host behind megabytes of userinfo.
 */
export function splitHttpUrl(url: string): UrlParts | null {
    const [matchedText, prefix] = HTTP_PREFIX.exec(url.slice(0, MAX_ADDRESS_LENGTH)) ?? [];
    if (!matchedText || !prefix) {
        return null;
    }
    const remainder = url.slice(matchedText.length).trimEnd();
    const authority = AUTHORITY_DELIMITERS.reduce(getTextBefore, remainder);
    const hostIndex = authority.lastIndexOf('@') + 1;
    if (authority.length - hostIndex > MAX_ADDRESS_LENGTH) {
        return null;
    }
    const host = authority.slice(hostIndex).replace(TABS_AND_NEWLINES, '');
    const port = PORT.exec(host)?.[0] ?? '';
    const hostname = normalizeHostname(host.slice(0, host.length - port.length));
    if (hostname === null || Number(port.slice(1)) > MAX_PORT) {
        return null;
    }
    return {
        prefix: prefix.toLowerCase(),
        userinfo: authority.slice(0, hostIndex),
        hostname,
        port,
        resource: remainder.slice(authority.length).replace(/^[/\\]?/, '/'),
    };
}

export function joinUrlParts({ prefix, userinfo, hostname, port, resource }: UrlParts): string {
    return prefix + userinfo + hostname + port + resource;
}
