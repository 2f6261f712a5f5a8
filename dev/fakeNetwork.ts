import type { Network } from '../src/types/device';
import { createEmitter } from '../src/utils/emitter';

interface FakeNetwork extends Network {
    setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
    const emitter = createEmitter<boolean>();
    let isOnline = true;

    return {
        isOnline: () => isOnline,
        subscribe: emitter.subscribe,
        setOnline(isNowOnline) {
            if (isNowOnline !== isOnline) {
                isOnline = isNowOnline;
                emitter.emitValue(isOnline);
            }
        },
    };
}
