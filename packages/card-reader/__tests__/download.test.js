import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    createSimulatedCard,
    END_OF_FILE_STYLES,
    fewestCommands,
} from '@tachomira/dev/card-simulator/index.js';
import {
    createCardImage,
    TEST_ROOTS,
    timeline,
} from '@tachomira/dev/writer/index.js';
import { CURVES, decodeFile } from '@tachomira/tachograph';
import { verifyFile } from '@tachomira/tachograph/verify';
import { downloadCard, markDownloaded } from '../index.js';

const GENERATIONS = ['1', '2v1', '2v2'];
const activities = timeline('2024-03-04T06:00Z', [
    ['driving', 270],
    ['rest', 45],
    ['work', 30],
]);

const imageOf = (generation, options) =>
    createCardImage({ generation, activities, ...options });
const download = (image, options) =>
    downloadCard(createSimulatedCard(image, options).transmit);
const assertValid = (bytes) =>
    assert.equal(verifyFile(bytes, TEST_ROOTS).signature, 'valid');
const hex = (bytes) => Buffer.from(bytes).toString('hex');

/** A card whose answers pass through `edit(command, answer)`, both in hex. */
function editedCard(image, edit) {
    const card = createSimulatedCard(image);

    return (apdu) =>
        Buffer.from(edit(hex(apdu), hex(card.transmit(apdu))), 'hex');
}

function recordsOf(bytes) {
    const file = Buffer.from(bytes);
    const records = new Map();

    for (let at = 0; at < file.length; at += 5 + file.readUInt16BE(at + 3)) {
        records.set(hex(file.subarray(at, at + 3)), file.readUInt16BE(at + 3));
    }

    return records;
}

for (const generation of GENERATIONS) {
    const image = imageOf(generation);

    for (const endOfFile of Object.keys(END_OF_FILE_STYLES)) {
        test(`generation ${generation}, ${endOfFile}: a valid file, in at most 15% more commands than the fewest`, async () => {
            const card = createSimulatedCard(image, { endOfFile });
            const bytes = await downloadCard(card.transmit);

            assertValid(bytes);
            assert.equal(decodeFile(bytes).generation, generation);
            assert.deepEqual(decodeFile(bytes).activities, activities);
            assert.ok(card.commands.length <= 1.15 * fewestCommands(image));
            assert.deepEqual(card.writes, []);
        });
    }

    test(`generation ${generation}: progress counts each block once, with one total`, async () => {
        const blocks = [];

        await downloadCard(createSimulatedCard(image).transmit, (block) =>
            blocks.push(block),
        );

        assert.equal(
            blocks.length,
            { 1: 15, '2v1': 31, '2v2': 37 }[generation],
        );
        blocks.forEach(({ name, ...block }, index) =>
            assert.deepEqual(block, {
                index: index + 1,
                total: blocks.length,
                generation,
            }),
        );
    });

    test(`generation ${generation}: the download date goes into each application`, async () => {
        const card = createSimulatedCard(image);
        const date = new Date('2040-04-10T14:05:09Z');

        await markDownloaded(card.transmit, date);

        assert.deepEqual(
            card.writes,
            image.applications.map(({ application }) => ({
                application,
                date,
            })),
        );
    });
}

test('pulling the card at any command gives CardRemoved', async () => {
    const card = createSimulatedCard(imageOf('2v2'));
    const answers = [];

    await downloadCard(
        (apdu) => answers[answers.push(card.transmit(apdu)) - 1],
    );

    for (let last = 0; last < answers.length; last += 1) {
        let sent = 0;
        // Stacks report it either as an error or as an empty answer.
        const pulled = () =>
            last % 2 ? Promise.reject(new Error('No card')) : new Uint8Array();

        await assert.rejects(
            downloadCard(() => (sent < last ? answers[sent++] : pulled())),
            { code: 'CardRemoved' },
        );
    }
});

test('the size of a signature follows the curve of the signing certificate', async () => {
    for (const { name: curve } of CURVES) {
        assertValid(await download(imageOf('2v1', { curve })));
    }
});

