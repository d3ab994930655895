import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

export const sha256 = async (bytes) =>
    new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
