import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { routes } from '@tachomira/contract';
import {
    createClient,
    signUp,
    startTestServer,
} from '@tachomira/dev/testing/index.js';
import { startSession } from '../sessions.js';
import { findUserByEmail } from '../users.js';

const server = await startTestServer({
    now: '2027-01-07T09:00:00Z',
    logLevel: 'error',
});
const { databaseUrl, clock, mail } = server;
const twin = await startTestServer({
    databaseUrl,
    clock,
    mail,
    logLevel: 'error',
});
after(async () => {
    await twin.stop();
    await server.stop();
});

const visitor = createClient(server.url);

const signIn = ({ email, password }, { url } = server) =>
    createClient(url).send(routes.login, { body: { email, password } });

const statusOfMe = async (client) => (await client.send(routes.getMe)).status;

const confirm = ({ email }, code) =>
    visitor.send(routes.confirmReset, {
        body: { email, code, password: 'the new password' },
    });

const mailedCode = async ({ email }) =>
    (await mail.waitFor(email)).text.match(/\d{8}/)[0];

async function askForCode(user) {
    await visitor.call(routes.requestReset, { body: { email: user.email } });
    return mailedCode(user);
}

test('an address is the same in any case and with stray spaces', async () => {
    const { user, password } = await signUp(server, {
        email: ' Ana.Ruiz@Example.TEST \u200b',
        locale: 'es_ES',
    });
    assert.equal(user.locale, 'es-ES');
    assert.equal(user.email, 'ana.ruiz@example.test');
    assert.ok(!('passwordHash' in user));

    const body = { email: 'ANA.RUIZ@example.test', password };
    assert.equal((await signIn(body)).status, 200);
    const again = await visitor.send(routes.register, { body });
    assert.equal(again.status, 409);
    assert.deepEqual(again.body.error.fields, { email: 'email_taken' });
});

test('a refusal names each field at fault', async () => {
    const { status, body } = await visitor.send(routes.register, {
        body: { email: 'nobody', password: '1234567' },
    });
    assert.equal(status, 400);
    assert.deepEqual(body.error.fields, {
        email: 'invalid_email',
        password: 'password_too_short',
    });
});

test('passwords, tokens and reset codes are stored only as hashes', async () => {
    const user = await signUp(server);
    const code = await askForCode(user);
    const row = await server.database
        .selectFrom('users')
        .innerJoin('sessions', 'sessions.userId', 'users.id')
        .innerJoin('resetCodes', 'resetCodes.userId', 'users.id')
        .selectAll()
        .where('email', '=', user.email)
        .executeTakeFirst();
    assert.match(row.passwordHash, /^\$argon2id\$/);
    for (const secret of [user.password, user.token, code]) {
        assert.ok(!Object.values(row).join().includes(secret));
    }
});

test('a session lasts while it is used, and ends when idle or signed out', async () => {
    const [active, idle] = [await signUp(server), await signUp(server)];
    clock.advance({ days: 40 });
    assert.equal(await statusOfMe(active), 200);
    clock.advance({ days: 40 });
    assert.equal(await statusOfMe(active), 200);
    assert.equal(await statusOfMe(idle), 401);

    const headers = { 'content-type': 'application/json' };
    assert.equal((await active.send(routes.logout, { headers })).status, 204);
    assert.equal(await statusOfMe(active), 401);
});

test('wrong passwords block one account on every server, for a while', async () => {
    const [target, colleague] = [await signUp(server), await signUp(server)];
    const guess = { email: target.email, password: 'a wrong password' };
    const replies = await Promise.all(
        Array.from({ length: 20 }, (_, n) =>
            signIn(guess, n % 2 ? twin : server),
        ),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [
        ...Array(10).fill(401),
        ...Array(10).fill(429),
    ]);

    const blocked = await signIn(target, twin);
    assert.equal(blocked.status, 429);
    assert.equal(blocked.headers['retry-after'], '900');
    assert.equal((await signIn(colleague)).status, 200);

    clock.advance({ minutes: 15 });
    assert.equal((await signIn(target)).status, 200);
    assert.equal((await signIn(guess)).status, 401);
    assert.equal((await signIn(guess)).status, 401);
});

test('a reset code works once, and ends the other sessions', async () => {
    const user = await signUp(server);
    const code = await askForCode(user);
    const reset = await confirm(user, `${code.slice(0, 4)} ${code.slice(4)}`);

    assert.equal(await statusOfMe(createClient(server.url, reset.body)), 200);
    assert.equal(await statusOfMe(user), 401);
    assert.equal((await signIn(user)).status, 401);
    assert.equal((await confirm(user, code)).status, 400);
});

test('a sign-in that checked the old password gets no session after a reset', async () => {
    const user = await signUp(server);
    const checked = await findUserByEmail(server.context, user.email);
    await confirm(user, await askForCode(user));
    await assert.rejects(startSession(server.context, checked), {
        status: 401,
    });
});

test('failed sign-ins from before an account existed do not block it', async () => {
    const account = { email: 'early@example.test', password: 'not yet known' };
    await Promise.all(Array.from({ length: 10 }, () => signIn(account)));
    await signUp(server, account);
    assert.equal((await signIn(account)).status, 200);
});

test('a reset code ends after five tries, or 30 minutes', async () => {
    const user = await signUp(server);
    const guessed = await askForCode(user);
    for (let n = 0; n < 5; n++) await confirm(user, 'WRONG000');
    assert.equal((await confirm(user, guessed)).status, 400);

    const old = await askForCode(user);
    clock.advance({ minutes: 30 });
    assert.equal((await confirm(user, old)).status, 400);
    assert.equal((await confirm(user, await askForCode(user))).status, 200);
});

test('reset mails are limited alike with and without an account', async () => {
    for (const email of [(await signUp(server)).email, 'no@example.test']) {
        const statuses = [];
        while (statuses.length < 6) {
            const reply = await visitor.send(routes.requestReset, {
                body: { email },
            });
            statuses.push(reply.status);
        }
        assert.deepEqual(statuses, [202, 202, 202, 202, 202, 429]);
    }
    await Promise.all([server.runJobs(), twin.runJobs()]);
    assert.ok(!mail.messages.some(({ to }) => to === 'no@example.test'));
});

test('a mail outage delays a reset code without using up its time', async () => {
    const user = await signUp(server);
    await mail.stop();
    await visitor.call(routes.requestReset, { body: { email: user.email } });
    await Promise.all([server.runJobs(), twin.runJobs()]);

    clock.advance({ hours: 2 });
    await mail.start();
    await server.runJobs();
    assert.equal((await confirm(user, await mailedCode(user))).status, 200);
});

test('changing the password needs the old one, and keeps only this session', async () => {
    const user = await signUp(server);
    const phone = createClient(server.url, (await signIn(user)).body);
    const change = (currentPassword) =>
        user.send(routes.changePassword, {
            body: { currentPassword, password: 'the new password' },
        });

    assert.equal((await change('not this')).body.error.code, 'wrong_password');
    assert.equal((await change(user.password)).status, 204);
    assert.equal(await statusOfMe(user), 200);
    assert.equal(await statusOfMe(phone), 401);
});

test('a profile change leaves the rest as it was', async () => {
    const user = await signUp(server, { displayName: 'Jo' });
    await user.call(routes.updateMe, {
        body: { notifications: { email: false } },
    });
    assert.deepEqual(
        await user.call(routes.updateMe, { body: { locale: 'pl' } }),
        {
            ...user.user,
            locale: 'pl',
            notifications: { ...user.user.notifications, email: false },
        },
    );
});
