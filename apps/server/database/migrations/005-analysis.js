import { sql } from 'kysely';

// Everything here is derived from the originals, and `npm run rebuild-data` makes it again.
// Rows that an upload writes by the hundred have no foreign key but to their owner.

export async function up(database) {
    await sql`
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

        -- See services/analysis/day-versions.js. Each upload passes most of a
        -- year's rows to the new file, so a page keeps room for a copy of each.
        create table day_versions (
            driver_id bigint not null references drivers on delete cascade,
            day integer not null,
            id bigint generated always as identity,
            activities text not null,
            vehicles text not null,
            distance_km integer,
            holders integer not null,
            file_id bigint not null,
            rank integer not null,
            uncovered text,
            primary key (driver_id, day, id)
        ) with (fillfactor = 45);

        -- The versions of a driver's days that each file holds.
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

        -- Events, and vehicles' days. See services/files/entries.js.
        -- They are found by owner and starting minute, so the id needs no index.
        create table entries (
            id bigint generated always as identity,
            driver_id bigint references drivers on delete cascade,
            vehicle_id bigint references vehicles on delete cascade,
            kind text not null check (kind in ('event', 'day')),
            start bigint not null,
            card_keys text[],
            content text collate "C" not null,
            holders integer not null default 1,
            check (num_nonnulls(driver_id, vehicle_id) = 1)
        ) with (fillfactor = 70);
        create index on entries (driver_id, start) where driver_id is not null;
        create index on entries (vehicle_id, start) where vehicle_id is not null;
        create index on entries using gin (card_keys) with (fastupdate = off)
            where card_keys is not null;

        create table file_entries (
            file_id bigint primary key references files on delete cascade,
            entry_ids int8multirange not null
        );
    `.execute(database);
}
