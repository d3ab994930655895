import { Migrator } from 'kysely';
import * as migrations from './migrations/index.js';

/** Brings the schema up to date, under a lock, so that several processes may start at once. */
export async function migrate(database) {
    const migrator = new Migrator({
        db: database,
        provider: { getMigrations: async () => migrations },
    });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
}
