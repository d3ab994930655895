import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { routes } from '@tachomira/contract';
import {
    createClient,
    signUp,
    signUpDriver,
    signUpManager,
    startTestServer,
} from '@tachomira/dev/testing/index.js';
import { toFastifyRoute } from '../http/api.js';
import { anyone } from '../policies/roles.js';
import { endpoints } from '../routes/index.js';
import { MARK, NOW, createSampleCompany } from './sample-company.js';

const server = await startTestServer({ now: NOW });
after(() => server.stop());

const PUBLIC = [
    routes.confirmReset,
    routes.getOpenApi,
    routes.health,
    routes.login,
    routes.register,
    routes.requestReset,
];

/** A caller cannot go on after one of these, so each gets a caller of its own. */
const FINAL = [routes.logout, routes.deleteAccount, routes.deleteCompany];

const ROUTES = Object.values(routes);
const label = ({ method, path }) => `${method} ${path}`;
const labels = (list) => list.map(label).sort();
const asText = (body) =>
    Buffer.isBuffer(body) ? body.toString('latin1') : JSON.stringify(body);

test('every route of the contract is served once, and no other', () => {
    assert.deepEqual(
        labels(endpoints.map(({ route }) => route)),
        labels(ROUTES),
    );
});

test('only the public routes are open to anyone', () => {
    const open = endpoints.filter(({ policy }) => policy === anyone);
    assert.deepEqual(labels(open.map(({ route }) => route)), labels(PUBLIC));
});

test('a route with no policy keeps the server from starting', () => {
    assert.throws(
        () =>
            toFastifyRoute(server.context, {
                route: routes.getMe,
                handler() {},
            }),
        /GET \/me names no policy/,
    );
});

test('no route shows or changes anything for', async (t) => {
    const { manager, requestFor } = await createSampleCompany(server);
    const { companyId } = manager;

    const outsiders = {
        'a stranger': () => createClient(server.url, { companyId }),
        'a user with no company': () => signUp(server),
        "another company's manager": () => signUpManager(server),
        "another company's manager who names this company": async () =>
            Object.assign(await signUpManager(server), { companyId }),
        'a fellow driver': () => signUpDriver(manager),
        'a driver who left': async () => {
            const driver = await signUpDriver(manager);
            await manager.call(routes.markDriverLeft, {
                params: { id: driver.driverId },
            });
            return driver;
        },
        'a removed manager': async () => {
            const member = await signUpDriver(manager);
            const params = { id: member.membershipId };
            await manager.call(routes.updateMember, {
                params,
                body: { role: 'manager' },
            });
            await manager.call(routes.removeMember, { params });
            return member;
        },
    };

    /** All that the manager can read, which also shows that the requests are valid. */
    const readEverything = () =>
        Promise.all(
            ROUTES.filter(({ method, reply }) => method === 'GET' && reply).map(
                (route) => manager.call(route, requestFor(route)),
            ),
        );

    async function assertKeptOut(caller, route) {
        const { status, body } = await caller.send(route, requestFor(route));
        const seen = `${label(route)} gave ${status}`;
        assert.ok(status < 500, seen);
        if (route.params || !caller.token)
            assert.ok([401, 403, 404].includes(status), seen);
        assert.doesNotMatch(asText(body), MARK, seen);
    }

    for (const [name, arrive] of Object.entries(outsiders)) {
        await t.test(name, async () => {
            const outsider = await arrive();
            const before = await readEverything();
            for (const route of ROUTES) {
                if (PUBLIC.includes(route) || FINAL.includes(route)) continue;
                await assertKeptOut(outsider, route);
            }
            assert.deepEqual(await readEverything(), before);
            for (const route of FINAL)
                await assertKeptOut(await arrive(), route);
            await manager.call(routes.listDrivers);
        });
    }
});
