export {
    ACTIVITY_TYPES,
    clipActivities,
    countedType,
    fillGaps,
    joinActivities,
    recordedUntil,
} from './activities.js';
export {
    addDays,
    addMonths,
    dateOf,
    dayBounds,
    daysBetween,
    listDays,
    localTime,
    rangeBounds,
    weekdayOf,
} from './calendar.js';
export * from './deadlines.js';
export * from './explain/explain-infraction.js';
export { PERIOD_REASONS } from './explain/periods.js';
export { findInfractions, findInfractionsByDay } from './find-infractions.js';
export { findGaps } from './gaps.js';
export { applyOwnLog } from './home/own-log.js';
export { timeLeft } from './home/time-left.js';
export { LIMITS } from './limits.js';
export { compareSources, mergeActivities } from './merge.js';
export { roadsideCheck } from './roadside.js';
export * from './rule-table.js';
export { isInEuTable } from './severity.js';
export { clip, lengthOf, overlap, touching } from './spans.js';
export {
    DAY,
    HOUR,
    spanToIso,
    spanToMinutes,
    toDate,
    toIso,
    toMinutes,
    WEEK,
    weekStart,
} from './time.js';
export * from './totals.js';
