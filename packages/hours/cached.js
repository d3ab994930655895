/** Remembers up to `maxSize` results of a function with one argument. */
export function cached(compute, maxSize) {
    const results = new Map();
    return (key) => {
        if (!results.has(key)) {
            if (results.size >= maxSize) results.clear();
            results.set(key, compute(key));
        }
        return results.get(key);
    };
}
