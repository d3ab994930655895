import { sql } from 'kysely';

export async function up(database) {
    await sql`
        -- Events, and vehicles' days. See services/files/entries.js.
        create table entries (
            id bigint generated always as identity,
            driver_id bigint references drivers on delete cascade,
            vehicle_id bigint references vehicles on delete cascade,
            kind text not null,
            start bigint not null,
            card_keys text[],
            content text collate "C" not null,
            holders integer not null default 1
        ) with (fillfactor = 70);
        create index on entries (driver_id, start) where driver_id is not null;
        create index on entries (vehicle_id, start) where vehicle_id is not null;
        create index on entries using gin (card_keys) with (fastupdate = off)
            where card_keys is not null;

        create table file_entries (
            file_id bigint primary key references files on delete cascade,
            entry_ids int8multirange not null
        );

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

        -- Has the files that are already stored read again.
        update files set decoder_version = 0 where status = 'parsed';
    `.execute(database);
}
