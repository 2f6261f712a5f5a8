import type { Services } from '../src/state/createServices';
import { DEFAULT_PREFERENCES } from '../src/storage/settingsEntries';
import {
    domainLimitSchema,
    listedPatternSchema,
    type AggregateLimit,
    type DomainLimit,
    type ListedPattern,
    type Schedule,
} from '../src/types/rules';
import type { Preferences, SessionLimit, Settings } from '../src/types/settings';
import type { Site } from '../src/types/usage';
import { createId } from '../src/utils/ids';
import { listKeys } from '../src/utils/lists';
import { parsePatternKey } from '../src/utils/sitePattern';

/** A string is a pattern key. */
type PatternInput = string | Site;

export interface SettingsInput {
    domainLimits?: (Site & Partial<DomainLimit>)[];
    distractingDomains?: PatternInput[];
    allowlist?: PatternInput[];
    aggregateLimit?: Partial<AggregateLimit>;
    workHours?: Partial<Schedule>;
    nightlyBlockSchedule?: Partial<Schedule>;
    sessionLimit?: Partial<SessionLimit>;
    settings?: Partial<Settings>;
}

/**
 * Replaces each rule in `input` and completes Welcome, regardless of strict mode. An omitted field of a rule takes its
 * default. The fields of `input.settings` are independent of each other, so the omitted ones keep their values.
 */
export function applySettings({ device, runtime }: Services, input: SettingsInput): void {
    const { domainLimits, distractingDomains, allowlist, ...objects } = input;
    const current = runtime.getState().preferences;
    const timestamp = new Date(device.clock.getTime()).toISOString();
    const preferences: Partial<Preferences> = {};

    function createListedPattern(row: PatternInput): ListedPattern {
        return listedPatternSchema.parse({
            ...(typeof row === 'string' ? parsePatternKey(row) : row),
            addedAt: timestamp,
        });
    }

    for (const name of listKeys(objects as Required<typeof objects>)) {
        if (!(name in current)) {
            throw new RangeError(`input must hold only fields of SettingsInput, got ${name}`);
        }
        Object.assign(preferences, { [name]: { ...DEFAULT_PREFERENCES[name], ...objects[name] } });
    }
    preferences.settings = { ...current.settings, isWelcomeCompleted: true, ...input.settings };
    if (domainLimits) {
        preferences.domainLimits = domainLimits.map(limit =>
            domainLimitSchema.parse({ id: createId(), enabled: true, createdAt: timestamp, ...limit }),
        );
    }
    if (distractingDomains) {
        preferences.distractingDomains = distractingDomains.map(createListedPattern);
    }
    if (allowlist) {
        preferences.allowlist = allowlist.map(createListedPattern);
    }
    runtime.dispatch({ type: 'preferencesEdited', preferences });
}
