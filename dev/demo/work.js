import { clipActivities, DAY, HOUR } from '@tachomira/hours';
import {
    generateWork,
    parseTimeline,
    timelineEndingAt,
} from '../timelines/index.js';

export const HISTORY_DAYS = 180;

/** A weekly rest, a day with a late break, and a shift that is under way. */
const LATEST_DAYS = [
    'R47:00',
    'W0:20 D2:00 A1:00 D2:45 R0:50 D3:25 W0:30 R11:20',
    'W0:15 D3:50 R0:45 W0:25 D3:10',
].join(' ');

export const workOf = ({ seed, habits }, now) =>
    generateWork({
        seed,
        end: now,
        days: HISTORY_DAYS,
        shortStopRate: 0.4,
        ...habits,
    });

/** Like `workOf`, but the driver is at the wheel now, whatever the hour. */
export function workUnderWay(driver, now) {
    const latest = timelineEndingAt(LATEST_DAYS, now);
    return [...workOf(driver, latest[0].start), ...latest];
}

/** What a lorry did on its driver's last weekends off, when their card was out. */
export function incidentsAround(activities, until, otherDriver) {
    const [loan, trip, yard] = clipActivities(activities, {
        start: 0,
        end: until,
    })
        .filter(({ manual, start, end }) => manual && end - start > DAY)
        .slice(-3)
        .map(({ start }) => start + 14 * HOUR);
    const longDrives = activities.filter(
        ({ type, start, end }) =>
            type === 'driving' && end - start > 2 * HOUR && end < until,
    );

    return {
        otherDrivers: [
            {
                ...otherDriver,
                activities: parseTimeline('W0:15 D2:10 W0:40 D2:05', loan),
            },
        ],
        withoutCard: [
            ...parseTimeline('D0:47', trip),
            ...parseTimeline('D0:02 W0:20 D0:01 W1:00 D0:18+out', yard),
        ],
        events: [
            { type: 'power_cut', start: trip - 30, end: trip - 4 },
            { type: 'driving_without_card', start: trip, end: trip + 47 },
        ],
        faults: [
            { type: 'unit_fault', start: yard - HOUR, end: yard - HOUR + 2 },
        ],
        overspeeds: longDrives.slice(-2).map(({ start }) => ({
            start: start + HOUR,
            end: start + HOUR + 3,
            maxKmh: 98,
            averageKmh: 94,
        })),
    };
}

/** What a driver's card has noted by the minute `until`. Each event is at the start of a drive. */
export function cardEventsOf({ cardEvents = [] }, activities, until) {
    const now = activities.at(-1).end;
    return cardEvents
        .map(({ type, daysAgo, minutes = 0 }) => {
            const { start } = activities.findLast(
                (each) =>
                    each.type === 'driving' && each.start < now - daysAgo * DAY,
            );
            return { type, start, end: start + minutes };
        })
        .filter(({ end }) => end < until);
}
