import fc from 'fast-check';
import { classifyLink, formatLinkTarget, parseIncomingLink } from '../../src/utils/appLinks';
import { getLoadableUrl } from '../../src/utils/url';
import { addressTextArbitrary } from '../../test/faults/textArbitraries';
import { getRunParameters } from '../../test/runParameters';

const schemes = fc.constantFrom('bank', 'tel', 'https', 'FILE', 'content', 'javascript', 'intent', 'googlechrome', '');
const intentFields = fc.oneof(
    schemes.map(scheme => `scheme=${scheme}`),
    addressTextArbitrary.map(text => `S.browser_fallback_url=${text}`),
    fc.constantFrom('SEL', 'end', 'component=com.example/.Main', 'launchFlags=0x3', 'package=com.pinterest'),
);
const plainLinks = fc
    .tuple(schemes, fc.constantFrom(':', '://', '://open?url='), addressTextArbitrary)
    .map(parts => parts.join(''));
const intentLinks = fc
    .tuple(fc.oneof(plainLinks, fc.constant('//example.com/')), fc.array(intentFields, { maxLength: 5 }))
    .map(([data, fields]) => `intent:${data}#Intent;${fields.join(';')};end`);
const links = fc.oneof(plainLinks, intentLinks);
const appLinks = links.map(classifyLink).filter(link => link.kind === 'app');

function checkProperty(arbitrary, checkValue) {
    fc.assert(fc.property(arbitrary, checkValue), getRunParameters(300));
}

describe('classifyLink', () => {
    it('passes no local, script or web scheme to another app', () => {
        checkProperty(appLinks, link => {
            expect(link.url).not.toMatch(/^\s*(file|content|javascript|intent|https?):/i);
        });
    });

    it('passes no intent fields to another app', () => {
        checkProperty(appLinks, link => {
            expect(link.url).not.toMatch(/#Intent;|component=|launchFlags=/);
        });
    });

    it.each(['fallbackUrl', 'wrappedUrl'])('returns only an http(s) %s', field => {
        checkProperty(appLinks, link => {
            expect(String(link[field])).toMatch(/^(https?:\/\/|null$)/);
        });
    });
});

describe('formatLinkTarget', () => {
    it('returns one line of at most 81 characters without a direction override', () => {
        checkProperty(links, url => {
            expect(formatLinkTarget(url)).toMatch(/^[^\n\r\u202e]{0,81}$/u);
        });
    });
});

describe('parseIncomingLink', () => {
    it('returns only http(s) URLs', () => {
        checkProperty(fc.oneof(links, addressTextArbitrary), text => {
            expect(String(parseIncomingLink(`awhile://open?url=${text}`))).toMatch(/^(https?:\/\/|null$)/);
        });
    });

    it.each([
        ['an encoded', encodeURIComponent],
        ['an unencoded', String],
    ])('preserves %s URL', (_, encodeUrl) => {
        checkProperty(fc.webUrl({ withQueryParameters: true, withFragments: true }), url => {
            expect(parseIncomingLink(`awhile://open?url=${encodeUrl(url)}`)).toBe(getLoadableUrl(url));
        });
    });
});
