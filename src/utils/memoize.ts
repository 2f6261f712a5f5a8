/** Caches the result for each key. The cache is emptied whenever it reaches `maxSize`. */
export function memoizeByKey<Value>(computeValue: (key: string) => Value, maxSize = Infinity): (key: string) => Value {
    const cache = new Map<string, Value>();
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
