import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { errorReply } from '@tachomira/contract';
import { startTestServer } from '@tachomira/dev/testing/index.js';
import { createI18n } from '@tachomira/locales';
import { NOW } from './sample-company.js';

const english = createI18n('en');
const faults = [];

/** A server for the importing file, whose tests fail if it logs an error. */
export const server = await startTestServer({
    now: NOW,
    logLevel: 'error',
    logStream: { write: (line) => faults.push(line) },
});
after(() => server.stop());
afterEach(() => assert.deepEqual(faults.splice(0), []));

/** The reply is a success, or a refusal in the contract's shape that the app can put in words. */
export function assertHandled({ status, body }, what) {
    assert.ok(
        status < 500 && faults.length === 0,
        `${what} gave ${status} ${faults}`,
    );
    if (status < 400) return;
    const { code, fields = {} } = errorReply.parse(body).error;
    for (const key of [code, ...Object.values(fields)]) {
        assert.ok(english.exists(`errors.${key}`), `${key} has no text`);
    }
}
