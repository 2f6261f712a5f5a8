import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';

/** An explanation below a card. */
export function HelpText({ children }: { children: ReactNode }) {
    return (
        <AppText variant="caption" color="textSecondary" style={styles.text}>
            {children}
        </AppText>
    );
}

const styles = StyleSheet.create({
    text: { marginTop: SPACING.md, paddingHorizontal: 2 },
});
