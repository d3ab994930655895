import { randomBytes } from 'node:crypto';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';

export const DATABASE_URL =
    process.env.DATABASE_URL ||
    'postgres://postgres:postgres@127.0.0.1:5432/tachomira_dev';

const withName = (url, name) =>
    Object.assign(new URL(url), { pathname: name }).href;

async function runOnce(connectionString, statement) {
    const client = new pg.Client({
        connectionString,
        connectionTimeoutMillis: 10_000,
    });
    await client.connect();
    try {
        await client.query(statement);
    } finally {
        await client.end();
    }
}

function administer(url, toStatement) {
    const name = decodeURIComponent(new URL(url).pathname.slice(1));
    const statement = toStatement(pg.escapeIdentifier(name));
    return runOnce(withName(url, 'postgres'), statement);
}

const createDatabase = (url) =>
    administer(url, (name) => `create database ${name}`);

/** Creates the database unless it exists. */
export const ensureDatabase = (url) =>
    runOnce(url, 'select 1').catch((error) => {
        if (error.code !== NO_SUCH_DATABASE) throw error;
        return createDatabase(url);
    });

/**
 * An empty database on the server of DATABASE_URL. No test stops PostgreSQL itself, so commits
 * wait for the disk only when `durable`, as a benchmark's must.
 */
export async function createTestDatabase({ durable = false } = {}) {
    const suffix = randomBytes(6).toString('hex');
    const url = withName(DATABASE_URL, `tachomira_test_${suffix}`);
    await createDatabase(url);
    if (!durable) {
        await administer(
            url,
            (name) => `alter database ${name} set synchronous_commit = off`,
        );
    }
    return {
        url,
        drop: () =>
            administer(url, (name) => `drop database ${name} with (force)`),
    };
}
