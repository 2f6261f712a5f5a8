import fc from 'fast-check';

const anyText = fc.oneof(fc.string(), fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' }));

const addressToken = fc.constantFrom(
    ...[
        'http://',
        'HTTPS://',
        'javascript:',
        'file://',
        'data:',
        'www.',
        'm.',
        '*.',
        'xn--',
        'localhost',
        '192.0.2.1',
        '[::1]',
        ':8080',
    ],
    ...[
        'example',
        'Example.com',
        '.org',
        '.test',
        'bücher',
        '例え',
        'ß',
        'İ',
        '。',
        '／',
        '＠',
        '℀',
        '%2e',
        '%',
        '0x1',
    ],
    ...[...'./\\:@?#-_ \t\n', '\u0000', '\u00a0', '\u200b', '\u202e', '\ud800'],
);

/** Arbitrary text, valid addresses, and addresses with a few foreign parts. */
export const addressTextArbitrary = fc.oneof(
    anyText,
    fc.webUrl({ withQueryParameters: true, withFragments: true }),
    fc.domain(),
    fc.string({ unit: addressToken, maxLength: 8 }),
    fc
        .tuple(
            fc.string({ unit: addressToken, maxLength: 2 }),
            fc.constant('example.com'),
            fc.string({ unit: addressToken, maxLength: 2 }),
        )
        .map(parts => parts.join('')),
);

/** A normalized host under example.com. */
export const hostArbitrary = fc.stringMatching(/^[a-z][a-z0-9]{3,12}$/).map(label => `${label}.example.com`);

const pathToken = fc.oneof(
    fc.constantFrom('/', '/', 'r', 'All', 'é', 'İ', 'Σ', '例', '.', '..', '*', '%', ' ', ';', '@', '\ud800'),
    fc.constantFrom(...'/\\?#%*. \t\u0000\u00a0\u200b\u202e\ufeffÉ').map(encodeCharacter),
    fc.string({ unit: 'grapheme', maxLength: 1 }).map(encodeCharacter),
);

function encodeCharacter(character) {
    return Buffer.from(character).toString('hex').replace(/../g, '%$&');
}

/** A path with reserved, invisible and percent-encoded characters. */
export const pathArbitrary = fc.string({ unit: pathToken, maxLength: 8 }).map(text => `/${text}`);

/** `path` with any case, percent-encoding and repeated slashes. */
export function createPathSpellingArbitrary(path) {
    const listSpellings = character =>
        character === '/' ? ['/', '//'] : [character, character.toUpperCase(), encodeCharacter(character)];
    return fc
        .tuple(...[...path].map(character => fc.constantFrom(...listSpellings(character))))
        .map(parts => parts.join(''));
}

/** A function from an https URL to that of a proxied copy. */
export const proxyArbitrary = fc.constantFrom(
    url => url.replace('https://', 'https://www.google.co.uk/amp/s/'),
    url => url.replace('https://', 'https://a.cdn.ampproject.org/v/'),
    url => `https://web.archive.org/web/20200101id_/${url}`,
    url =>
        url.replace(/(?<=^https:\/\/)[^/]+/, host => `${host.replace(/-/g, '--').replace(/\./g, '-')}.translate.goog`),
);
