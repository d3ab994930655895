import { routes } from '@tachomira/contract';
import { DAY, toMinutes } from '@tachomira/hours';
import { signUpDriver, signUpManager } from '../testing/people.js';
import { cardFile, cardFiles, vehicleFiles } from './files.js';
import {
    COMPANY,
    DRIVERS,
    LOGINS,
    NEW_DRIVER,
    UNKNOWN_DRIVER,
    VEHICLES,
} from './fleet.js';
import { workOf, workUnderWay } from './work.js';

async function upload(sender, { bytes, ...parts }) {
    const { status, body } = await sender.upload(bytes, parts);
    if (status !== 201) throw new Error(`${parts.name}: ${body.error.message}`);
    return body;
}

async function addFleet(manager) {
    const [first, ...others] = DRIVERS;
    const driver = await signUpDriver(manager, {
        ...LOGINS.driver,
        fullName: first.name,
        cardNumber: first.cardNumber,
    });
    for (const { name, cardNumber, hasLeft } of [
        ...others,
        { name: NEW_DRIVER },
    ]) {
        const { id } = await manager.call(routes.createDriver, {
            body: { fullName: name, cardNumber },
        });
        if (hasLeft)
            await manager.call(routes.markDriverLeft, { params: { id } });
    }
    for (const { plate, vin } of VEHICLES) {
        await manager.call(routes.createVehicle, { body: { plate, vin } });
    }
    return driver;
}

async function addFiles(senders, now) {
    for (const [index, driver] of DRIVERS.entries()) {
        const hasLogin = index === 0;
        const vehicle = VEHICLES[index];
        const work = hasLogin ? workUnderWay(driver, now) : workOf(driver, now);

        for (const file of cardFiles(driver, work, now, vehicle)) {
            await (hasLogin
                ? upload(senders.driver, { ...file, source: 'reader' })
                : upload(senders.manager, file));
        }
        if (!vehicle) continue;
        for (const file of vehicleFiles(
            vehicle,
            { driver, work, otherDriver: UNKNOWN_DRIVER },
            now,
        )) {
            await upload(senders.manager, file);
        }
    }
}

/** One file that waits to be assigned, one that failed, and one that a driver deleted. */
async function addOddFiles({ manager, driver }, now) {
    const unknown = cardFile(
        UNKNOWN_DRIVER,
        workOf(UNKNOWN_DRIVER, now),
        now - 2 * DAY,
    );
    await upload(manager, unknown);
    await manager.upload(unknown.bytes.subarray(0, 3000), {
        name: 'half a download.ddd',
    });

    const [own] = DRIVERS;
    const { id } = await upload(
        driver,
        cardFile(own, workUnderWay(own, now), now - 10 * DAY),
    );
    await driver.call(routes.deleteFile, { params: { id } });
}

/** Loads the demo company through the API, and gives a client for each of its logins. */
export async function seedDemo({ url, clock }) {
    const now = toMinutes(clock?.now() ?? new Date());
    const manager = await signUpManager(
        { url },
        { ...COMPANY, ...LOGINS.manager },
    );
    const clients = { manager, driver: await addFleet(manager) };
    await addFiles(clients, now);
    await addOddFiles(clients, now);
    await manager.call(routes.reviewOldInfractions);
    return clients;
}
