import { sql } from 'kysely';

export async function up(database) {
    await sql`
        create table files (
            id bigint generated always as identity primary key,
            company_id bigint not null references companies on delete cascade,
            driver_id bigint references drivers on delete cascade,
            vehicle_id bigint references vehicles on delete cascade,
            name text not null,
            sha256 text not null,
            size_bytes integer not null,
            source text not null,
            uploaded_by bigint references users on delete set null,
            remote_source_id bigint,
            sender_name text,
            uploaded_at timestamptz not null,
            read_at timestamptz,
            corrected_download timestamptz,

            -- All that follows is read from the original, and can be read again.
            status text not null default 'uploaded',
            error text,
            decoder_version integer,
            kind text,
            generation text,
            warnings text[] not null default '{}',
            signature text,
            signature_cause text,
            failed_blocks jsonb not null default '[]',
            downloaded_at timestamptz,
            newest_record_at timestamptz,
            period_start timestamptz,
            period_end timestamptz,
            card_number text,
            card_key text,
            issuing_state text,
            holder_name text,
            card_expiry date,
            vin text,
            plate text,
            tacho_serial text,
            last_calibration date,
            recorded_days datemultirange,
            unique (company_id, sha256)
        );
        create index on files (company_id, uploaded_at, id);
        create index on files (driver_id, downloaded_at);
        create index on files (vehicle_id, downloaded_at);
        create index on files (uploaded_by);
        create index on files (card_key, company_id);
        create index on files (vin, company_id) where vin is not null;
        create index files_unassigned on files (company_id, downloaded_at desc nulls last)
            where status = 'parsed' and driver_id is null and vehicle_id is null;
        create index files_not_parsed on files (status, company_id) where status <> 'parsed';
        create index files_not_valid on files (company_id, uploaded_at) where signature <> 'valid';

        create table file_originals (
            file_id bigint primary key references files on delete cascade,
            bytes bytea not null
        );

        -- The driver cards that a vehicle file holds.
        create table file_cards (
            file_id bigint not null references files on delete cascade,
            card_number text not null,
            card_key text not null,
            issuing_state text,
            holder_name text
        );
        create index on file_cards (file_id);
        create index on file_cards (card_key);

        create table file_deletions (
            id bigint generated always as identity primary key,
            company_id bigint not null references companies on delete cascade,
            file_name text not null,
            kind text,
            subject_name text,
            driver_id bigint references drivers on delete cascade,
            vehicle_id bigint references vehicles on delete cascade,
            period_start timestamptz,
            period_end timestamptz,
            deleted_by bigint references users on delete set null,
            deleter_role text not null,
            deleted_at timestamptz not null,
            infractions_removed integer not null
        );
        create index on file_deletions (company_id, id);
        create index on file_deletions (driver_id);
        create index on file_deletions (vehicle_id);

        -- See services/analysis/day-versions.js. Each upload passes most of a
        -- year's rows to the new file, so a page keeps room for a copy of each.
        create table day_versions (
            driver_id bigint not null references drivers on delete cascade,
            day integer not null,
            id bigint generated always as identity,
            activities text not null,
            vehicles text not null,
            holders integer not null,
            file_id bigint not null,
            rank integer not null,
            uncovered text,
            primary key (driver_id, day, id)
        ) with (fillfactor = 45);

        create table driver_files (
            driver_id bigint not null references drivers on delete cascade,
            file_id bigint not null references files on delete cascade,
            card_key text not null,
            first_day integer not null,
            last_day integer not null,
            version_ids bigint[] not null,
            primary key (driver_id, file_id)
        );
        create index on driver_files (file_id);

        create table infractions (
            id text collate "C" primary key,
            serial bigint generated always as identity,
            company_id bigint not null,
            driver_id bigint not null references drivers on delete cascade,
            file_id bigint not null,
            rule_code text not null,
            occurred_at timestamptz not null,
            severity text not null,
            eu_category text,
            measured_minutes integer not null,
            limit_minutes integer not null,
            confirmed boolean not null,
            stretch_start timestamptz not null,
            stretch_end timestamptz not null,
            lifted_by_international_goods boolean not null
        );
        create index on infractions (driver_id, occurred_at);
        create index on infractions (company_id, occurred_at, serial) where confirmed;

        -- What people write outlives derived rows, so it has no foreign key to
        -- them. An infraction's id is made of its driver, rule and time.
        create table infraction_reviews (
            infraction_id text collate "C" primary key,
            driver_id bigint not null references drivers on delete cascade,
            reviewer_id bigint references users on delete set null,
            reviewed_at timestamptz not null
        );
        create index on infraction_reviews (driver_id);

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

        alter table drivers
            add column recorded_from timestamptz,
            add column rules_version integer,
            add column replaced_file_ids bigint[] not null default '{}';
        alter table vehicles
            add column replaced_file_ids bigint[] not null default '{}';

        -- First-generation cards name a vehicle by its plate alone.
        create function plate_key(plate text) returns text
            language sql immutable
            return upper(translate(plate, ' -.', ''));
        create index on vehicles (company_id, plate_key(plate));
    `.execute(database);
}
