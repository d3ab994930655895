import { isPossible } from '../types/time.js';
import { readActivities } from './activities.js';
import { readBorderCrossings } from './border-crossings.js';
import { applyCardConditions } from './conditions.js';
import { readEvents } from './events.js';
import { readPlaces } from './places.js';
import { readVehicleUses } from './vehicle-uses.js';

const NO_ACTIVITIES = { days: [], activities: [], lastChange: null };

/** All the records of one application of a driver card. */
export function readApplication({ files, isSmart }, context) {
    const data = (name) => files[name]?.data;
    const possible = (records) =>
        records.filter(({ start, time }) =>
            isPossible(start ?? time, context.latest),
        );

    const { days, activities, lastChange } = files.activity
        ? readActivities(data('activity'), context)
        : NO_ACTIVITIES;
    return {
        days,
        lastChange,
        activities: applyCardConditions(
            activities,
            data('conditions'),
            isSmart,
        ),
        vehicleUses: possible(readVehicleUses(data('vehicleUses'), isSmart)),
        events: possible(readEvents(data('events'))),
        faults: possible(readEvents(data('faults'))),
        places: possible(readPlaces(data('places'), isSmart)),
        borderCrossings: possible(readBorderCrossings(data('borderCrossings'))),
    };
}
