import { Readable } from 'node:stream';
import { sql } from 'kysely';
import { folded } from '../../database/expressions.js';
import { ApiError } from '../../errors.js';
import { downloadName, resolveScope } from '../exports/scope.js';
import { wordingFor, wordingIn } from '../exports/wording.js';
import { findStatements, getStatement } from './list.js';

const DRIVER_LOCALE = sql`(
    select locale from memberships join users on users.id = user_id
    where memberships.driver_id = statements.driver_id)`;

export async function prepareStatements(context, caller, query) {
    const scope = await resolveScope(context, caller, query);
    const chosen = await findStatements(context, caller, query)
        .select(['id', DRIVER_LOCALE.as('locale')])
        .orderBy(folded(sql.ref('driverName')))
        .orderBy('id')
        .execute();
    if (chosen.length === 0) throw new ApiError(404, 'no_statements');

    const { t, language } = await wordingFor(context, caller);
    const title = t(chosen.length > 1 ? 'statements.list' : 'statements.title');

    // The PDF library takes much memory, so a process loads it only to print.
    const { createDocument } = await import('./pdf/paper.js');
    const { drawStatement } = await import('./pdf/draw-statement.js');

    /** Draws a statement only when the client has taken the one before. */
    async function* print() {
        const doc = createDocument({ title, createdAt: context.clock.now() });
        for (const { id, locale } of chosen) {
            const statement = await getStatement(context, caller, id);
            const wording = wordingIn(
                query.language ?? locale ?? language,
                statement.content.timeZone,
            );
            await drawStatement(doc, statement, wording);
            for (let chunk; (chunk = doc.read());) yield chunk;
        }
        doc.end();
        yield* doc;
    }

    return {
        name: `${downloadName(title, scope)}.pdf`,
        type: 'application/pdf',
        open: () => ({ body: Readable.from(print(), { objectMode: false }) }),
    };
}
