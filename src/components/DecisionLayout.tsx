import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLandscape } from '../hooks/useWindowShape';
import { layout } from '../theme/layout';
import { SPACING } from '../theme/tokens';

interface DecisionLayoutProps {
    children: ReactNode;
    primaryButton: ReactNode;
    secondaryButton?: ReactNode;
    contentStyle?: StyleProp<ViewStyle>;
}

/** Scrolling content above one or two buttons that always stay in reach. */
export function DecisionLayout({ children, primaryButton, secondaryButton, contentStyle }: DecisionLayoutProps) {
    const insets = useSafeAreaInsets();
    const isLandscape = useIsLandscape();
    const paddingBottom = Math.max(insets.bottom, SPACING.lg);
    return (
        <>
            <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[layout.pageColumn, styles.content, contentStyle]}>
                {children}
            </ScrollView>
            <View style={[layout.pageColumn, styles.buttons, isLandscape && layout.row, { paddingBottom }]}>
                <View style={isLandscape && layout.fill}>{primaryButton}</View>
                {secondaryButton && <View style={isLandscape && layout.fill}>{secondaryButton}</View>}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingBottom: SPACING.sm },
    buttons: { gap: 10, paddingTop: SPACING.sm },
});
