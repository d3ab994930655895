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
    localTime,
    rangeBounds,
    weekdayOf,
} from './calendar.js';
export * from './deadlines.js';
export { findInfractions } from './find-infractions.js';
export { LIMITS } from './limits.js';
export { compareSources, mergeActivities } from './merge.js';
export * from './rule-table.js';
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
