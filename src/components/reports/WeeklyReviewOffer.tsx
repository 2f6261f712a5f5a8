import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useArePreferencesLoaded } from '../../hooks/useLoadState';
import { useSetting } from '../../hooks/usePreferences';
import { useWeeklyReview } from '../../hooks/useReports';
import { useToday } from '../../hooks/useRuntime';
import { listReviewDates, type WeeklyReview } from '../../tracking/reports/weeklyReview';
import { formatDuration, formatMinutes } from '../../utils/formatting';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

function formatWeekSummary({ averageSeconds, changeSeconds }: WeeklyReview): string {
    if (changeSeconds === null) {
        return `${formatDuration(averageSeconds)} a day`;
    }
    const minutes = Math.round(Math.abs(changeSeconds) / 60);
    return minutes === 0
        ? 'The same as the week before'
        : `${formatMinutes(minutes)} a day ${changeSeconds < 0 ? 'less' : 'more'} than the week before`;
}

function UnopenedReviewRow() {
    const navigation = useAppNavigation();
    const { report } = useWeeklyReview();
    if (!report?.hasEnoughData) {
        return null;
    }
    return (
        <RowGroup>
            <Row
                icon={CalendarCheck}
                iconColor="success"
                title="Your week is ready"
                description={formatWeekSummary(report)}
                onPress={() => navigation.navigate('WeeklyReview')}
            />
        </RowGroup>
    );
}

/** The start page's offer of last week's review, which is not loaded once it has been opened. */
export function WeeklyReviewOffer() {
    const [weekStartDate] = listReviewDates(useToday().date);
    const isOpened = useSetting('reviewedWeekStartDate') === weekStartDate;
    const areSettingsLoaded = useArePreferencesLoaded('settings');
    return areSettingsLoaded && !isOpened ? <UnopenedReviewRow /> : null;
}
