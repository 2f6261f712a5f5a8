import type { ComponentPropsWithRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useAppColorScheme, useColors } from '../hooks/useColors';
import { TOUCH_TARGET_SIZE } from '../theme/tokens';
import { FONT_FAMILY, MAX_FONT_SCALES, TEXT_STYLES } from '../theme/typography';

/** A bare text input, to be placed in a FieldBox. */
export function AppTextInput({ style, ...inputProps }: ComponentPropsWithRef<typeof TextInput>) {
    const colors = useColors();
    const colorScheme = useAppColorScheme();
    return (
        <TextInput
            autoCapitalize="none"
            autoCorrect={false}
            disableFullscreenUI
            keyboardAppearance={colorScheme}
            maxFontSizeMultiplier={MAX_FONT_SCALES.body}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.accent}
            {...inputProps}
            style={[styles.input, { color: inputProps.readOnly ? colors.textSecondary : colors.text }, style]}
        />
    );
}

const styles = StyleSheet.create({
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH_TARGET_SIZE,
        padding: 0,
        fontFamily: FONT_FAMILY,
        fontSize: TEXT_STYLES.body.fontSize,
    },
});
