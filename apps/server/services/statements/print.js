import { sql } from 'kysely';
import { folded } from '../../database/expressions.js';
import { ApiError } from '../../errors.js';
import { streamDocument } from '../exports/documents.js';
import { downloadName } from '../exports/download-name.js';
import { resolveScope } from '../exports/scope.js';
import { wordingFor } from '../wording.js';
import { findStatements, getStatement } from './list.js';

const WRITER = new URL('pdf/write-pdf.js', import.meta.url);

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

    const settings = { title, createdAt: context.clock.now() };
    const load = async ({ id, locale }) => ({
        ...(await getStatement(context, caller, id)),
        language: query.language ?? locale ?? language,
    });

    return {
        name: `${downloadName(title, scope)}.pdf`,
        type: 'application/pdf',
        open: () => streamDocument(WRITER, settings, chosen, load),
    };
}
