import type { Unsubscribe } from '../types/device';

export interface Emitter<Value> {
    subscribe(listener: (value: Value) => void): Unsubscribe;
    emitValue(value: Value): void;
}

export function createEmitter<Value>(): Emitter<Value> {
    const listeners = new Set<(value: Value) => void>();
    return {
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        emitValue: value => [...listeners].forEach(listener => listener(value)),
    };
}
