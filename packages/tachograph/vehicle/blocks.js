import { isPadding } from '../types/bytes.js';
import { BLOCK_START, TAG_SIZE, readBlockTag } from './block-tag.js';
import { PART, readParts } from './parts.js';

/** DownloadInterfaceVersion (2.60a) is two bytes and has no signature. */
const VERSION_BLOCK_SIZE = TAG_SIZE + 2;

/** Fewer bytes than a signature cannot be what is left of a block. */
const MAX_STRAY_BYTES = 63;

// A tachograph must store 365 days of 256 changes and 6 insertions (Annex IC,
// 3.12). The limits lie above that, and bound the work on any input.
const MAX_BLOCKS = 4000;
const MAX_RECORDS = {
    [PART.changes]: 120_000,
    [PART.insertions]: 8000,
    [PART.conditions]: 4000,
    [PART.events]: 1000,
    [PART.faults]: 1000,
    [PART.overspeeds]: 1000,
    [PART.calibrations]: 1000,
};

/** How often to try a place where no sound block turns out to start. */
const MAX_FALSE_STARTS = 20_000;

function readBlock(bytes, at, isSmart) {
    const tag = readBlockTag(bytes, at);
    if (tag?.isSmart !== isSmart) return null;
    if (tag.name === 'version') {
        return { name: tag.name, start: at, end: at + VERSION_BLOCK_SIZE };
    }
    const parts = readParts(bytes, at + TAG_SIZE, tag);
    return parts && { bytes, parts, start: at, end: parts.at(-1).end, ...tag };
}

/** Data can look like a tag, but then seldom ends where something else starts. */
function endsAtBoundary(bytes, { end, isSmart }) {
    const following = bytes.subarray(end, end + MAX_STRAY_BYTES + TAG_SIZE);
    return (
        following.length <= MAX_STRAY_BYTES ||
        following.some(
            (_, at) => readBlockTag(following, at)?.isSmart === isSmart,
        )
    );
}

/** A function that finds the first sound block at or after an offset. */
function createBlockFinder(bytes) {
    const { isSmart } = readBlockTag(bytes, 0);
    let falseStarts = 0;
    let contentEnd = bytes.length;
    while (isPadding(bytes, contentEnd - 1, contentEnd)) contentEnd -= 1;
    const content = bytes.subarray(0, contentEnd);

    return (from) => {
        let at = from;
        while (at !== -1 && falseStarts < MAX_FALSE_STARTS) {
            const block = readBlock(bytes, at, isSmart);
            if (block && at === from) return block;
            if (block?.parts && endsAtBoundary(content, block)) return block;
            falseStarts += 1;
            at = bytes.indexOf(BLOCK_START, at + 1);
        }
        return null;
    };
}

function hasTooManyRecords(blocks) {
    const counts = {};
    return blocks.some(({ parts }) =>
        parts.some(({ type, count }) => {
            counts[type] = (counts[type] ?? 0) + count;
            return counts[type] > MAX_RECORDS[type];
        }),
    );
}

function nameGap(bytes, from, to) {
    if (to === bytes.length) {
        return readBlockTag(bytes, from) ? 'cut_short' : 'stray_bytes';
    }
    return to - from > MAX_STRAY_BYTES ? 'damaged_blocks' : 'stray_bytes';
}

/**
 * Splits a vehicle unit download into its signed blocks. A block states no
 * length, so after bytes that make no sense the next one has to be searched
 * for. `flaws` names what lay between and after the blocks.
 */
export function readVehicleBlocks(bytes) {
    const findBlock = createBlockFinder(bytes);
    const blocks = [];
    const flaws = new Set();
    let seen = 0;

    for (let at = 0; seen <= MAX_BLOCKS && !isPadding(bytes, at); seen += 1) {
        const block = findBlock(at);
        const next = block?.start ?? bytes.length;
        if (next > at) flaws.add(nameGap(bytes, at, next));
        if (!block) break;

        if (block.parts) blocks.push(block);
        at = block.end;
    }
    if (seen > MAX_BLOCKS || hasTooManyRecords(blocks)) {
        flaws.add('too_many_records');
    }
    return { blocks, flaws };
}
