import { memoize } from '../memoize.js';
import { eccCertificate, eccKey } from './ecc.js';
import { rsaCertificate, rsaKey } from './rsa.js';

const RSA_ROOT = rsaKey('root');
const ECC_ROOT = eccKey('root', 'brainpoolP256r1');

/** The roots under which written files verify. Production never trusts them. */
export const TEST_ROOTS = [
    RSA_ROOT.publicKey,
    eccCertificate(ECC_ROOT, ECC_ROOT, 'root'),
];

/** The certificates and `sign` of first-generation equipment in a role. */
export const rsaChain = memoize((role, hasOtherRoot) => {
    const root = hasOtherRoot ? rsaKey('other root') : RSA_ROOT;
    const state = rsaKey('state');
    const equipment = rsaKey('equipment');
    return {
        state: rsaCertificate(state, root, 'state'),
        equipment: rsaCertificate(equipment, state, role),
        sign: equipment.sign,
    };
});

/** The same for the second generation. Another root comes with a link certificate. */
export const eccChain = memoize((role, curve, hasOtherRoot) => {
    const root = hasOtherRoot ? eccKey('other root', curve) : ECC_ROOT;
    const state = eccKey('state', curve);
    const equipment = eccKey('equipment', curve);
    return {
        link: hasOtherRoot ? eccCertificate(root, ECC_ROOT, 'root') : null,
        state: eccCertificate(state, root, 'state'),
        equipment: eccCertificate(equipment, state, role),
        sign: equipment.sign,
    };
});
