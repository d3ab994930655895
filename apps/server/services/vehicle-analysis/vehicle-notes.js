import { overlap, spanToMinutes, toIso, toMinutes } from '@tachomira/hours';
import { isSameCard } from '@tachomira/tachograph';
import { sql } from 'kysely';
import { ApiError } from '../../errors.js';
import { visibleVehicleNote } from '../../policies/analysis.js';
import { visibleVehicle } from '../../policies/records.js';
import { insertAuthored, selectAuthored, toNote } from '../authored.js';
import { loadVehicleRecord } from './load-record.js';
import { findQuestions } from './questions.js';
import { findStints, sumByDriver } from './who-drove.js';

/** A note names a time or a card, never a derived row, so it outlasts rebuilds and new files. */
const answers = (note, question) =>
    note.kind === question.kind &&
    (note.kind === 'card'
        ? isSameCard(note, question)
        : overlap(note, question) > 0);

export async function withVehicleNotes(context, vehicleId, questions) {
    if (questions.length === 0) return questions;
    const rows = await selectAuthored(context, 'vehicleNotes')
        .where('vehicleId', '=', vehicleId)
        .where(
            sql`(kind = 'card' or end_at > ${toIso(questions.at(-1).start)})`,
        )
        .orderBy('vehicleNotes.id')
        .execute();
    const notes = rows.map(toNote);
    const timed = notes.map(spanToMinutes);
    return questions.map((question) => ({
        ...question,
        notes: notes.filter((_, index) => answers(timed[index], question)),
    }));
}

async function findQuestion(context, vehicle, { kind, start, cardNumber }) {
    const minute = { start: toMinutes(start), end: toMinutes(start) + 1 };
    const record = await loadVehicleRecord(context, vehicle, minute);
    const drivers = sumByDriver(findStints(record, minute), record.moves);
    return findQuestions(record, drivers, minute).find((question) =>
        answers({ ...minute, kind, cardNumber }, question),
    );
}

export async function createVehicleNote(context, caller, vehicleId, input) {
    const vehicle = await visibleVehicle(context, caller, vehicleId);
    const question = await findQuestion(context, vehicle, input);
    if (!question) throw new ApiError(400, 'nothing_to_explain');

    const row = await insertAuthored(context, caller, 'vehicleNotes', {
        vehicleId,
        kind: question.kind,
        startAt: toIso(question.start),
        endAt: toIso(question.end),
        cardNumber: question.cardNumber,
        reason: input.reason,
        text: input.text,
    });
    return toNote(row);
}

export async function deleteVehicleNote(context, caller, id) {
    await visibleVehicleNote(context, caller, id);
    await context.database
        .deleteFrom('vehicleNotes')
        .where('id', '=', id)
        .execute();
}
