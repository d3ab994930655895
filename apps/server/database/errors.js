import pg from 'pg';

// The codes are those of PostgreSQL's manual, appendix A.
const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
const DATA_EXCEPTION = /^22/;
/** Lost connection, deadlock, lack of resources, shutdown, or a database that is closed or gone. */
const PASSING_FAULT = /^(08|40|53|55|57|3D)/;
const NETWORK_FAULT = /^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN)/;
/** pg gives these no code. */
const LOST_CONNECTION =
    /^Connection terminated|not queryable|when trying to connect/;

const stateOf = (error) =>
    error instanceof pg.DatabaseError ? error.code : '';

export const isBadValue = (error) => DATA_EXCEPTION.test(stateOf(error));

/** The record that a write refers to was deleted meanwhile. */
export const isGone = (error) => stateOf(error) === FOREIGN_KEY_VIOLATION;

export const isUnavailable = (error) =>
    PASSING_FAULT.test(stateOf(error)) ||
    NETWORK_FAULT.test(error.code) ||
    LOST_CONNECTION.test(error.message);

/** For `.catch()`: turns a clash with a unique index into the given refusal. */
export const whenDuplicate = (refusal) => (error) => {
    throw stateOf(error) === UNIQUE_VIOLATION ? refusal() : error;
};
