import { sum } from 'd3-array';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCountdown } from '../../hooks/useCountdown';
import { useSetting } from '../../hooks/usePreferences';
import { useRuntimeState, useSiteRules, useTodayUsage } from '../../hooks/useRuntime';
import { useServices } from '../../hooks/useServices';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { getScrollStopDelaySec } from '../../tracking/scrolling';
import { formatCount, formatDuration } from '../../utils/formatting';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Columns } from '../Columns';
import { IconBox } from '../IconBox';
import { MetricTiles } from '../MetricTiles';
import { BottomSheet } from './BottomSheet';

const MESSAGE = 'This feed has no end, so here is one.';

function ScrollMetrics() {
    const { matchSite } = useSiteRules();
    const activeSec = useRuntimeState(state => state.session.activeSec);
    // Over all distracting sites, like the count that causes a stop.
    const screenCount = sum(useTodayUsage().totals, total =>
        matchSite(total).markedPattern ? total.scrolledScreenCount : 0,
    );
    return (
        <MetricTiles
            metrics={[
                { label: 'This visit', value: formatDuration(activeSec, Math.floor) },
                { label: 'Today', value: formatCount(Math.round(screenCount), 'screen') },
            ]}
        />
    );
}

function ContinueButton() {
    const { restrictions } = useServices();
    const remainingSec = useCountdown(useRuntimeState(state => getScrollStopDelaySec(state.session)));
    return (
        <Button
            label={remainingSec > 0 ? `Keep going in ${remainingSec}` : 'Keep going'}
            variant="secondary"
            isDisabled={remainingSec > 0}
            onPress={restrictions.continueToSite}
        />
    );
}

export function ScrollStopSheet({ onLeave }: { onLeave(): void }) {
    const title = `That’s ${useSetting('scrollThresholdScreenCount')} screens`;
    useAnnouncement(`${title}. ${MESSAGE}`);
    return (
        <BottomSheet onClose={onLeave}>
            <Columns gap={SPACING.lg}>
                <View style={styles.header}>
                    <IconBox icon={ArrowDownToLine} size={52} color="accent" />
                    <AppText role="heading" variant="title" style={[layout.centeredText, styles.title]}>
                        {title}
                    </AppText>
                    <AppText color="textSecondary" style={layout.centeredText}>
                        {MESSAGE}
                    </AppText>
                </View>
                <>
                    <ScrollMetrics />
                    <View style={styles.buttons}>
                        <Button label="I’m done" onPress={onLeave} />
                        <ContinueButton />
                    </View>
                </>
            </Columns>
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    header: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, paddingTop: 6 },
    title: { marginTop: 10 },
    buttons: { gap: 10, marginTop: 6 },
});
