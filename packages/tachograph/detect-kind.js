import { readCardBlocks } from './card/blocks.js';
import { fileName } from './card/files.js';
import { readBlockTag } from './vehicle/block-tag.js';

/** Tells 'card', 'vehicle' or null from the block headers alone. */
export function detectKind(bytes) {
    if (readBlockTag(bytes, 0)) return 'vehicle';
    const { blocks } = readCardBlocks(bytes);
    return blocks.some(({ id }) => fileName(id)) ? 'card' : null;
}
