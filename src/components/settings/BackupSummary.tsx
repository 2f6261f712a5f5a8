import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MAX_LIST_LENGTH } from '../../constants/limits';
import { useSetting } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { mergeBookmarks } from '../../tracking/backupMerge';
import type { Backup } from '../../types/backup';
import { formatCount } from '../../utils/formatting';
import { AppText } from '../AppText';
import { Card } from '../Card';

const EFFECT_TEXT =
    'Its settings and limits replace yours. Its bookmarks are added, and its history fills in your past days.';
const STRICT_EFFECT_TEXT =
    'Strict mode is on, so only usage and bookmarks are restored. Your settings and limits stay as they are.';

/** At least as wide as its label, which a third of a dialog is not. */
function CountTile({ label, count }: { label: string; count: number }) {
    return (
        <Card accessible aria-label={`${label}, ${count}`} style={styles.tile}>
            <AppText variant="overline" color="textSecondary">
                {label}
            </AppText>
            <AppText variant="title">{count}</AppText>
        </Card>
    );
}

/** What `backup` holds, and what restoring it would do now. */
export function BackupSummary({ backup }: { backup: Backup }) {
    const { days, preferences, bookmarks, omittedDayCount } = backup;
    const isStrictModeEnabled = useSetting('isStrictModeEnabled');
    const localBookmarks = useStore(useServices().bookmarks.store).value;
    const { omittedCount } = mergeBookmarks(localBookmarks, bookmarks);
    const warnings = [
        !isStrictModeEnabled && preferences.settings.isStrictModeEnabled && 'It has strict mode on.',
        omittedCount > 0 &&
            `${formatCount(omittedCount, 'bookmark')} won’t fit, because you can have up to ${MAX_LIST_LENGTH}.`,
        omittedDayCount > 0 && `${formatCount(omittedDayCount, 'day')} outside the last six months will be left out.`,
    ].filter(Boolean);

    return (
        <>
            <View style={layout.wrapRow}>
                <CountTile label="Days" count={days.length} />
                <CountTile label="Limits" count={preferences.domainLimits.length} />
                <CountTile label="Bookmarks" count={bookmarks.length} />
            </View>
            <AppText color="textSecondary">{isStrictModeEnabled ? STRICT_EFFECT_TEXT : EFFECT_TEXT}</AppText>
            {warnings.length > 0 && <AppText color="warningText">{warnings.join(' ')}</AppText>}
        </>
    );
}

const styles = StyleSheet.create({
    tile: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: 10, paddingVertical: SPACING.md },
});
