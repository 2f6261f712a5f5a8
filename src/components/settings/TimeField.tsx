import { StyleSheet, View } from 'react-native';
import { ROW_HEIGHT } from '../../theme/tokens';
import { MAX_FONT_SCALES, TEXT_STYLES } from '../../theme/typography';
import { updateTimeText, type TimeText } from '../../utils/timeOfDay';
import { AppText } from '../AppText';
import { AppTextInput } from '../AppTextInput';
import { FieldBox } from '../FieldBox';

interface TimeFieldProps {
    label: string;
    text: TimeText;
    hasError: boolean;
    onChange(text: TimeText): void;
    onBlur(): void;
}

export function TimeField({ label, text, hasError, onChange, onBlur }: TimeFieldProps) {
    function renderInput(part: keyof TimeText) {
        return (
            <AppTextInput
                aria-label={`${label} ${part}`}
                value={text[part]}
                onChangeText={partText => onChange(updateTimeText(text, part, partText))}
                onBlur={onBlur}
                selectTextOnFocus
                keyboardType="number-pad"
                returnKeyType="done"
                maxFontSizeMultiplier={MAX_FONT_SCALES.title}
                style={[styles.input, { textAlign: part === 'hour' ? 'right' : 'left' }]}
            />
        );
    }

    return (
        <View style={styles.field}>
            <AppText variant="caption" weight="500" color="textSecondary">
                {label}
            </AppText>
            <FieldBox borderColor={hasError ? 'danger' : 'border'} style={styles.box}>
                {renderInput('hour')}
                <AppText variant="title" aria-hidden>
                    :
                </AppText>
                {renderInput('minute')}
            </FieldBox>
        </View>
    );
}

const styles = StyleSheet.create({
    field: { flex: 1, gap: 6 },
    box: { gap: 2, paddingLeft: 0 },
    input: {
        minHeight: ROW_HEIGHT,
        fontSize: TEXT_STYLES.title.fontSize,
        fontWeight: '600',
        fontVariant: ['tabular-nums'],
    },
});
