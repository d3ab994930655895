/** The last two characters count replacements and renewals (Appendix 1, 2.26). */
const DRIVER_ID_LENGTH = 14;

export const cardKey = (cardNumber) => cardNumber.slice(0, DRIVER_ID_LENGTH);

/** Whether two `{ cardNumber, issuingState? }` belong to one driver. */
export function isSameCard(a, b) {
    if (!a.cardNumber || !b.cardNumber) return false;
    const statesDiffer =
        a.issuingState && b.issuingState && a.issuingState !== b.issuingState;
    return !statesDiffer && cardKey(a.cardNumber) === cardKey(b.cardNumber);
}
