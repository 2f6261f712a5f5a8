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
    contentStyle?: StyleProp<ViewStyle>;
}

/** Scrolling content above one or two buttons that always stay in reach. */
export function DecisionLayout({ children, primaryButton, secondaryButton, contentStyle }: DecisionLayoutProps) {
    const insets = useSafeAreaInsets();
    const isLandscape = useIsLandscape();
    const paddingBottom = Math.max(insets.bottom, SPACING.lg);
    return (
        <>
            <ScrollArea contentContainerStyle={[layout.pageColumn, styles.content, contentStyle]}>
                {children}
            </ScrollArea>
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
