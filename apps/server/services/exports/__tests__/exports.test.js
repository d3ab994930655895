import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_SPREADSHEET_ROWS, routes } from '@tachomira/contract';
import {
    minutesIn,
    readArchive,
    readWorkbook,
    sha256,
} from '@tachomira/dev/testing/documents.js';
import {
    signUpDriver,
    signUpManager,
    startTestServer,
} from '@tachomira/dev/testing/index.js';
import { generateWork } from '@tachomira/dev/timelines/index.js';
import { DAY, toMinutes } from '@tachomira/hours';
import { sql } from 'kysely';
import {
    add,
    addDriver,
    addVehicle,
    analyse,
    assertRefused,
    byId,
    CARD,
    cardFile,
    LAWFUL_DAY,
    OTHER_CARD,
    useServer,
    vehicleFile,
    VIN,
} from '../../../__tests__/fixtures.js';

const log = [];
const server = await useServer({
    now: '2026-04-20T12:00:00Z',
    logLevel: 'info',
    logStream: { write: (line) => log.push(line) },
});

const MARCH = { from: '2026-03-01', to: '2026-03-31' };

const archiveOf = async (manager, query) =>
    readArchive(
        await manager.call(routes.exportOriginals, {
            query: { ...MARCH, ...query },
        }),
    );

const workbookOf = async (manager) =>
    readWorkbook(await manager.call(routes.exportHours, { query: MARCH }));

const linkFor = async (client, kind = 'originals') =>
    (await client.call(routes.createDownloadLink, { body: { kind, ...MARCH } }))
        .path;

test('the archive holds the unchanged files that touch the range', async () => {
    const manager = await signUpManager(server);
    const driver = await addDriver(manager);
    const vehicle = await addVehicle(manager);
    const [own, unassigned, lorry, february] = [
        cardFile(),
        cardFile(LAWFUL_DAY, { cardNumber: OTHER_CARD }),
        vehicleFile(),
        cardFile(LAWFUL_DAY, { start: '2026-02-28T06:00:00Z' }),
    ];
    for (const bytes of [own, unassigned, lorry, february])
        await add(manager, bytes);

    for (const [query, expected] of [
        [{}, [own, unassigned, lorry]],
        [{ driverId: driver.id }, [own]],
        [{ vehicleId: vehicle.id }, [lorry]],
        [{ from: '1970-01-01', to: '2026-02-28' }, [february]],
        [{ from: '2026-03-10' }, []],
    ]) {
        assert.deepEqual(
            Object.values(await archiveOf(manager, query)),
            expected.map(sha256),
        );
    }

    const { headers, body } = await manager.send(routes.exportOriginals, {
        query: MARCH,
    });
    assert.equal(Number(headers['content-length']), body.length);
    assert.deepEqual(
        await manager.call(routes.previewOriginals, { query: MARCH }),
        {
            cardFiles: 2,
            vehicleFiles: 1,
            sizeBytes: own.length + unassigned.length + lorry.length,
        },
    );
});

test('the archive holds the file which shows that a card lay unused', async () => {
    const manager = await signUpManager(server);
    await addDriver(manager);
    const february = cardFile(LAWFUL_DAY, { start: '2026-02-20T06:00:00Z' });
    await add(manager, february, { readAt: '2026-04-02T10:00:00Z' });

    const { items } = await manager.call(routes.listMissingDays, {
        query: MARCH,
    });
    assert.deepEqual(items, []);
    assert.deepEqual(Object.values(await archiveOf(manager)), [
        sha256(february),
    ]);
});

test('a file that goes while the archive streams fails the download, and never shortens it', async () => {
    const manager = await signUpManager(server);
    await add(manager, cardFile());
    const last = await add(manager, vehicleFile());
    const path = await linkFor(manager);

    const response = await server.database
        .transaction()
        .execute(async (database) => {
            await sql`lock table file_originals`.execute(database);
            const started = await fetch(server.url + path);
            await database
                .deleteFrom('files')
                .where('id', '=', last.id)
                .execute();
            return started;
        });
    assert.equal(response.status, 200);
    await assert.rejects(response.bytes(), /terminated/);
});

