import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../hooks/useColors';
import { PAGE_MARGIN, SPACING } from '../../theme/tokens';

/** The surface at the bottom of the Browser screen. */
export function BottomBarSurface({ style, children }: ViewProps) {
    const colors = useColors();
    return (
        <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }, style]}>
            {children}
        </View>
    );
}

/** Pads its content and keeps it above the bottom inset. */
export function BottomBar({ style, ...viewProps }: ViewProps) {
    const insets = useSafeAreaInsets();
    return (
        <BottomBarSurface style={{ paddingBottom: insets.bottom }}>
            <View {...viewProps} style={[styles.content, style]} />
        </BottomBarSurface>
    );
}

const styles = StyleSheet.create({
    bar: { borderTopWidth: 1 },
    content: { paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.sm },
});
