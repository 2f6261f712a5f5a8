import { useState } from 'react';
import type { PatternInputError } from '../utils/patternInput';

/** The text and error of a DomainField. Typing clears the error. */
export function useDomainField(initialText: string) {
    const [value, setValue] = useState(initialText);
    const [error, setError] = useState<PatternInputError>();

    function handleChangeText(text: string) {
        setValue(text);
        setError(undefined);
    }

    return { fieldProps: { value, error, onChangeText: handleChangeText }, setError };
}
