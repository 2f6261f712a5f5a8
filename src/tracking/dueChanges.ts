// The changes to the preferences that time alone causes.
import { HOUR_MS } from '../constants/time';
import type { Limit, PendingChange } from '../types/rules';
import type { Preferences } from '../types/settings';
import { reuseIfEqual } from '../utils/memoize';
import type { AccessPolicy } from './accessPolicy';
import { getCalendar } from './calendar';
import { applyRuleChange, getPreferenceName } from './ruleChanges';
import { getEffectiveTime } from './strictMode';
import { clampBlockEndTimes } from './temporaryBlocks';

// No deadline is set this far ahead, so one that is further away means that the clock was set back.
const MAX_DEADLINE_DISTANCE_MS = 48 * HOUR_MS;

export function isDeadlineAhead(deadline: number, time: number): boolean {
    return deadline > time && deadline - time <= MAX_DEADLINE_DISTANCE_MS;
}

/** Sets each of `fields` to null once its `endsAt` has passed. Returns `value` itself if none has. */
function clearExpiredFields<Field extends string, Value extends Record<Field, { endsAt: number } | null>>(
    value: Value,
    fields: Field[],
    time: number,
): Value {
    return fields.reduce((result, field) => {
        const endsAt = value[field]?.endsAt;
        return endsAt === undefined || isDeadlineAhead(endsAt, time) ? result : { ...result, [field]: null };
    }, value);
}

/** Each field of the result keeps its identity unless its value changes. */
export function applyDueChanges(
    {
        preferences: previous,
        unreadPreferences,
        time,
    }: Pick<AccessPolicy, 'preferences' | 'unreadPreferences' | 'time'>,
    timeZone: string,
): Preferences {
    const isDue = ({ change, effectiveAt }: PendingChange) =>
        effectiveAt <= time && !unreadPreferences.includes(getPreferenceName(change));
    const preferences = previous.pendingChanges
        .filter(isDue)
        .reduce((result, { change }) => applyRuleChange(result, change, time), previous);
    const pendingChanges = previous.pendingChanges
        .filter(pendingChange => !isDue(pendingChange))
        .map(pendingChange =>
            pendingChange.effectiveAt - time > MAX_DEADLINE_DISTANCE_MS
                ? { ...pendingChange, effectiveAt: getEffectiveTime(getCalendar(time, timeZone, preferences)) }
                : pendingChange,
        );
    const clearExpiredRaises = <Kind extends Limit>(limit: Kind) =>
        clearExpiredFields(limit, ['override', 'quotaExtension'], time);
    const temporaryBlocks = clearExpiredFields(preferences.temporaryBlocks, ['manualBlock', 'reminderBlock'], time);

    return reuseIfEqual(previous, {
        ...preferences,
        pendingChanges: reuseIfEqual(previous.pendingChanges, pendingChanges),
        domainLimits: reuseIfEqual(preferences.domainLimits, preferences.domainLimits.map(clearExpiredRaises)),
        aggregateLimit: clearExpiredRaises(preferences.aggregateLimit),
        temporaryBlocks: reuseIfEqual(preferences.temporaryBlocks, clampBlockEndTimes(temporaryBlocks, time)),
    });
}
