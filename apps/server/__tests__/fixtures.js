import assert from 'node:assert/strict';
import { after } from 'node:test';
import { routes } from '@tachomira/contract';
import { startTestServer } from '@tachomira/dev/testing/index.js';
import { parseTimeline } from '@tachomira/dev/timelines/index.js';
import {
    writeCardFile,
    writeVehicleFile,
} from '@tachomira/dev/writer/index.js';

export const NOW = '2026-03-20T12:00:00.000Z';
export const MONDAY = '2026-03-02T06:00:00.000Z';

export const CARD = 'TEST000000000100';
export const RENEWED_CARD = 'TEST000000000101';
export const OTHER_CARD = 'TEST000000000200';
export const VIN = 'TESTVEH0000000001';

export const LAWFUL_DAY = 'D4:00 R0:45 D2:00 R11:00';
export const LATE_BREAK = 'D5:00 R0:45 D2:00 R11:00';

export async function useServer(options) {
    const server = await startTestServer({ now: NOW, ...options });
    after(() => server.stop());
    return server;
}

export const cardFile = (
    text = LAWFUL_DAY,
    { start = MONDAY, ...options } = {},
) =>
    writeCardFile({
        cardNumber: CARD,
        activities: parseTimeline(text, start),
        ...options,
    });

/** `timelines` maps each card number to its activities. */
export const vehicleFile = (
    timelines = { [CARD]: LAWFUL_DAY },
    { start = MONDAY, ...options } = {},
) =>
    writeVehicleFile({
        vin: VIN,
        plate: 'B-TM 100',
        drivers: Object.entries(timelines).map(([cardNumber, text]) => ({
            cardNumber,
            activities: parseTimeline(text, start),
        })),
        ...options,
    });

/** Uploads a file that must be accepted. */
export async function add(client, bytes, options) {
    const { status, body } = await client.upload(bytes, options);
    assert.equal(status, 201, body.error?.code);
    return body;
}

export const byId = ({ id }, rest) => ({ params: { id }, ...rest });

export const addDriver = (manager, cardNumber = CARD) =>
    manager.call(routes.createDriver, {
        body: { fullName: 'Test Driver', cardNumber },
    });

export const addVehicle = (manager, details) =>
    manager.call(routes.createVehicle, {
        body: { plate: 'B-TM 100', vin: VIN, ...details },
    });

export const analyse = (client, driver, query) =>
    client.call(routes.getDriverAnalysis, byId(driver, { query }));

export async function listIds(client, query) {
    const { items } = await client.call(routes.listFiles, { query });
    return items.map(({ id }) => id);
}

export const drivingIn = ({ days }) =>
    days.reduce((sum, { totals }) => sum + totals.driving, 0);

export function assertRefused({ status, body }, expectedStatus, code) {
    assert.deepEqual([status, body?.error?.code], [expectedStatus, code]);
    assert.doesNotMatch(body.error.message, /^errors\./);
}
