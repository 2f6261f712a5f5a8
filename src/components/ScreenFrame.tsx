import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useIsLargeText } from '../hooks/useWindowShape';
import { layout } from '../theme/layout';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { guardLastTap } from './doubleTapGuard';
import { IconButton } from './IconButton';
import { ScreenBackground } from './ScreenBackground';
import { Snackbar } from './Snackbar';

export interface ScreenFrameProps {
    title: string;
    subtitle: string;
    action?: ReactNode;
    /** A ScrollContent or a GroupedList. */
    children: ReactNode;
}

export function ScreenFrame({ title, subtitle, action, children }: ScreenFrameProps) {
    const navigation = useAppNavigation();
    const isLargeText = useIsLargeText();
    const insets = useSafeAreaInsets();

    // A double tap on the control that opens the screen must change nothing on it.
    useLayoutEffect(guardLastTap, []);

    return (
        <ScreenBackground>
            <View style={[layout.pageColumn, layout.row, styles.header]}>
                <IconButton icon={ChevronLeft} label="Back" variant="outlined" onPress={() => navigation.goBack()} />
                <View style={layout.fill}>
                    {/* Only a domain is long enough to be truncated, and its end names the site. */}
                    <AppText
                        role="heading"
                        variant="title"
                        numberOfLines={isLargeText ? 2 : 1}
                        ellipsizeMode="head"
                        adjustsFontSizeToFit
                        minimumFontScale={0.7}>
                        {title}
                    </AppText>
                    <AppText variant="caption" color="textSecondary" numberOfLines={2} maxFontSizeMultiplier={1.4}>
                        {subtitle}
                    </AppText>
                </View>
                {action}
            </View>
            <View style={layout.fill}>
                {children}
                <Snackbar bottomInset={insets.bottom} />
            </View>
        </ScreenBackground>
    );
}

const styles = StyleSheet.create({
    header: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
