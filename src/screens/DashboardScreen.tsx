import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartArea from 'lucide-react-native/icons/chart-area';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { GroupedList } from '../components/GroupedList';
import { IconButton } from '../components/IconButton';
import { MetricTiles } from '../components/MetricTiles';
import { HistoryLoadCard } from '../components/reports/HistoryLoadCard';
import { HourlyUsageCard } from '../components/reports/HourlyUsageCard';
import { NoUsageCard } from '../components/reports/NoUsageCard';
import { RankedDomainRow } from '../components/reports/RankedDomainRow';
import { getScrollMetrics } from '../components/reports/reportText';
import { WorkHoursSection } from '../components/reports/WorkHoursSection';
import { Row } from '../components/Row';
import { RowGroup } from '../components/RowGroup';
import { ScreenFrame } from '../components/ScreenFrame';
import { Section } from '../components/Section';
import { StorageNotice } from '../components/settings/StorageNotice';
import { SetupSection } from '../components/SetupSection';
import { TOP_DOMAIN_COUNT } from '../constants/reports';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useTodayReport } from '../hooks/useReports';
import { useToday } from '../hooks/useRuntime';
import { useServices } from '../hooks/useServices';
import type { TodayReport } from '../state/reports';
import { layout } from '../theme/layout';
import type { DomainUsage } from '../tracking/reports/domainRanking';
import { listReviewDates } from '../tracking/reports/weeklyReview';
import type { ScreenProps } from '../types/navigation';
import { formatDateRange, formatFullDate } from '../utils/formatting';

function TodayOverview({ report }: { report: TodayReport | null }) {
    const isReadFailing = useStore(useServices().storage.statusStore, status => status.isReadFailing);
    if (!report) {
        // StorageNotice reports a failed read.
        return isReadFailing ? null : <HistoryLoadCard />;
    }
    const hasUsage = report.summary.seconds > 0;
    return (
        <>
            <View style={layout.tightStack}>
                {hasUsage ? (
                    <HourlyUsageCard summary={report.summary} hourlySeconds={report.hourlySeconds} />
                ) : (
                    <NoUsageCard
                        title="Browse to start tracking."
                        message="Your time, top sites and focus during work hours will show up here."
                    />
                )}
                {(hasUsage || report.exitCount > 0) && <MetricTiles metrics={getScrollMetrics(report)} />}
            </View>
            {hasUsage ? (
                <WorkHoursSection summary={report.summary} neutralSeconds={report.neutralSeconds} />
            ) : (
                <SetupSection />
            )}
        </>
    );
}

function ReviewSection() {
    const navigation = useAppNavigation();
    return (
        <Section title="Weekly review">
            <RowGroup>
                <Row
                    icon={CalendarCheck}
                    iconColor="success"
                    title="Your week"
                    description={formatDateRange(listReviewDates(useToday().date))}
                    onPress={() => navigation.navigate('WeeklyReview')}
                />
            </RowGroup>
        </Section>
    );
}

export function DashboardScreen({ navigation }: ScreenProps<'Dashboard'>) {
    const { date } = useToday();
    const report = useTodayReport();
    const [isExpanded, setExpanded] = useState(false);
    const domains = report?.domains ?? [];
    const expandAction = {
        label: isExpanded ? 'Show fewer' : `All ${domains.length} today`,
        onPress: () => setExpanded(!isExpanded),
    };

    function renderRow(usage: DomainUsage, rank: number) {
        return (
            <RankedDomainRow
                report={report}
                usage={usage}
                rank={rank}
                onPress={() => navigation.navigate('Domain', { domain: usage.domain })}
            />
        );
    }

    const header = (
        <>
            <StorageNotice />
            <TodayOverview report={report} />
            {domains.length > 0 && (
                <Section title="Top sites" action={domains.length > TOP_DOMAIN_COUNT ? expandAction : undefined} />
            )}
        </>
    );

    return (
        <ScreenFrame
            title="Dashboard"
            subtitle={formatFullDate(date)}
            action={
                <IconButton
                    icon={ChartArea}
                    label="History"
                    variant="outlined"
                    onPress={() => navigation.navigate('History')}
                />
            }>
            <GroupedList
                items={isExpanded ? domains : domains.slice(0, TOP_DOMAIN_COUNT)}
                getKey={usage => usage.domain}
                renderRow={renderRow}
                header={header}
                footer={<ReviewSection />}
            />
        </ScreenFrame>
    );
}
