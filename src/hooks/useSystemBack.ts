import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Handles Android's Back while the screen is focused. `onBack` returns false to let the system handle it. */
export function useSystemBack(onBack: () => boolean) {
    const isFocused = useIsFocused();
    const handleBack = useEffectEvent(onBack);

    useEffect(() => {
        const subscription = isFocused ? BackHandler.addEventListener('hardwareBackPress', () => handleBack()) : null;
        return () => subscription?.remove();
    }, [isFocused]);
}
