import { createECDH, createPrivateKey, sign } from 'node:crypto';
import { CURVES } from '@tachomira/tachograph';
import { join, time, uint } from '../fields.js';
import { memoize } from '../memoize.js';
import { keyId, seededBytes } from './seed.js';

const APPLICATION_ID = Buffer.from('\xffSMRDT', 'latin1');

/** Control and company cards sign nothing, so they keep their plain type. */
const ECC_ROLES = {
    control: 3,
    company: 4,
    root: 13,
    state: 14,
    driver: 17,
    workshop: 18,
    unit: 19,
};

function der(tag, ...contents) {
    const value = join(contents);
    const lengthSize = value.length > 0xff ? 2 : 1;
    return join(
        uint(tag > 0xff ? 2 : 1, tag),
        value.length < 0x80 ? [] : 0x80 + lengthSize,
        uint(lengthSize, value.length),
        value,
    );
}

export const eccKey = memoize((label, curveName) => {
    const curve = CURVES.find(({ name }) => name === curveName);
    if (!curve) {
        const names = CURVES.map(({ name }) => name).join(', ');
        throw new Error(`The curve must be one of ${names}.`);
    }

    // A leading zero keeps the secret below the curve's order.
    const seed = `${label} ${curveName}`;
    const secret = join(0, seededBytes(seed, curve.signatureSize / 2 - 1));
    const oid = der(0x06, Buffer.from(curve.oid, 'hex'));
    const key = createPrivateKey({
        key: der(0x30, der(0x02, 1), der(0x04, secret), der(0xa0, oid)),
        format: 'der',
        type: 'sec1',
    });
    const pair = createECDH(curveName);
    pair.setPrivateKey(secret);

    return {
        id: keyId(seed),
        publicKey: der(0x7f49, oid, der(0x86, pair.getPublicKey())),
        sign: (data) =>
            sign(curve.hash, data, { key, dsaEncoding: 'ieee-p1363' }),
    };
});

/** A second-generation certificate (Appendix 11, CSM_136). */
export function eccCertificate(holder, issuer, role) {
    const body = der(
        0x7f4e,
        der(0x5f29, 0),
        der(0x42, issuer.id),
        der(0x5f4c, APPLICATION_ID, ECC_ROLES[role]),
        holder.publicKey,
        der(0x5f20, holder.id),
        der(0x5f25, time('2019-01-01')),
        der(0x5f24, time('2060-12-31')),
    );
    return der(0x7f21, body, der(0x5f37, issuer.sign(body)));
}
