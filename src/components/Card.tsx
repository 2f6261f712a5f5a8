import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from '../hooks/useColors';
import { RADIUS, SPACING } from '../theme/tokens';

export function Card({ style, ...viewProps }: ViewProps) {
    const colors = useColors();
    return (
        <View
            {...viewProps}
            style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
        />
    );
}

const styles = StyleSheet.create({
    card: { padding: SPACING.lg, borderRadius: RADIUS.lg, borderWidth: 1 },
});
