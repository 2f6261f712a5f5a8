import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useWindowShape';
import { layout } from '../theme/layout';
import { ROW_HEIGHT, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface UsageRowProps {
    avatar: ReactNode;
    title: string;
    value: string;
    bar: ReactNode;
    onPress(): void;
    share?: string;
    note?: string;
    /** Lines below the bar, such as the site's sections. */
    details?: { label: string; value: string }[];
}

export function UsageRow({ avatar, title, value, bar, onPress, share, note, details = [] }: UsageRowProps) {
    const isLargeText = useIsLargeText();
    const detailTexts = details.map(detail => `${detail.label} ${detail.value}`);
    const label = [title, value, share, ...detailTexts, note].filter(Boolean).join(', ');
    return (
        <Touchable aria-label={label} onPress={onPress} style={[layout.row, styles.row]}>
            {!isLargeText && avatar}
            <View style={styles.content}>
                <View style={layout.spreadRow}>
                    <AppText weight="500" numberOfLines={1} ellipsizeMode="head" style={styles.truncatedText}>
                        {title}
                    </AppText>
                    <View style={styles.figures}>
                        <AppText variant="caption" weight="600" isTabular>
                            {value}
                        </AppText>
                        {share !== undefined && (
                            <AppText variant="caption" color="textSecondary" isTabular style={styles.share}>
                                {share}
                            </AppText>
                        )}
                    </View>
                </View>
                {bar}
                {details.map(detail => (
                    <View key={detail.label} style={layout.spreadRow}>
                        <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.truncatedText}>
                            {detail.label}
                        </AppText>
                        <AppText variant="caption" color="textSecondary" isTabular>
                            {detail.value}
                        </AppText>
                    </View>
                ))}
                {note !== undefined && (
                    <AppText variant="caption" color="textSecondary">
                        {note}
                    </AppText>
                )}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        alignItems: 'flex-start',
        minHeight: ROW_HEIGHT,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
    },
    content: { flex: 1, gap: 6 },
    truncatedText: { maxWidth: '100%' },
    figures: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
    share: { minWidth: 30, textAlign: 'right' },
});
