import type { Services } from '../src/state/createServices';
import type { SessionLimit, Settings, WorkHours } from '../src/types/settings';
import { createId } from '../src/utils/ids';

export interface SettingsInput {
    domainLimits?: { domain: string; dailyMinutes: number; enabled?: boolean }[];
    distractingDomains?: (string | { domain: string })[];
    workHours?: Partial<WorkHours>;
    sessionLimit?: Partial<SessionLimit>;
    settings?: Partial<Settings>;
}

/** Replaces the lists in `input`, merges its objects and completes Welcome. `services` must have loaded. */
export function applySettings({ device, preferences }: Services, input: SettingsInput): void {
    const timestamp = new Date(device.clock.getTime()).toISOString();
    if (input.domainLimits) {
        const defaults = { enabled: true, createdAt: timestamp, override: null, pendingChange: null };
        preferences.domainLimits.setValue(input.domainLimits.map(limit => ({ id: createId(), ...defaults, ...limit })));
    }
    if (input.distractingDomains) {
        const domains = input.distractingDomains.map(row => (typeof row === 'string' ? row : row.domain));
        preferences.distractingDomains.setValue(domains.map(domain => ({ domain, addedAt: timestamp })));
    }
    if (input.workHours) {
        preferences.workHours.updateFields(input.workHours);
    }
    if (input.sessionLimit) {
        preferences.sessionLimit.updateFields(input.sessionLimit);
    }
    preferences.settings.updateFields({ isWelcomeCompleted: true, ...input.settings });
}
