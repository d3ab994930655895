// Speeds and waiting times of protocol T=0 (ISO 7816-3).

export const DEFAULT_RATE = 0x11;
const DEFAULT_WAITING_INTEGER = 0x0a;
const SLOWEST_CLOCK_KHZ = 1000;

/** A bit lasts F / D clock cycles. The key is the rate's TA1 byte. */
const RATES = new Map([
    [0x11, { f: 372, d: 1 }],
    [0x13, { f: 372, d: 4 }],
    [0x18, { f: 372, d: 12 }],
    [0x94, { f: 512, d: 8 }],
    [0x95, { f: 512, d: 16 }],
    [0x96, { f: 512, d: 32 }],
    [0x97, { f: 512, d: 64 }],
]);
const LARGEST_F = 512;

/** The high bits of the byte at `offset` say which of TA to TD follow it. */
function readGroup(atr, offset) {
    let last = offset;
    const [ta, , tc, td] = [0x10, 0x20, 0x40, 0x80].map((bit) =>
        atr[offset] & bit ? atr[++last] : undefined,
    );

    return { ta, tc, nextOffset: td === undefined ? null : last };
}

/** The timing that a card asks for in its answer to reset. */
export function parseAtr(atr) {
    const first = readGroup(atr, 1);
    const second = first.nextOffset && readGroup(atr, first.nextOffset);

    return {
        rate: first.ta ?? DEFAULT_RATE,
        guardTime: first.tc ?? 0,
        waitingInteger: second?.tc ?? DEFAULT_WAITING_INTEGER,
    };
}

/** The card's rate, stepped down until the reader can follow it. */
export function chooseRate(cardRate, { clockKhz, maxBitsPerSecond }) {
    for (let rate = cardRate; RATES.has(rate); rate -= 1) {
        const { f, d } = RATES.get(rate);

        if (Math.floor((clockKhz * 1000 * d) / f) <= maxBitsPerSecond) {
            return rate;
        }
    }

    return DEFAULT_RATE;
}

/** The longest that a card may stay silent. */
export const waitingTimeMs = ({ waitingInteger }, { clockKhz }) =>
    Math.ceil(
        (960 * waitingInteger * LARGEST_F) /
            Math.max(clockKhz, SLOWEST_CLOCK_KHZ),
    );
