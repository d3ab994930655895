import assert from 'node:assert/strict';
import { routes } from '@tachomira/contract';
import { signUpManager } from '@tachomira/dev/testing/index.js';
import pLimit from 'p-limit';
import { sha256Of } from '../../services/files/digest.js';
import {
    addDriver,
    addVehicle,
    analyse,
    byId,
    CARD,
    cardFile,
    drivingIn,
    OTHER_CARD,
    vehicleFile,
} from '../fixtures.js';

const SENDERS = 4;
const DAYS = 8;
const DRIVING_A_DAY = 300;
const EVERYTHING = { from: '2026-03-01', to: '2026-03-31', limit: 200 };

const lateBreaks = (days) => Array(days).fill('D5:00 R19:00').join(' ');

/** Two cards and their vehicle, downloaded daily, so that every file overlaps others. */
export const FILES = Array.from({ length: DAYS }, (_, day) => {
    const days = lateBreaks(day + 1);
    return [
        cardFile(days),
        cardFile(days, { cardNumber: OTHER_CARD }),
        vehicleFile({ [CARD]: days }),
    ];
}).flat();

/** The manager of a company that has the drivers and the vehicle of `FILES`. */
export async function createFleet(server) {
    const manager = await signUpManager(server);
    await addDriver(manager, CARD);
    await addDriver(manager, OTHER_CARD);
    await addVehicle(manager);
    return manager;
}

/** Calls `send` with each file, several at a time. */
export const inBulk = (files, send) =>
    pLimit(SENDERS).map(files, (bytes) => send(bytes));

export const list = async (manager, route, query) =>
    (await manager.call(route, { query: { ...EVERYTHING, ...query } })).items;

/** All that the API says about the company's files, drivers and vehicles. */
async function readRecords(manager) {
    const records = [await list(manager, routes.listFiles)];
    for (const listing of [routes.listDrivers, routes.listVehicles]) {
        const views = Object.values(routes).filter(
            ({ method, path, reply }) =>
                method === 'GET' &&
                reply &&
                path.startsWith(`${listing.path}/:id`),
        );
        for (const subject of await list(manager, listing)) {
            const input = byId(subject, { query: EVERYTHING });
            records.push(
                await Promise.all(
                    views.map((view) => manager.call(view, input)),
                ),
            );
        }
    }
    return records;
}

export async function assertEqualsRebuild(installation, manager) {
    const records = await readRecords(manager);
    await installation.rebuild();
    assert.deepEqual(records, await readRecords(manager));
}

/** The company has just these files, each once, parsed and unchanged. */
export async function assertHolds(manager, files) {
    const held = [];
    for (const file of await list(manager, routes.listFiles)) {
        const original = await manager.call(routes.getOriginal, byId(file));
        assert.equal(file.status, 'parsed');
        held.push(sha256Of(original));
    }
    assert.deepEqual(held.sort(), files.map(sha256Of).sort());
}

/** Every minute and every late break of `FILES` counts once. */
export async function assertCountedOnce(manager) {
    await assertHolds(manager, FILES);
    for (const driver of await list(manager, routes.listDrivers)) {
        const analysis = await analyse(manager, driver, EVERYTHING);
        const breaks = analysis.infractions.filter(
            ({ measuredMinutes }) => measuredMinutes === DRIVING_A_DAY,
        );
        assert.equal(drivingIn(analysis), DAYS * DRIVING_A_DAY);
        assert.equal(breaks.length, DAYS);
    }
}
