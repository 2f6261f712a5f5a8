import punycode from 'punycode/punycode.js';
import { URL } from 'react-native-url-polyfill';

// The last label starts with a letter, so the hostname is not an IPv4 address in any notation.
const NORMALIZED_HOSTNAME = /^([a-z\d_-]+\.)*[a-z][a-z\d_-]*$/;
const IPV6_ADDRESS = /^\[[\da-f:.]+\]$/i;
const FORBIDDEN_CHARACTER = /[^!-~]|[#%/:<>?@[\\\]^|]/;
// The joiners U+200C and U+200D are part of the spelling in Persian and Indic domains.
const IGNORED_CHARACTERS = /(?!\u200c|\u200d)\p{Default_Ignorable_Code_Point}/gu;
const CHEROKEE_LETTER = /[\u13a0-\u13fd\uab70-\uabbf]/;
// Punycode encoding takes quadratic time, and DNS resolves no hostname of this length.
const MAX_MAPPED_LENGTH = 300;

/** Unicode case folding, whose result is lowercase in every script except Cherokee. */
function foldCase(character: string): string {
    const upperCase = character.toUpperCase();
    return CHEROKEE_LETTER.test(character) ? upperCase : upperCase.toLowerCase();
}

/** The nontransitional mapping of UTS #46, which keeps ß, ς and ı distinct from ss, σ and i. */
function mapCharacters(domain: string): string {
    return domain
        .replace(IGNORED_CHARACTERS, '')
        .replace(/[^ßς]/gu, character => character.normalize('NFKC').replace(/[^ı]/gu, foldCase))
        .normalize('NFC');
}

/** `hostname` as a browser engine reports it, or null if it is invalid. The URL polyfill does not map Unicode. */
export function normalizeHostname(hostname: string): string | null {
    if (NORMALIZED_HOSTNAME.test(hostname)) {
        return hostname;
    }
    if (hostname.length > MAX_MAPPED_LENGTH) {
        return null;
    }
    try {
        const asciiHostname = punycode.toASCII(mapCharacters(decodeURIComponent(hostname)));
        const isValid = IPV6_ADDRESS.test(hostname) || !FORBIDDEN_CHARACTER.test(asciiHostname);
        return isValid ? new URL(`http://${asciiHostname}`).hostname : null;
    } catch {
        return null;
    }
}