test("files take the names of the company's country, and never the same one", async () => {
    const holder = {
        surname: 'ŁÓDŹ/../ŻAK',
        firstNames: 'Éva Maria',
        issuingState: 'DE',
    };
    const names = {
        PL: [
            `C_20260305_0930_E_LODZ_ZAK_${CARD}.DDD`,
            `C_20260305_0931_E_LODZ_ZAK_${CARD}.DDD`,
            `C_20260305_0932_E_LODZ_ZAK_${CARD}.DDD`,
            `M_20260306_1000_B_TM_100_${VIN}.DDD`,
        ],
        ES: [
            `C_${CARD}_D_20260305_0930.TGD`,
            `C_${CARD}_D_20260305_0931.TGD`,
            `C_${CARD}_D_20260305_0932.TGD`,
            'V_BTM100_F_20260306_1000.TGD',
        ],
        FR: [
            'D__TEST00000000012603050930.C1B',
            'D__TEST00000000012603050931.C1B',
            'D__TEST00000000012603050932.C1B',
            'F__B_TM_100_____2603061000.V1B',
        ],
    };

    for (const [country, expected] of Object.entries(names)) {
        const manager = await signUpManager(server, { country });
        for (const [hours, time] of ['09:30', '09:30', '09:31'].entries()) {
            await add(manager, cardFile(`D${hours}:30 R9:00`, holder), {
                readAt: `2026-03-05T${time}:00Z`,
            });
        }
        await add(
            manager,
            vehicleFile(undefined, {
                generation: '1',
                nation: 'FR',
                downloadedAt: toMinutes('2026-03-06T10:00:00Z'),
            }),
        );
        assert.deepEqual(Object.keys(await archiveOf(manager)), expected);
    }
});

test('days are missing where no file of a driver or vehicle holds them, up to yesterday', async () => {
    const manager = await signUpManager(server);
    const driver = await addDriver(manager);
    await addVehicle(manager);
    await add(manager, cardFile(), { readAt: '2026-03-05T10:00:00Z' });
    await add(manager, cardFile(LAWFUL_DAY, { start: '2026-03-10T06:00:00Z' }));
    await add(manager, vehicleFile());

    async function missing() {
        const query = { from: '2026-03-02', to: '2026-12-31', limit: 1 };
        const found = [];
        do {
            const page = await manager.call(routes.listMissingDays, { query });
            found.push(...page.items);
            query.cursor = page.nextCursor;
        } while (query.cursor);
        return found.map(({ name, days, periods }) => [
            name,
            days,
            ...periods.map(({ from, to }) => `${from} ${to}`),
        ]);
    }

    const lorry = ['B-TM 100', 48, '2026-03-03 2026-04-19'];
    assert.deepEqual(await missing(), [
        lorry,
        ['Test Driver', 44, '2026-03-06 2026-03-09', '2026-03-11 2026-04-19'],
    ]);

    await manager.call(routes.markDriverLeft, byId(driver));
    assert.deepEqual(await missing(), [
        lorry,
        ['Test Driver', 4, '2026-03-06 2026-03-09'],
    ]);
});

test('a link works once, on any process, and is not logged', async (t) => {
    const { databaseUrl, mail, clock } = server;
    const other = await startTestServer({ databaseUrl, mail, clock });
    t.after(other.stop);
    const manager = await signUpManager(server);
    const { sha256: digest } = await add(manager, cardFile());

    const elsewhere = await fetch(other.url + (await linkFor(manager)));
    assert.deepEqual(Object.values(readArchive(await elsewhere.bytes())), [
        digest,
    ]);

    const path = await linkFor(manager);
    const replies = await Promise.all(
        [server, other, server].map(({ url }) => fetch(url + path)),
    );
    assert.deepEqual(
        replies.map(({ status }) => status).sort(),
        [200, 404, 404],
    );
    assert.match(log.join(), /downloads\/:token/);
    assert.ok(!log.join().includes(path.split('/').pop()));
});

test("a link ends with its minute, its session and its maker's role", async () => {
    const statusOf = async (path) => (await fetch(server.url + path)).status;
    const manager = await signUpManager(server);
    const member = await signUpDriver(manager);
    const makeMember = (role) =>
        manager.call(routes.updateMember, {
            params: { id: member.membershipId },
            body: { role },
        });

    const old = await linkFor(manager);
    server.clock.advance({ seconds: 61 });
    assert.equal(await statusOf(old), 404);

    await assert.rejects(linkFor(member, 'hours'), /403/);
    await makeMember('manager');
    const demoted = await linkFor(member);
    await makeMember('driver');
    assert.equal(await statusOf(demoted), 403);

    const signedOut = await linkFor(manager);
    await manager.call(routes.logout);
    assert.equal(await statusOf(signedOut), 404);
});

