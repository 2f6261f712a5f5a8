import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';

export function CardHeading({ title, badge }: { title: string; badge: ReactNode }) {
    return (
        <View style={[layout.spreadRow, styles.heading]}>
            <AppText role="heading" variant="overline" color="textSecondary">
                {title}
            </AppText>
            {badge}
        </View>
    );
}

const styles = StyleSheet.create({
    // As high as a badge, so that the card does not move when one appears.
    heading: { minHeight: SPACING.xxl },
});
