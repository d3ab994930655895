import assert from 'node:assert/strict';
import { routes } from '@tachomira/contract';
import { signUpDriver, signUpManager } from '@tachomira/dev/testing/index.js';
import { parseTimeline } from '@tachomira/dev/timelines/index.js';
import {
    writeCardFile,
    writeVehicleFile,
} from '@tachomira/dev/writer/index.js';

export const NOW = '2027-01-07T09:00:00Z';

/** Every text of the sample company's people, vehicles and files holds this word. */
export const MARK = /hidden/i;

const VEHICLE = { plate: 'HIDDEN 1', vin: 'HIDDEN00000000001' };
const CARD = {
    cardNumber: 'HIDDEN0000000100',
    surname: 'HIDDEN',
    activities: parseTimeline('R11:00 D5:10 U1:00 R11:00', '2026-12-01T00:00Z'),
};
const GAP = { start: '2026-12-01T16:10:00Z', end: '2026-12-01T17:10:00Z' };

/**
 * A company with one record of every kind, and `requestFor(route)`: a valid request about those
 * records. A route with a new kind of record or a new required field needs a line here.
 */
export async function createSampleCompany(server) {
    const manager = await signUpManager(server, {
        displayName: 'Hidden Manager',
    });
    const driver = await signUpDriver(manager, { fullName: 'Hidden Driver' });
    const { driverId, membershipId } = driver;
    const create = async (route, body) =>
        (await manager.call(route, { params: { id: driverId }, body })).id;

    const vehicleId = await create(routes.createVehicle, VEHICLE);
    const { body: file } = await driver.upload(writeCardFile(CARD), {
        name: 'hidden.ddd',
    });
    await manager.upload(
        writeVehicleFile({
            ...VEHICLE,
            drivers: [CARD],
            withoutCard: parseTimeline('D0:10', GAP.start),
        }),
    );
    const [infraction] = (await manager.call(routes.listInfractions)).items;
    const [reason] = routes.createGapNote.body.shape.reason.options;
    const vehicleNote = await manager.call(routes.createVehicleNote, {
        params: { id: vehicleId },
        body: { ...GAP, kind: 'driving', reason: 'other', text: 'Hidden' },
    });
    const statements = await manager.call(routes.issueStatements, {
        body: { from: '2026-12-01', to: '2026-12-31' },
    });

    /** A path parameter's value, by the part of the path before it. */
    const records = {
        // Whoever holds a real link may use it, so an outsider can only guess.
        downloads: 'a-guessed-token',
        drivers: driverId,
        files: file.id,
        'gap-notes': await create(routes.createGapNote, {
            ...GAP,
            reason,
            text: 'Hidden',
        }),
        infractions: infraction.id,
        invites: await create(routes.createManagerInvite),
        members: membershipId,
        'remote-sources': await create(routes.createRemoteSource, {
            name: 'Hidden portal',
        }),
        'vehicle-notes': vehicleNote.id,
        statements: statements.ids[0],
        vehicles: vehicleId,
    };

    /** A field's value, by its name. A choice that is not named here takes its first option. */
    const fields = {
        ...GAP,
        code: '22222222',
        country: 'ES',
        currentPassword: 'some password',
        driverId,
        downloadedAt: NOW,
        email: 'someone@example.test',
        from: '2026-12-01',
        fullName: 'Some Name',
        ids: [infraction.id],
        membershipId,
        name: 'Some name',
        password: 'some password',
        plate: 'SOME 1',
        text: 'Some text',
        to: '2026-12-31',
        vehicleId,
        vin: 'SOMEVEH0000000001',
    };

    const paramsOf = ({ path }) =>
        [...path.matchAll(/([\w-]+)\/:(\w+)/g)].map(([, kind, name]) => {
            assert.ok(
                records[kind],
                `The sample company needs a record of ${kind}`,
            );
            return [name, records[kind]];
        });

    function fill(schema) {
        const input = Object.fromEntries(
            Object.entries(schema.shape).map(([name, field]) => [
                name,
                fields[name] ?? field.options?.[0],
            ]),
        );
        // Some routes take a driver or a vehicle, but not both.
        const valid = [input, { ...input, vehicleId: undefined }].find(
            (candidate) => schema.safeParse(candidate).success,
        );
        assert.ok(
            valid,
            `The sample company needs a value: ${schema.safeParse(input).error}`,
        );
        return valid;
    }

    const requestFor = (route) => ({
        params: Object.fromEntries(paramsOf(route)),
        query: route.query && fill(route.query),
        body: route.body && fill(route.body),
    });

    return { manager, driver, requestFor };
}
