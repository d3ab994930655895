import {
    addDays,
    clipActivities,
    dateOf,
    DAY,
    splitIntoDays,
    toIso,
} from '@tachomira/hours';
import { tamper, writeCardFile, writeVehicleFile } from '../writer/index.js';
import { COMPANY } from './fleet.js';
import { cardEventsOf, HISTORY_DAYS, incidentsAround } from './work.js';

const DAYS_BETWEEN_CARD_READS = 27;
const CARD_READS = 3;
const DAYS_IN_VEHICLE_FILE = 60;

function holderOf({ name, cardNumber }) {
    const [firstNames, surname] = name.split(' ');
    return { firstNames, surname, cardNumber, issuingState: COMPANY.country };
}

export const dailyUses = ({ plate, vin }, activities) =>
    splitIntoDays(activities, {
        from: dateOf(activities[0].start),
        to: dateOf(activities.at(-1).end),
    })
        .map((day) =>
            day.activities.filter(
                ({ type, manual }) => type !== 'unknown' && !manual,
            ),
        )
        .filter((inCab) => inCab.length > 0)
        .map((inCab) => ({
            plate,
            vin,
            nation: COMPANY.country,
            start: inCab[0].start,
            end: inCab.at(-1).end,
        }));

/** A driver's card as it was read at the minute `readAt`. */
export function cardFile(driver, work, readAt, { vehicle, cardExpiry } = {}) {
    const activities = clipActivities(work, { start: 0, end: readAt });
    return {
        name: `C_${dateOf(readAt)}_${driver.cardNumber}.ddd`,
        readAt: toIso(readAt),
        bytes: writeCardFile({
            ...holderOf(driver),
            generation: driver.generation,
            cardExpiry,
            activities,
            vehicleUses: vehicle && dailyUses(vehicle, activities),
            events: cardEventsOf(driver, work, readAt).map((event) => ({
                ...event,
                plate: vehicle?.plate,
            })),
        }),
    };
}

/** A driver's last few monthly card files, oldest first. */
export function cardFiles(driver, work, now, vehicle) {
    const {
        readDaysAgo,
        expiresInDays = 400 + 100 * driver.seed,
        isSpoiled,
    } = driver;
    const cardExpiry = addDays(dateOf(now), expiresInDays);
    const files = Array.from({ length: CARD_READS }, (_, age) => {
        const readAt =
            now - (readDaysAgo + age * DAYS_BETWEEN_CARD_READS) * DAY;
        return cardFile(driver, work, readAt, { vehicle, cardExpiry });
    });
    if (isSpoiled) files[0].bytes = tamper(files[0].bytes);
    return files.reverse();
}

/** A lorry's last two files, oldest first. */
export function vehicleFiles(vehicle, { driver, work, otherDriver }, now) {
    const {
        vin,
        plate,
        generation,
        readDaysAgo,
        calibratedDaysAgo,
        missingDays = 0,
    } = vehicle;
    const lastRead = now - readDaysAgo * DAY;
    const lastStart = lastRead - DAYS_IN_VEHICLE_FILE * DAY;
    const withCard = (event) => ({ ...event, cardNumber: driver.cardNumber });

    const write = (
        periodStart,
        downloadedAt,
        { otherDrivers = [], events = [], overspeeds = [], ...incidents } = {},
    ) => ({
        name: `M_${dateOf(downloadedAt)}_${vin}.ddd`,
        bytes: writeVehicleFile({
            ...{ vin, plate, generation, periodStart, downloadedAt },
            ...incidents,
            nation: COMPANY.country,
            tachoSerial: `4${vin.slice(-2)}7${plate.slice(0, 4)}`,
            lastCalibration: dateOf(now - calibratedDaysAgo * DAY),
            drivers: [
                { ...holderOf(driver), activities: work },
                ...otherDrivers,
            ],
            events: [
                ...events,
                ...cardEventsOf(driver, work, downloadedAt).map(withCard),
            ],
            overspeeds: overspeeds.map(withCard),
        }),
    });

    return [
        write(now - HISTORY_DAYS * DAY, lastStart - missingDays * DAY),
        write(
            lastStart,
            lastRead,
            vehicle.hasIncidents
                ? incidentsAround(work, lastRead, holderOf(otherDriver))
                : {},
        ),
    ];
}
