import { MINUTE_MS, SECOND_MS } from '../constants/time';
import { getAccess } from './accessPolicy';
import type { RuntimeState } from './runtimeState';
import { getActiveMs } from './session';
import { CHECKPOINT_INTERVAL_MS } from './usageState';

/** The earliest time at which the state changes without any input. */
export function getNextTickTime(state: RuntimeState): number {
    const { time, calendar, counting, session, usage, browser, mediaNotification } = state;
    const times = [calendar.nextBoundaryAt, browser.playbackExpiresAt ?? Infinity, mediaNotification.titleLockedUntil];
    if (counting.activity) {
        const { visibleUrl, playingUrl } = counting.activity;
        const blockTime = time + getAccess(visibleUrl, state).remainingMs;
        times.push(
            time + SECOND_MS - (getActiveMs(session) % SECOND_MS),
            time + CHECKPOINT_INTERVAL_MS - usage.unsavedMs,
            blockTime - MINUTE_MS,
            blockTime,
            time + getAccess(playingUrl, state).remainingMs,
            time + counting.remainingBackgroundMs,
        );
    }
    return Math.min(...times.filter(tickTime => tickTime > time));
}
