import { sql } from 'kysely';

// What people write outlives derived rows, so it has no foreign key to them.
// An infraction's id is made of its driver, rule and time.

export async function up(database) {
    await sql`
        create table infraction_reviews (
            infraction_id text collate "C" primary key,
            driver_id bigint not null references drivers on delete cascade,
            reviewer_id bigint references users on delete set null,
            reviewed_at timestamptz not null
        );
        create index on infraction_reviews (driver_id);
        create index on infraction_reviews (reviewer_id);

        create table infraction_comments (
            id bigint generated always as identity primary key,
            infraction_id text collate "C" not null,
            driver_id bigint not null references drivers on delete cascade,
            author_id bigint references users on delete set null,
            text text not null,
            created_at timestamptz not null
        );
        create index on infraction_comments (infraction_id, id);
        create index on infraction_comments (driver_id);
        create index on infraction_comments (author_id);

        create table gap_notes (
            id bigint generated always as identity primary key,
            driver_id bigint not null references drivers on delete cascade,
            start_at timestamptz not null,
            end_at timestamptz not null,
            reason text not null,
            text text,
            author_id bigint references users on delete set null,
            created_at timestamptz not null
        );
        create index on gap_notes (driver_id, start_at);
        create index on gap_notes (author_id);

        create table vehicle_notes (
            id bigint generated always as identity primary key,
            vehicle_id bigint not null references vehicles on delete cascade,
            kind text not null,
            start_at timestamptz not null,
            end_at timestamptz not null,
            card_number text,
            reason text not null,
            text text,
            author_id bigint references users on delete set null,
            created_at timestamptz not null
        );
        create index on vehicle_notes (vehicle_id, start_at);
        create index on vehicle_notes (author_id);

        -- A statement is evidence, so it holds names as text and no key to a user.
        create table statements (
            id bigint generated always as identity primary key,
            company_id bigint not null references companies on delete cascade,
            driver_id bigint not null references drivers on delete cascade,
            driver_name text not null,
            from_date date not null,
            to_date date not null,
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
        create index on download_links (company_id);
    `.execute(database);
}
