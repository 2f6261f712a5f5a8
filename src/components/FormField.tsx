import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { layout } from '../theme/layout';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { FIELD_PADDING, FieldBox } from './FieldBox';
import { FieldError } from './FieldError';

export interface FormFieldProps extends TextInputProps {
    label: string;
    errorMessage?: string;
    /** A button to the right of the field. */
    action?: ReactNode;
}

export function FormField({ label, errorMessage, action, ...inputProps }: FormFieldProps) {
    const [isFocused, setFocused] = useState(false);
    const validBorderColor = isFocused ? 'accent' : 'border';
    return (
        <View style={layout.tightStack}>
            <AppText variant="overline" color="textSecondary" aria-hidden>
                {label}
            </AppText>
            <View style={styles.row}>
                <FieldBox borderColor={errorMessage ? 'danger' : validBorderColor} style={styles.box}>
                    <AppTextInput
                        {...inputProps}
                        aria-label={label}
                        onFocus={() => setFocused(true)}
                        onBlur={() => setFocused(false)}
                    />
                </FieldBox>
                {action}
            </View>
            <FieldError message={errorMessage} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    box: { flex: 1, paddingRight: FIELD_PADDING },
});
