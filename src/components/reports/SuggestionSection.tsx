import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import Moon from 'lucide-react-native/icons/moon';
import { View } from 'react-native';
import { DEFAULT_SCROLL_THRESHOLD } from '../../constants/presets';
import { useSetting } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { acceptSuggestion, dismissSuggestion, getReversalTime } from '../../state/suggestionAnswers';
import { layout } from '../../theme/layout';
import type { ReviewSuggestion } from '../../tracking/reports/reviewSuggestion';
import { LATE_NIGHT_START_HOUR } from '../../tracking/reports/weeklyReview';
import { formatCount, formatDuration, formatMinutes, formatTimeOfDay } from '../../utils/formatting';
import { getUnicodeDomain } from '../../utils/url';
import { AppText } from '../AppText';
import { ButtonPair } from '../ButtonPair';
import { Card } from '../Card';
import { IconBox } from '../IconBox';
import { useStrictConfirmation } from '../limits/useStrictConfirmation';
import { Section } from '../Section';

interface SuggestionSectionProps {
    suggestion: ReviewSuggestion | null;
    weekStartDate: string | null;
}

function describeSuggestion(suggestion: ReviewSuggestion) {
    switch (suggestion.rule) {
        case 'nightlyBlockSchedule':
            return {
                icon: Moon,
                title: `Close distracting sites at ${formatTimeOfDay(LATE_NIGHT_START_HOUR * 60)}`,
                reason: `You were on them that late on ${formatCount(suggestion.nightCount, 'night')}`,
                buttonLabel: 'Set bedtime',
            };
        case 'domainLimits':
            return {
                icon: Hourglass,
                title: `Limit ${getUnicodeDomain(suggestion.domain)} to ${formatMinutes(suggestion.dailyMinutes)} a day`,
                reason: `It took ${formatDuration(suggestion.dailySeconds)} a day`,
                buttonLabel: 'Set limit',
            };
        case 'aggregateLimit':
            return {
                icon: Layers,
                title: `Limit all distracting sites to ${formatMinutes(suggestion.dailyMinutes)} a day`,
                reason: `Together they took ${formatDuration(suggestion.dailySeconds)} a day`,
                buttonLabel: 'Set limit',
            };
        case 'scrollThresholdScreenCount':
            return {
                icon: ArrowDownToLine,
                title: `Stop feeds every ${DEFAULT_SCROLL_THRESHOLD} screens`,
                reason: `You scrolled ${formatCount(suggestion.dailyScreenCount, 'screen')} a day on distracting sites`,
                buttonLabel: 'Turn on',
            };
    }
}

/** Renders nothing once a suggestion for the week of `weekStartDate` has been answered. */
export function SuggestionSection({ suggestion, weekStartDate }: SuggestionSectionProps) {
    const services = useServices();
    const answeredWeekStartDate = useSetting('answeredWeekStartDate');
    const { confirmIfStrict, confirmationDialog } = useStrictConfirmation();
    if (!suggestion || answeredWeekStartDate === weekStartDate) {
        return null;
    }
    const { icon, title, reason, buttonLabel } = describeSuggestion(suggestion);

    return (
        <Section title="One thing to try">
            <Card style={layout.stack}>
                <View style={layout.row}>
                    <IconBox icon={icon} size={36} color="accent" />
                    <View style={layout.fill}>
                        <AppText weight="500">{title}</AppText>
                        <AppText variant="caption" color="textSecondary">
                            {reason}
                        </AppText>
                    </View>
                </View>
                <ButtonPair
                    secondary={{ label: 'Not now', onPress: () => dismissSuggestion(services, weekStartDate) }}
                    primary={{
                        label: buttonLabel,
                        onPress: () =>
                            confirmIfStrict({
                                title: `${title}?`,
                                confirmLabel: 'Confirm',
                                reversibleAt: getReversalTime(services, suggestion),
                                onConfirm: () => acceptSuggestion(services, suggestion, weekStartDate),
                            }),
                    }}
                />
            </Card>
            {confirmationDialog}
        </Section>
    );
}
