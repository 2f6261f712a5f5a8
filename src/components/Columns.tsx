import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLandscape } from '../hooks/useWindowShape';
import { layout } from '../theme/layout';
import { SPACING } from '../theme/tokens';

interface ColumnsProps {
    gap?: number;
    children: [ReactNode, ReactNode];
}

/** Two parts, stacked in portrait and side by side in landscape. */
export function Columns({ gap = SPACING.md, children: [firstPart, secondPart] }: ColumnsProps) {
    const isLandscape = useIsLandscape();
    const columnStyle = [layout.stack, isLandscape && layout.fill];
    return (
        <View style={[{ gap }, isLandscape && styles.sideBySide]}>
            {firstPart && <View style={columnStyle}>{firstPart}</View>}
            <View style={columnStyle}>{secondPart}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    sideBySide: { flexDirection: 'row' },
});
