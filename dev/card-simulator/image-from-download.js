import { FILE_IDS, MASTER_FILES, readCardBlocks } from '@tachomira/tachograph';

const isMasterFile = (block) => MASTER_FILES.some(({ id }) => id === block.id);

const toFiles = (blocks) => new Map(blocks.map(({ id, data }) => [id, data]));

/** The card that a download came from. It needs no key: it repeats the signatures. */
export function imageFromDownload(bytes) {
    const { blocks } = readCardBlocks(bytes);
    const sign = (data) =>
        blocks.find((block) => block.data === data).signature;
    const filesOf = (application) =>
        toFiles(
            blocks.filter(
                (block) =>
                    block.application === application && !isMasterFile(block),
            ),
        ).set(FILE_IDS.download, new Uint8Array(4));

    return {
        master: toFiles(blocks.filter(isMasterFile)),
        applications: [
            ...new Set(blocks.map((block) => block.application)),
        ].map((application) => ({
            application,
            files: filesOf(application),
            sign,
        })),
    };
}
