import { StyleSheet, View } from 'react-native';
import { useTimerReading } from '../../hooks/useTimerReading';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { LEVEL_TEXT_COLORS } from '../../theme/usageColors';
import { Divider } from '../Divider';
import { SessionRing, TimerQuotaBar, TimerText, TimerValue } from './TimerFigures';

function SessionSection() {
    const level = useTimerReading(reading => reading.sessionLevel);
    return (
        <View style={[styles.section, layout.row]}>
            <SessionRing size={38} strokeWidth={4} level={level} />
            <View style={layout.shrink}>
                <TimerText testID="sessionClock" variant="title" color={LEVEL_TEXT_COLORS[level]}>
                    <TimerValue name="clockText" />
                </TimerText>
                <TimerText>
                    <TimerValue name="sessionText" />
                </TimerText>
            </View>
        </View>
    );
}

function SiteSection({ siteName }: { siteName: string }) {
    return (
        <View style={styles.section}>
            <TimerText color="text" weight="500" numberOfLines={1} ellipsizeMode="head">
                {siteName}
            </TimerText>
            <View style={layout.spreadRow}>
                <TimerText>
                    <TimerValue name="todayText" /> today
                </TimerText>
                <TimerText testID="scrolledScreens">
                    <TimerValue name="scrolledText" />
                </TimerText>
            </View>
        </View>
    );
}

function RulesSection({ siteName }: { siteName: string }) {
    const quota = useTimerReading(reading => reading.quota);
    const isAlwaysAllowed = useTimerReading(reading => reading.isAlwaysAllowed);
    const windowText = useTimerReading(reading => reading.windowText);
    return (
        <View style={[styles.section, styles.rules]}>
            {quota && quota.name !== siteName && (
                <TimerText color="text" weight="500" numberOfLines={1} ellipsizeMode="head">
                    {quota.name}
                </TimerText>
            )}
            {quota && (
                <View style={layout.spreadRow}>
                    <TimerText>{quota.usageText}</TimerText>
                    <TimerText weight="600" color={LEVEL_TEXT_COLORS[quota.level]}>
                        {quota.statusText}
                    </TimerText>
                </View>
            )}
            <TimerQuotaBar />
            {!quota && !windowText && <TimerText>{isAlwaysAllowed ? 'Always allowed' : 'No limit'}</TimerText>}
            {windowText && (
                <TimerText weight="500" color="warningText">
                    {windowText}
                </TimerText>
            )}
        </View>
    );
}

/** The content of the expanded timer. */
export function TimerDetails() {
    const siteName = useTimerReading(reading => reading.siteName);
    return (
        <>
            <SessionSection />
            <Divider />
            <SiteSection siteName={siteName} />
            <Divider />
            <RulesSection siteName={siteName} />
        </>
    );
}

const styles = StyleSheet.create({
    section: { paddingHorizontal: 14, paddingVertical: 10 },
    rules: { gap: 6, paddingBottom: SPACING.md },
});
