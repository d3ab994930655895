import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { after, describe, test } from 'node:test';
import { routes, unpackActivities } from '@tachomira/contract';
import { addDays, addMonths, dateOf, toIso, toMinutes } from '@tachomira/hours';
import {
    createClient,
    signUp,
    signUpDriver,
    signUpManager,
    startTestServer,
} from '../../testing/index.js';
import { timelineEndingAt } from '../../timelines/index.js';
import { writeCardFile } from '../../writer/index.js';
import { createFakeBackend, NETWORKS } from '../index.js';

const now = toMinutes(new Date());
const today = dateOf(now);
const CARD_NUMBER = 'TEST000000000100';
const card = writeCardFile({
    cardNumber: CARD_NUMBER,
    activities: timelineEndingAt('R45:00 D5:00 R1:00', now),
});

/** Puts the fake on a port, so that one client can talk to both backends. */
async function serveFake() {
    const answer = createFakeBackend();
    const server = createServer(async (request, reply) => {
        const { method, headers } = request;
        const body = method === 'GET' ? undefined : await buffer(request);
        const response = await answer(
            new Request(url + request.url, { method, headers, body }),
        );

        reply
            .writeHead(response.status, Object.fromEntries(response.headers))
            .end(await response.text());
    }).listen(0, '127.0.0.1');

    await once(server, 'listening');
    const url = `http://127.0.0.1:${server.address().port}`;

    return { url, stop: () => server.close() };
}

async function assertRefused(sending, ...expected) {
    const { status, body } = await sending;

    assert.deepEqual([status, body.error?.code], expected);

    return body;
}

const backends = {
    'the fake backend': await serveFake(),
    'the real server': await startTestServer(),
};

for (const [name, backend] of Object.entries(backends)) {
    describe(name, () => {
        after(() => backend.stop());

        test('an account is made, signed in to and deleted', async () => {
            const user = await signUp(backend);
            const { email, password } = user;
            const { send } = createClient(backend.url);

            await assertRefused(
                send(routes.register, { body: { email, password } }),
                409,
                'email_taken',
            );
            await assertRefused(
                send(routes.register, { body: { email, password: 'short' } }),
                400,
                'invalid_input',
            );
            await assertRefused(
                send(routes.login, {
                    body: { email, password: 'not the password' },
                }),
                401,
                'wrong_credentials',
            );
            assert.equal(
                (await send(routes.login, { body: { email, password } }))
                    .status,
                200,
            );
            assert.equal(
                (
                    await send(routes.requestReset, {
                        body: { email: 'nobody@example.test' },
                    })
                ).status,
                202,
            );

            await user.call(routes.deleteAccount);
            await assertRefused(user.send(routes.getMe), 401, 'unauthorized');
        });

        test('a new company is empty, and an invited driver cannot manage it', async () => {
            const manager = await signUpManager(backend);

            assert.deepEqual(
                (await manager.call(routes.listDrivers)).items,
                [],
            );
            assert.deepEqual(
                (await manager.call(routes.listDeadlines)).items,
                [],
            );

            const driver = await signUpDriver(manager);

            assert.equal(
                (await driver.call(routes.getMe)).memberships[0].role,
                'driver',
            );
            await assertRefused(
                driver.send(routes.listVehicles),
                403,
                'not_allowed',
            );
        });

        test('a card is analysed, moves its deadline, counts once and can be deleted', async () => {
            const manager = await signUpManager(backend);
            const driver = await signUpDriver(manager);
            const own = { params: { id: driver.driverId } };
            const { body: file } = await driver.upload(card, {
                source: 'reader',
                readAt: toIso(now),
            });
            const { infractions } = await driver.call(
                routes.getDriverAnalysis,
                own,
            );
            const timeline = await driver.call(routes.getDriverTimeline, own);

            assert.deepEqual(
                [file.status, file.driverId],
                ['parsed', driver.driverId],
            );
            assert.deepEqual(
                infractions.map((each) => [
                    each.measuredMinutes,
                    each.limitMinutes,
                ]),
                [[300, 270]],
            );
            assert.equal(timeline.driver.cardNumber, CARD_NUMBER);
            assert.equal(unpackActivities(timeline.activities).at(-1).end, now);
            assert.equal(
                (await driver.call(routes.listDeadlines)).items[0].dueAt,
                addDays(today, 28),
            );

            await assertRefused(driver.upload(card), 409, 'already_uploaded');
            assert.equal(
                (await manager.call(routes.listFiles)).items.length,
                1,
            );

            await manager.call(routes.deleteFile, { params: { id: file.id } });
            assert.deepEqual(
                (await driver.call(routes.getDriverAnalysis, own)).infractions,
                [],
            );
        });

        test('a wrong card, a wrong digest and a file of another kind are refused', async () => {
            const driver = await signUpDriver(await signUpManager(backend), {
                cardNumber: 'TEST000000000200',
            });

            await assertRefused(driver.upload(card), 403, 'card_mismatch');
            await assertRefused(
                driver.upload(card, { sha256: '0'.repeat(64) }),
                400,
                'checksum_mismatch',
            );
            const { file } = await assertRefused(
                driver.upload(Buffer.from('<html></html>')),
                422,
                'not_a_tachograph_file',
            );

            assert.equal(file.status, 'failed');
        });

        test('a calibration falls due after two years', async () => {
            const manager = await signUpManager(backend);
            const lastCalibration = addDays(addMonths(today, -24), 5);

            await manager.call(routes.createVehicle, {
                body: {
                    plate: '1 ABC',
                    vin: 'TESTVEH0000000100',
                    lastCalibration,
                },
            });
            const [{ deadlines }] = (await manager.call(routes.listVehicles))
                .items;

            assert.equal(
                deadlines.find(({ kind }) => kind === 'calibration').state,
                'due_soon',
            );
            assert.deepEqual(
                (await manager.call(routes.getAttention)).groups.map(
                    ({ kind }) => kind,
                ),
                ['vu_download_overdue', 'calibration_due_soon'],
            );
        });
    });
}

test('a troubled network delays, drops or fails a request', async (t) => {
    const answer = t.mock.fn(createFakeBackend());
    const carry = (mode, signal) =>
        NETWORKS[mode].carry(
            new Request('http://localhost/api/me', { signal }),
            answer,
        );

    await assert.rejects(carry('timeout', AbortSignal.timeout(1)), {
        name: 'TimeoutError',
    });
    await assert.rejects(carry('offline'), TypeError);
    assert.equal((await carry('error')).status, 500);
    assert.equal(answer.mock.callCount(), 0);

    await assert.rejects(carry('lostReply'), TypeError);
    assert.equal(answer.mock.callCount(), 1);
});
