import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { getMobileParentDomain, resolveDomainAlias } from '../../utils/domain';
import type { Option } from '../../utils/lists';
import { parsePatternInput, type PatternInputError } from '../../utils/patternInput';
import { formatPatternAddress, getPatternKey, parsePatternKey } from '../../utils/sitePattern';
import { Chip } from '../Chip';
import { FormField, type FormFieldProps } from '../FormField';

interface DomainFieldProps extends Omit<FormFieldProps, 'label' | 'errorMessage'> {
    value: string;
    error: PatternInputError | undefined;
    /** Chips that fill the field. Their values are pattern keys. */
    options: Option<string>[];
    onChangeText(text: string): void;
}

/** A mobile host or an alias covers only itself, so its main domain is offered. */
function listMainDomainPatterns(pattern: string): string[] {
    const { domain, pathPrefix } = parsePatternKey(pattern);
    const mainDomain = resolveDomainAlias(getMobileParentDomain(domain) ?? domain);
    return mainDomain === domain ? [] : [getPatternKey({ domain: mainDomain, pathPrefix })];
}

export function DomainField({ error, options, ...fieldProps }: DomainFieldProps) {
    const { pattern = '', error: parseError } = parsePatternInput(fieldProps.value);
    const suggestions = parseError?.suggestions ?? listMainDomainPatterns(pattern);
    const fillField = (patternKey: string) => fieldProps.onChangeText(formatPatternAddress(patternKey));
    return (
        <View style={styles.field}>
            <FormField
                {...fieldProps}
                label="Site"
                placeholder="example.com"
                keyboardType="url"
                returnKeyType="done"
                errorMessage={error?.message}
            />
            {!fieldProps.readOnly && suggestions.length + options.length > 0 && (
                <View style={layout.chipRow}>
                    {suggestions.map(suggestion => (
                        <Chip
                            key={suggestion}
                            label={`Use ${formatPatternAddress(suggestion)}`}
                            onPress={() => fillField(suggestion)}
                        />
                    ))}
                    {options.map(({ value, label }) => (
                        <Chip
                            key={value}
                            hasPadding
                            role="radio"
                            label={label}
                            isSelected={value === pattern}
                            onPress={() => fillField(value)}
                        />
                    ))}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: SPACING.xs },
});
