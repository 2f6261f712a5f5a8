import { useWindowDimensions, View } from 'react-native';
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

// The chips wrap when large text needs more than the row offers.
const MIN_ROW_WIDTH = 216;

/** A single choice among chips that share the width. */
export function OptionChips<Value>({ label, options, value, onChange }: OptionChipsProps<Value>) {
    const { fontScale } = useWindowDimensions();
    return (
        <View role="radiogroup" aria-label={label} style={layout.chipRow}>
            {options.map(option => (
                <Chip
                    key={option.label}
                    role="radio"
                    label={option.label}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                    style={{ flexGrow: 1, flexBasis: (MIN_ROW_WIDTH * fontScale) / options.length }}
                />
            ))}
        </View>
    );
}
