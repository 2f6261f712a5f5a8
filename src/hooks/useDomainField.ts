import { useState } from 'react';
import type { DomainInputError } from '../utils/domain';

/** The text and error of a DomainField. Typing clears the error. */
export function useDomainField(initialText: string) {
    const [value, setValue] = useState(initialText);
    const [error, setError] = useState<DomainInputError>();

    function handleChangeText(text: string) {
        setValue(text);
        setError(undefined);
    }

    return { fieldProps: { value, error, onChangeText: handleChangeText }, setError };
}
