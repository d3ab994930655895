import { isDeepStrictEqual } from 'node:util';
import { ruleSettings } from '@tachomira/contract';
import { sql } from 'kysely';
import { inTransaction } from '../../database/transaction.js';
import { notFound } from '../../errors.js';
import { queueRecompute } from '../analysis/recompute.js';
import { lockFleet } from '../files/locks.js';
import { ensureDriverRecord } from './memberships.js';

export const createCompany = (context, { userId }, { solo, ...details }) =>
    inTransaction(context, async (context) => {
        const company = await context.database
            .insertInto('companies')
            .values({
                ...details,
                ownerId: userId,
                ruleSettings: ruleSettings.parse({}),
                createdAt: context.clock.now(),
            })
            .returningAll()
            .executeTakeFirst();
        const manager = await context.database
            .insertInto('memberships')
            .values({ userId, companyId: company.id, role: 'manager' })
            .returningAll()
            .executeTakeFirst();
        const membership = solo
            ? await ensureDriverRecord(context, manager)
            : manager;
        return { company, membership };
    });

export const updateCompany = (context, caller, changes) =>
    inTransaction(context, async (context) => {
        await lockFleet(context, caller.companyId);
        const company = await context.database
            .updateTable('companies')
            .set({ name: sql.ref('name'), ...changes })
            .where('id', '=', caller.companyId)
            .returningAll()
            .executeTakeFirstOrThrow(notFound);
        if (!hasSameRules(company, caller.company)) {
            await queueRecompute(context, { companyId: company.id });
        }
        return company;
    });

/** The time zone counts, because the night window is in local time. */
const hasSameRules = (a, b) =>
    a.timeZone === b.timeZone &&
    isDeepStrictEqual(a.ruleSettings, b.ruleSettings);

export const deleteCompany = (context, { companyId }) =>
    inTransaction(context, async (context) => {
        await lockFleet(context, companyId);
        await context.database
            .deleteFrom('companies')
            .where('id', '=', companyId)
            .execute();
    });
