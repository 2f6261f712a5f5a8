import fc from 'fast-check';
import { parsePatternInput } from '../../src/utils/patternInput';
import { getHost, resolveAddressInput } from '../../src/utils/url';
import { getRunParameters } from '../../test/runParameters';
import { addressTextArbitrary, hostArbitrary } from '../../test/faults/textArbitraries';

function checkProperty(arbitrary, checkValue) {
    fc.assert(fc.property(arbitrary, checkValue), getRunParameters(300));
}

describe('resolveAddressInput', () => {
    const resolveText = text => resolveAddressInput(text, 'default');
    const nonEmptyText = addressTextArbitrary.filter(text => resolveText(text) !== null);

    it('returns only http(s) URLs in printable ASCII', () => {
        checkProperty(nonEmptyText, text => {
            expect(resolveText(text)).toMatch(/^https?:\/\/[!-~]+$/);
        });
    });

    it('returns only URLs with a host to count time under', () => {
        checkProperty(nonEmptyText, text => {
            expect(getHost(resolveText(text))).not.toBeNull();
        });
    });

    it('resolves its own result to the same host', () => {
        checkProperty(nonEmptyText, text => {
            const url = resolveText(text);

            expect(getHost(resolveText(url))).toBe(getHost(url));
        });
    });

    it.each(['javascript:', 'file:///', 'data:text/html,'])('searches for any text that starts with %s', prefix => {
        checkProperty(addressTextArbitrary, text => {
            expect(resolveText(prefix + text)).toMatch(/^https:\/\/duckduckgo\.com\/\?q=/);
        });
    });

    it('searches for a host with a full-width at sign', () => {
        expect(resolveText('name＠example.com')).toBe('https://duckduckgo.com/?q=name%EF%BC%A0example.com');
    });

    it('passes the whole search text to the search engine', () => {
        checkProperty(fc.string(), text => {
            expect(new URL(resolveText(`what ${text} is`)).searchParams.get('q')).toBe(`what ${text} is`);
        });
    });

    it('loads a bare host over https', () => {
        checkProperty(hostArbitrary, host => {
            expect(resolveText(` ${host.toUpperCase()} `)).toBe(`https://${host}/`);
        });
    });
});

describe('parsePatternInput', () => {
    const acceptedText = addressTextArbitrary.filter(text => !parsePatternInput(text).error);
    const refusedText = addressTextArbitrary.filter(text => parsePatternInput(text).error);

    it('accepts only lowercase ASCII domains with a dot and at most 253 characters', () => {
        checkProperty(acceptedText, text => {
            expect(parsePatternInput(text).pattern).toMatch(/^(?=.{3,253}$)[a-z0-9_-]+(\.[a-z0-9_-]+)+(\/\S+)?$/);
        });
    });

    it('accepts its own result unchanged, as when a limit is edited', () => {
        checkProperty(acceptedText, text => {
            const { pattern } = parsePatternInput(text);

            expect(parsePatternInput(pattern)).toEqual({ pattern });
        });
    });

    it('accepts its own result for a repeated www. unchanged', () => {
        const { pattern } = parsePatternInput('www.www.example.com');

        expect(parsePatternInput(pattern)).toEqual({ pattern });
    });

    it('explains every refusal', () => {
        checkProperty(refusedText, text => {
            expect(parsePatternInput(text).error.message).toMatch(/\w+ \w+/);
        });
    });

    it('suggests only domains that it accepts', () => {
        checkProperty(
            refusedText.filter(text => parsePatternInput(text).error.suggestions),
            text => {
                expect(parsePatternInput(parsePatternInput(text).error.suggestions.at(-1)).error).toBeUndefined();
            },
        );
    });

    it('ignores case, surrounding spaces, www., a trailing dot and a port', () => {
        checkProperty(hostArbitrary, host => {
            expect(parsePatternInput(` WWW.${host.toUpperCase()}.:8080 `)).toEqual({ pattern: host });
        });
    });
});
