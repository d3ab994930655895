/** Computes once for each list of plain arguments. */
export function memoize(compute) {
    const results = new Map();
    return (...args) => {
        const key = args.join();
        if (!results.has(key)) results.set(key, compute(...args));
        return results.get(key);
    };
}
