import { sql } from 'kysely';

export async function up(database) {
    await sql`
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

        alter table files add foreign key (remote_source_id)
            references remote_sources deferrable initially deferred;
        create index on files (remote_source_id) where remote_source_id is not null;

        create table remote_failures (
            id bigint generated always as identity primary key,
            source_id bigint not null references remote_sources on delete cascade,
            code text not null,
            file_name text not null,
            count integer not null default 1,
            at timestamptz not null,
            unique (source_id, code, file_name)
        );

        create table sftp_folders (
            id bigint generated always as identity primary key,
            source_id bigint not null references remote_sources on delete cascade,
            path text not null,
            at timestamptz not null,
            unique (source_id, path)
        );

        create table sftp_host_keys (
            type text primary key,
            private_key text not null
        );
    `.execute(database);
}
