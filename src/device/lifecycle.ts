import { AppState } from 'react-native';
import type { Lifecycle, LifecycleState } from '../types/device';

// AppState also reports 'unknown' and null during launch.
function getLifecycleState(appState: string | null): LifecycleState {
    return appState === 'active' || appState === 'background' ? appState : 'inactive';
}

export function createPhoneLifecycle(): Lifecycle {
    return {
        getState: () => getLifecycleState(AppState.currentState),
        subscribe(listener) {
            const subscription = AppState.addEventListener('change', appState => listener(getLifecycleState(appState)));
            return () => subscription.remove();
        },
    };
}
