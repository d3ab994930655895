import { notFound } from '../../errors.js';

/** The managers of a company other than one user. Either id may be an expression. */
export const otherManagers = (database, { companyId, userId }) =>
    database
        .selectFrom('memberships as other')
        .select('other.userId')
        .where('other.companyId', '=', companyId)
        .where('other.role', '=', 'manager')
        .where('other.userId', '!=', userId)
        .orderBy('other.id');

export async function listOwnMemberships({ database }, userId) {
    const rows = await database
        .selectFrom('activeMemberships as m')
        .innerJoin('companies', 'companies.id', 'm.companyId')
        .selectAll('companies')
        .select(['m.id as membershipId', 'm.role', 'm.driverId'])
        .select(({ exists, ref }) =>
            exists(
                otherManagers(database, {
                    companyId: ref('m.companyId'),
                    userId,
                }),
            ).as('hasOtherManager'),
        )
        .where('m.userId', '=', userId)
        .orderBy('m.id')
        .execute();

    return rows.map(
        ({ membershipId, role, driverId, hasOtherManager, ...company }) => ({
            id: membershipId,
            userId,
            companyId: company.id,
            role,
            driverId,
            soleManager: role === 'manager' && !hasOtherManager,
            company,
        }),
    );
}

export const updateMembership = ({ database }, id, changes) =>
    database
        .updateTable('memberships')
        .set(changes)
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow(notFound);

/** Brings back the member's driver record, or makes one under their name. */
export async function ensureDriverRecord(context, membership) {
    const { database, clock } = context;
    if (membership.driverId) {
        await database
            .updateTable('drivers')
            .set({ leftAt: null })
            .where('id', '=', membership.driverId)
            .execute();
        return membership;
    }

    const driver = await database
        .insertInto('drivers')
        .values({
            companyId: membership.companyId,
            fullName: database
                .selectFrom('users')
                .select('displayName')
                .where('id', '=', membership.userId),
            createdAt: clock.now(),
        })
        .returning('id')
        .executeTakeFirst();
    return updateMembership(context, membership.id, { driverId: driver.id });
}

/** If the user owns the company, its longest-serving other manager takes over. */
export async function passOnOwnership({ database }, { companyId, userId }) {
    await database
        .updateTable('companies')
        .set({
            ownerId: otherManagers(database, { companyId, userId }).limit(1),
        })
        .where('id', '=', companyId)
        .where('ownerId', '=', userId)
        .execute();
}
