import {
    DEFAULT_HOLDER,
    DEFAULT_SIGNING,
    DEFAULT_VEHICLE,
    withDefaults,
} from '../defaults.js';
import {
    DAY,
    distanceKm,
    knownInOrder,
    startOfDay,
    stretchesOf,
    toMinutes,
} from '../timeline.js';

const DEFAULTS = {
    ...DEFAULT_VEHICLE,
    ...DEFAULT_SIGNING,
    role: 'unit',
    tachoSerial: '1000100',
    odometerKm: 100000,
    drivers: [],
    withoutCard: [],
    events: [],
    faults: [],
    overspeeds: [],
};

const SLOTS = ['driver', 'coDriver'];

/** A driver's activities in one slot. Manual entries reach only the card. */
const inSlot = ({ activities = [], slot: usual = 'driver' }, wanted) =>
    knownInOrder(activities).filter(
        ({ manual, slot = usual }) => !manual && slot === wanted,
    );

const listInsertions = (drivers) =>
    drivers.flatMap((holder) =>
        SLOTS.flatMap((slot) =>
            stretchesOf(inSlot(holder, slot)).map((stay) => ({
                holder,
                slot,
                ...stay,
            })),
        ),
    );

/** The download's time and days, by default those of the activities. */
function findPeriod({ downloadedAt, periodStart, periodEnd }, activities) {
    const dataEnd = activities.reduce(
        (last, { end }) => Math.max(last, end),
        0,
    );
    const time = toMinutes(
        downloadedAt ?? periodEnd ?? (dataEnd || new Date()),
    );
    const from = periodStart ?? activities[0]?.start;
    const until = Math.min(toMinutes(periodEnd ?? time), time);

    const days = [];
    if (from != null) {
        for (let day = startOfDay(toMinutes(from)); day < until; day += DAY) {
            days.push(day);
        }
    }
    return { downloadedAt: time, days };
}

/** Turns writeVehicleFile's options into what the tachograph would have stored. */
export function describeVehicle(options) {
    const vehicle = withDefaults(DEFAULTS, options);
    const { lastCalibration } = vehicle;
    const drivers = vehicle.drivers.map((each) =>
        withDefaults(DEFAULT_HOLDER, each),
    );
    const withCard = (slot) => drivers.flatMap((each) => inSlot(each, slot));
    const noCard = vehicle.withoutCard.map((each) => ({
        ...each,
        noCard: true,
    }));
    const slots = {
        driver: knownInOrder([...withCard('driver'), ...noCard]),
        coDriver: knownInOrder(withCard('coDriver')),
    };
    return {
        calibrations: lastCalibration ? [{ time: lastCalibration }] : [],
        ...vehicle,
        ...findPeriod(vehicle, knownInOrder(Object.values(slots).flat())),
        isSmart: vehicle.generation !== '1',
        drivers,
        slots,
        insertions: listInsertions(drivers).sort((a, b) => a.start - b.start),
        odometerAt: (time) =>
            vehicle.odometerKm + distanceKm(slots.driver, time),
    };
}
