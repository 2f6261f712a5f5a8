import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLandscape } from '../hooks/useWindowShape';
import { layout } from '../theme/layout';
import { SPACING } from '../theme/tokens';
import { ScrollArea } from './ScrollArea';

interface DecisionLayoutProps {
    children: ReactNode;
    primaryButton: ReactNode;
    secondaryButton?: ReactNode;
    /** Drawn over the content, so that it never covers the buttons. */
    overlay?: ReactNode;
    contentStyle?: StyleProp<ViewStyle>;
}

/** Scrolling content above one or two buttons that always stay in reach. */
export function DecisionLayout({
    children,
    primaryButton,
    secondaryButton,
    overlay,
    contentStyle,
}: DecisionLayoutProps) {
    const insets = useSafeAreaInsets();
    const isLandscape = useIsLandscape();
    const paddingBottom = Math.max(insets.bottom, SPACING.lg);
    return (
        <>
            <View style={layout.fill}>
                <ScrollArea contentContainerStyle={[layout.pageColumn, styles.content, contentStyle]}>
                    {children}
                </ScrollArea>
                {overlay}
            </View>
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
