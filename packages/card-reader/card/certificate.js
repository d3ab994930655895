import { readEccCertificate } from '@tachomira/tachograph';
import { toNumber } from '../bytes.js';
import { unreadable } from '../errors.js';

const MIN_CERTIFICATE_SIZE = 204;
/** With brainpoolP256r1, the curve of the European root. */
const USUAL_CERTIFICATE_SIZE = 205;

/** Tag 7F21 is followed by 81 and one length byte, or by 82 and two. */
const PREFIX_SIZE = 3;
const HEADER_SIZES = new Map([
    [0x7f2181, 4],
    [0x7f2182, 5],
]);

/** A second-generation certificate states its size, unless it is blank. */
export async function readCertificate(cursor) {
    const head = await cursor.readUpTo(MIN_CERTIFICATE_SIZE);
    const headerSize = HEADER_SIZES.get(
        toNumber(head.subarray(0, PREFIX_SIZE)),
    );

    return headerSize
        ? cursor.readUpTo(
              headerSize + toNumber(head.subarray(PREFIX_SIZE, headerSize)),
          )
        : cursor.readWhole(USUAL_CERTIFICATE_SIZE);
}

/** The card's own curve decides, which need not be its issuer's (CSM_136). */
export function signatureSizeOf(signCertificate) {
    const certificate = readEccCertificate(signCertificate);

    if (!certificate) {
        throw unreadable('The signing certificate names no known curve.');
    }

    return certificate.curve.signatureSize;
}
