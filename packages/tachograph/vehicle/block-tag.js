// A block starts with 76 and a transfer response parameter, or TREP
// (Appendix 7, DDP_029 to DDP_034).
export const BLOCK_START = 0x76;
export const TAG_SIZE = 2;

const tag = (name, generation) => ({
    name,
    generation,
    isSmart: generation !== '1',
});

const TAGS = {
    0x00: tag('version', '2v2'),
    0x01: tag('overview', '1'),
    0x02: tag('activity', '1'),
    0x03: tag('events', '1'),
    0x04: tag('speed', '1'),
    0x05: tag('technical', '1'),
    0x21: tag('overview', '2v1'),
    0x22: tag('activity', '2v1'),
    0x23: tag('events', '2v1'),
    // Version 2 sends its speeds as 24 too, so only the overview tells a file's version.
    0x24: tag('speed', '2v1'),
    0x25: tag('technical', '2v1'),
    0x31: tag('overview', '2v2'),
    0x32: tag('activity', '2v2'),
    0x33: tag('events', '2v2'),
    0x35: tag('technical', '2v2'),
};

/** What the block at `at` holds, or null if none starts there. */
export const readBlockTag = (bytes, at) =>
    (bytes[at] === BLOCK_START && TAGS[bytes[at + 1]]) || null;
