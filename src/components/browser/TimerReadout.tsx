import { useState } from 'react';
import { StyleSheet, View, type AccessibilityProps, type ViewProps } from 'react-native';
import { TimerReaderContext } from '../../context/TimerReaderContext';
import { useColors } from '../../hooks/useColors';
import { useTimerReading } from '../../hooks/useTimerReading';
import { FLOATING_SHADOW, RADIUS, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { LEVEL_FILL_COLORS, LEVEL_TEXT_COLORS } from '../../theme/usageColors';
import type { UsageLevel } from '../../tracking/quota';
import { createTimerReader, type TimerReading } from '../../tracking/timerReading';
import { Card } from '../Card';
import { TimerDetails } from './TimerDetails';
import { SessionRing, TimerQuotaBar, TimerText, TimerValue } from './TimerFigures';

interface TimerReadoutProps extends Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
    isExpanded: boolean;
}

function formatSpokenText(reading: TimerReading, isExpanded: boolean): string {
    const { spokenClockText, sessionText, siteName, todayText, quota } = reading;
    const summary = [
        `Timer, ${spokenClockText}`,
        sessionText,
        `${siteName}, ${todayText} today`,
        quota && `${quota.statusText} on ${quota.name}`,
    ];
    const details = [
        `${reading.scrolledText} scrolled`,
        reading.isAlwaysAllowed && 'Always allowed',
        reading.windowText,
    ];
    return [...summary, ...(isExpanded ? details : [])].filter(Boolean).join('. ');
}

/** Separate from its `children`, which therefore do not render when the label changes. */
function TimerButton({ isExpanded, ...viewProps }: TimerReadoutProps & ViewProps) {
    const label = useTimerReading(reading => formatSpokenText(reading, isExpanded));
    return <View {...viewProps} accessible role="button" aria-label={label} aria-expanded={isExpanded} />;
}

function TimerSummary({ level }: { level: UsageLevel }) {
    return (
        <>
            <View style={styles.summaryRow}>
                <SessionRing size={18} strokeWidth={2.5} level={level} />
                <TimerText testID="sessionClock" variant="body" weight="600" color={LEVEL_TEXT_COLORS[level]}>
                    <TimerValue name="clockText" />
                </TimerText>
                <TimerText numberOfLines={1}>
                    <TimerValue name="todayText" />
                </TimerText>
            </View>
            <TimerQuotaBar />
        </>
    );
}

function TimerCard({ isExpanded }: { isExpanded: boolean }) {
    const colors = useColors();
    const level = useTimerReading(reading => reading.sessionLevel);
    const borderColor = level === 'normal' ? colors.border : colors[LEVEL_FILL_COLORS[level]];
    return (
        <Card style={[isExpanded ? styles.expanded : styles.compact, { borderColor }]}>
            {isExpanded ? <TimerDetails /> : <TimerSummary level={level} />}
        </Card>
    );
}

export function TimerReadout(props: TimerReadoutProps) {
    const [readTimer] = useState(createTimerReader);
    return (
        <TimerReaderContext value={readTimer}>
            <TimerButton {...props}>
                <TimerCard isExpanded={props.isExpanded} />
            </TimerButton>
        </TimerReaderContext>
    );
}

const styles = StyleSheet.create({
    compact: {
        minHeight: TOUCH_TARGET_SIZE,
        justifyContent: 'center',
        gap: 4,
        paddingHorizontal: 10,
        paddingVertical: 6,
        borderRadius: RADIUS.md,
        boxShadow: FLOATING_SHADOW,
    },
    summaryRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    expanded: { width: 256, padding: 0, boxShadow: FLOATING_SHADOW },
});
