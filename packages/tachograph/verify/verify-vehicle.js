import { toHex } from '@exodus/bytes/hex.js';
import { toDate } from '../types/time.js';
import { TAG_SIZE } from '../vehicle/block-tag.js';
import { readVehicleBlocks } from '../vehicle/blocks.js';
import { readDayStart } from '../vehicle/day.js';
import { PART, findPart } from '../vehicle/parts.js';
import { followChain } from './chain.js';
import { toVerdict } from './verdict.js';

/** Naming more failed blocks than this would tell nobody anything new. */
const MAX_FAILED_BLOCKS = 100;

function partBytes(block, type) {
    const part = findPart(block, type);
    return part && block.bytes.subarray(part.start, part.end);
}

/** All between a block's tag, or the overview's certificates, and its signature. */
function signedBytes({ name, bytes, start, parts }) {
    const from = name === 'overview' ? certificatesEnd(parts) : null;
    const contentStart = start + TAG_SIZE;
    return bytes.subarray(
        from ?? contentStart,
        parts.at(-2)?.end ?? contentStart,
    );
}

/** Only certificates may precede the signed bytes, or data could hide there. */
function certificatesEnd(parts) {
    const isCertificate = ({ type }) =>
        type === PART.stateCertificate || type === PART.unitCertificate;
    return parts[parts.findIndex((part) => !isCertificate(part)) - 1]?.end;
}

function describeBlock(block) {
    const { name, bytes, start } = block;
    const tag = toHex(bytes.subarray(start, start + TAG_SIZE));
    if (name !== 'activity') return { tag, name };
    return { tag, name, date: toDate(readDayStart(block)) };
}

function findFailedBlocks(blocks, signer) {
    const failed = [];
    for (const block of blocks.slice(0, signer.maxSignatures)) {
        const signature = partBytes(block, PART.signature);
        if (signer.hasSigned(signedBytes(block), signature)) continue;
        if (failed.push(describeBlock(block)) === MAX_FAILED_BLOCKS) break;
    }
    return failed;
}

export function verifyVehicle(bytes, roots) {
    const { blocks, flaws } = readVehicleBlocks(bytes);
    if (flaws.has('too_many_records')) return toVerdict(['too_many_blocks']);
    if (blocks.length === 0) return toVerdict(['unreadable']);

    const causes = flaws.has('damaged_blocks') ? ['broken_block'] : [];
    const overview = blocks.find(({ name }) => name === 'overview');
    if (!overview) return toVerdict([...causes, 'missing_blocks']);

    const { signer, cause } = followChain(
        {
            isSmart: overview.isSmart,
            state: partBytes(overview, PART.stateCertificate),
            equipment: partBytes(overview, PART.unitCertificate),
            roles: ['unit'],
        },
        roots,
    );
    if (!signer) return toVerdict([...causes, cause]);

    // A last block that overruns the file, yet has its signature, was altered.
    if (flaws.has('cut_short')) {
        causes.push(
            signer.signatureEnds(bytes) ? 'broken_block' : 'missing_blocks',
        );
    }
    if (blocks.length > signer.maxSignatures) causes.push('too_many_blocks');
    return toVerdict(causes, findFailedBlocks(blocks, signer));
}
