import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import { ApiError } from '../../errors.js';
import { tidyName } from '../files/tidy-name.js';
import { keepNewest } from './keep-newest.js';

const KEPT_FAILURES = 10;
const SHOWN_DAYS = 14;

export const transferBroken = () => new ApiError(400, 'transfer_broken');

/** Nobody watches a portal send, so what goes wrong is kept for the manager. */
export async function noteFailure(context, { remoteSourceId }, code, name) {
    const lastAt = context.clock.now();
    await context.database
        .insertInto('remoteFailures')
        .values({
            remoteSourceId,
            code,
            fileName: name ? tidyName(name) : '',
            lastAt,
        })
        .onConflict((conflict) =>
            conflict
                .columns(['remoteSourceId', 'code', 'fileName'])
                .doUpdateSet({ lastAt, count: sql`remote_failures.count + 1` }),
        )
        .execute();
    await keepNewest(context, 'remoteFailures', remoteSourceId, KEPT_FAILURES);
}

/** Runs `work`, and notes a refusal before passing it on. */
export async function notingRefusal(context, sender, name, work) {
    try {
        return await work();
    } catch (error) {
        if (error instanceof ApiError)
            await noteFailure(context, sender, error.code, name);
        throw error;
    }
}

export async function withFailures({ database, clock }, sources) {
    if (sources.length === 0) return sources;
    const failures = await database
        .selectFrom('remoteFailures')
        .select(['id', 'remoteSourceId', 'code', 'lastAt as at', 'count'])
        .select(sql`nullif(file_name, '')`.as('fileName'))
        .where(
            'remoteSourceId',
            'in',
            sources.map(({ id }) => id),
        )
        .where('lastAt', '>', subDays(clock.now(), SHOWN_DAYS))
        .orderBy('lastAt', 'desc')
        .orderBy('id', 'desc')
        .execute();
    return sources.map((source) => ({
        ...source,
        failures: failures.filter(
            ({ remoteSourceId }) => remoteSourceId === source.id,
        ),
    }));
}
