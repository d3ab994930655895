export const MAX_FILE_BYTES = 5 * 1024 * 1024;

export const DEFAULT_RANGE_DAYS = 28;

/** The most days between the first and last date of an analysis. */
export const MAX_RANGE_DAYS = 2000;

/** An officer may check this many days; older infractions can be reviewed at once. */
export const OLD_INFRACTION_DAYS = 56;

/** The most days in one infraction statement. */
export const MAX_STATEMENT_DAYS = 366;

/** The most rows of hours in one spreadsheet: 1,000 drivers for two months. */
export const MAX_SPREADSHEET_ROWS = 62_000;
