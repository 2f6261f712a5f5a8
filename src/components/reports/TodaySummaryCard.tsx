import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePreference } from '../../hooks/usePreferences';
import { useUsualSeconds } from '../../hooks/useReports';
import { useTodayUsage } from '../../hooks/useRuntime';
import { layout } from '../../theme/layout';
import { getFocusRatio, summarizeUsage } from '../../tracking/reports/summary';
import { formatDuration } from '../../utils/formatting';
import { AppText } from '../AppText';
import { Card } from '../Card';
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

/** The start page's summary of today, which opens the Dashboard. */
export function TodaySummaryCard() {
    const navigation = useAppNavigation();
    const summary = summarizeUsage(useTodayUsage().totals);
    const usualSeconds = useUsualSeconds();
    const hasWorkHours = usePreference('workHours').enabled;
    return (
        <Touchable onPress={() => navigation.navigate('Dashboard')}>
            <Card style={layout.row}>
                <View style={layout.fill}>
                    <AppText variant="overline" color="textSecondary">
                        Today
                    </AppText>
                    <HeroDuration seconds={summary.seconds} />
                    <AppText variant="caption" color="textSecondary">
                        {formatComparison(summary.seconds, usualSeconds)}
                    </AppText>
                </View>
                {hasWorkHours && <FocusRing focusRatio={getFocusRatio(summary)} />}
            </Card>
        </Touchable>
    );
}
