import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { layout } from '../theme/layout';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconBox } from './IconBox';

interface MessagePanelProps {
    icon: LucideIcon;
    title: string;
    message: string;
    detail?: string;
    button: ComponentProps<typeof Button>;
}

/** Fills its parent with a centered message and the one thing to do about it. */
export function MessagePanel({ icon, title, message, detail, button }: MessagePanelProps) {
    return (
        <ScrollView contentContainerStyle={styles.panel}>
            <IconBox icon={icon} size={64} />
            <AppText role="heading" variant="title" style={[layout.centeredText, styles.title]}>
                {title}
            </AppText>
            <AppText color="textSecondary" style={[layout.centeredText, styles.message]}>
                {message}
            </AppText>
            {detail !== undefined && (
                <AppText
                    selectable
                    variant="caption"
                    weight="500"
                    color="textSecondary"
                    style={[layout.centeredText, styles.message]}>
                    {detail}
                </AppText>
            )}
            <Button {...button} style={styles.button} />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.xxl },
    title: { marginTop: SPACING.md },
    message: { width: '100%', maxWidth: 290 },
    button: { minWidth: 160, marginTop: SPACING.lg },
});
