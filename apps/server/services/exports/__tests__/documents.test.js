import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { readWorkbook } from '@tachomira/dev/testing/documents.js';
import { streamDocument } from '../documents.js';

const WRITER = new URL('../write-workbook.js', import.meta.url);
const SETTINGS = { language: 'en', timeZone: 'UTC' };
const NO_HOURS = { driver: {}, days: [], infractions: [] };
const DRIVERS = Array(100).fill();

const open = (load) => streamDocument(WRITER, SETTINGS, DRIVERS, load).body;

test('a record that cannot be loaded fails the download', async () => {
    const body = open(() => Promise.reject(new Error('Deleted meanwhile')));
    await assert.rejects(buffer(body), /Deleted meanwhile/);
});

test('clients that leave end their work, and make room for the next', async () => {
    const clients = 10;
    let loaded = 0;
    for (let client = 0; client < clients; client++) {
        const body = open(() => {
            loaded += 1;
            body.destroy();
            return NO_HOURS;
        });
    }
    const bytes = await buffer(open(() => NO_HOURS));
    assert.deepEqual(await readWorkbook(bytes), { Hours: [], Infractions: [] });
    assert.equal(loaded, clients);
});
