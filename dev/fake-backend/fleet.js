import {
    analyseTimeline,
    driverRecord,
    packActivities,
    routes,
    vehicleRecord,
} from '@tachomira/contract';
import {
    findInfractions,
    mergeActivities,
    recordedUntil,
    toIso,
    toMinutes,
} from '@tachomira/hours';
import {
    deadlineOf,
    findOne,
    insert,
    listOf,
    refuse,
    where,
} from './records.js';

const lastDownload = (files) =>
    files
        .map((file) => file.downloadedAt)
        .sort()
        .at(-1) ?? null;

/** Everything about a driver is worked out from their files at each request. */
function describeDriver(tables, company, driver) {
    const files = where(tables.files, { driverId: driver.id });
    const last = lastDownload(files);
    const options = { timeZone: company.timeZone };
    const activities = mergeActivities(
        files.map((file) => ({
            ...file,
            downloadedAt: toMinutes(file.downloadedAt),
        })),
    );
    const open = where(findInfractions(activities, options), {
        confirmed: true,
    });

    return {
        ...driver,
        activities,
        options,
        lastCardDownload: last,
        recordedUntil:
            activities.length > 0 ? toIso(recordedUntil(activities)) : null,
        openInfractions: open.length,
        oldestOpenInfraction: open[0] ? toIso(open[0].occurredAt) : null,
        deadlines: [
            deadlineOf(
                driver,
                'card_download',
                last && toMinutes(last),
                company,
            ),
        ],
    };
}

function describeVehicle(tables, company, vehicle) {
    const last = lastDownload(where(tables.files, { vehicleId: vehicle.id }));

    return {
        ...vehicle,
        lastVuDownload: last,
        deadlines: [
            deadlineOf(
                vehicle,
                'vu_download',
                last && toMinutes(last),
                company,
            ),
            deadlineOf(
                vehicle,
                'calibration',
                vehicle.lastCalibration,
                company,
            ),
        ],
    };
}

export function getDriver(tables, { id, member, company }) {
    if (member.role !== 'manager' && member.driverId !== id) {
        refuse(404, 'not_found');
    }

    return describeDriver(
        tables,
        company,
        findOne(tables.drivers, { id, companyId: company.id }),
    );
}

/** Lists are neither searched nor filtered, so only the total is counted. */
function countedList(route, items) {
    const filters = route.query.shape.filter.unwrap().options;
    const counts = filters.map((name) => [
        name,
        name === 'all' ? items.length : 0,
    ]);

    return { ...listOf(items), counts: Object.fromEntries(counts) };
}

export const listDrivers = (tables, { company }) =>
    countedList(
        routes.listDrivers,
        where(tables.drivers, { companyId: company.id }).map((driver) =>
            describeDriver(tables, company, driver),
        ),
    );

export const listVehicles = (tables, { company }) =>
    countedList(
        routes.listVehicles,
        where(tables.vehicles, { companyId: company.id }).map((vehicle) =>
            describeVehicle(tables, company, vehicle),
        ),
    );

export function createDriver(tables, { company, body }) {
    const inviteCode = crypto.randomUUID().slice(0, 8).toUpperCase();
    const driver = insert(tables.drivers, driverRecord, {
        ...body,
        companyId: company.id,
        inviteCode,
    });

    return describeDriver(tables, company, driver);
}

export function createVehicle(tables, { company, body }) {
    const vehicle = insert(tables.vehicles, vehicleRecord, {
        ...body,
        companyId: company.id,
    });

    return describeVehicle(tables, company, vehicle);
}

export function getDriverAnalysis(tables, request) {
    const driver = getDriver(tables, request);
    const { from, to, tz: timeZone = request.company.timeZone } = request.query;

    return analyseTimeline(
        { ...driver, driver },
        { from, to, timeZone, now: toMinutes(new Date()) },
    );
}

export function getDriverTimeline(tables, request) {
    const driver = getDriver(tables, request);

    return {
        ...driver,
        driver: { ...driver, issuingState: null },
        isOnlyDriver:
            where(tables.drivers, { companyId: driver.companyId }).length === 1,
        activities: packActivities(driver.activities),
    };
}
