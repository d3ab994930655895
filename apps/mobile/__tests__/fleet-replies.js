import { analyseTimeline, packActivities, routes } from '@tachomira/contract';
import { toIso, toMinutes } from '@tachomira/hours';
import { timelineEndingAt } from '../../../dev/timelines';

const listOf = (...items) => ({ items, nextCursor: null });

function rosterOf(route, record) {
    const filters = route.query.shape.filter.unwrap().options;
    const counts = Object.fromEntries(filters.map((name) => [name, 1]));
    return { ...listOf(record), counts };
}

/** The server's replies, by path, for a driver with a late break and a vehicle with this `calibration`. */
export function fleetReplies(calibration) {
    const now = toMinutes(new Date());
    const recordedUntil = toIso(now);
    const activities = timelineEndingAt('R45:00 D4:45 R0:45', now);
    const zone = { timeZone: 'UTC' };
    const analysis = {
        ...analyseTimeline(
            { driver: { id: '6', fullName: 'B' }, activities, options: zone },
            { ...zone, now },
        ),
        unverifiedFiles: [],
    };
    const never = (kind) => ({
        ...calibration,
        kind,
        dueAt: null,
        daysLeft: null,
        state: 'overdue',
    });
    const driver = {
        id: '6',
        companyId: '2',
        userId: null,
        fullName: 'B',
        cardNumber: null,
        cardExpiry: null,
        cardExpiryNotice: null,
        lastCardDownload: null,
        recordedUntil,
        inviteCode: null,
        inviteExpiresAt: null,
        internationalGoods: false,
        leftAt: null,
        openInfractions: 1,
        oldestOpenInfraction: recordedUntil,
        deadlines: [never('card_download')],
    };
    const vehicle = {
        id: '4',
        companyId: '2',
        plate: '1234 ABC',
        vin: 'TESTVEH0000000001',
        tachoSerial: null,
        lastCalibration: null,
        fileCalibration: null,
        lastVuDownload: null,
        recordedUntil,
        missingDays: 1,
        missingPeriods: [],
        deletedAt: null,
        deadlines: [never('vu_download'), calibration],
    };
    const use = { km: null, withoutCard: { minutes: 0, km: null } };
    const concern = {
        subjectType: 'driver',
        subjectId: '6',
        subjectName: 'B',
        count: 1,
        at: recordedUntil,
    };

    return {
        '/attention': {
            groups: [
                {
                    kind: 'open_infractions',
                    tone: 'bad',
                    count: 1,
                    items: [concern],
                },
            ],
            totals: {
                drivers: 1,
                vehicles: 1,
                openInfractions: 1,
                hasFiles: true,
            },
        },
        '/drivers': rosterOf(routes.listDrivers, driver),
        '/drivers/6': driver,
        '/drivers/6/analysis': analysis,
        '/vehicles': rosterOf(routes.listVehicles, vehicle),
        '/vehicles/4': vehicle,
        '/vehicles/4/analysis': {
            ...analysis,
            activities: packActivities(activities),
            totals: use,
            days: analysis.days.map(({ date }) => ({ date, ...use })),
            stints: [],
            drivers: [],
            questions: [],
        },
        '/exports/originals/preview': {
            cardFiles: 1,
            vehicleFiles: 1,
            sizeBytes: 9000,
        },
        '/exports/missing-days': { ...listOf(), total: 0 },
        '/statements': listOf(),
        '/statements/counts': {
            unstated: { infractions: 1, drivers: 1 },
            issued: 0,
            waiting: 0,
        },
    };
}
