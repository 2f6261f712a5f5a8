import { DEFAULT_PREFERENCES } from '../src/storage/settingsEntries';
import { domainLimitSchema } from '../src/types/rules';
import { assertKnownFields } from './knownFields';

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
