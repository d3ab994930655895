import {
    FILE_IDS,
    joinCardFiles,
    listCardFiles,
    MASTER_FILES,
    readCardType,
    smartGeneration,
} from '@tachomira/tachograph';
import { unreadable } from '../errors.js';
import { readCertificate, signatureSizeOf } from './certificate.js';
import {
    hashFile,
    selectApplication,
    selectFile,
    signHash,
} from './commands.js';
import { createFileCursor } from './read-file.js';

const RSA_SIGNATURE_SIZE = 128;
const TYPE_AND_VERSION_SIZE = 3;

const notATachographCard = () =>
    unreadable('This is not a tachograph card.', 'not_a_tachograph_card');

function assertDriverCard(applicationId) {
    const type = readCardType(applicationId);

    if (!type) {
        throw notATachographCard();
    }
    if (type !== 'driver') {
        throw unreadable(`This is a ${type} card.`, `${type}_card`);
    }
}

/** Looks ahead, so that progress has its true total from the first block. */
async function findGeneration(transmit) {
    if (!(await selectApplication(transmit, 2))) {
        return '1';
    }
    await selectFile(transmit, FILE_IDS.application);

    return smartGeneration(
        await createFileCursor(transmit).readUpTo(TYPE_AND_VERSION_SIZE),
    );
}

/** A smart card holds both applications (TCS_140). */
function planApplications(generation) {
    const first = { application: 1, files: listCardFiles('1') };

    if (generation === '1') {
        return [first];
    }

    // The certificates come first, since they give the size of a signature.
    const files = listCardFiles(generation);
    const certificates = files.filter((file) => !file.signed);
    const signed = files.filter((file) => file.signed);

    return [first, { application: 2, files: [...certificates, ...signed] }];
}

function readData(cursor, { size, signed }, earlier) {
    const expectedSize = size(earlier);

    if (expectedSize === null) {
        return readCertificate(cursor);
    }

    return signed
        ? cursor.readWhole(expectedSize)
        : cursor.readUpTo(expectedSize);
}

const signatureSizeIn = (application, earlier) =>
    application === 1
        ? RSA_SIGNATURE_SIZE
        : signatureSizeOf(earlier.get(FILE_IDS.signCertificate));

/** Downloads files from the current folder of the card (DDP_036, DDP_038). */
async function downloadFiles(
    transmit,
    { application, files },
    { onFile, onCorruptData },
) {
    const earlier = new Map();
    const blocks = [];

    for (const file of files) {
        const { id, name, signed, mandatory } = file;

        onFile?.(file);
        if (!(await selectFile(transmit, id, { mandatory }))) {
            continue;
        }
        if (signed) {
            await hashFile(transmit);
        }

        const cursor = createFileCursor(transmit, onCorruptData);
        const data = await readData(cursor, file, earlier);

        if (mandatory && data.length === 0) {
            throw unreadable(`The card gave none of its ${name} file.`);
        }
        if (id === FILE_IDS.application) {
            assertDriverCard(data);
        }

        const signature = signed
            ? await signHash(transmit, signatureSizeIn(application, earlier))
            : null;

        earlier.set(id, data);
        blocks.push({ application, id, data, signature });
    }

    return blocks;
}

/**
 * Downloads a driver card that has just been reset, and resolves to the bytes
 * of its file. Writes nothing to the card.
 *
 * `transmit(apdu)` resolves to the card's data and status word.
 * `onBlock({ name, index, total, generation })` counts the blocks from 1.
 * `onCorruptData()` says that the card doubts data it gave, which is kept.
 */
export async function downloadCard(transmit, onBlock, { onCorruptData } = {}) {
    // Some cards refuse to go back to the master file, so it comes first.
    const master = { application: 1, files: MASTER_FILES };
    const blocks = await downloadFiles(transmit, master, { onCorruptData });

    const generation = await findGeneration(transmit);
    const plans = planApplications(generation);
    const total = [master, ...plans].flatMap((plan) => plan.files).length;
    let index = 0;
    const onFile = ({ name }) =>
        onBlock?.({ name, index: ++index, total, generation });

    master.files.forEach(onFile);

    for (const plan of plans) {
        if (!(await selectApplication(transmit, plan.application))) {
            throw notATachographCard();
        }
        blocks.push(
            ...(await downloadFiles(transmit, plan, { onFile, onCorruptData })),
        );
    }

    return joinCardFiles(blocks.filter((block) => block.data.length > 0));
}
