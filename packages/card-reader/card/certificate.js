import { eccCertificateSize, readEccCertificate } from '@tachomira/tachograph';
import { unreadable } from '../errors.js';

const MIN_CERTIFICATE_SIZE = 204;
/** With brainpoolP256r1, the curve of the European root. */
const USUAL_CERTIFICATE_SIZE = 205;
const MAX_CERTIFICATE_SIZE = 341;

/** A second-generation certificate states its size, unless it is blank. */
export async function readCertificate(cursor) {
    const size = eccCertificateSize(
        await cursor.readUpTo(MIN_CERTIFICATE_SIZE),
    );

    return size
        ? cursor.readUpTo(size)
        : cursor.readWhole(USUAL_CERTIFICATE_SIZE, MAX_CERTIFICATE_SIZE);
}

/** The card's own curve decides, which need not be its issuer's (CSM_136). */
export function signatureSizeOf(signCertificate) {
    const certificate = readEccCertificate(signCertificate);

    if (!certificate) {
        throw unreadable('The signing certificate names no known curve.');
    }

    return certificate.curve.signatureSize;
}
