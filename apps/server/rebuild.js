// Builds all derived data again from the original files. The server may keep
// running: a company's uploads wait while it is that company's turn.
import { connectDatabase } from './database/connect.js';
import { migrate } from './database/migrate.js';
import { rebuildCompany } from './services/files/rebuild.js';

const { DATABASE_URL } = process.env;
if (!DATABASE_URL) {
    console.error('Set DATABASE_URL to the database to rebuild.');
    process.exit(1);
}

const database = connectDatabase(DATABASE_URL, { poolSize: 1 });
try {
    await migrate(database);
    const companies = await database
        .selectFrom('companies')
        .select('id')
        .execute();
    for (const [index, { id }] of companies.entries()) {
        await rebuildCompany({ database, log: console }, id);
        console.log(`Rebuilt company ${index + 1} of ${companies.length}`);
    }
} finally {
    await database.destroy();
}
