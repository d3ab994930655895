import assert from 'node:assert/strict';
import { PassThrough, pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { readArchive } from '@tachomira/dev/testing/documents.js';
import { createNamer } from '../file-names.js';
import { streamZip } from '../zip.js';

function entriesOf(count, size) {
    const nameOf = createNamer('DE');
    const longest = 'Щ'.repeat(35);
    const file = {
        kind: 'card',
        holderName: longest,
        holderSurname: longest,
        cardNumber: longest,
        downloadedAt: '2026-03-01T10:00:00Z',
    };
    return Array.from({ length: count }, () => ({
        name: nameOf(file),
        size,
        modifiedAt: file.downloadedAt,
    }));
}

/** As Fastify sends it. A failure reaches the client's end of the pipe. */
const sent = (body) => pipeline(body, new PassThrough(), () => {});

const zeros = async ({ size }) => Buffer.alloc(size);

test('the stated length is exact, with and without ZIP64', async () => {
    for (const count of [0, 1, 300, 301, 1000]) {
        const { body, length } = await streamZip(entriesOf(count, 10), zeros);
        const bytes = await buffer(sent(body));
        assert.equal(bytes.length, length);
        assert.equal(Object.keys(readArchive(bytes)).length, count);
    }
});

test('files are read no further than the client, and not at all once it has gone', async (t) => {
    const load = t.mock.fn(zeros);
    const { body } = await streamZip(entriesOf(100, 200_000), load);
    const client = sent(body);
    await setImmediate();
    client.destroy();
    await setImmediate();
    assert.ok([1, 2, 3, 4].includes(load.mock.callCount()));
});

test('a file that cannot be read fails the download', async () => {
    const { body } = await streamZip(entriesOf(2, 10), async () => {
        await setImmediate();
        throw new Error('Deleted meanwhile');
    });
    await assert.rejects(buffer(sent(body)), /Deleted meanwhile/);
});
