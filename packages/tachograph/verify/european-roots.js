import { fromHex } from '@exodus/bytes/hex.js';

/** First generation: key identifier, RSA modulus and exponent. */
const RSA_ROOT = [
    'fd45432000ffff01e980763a444a95250a958782d1d54acfc323d25f3946b816',
    'e92fcf9d32b42a2613d1a363b4e43532a026686329c89663ccc001f7278206b6',
    'ab65ad2871848a680f6a57d8fda1d782c9b5812903ea5b66e2a9be1d85bdd0fd',
    'ae76a46088d71a6176b1f6a98419100424dc56d0846aa3c84390d3517a0f1192',
    'dedff740924cdba70000000000010001',
];

/** Second generation: a self-signed certificate on brainpoolP256r1. */
const ECC_ROOT = [
    '7f2181c97f4e81825f2901004208fd45432001ffff015f4c07ff534d5244540d',
    '7f494e06092b240303020801010786410408c04e3926c8de85544240cde40dab',
    '70d2b47e0f83762522d7b0b8543b9b29dc80e5c67b82a62d55e3483ab4b00a24',
    'c2a2566c3786797a1a052822ab4bf1f2925f2008fd45432001ffff015f25045b',
    '21b0005f24049b8fae805f374065c62ac13ded147fa8d1d11a8f5bf2cf9e95db',
    '1b43d253b48b615b2fe70b3fd82aa8d33d27f0f4d7367c04903bbbe6375b643a',
    '19c5b83d19fc7485db476c7067',
];

/** The public keys of the European Root Certification Authority. */
export const EUROPEAN_ROOTS = [RSA_ROOT, ECC_ROOT].map((lines) =>
    fromHex(lines.join('')),
);
