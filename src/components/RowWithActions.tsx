import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Row, type RowProps } from './Row';

interface RowWithActionsProps extends RowProps {
    /** Icon buttons. They sit beside the row, because a screen reader cannot reach a button inside a button. */
    children: ReactNode;
}

export function RowWithActions({ children, trailing = null, ...rowProps }: RowWithActionsProps) {
    return (
        <View style={styles.container}>
            <View style={styles.row}>
                <Row {...rowProps} trailing={trailing} />
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
    row: { flex: 1, marginRight: -SPACING.lg },
});
