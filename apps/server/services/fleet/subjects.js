import { sql } from 'kysely';

/** Drivers and vehicles: what deadlines are about. Retiring one hides it and keeps its files. */
export const SUBJECTS = {
    driver: { table: 'drivers', name: 'fullName', retiredAt: 'leftAt' },
    vehicle: { table: 'vehicles', name: 'plate', retiredAt: 'deletedAt' },
};

/** A company's current drivers or vehicles, as `{ subjectType, subjectId, subjectName }`. */
export function selectSubjects({ database }, companyId, subjectType) {
    const { table, name, retiredAt } = SUBJECTS[subjectType];
    return database
        .selectFrom(table)
        .select(sql.lit(subjectType).as('subjectType'))
        .select(['id as subjectId', `${name} as subjectName`])
        .where('companyId', '=', companyId)
        .where(retiredAt, 'is', null);
}
