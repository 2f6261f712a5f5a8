// Tests are not type-checked, so a misspelled option would otherwise leave a test running on the default value.
import { DEFAULT_PREFERENCES } from '../src/storage/settingsEntries';
import { domainLimitSchema } from '../src/types/rules';

/** Throws if `options`, which `name` describes, has a field that `knownFields` lacks. */
export function assertKnownFields(name, options, knownFields = {}) {
    const unknownFields = Object.keys(options ?? {}).filter(field => !(field in knownFields));
    if (unknownFields.length > 0) {
        throw new RangeError(`Unknown fields of ${name}: ${unknownFields}`);
    }
}

/** `input` is that of `applySettings`, which checks only its top-level fields. */
export function assertKnownSettings(input) {
    for (const [name, defaultValue] of Object.entries(DEFAULT_PREFERENCES)) {
        if (!Array.isArray(defaultValue)) {
            assertKnownFields(name, input[name], defaultValue);
        }
    }
    input.domainLimits?.forEach(limit => assertKnownFields('domainLimits', limit, domainLimitSchema.shape));
}

/** Separates the options of `createFakeDevice` from the input of `applySettings`. */
export function splitOptions({ time, timeZone, store, initialUrl, ...settings }) {
    assertKnownSettings(settings);
    return { deviceOptions: { time, timeZone, store, initialUrl }, settings };
}
