import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { routes } from '@tachomira/contract';
import {
    signUp,
    signUpDriver,
    signUpManager,
    startTestServer,
} from '@tachomira/dev/testing/index.js';
import { timeline, writeCardFile } from '@tachomira/dev/writer/index.js';

const server = await startTestServer({ now: '2027-01-07T09:00:00Z' });
after(() => server.stop());

const LATE_BREAK = writeCardFile({
    activities: timeline('2027-01-04T00:00Z', [
        ['rest', 660],
        ['driving', 310],
        ['rest', 660],
    ]),
});

const redeem = (user, code) =>
    user.send(routes.redeemInvite, { body: { code } });
const membershipsOf = async (user) =>
    (await user.call(routes.getMe)).memberships;
const invite = (manager) =>
    manager.call(routes.createDriver, { body: { fullName: 'Invited' } });
const member = ({ membershipId }, body) => ({
    params: { id: membershipId },
    body,
});

test('a manager drives only when solo, or after saying so', async () => {
    const solo = await signUpManager(server, { solo: true });
    assert.equal((await solo.call(routes.listDeadlines)).items.length, 1);

    const manager = await signUpManager(server);
    assert.equal(manager.driverId, null);
    assert.deepEqual((await manager.call(routes.listDeadlines)).items, []);

    const [first, second] = await Promise.all([
        manager.call(routes.startDriving),
        manager.call(routes.startDriving),
    ]);
    assert.equal(first.driverId, second.driverId);
    assert.equal((await manager.call(routes.listDrivers)).counts.all, 1);
});

test('a manager can take an unclaimed driver record, and no other', async () => {
    const manager = await signUpManager(server);
    const claim = (driverId) =>
        manager.send(routes.startDriving, { body: { driverId } });
    const { id, inviteCode } = await invite(manager);

    assert.equal(
        (await claim((await signUpDriver(manager)).driverId)).status,
        409,
    );
    assert.equal((await claim(id)).body.driverId, id);
    assert.equal((await redeem(await signUp(server), inviteCode)).status, 404);
});

test('an invite code works once, however it is typed', async () => {
    const { id, inviteCode } = await invite(await signUpManager(server));
    assert.match(inviteCode, /^[2-9A-HJKMNP-Z]{8}$/);

    const typed =
        ` ${inviteCode.slice(0, 4)}-${inviteCode.slice(4)} `.toLowerCase();
    const users = [await signUp(server), await signUp(server)];
    const replies = await Promise.all(users.map((user) => redeem(user, typed)));
    const [joined, refused] = replies.sort((a, b) => a.status - b.status);
    assert.equal(joined.body.membership.role, 'driver');
    assert.equal(joined.body.membership.driverId, id);
    assert.equal(refused.status, 404);
});

test('an invite code ends when it is replaced, or after 14 days', async () => {
    const [manager, user] = [await signUpManager(server), await signUp(server)];
    const { id, inviteCode } = await invite(manager);
    const renewed = await manager.call(routes.renewDriverInvite, {
        params: { id },
    });
    assert.equal((await redeem(user, inviteCode)).status, 404);

    server.clock.advance({ days: 14 });
    assert.equal((await redeem(user, renewed.inviteCode)).status, 404);
    const driver = await manager.call(routes.getDriver, { params: { id } });
    assert.equal(driver.inviteCode, null);
});

test('guessing invite codes is limited', async () => {
    const user = await signUp(server);
    for (let n = 0; n < 10; n++) await redeem(user, 'ZZZZZZZZ');
    assert.equal((await redeem(user, 'ZZZZZZZZ')).status, 429);
    assert.equal((await redeem(await signUp(server), 'ZZZZZZZZ')).status, 404);
});

test('a member of two companies names one, and has its role there', async () => {
    const [user, employer] = [
        await signUpManager(server),
        await signUpManager(server),
    ];
    await redeem(user, (await invite(employer)).inviteCode);
    const listAt = async (companyId) =>
        (
            await user.send(routes.listDrivers, {
                headers: { 'x-company-id': companyId },
            })
        ).status;

    assert.equal(await listAt(null), 400);
    assert.equal(await listAt(user.companyId), 200);
    assert.equal(await listAt(employer.companyId), 403);
});

