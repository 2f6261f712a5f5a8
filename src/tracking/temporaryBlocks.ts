// "Focus now" and "Take a break".
import { FOCUS_MINUTE_PRESETS } from '../constants/presets';
import { MINUTE_MS } from '../constants/time';
import type { TemporaryBlocks } from '../types/rules';
import { getSiteDomain } from '../utils/domain';
import { getActiveTab } from '../utils/tabs';
import type { RuntimeState } from './runtimeState';
import { isStrictModeInForce } from './strictMode';

const BREAK_DURATION_MS = 5 * MINUTE_MS;
const MAX_FOCUS_DURATION_MS = Math.max(...FOCUS_MINUTE_PRESETS) * MINUTE_MS;

export type TemporaryBlockEvent =
    | { type: 'focusStarted'; minutes: number }
    | { type: 'breakStarted' }
    | { type: 'temporaryBlockEnded'; source: keyof TemporaryBlocks };

/** In strict mode no event shortens a block that is in force. */
export function applyTemporaryBlockEvent(state: RuntimeState, event: TemporaryBlockEvent): TemporaryBlocks {
    const blocks = state.preferences.temporaryBlocks;
    const isStrict = isStrictModeInForce(state);
    switch (event.type) {
        case 'focusStarted': {
            const earliestEnd = (isStrict && blocks.manualBlock?.endsAt) || 0;
            return {
                ...blocks,
                manualBlock: { endsAt: Math.max(earliestEnd, state.time + event.minutes * MINUTE_MS) },
            };
        }
        case 'breakStarted': {
            const match = state.rules.matchUrl(getActiveTab(state.browser).url);
            const domains = [
                ...(blocks.reminderBlock?.domains ?? []),
                ...(match ? [getSiteDomain(match.site.domain)] : []),
            ];
            return { ...blocks, reminderBlock: { endsAt: state.time + BREAK_DURATION_MS, domains } };
        }
        case 'temporaryBlockEnded':
            return isStrict ? blocks : { ...blocks, [event.source]: null };
    }
}

/** Setting the clock back leaves no block with more than its longest duration to run from `time`. */
export function clampBlockEndTimes({ manualBlock, reminderBlock }: TemporaryBlocks, time: number): TemporaryBlocks {
    return {
        manualBlock: manualBlock && { endsAt: Math.min(manualBlock.endsAt, time + MAX_FOCUS_DURATION_MS) },
        reminderBlock: reminderBlock && {
            ...reminderBlock,
            endsAt: Math.min(reminderBlock.endsAt, time + BREAK_DURATION_MS),
        },
    };
}
