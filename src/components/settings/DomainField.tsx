import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { getMobileParentDomain } from '../../utils/domain';
import { parsePatternInput, type PatternInputError } from '../../utils/patternInput';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { FormField, type FormFieldProps } from '../FormField';

interface DomainFieldProps extends Omit<FormFieldProps, 'label' | 'errorMessage'> {
    value: string;
    error: PatternInputError | undefined;
    onChangeText(text: string): void;
}

export function DomainField({ error, ...fieldProps }: DomainFieldProps) {
    const suggestion =
        error?.suggestions?.[0] ?? getMobileParentDomain(parsePatternInput(fieldProps.value).pattern ?? '');
    return (
        <View style={layout.tightStack}>
            <FormField
                {...fieldProps}
                label="Site"
                placeholder="example.com"
                keyboardType="url"
                returnKeyType="done"
                errorMessage={error?.message}
            />
            {!error && (
                <AppText variant="caption" color="textSecondary">
                    Its subdomains are covered too.
                </AppText>
            )}
            {suggestion !== null && !fieldProps.readOnly && (
                <View style={layout.chipRow}>
                    <Chip label={`Use ${suggestion}`} onPress={() => fieldProps.onChangeText(suggestion)} />
                </View>
            )}
        </View>
    );
}
