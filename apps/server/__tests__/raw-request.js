import assert from 'node:assert/strict';
import { connect } from 'node:net';
import { addressOf } from '@tachomira/dev/testing/index.js';

const PATIENCE_MS = 30_000;

const chunk = (text) =>
    `${Buffer.byteLength(text).toString(16)}\r\n${text}\r\n`;

const PACES = {
    slow: { filler: chunk(' '), everyMs: 20 },
    endless: { filler: chunk(' '.repeat(128 * 1024)), everyMs: 2 },
};

/**
 * Writes `text` to the server, and then filler at the given pace for as long as it is let.
 * Resolves to `{ status, body }` at the first answer or, with `untilClosed`, once the server hangs up.
 */
export async function exchange({ url }, text, { pace, untilClosed } = {}) {
    const { hostname, port } = new URL(url);
    const signal = AbortSignal.timeout(PATIENCE_MS);
    const socket = connect({ host: hostname, port, signal });
    let answer = '';
    socket.on('data', (data) => {
        answer += data;
        if (!untilClosed) socket.destroy();
    });
    // Being cut off in the middle of a write is what these requests deserve.
    socket.on('error', () => {});

    socket.write(text);
    const { filler, everyMs } = PACES[pace] ?? {};
    const fill = () => socket.writableNeedDrain || socket.write(filler);
    const filling = pace && setInterval(fill, everyMs);
    await new Promise((resolve) => socket.on('close', resolve));
    clearInterval(filling);

    assert.ok(!signal.aborted, `The server kept ${text.slice(0, 60)} waiting`);
    const status = Number(answer.split(' ')[1]);
    const [, body] = answer.split('\r\n\r\n');
    return { status, body: status >= 400 && !untilClosed && JSON.parse(body) };
}

/** A request to a route whose body starts with `start` and never ends. */
export function sendRaw(client, route, options) {
    const { input, type = 'application/json', start = '{' } = options;
    const head = [
        `${route.method} ${addressOf(route, input)} HTTP/1.1`,
        'Host: tachomira.test',
        `Authorization: Bearer ${client.token}`,
        `Content-Type: ${type}`,
        'Transfer-Encoding: chunked',
    ];
    return exchange(client, [...head, '', chunk(start)].join('\r\n'), options);
}
