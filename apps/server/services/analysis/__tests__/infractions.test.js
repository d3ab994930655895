import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '@tachomira/contract';
import { signUpDriver, signUpManager } from '@tachomira/dev/testing/index.js';
import {
    add,
    analyse,
    assertRefused,
    byId,
    CARD,
    cardFile,
    LATE_BREAK,
    MONDAY,
    useServer,
} from '../../../__tests__/fixtures.js';

const server = await useServer();

async function withDriver() {
    const manager = await signUpManager(server);
    const driver = await signUpDriver(manager, { cardNumber: CARD });
    const record = { id: driver.driverId };
    const openCount = async () =>
        (await manager.call(routes.getDriver, byId(record))).openInfractions;
    return { manager, driver, record, openCount };
}

test('an infraction keeps its id, review and comments when a newer file takes over', async () => {
    const { manager, driver, record, openCount } = await withDriver();
    const first = await add(driver, cardFile(LATE_BREAK));
    const [found] = (await analyse(driver, record)).infractions;
    assert.deepEqual(
        [
            found.ruleCode,
            found.occurredAt,
            found.measuredMinutes,
            found.limitMinutes,
            found.fileId,
        ],
        ['continuous_driving', '2026-03-02T10:30:00.000Z', 300, 270, first.id],
    );
    assert.equal(await openCount(), 1);

    const review = { body: { ids: [found.id] } };
    assertRefused(
        await driver.send(routes.reviewInfractions, review),
        403,
        'not_allowed',
    );
    await manager.call(routes.reviewInfractions, review);
    const comment = await driver.call(
        routes.createComment,
        byId(found, { body: { text: 'No <b>parking</b>' } }),
    );

    const second = await add(driver, cardFile(`${LATE_BREAK} D1:00`));
    await driver.call(routes.deleteFile, byId(first));
    const [kept] = (await analyse(driver, record)).infractions;
    assert.deepEqual(
        [kept.id, kept.fileId, kept.commentCount],
        [found.id, second.id, 1],
    );
    assert.deepEqual(
        (await driver.call(routes.getFileAnalysis, byId(second))).infractions,
        [kept],
    );
    assert.deepEqual(
        (await manager.call(routes.listComments, byId(kept))).items,
        [comment],
    );
    assert.equal(await openCount(), 0);

    await manager.call(routes.reviewInfractions, {
        body: { ids: [found.id], reviewed: false },
    });
    assert.equal(await openCount(), 1);
    await manager.call(routes.deleteFile, byId(second));
    assert.equal(await openCount(), 0);
});

test('infractions over 56 days old are reviewed in one step', async () => {
    const { manager, openCount } = await withDriver();
    await add(
        manager,
        cardFile(`${LATE_BREAK} R5:15 ${LATE_BREAK}`, {
            start: '2026-01-22T06:00Z',
        }),
    );
    const datesOf = async (query) =>
        (await manager.call(routes.listInfractions, { query })).items.map(
            ({ occurredAt }) => occurredAt.slice(0, 10),
        );

    assert.deepEqual(await manager.call(routes.countOldInfractions), {
        count: 1,
    });
    assert.deepEqual(await manager.call(routes.reviewOldInfractions), {
        count: 1,
    });
    assert.equal(await openCount(), 1);
    assert.deepEqual(await datesOf({ open: true }), ['2026-01-23']);
    assert.deepEqual(await datesOf({ to: '2026-01-22' }), ['2026-01-22']);

    const { nextCursor } = await manager.call(routes.listInfractions, {
        query: { limit: 1 },
    });
    assert.deepEqual(await datesOf({ cursor: nextCursor }), ['2026-01-22']);
});

test('a change of rule settings is applied in the background', async () => {
    const { manager, record } = await withDriver();
    await add(manager, cardFile('W7:00 R11:00'));
    assert.deepEqual((await analyse(manager, record)).infractions, []);

    await manager.call(routes.updateCompany, {
        body: { ruleSettings: { workingTime: true } },
    });
    await server.runJobs();
    const { infractions, options } = await analyse(manager, record);
    assert.equal(options.workingTime, true);
    assert.deepEqual(
        infractions.map(({ ruleCode }) => ruleCode),
        ['continuous_work', 'work_breaks'],
    );
});

test('a gap raises a question but no open infraction, and a note does not make it rest', async () => {
    const { manager, driver, record, openCount } = await withDriver();
    await add(driver, cardFile('D4:00 U2:00 D1:00 R11:00'));
    const before = await analyse(driver, record);
    const [gap] = before.gaps;
    assert.deepEqual(gap.ruleCodes, ['continuous_driving']);
    assert.equal(await openCount(), 0);

    const note = (span) =>
        manager.send(
            routes.createGapNote,
            byId(record, { body: { ...span, reason: 'sickness' } }),
        );
    assertRefused(
        await note({ start: MONDAY, end: gap.start }),
        400,
        'not_a_gap',
    );
    const written = (await note(gap)).body;
    assert.deepEqual(await analyse(driver, record), {
        ...before,
        gaps: [{ ...gap, notes: [written] }],
    });

    assertRefused(
        await driver.send(routes.deleteGapNote, byId(written)),
        403,
        'not_allowed',
    );
    await manager.call(routes.deleteGapNote, byId(written));
    assert.deepEqual(await analyse(driver, record), before);
});

test('two fortnights that pass the limit in the same minute are two infractions', async () => {
    const { manager, record } = await withDriver();
    await add(manager, cardFile('D91:00 R77:00 D1:00'));

    const { infractions } = await analyse(manager, record);
    const twins = infractions.filter(
        ({ ruleCode }) => ruleCode === 'fortnightly_driving',
    );
    assert.deepEqual(
        twins.map(({ measuredMinutes }) => measuredMinutes),
        [91 * 60, 92 * 60],
    );
    assert.notEqual(twins[0].id, twins[1].id);
});
