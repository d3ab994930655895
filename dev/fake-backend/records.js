import { deadlineFor, toMinutes } from '@tachomira/hours';

const BLANKS = [null, [], 0, false, {}];

// Far from the real server's ids, so that a queued file never changes owner.
let lastId = Date.now();

/** Adds a record of the contract to a table. What is not given is left blank. */
export function insert(table, schema, values) {
    const blanks = Object.entries(schema.shape).map(([name, field]) => [
        name,
        BLANKS.find((blank) => field.safeParse(blank).success),
    ]);
    const record = {
        ...Object.fromEntries(blanks),
        id: String(++lastId),
        createdAt: new Date().toISOString(),
        ...Object.fromEntries(
            Object.entries(values).filter(([, value]) => value !== undefined),
        ),
    };

    table.push(record);

    return record;
}

export const where = (table, wanted) =>
    table.filter((record) =>
        Object.entries(wanted).every(([name, value]) => record[name] === value),
    );

export function refuse(status, code, extra) {
    throw Object.assign(new Error(code), { status, code, extra });
}

export const findOne = (table, wanted) =>
    where(table, wanted)[0] ?? refuse(404, 'not_found');

export const listOf = (items) => ({ items, nextCursor: null });

export const deadlineOf = (subject, kind, last, { timeZone }) => ({
    ...deadlineFor(kind, last, toMinutes(new Date()), timeZone),
    subjectType: subject.vin ? 'vehicle' : 'driver',
    subjectId: subject.id,
    subjectName: subject.plate ?? subject.fullName,
});
