// The commands of Appendix 2 that a download needs. None takes a PIN,
// authentication or secure messaging.
import { uint16Bytes } from '../bytes.js';
import { unreadable } from '../errors.js';
import { exchange, refusal, STATUS } from './exchange.js';

/** The identifiers of the first and the second generation's application. */
const APPLICATION_IDS = {
    1: [0xff, 0x54, 0x41, 0x43, 0x48, 0x4f],
    2: [0xff, 0x53, 0x4d, 0x52, 0x44, 0x54],
};

async function demand(transmit, command, apdu) {
    const { data, status } = await exchange(transmit, apdu);

    if (status !== STATUS.ok) {
        throw refusal(command, status);
    }

    return data;
}

/** Resolves to false when the card has no such file. Takes no Le (TCS_38). */
async function select(transmit, mode, id) {
    const apdu = [0x00, 0xa4, mode, 0x0c, id.length, ...id];
    const { status } = await exchange(transmit, apdu);

    if (status !== STATUS.ok && status !== STATUS.fileNotFound) {
        throw refusal('SELECT', status);
    }

    return status === STATUS.ok;
}

/** TCS_37 */
export const selectApplication = (transmit, application) =>
    select(transmit, 0x04, APPLICATION_IDS[application]);

/** TCS_39. Only an optional file may be missing. */
export async function selectFile(transmit, id, { mandatory = true } = {}) {
    const isPresent = await select(transmit, 0x02, uint16Bytes(id));

    if (mandatory && !isPresent) {
        throw unreadable(`The card lacks file ${id.toString(16)}.`);
    }

    return isPresent;
}

/** TCS_42. The status is the caller's to judge. */
export const readBinary = (transmit, offset, length) =>
    exchange(transmit, [0x00, 0xb0, ...uint16Bytes(offset), length]);

/** TCS_56 */
export const updateBinary = (transmit, data) =>
    demand(transmit, 'UPDATE BINARY', [0x00, 0xd6, 0, 0, data.length, ...data]);

/** TCS_124 */
export const hashFile = (transmit) =>
    demand(transmit, 'PERFORM HASH OF FILE', [0x80, 0x2a, 0x90, 0x00]);

/** TCS_130. Strict cards refuse any length but the signature's own. */
export async function signHash(transmit, length) {
    const apdu = [0x00, 0x2a, 0x9e, 0x9a, length];
    const signature = await demand(transmit, 'COMPUTE SIGNATURE', apdu);

    if (signature.length === 0) {
        throw unreadable('The card gave an empty signature.');
    }

    return signature;
}
