import { toHex } from '@exodus/bytes/hex.js';
import { readUint16 } from './bytes.js';

const curve = (name, oid, hash, signatureSize) => ({
    name,
    oid,
    hash,
    signatureSize,
});

/** The six curves and their hashes (Appendix 11, CSM_48 and CSM_50). */
export const CURVES = [
    curve('prime256v1', '2a8648ce3d030107', 'sha256', 64),
    curve('brainpoolP256r1', '2b2403030208010107', 'sha256', 64),
    curve('secp384r1', '2b81040022', 'sha384', 96),
    curve('brainpoolP384r1', '2b240303020801010b', 'sha384', 96),
    curve('brainpoolP512r1', '2b240303020801010d', 'sha512', 128),
    curve('secp521r1', '2b81040023', 'sha512', 132),
];

const TAGS = {
    certificate: 0x7f21,
    body: 0x7f4e,
    issuerId: 0x42,
    authorisation: 0x5f4c,
    publicKey: 0x7f49,
    curve: 0x06,
    point: 0x86,
    holderId: 0x5f20,
    signature: 0x5f37,
};

/** One DER object: a tag of one or two bytes, a length of one to three. */
function readHeader(bytes, at) {
    const hasLongTag = (bytes[at] & 0x1f) === 0x1f;
    const tag = hasLongTag ? readUint16(bytes, at) : bytes[at];
    const lengthAt = at + (hasLongTag ? 2 : 1);
    const object = (start, length) => ({ tag, start, end: start + length });

    if (bytes[lengthAt] === 0x81) {
        return object(lengthAt + 2, bytes[lengthAt + 1]);
    }
    if (bytes[lengthAt] === 0x82) {
        return object(lengthAt + 3, readUint16(bytes, lengthAt + 1));
    }
    return object(lengthAt + 1, bytes[lengthAt]);
}

function findChild(parent, wanted) {
    const bytes = parent?.value ?? [];
    for (let at = 0; at < bytes.length;) {
        const { tag, start, end } = readHeader(bytes, at);
        if (tag === wanted && end <= bytes.length) {
            return {
                whole: bytes.subarray(at, end),
                value: bytes.subarray(start, end),
            };
        }
        at = end;
    }
    return null;
}

/** The size that a certificate states in its first bytes, or null if it is blank. */
export function eccCertificateSize(bytes) {
    const { tag, end } = readHeader(bytes, 0);
    return tag === TAGS.certificate ? end : null;
}

/** A second-generation certificate (CSM_136), or null. It checks no signature. */
export function readEccCertificate(bytes) {
    const certificate = findChild({ value: bytes }, TAGS.certificate);
    const signature = findChild(certificate, TAGS.signature);
    const body = findChild(certificate, TAGS.body);
    const issuerId = findChild(body, TAGS.issuerId);
    const holderId = findChild(body, TAGS.holderId);
    const authorisation = findChild(body, TAGS.authorisation);
    const publicKey = findChild(body, TAGS.publicKey);
    const oid = findChild(publicKey, TAGS.curve);
    const point = findChild(publicKey, TAGS.point);
    const fields = [signature, issuerId, holderId, authorisation, oid, point];
    if (fields.includes(null)) return null;

    const keyCurve = CURVES.find((known) => known.oid === toHex(oid.value));
    if (!keyCurve) return null;

    return {
        id: toHex(holderId.value),
        issuerId: toHex(issuerId.value),
        role: authorisation.value[6],
        curve: keyCurve,
        point: point.value,
        body: body.whole,
        signature: signature.value,
    };
}
