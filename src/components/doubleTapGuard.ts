import type { GestureResponderEvent } from 'react-native';
import { createStore } from 'zustand/vanilla';

interface Tap {
    x: number;
    y: number;
    timestampMs: number;
}

/** From release to release: the platforms' 300 ms between two taps, plus the duration of the second. */
const DOUBLE_TAP_TIMEOUT_MS = 400;
/** The distance on each axis within which a second tap belongs to the first. */
export const DOUBLE_TAP_SLOP = 20;

/** Module state, because the two taps can land on different screens. `guardedTap` is null unless the guard is active. */
export const doubleTapStore = createStore<{ guardedTap: Tap | null }>(() => ({ guardedTap: null }));
let lastTap: Tap | null = null;
let isLastTapGuarded = false;
let guardTimeout: ReturnType<typeof setTimeout> | undefined;

/** Returns null for a press by a screen reader or a keyboard, whose position is missing or zero. */
function getTap(event: GestureResponderEvent | undefined): Tap | null {
    if (!event?.nativeEvent?.pageX && !event?.nativeEvent?.pageY) {
        return null;
    }
    const { pageX, pageY, timestamp = event.timeStamp } = event.nativeEvent;
    return { x: pageX, y: pageY, timestampMs: timestamp };
}

/** Compares the touches' own timestamps, because a slow render delays the second event. */
function isDoubleTap(firstTap: Tap, secondTap: Tap): boolean {
    const distance = Math.max(Math.abs(secondTap.x - firstTap.x), Math.abs(secondTap.y - firstTap.y));
    return distance < DOUBLE_TAP_SLOP && secondTap.timestampMs - firstTap.timestampMs < DOUBLE_TAP_TIMEOUT_MS;
}

/** Records the press in `event`. Returns false if it is the second tap of a guarded one, and must be ignored. */
export function acceptPress(event: GestureResponderEvent | undefined): boolean {
    const tap = getTap(event);
    if (isLastTapGuarded && lastTap && tap && isDoubleTap(lastTap, tap)) {
        return false;
    }
    lastTap = tap;
    isLastTapGuarded = false;
    return true;
}

/** Ignores a second tap at the position of the last accepted press, whatever is under it by then. */
export function guardLastTap(): void {
    if (!lastTap || isLastTapGuarded) {
        return;
    }
    isLastTapGuarded = true;
    doubleTapStore.setState({ guardedTap: lastTap });
    clearTimeout(guardTimeout);
    guardTimeout = setTimeout(() => doubleTapStore.setState({ guardedTap: null }), DOUBLE_TAP_TIMEOUT_MS);
}
