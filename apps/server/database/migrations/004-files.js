import { sql } from 'kysely';

// The legal record. Drivers and vehicles are deleted only with their company.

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
            source text not null check (source in ('reader', 'manual', 'remote')),
            uploaded_by bigint references users on delete set null,
            remote_source_id bigint references remote_sources deferrable initially deferred,
            sender_name text,
            uploaded_at timestamptz not null,
            read_at timestamptz,
            corrected_download timestamptz,

            -- All that follows is read from the original, and can be read again.
            status text not null default 'uploaded'
                check (status in ('uploaded', 'parsed', 'failed')),
            error text,
            decoder_version integer,
            kind text check (kind in ('card', 'vehicle')),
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
            holder_surname text,
            card_expiry date,
            vin text,
            plate text,
            registration_state text,
            tacho_serial text,
            last_calibration date,
            recorded_days datemultirange,
            unique (company_id, sha256),
            check (driver_id is null or vehicle_id is null)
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
        create index on files (remote_source_id) where remote_source_id is not null;

        create table file_originals (
            file_id bigint primary key references files on delete cascade,
            bytes bytea not null
        );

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
        create index on file_deletions (deleted_by);
    `.execute(database);
}
