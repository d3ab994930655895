export const MAX_FILE_BYTES = 5 * 1024 * 1024;

export const DEFAULT_RANGE_DAYS = 28;

/** The most days between the first and last date of an analysis. */
export const MAX_RANGE_DAYS = 2000;

/** An officer may check this many days; older infractions can be reviewed at once. */
export const OLD_INFRACTION_DAYS = 56;
