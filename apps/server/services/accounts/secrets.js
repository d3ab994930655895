import { createHash, randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export const randomToken = () => randomBytes(32).toString('base64url');

export const randomCode = (alphabet, length) =>
    Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

/** Enough for a random token, which cannot be guessed. */
export const hashToken = (token) => createHash('sha256').update(token).digest();

/** Argon2id with the library's defaults, which are OWASP's: 19 MiB and two passes. */
export const hashSecret = (secret) => hash(secret);

const decoyHash = await hashSecret(randomToken());

/** Takes as long with no hash, so that timing does not tell whether an account exists. */
export const verifySecret = (secretHash, secret) =>
    verify(secretHash ?? decoyHash, secret);
