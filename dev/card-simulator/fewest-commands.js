const LONGEST_READ = 256;
const CARD_DOWNLOAD = 0x050e;
const VU_CONFIGURATION = 0x0540;
const CARD_CERTIFICATE = 0xc100;

const NOT_DOWNLOADED = {
    1: [CARD_DOWNLOAD],
    2: [CARD_DOWNLOAD, VU_CONFIGURATION, CARD_CERTIFICATE],
};

const isSigned = (id) => id >> 8 === 0x05;

/** SELECT and the reads, plus HASH and SIGN for a signed file. */
const commandsFor = ([id, { length }]) =>
    1 + Math.ceil(length / LONGEST_READ) + (isSigned(id) ? 2 : 0);

/** The commands that a downloader would need if it knew the card beforehand. */
export function fewestCommands({ master, applications }) {
    const files = applications.flatMap(({ application, files }) =>
        [...files].filter(([id]) => !NOT_DOWNLOADED[application].includes(id)),
    );

    return [...master, ...files].reduce(
        (sum, file) => sum + commandsFor(file),
        applications.length,
    );
}
