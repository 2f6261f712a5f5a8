import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import type { Option } from '../utils/lists';
import { Chip } from './Chip';

interface OptionChipsProps<Value> {
    /** Names the group for a screen reader. */
    label?: string;
    options: Option<Value>[];
    value: Value;
    onChange(value: Value): void;
}

/** A single choice among chips that share the width. */
export function OptionChips<Value>({ label, options, value, onChange }: OptionChipsProps<Value>) {
    return (
        <View role="radiogroup" aria-label={label} style={layout.chipRow}>
            {options.map(option => (
                <Chip
                    key={option.label}
                    role="radio"
                    label={option.label}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                    style={styles.chip}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    chip: { flexGrow: 1 },
});
