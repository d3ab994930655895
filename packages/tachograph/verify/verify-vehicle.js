import { toHex } from '@exodus/bytes/hex.js';
import { toDate } from '../types/time.js';
import { TAG_SIZE } from '../vehicle/block-tag.js';
import { readVehicleBlocks } from '../vehicle/blocks.js';
import { readDayStart } from '../vehicle/day.js';
import { PART, findPart } from '../vehicle/parts.js';
import { followChain } from './chain.js';
import { toVerdict } from './verdict.js';

/** Enough to name every failed block of a three-month download. */
const CHECKS_ONCE_INVALID = 100;

function partBytes(block, type) {
    const part = findPart(block, type);
    return part && block.bytes.subarray(part.start, part.end);
}

const isCertificate = ({ type }) =>
    type === PART.stateCertificate || type === PART.unitCertificate;

/** All between a block's tag, or the certificates that lead it, and its signature. */
function signedBytes({ bytes, start, parts }) {
    const startOfPart = (index) => parts[index - 1]?.end ?? start + TAG_SIZE;
    const firstSigned = parts.findIndex((part) => !isCertificate(part));
    return bytes.subarray(
        startOfPart(firstSigned),
        startOfPart(parts.length - 1),
    );
}

function describeBlock(block) {
    const { name, bytes, start } = block;
    const tag = toHex(bytes.subarray(start, start + TAG_SIZE));
    if (name !== 'activity') return { tag, name };
    return { tag, name, date: toDate(readDayStart(block)) };
}

/** The largest go first, so that a file padded with forged data fails early. */
function findFailedBlocks(blocks, signer) {
    const sizeOf = ({ start, end }) => end - start;
    const queue = blocks.toSorted((a, b) => sizeOf(b) - sizeOf(a));

    const failed = [];
    for (const [index, block] of queue
        .slice(0, signer.maxSignatures)
        .entries()) {
        if (failed.length > 0 && index >= CHECKS_ONCE_INVALID) break;
        const signature = partBytes(block, PART.signature);
        if (!signer.hasSigned(signedBytes(block), signature))
            failed.push(block);
    }
    return failed.sort((a, b) => a.start - b.start).map(describeBlock);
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

    // Bytes after the last sound block that end in a signature were a block too.
    const hasTail = blocks.at(-1).end < bytes.length;
    if (hasTail && signer.signatureEnds(bytes)) causes.push('broken_block');
    if (flaws.has('cut_short')) causes.push('missing_blocks');
    if (blocks.length > signer.maxSignatures) causes.push('too_many_blocks');
    return toVerdict(causes, findFailedBlocks(blocks, signer));
}
