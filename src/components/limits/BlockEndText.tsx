import { useMemo } from 'react';
import { View } from 'react-native';
import { SECOND_MS } from '../../constants/time';
import { useAccessPolicy } from '../../hooks/useAccessPolicy';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRuntimeState } from '../../hooks/useRuntime';
import { layout } from '../../theme/layout';
import { findBlockEndTime } from '../../tracking/accessPolicy';
import { formatDuration, formatFutureTime } from '../../utils/formatting';
import { AppText } from '../AppText';

const COUNTDOWN_REFRESH_MS = 10 * SECOND_MS;

/** The first time at which the blocked `url` is available, with a countdown. */
export function BlockEndText({ url }: { url: string }) {
    const policy = useAccessPolicy();
    const endTime = useMemo(() => findBlockEndTime(url, policy), [url, policy]);
    // On return to the foreground, the last event is more recent than the last refresh.
    const lastEventTime = useRuntimeState(state => state.time);
    const now = Math.max(useCurrentTime(COUNTDOWN_REFRESH_MS), lastEventTime);
    return (
        <View>
            <AppText variant="headline" weight="400" style={layout.centeredText}>
                {endTime === null
                    ? 'Your quiet hours keep it closed all week'
                    : `Available again ${formatFutureTime(endTime, now, policy.calendar.timeZone)}`}
            </AppText>
            {endTime !== null && (
                <AppText isTabular variant="caption" color="textSecondary" style={layout.centeredText}>
                    in {formatDuration((endTime - now) / SECOND_MS, Math.ceil)}
                </AppText>
            )}
        </View>
    );
}
