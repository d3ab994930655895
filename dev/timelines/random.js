const GOLDEN_RATIO = 0x9e3779b9;

/** Spreads every bit of a 32-bit number over all the others. */
function scramble(number) {
    const once = Math.imul(number ^ (number >>> 16), 0x85ebca6b);
    const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
    return (twice ^ (twice >>> 16)) >>> 0;
}

/** Repeatable chance: the same seed, a number or a text, gives the same draws. */
export function createRandom(seed) {
    let state = [...String(seed)].reduce(
        (hash, letter) => scramble(hash + letter.codePointAt(0)),
        0,
    );
    const next = () => {
        state = (state + GOLDEN_RATIO) >>> 0;
        return scramble(state) / 2 ** 32;
    };
    const between = (low, high) => low + Math.floor(next() * (high - low + 1));
    return {
        between,
        chance: (rate) => next() < rate,
        pick: (items) => items[between(0, items.length - 1)],
    };
}
