import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 30_000;

const SESSION_SETTINGS = `
    -- Compiling a query takes longer than running any of ours.
    set jit = off;
    -- The default method is many times slower on an original. Some builds have no other.
    select set_config(name, 'lz4', false) from pg_settings
    where name = 'default_toast_compression' and 'lz4' = any(enumvals)`;

/** Rows come in the API's own forms: ids as strings, ISO instants and plain dates. */
function apiTypes() {
    const { DATE, TIMESTAMPTZ } = pg.types.builtins;
    const toDate = pg.types.getTypeParser(TIMESTAMPTZ);
    const types = new pg.TypeOverrides();
    types.setTypeParser(DATE, (text) => text);
    types.setTypeParser(TIMESTAMPTZ, (text) => toDate(text).toISOString());
    return types;
}

/** Kysely, with the `pool` under it for the job queue to share. */
export function connectDatabase(url, { poolSize = 10 } = {}) {
    const pool = new pg.Pool({
        connectionString: url,
        max: poolSize,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        keepAlive: true,
        application_name: 'tachomira',
        types: apiTypes(),
        onConnect: (client) => client.query(SESSION_SETTINGS),
    });

    // A cut connection fails its query, and the pool replaces it.
    // It also emits an error, which would end the process if nobody listened.
    const ignore = () => {};
    pool.on('error', ignore);
    pool.on('connect', (client) => client.on('error', ignore));

    const database = new Kysely({
        dialect: new PostgresDialect({ pool }),
        plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    });
    return Object.assign(database, { pool });
}
