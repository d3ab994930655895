// The card's side of a reader: power, bit rate and T=0. As in a real one, the
// card is mute unless both ends run at the same rate.
const DEFAULT_RATE = 0x11;
const CLOCKS_PER_BIT = {
    0x11: 372,
    0x13: 93,
    0x18: 31,
    0x94: 64,
    0x95: 32,
    0x96: 16,
    0x97: 8,
};

const AUTOMATIC_VOLTAGE = 0x0c;
const AUTOMATIC_NEGOTIATION = 0x40;
const AUTOMATIC_PPS = 0x80;
const TPDU_LEVEL = 0x10000;

/** Each function returns the reply's data, or null where the reader would report a failure. */
export function createSlot(model, card, quirks) {
    const { features, clockKhz, maxRate, workingRate = maxRate } = model;
    const slot = { isPowered: false, rate: DEFAULT_RATE };
    let cardRate, hasParameters, isFresh;

    const isInStep = () =>
        slot.rate === cardRate &&
        (clockKhz * 1000) / CLOCKS_PER_BIT[cardRate] <= workingRate &&
        !(quirks.failsWhenFast && cardRate !== DEFAULT_RATE) &&
        (hasParameters ||
            quirks.refusesParameters ||
            features & AUTOMATIC_NEGOTIATION);

    function selectRate(pps) {
        if (
            !isFresh ||
            features & AUTOMATIC_PPS ||
            pps.reduce((a, b) => a ^ b)
        ) {
            return null;
        }
        isFresh = false;
        if (quirks.declinesPps) {
            return [0xff, 0x00, 0xff];
        }
        cardRate = pps[2];

        return pps;
    }

    slot.powerOff = () => {
        slot.isPowered = false;

        return [];
    };

    slot.powerOn = (voltage) => {
        slot.isPowered =
            voltage === 0
                ? Boolean(features & AUTOMATIC_VOLTAGE)
                : voltage === (quirks.voltage ?? voltage);
        slot.rate = cardRate = DEFAULT_RATE;
        [hasParameters, isFresh] = [false, true];
        card.reset();

        return slot.isPowered && !quirks.isMute ? card.atr : null;
    };

    slot.setParameters = (protocol, data) => {
        if (
            protocol !== 0 ||
            data.length !== 5 ||
            quirks.refusesParameters ||
            features & AUTOMATIC_NEGOTIATION
        ) {
            return null;
        }
        [slot.rate, hasParameters] = [data[0], true];
        if (features & AUTOMATIC_PPS) {
            cardRate = slot.rate;
        }

        return data;
    };

    slot.transfer = (_, data) => {
        if (!slot.isPowered) {
            return null;
        }
        if (data[0] === 0xff) {
            return selectRate(data);
        }

        // A hash has no fifth byte as an APDU, and must have one as a TPDU.
        const hashSize = features & TPDU_LEVEL ? 5 : 4;
        const isWellFormed = data[0] !== 0x80 || data.length === hashSize;

        isFresh = false;

        return isInStep() && isWellFormed ? card.transmit(data) : null;
    };

    return slot;
}
