import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useIsLandscape, useIsNarrow } from '../../hooks/useWindowShape';
import { useOverlayHeights } from '../../hooks/useOverlayHeights';
import { useServices } from '../../hooks/useServices';
import { useSystemBack } from '../../hooks/useSystemBack';
import { layout } from '../../theme/layout';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { DecisionLayout } from '../DecisionLayout';
import { MetricTiles, type Metric } from '../MetricTiles';
import { ScreenBackground } from '../ScreenBackground';
import { Snackbar } from '../Snackbar';
import { TabCountButton } from './TabCountButton';

interface RestrictionLayoutProps {
    illustration: ReactNode;
    /** The lines of text. */
    children: ReactNode;
    metrics: Metric[];
    /** Cards below the metrics. */
    details?: ReactNode;
    primaryButton: ReactNode;
    secondaryButton: ReactNode;
}

/** The frame of Blocked and of the interstitial. System Back leaves the site. */
export function RestrictionLayout({ illustration, children, metrics, details, ...buttons }: RestrictionLayoutProps) {
    const { browser, restrictions } = useServices();
    const isLandscape = useIsLandscape();
    const gap = useIsNarrow() ? SPACING.md : SPACING.xxl;
    const bannerHeight = useOverlayHeights().banner;
    // Landscape has no height to spare, and its corner is free for the tabs button.
    const isHeaderOverlaid = isLandscape && bannerHeight === 0;

    useEffect(() => {
        Keyboard.dismiss();
        browser.dismissPageKeyboard();
    }, [browser]);
    useSystemBack(() => {
        // Returning false would not exit, because the navigator would pop this screen instead.
        if (restrictions.leaveRestrictedSite().shouldExitApp) {
            BackHandler.exitApp();
        }
        return true;
    });

    return (
        <ScreenBackground>
            <View
                testID="restrictionHeader"
                style={[
                    styles.header,
                    isHeaderOverlaid && styles.overlaidHeader,
                    { minHeight: bannerHeight + SPACING.lg },
                ]}>
                <TabCountButton />
            </View>
            <DecisionLayout
                {...buttons}
                overlay={<Snackbar />}
                contentStyle={[isLandscape && layout.row, styles.content, { gap }]}>
                <View style={styles.illustration}>{illustration}</View>
                <View style={[{ gap }, isLandscape && layout.fill]}>
                    <View style={styles.texts}>{children}</View>
                    <View style={layout.tightStack}>
                        {metrics.length > 0 && <MetricTiles metrics={metrics} />}
                        {details}
                    </View>
                </View>
            </DecisionLayout>
        </ScreenBackground>
    );
}

const styles = StyleSheet.create({
    header: { alignItems: 'flex-end', paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs },
    overlaidHeader: { marginBottom: SPACING.sm - TOUCH_TARGET_SIZE, zIndex: 1, pointerEvents: 'box-none' },
    content: { justifyContent: 'center' },
    illustration: { alignItems: 'center' },
    texts: { gap: SPACING.xs },
});
