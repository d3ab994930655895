import { sql } from 'kysely';

export async function up(database) {
    await sql`
        -- A statement is evidence, so it holds names as text and no key to a
        -- user, a file or an infraction.
        create table statements (
            id bigint generated always as identity primary key,
            company_id bigint not null references companies on delete cascade,
            driver_id bigint not null references drivers on delete cascade,
            driver_name text not null,
            "from" date not null,
            "to" date not null,
            content json not null,
            digest bytea not null,
            infraction_ids text[] not null,
            issued_at timestamptz not null,
            issuer_name text not null,
            acknowledged_at timestamptz,
            acknowledger_name text,
            on_paper boolean not null default false,
            comment text,
            unique (driver_id, digest)
        );
        create index on statements (company_id, id);

        create table download_links (
            token_hash bytea primary key,
            session_id bigint not null references sessions on delete cascade,
            company_id bigint not null references companies on delete cascade,
            request json not null,
            expires_at timestamptz not null
        );
        create index on download_links (session_id);

        -- For the names of exported files.
        alter table files
            add column holder_surname text,
            add column registration_state text;

        alter table day_versions add column distance_km integer;
    `.execute(database);
}
