// A timeline as a flat list of small numbers, three for each activity: the
// minutes since the previous one ended (since 1970 for the first), its length,
// and its type and flags. The database holds days in this form too, so the
// codes are fixed.

const TYPES = ['rest', 'available', 'work', 'driving'];
const TYPE_MASK = 0b11;
const MANUAL = 1 << 2;
const CREW = 1 << 3;
const FERRY = 1 << 4;
const OUT = 1 << 5;
const UNVERIFIED = 1 << 6;

/** Takes known activities in time order. */
export function packActivities(activities) {
    const packed = [];
    let previousEnd = 0;
    for (const activity of activities) {
        packed.push(
            activity.start - previousEnd,
            activity.end - activity.start,
            TYPES.indexOf(activity.type) |
                (activity.manual ? MANUAL : 0) |
                (activity.crew ? CREW : 0) |
                (activity.ferry ? FERRY : 0) |
                (activity.out ? OUT : 0) |
                (activity.unverified ? UNVERIFIED : 0),
        );
        previousEnd = activity.end;
    }
    return packed;
}

export function unpackActivities(packed) {
    const activities = [];
    let end = 0;
    for (let index = 0; index < packed.length; index += 3) {
        const start = end + packed[index];
        const code = packed[index + 2];
        end = start + packed[index + 1];
        activities.push({
            type: TYPES[code & TYPE_MASK],
            start,
            end,
            manual: Boolean(code & MANUAL),
            crew: Boolean(code & CREW),
            ferry: Boolean(code & FERRY),
            out: Boolean(code & OUT),
            unverified: Boolean(code & UNVERIFIED),
        });
    }
    return activities;
}
