import { Buffer } from 'node:buffer';
import { createPublicKey, verify } from 'node:crypto';
import { fromHex } from '@exodus/bytes/hex.js';
import { readEccCertificate } from '../types/ecc-certificate.js';
import { PART } from '../vehicle/parts.js';

// Second-generation keys and signatures (Appendix 11, CSM_136 to CSM_150, CSM_233).
const EC_PUBLIC_KEY = '2a8648ce3d0201';
const SEQUENCE = 0x30;
const OBJECT_ID = 0x06;
const BIT_STRING = 0x03;

/**
 * How many of a file's signatures are checked, so that none holds up the server.
 * Longer keys are slower. Each limit covers more than a year of daily blocks.
 */
const MAX_SIGNATURES = { sha256: 1100, sha384: 550, sha512: 380 };

function der(tag, ...contents) {
    const value = Buffer.concat(contents);
    const length = value.length < 0x80 ? [value.length] : [0x81, value.length];
    return Buffer.concat([Uint8Array.of(tag, ...length), value]);
}

/** Node takes no brainpool key as a JWK, so this builds a SubjectPublicKeyInfo. */
function importKey({ curve, point }) {
    const algorithm = [EC_PUBLIC_KEY, curve.oid].map((oid) =>
        der(OBJECT_ID, fromHex(oid)),
    );
    const key = der(
        SEQUENCE,
        der(SEQUENCE, ...algorithm),
        der(BIT_STRING, Uint8Array.of(0), point),
    );
    return createPublicKey({ key, format: 'der', type: 'spki' });
}

function toSigner(certificate) {
    const { id, role, curve } = certificate;
    const key = { key: importKey(certificate), dsaEncoding: 'ieee-p1363' };
    const arrayHeader = [PART.signature, 0, curve.signatureSize, 0, 1];
    return {
        id,
        role,
        maxSignatures: MAX_SIGNATURES[curve.hash],
        hasSigned: (data, signature) =>
            signature.length === curve.signatureSize &&
            verify(curve.hash, data, key, signature),
        signatureEnds(file) {
            const at = file.length - curve.signatureSize - arrayHeader.length;
            return arrayHeader.every(
                (byte, index) => file[at + index] === byte,
            );
        },
    };
}

function readRoot(bytes) {
    const certificate = readEccCertificate(bytes);
    return certificate && toSigner(certificate);
}

function open(bytes, issuer) {
    const certificate = readEccCertificate(bytes);
    const isGenuine =
        certificate?.issuerId === issuer.id &&
        issuer.hasSigned(certificate.body, certificate.signature);
    return isGenuine ? toSigner(certificate) : null;
}

export const ECC = {
    name: 'ecc',
    roles: {
        13: 'root',
        14: 'state',
        17: 'driver',
        18: 'workshop',
        19: 'unit',
    },
    readRoot,
    issuerOf: (bytes) => readEccCertificate(bytes)?.issuerId ?? null,
    open,
};
