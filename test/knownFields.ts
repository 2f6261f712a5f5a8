// Tests are not type-checked, so a misspelled option would otherwise leave a test running on the default value.

/** Throws if `options`, which `name` describes, has a field that `knownFields` lacks. */
export function assertKnownFields(name, options, knownFields = {}) {
    const unknownFields = Object.keys(options ?? {}).filter(field => !(field in knownFields));
    if (unknownFields.length > 0) {
        throw new RangeError(`Unknown fields of ${name}: ${unknownFields}`);
    }
}

/** `defaults` with the values of `fields`. Throws for a field that is in neither `defaults` nor `optionalFields`. */
export function mergeKnownFields(name, defaults, fields, optionalFields = []) {
    assertKnownFields(name, fields, { ...defaults, ...Object.fromEntries(optionalFields.map(field => [field])) });
    return { ...defaults, ...fields };
}
