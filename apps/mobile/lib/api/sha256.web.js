// A browser has no SHA-256 of its own on a plain HTTP address, such as a server in the office.
export { sha256 } from '@noble/hashes/sha2.js';
