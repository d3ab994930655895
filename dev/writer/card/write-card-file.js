import {
    FILE_IDS,
    MASTER_FILES,
    joinCardFiles,
    listCardFiles,
} from '@tachomira/tachograph';
import { DEFAULT_HOLDER, DEFAULT_SIGNING, withDefaults } from '../defaults.js';
import { zeros } from '../fields.js';
import { eccChain, rsaChain } from '../keys/index.js';
import { memoize } from '../memoize.js';
import { knownInOrder } from '../timeline.js';
import { CONTENTS } from './contents.js';

const DEFAULTS = {
    ...DEFAULT_HOLDER,
    ...DEFAULT_SIGNING,
    activities: [],
    distances: {},
    vehicleUses: [],
    events: [],
    faults: [],
    places: [],
    borderCrossings: [],
};

function createApplication(card, generation) {
    const isSmart = generation !== '1';
    const role = card.role ?? card.cardType;
    const chain = isSmart
        ? eccChain(role, card.curve, card.linked)
        : rsaChain(role);

    const files = new Map();
    for (const file of listCardFiles(generation)) {
        const size = file.size(files);
        const data = CONTENTS[file.name]?.({
            card,
            generation,
            isSmart,
            chain,
            size,
        });
        files.set(file.id, new Uint8Array(data ?? size));
    }
    files.set(FILE_IDS.download, new Uint8Array(4));
    return {
        application: isSmart ? 2 : 1,
        generation,
        files,
        sign: chain.sign,
    };
}

/**
 * A card as a reader finds it: its elementary files, and each application's
 * `sign`. The options have the shapes that decodeFile gives. `role` certifies
 * the key for other equipment than the card is.
 */
export function createCardImage(options) {
    const card = withDefaults(DEFAULTS, options);
    card.activities = knownInOrder(card.activities);
    const generations = new Set(['1', card.generation]);
    return {
        generation: card.generation,
        master: new Map(
            MASTER_FILES.map(({ id, size }) => [id, new Uint8Array(size())]),
        ),
        applications: [...generations].map((each) =>
            createApplication(card, each),
        ),
    };
}

const blankSignatures = new WeakMap();

/** Most files of a written card are blank. Signing each size once saves most of the time. */
function signFile(sign, data) {
    if (!zeros(data.length).equals(data)) return sign(data);
    if (!blankSignatures.has(sign)) {
        blankSignatures.set(
            sign,
            memoize((size) => sign(zeros(size))),
        );
    }
    return blankSignatures.get(sign)(data.length);
}

/** The blocks of a card image's download, for `joinCardFiles`. */
export function listCardBlocks(
    { master, applications },
    { signed = true } = {},
) {
    const blocks = [...master].map(([id, data]) => ({
        application: 1,
        id,
        data,
    }));
    for (const { application, generation, files, sign } of applications) {
        for (const file of listCardFiles(generation)) {
            const data = files.get(file.id);
            const signature =
                signed && file.signed ? signFile(sign, data) : null;
            blocks.push({ application, id: file.id, data, signature });
        }
    }
    return blocks;
}

export const writeCardFile = (options) =>
    joinCardFiles(listCardBlocks(createCardImage(options), options));
