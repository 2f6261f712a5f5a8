import { least } from 'd3-array';
import type { Block } from '../types/browser';
import type { BlockSource } from '../types/rules';
import type { Preferences } from '../types/settings';
import { getPatternKey } from '../utils/sitePattern';
import type { Calendar } from './calendar';
import type { SiteMatch } from './siteRules';

/** `start` is in the past if the window is in force. */
interface ClosingWindow {
    start: number;
    block: Block;
}

// No window starts or ends while a calendar holds, and each change of the preferences derives a new calendar.
const resultsByMatch = new WeakMap<SiteMatch, { calendar: Calendar; window: ClosingWindow | undefined }>();

/** The broadest pattern of `match` that a window from `source` closes. */
function findClosedPattern(match: SiteMatch, source: BlockSource, preferences: Preferences): string | undefined {
    const closedPatterns = [match.markedPattern];
    if (source === 'nightlyBlockSchedule') {
        const limits = match.limitIndexes.flatMap(index => preferences.domainLimits[index] ?? []);
        closedPatterns.push(...limits.filter(limit => limit.enabled).map(getPatternKey));
    } else if (source === 'reminderBlock') {
        closedPatterns.push(...(preferences.temporaryBlocks.reminderBlock?.domains ?? []));
    }
    return match.patterns.filter(pattern => closedPatterns.includes(pattern)).at(-1);
}

/** The first block window that closes the site of `match` and has not ended. */
export function findClosingWindow(
    match: SiteMatch,
    calendar: Calendar,
    preferences: Preferences,
): ClosingWindow | undefined {
    const result = resultsByMatch.get(match);
    if (result?.calendar === calendar) {
        return result.window;
    }
    const { blockWindows, computedAt } = calendar;
    const windows = blockWindows.flatMap(({ source, start, end }): ClosingWindow | [] => {
        const pattern = !match.isAllowed && end > computedAt && findClosedPattern(match, source, preferences);
        return pattern ? { start: Math.max(start, computedAt), block: { reason: source, pattern, limitId: null } } : [];
    });
    const window = least(windows, ({ start }) => start);
    resultsByMatch.set(match, { calendar, window });
    return window;
}
