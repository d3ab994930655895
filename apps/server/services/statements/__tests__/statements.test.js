import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '@tachomira/contract';
import { readPdf } from '@tachomira/dev/testing/documents.js';
import { signUpDriver, signUpManager } from '@tachomira/dev/testing/index.js';
import { generateWork } from '@tachomira/dev/timelines/index.js';
import { toMinutes } from '@tachomira/hours';
import {
    add,
    addDriver,
    analyse,
    assertRefused,
    byId,
    CARD,
    cardFile,
    LATE_BREAK,
    LAWFUL_DAY,
    NOW,
    OTHER_CARD,
    useServer,
} from '../../../__tests__/fixtures.js';
import { rebuildCompany } from '../../files/rebuild.js';
import { wordingIn } from '../../wording.js';

const server = await useServer();

const MARCH = { from: '2026-03-01', to: '2026-03-31' };

const issue = async (manager, body) =>
    (
        await manager.call(routes.issueStatements, {
            body: { ...MARCH, ...body },
        })
    ).ids;

const print = async (client, query) =>
    readPdf(
        await client.call(routes.exportStatements, {
            query: { ...MARCH, ...query },
        }),
    );

/** A driver with an account, one late break and one gap. */
async function lateDriver() {
    const manager = await signUpManager(server, { displayName: 'The Manager' });
    const driver = await signUpDriver(manager, {
        displayName: 'The Driver',
        cardNumber: CARD,
    });
    const file = await add(
        driver,
        cardFile(`${LATE_BREAK} U5:00 ${LAWFUL_DAY}`),
    );
    return { manager, driver, file, record: { id: driver.driverId } };
}

test('the fleet gets one statement for each driver with an infraction that is on none', async () => {
    const { manager, driver } = await lateDriver();
    const lawful = await addDriver(manager, OTHER_CARD);
    await add(manager, cardFile(LAWFUL_DAY, { cardNumber: OTHER_CARD }));
    const counts = () => manager.call(routes.countStatements, { query: MARCH });

    assert.deepEqual((await counts()).unstated, { infractions: 1, drivers: 1 });
    await Promise.all([issue(manager), issue(manager)]);
    assert.deepEqual(await issue(manager, { from: '2026-02-01' }), []);
    assert.deepEqual(await counts(), {
        unstated: { infractions: 0, drivers: 0 },
        issued: 1,
        waiting: 1,
    });

    const one = { driverId: lawful.id };
    assert.deepEqual(await issue(manager, one), await issue(manager, one));
    assert.equal((await counts()).issued, 2);

    const { items } = await driver.call(routes.listStatements, {
        query: { waiting: true },
    });
    assert.deepEqual(
        items.map(({ driverId, infractionCount }) => [
            driverId,
            infractionCount,
        ]),
        [[driver.driverId, 1]],
    );
});

test('a period that is empty, backwards or over a year is refused', async () => {
    const { manager, record } = await lateDriver();
    for (const [from, code] of [
        ['2026-03-15', 'nothing_recorded'],
        ['2026-04-01', 'range_reversed'],
        ['2025-03-30', 'statement_too_long'],
    ]) {
        const body = { ...MARCH, from, driverId: record.id };
        assertRefused(
            await manager.send(routes.issueStatements, { body }),
            400,
            code,
        );
    }
});

test('a statement outlives its note, its file, a rebuild and the accounts of both people', async () => {
    const { manager, driver, file, record } = await lateDriver();
    const [gap] = (await analyse(manager, record, MARCH)).gaps;
    const note = await driver.call(
        routes.createGapNote,
        byId(record, {
            body: { ...gap, reason: 'other_work', text: 'Washed the trailer' },
        }),
    );
    const [id] = await issue(manager);
    const signed = await driver.call(
        routes.acknowledgeStatement,
        byId({ id }, { body: { comment: 'No parking' } }),
    );

    assert.deepEqual(
        [
            signed.issuerName,
            signed.acknowledgerName,
            signed.acknowledgedAt,
            signed.content.gaps[0].notes[0].text,
        ],
        ['The Manager', 'The Driver', NOW, 'Washed the trailer'],
    );
    const printed = await print(manager);
    assert.match(
        printed[0],
        /Washed the trailer[^]*No parking\sAcknowledged in the app by The Driver/,
    );

    const successor = await signUpDriver(manager);
    await manager.call(routes.updateMember, {
        params: { id: successor.membershipId },
        body: { role: 'manager' },
    });
    await manager.call(routes.deleteGapNote, byId(note));
    await manager.call(routes.deleteFile, byId(file));
    await manager.call(
        routes.updateDriver,
        byId(record, { body: { fullName: 'Renamed' } }),
    );
    await rebuildCompany(server.context, manager.companyId);
    await driver.call(routes.deleteAccount);
    await manager.call(routes.deleteAccount);

    assert.deepEqual(
        await successor.call(routes.getStatement, byId({ id })),
        signed,
    );
    assert.deepEqual(await print(successor), printed);
});

