import { findGaps, spanToMinutes, toIso } from '@tachomira/hours';
import { ApiError } from '../../errors.js';
import { deletableGapNote } from '../../policies/analysis.js';
import { visibleDriver } from '../../policies/records.js';
import { insertAuthored, selectAuthored, toNote } from '../authored.js';
import { loadTimeline } from './timeline.js';

const overlaps = (a) => (b) => a.start < b.end && b.start < a.end;

/** A note belongs to every gap that it overlaps, since later files can shorten or split one. */
export async function withGapNotes(context, driverId, gaps) {
    if (gaps.length === 0) return gaps;
    const rows = await selectAuthored(context, 'gapNotes')
        .where('driverId', '=', driverId)
        .where('startAt', '<', gaps.at(-1).end)
        .where('endAt', '>', gaps[0].start)
        .orderBy('gapNotes.id')
        .execute();
    const notes = rows.map(toNote);
    return gaps.map((gap) => ({ ...gap, notes: notes.filter(overlaps(gap)) }));
}

export async function createGapNote(context, caller, driverId, input) {
    await visibleDriver(context, caller, driverId);

    const note = spanToMinutes(input);
    const activities = await loadTimeline(context, driverId, note);
    const gaps = findGaps(activities, []).filter(overlaps(note));
    if (note.start >= note.end || gaps.length === 0) {
        throw new ApiError(400, 'not_a_gap');
    }

    const row = await insertAuthored(context, caller, 'gapNotes', {
        driverId,
        startAt: toIso(Math.max(note.start, gaps[0].start)),
        endAt: toIso(Math.min(note.end, gaps.at(-1).end)),
        reason: note.reason,
        text: note.text,
    });
    return toNote(row);
}

export async function deleteGapNote(context, caller, id) {
    await deletableGapNote(context, caller, id);
    await context.database
        .deleteFrom('gapNotes')
        .where('id', '=', id)
        .execute();
}
