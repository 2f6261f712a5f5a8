import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useColors } from '../../hooks/useColors';
import { RADIUS, SPACING } from '../../theme/tokens';
import { PromptCard } from '../PromptCard';

const COLUMN_HEIGHTS = [20, 34, 28, 52, 44, 70, 58, 88, 64, 48, 56, 30];

export function NoUsageCard({ title, message }: { title: string; message: string }) {
    const colors = useColors();
    const navigation = useAppNavigation();
    const illustration = (
        <View style={styles.columns}>
            {COLUMN_HEIGHTS.map(height => (
                <View key={height} style={[styles.column, { height, backgroundColor: colors.surfaceVariant }]} />
            ))}
        </View>
    );
    return (
        <PromptCard
            illustration={illustration}
            title={title}
            message={message}
            button={{ label: 'Start browsing', onPress: () => navigation.popTo('Browser') }}
        />
    );
}

const styles = StyleSheet.create({
    columns: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm, marginTop: SPACING.sm },
    column: { flex: 1, borderRadius: RADIUS.sm },
});
