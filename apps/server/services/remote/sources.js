import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import { paginate } from '../../database/paging.js';
import { notFound } from '../../errors.js';
import { hashToken, randomCode } from '../accounts/secrets.js';
import { withFailures } from './failures.js';

const SILENT_AFTER_DAYS = 7;

/** With no look-alikes, and nothing that a shell, a URL or a portal's form would trip over. */
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const USERNAME_LENGTH = 10;
/** 158 bits. */
const SECRET_LENGTH = 32;

export const selectLiveSources = ({ database }) =>
    database.selectFrom('remoteSources').where('revokedAt', 'is', null);

export const isSilent = ({ clock }) =>
    sql`coalesce(last_delivery_at, created_at) <= ${subDays(clock.now(), SILENT_AFTER_DAYS)}`;

const selectRecords = (context) =>
    selectLiveSources(context)
        .select(['id', 'name', 'username', 'createdAt', 'lastDeliveryAt'])
        .select(isSilent(context).as('silent'));

async function describeSource(context, id) {
    const rows = await selectRecords(context).where('id', '=', id).execute();
    const [source] = await withFailures(context, rows);
    if (!source) throw notFound();
    return source;
}

const updateSource = ({ database }, id, changes) =>
    database
        .updateTable('remoteSources')
        .set(changes)
        .where('id', '=', id)
        .execute();

export async function listSources(context, { companyId }, page) {
    const { items, nextCursor } = await paginate(
        selectRecords(context).where('companyId', '=', companyId),
        page,
        { id: 'remoteSources.id' },
    );
    return { items: await withFailures(context, items), nextCursor };
}

export async function createSource(context, { companyId }, { name }) {
    const secret = randomCode(ALPHABET, SECRET_LENGTH);
    const { id } = await context.database
        .insertInto('remoteSources')
        .values({
            companyId,
            name,
            username: `tm${randomCode(ALPHABET, USERNAME_LENGTH)}`,
            secretHash: hashToken(secret),
            createdAt: context.clock.now(),
        })
        .returning('id')
        .executeTakeFirstOrThrow();
    return { ...(await describeSource(context, id)), secret };
}

export async function renameSource(context, { id }, { name }) {
    await updateSource(context, id, { name });
    return describeSource(context, id);
}

export const revokeSource = (context, { id }) =>
    updateSource(context, id, { revokedAt: context.clock.now() });

export const noteDelivery = (context, { remoteSourceId }) =>
    updateSource(context, remoteSourceId, {
        lastDeliveryAt: context.clock.now(),
    });
