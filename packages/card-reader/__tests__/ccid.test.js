import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    createSimulatedCard,
    createSimulatedReader,
    READER_MODELS,
} from '@tachomira/dev/card-simulator/index.js';
import { createCardImage, TEST_ROOTS } from '@tachomira/dev/writer/index.js';
import { verifyFile } from '@tachomira/tachograph/verify';
import { parseAtr } from '../ccid/timing.js';
import { createCcidReader, downloadCard } from '../index.js';

const { tpduWithPps, tpduHostPps, shortApdu, extendedApdu } = READER_MODELS;
const SELECT_ICC = Buffer.from('00a4020c020002', 'hex');
const images = ['1', '2v1', '2v2'].map((generation) =>
    createCardImage({ generation }),
);
const hex = (bytes) => Buffer.from(bytes).toString('hex');

async function connect(model, { image = images[0], atr, ...quirks } = {}) {
    const card = createSimulatedCard(image, { atr });
    const device = createSimulatedReader(model, card, quirks);
    const sent = [];
    const timeouts = [];
    const reader = createCcidReader({
        descriptors: await device.open(),
        write(bytes) {
            sent.push(
                `${hex([bytes[0], bytes[7]])} ${hex(bytes.subarray(10))}`.trim(),
            );

            return device.write(bytes);
        },
        read(timeoutMs) {
            timeouts.push(timeoutMs);

            return device.read();
        },
    });

    return { card, device, reader, sent, timeouts };
}

for (const model of Object.values(READER_MODELS)) {
    test(`${model.name}: each generation gives a valid file, despite stale replies`, async () => {
        for (const image of images) {
            const { reader } = await connect(model, {
                image,
                staleReplies: true,
            });
            const bytes = await downloadCard(reader.transmit);

            assert.equal(verifyFile(bytes, TEST_ROOTS).signature, 'valid');
        }
    });
}

test('a reader that leaves PPS to the host gets power, PPS and parameters, in that order', async () => {
    const { reader, sent } = await connect(tpduHostPps);

    await reader.transmit(SELECT_ICC);

    assert.deepEqual(sent, [
        '6300',
        '6201',
        '6f00 ff109679',
        '6100 9600000a00',
        '6f00 00a4020c020002',
    ]);
});

test('a reader that negotiates by itself gets only power', async () => {
    const { reader, sent } = await connect({ ...shortApdu, features: 0x2047e });

    await reader.transmit(SELECT_ICC);

    assert.deepEqual(sent, ['6300', '6200', '6f00 00a4020c020002']);
});

test('the card runs at the fastest rate that works', async () => {
    const atr = '3b9b97c00a31fe4580670567b6040100008105fe';
    const cases = [
        [tpduWithPps, {}, 0x97],
        [tpduHostPps, {}, 0x96],
        [extendedApdu, {}, 0x95],
        [tpduHostPps, { voltage: 0x02 }, 0x96],
        [tpduHostPps, { declinesPps: true }, 0x11],
        [tpduWithPps, { failsWhenFast: true }, 0x11],
        [tpduHostPps, { refusesParameters: true }, 0x11],
        [{ ...tpduHostPps, maxRate: 20_000 }, {}, 0x11],
    ];

    for (const [model, quirks, rate] of cases) {
        const { reader, device } = await connect(model, { atr, ...quirks });

        assert.equal(hex(await reader.transmit(SELECT_ICC)), '9000');
        assert.equal(device.slot.rate, rate);
    }
});

test('timing comes from the answers to reset of real cards', () => {
    const cases = {
        '3b9a96c01031fe5d0064057b01023180900076': [0x96, 0, 0x10],
        '3b9711c0ffb1fe351f83a505010102a3015f': [0x11, 0, 0xff],
        '3bdd18ffc080b1fe451fc30068d276000028040411009000c9': [
            0x18, 0xff, 0x80,
        ],
        '3b95958011fe544143484f3e': [0x95, 0, 0x0a],
        '3bcdff8031fe450068d276000028040481009000cd': [0x11, 0xff, 0x0a],
    };

    for (const [atr, [rate, guardTime, waitingInteger]] of Object.entries(
        cases,
    )) {
        assert.deepEqual(parseAtr(Buffer.from(atr, 'hex')), {
            rate,
            guardTime,
            waitingInteger,
        });
    }
});

test('a time extension multiplies the wait, and the command is not sent again', async () => {
    const { reader, card, timeouts } = await connect(tpduWithPps);

    await reader.transmit(Buffer.from('802a9000', 'hex'));

    assert.deepEqual(card.commands, ['802a900000']);
    assert.equal(timeouts.at(-1), 2 * timeouts.at(-2));
});

test('pulling the card at any message gives CardRemoved and no write', async () => {
    const whole = await connect(tpduHostPps);

    await downloadCard(whole.reader.transmit);

    for (let last = 0; last < whole.sent.length; last += 1) {
        const { reader, device, card, sent } = await connect(tpduHostPps);

        Object.defineProperty(device, 'hasCard', {
            get: () => sent.length <= last,
        });

        await assert.rejects(downloadCard(reader.transmit), {
            code: 'CardRemoved',
        });
        assert.deepEqual(card.writes, []);
    }
});

test('a mute card, a silent reader and a babbling reader are Unreadable', async () => {
    const mute = await connect(tpduWithPps, { isMute: true });
    const silent = await connect(tpduWithPps);
    const babbling = await connect(tpduWithPps);

    silent.device.read = async () => null;
    babbling.device.read = async () => new Uint8Array(64).fill(0xff);

    for (const { reader } of [mute, silent, babbling]) {
        await assert.rejects(downloadCard(reader.transmit), {
            code: 'Unreadable',
        });
    }
});

test('a character-level reader is refused by name', async () => {
    await assert.rejects(connect({ ...tpduHostPps, features: 0x30 }), {
        code: 'Unreadable',
        reason: 'unsupported_reader',
    });
});
