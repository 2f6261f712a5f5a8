import { dequal } from 'dequal';
import { hasIdenticalItems } from './lists';

/** Caches the result for each key. The cache is emptied whenever it reaches `maxSize`. */
export function memoizeByKey<Value, Key = string>(
    computeValue: (key: Key) => Value,
    maxSize = Infinity,
): (key: Key) => Value {
    const cache = new Map<Key, Value>();
    return key => {
        const cachedValue = cache.get(key);
        if (cachedValue !== undefined) {
            return cachedValue;
        }
        if (cache.size >= maxSize) {
            cache.clear();
        }
        const value = computeValue(key);
        cache.set(key, value);
        return value;
    };
}

/** Caches the result of the last call, for as long as each argument keeps its identity. */
export function memoizeLastCall<Arguments extends unknown[], Value>(computeValue: (...args: Arguments) => Value) {
    let lastCall: { args: Arguments; value: Value } | undefined;
    return (...args: Arguments): Value => {
        if (!lastCall || !hasIdenticalItems(lastCall.args, args)) {
            lastCall = { args, value: computeValue(...args) };
        }
        return lastCall.value;
    };
}

/** `previous` if it deeply equals `next`, so that a comparison by identity sees no change. */
export function reuseIfEqual<Value>(previous: Value, next: Value): Value {
    return dequal(previous, next) ? previous : next;
}

/** `{ ...value, ...changes }`, or `value` itself if that changes nothing. Without a JIT, the check costs less than the copy. */
export function updateFields<Value extends object>(value: Value, changes: Partial<Value>): Value {
    for (const key in changes) {
        if (changes[key] !== value[key]) {
            return { ...value, ...changes };
        }
    }
    return value;
}
