import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SectionProps {
    title: string;
    action?: { label: string; accessibilityLabel?: string; onPress(): void };
    /** Reduces the space above, for a section directly below the screen header. */
    isFirst?: boolean;
    children?: ReactNode;
}

export function Section({ title, action, isFirst, children }: SectionProps) {
    return (
        <View style={isFirst && styles.first}>
            <View style={styles.heading}>
                <AppText role="heading" variant="overline" color="textSecondary" style={[layout.fill, styles.title]}>
                    {title}
                </AppText>
                {action && (
                    <Touchable aria-label={action.accessibilityLabel} onPress={action.onPress} style={styles.action}>
                        <AppText variant="caption" weight="600" color="accent">
                            {action.label}
                        </AppText>
                    </Touchable>
                )}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    first: { marginTop: -SPACING.md },
    heading: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'flex-end', paddingHorizontal: 2 },
    title: { paddingTop: SPACING.lg, paddingBottom: 10 },
    action: {
        minWidth: TOUCH_TARGET_SIZE,
        minHeight: TOUCH_TARGET_SIZE,
        alignItems: 'flex-end',
        justifyContent: 'flex-end',
        paddingLeft: SPACING.sm,
        paddingBottom: SPACING.sm,
    },
});
