import { createHash } from 'node:crypto';
import { ECC } from './ecc.js';
import { RSA } from './rsa.js';

/** A fleet's files repeat the same few certificates. */
const MAX_REMEMBERED = 2000;

/** What each list of roots has vouched for, by a hash of the chain up to it. */
const remembered = new WeakMap();

/** Opens certificates under `roots`, each at most once while it is remembered. */
function createKeyring(scheme, roots) {
    if (!remembered.has(roots)) remembered.set(roots, new Map());
    const signers = remembered.get(roots);

    function remember(above, bytes, create) {
        const path = createHash('sha256')
            .update(above)
            .update(bytes)
            .digest('hex');
        if (signers.has(path)) return signers.get(path);

        const signer = create();
        if (!signer) return null;
        if (signers.size === MAX_REMEMBERED) {
            signers.delete(signers.keys().next().value);
        }
        signers.set(path, { ...signer, path });
        return signers.get(path);
    }

    return {
        trusted: roots.flatMap(
            (root) =>
                remember(scheme.name, root, () => scheme.readRoot(root)) ?? [],
        ),
        /** The holder of a certificate, if `issuer` signed it for one of `roles`. */
        open(certificate, issuer, ...roles) {
            if (!issuer) return null;
            const signer = remember(issuer.path, certificate, () =>
                scheme.open(certificate, issuer),
            );
            return roles.includes(scheme.roles[signer?.role]) ? signer : null;
        },
    };
}

/**
 * Follows the certificates from a root through the member state to a card or
 * unit in one of `roles`. It gives `{ signer }`, or the `{ cause }` of failure.
 */
export function followChain({ isSmart, link, state, equipment, roles }, roots) {
    if (!state || !equipment) return { cause: 'missing_certificates' };

    const scheme = isSmart ? ECC : RSA;
    if (!scheme.issuerOf(state)) return { cause: 'bad_certificate' };

    const { trusted, open } = createKeyring(scheme, roots);
    const findIssuer = (certificate) =>
        trusted.find(({ id }) => id === scheme.issuerOf(certificate));

    // A link certificate is a newer root, signed by the one before it.
    const olderRoot = !findIssuer(state) && link && findIssuer(link);
    if (olderRoot) {
        const newerRoot = open(link, olderRoot, 'root');
        if (!newerRoot) return { cause: 'bad_certificate' };
        trusted.push(newerRoot);
    }

    const root = findIssuer(state);
    if (!root) return { cause: 'unknown_root' };

    const signer = open(equipment, open(state, root, 'state'), ...roles);
    return signer ? { signer } : { cause: 'bad_certificate' };
}
