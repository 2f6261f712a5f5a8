import { SECOND_MS } from '../constants/time';
import { formatDuration } from '../utils/formatting';
import { useCurrentTime } from './useCurrentTime';

/** "24 min left" until the epoch time `endsAt`. Renders every second, so use it in a leaf. */
export function useRemainingTimeText(endsAt: number): string {
    const remainingMs = Math.max(0, endsAt - useCurrentTime(SECOND_MS));
    return `${formatDuration(remainingMs / SECOND_MS, Math.ceil)} left`;
}
