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
