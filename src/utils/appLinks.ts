import { BROWSER_SCHEMES, KNOWN_APPS } from '../constants/knownApps';
import { MAX_ADDRESS_LENGTH } from '../constants/limits';
import { getLoadableUrl, getScheme, parseTypedAddress, trimInput } from './url';
import { getTextBefore } from './urlParts';

export interface AppLink {
    kind: 'app';
    /** The URI to open. For an intent: link it is the data alone, without component, selector, flags or extras. */
    url: string;
    scheme: string;
    /** The http(s) page that an intent: link offers instead of its app. */
    fallbackUrl: string | null;
    /** The site whose known app the link opens. */
    siteDomain: string | null;
    /** The http(s) page that the link opens in another browser. */
    wrappedUrl: string | null;
}

type ClassifiedLink = AppLink | { kind: 'web'; url: string } | { kind: 'refused'; fallbackUrl: string | null };

interface Intent {
    dataUri: string;
    packageName: string;
    fallbackUrl: string | null;
}

const WEB_SCHEMES = ['http', 'https', 'awhile'];
// These read local data, run code, or wrap another intent.
const REFUSED_SCHEMES = [
    'about',
    'android-app',
    'android.resource',
    'blob',
    'chrome',
    'content',
    'data',
    'file',
    'filesystem',
    'intent',
    'jar',
    'javascript',
    'vbscript',
    'view-source',
];
const RECIPIENT_SCHEMES = ['tel', 'telprompt', 'sms', 'smsto', 'mailto', 'facetime', 'facetime-audio'];
const INTENT_MARKER = '#Intent;';
const OPEN_LINK_PREFIX = /^awhile:\/\/open\/?\?/i;
const CONTROL_CHARACTERS = /[\p{Cc}\u2028\u2029]+/gu;
// Larger than MAX_ADDRESS_LENGTH, because a sign-in callback can carry several tokens.
const MAX_APP_LINK_LENGTH = 65_536;
const MAX_TARGET_LENGTH = 80;

/** Malformed percent-encoding is left as it is. */
function decodeText(text: string): string {
    try {
        return decodeURIComponent(text);
    } catch {
        return text;
    }
}

function removeScheme(url: string): string {
    return url.replace(/^[^:]*:\/*/, '');
}

/** Reads `intent:DATA#Intent;name=value;end`. Any other `url` is an intent that has only data. */
function parseIntent(url: string): Intent {
    const markerIndex = url.lastIndexOf(INTENT_MARKER);
    if (getScheme(url) !== 'intent' || markerIndex === -1) {
        return { dataUri: url, packageName: '', fallbackUrl: null };
    }
    // The fields after SEL describe the selector.
    const fields = url
        .slice(markerIndex)
        .replace(/;(SEL|end)(;.*)?$/s, '')
        .split(';');

    function getField(name: string): string {
        const field = fields.find(text => text.startsWith(`${name}=`));
        return decodeText(field?.slice(name.length + 1) ?? '');
    }

    const data = url.slice('intent:'.length, markerIndex);
    const scheme = getField('scheme');
    return {
        dataUri: scheme ? `${scheme}:${data}` : data,
        packageName: getField('package'),
        fallbackUrl: getLoadableUrl(getField('S.browser_fallback_url')),
    };
}

/** The page in the `url` parameter of `link`. An unencoded value extends to the end, including its own query. */
function parseUrlParameter(link: string): string | null {
    const match = /[?&]url=/.exec(link.slice(0, MAX_ADDRESS_LENGTH));
    if (!match) {
        return null;
    }
    const remainder = link.slice(match.index + match[0].length);
    const value = ['&', '#'].reduce(getTextBefore, remainder);
    const isEncoded = /^https?%3a/i.test(value) || !(value.includes('/') || value.includes('?'));
    return parseTypedAddress((isEncoded ? decodeText(value) : remainder).trim());
}

function getWrappedUrl(url: string): string | null {
    const webScheme = BROWSER_SCHEMES.get(getScheme(url));
    if (!webScheme) {
        return null;
    }
    const address = removeScheme(url);
    // A command such as open-url has no dot, which distinguishes it from a site with a `url` parameter of its own.
    const isCommand = /^[\w/-]*\?/.test(address);
    return isCommand
        ? parseUrlParameter(address)
        : (getLoadableUrl(address) ?? getLoadableUrl(`${webScheme}://${address}`));
}

function findSiteDomain(scheme: string, packageName: string): string | null {
    const knownApp =
        KNOWN_APPS.find(app => app.schemes.includes(scheme)) ??
        KNOWN_APPS.find(app => app.packageNames.includes(packageName));
    return knownApp?.domain ?? null;
}

/** The page to load for an http(s) or `awhile://open?url=` link from another app, or null for any other link. */
export function parseIncomingLink(url: string): string | null {
    return OPEN_LINK_PREFIX.test(url) ? parseUrlParameter(url) : getLoadableUrl(url);
}

/** Classifies a link that the engine does not load itself. One longer than MAX_APP_LINK_LENGTH is refused. */
export function classifyLink(url: string): ClassifiedLink {
    if (url.length > MAX_APP_LINK_LENGTH) {
        return { kind: 'refused', fallbackUrl: null };
    }
    const { dataUri, packageName, fallbackUrl } = parseIntent(url);
    const scheme = getScheme(dataUri);
    if (WEB_SCHEMES.includes(scheme)) {
        const webUrl = parseIncomingLink(dataUri);
        return webUrl ? { kind: 'web', url: webUrl } : { kind: 'refused', fallbackUrl };
    }
    if (scheme === '' || REFUSED_SCHEMES.includes(scheme)) {
        return { kind: 'refused', fallbackUrl };
    }
    return {
        kind: 'app',
        // Android matches schemes case-sensitively.
        url: scheme + dataUri.slice(scheme.length),
        scheme,
        fallbackUrl,
        siteDomain: findSiteDomain(scheme, packageName),
        wrappedUrl: getWrappedUrl(dataUri),
    };
}

/** One line for the confirmation dialog: the recipient of a call or message, or else the decoded `url`. */
export function formatLinkTarget(url: string): string {
    const link = url.slice(0, MAX_ADDRESS_LENGTH);
    const recipient = RECIPIENT_SCHEMES.includes(getScheme(link)) && removeScheme(link).replace(/(\?|&body=).*/s, '');
    const characters = [...trimInput(decodeText(recipient || link).replace(CONTROL_CHARACTERS, ' '))];
    const ellipsis = characters.length > MAX_TARGET_LENGTH ? '…' : '';
    return characters.slice(0, MAX_TARGET_LENGTH).join('') + ellipsis;
}
