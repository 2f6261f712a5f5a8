import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsTodayUnread } from '../../hooks/useLoadState';
import { usePreference } from '../../hooks/usePreferences';
import { useUsualSeconds } from '../../hooks/useReports';
import { useTodayUsage } from '../../hooks/useRuntime';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { getFocusRatio, summarizeUsage } from '../../tracking/reports/summary';
import { formatDuration } from '../../utils/formatting';
import { AppText } from '../AppText';
import { RowGroup } from '../RowGroup';
import { FocusRow, TemporaryBlockRow } from '../TemporaryBlockRows';
import { Touchable } from '../Touchable';
import { FocusRing } from './FocusRing';
import { HeroDuration } from './HeroDuration';

function formatComparison(seconds: number, usualSeconds: number | null): string {
    if (usualSeconds === null) {
        return seconds === 0 ? 'The timer starts with your first page' : 'Spent browsing so far';
    }
    const difference = Math.abs(seconds - usualSeconds);
    if (difference < 60) {
        return 'About the same as usual by now';
    }
    return `${formatDuration(difference)} ${seconds < usualSeconds ? 'less' : 'more'} than usual by now`;
}

function TodaySummary() {
    const navigation = useAppNavigation();
    const summary = summarizeUsage(useTodayUsage().totals);
    const usualSeconds = useUsualSeconds();
    const hasWorkHours = usePreference('workHours').enabled;
    const isUnread = useIsTodayUnread();
    return (
        <Touchable onPress={() => navigation.navigate('Dashboard')} style={[layout.row, styles.summary]}>
            <View style={layout.fill}>
                <AppText variant="overline" color="textSecondary">
                    Today
                </AppText>
                {isUnread ? <AppText variant="hero">—</AppText> : <HeroDuration seconds={summary.seconds} />}
                <AppText variant="caption" color={isUnread ? 'warningText' : 'textSecondary'}>
                    {isUnread ? 'Couldn’t read today’s time' : formatComparison(summary.seconds, usualSeconds)}
                </AppText>
            </View>
            {hasWorkHours && !isUnread && <FocusRing focusRatio={getFocusRatio(summary)} />}
        </Touchable>
    );
}

/** The start page's summary of today, which opens the Dashboard, above "Focus now" and any break in force. */
export function TodaySummaryCard() {
    const { reminderBlock } = usePreference('temporaryBlocks');
    return (
        <RowGroup>
            <TodaySummary />
            <FocusRow />
            {reminderBlock && <TemporaryBlockRow source="reminderBlock" endsAt={reminderBlock.endsAt} />}
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    summary: { padding: SPACING.lg },
});
