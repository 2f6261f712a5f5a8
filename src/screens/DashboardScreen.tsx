import { sum } from 'd3-array';
import ChartArea from 'lucide-react-native/icons/chart-area';
import Wind from 'lucide-react-native/icons/wind';
import { IconButton } from '../components/IconButton';
import { HourlyUsageCard } from '../components/reports/HourlyUsageCard';
import { NoUsageCard } from '../components/reports/NoUsageCard';
import { RankedDomainRow } from '../components/reports/RankedDomainRow';
import { WorkHoursSection } from '../components/reports/WorkHoursSection';
import { Row } from '../components/Row';
import { RowGroup } from '../components/RowGroup';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollContent } from '../components/ScrollContent';
import { Section } from '../components/Section';
import { StorageNotice } from '../components/settings/StorageNotice';
import { SetupSection } from '../components/SetupSection';
import { TOP_DOMAIN_COUNT } from '../constants/reports';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useSetting } from '../hooks/usePreferences';
import { useDomainGrouping } from '../hooks/useReports';
import { useToday, useTodayUsage } from '../hooks/useRuntime';
import { rankDomains } from '../tracking/reports/domainRanking';
import { summarizeUsage } from '../tracking/reports/summary';
import type { ScreenProps } from '../types/navigation';
import type { DailyDomainTotal } from '../types/usage';
import { formatCount, formatFullDate } from '../utils/formatting';

function TopSitesSection({ totals }: { totals: DailyDomainTotal[] }) {
    const navigation = useAppNavigation();
    const domains = rankDomains([totals], useDomainGrouping()).slice(0, TOP_DOMAIN_COUNT);
    return (
        <Section title="Top sites" action={{ label: 'See all', onPress: () => navigation.navigate('History') }}>
            <RowGroup>
                {domains.map((usage, rank) => (
                    <RankedDomainRow
                        key={usage.domain}
                        usage={usage}
                        rank={rank}
                        topSeconds={domains[0]?.seconds ?? 0}
                        onPress={() => navigation.navigate('Domain', { domain: usage.domain })}
                    />
                ))}
            </RowGroup>
        </Section>
    );
}

function DismissalsSection() {
    const isInterstitialEnabled = useSetting('isInterstitialEnabled');
    const count = sum(useTodayUsage().totals, total => total.exitCount);
    if (!isInterstitialEnabled && count === 0) {
        return null;
    }
    return (
        <Section title="Pauses">
            <RowGroup>
                <Row
                    icon={Wind}
                    iconColor="accent"
                    title={`“Not now” ${formatCount(count, 'time')} today`}
                    description="When a distracting site was about to open"
                />
            </RowGroup>
        </Section>
    );
}

export function DashboardScreen({ navigation }: ScreenProps<'Dashboard'>) {
    const { date } = useToday();
    const { totals, segments } = useTodayUsage();
    const summary = summarizeUsage(totals);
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
            <ScrollContent>
                <StorageNotice />
                {summary.seconds === 0 ? (
                    <>
                        <NoUsageCard
                            title="Browse to start tracking."
                            message="Your time, top sites and focus during work hours will show up here."
                        />
                        <SetupSection />
                    </>
                ) : (
                    <>
                        <HourlyUsageCard summary={summary} segments={segments} />
                        <WorkHoursSection summary={summary} />
                        <TopSitesSection totals={totals} />
                    </>
                )}
                <DismissalsSection />
            </ScrollContent>
        </ScreenFrame>
    );
}
