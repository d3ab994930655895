import { detectKind } from '../detect-kind.js';
import { EUROPEAN_ROOTS } from './european-roots.js';
import { toVerdict } from './verdict.js';
import { verifyCard } from './verify-card.js';
import { verifyVehicle } from './verify-vehicle.js';

export { EUROPEAN_ROOTS };
export { SIGNATURE_CAUSES } from './verdict.js';

const VERIFIERS = { card: verifyCard, vehicle: verifyVehicle };

/**
 * Checks every signature of a download, and its certificates up to one of
 * `roots`. It gives `{ signature, cause, failedBlocks }` for any bytes. Expiry
 * plays no part, since a file must stay genuine for as long as it is kept.
 */
export function verifyFile(bytes, roots = EUROPEAN_ROOTS) {
    const kind = detectKind(bytes);
    return kind ? VERIFIERS[kind](bytes, roots) : toVerdict(['unreadable']);
}
