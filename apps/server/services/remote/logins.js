import { sql } from 'kysely';
import { ApiError } from '../../errors.js';
import { addStrike, limitGuesses, limits } from '../accounts/guess-limits.js';
import { hashToken } from '../accounts/secrets.js';
import { notingRefusal } from './failures.js';
import { selectLiveSources } from './sources.js';

// One portal sends for many companies from one address, and may never retry a
// refused login. So one sender's wrong secret must not lock another out.

const wrongSecret = () => new ApiError(401, 'wrong_secret');

/**
 * A portal may discard a file once it is received. While a company has no manager, nobody could
 * export it here, so its sources are refused and the portal keeps its copy.
 */
const HAS_MANAGER = sql`exists (select from memberships
    where company_id = remote_sources.company_id and role = 'manager')`;

/** The live source with these columns, as the sender that `ingestFile` takes. */
const findSender = (context, columns) =>
    selectLiveSources(context)
        .select(['id as remoteSourceId', 'companyId', 'name'])
        .select(sql.lit('remote').as('role'))
        .where((where) => where.and(columns))
        .where(HAS_MANAGER)
        .executeTakeFirst();

export async function logInWithSecret(context, secret, address) {
    if (!secret) throw wrongSecret();
    const sender = await findSender(context, { secretHash: hashToken(secret) });
    return sender ?? refuseStranger(context, address);
}

export async function logInWithPassword(
    context,
    { username, password },
    address,
) {
    const name = username.replace(/[\s\0]/g, '').toLowerCase();
    const sender = await findSender(context, { username: name });
    if (!sender) return refuseStranger(context, address);

    const limit = limits.sftpPassword(`${name} ${address}`);
    const secretHash = hashToken(password.trim());
    return notingRefusal(context, sender, null, async () => {
        const isRight = await limitGuesses(context, [limit], () =>
            findSender(context, { username: name, secretHash }),
        );
        if (!isRight) throw wrongSecret();
        return sender;
    });
}

async function refuseStranger(context, address) {
    await addStrike(context, limits.unknownSourceFrom(address));
    throw wrongSecret();
}

/** Asks the database, since another process may have revoked the source. */
export async function refuseIfRevoked(context, { remoteSourceId }) {
    if (!(await findSender(context, { id: remoteSourceId })))
        throw wrongSecret();
}
