import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from '../hooks/useColors';
import type { ColorRole } from '../theme/colors';
import { RADIUS } from '../theme/tokens';

interface FieldBoxProps extends ViewProps {
    borderColor?: ColorRole;
}

export const FIELD_PADDING = 14;

export function FieldBox({ borderColor = 'border', style, ...viewProps }: FieldBoxProps) {
    const colors = useColors();
    const colorStyle = { backgroundColor: colors.surfaceVariant, borderColor: colors[borderColor] };
    return <View {...viewProps} style={[styles.box, colorStyle, style]} />;
}

const styles = StyleSheet.create({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: FIELD_PADDING,
        borderRadius: RADIUS.md,
        borderWidth: 1,
    },
});
