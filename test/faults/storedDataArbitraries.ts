import fc from 'fast-check';
import version1 from '../fixtures/storageVersion1.json';
import version2 from '../fixtures/storageVersion2.json';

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

function createGarbageText(value) {
    const text = JSON.stringify(value);
    const truncatedText = fc.nat(text.length - 1).map(length => text.slice(0, length));
    return fc.oneof(fc.string({ unit: 'binary' }), fc.json({ maxDepth: 3 }), truncatedText);
}

function createFixtureArbitrary(fixture, versionTexts, createTextArbitrary) {
    return createRecordArbitrary(Object.keys(fixture), key =>
        key === 'formatVersion' ? fc.constantFrom(...versionTexts) : createTextArbitrary(fixture[key]),
    );
}

/** A malformed version is read as 1. */
function createStoreArbitrary(createTextArbitrary) {
    return fc.oneof(
        createFixtureArbitrary(version1, ['1', '', '0', '-1', 'null', '{'], createTextArbitrary),
        createFixtureArbitrary(version2, ['2'], createTextArbitrary),
    );
}

/** The text of every key is arbitrary or truncated. */
export const garbageStoreArbitrary = createStoreArbitrary(createGarbageText);

/** The text of every key is a mutation of the fixture of one format. */
export const nearlyValidStoreArbitrary = createStoreArbitrary(value =>
    createMutations(value).map(mutation => JSON.stringify(mutation)),
);
