import { Buffer } from 'node:buffer';
import {
    constants,
    createHash,
    createPublicKey,
    publicDecrypt,
    verify,
} from 'node:crypto';
import { toHex } from '@exodus/bytes/hex.js';

// First-generation keys and signatures (Appendix 11, CSM_017 to CSM_019, CSM_034).
const KEY_SIZE = 144;
const CERTIFICATE_SIZE = 194;
const SIGNATURE_SIZE = 128;
const ISSUER_AT = 186;
const RECOVERY_HEADER = 0x6a;
const RECOVERY_TRAILER = 0xbc;

const base64url = (bytes) => Buffer.from(bytes).toString('base64url');

/** The message inside a signature, or null if this key cannot have made it. */
function recover(key, signature, padding) {
    try {
        return publicDecrypt({ key, padding }, signature);
    } catch {
        return null;
    }
}

/** A key identifier, a modulus and an exponent. */
function toSigner(bytes, role) {
    const n = base64url(bytes.subarray(8, 136));
    const e = base64url(bytes.subarray(136, KEY_SIZE));
    const key = createPublicKey({ format: 'jwk', key: { kty: 'RSA', n, e } });
    return {
        id: toHex(bytes.subarray(0, 8)),
        role,
        key,
        maxSignatures: Infinity,
        hasSigned: (data, signature) => verify('sha1', data, key, signature),
        signatureEnds: (file) =>
            recover(
                key,
                file.subarray(-SIGNATURE_SIZE),
                constants.RSA_PKCS1_PADDING,
            ) !== null,
    };
}

const issuerOf = (certificate) =>
    certificate.length === CERTIFICATE_SIZE
        ? toHex(certificate.subarray(ISSUER_AT))
        : null;

/** Most of a certificate's body is recovered from its signature (ISO 9796-2). */
function open(certificate, issuer) {
    if (issuerOf(certificate) !== issuer.id) return null;

    const signature = certificate.subarray(0, SIGNATURE_SIZE);
    const message = recover(issuer.key, signature, constants.RSA_NO_PADDING);
    if (message?.[0] !== RECOVERY_HEADER) return null;
    if (message.at(-1) !== RECOVERY_TRAILER) return null;

    const body = Buffer.concat([
        message.subarray(1, 107),
        certificate.subarray(SIGNATURE_SIZE, ISSUER_AT),
    ]);
    const hash = createHash('sha1').update(body).digest();
    if (!hash.equals(message.subarray(107, 127))) return null;
    return toSigner(body.subarray(20), body[15]);
}

export const RSA = {
    name: 'rsa',
    roles: {
        0: 'state',
        1: 'driver',
        2: 'workshop',
        3: 'control',
        4: 'company',
        6: 'unit',
    },
    readRoot: (bytes) => (bytes.length === KEY_SIZE ? toSigner(bytes) : null),
    issuerOf,
    open,
};
