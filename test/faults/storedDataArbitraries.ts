import fc from 'fast-check';
import fixture from '../fixtures/storageVersion1.json';

const DATA_KEYS = Object.keys(fixture).filter(key => key !== 'formatVersion');

const edgeNumber = fc.constantFrom(0, -1, 0.5, 1e-9, 721, 1440, 2 ** 53, 1e308, -1e308);
const edgeText = fc.constantFrom(
    '',
    '.',
    '__proto__',
    'constructor',
    'tab-1',
    'limit-1',
    'example.com',
    'Not a domain',
    'https://',
    'javascript:void(0)',
    '2027-02-30',
    '0000-01-01',
    '9999-12-31',
    '\ud800',
);

function createRareChange(unchangedArbitrary, changedArbitrary) {
    return fc.oneof(
        { withCrossShrink: true },
        { weight: 9, arbitrary: unchangedArbitrary },
        { weight: 1, arbitrary: changedArbitrary },
    );
}

function createRecordArbitrary(keys, createFieldArbitrary) {
    return fc.record(Object.fromEntries(keys.map(key => [key, createFieldArbitrary(key)])), { noNullPrototype: true });
}

/** Copies of `value` in which about one part in ten is replaced, repeated or missing. */
export function createMutations(value) {
    if (Array.isArray(value)) {
        return createRareChange(
            fc.tuple(...value.map(createMutations)),
            fc.constantFrom(value.slice(1), [...value, ...value]),
        );
    }
    if (value !== null && typeof value === 'object') {
        return createRecordArbitrary(Object.keys(value), field => createMutations(value[field]));
    }
    const similarValue = typeof value === 'number' ? edgeNumber : edgeText;
    return createRareChange(
        fc.constant(value),
        fc.oneof(similarValue, similarValue, fc.constantFrom(undefined, null, true, [], {})),
    );
}

function createGarbageText(key) {
    const text = JSON.stringify(fixture[key]);
    const truncatedText = fc.nat(text.length - 1).map(length => text.slice(0, length));
    return fc.oneof(fc.string({ unit: 'binary' }), fc.json({ maxDepth: 3 }), truncatedText);
}

const formatVersion = fc.constantFrom('1', '', '0', '-1', 'null', '{');

function createStoreArbitrary(createTextArbitrary) {
    return fc
        .tuple(formatVersion, createRecordArbitrary(DATA_KEYS, createTextArbitrary))
        .map(([version, texts]) => ({ formatVersion: version, ...texts }));
}

/** The text of every key is arbitrary or truncated. */
export const garbageStoreArbitrary = createStoreArbitrary(createGarbageText);

/** The text of every key is a mutation of the version 1 fixture. */
export const nearlyValidStoreArbitrary = createStoreArbitrary(key =>
    createMutations(fixture[key]).map(value => JSON.stringify(value)),
);
