import { MINUTE_MS, SECOND_MS } from '../constants/time';
import type { Block } from '../types/browser';
import { AGGREGATE_LIMIT_ID, type BlockSource } from '../types/rules';
import { formatDuration } from './formatting';
import { AGGREGATE_LIMIT_NAME } from './limitText';
import { formatPatternName } from './sitePattern';

const WINDOW_START_TEXTS: Record<BlockSource, string> = {
    nightlyBlockSchedule: 'Bedtime starts',
    workHours: 'Work hours start',
    manualBlock: 'Focus starts',
    reminderBlock: 'Your break starts',
};

export function formatSessionStatus(remainingSec: number): string {
    if (remainingSec > 0) {
        return `${formatDuration(remainingSec, Math.ceil)} until your reminder`;
    }
    return remainingSec > -60 ? 'You’re at your limit' : `${formatDuration(-remainingSec, Math.floor)} over your limit`;
}

export function formatWindowStart(source: BlockSource, remainingMs: number): string {
    return `${WINDOW_START_TEXTS[source]} in ${formatDuration(remainingMs / SECOND_MS, Math.ceil)}`;
}

/** The title of a warning that appears `remainingMs` before `block` starts. */
export function formatBlockWarning({ reason, pattern, limitId }: Block, remainingMs: number): string {
    // The tick that raises a warning can be up to a second late.
    const isFullMinute = remainingMs > MINUTE_MS - SECOND_MS;
    if (reason !== 'quota') {
        return `${WINDOW_START_TEXTS[reason]} in ${isFullMinute ? '1 minute' : 'under a minute'}`;
    }
    const limitName = limitId === AGGREGATE_LIMIT_ID ? AGGREGATE_LIMIT_NAME : formatPatternName(pattern);
    return `${isFullMinute ? '1 minute' : 'Under a minute'} left on ${limitName}`;
}
