import type { Lifecycle, LifecycleState } from '../src/types/device';
import { createEmitter } from '../src/utils/emitter';

export interface FakeLifecycle extends Lifecycle {
    setState(state: LifecycleState): void;
}

export function createFakeLifecycle(): FakeLifecycle {
    const emitter = createEmitter<LifecycleState>();
    let state: LifecycleState = 'active';

    return {
        getState: () => state,
        subscribe: emitter.subscribe,
        setState(newState) {
            if (newState !== state) {
                state = newState;
                emitter.emitValue(state);
            }
        },
    };
}