test('two managers who step down at once leave one in charge', async () => {
    const [first, second] = [await signUpManager(server), await signUp(server)];
    const { code } = await first.call(routes.createManagerInvite);
    assert.equal((await redeem(first, code)).body.error.code, 'already_member');
    second.membershipId = (await redeem(second, code)).body.membership.id;
    const spare = await first.call(routes.createManagerInvite);

    const replies = await Promise.all(
        [first, second].map((user) =>
            user.send(routes.updateMember, member(user, { role: 'driver' })),
        ),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);

    const [stayed, stepped] =
        replies[0].status === 409 ? [first, second] : [second, first];
    const [{ company, soleManager }] = await membershipsOf(stayed);
    assert.ok(soleManager);
    assert.equal(company.ownerId, stayed.user.id);
    assert.equal((await redeem(stepped, spare.code)).status, 404);
});

test('a manager who goes cannot use a code that they saw', async () => {
    const owner = await signUpManager(server);
    const exits = [
        (other) => owner.call(routes.removeMember, member(other)),
        (other) =>
            owner.call(routes.updateMember, member(other, { role: 'driver' })),
        (other) => other.call(routes.deleteAccount),
    ];
    for (const leave of exits) {
        const other = await signUpDriver(owner);
        await owner.call(
            routes.updateMember,
            member(other, { role: 'manager' }),
        );
        const driver = await invite(owner);
        const { code } = await owner.call(routes.createManagerInvite);
        await leave(other);

        const newcomer = await signUp(server);
        const { inviteCode } = await owner.call(routes.getDriver, {
            params: driver,
        });
        assert.equal((await redeem(newcomer, code)).status, 404);
        assert.equal((await redeem(newcomer, driver.inviteCode)).status, 404);
        assert.equal((await redeem(newcomer, inviteCode)).status, 200);
    }
});

test('company data outlives the account of the manager who handed it over', async () => {
    const manager = await signUpManager(server);
    const driver = await signUpDriver(manager);
    await manager.upload(LATE_BREAK);
    assert.equal(
        (await manager.send(routes.removeMember, member(manager))).status,
        409,
    );

    await manager.call(routes.handOverCompany, {
        body: { membershipId: driver.membershipId },
    });
    await manager.call(routes.deleteAccount);

    assert.equal((await manager.send(routes.getMe)).status, 401);
    const { items } = await driver.call(routes.listMembers);
    assert.deepEqual(
        items.map(({ email }) => email),
        [driver.email],
    );
    assert.equal((await driver.call(routes.listFiles)).items.length, 1);
});

test('deleting a company removes its files and keeps its people', async () => {
    const manager = await signUpManager(server);
    const driver = await signUpDriver(manager);
    const { body: file } = await driver.upload(LATE_BREAK);
    await manager.call(routes.deleteCompany);

    assert.deepEqual(await membershipsOf(driver), []);
    const originals = await server.database
        .selectFrom('fileOriginals')
        .select('fileId')
        .where('fileId', '=', file.id)
        .execute();
    assert.deepEqual(originals, []);
});

test('new rule settings regrade infractions in the background', async () => {
    const solo = await signUpManager(server, { solo: true });
    await solo.upload(LATE_BREAK);
    async function severityAfter(body) {
        await solo.call(routes.updateCompany, { body });
        await server.runJobs();
        return (await solo.call(routes.listInfractions)).items[0].severity;
    }
    const bands = { continuous_driving: { minor: 10, serious: 20 } };

    assert.equal(await severityAfter({}), 'minor');
    assert.equal(
        await severityAfter({ ruleSettings: { severityPreset: 'eu' } }),
        'serious',
    );
    assert.equal(await severityAfter({ name: 'Renamed' }), 'serious');
    assert.equal(
        await severityAfter({ ruleSettings: { bands } }),
        'very_serious',
    );
});
