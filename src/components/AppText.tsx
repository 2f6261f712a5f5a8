import { StyleSheet, Text, type TextProps } from 'react-native';
import { useColors } from '../hooks/useColors';
import type { ColorRole } from '../theme/colors';
import { FONT_FAMILY, MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
    variant?: TextVariant;
    color?: ColorRole;
    weight?: '400' | '500' | '600' | '700';
    /** Gives all digits the same width, for text that changes. */
    isTabular?: boolean;
}

export function AppText({ variant = 'body', color = 'text', weight, isTabular, style, ...textProps }: AppTextProps) {
    const colors = useColors();
    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
            {...textProps}
            style={[
                styles.text,
                TEXT_STYLES[variant],
                { color: colors[color] },
                weight && { fontWeight: weight },
                isTabular && styles.tabular,
                style,
            ]}
        />
    );
}

const styles = StyleSheet.create({
    text: { fontFamily: FONT_FAMILY },
    tabular: { fontVariant: ['tabular-nums'] },
});
