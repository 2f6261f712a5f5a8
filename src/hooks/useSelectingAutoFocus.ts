import { useEffect, useRef, type ComponentRef } from 'react';
import { Platform, type TextInput } from 'react-native';

// On iOS, `autoFocus` skips `selectTextOnFocus`, which only the focus command applies.
const CAN_AUTO_FOCUS = Platform.OS !== 'ios';

/** Returns the props that focus a text input on mount, with its text selected. */
export function useSelectingAutoFocus() {
    const ref = useRef<ComponentRef<typeof TextInput>>(null);

    useEffect(() => {
        if (!CAN_AUTO_FOCUS) {
            ref.current?.focus();
        }
    }, []);

    return { ref, autoFocus: CAN_AUTO_FOCUS, selectTextOnFocus: true };
}