test('only its driver acknowledges a statement, and then it is final', async () => {
    const { manager, driver } = await lateDriver();
    const [withdrawn] = await issue(manager);
    assertRefused(
        await manager.send(
            routes.acknowledgeStatement,
            byId({ id: withdrawn }),
        ),
        403,
        'not_allowed',
    );
    await manager.call(routes.withdrawStatement, byId({ id: withdrawn }));

    const [id] = await issue(manager);
    const { onPaper, acknowledgerName } = await manager.call(
        routes.markStatementSigned,
        byId({ id }),
    );
    assert.deepEqual([onPaper, acknowledgerName], [true, 'The Manager']);

    for (const [client, route] of [
        [driver, routes.acknowledgeStatement],
        [manager, routes.markStatementSigned],
        [manager, routes.withdrawStatement],
    ]) {
        assertRefused(
            await client.send(route, byId({ id })),
            409,
            'already_acknowledged',
        );
    }
});

test("the fleet's PDF has each name in its own script, and the totals of Analysis", async () => {
    const manager = await signUpManager(server, { timeZone: 'Europe/Athens' });
    const { t, format } = wordingIn('en', 'Europe/Athens');
    const drivers = [];
    for (const [seed, fullName] of [
        'Paweł Żółć',
        'Νίκος Λάμπρου',
        'Георги Петров',
    ].entries()) {
        const cardNumber = `TEST000000000${seed}00`;
        const activities = generateWork({
            seed,
            end: toMinutes(NOW),
            days: 30,
            infractionRate: 0.5,
            gapRate: 0.1,
        });
        drivers.push(
            await manager.call(routes.createDriver, {
                body: { fullName, cardNumber },
            }),
        );
        await add(manager, cardFile(LAWFUL_DAY, { cardNumber, activities }));
    }
    await issue(manager);
    const pages = await print(manager);

    for (const driver of drivers) {
        const text = pages
            .filter((page) => page.includes(driver.fullName))
            .join(' ')
            .replace(/\s+/g, ' ');
        const assertPrinted = (words) =>
            assert.ok(text.includes(words), `${driver.fullName}: ${words}`);
        const { days, infractions } = await analyse(manager, driver, MARCH);

        for (const type of ['driving', 'work', 'available', 'rest']) {
            const total = days.reduce(
                (sum, { totals }) => sum + totals[type],
                0,
            );
            assertPrinted(
                `${t(`analysis.activity.${type}`)} ${format.hours(total)}`,
            );
        }
        for (const { date, totals } of days.filter(
            ({ totals }) => totals.driving,
        )) {
            assertPrinted(
                `${format.shortDay(date)} ${format.hours(totals.driving)}`,
            );
        }
        assertPrinted(
            `${infractions.filter(({ confirmed }) => confirmed).length} infraction`,
        );
        assertPrinted('Date and driver’s signature');
    }
});

test("a statement prints in its driver's language, unless another is asked for", async () => {
    const { manager, driver } = await lateDriver();
    await driver.call(routes.updateMe, { body: { locale: 'de' } });
    await issue(manager);

    assert.match((await print(manager))[0], /31\. März 2026/);
    assert.match((await print(driver, { language: 'fr' }))[0], /31 mars 2026/);
});

test('a list and its printout are narrowed by name, and to those that wait', async () => {
    const { manager, driver } = await lateDriver();
    await manager.call(routes.createDriver, {
        body: { fullName: 'Jürgen Köhler', cardNumber: OTHER_CARD },
    });
    await add(manager, cardFile(LATE_BREAK, { cardNumber: OTHER_CARD }));
    await issue(manager);
    const [own] = (await driver.call(routes.listStatements)).items;
    await driver.call(routes.acknowledgeStatement, byId(own, { body: {} }));

    for (const [query, name] of [
        [{ q: 'KOHLER' }, 'Jürgen Köhler'],
        [{ waiting: true }, 'Jürgen Köhler'],
        [{ waiting: false }, own.driverName],
    ]) {
        const { items } = await manager.call(routes.listStatements, { query });
        assert.deepEqual(
            items.map(({ driverName }) => driverName),
            [name],
        );
        const pages = await print(manager, query);
        assert.ok(
            pages.length > 0 && pages.every((page) => page.includes(name)),
        );
    }
});
