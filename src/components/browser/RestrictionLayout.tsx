import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useIsLandscape } from '../../hooks/useWindowShape';
import { useServices } from '../../hooks/useServices';
import { useSystemBack } from '../../hooks/useSystemBack';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { DecisionLayout } from '../DecisionLayout';
import { MetricTiles, type Metric } from '../MetricTiles';
import { ScreenBackground } from '../ScreenBackground';
import { TabCountButton } from './TabCountButton';

interface RestrictionLayoutProps {
    illustration: ReactNode;
    /** The lines of text. */
    children: ReactNode;
    metrics: Metric[];
    primaryButton: ReactNode;
    secondaryButton: ReactNode;
}

/** The frame of Blocked and of the interstitial. System Back leaves the site. */
export function RestrictionLayout({ illustration, children, metrics, ...buttons }: RestrictionLayoutProps) {
    const { browser, restrictions } = useServices();
    const isLandscape = useIsLandscape();

    useEffect(() => {
        Keyboard.dismiss();
        browser.dismissPageKeyboard();
    }, [browser]);
    useSystemBack(() => {
        restrictions.leaveRestrictedSite();
        return true;
    });

    return (
        <ScreenBackground>
            <View style={styles.header}>
                <TabCountButton />
            </View>
            <DecisionLayout {...buttons} contentStyle={[isLandscape && layout.row, styles.content]}>
                <View style={styles.illustration}>{illustration}</View>
                <View style={[styles.details, isLandscape && layout.fill]}>
                    <View style={styles.texts}>{children}</View>
                    <MetricTiles metrics={metrics} />
                </View>
            </DecisionLayout>
        </ScreenBackground>
    );
}

const styles = StyleSheet.create({
    header: { alignItems: 'flex-end', paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs },
    content: { justifyContent: 'center', gap: SPACING.xxl },
    illustration: { alignItems: 'center' },
    details: { gap: SPACING.xxl },
    texts: { gap: SPACING.xs },
});
