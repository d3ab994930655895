import { sql } from 'kysely';

export async function up(database) {
    await sql`
        -- A source is revoked and never deleted, so that its files keep their sender.
        create table remote_sources (
            id bigint generated always as identity primary key,
            company_id bigint not null references companies on delete cascade,
            name text not null,
            username text not null unique,
            secret_hash bytea not null unique,
            created_at timestamptz not null,
            last_delivery_at timestamptz,
            revoked_at timestamptz
        );
        create index on remote_sources (company_id);

        create table remote_failures (
            id bigint generated always as identity primary key,
            remote_source_id bigint not null references remote_sources on delete cascade,
            code text not null,
            file_name text not null,
            count integer not null default 1,
            last_at timestamptz not null,
            unique (remote_source_id, code, file_name)
        );

        create table sftp_folders (
            id bigint generated always as identity primary key,
            remote_source_id bigint not null references remote_sources on delete cascade,
            path text not null,
            last_at timestamptz not null,
            unique (remote_source_id, path)
        );

        create table sftp_host_keys (
            type text primary key,
            private_key text not null
        );
    `.execute(database);
}
