import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from './useServices';

/** Reports the keyboard to the runtime. Both platforms also emit these events for a text field inside a page. */
export function useKeyboardEvents() {
    const { runtime } = useServices();

    useEffect(() => {
        const setKeyboardOpen = (isKeyboardOpen: boolean) =>
            runtime.dispatch({ type: 'keyboardChanged', isKeyboardOpen });
        const subscriptions = [
            Keyboard.addListener('keyboardDidShow', () => setKeyboardOpen(true)),
            Keyboard.addListener('keyboardDidHide', () => setKeyboardOpen(false)),
        ];
        return () => {
            subscriptions.forEach(subscription => subscription.remove());
            // The services outlive an Android activity, which can be destroyed with its keyboard open.
            setKeyboardOpen(false);
        };
    }, [runtime]);
}