test('the spreadsheet equals Analysis, across a change of the clocks', async () => {
    const manager = await signUpManager(server, { timeZone: 'Europe/Madrid' });
    const driver = await addDriver(manager);
    const activities = generateWork({
        seed: 3,
        end: toMinutes('2026-04-10T00:00Z'),
        days: 60,
        infractionRate: 0.3,
        gapRate: 0.1,
    });
    await add(manager, cardFile(LAWFUL_DAY, { activities }));

    const { days, infractions } = await analyse(manager, driver, MARCH);
    const { Hours, Infractions } = await workbookOf(manager);
    assert.deepEqual(
        Hours.map((row) => ({
            date: row.Date.toISOString().slice(0, 10),
            totals: {
                driving: minutesIn(row.Driving),
                work: minutesIn(row.Work),
                available: minutesIn(row.Available),
                rest: minutesIn(row.Rest),
                unknown: minutesIn(row.Unknown),
            },
        })),
        days,
    );
    assert.ok(Infractions.length > 0);
    assert.deepEqual(
        Infractions.map((row) => [
            minutesIn(row.Measured),
            minutesIn(row.Limit),
        ]),
        infractions
            .filter(({ confirmed }) => confirmed)
            .map((found) => [found.measuredMinutes, found.limitMinutes]),
    );
});

test('a row has local times, its share of the distance, and a name that stays text', async () => {
    const manager = await signUpManager(server, { timeZone: 'Europe/Madrid' });
    const fullName = '=SUM(1;2) <b>& Ζωή _x000D_ \uFFFF';
    await manager.call(routes.createDriver, {
        body: { fullName, cardNumber: CARD },
    });
    await addVehicle(manager);
    // From 22:00 to 02:00 in Madrid. The hour after local midnight is still 2 March on the card.
    const [night, start] = ['D4:00 R9:00', '2026-03-02T21:00:00Z'];

    async function rows() {
        const { Hours } = await workbookOf(manager);
        return Hours.map((row) => [
            row.Driver,
            minutesIn(row['Start (Madrid time)']) / 60,
            minutesIn(row.End) / 60,
            row['Distance (km)'],
            row.Vehicles,
        ]);
    }

    await add(manager, vehicleFile({ [CARD]: night }, { start }));
    assert.deepEqual(await rows(), [
        [fullName, 22, 24, 140, 'B-TM 100'],
        [fullName, 0, 2, 140, 'B-TM 100'],
    ]);

    const distances = { '2026-03-02': 240, '2026-03-03': 70 };
    await add(manager, cardFile(night, { start, distances, vehicleUses: [] }));
    assert.deepEqual(await rows(), [
        [fullName, 22, 24, 160, 'B-TM 100'],
        [fullName, 0, 2, 150, 'B-TM 100'],
    ]);
});

test("a day's distance adds up over a card read at noon and two vehicles", async () => {
    const manager = await signUpManager(server, { timeZone: 'UTC' });
    await addDriver(manager);
    const second = { plate: 'B-TM 200', vin: 'TESTVEH0000000002' };
    await addVehicle(manager);
    await addVehicle(manager, second);
    const distance = async () =>
        (await workbookOf(manager)).Hours[0]['Distance (km)'];

    await add(
        manager,
        cardFile('D2:00 R1:00', { distances: { '2026-03-02': 150 } }),
    );
    assert.equal(await distance(), 150);

    // The writer's lorries do 70 km/h.
    await add(manager, vehicleFile({ [CARD]: 'D2:00 R1:00 D1:00 W0:30' }));
    assert.equal(await distance(), 150 + 70);

    await add(manager, vehicleFile({ [CARD]: 'U5:00 D2:00 W0:30' }, second));
    assert.equal(await distance(), 150 + 70 + 140);
});

test('a spreadsheet past the limit is refused before any link is made', async () => {
    const manager = await signUpManager(server);
    const drivers = Math.floor(MAX_SPREADSHEET_ROWS / 31) + 1;
    const first = toMinutes(MARCH.from) / DAY;
    await sql`
        with added as (
            insert into drivers (company_id, full_name, created_at)
            select ${manager.companyId}, 'Driver', now() from generate_series(1, ${drivers}::int)
            returning id)
        insert into day_versions (driver_id, day, activities, vehicles, holders, file_id, rank)
        select id, ${first}::int + day, '[]', '[]', 1, 0, 0 from added, generate_series(0, 30) as day
    `.execute(server.database);

    const reply = await manager.send(routes.createDownloadLink, {
        body: { kind: 'hours', ...MARCH },
    });
    assertRefused(reply, 400, 'too_many_rows');
    assert.ok(
        reply.body.error.message.includes(
            MAX_SPREADSHEET_ROWS.toLocaleString('en'),
        ),
    );
});
