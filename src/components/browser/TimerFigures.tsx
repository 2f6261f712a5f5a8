// Each figure of the timer subscribes by itself, so that a tick renders only those that changed.
import Bell from 'lucide-react-native/icons/bell';
import type { ComponentProps } from 'react';
import { Circle } from 'react-native-svg';
import { useColors } from '../../hooks/useColors';
import { useTimerReading } from '../../hooks/useTimerReading';
import { LEVEL_FILL_COLORS } from '../../theme/usageColors';
import type { UsageLevel } from '../../tracking/quota';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { getArcProps, RingTrack, type RingShape } from '../Ring';
import { UsageBarFill, UsageBarTrack } from '../UsageBar';

interface SessionRingProps extends RingShape {
    level: UsageLevel;
}

// The timer covers the page, so it grows less with the system text size than other text.
const MAX_FONT_SCALE = 1.4;
const BELL_SIZE_RATIO = 0.45;

export function TimerText(textProps: ComponentProps<typeof AppText>) {
    return (
        <AppText
            variant="caption"
            color="textSecondary"
            isTabular
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            {...textProps}
        />
    );
}

/** Must be inside a text component, which does not render when the value changes. */
export function TimerValue({ name }: { name: 'clockText' | 'sessionText' | 'todayText' | 'scrolledText' }) {
    return useTimerReading(reading => reading[name]);
}

function SessionArc({ level, ...shape }: SessionRingProps) {
    const colors = useColors();
    const fraction = useTimerReading(reading => reading.sessionFraction);
    return (
        fraction > 0 && (
            <Circle
                {...getArcProps(shape, 0, fraction)}
                stroke={colors[LEVEL_FILL_COLORS[level]]}
                strokeLinecap="round"
            />
        )
    );
}

export function SessionRing({ level, ...shape }: SessionRingProps) {
    return (
        <RingTrack {...shape} arcs={<SessionArc {...shape} level={level} />}>
            {level === 'exceeded' && <Icon icon={Bell} size={shape.size * BELL_SIZE_RATIO} color="danger" />}
        </RingTrack>
    );
}

function QuotaFill({ level }: { level: UsageLevel }) {
    const colors = useColors();
    const fraction = useTimerReading(reading => reading.quotaFraction);
    return <UsageBarFill fraction={fraction} color={colors[LEVEL_FILL_COLORS[level]]} />;
}

export function TimerQuotaBar() {
    const level = useTimerReading(reading => reading.quota?.level);
    return (
        level && (
            <UsageBarTrack>
                <QuotaFill level={level} />
            </UsageBarTrack>
        )
    );
}
