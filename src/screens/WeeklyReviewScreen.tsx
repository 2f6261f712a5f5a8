import { useEffect } from 'react';
import { View } from 'react-native';
import { MetricTiles } from '../components/MetricTiles';
import { ChangeBadge } from '../components/reports/ChangeBadge';
import { HistoryLoadCard } from '../components/reports/HistoryLoadCard';
import { NoUsageCard } from '../components/reports/NoUsageCard';
import { getExitMetric, NO_FIGURE } from '../components/reports/reportText';
import { SuggestionSection } from '../components/reports/SuggestionSection';
import { WeekHeatmapCard } from '../components/reports/WeekHeatmapCard';
import { Row } from '../components/Row';
import { RowGroup } from '../components/RowGroup';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollContent } from '../components/ScrollContent';
import { Section } from '../components/Section';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useSetting } from '../hooks/usePreferences';
import { useWeeklyReview } from '../hooks/useReports';
import { useToday } from '../hooks/useRuntime';
import { useServices } from '../hooks/useServices';
import { layout } from '../theme/layout';
import { listReviewDates, type DomainChange, type WeeklyReview } from '../tracking/reports/weeklyReview';
import { formatCompactDuration, formatDateRange, formatDuration, formatInteger } from '../utils/formatting';
import { getUnicodeDomain } from '../utils/url';

function getMetrics(review: WeeklyReview) {
    const { scrolledScreenCount } = review;
    return [
        { label: 'Late night', value: formatCompactDuration(review.lateNightSeconds) },
        { label: 'Screens', value: scrolledScreenCount === null ? NO_FIGURE : formatInteger(scrolledScreenCount) },
        getExitMetric(review),
    ];
}

function ChangesSection({ changes }: { changes: DomainChange[] }) {
    const navigation = useAppNavigation();
    return (
        <Section title="Biggest changes">
            <RowGroup>
                {changes.map(({ domain, averageSeconds, changeSeconds }) => (
                    <Row
                        key={domain}
                        host={domain}
                        title={getUnicodeDomain(domain)}
                        description={`${formatDuration(averageSeconds)} a day`}
                        aria-valuetext={`${formatDuration(Math.abs(changeSeconds))} ${changeSeconds < 0 ? 'less' : 'more'}`}
                        badge={<ChangeBadge change={changeSeconds} unit="seconds" baseline="the week before" />}
                        trailing={null}
                        onPress={() => navigation.navigate('Domain', { domain, range: 'month' })}
                    />
                ))}
            </RowGroup>
        </Section>
    );
}

export function WeeklyReviewScreen() {
    const { preferences } = useServices();
    const dates = listReviewDates(useToday().date);
    const [weekStartDate = null] = dates;
    const { report, loadStatus } = useWeeklyReview();
    const isFirstOpening = useSetting('reviewedWeekStartDate') !== weekStartDate && report?.hasEnoughData === true;

    useEffect(() => {
        if (isFirstOpening) {
            preferences.updateSettings({ reviewedWeekStartDate: weekStartDate });
        }
    }, [preferences, isFirstOpening, weekStartDate]);

    function renderContent() {
        if (!report) {
            return <HistoryLoadCard {...loadStatus} />;
        }
        if (!report.hasEnoughData) {
            return (
                <NoUsageCard
                    title="Not enough to review yet"
                    message="A review needs three days of browsing in one week. The next one comes on Monday."
                />
            );
        }
        return (
            <>
                <View style={layout.tightStack}>
                    <WeekHeatmapCard review={report} />
                    <MetricTiles metrics={getMetrics(report)} />
                </View>
                {report.changes.length > 0 && <ChangesSection changes={report.changes} />}
                <SuggestionSection suggestion={report.suggestion} weekStartDate={weekStartDate} />
            </>
        );
    }

    return (
        <ScreenFrame title="Your week" subtitle={formatDateRange(dates)}>
            <ScrollContent>{renderContent()}</ScrollContent>
        </ScreenFrame>
    );
}
