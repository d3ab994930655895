/** Shares out `total`, giving no holder more than `each`. */
export function createQuota({ total = Infinity, each }) {
    const held = new Map();
    let used = 0;

    function add(holder, amount) {
        used += amount;
        held.set(holder, (held.get(holder) ?? 0) + amount);
        if (held.get(holder) === 0) held.delete(holder);
    }

    return {
        take(holder, amount = 1) {
            const fits =
                used + amount <= total &&
                (held.get(holder) ?? 0) + amount <= each;
            if (fits) add(holder, amount);
            return fits;
        },
        release: (holder, amount = 1) => add(holder, -amount),
    };
}