test('a file longer or shorter than its formula is read whole', async () => {
    for (const endOfFile of Object.keys(END_OF_FILE_STYLES)) {
        for (const size of [1, 239, 240, 279, 281, 520, 1000]) {
            const image = imageOf('1');

            image.applications[0].files.set(0x0522, new Uint8Array(size));
            const bytes = await download(image, { endOfFile });

            assert.equal(recordsOf(bytes).get('052200'), size);
            assertValid(bytes);
        }
    }
});

test('a smart card with the 15-byte layout of 2016 is read whole', async () => {
    const image = imageOf('2v1');
    const { files } = image.applications[1];

    files.set(0x0501, files.get(0x0501).slice(0, 15));
    const records = recordsOf(await download(image));

    assert.equal(records.get('050102'), 15);
    assert.equal(records.get('052302'), files.get(0x0523).length);
});

test('a link certificate may be real, blank or absent', async () => {
    assertValid(await download(imageOf('2v1', { linked: true })));

    for (const size of [204, 205, 341, undefined]) {
        const image = imageOf('2v1');
        const { files } = image.applications[1];

        files.delete(0xc109);
        if (size) {
            files.set(0xc109, new Uint8Array(size));
        }
        const bytes = await download(image);

        assert.equal(recordsOf(bytes).get('c10902'), size);
        assertValid(bytes);
    }
});

test('a blank link certificate of the largest size takes five reads', async () => {
    const image = imageOf('2v1');

    image.applications[1].files.set(0xc109, new Uint8Array(341));
    const { transmit, commands } = createSimulatedCard(image);

    await downloadCard(transmit);
    const after = commands.slice(commands.indexOf('00a4020c02c109') + 1);

    assert.equal(
        after.findIndex((command) => command.startsWith('00a4')),
        5,
    );
});

test('only optional files may be missing', async () => {
    const image = imageOf('1');

    image.master.clear();
    assertValid(await download(image));

    image.applications[0].files.delete(0x0504);
    await assert.rejects(download(image), { code: 'Unreadable' });
});

test('answers that come in parts are fetched, 32 times at most', async () => {
    assertValid(await download(imageOf('1'), { responseChunk: 8 }));
    await assert.rejects(download(imageOf('1'), { responseChunk: 7 }), {
        code: 'Unreadable',
    });
});

test('a file that runs past offset 7FFF is refused without addressing another', async () => {
    const image = imageOf('1');

    image.applications[0].files.set(0x0504, new Uint8Array(40_000));
    const card = createSimulatedCard(image);

    await assert.rejects(downloadCard(card.transmit), { code: 'Unreadable' });
    assert.ok(card.commands.every((command) => !/^00b0[89a-f]/.test(command)));
});

test('data that fails the card’s integrity check is kept, with a warning', async (t) => {
    const onCorruptData = t.mock.fn();
    const transmit = editedCard(imageOf('1'), (command, answer) =>
        command === '00b000008f' ? `${answer.slice(0, -4)}6281` : answer,
    );

    assertValid(await downloadCard(transmit, undefined, { onCorruptData }));
    assert.equal(onCorruptData.mock.callCount(), 1);
});

test('any other refusal makes the card Unreadable', async () => {
    const image = imageOf('1');

    for (const start of ['00a4020c020504', '802a', '00b000f0', '002a']) {
        for (const status of ['6400', '6500', '6581', '6982', '6985', '6986']) {
            const transmit = editedCard(image, (command, answer) =>
                command.startsWith(start) ? status : answer,
            );

            await assert.rejects(downloadCard(transmit), {
                code: 'Unreadable',
            });
        }
    }
});

test('a card that is not a driver’s is named', async () => {
    for (const cardType of ['workshop', 'control', 'company']) {
        await assert.rejects(download(imageOf('2v1', { cardType })), {
            code: 'Unreadable',
            reason: `${cardType}_card`,
            message: `This is a ${cardType} card.`,
        });
    }
    await assert.rejects(download({ master: new Map(), applications: [] }), {
        code: 'Unreadable',
        reason: 'not_a_tachograph_card',
    });
});

test('a failed write rejects', async () => {
    const transmit = editedCard(imageOf('1'), (command, answer) =>
        command.startsWith('00d6') ? '6581' : answer,
    );

    await assert.rejects(markDownloaded(transmit, new Date()), /6581/);
});
