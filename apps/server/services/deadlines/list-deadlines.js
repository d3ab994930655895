import { count } from '@tachomira/contract';
import { compareDeadlines } from '@tachomira/hours';
import { z } from 'zod';
import { readCursor, writeCursor } from '../../database/paging.js';
import { calendarOf } from '../calendar.js';
import { kindsFor, selectDeadlineRows, toDeadline } from './deadline-rows.js';

const takenByKind = z.record(z.string(), count);

/** Merges the sorted list of each kind. The cursor says how many of each have been taken. */
export async function listDeadlines(context, caller, { cursor, limit }) {
    const calendar = calendarOf(context, caller.company);
    const taken = cursor ? readCursor(cursor, takenByKind) : {};

    const lists = await Promise.all(
        kindsFor(caller).map(async (kind) => {
            const rows = await selectDeadlineRows(context, caller, kind)
                .offset(taken[kind] ?? 0)
                .limit(limit + 1)
                .execute();
            return rows.map((row) => toDeadline(kind, row, calendar));
        }),
    );
    const merged = lists.flat().sort(compareDeadlines);

    const items = merged.slice(0, limit);
    for (const { kind } of items) taken[kind] = (taken[kind] ?? 0) + 1;
    return {
        items,
        nextCursor: merged.length > limit ? writeCursor(taken) : null,
    };
}
