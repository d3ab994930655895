import {
    checkPrimeSync,
    constants,
    createHash,
    createPrivateKey,
    privateEncrypt,
    sign,
} from 'node:crypto';
import { join, uint } from '../fields.js';
import { memoize } from '../memoize.js';
import { keyId, seededBytes } from './seed.js';

const EXPONENT = 65537n;
const PRIME_SIZE = 64;
const APPLICATION_ID = Buffer.from('\xffTACHO', 'latin1');
const NO_EXPIRY = uint(4, 0xffffffff);
const SMALL_ODD_NUMBERS = Array.from({ length: 200 }, (_, n) =>
    BigInt(2 * n + 3),
);

const RSA_ROLES = {
    state: 0,
    driver: 1,
    workshop: 2,
    control: 3,
    company: 4,
    unit: 6,
};

const toBytes = (number, size) =>
    Buffer.from(number.toString(16).padStart(size * 2, '0'), 'hex');

const isUsablePrime = (number) =>
    SMALL_ODD_NUMBERS.every((divisor) => number % divisor !== 0n) &&
    number % EXPONENT !== 1n &&
    checkPrimeSync(number);

function seededPrime(label) {
    const bytes = seededBytes(label, PRIME_SIZE);
    bytes[0] |= 0xc0;
    let candidate = BigInt(`0x${bytes.toString('hex')}`) | 1n;
    while (!isUsablePrime(candidate)) candidate += 2n;
    return candidate;
}

/** The modular inverse, by Euclid's extended algorithm. */
function invert(number, modulus) {
    let [a, b, x, y] = [number, modulus, 1n, 0n];
    while (b !== 0n) [a, b, x, y] = [b, a % b, y, x - (a / b) * y];
    return (x + modulus) % modulus;
}

/** A 1024-bit key. Node cannot generate one from a seed, so this does the sums. */
export const rsaKey = memoize((label) => {
    const p = seededPrime(`${label} p`);
    const q = seededPrime(`${label} q`);
    const n = p * q;
    const d = invert(EXPONENT, (p - 1n) * (q - 1n));
    const crt = { dp: d % (p - 1n), dq: d % (q - 1n), qi: invert(q, p) };

    const jwk = { kty: 'RSA' };
    for (const [field, value] of Object.entries({
        n,
        e: EXPONENT,
        d,
        p,
        q,
        ...crt,
    })) {
        jwk[field] = toBytes(value, 2 * PRIME_SIZE).toString('base64url');
    }
    const privateKey = createPrivateKey({ format: 'jwk', key: jwk });
    const id = keyId(label);
    return {
        id,
        privateKey,
        publicKey: join(id, toBytes(n, 2 * PRIME_SIZE), toBytes(EXPONENT, 8)),
        sign: (data) => sign('sha1', data, privateKey),
    };
});

/** A first-generation certificate (Appendix 11, CSM_017 and CSM_018). */
export function rsaCertificate(holder, issuer, role) {
    const body = join(
        1,
        issuer.id,
        APPLICATION_ID,
        RSA_ROLES[role],
        NO_EXPIRY,
        holder.publicKey,
    );
    const hash = createHash('sha1').update(body).digest();
    const signature = privateEncrypt(
        { key: issuer.privateKey, padding: constants.RSA_NO_PADDING },
        join(0x6a, body.subarray(0, 106), hash, 0xbc),
    );
    return join(signature, body.subarray(106), issuer.id);
}
