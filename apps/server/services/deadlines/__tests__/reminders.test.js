import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { routes } from '@tachomira/contract';
import {
    signUpDriver,
    signUpManager,
    startTestServer,
} from '@tachomira/dev/testing/index.js';

const server = await startTestServer({ logLevel: 'error' });
after(() => server.stop());

const { database, databaseUrl, clock, mail } = server;
const startAnother = () =>
    startTestServer({ databaseUrl, clock, mail, logLevel: 'error' });

const inbox = ({ email }) => mail.messages.filter(({ to }) => to === email);

/** 07:00 in Madrid, on a day of January 2027. The 18th and 25th are Mondays. */
const morning = (day) => new Date(Date.UTC(2027, 0, day, 6));

async function remindAt(instant, servers = [server]) {
    clock.set(instant);
    await Promise.all(servers.map(({ runJobs }) => runJobs('mail-reminders')));
}

/** The only company: its card is due on 14 January, its vehicle on the 20th, its calibration on the 22nd. */
async function setUpCompany() {
    await database.deleteFrom('companies').execute();
    clock.set(morning(5));
    const manager = await signUpManager(server, { timeZone: 'Europe/Madrid' });
    const driver = await signUpDriver(manager, { fullName: 'Ana <b>Ruiz' });
    await manager.call(routes.createVehicle, {
        body: {
            plate: '1234 ABC',
            vin: 'TESTVEH0000000001',
            lastCalibration: '2025-01-22',
        },
    });
    await database
        .updateTable('drivers')
        .set({ lastCardDownload: '2026-12-17T12:00Z' })
        .execute();
    await database
        .updateTable('vehicles')
        .set({ lastVuDownload: '2026-10-20T12:00Z' })
        .execute();
    return { manager, driver };
}

test('mail and device remind 7 days and 1 day before, on the day, and then on Mondays', async () => {
    const { manager, driver } = await setUpCompany();
    const { days: planned } = await manager.call(routes.listReminders);

    const mailed = { [manager.email]: [], [driver.email]: [] };
    for (let day = 6; day <= 26; day++) {
        const before = mail.messages.length;
        await remindAt(morning(day));
        for (const { to } of mail.messages.slice(before)) mailed[to].push(day);
    }

    const expected = [7, 13, 14, 15, 18, 19, 20, 21, 22, 25];
    assert.deepEqual(mailed[manager.email], expected);
    assert.deepEqual(mailed[driver.email], [7, 13, 14, 18, 25]);
    assert.equal(planned.length, 30);
    assert.deepEqual(
        planned.slice(0, 10).map(({ date }) => Number(date.slice(8))),
        expected,
    );
    assert.equal(planned[1].count, 2);
    assert.equal(planned[1].first.daysLeft, 1);

    const { subject, text } = inbox(manager)[1];
    assert.equal(subject, '2 tachograph deadlines need attention');
    assert.match(text, /Ana <b>Ruiz: Card download due tomorrow, 14 Jan 2027/);
    assert.match(
        text,
        /1234 ABC: Vehicle download due in 7 days.*day 90 is 18 Jan 2027/,
    );
    assert.doesNotMatch(inbox(driver)[1].text, /1234 ABC/);
});

test('a digest waits for the morning, and comes once across two servers and a restart', async () => {
    const { manager, driver } = await setUpCompany();
    await remindAt('2027-01-07T05:59Z');
    assert.equal(inbox(manager).length, 0);

    for (const instant of [morning(7), '2027-01-07T22:59Z']) {
        const another = await startAnother();
        await remindAt(instant, [server, another]).finally(another.stop);
        assert.equal(inbox(manager).length, 1);
        assert.equal(inbox(driver).length, 1);
    }
});

test('a digest outlasts a mail outage, and still comes once', async () => {
    const { driver } = await setUpCompany();
    await mail.stop();
    await remindAt(morning(7));
    await remindAt('2027-01-07T09:00Z');
    assert.equal(inbox(driver).length, 0);

    await mail.start();
    await remindAt('2027-01-07T10:00Z');
    await remindAt(morning(8));
    assert.equal(inbox(driver).length, 1);
});

test('a reminder that fell in downtime is caught up', async () => {
    const { driver } = await setUpCompany();
    await remindAt(morning(9));
    await remindAt(morning(10));
    assert.equal(inbox(driver).length, 1);
    assert.match(inbox(driver)[0].text, /due in 5 days/);
});

test('a member of two companies gets one digest', async () => {
    const { driver } = await setUpCompany();
    await driver.call(routes.createCompany, {
        body: { name: 'Weekend Work', country: 'ES', solo: true },
    });
    await remindAt(morning(18));
    assert.equal(inbox(driver).length, 1);
    assert.match(inbox(driver)[0].text, /Test Haulage\n.+\n\nWeekend Work\n/);
});

test('the toggles are obeyed', async () => {
    const { manager, driver } = await setUpCompany();
    const toggle = (user, notifications) =>
        user.call(routes.updateMe, { body: { notifications } });
    await toggle(manager, { card_download: false });
    await toggle(driver, { email: false, device: false });
    await remindAt(morning(13));

    assert.match(inbox(manager)[0].text, /Vehicle download/);
    assert.doesNotMatch(inbox(manager)[0].text, /Card download/);
    assert.deepEqual(inbox(driver), []);
    assert.deepEqual(await driver.call(routes.listReminders), { days: [] });
});
