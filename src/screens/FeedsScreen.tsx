import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import { StyleSheet } from 'react-native';
import { HelpText } from '../components/HelpText';
import { MetricTiles } from '../components/MetricTiles';
import { OptionChips } from '../components/OptionChips';
import { HistoryLoadCard } from '../components/reports/HistoryLoadCard';
import { RowGroup } from '../components/RowGroup';
import { ScrollContent } from '../components/ScrollContent';
import { Section } from '../components/Section';
import { DistractingSitesSection } from '../components/settings/DistractingSitesSection';
import { EditorFrame } from '../components/settings/EditorFrame';
import { RuleSwitch } from '../components/settings/RuleSwitch';
import { SettingSwitch } from '../components/settings/SettingSwitch';
import { TimingNote } from '../components/settings/TimingNote';
import { DEFAULT_SCROLL_THRESHOLD, SCROLL_THRESHOLDS } from '../constants/presets';
import { useArePreferencesLoaded } from '../hooks/useLoadState';
import { usePendingChange, usePreference, useSetting } from '../hooks/usePreferences';
import { useScrollSummary } from '../hooks/useReports';
import { useServices } from '../hooks/useServices';
import { useEffectiveTimeText } from '../hooks/useStrictMode';
import { SPACING } from '../theme/tokens';
import type { Settings } from '../types/settings';
import { formatCount, formatInteger } from '../utils/formatting';

const RULE = 'scrollThresholdScreenCount';
const THRESHOLD_OPTIONS = SCROLL_THRESHOLDS.map(value => ({ value, label: formatCount(value, 'screen') }));

function ThresholdTimingNote() {
    const timeText = useEffectiveTimeText();
    const replacementText = usePendingChange({ rule: RULE }) ? ' Either replaces the waiting change.' : '';
    return (
        <TimingNote
            text={`Strict mode: fewer screens apply now, more ${timeText}.${replacementText}`}
            style={styles.note}
        />
    );
}

function ScrollStopControls({ dailyScreenCount }: { dailyScreenCount: number }) {
    const { rules, preferences } = useServices();
    const threshold = useSetting(RULE);
    const isStrict = useSetting('isStrictModeEnabled');
    const isOn = threshold !== null;
    const toggledThreshold = isOn ? null : DEFAULT_SCROLL_THRESHOLD;

    function requestThreshold(value: Settings[typeof RULE]) {
        rules.requestChange({ rule: RULE, value });
        preferences.updateSettings({ isScrollStopOfferAnswered: true });
    }

    return (
        <>
            <RowGroup>
                <RuleSwitch
                    icon={ArrowDownToLine}
                    iconColor="accent"
                    title="Scroll stops"
                    description="On your distracting sites"
                    isOn={isOn}
                    change={{ rule: RULE, value: toggledThreshold }}
                    onPress={() => requestThreshold(toggledThreshold)}
                />
            </RowGroup>
            <Section title="Stop every">
                <OptionChips
                    label="Stop every"
                    options={THRESHOLD_OPTIONS}
                    value={threshold}
                    onChange={requestThreshold}
                />
                {isStrict && isOn && <ThresholdTimingNote />}
                <HelpText>
                    A short video counts as one screen.
                    {dailyScreenCount > 0 &&
                        ` You scroll about ${formatCount(dailyScreenCount, 'screen')} a day on these sites.`}
                </HelpText>
            </Section>
        </>
    );
}

export function FeedsScreen() {
    const { report, loadStatus } = useScrollSummary();
    const isStrict = useSetting('isStrictModeEnabled');
    const hasSites = usePreference('distractingDomains').length > 0;
    const isLoaded = useArePreferencesLoaded('settings', 'pendingChanges');
    const metrics = [
        { label: 'Stops', value: report ? formatInteger(report.scrollStopCount) : '—' },
        { label: 'You left', value: report ? formatCount(report.exitCount, 'time') : '—' },
    ];
    return (
        <EditorFrame isLoaded={isLoaded} title="Feeds" subtitle="Give endless pages an end">
            <ScrollContent>
                <ScrollStopControls dailyScreenCount={Math.round(report?.dailyDistractingScreenCount ?? 0)} />
                {!hasSites && <DistractingSitesSection />}
                <Section title="YouTube">
                    <RowGroup>
                        <SettingSwitch name="shouldHideYouTubeRecommendations" />
                        <SettingSwitch name="shouldHideYouTubeShorts" />
                    </RowGroup>
                    {isStrict && <HelpText>These two apply now, also in strict mode.</HelpText>}
                </Section>
                <Section title="Last 7 days">
                    {loadStatus.isReadFailing ? <HistoryLoadCard {...loadStatus} /> : <MetricTiles metrics={metrics} />}
                </Section>
            </ScrollContent>
        </EditorFrame>
    );
}

const styles = StyleSheet.create({
    note: { marginTop: SPACING.sm },
});
