import { readCardType, smartGeneration } from './application-id.js';
import { fileName, listCardFiles } from './files.js';

function indexApplication(allBlocks, number) {
    const blocks = allBlocks.filter(
        ({ application }) => application === number,
    );

    // Of a repeated file, decoding and verifying both go by the first.
    const files = {};
    for (const block of blocks) {
        const name = fileName(block.id);
        if (name) files[name] ??= block;
    }

    const isSmart = number === 2;
    const identification = files.application?.data ?? [];
    const generation = isSmart ? smartGeneration(identification) : '1';
    const expected = listCardFiles(generation);
    return {
        isSmart,
        generation,
        cardType: readCardType(identification),
        blocks,
        files,
        present: expected.filter(({ name }) => files[name]),
        missing: expected.filter(
            ({ name, mandatory }) => mandatory && !files[name],
        ),
    };
}

/**
 * A card's applications, newest first, with their `files` by name. Every card
 * has the first-generation one, and a smart card has a second.
 */
export function indexApplications(blocks) {
    const first = indexApplication(blocks, 1);
    const second = indexApplication(blocks, 2);
    return second.present.length > 0 ? [second, first] : [first];
}
