import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import Moon from 'lucide-react-native/icons/moon';
import { View } from 'react-native';
import { DEFAULT_SCROLL_THRESHOLD } from '../../constants/presets';
import { useApplySuggestion } from '../../hooks/useApplySuggestion';
import { useSetting } from '../../hooks/usePreferences';
import { useRuntimeState } from '../../hooks/useRuntime';
import { useServices } from '../../hooks/useServices';
import { layout } from '../../theme/layout';
import type { ReviewSuggestion } from '../../tracking/reports/reviewSuggestion';
import { LATE_NIGHT_START_HOUR } from '../../tracking/reports/weeklyReview';
import { isStrictModeInForce } from '../../tracking/strictMode';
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
                resultMessage: 'Bedtime is on',
            };
        case 'domainLimits':
            return {
                icon: Hourglass,
                title: `Limit ${getUnicodeDomain(suggestion.domain)} to ${formatMinutes(suggestion.dailyMinutes)} a day`,
                reason: `It took ${formatDuration(suggestion.dailySeconds)} a day`,
                buttonLabel: 'Set limit',
                resultMessage: 'Limit added',
            };
        case 'aggregateLimit':
            return {
                icon: Layers,
                title: `Limit all distracting sites to ${formatMinutes(suggestion.dailyMinutes)} a day`,
                reason: `Together they took ${formatDuration(suggestion.dailySeconds)} a day`,
                buttonLabel: 'Set limit',
                resultMessage: 'Shared limit is on',
            };
        case 'scrollThresholdScreenCount':
            return {
                icon: ArrowDownToLine,
                title: `Stop feeds every ${DEFAULT_SCROLL_THRESHOLD} screens`,
                reason: `You scrolled ${formatCount(suggestion.dailyScreenCount, 'screen')} a day on distracting sites`,
                buttonLabel: 'Turn on',
                resultMessage: 'Scroll stops are on',
            };
    }
}

/** Renders nothing once a suggestion for the week of `weekStartDate` has been answered. */
export function SuggestionSection({ suggestion, weekStartDate }: SuggestionSectionProps) {
    const { preferences, rules, snackbar } = useServices();
    const applySuggestion = useApplySuggestion();
    const isStrict = useRuntimeState(isStrictModeInForce);
    const answeredWeekStartDate = useSetting('answeredWeekStartDate');
    const { confirmIfStrict, confirmationDialog } = useStrictConfirmation();
    if (!suggestion || answeredWeekStartDate === weekStartDate) {
        return null;
    }
    const { icon, title, reason, buttonLabel, resultMessage } = describeSuggestion(suggestion);

    const recordAnswer = () => preferences.updateSettings({ answeredWeekStartDate: weekStartDate });
    const acceptSuggestion = () => {
        const result = applySuggestion(suggestion);
        recordAnswer();
        if (result.errorMessage !== undefined) {
            snackbar.showMessage(result.errorMessage);
            return;
        }
        const undoSuggestion = () => {
            rules.requestChange(result.undoChange);
            preferences.updateSettings({ answeredWeekStartDate });
        };
        snackbar.showMessage(resultMessage, isStrict ? undefined : undoSuggestion);
    };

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
                    secondary={{ label: 'Not now', onPress: recordAnswer }}
                    primary={{
                        label: buttonLabel,
                        onPress: () =>
                            confirmIfStrict({
                                title: `${title}?`,
                                confirmLabel: 'Confirm',
                                onConfirm: acceptSuggestion,
                            }),
                    }}
                />
            </Card>
            {confirmationDialog}
        </Section>
    );
}
