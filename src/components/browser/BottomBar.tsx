import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../hooks/useColors';
import { PAGE_MARGIN, SPACING } from '../../theme/tokens';

/** The surface at the bottom of the Browser screen. */
export function BottomBar({ style, ...viewProps }: ViewProps) {
    const colors = useColors();
    const insets = useSafeAreaInsets();
    return (
        <View
            style={[
                styles.bar,
                { paddingBottom: insets.bottom, backgroundColor: colors.surface, borderColor: colors.border },
            ]}>
            <View {...viewProps} style={[styles.content, style]} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { borderTopWidth: 1 },
    content: { paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.sm },
});
