import { createHash } from 'node:crypto';
import ssh2 from 'ssh2';

/** One key, so that there is one fingerprint to check. Old clients know ECDSA better than Ed25519. */
const KEY_TYPE = 'ecdsa';
const KEY_BITS = 256;

/** As OpenSSH prints it. */
function fingerprintOf(privateKey) {
    const publicKey = ssh2.utils.parseKey(privateKey).getPublicSSH();
    const digest = createHash('sha256').update(publicKey).digest('base64');
    return `SHA256:${digest.replace(/=+$/, '')}`;
}

/** Every process offers a key, and the database keeps the first that it ever got. */
export async function loadHostKey({ database }) {
    const offered = ssh2.utils.generateKeyPairSync(KEY_TYPE, {
        bits: KEY_BITS,
    });
    const { privateKey } = await database
        .insertInto('sftpHostKeys')
        .values({ type: KEY_TYPE, privateKey: offered.private })
        .onConflict((conflict) =>
            conflict.column('type').doUpdateSet({ type: KEY_TYPE }),
        )
        .returning('privateKey')
        .executeTakeFirstOrThrow();
    return { privateKey, fingerprint: fingerprintOf(privateKey) };
}
