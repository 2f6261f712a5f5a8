import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

interface PromptCardProps {
    illustration: ReactNode;
    title: string;
    message: string;
    button?: ComponentProps<typeof Button>;
}

/** An empty or error state among other content. */
export function PromptCard({ illustration, title, message, button }: PromptCardProps) {
    return (
        <Card style={styles.card}>
            {illustration}
            <View style={styles.texts}>
                <AppText role="heading" variant="headline">
                    {title}
                </AppText>
                <AppText color="textSecondary">{message}</AppText>
            </View>
            {button && <Button {...button} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.lg, padding: SPACING.xl },
    texts: { gap: SPACING.xs },
});
