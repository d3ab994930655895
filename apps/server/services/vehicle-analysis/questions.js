import { overlap, touching } from '@tachomira/hours';
import { hasNoCard, isDriving, measure } from './odometer.js';

/** A stop shorter than this does not end a trip, so stop-and-go traffic is not a row of yard moves. */
const TRIP_STOP_MINUTES = 15;

/** The law sets no such limit. These only keep shunting from burying the real trips. */
const YARD_MOVE = { minutes: 5, km: 3 };

const PLAIN = {
    minutes: 0,
    out: false,
    isYardMove: false,
    cardNumber: null,
    name: null,
};

const continuesTrip = (last, move) =>
    hasNoCard(last) &&
    last.type === move.type &&
    last.out === move.out &&
    move.start - last.end < TRIP_STOP_MINUTES;

function tripsWithoutCard(moves) {
    const trips = [];
    moves.forEach((move, index) => {
        if (!hasNoCard(move)) return;
        if (index > 0 && continuesTrip(moves[index - 1], move))
            trips.at(-1).end = move.end;
        else
            trips.push({
                kind: isDriving(move) ? 'driving' : 'distance',
                start: move.start,
                end: move.end,
                out: move.out,
            });
    });

    return trips.map((trip) => {
        const { minutes, km } = measure(moves, trip);
        const isYardMove =
            minutes <= YARD_MOVE.minutes && (km ?? 0) <= YARD_MOVE.km;
        return { ...trip, minutes, km, isYardMove };
    });
}

/** What a manager may have to explain about a span, newest first. Trips at its edges are whole. */
export function findQuestions({ legs, moves }, drivers, span) {
    const trips = tripsWithoutCard(moves).filter(
        (trip) => overlap(trip, span) > 0,
    );
    const jumps = touching(legs, span)
        .filter(({ hasGap, km }) => hasGap && km > 0)
        .map((leg) => ({ ...leg, kind: 'missing_days' }));
    const strangers = drivers
        .filter(({ cardType, driverId }) => cardType === 'driver' && !driverId)
        .map((driver) => ({ ...driver, kind: 'card' }));

    return [...trips, ...jumps, ...strangers]
        .map((question) => ({ ...PLAIN, ...question }))
        .sort((a, b) => b.start - a.start);
}
