import { sql } from 'kysely';

export async function up(database) {
    await sql`
        create extension if not exists unaccent;

        create table companies (
            id bigint generated always as identity primary key,
            name text not null,
            country text not null,
            time_zone text not null,
            owner_id bigint references users on delete set null,
            rule_settings jsonb not null,
            created_at timestamptz not null
        );
        create index on companies (owner_id);

        create table drivers (
            id bigint generated always as identity primary key,
            company_id bigint not null references companies on delete cascade,
            full_name text not null,
            card_number text,
            -- The last two characters change when a card is renewed or replaced.
            card_key text generated always as (left(card_number, 14)) stored,
            issuing_state text,
            international_goods boolean not null default false,
            left_at timestamptz,
            created_at timestamptz not null,

            -- Derived from files, so that lists read nothing else.
            card_expiry date,
            last_card_download timestamptz,
            recorded_from timestamptz,
            recorded_until timestamptz,
            open_infractions integer not null default 0,
            replaced_file_ids bigint[] not null default '{}',
            rules_version integer
        );
        create unique index drivers_card
            on drivers (company_id, card_key, coalesce(issuing_state, ''));

        create table vehicles (
            id bigint generated always as identity primary key,
            company_id bigint not null references companies on delete cascade,
            plate text not null,
            vin text not null,
            typed_serial text,
            typed_calibration date,
            deleted_at timestamptz,
            created_at timestamptz not null,

            -- Derived from files.
            tacho_serial text,
            file_calibration date,
            last_calibration date generated always as
                (greatest(typed_calibration, file_calibration)) stored,
            last_vu_download timestamptz,
            recorded_until timestamptz,
            missing_days integer not null default 0,
            replaced_file_ids bigint[] not null default '{}',

            unique (company_id, vin)
        );

        -- First-generation cards name a vehicle by its plate alone.
        create function plate_key(plate text) returns text
            language sql immutable
            return upper(translate(plate, ' -.', ''));
        create index on vehicles (company_id, plate_key(plate));

        create table memberships (
            id bigint generated always as identity primary key,
            user_id bigint not null references users on delete cascade,
            company_id bigint not null references companies on delete cascade,
            role text not null check (role in ('manager', 'driver')),
            driver_id bigint unique references drivers on delete cascade,
            unique (user_id, company_id),
            check (role = 'manager' or driver_id is not null)
        );
        create index on memberships (company_id, role);

        -- Leaving ends a driver's access. A manager who stops driving stays a manager.
        create view active_memberships as
            select m.id, m.user_id, m.company_id, m.role, d.id as driver_id
            from memberships m
            left join drivers d on d.id = m.driver_id and d.left_at is null
            where m.role = 'manager' or d.id is not null;

        -- An invite with no driver invites a manager.
        create table invites (
            id bigint generated always as identity primary key,
            company_id bigint not null references companies on delete cascade,
            driver_id bigint unique references drivers on delete cascade,
            code text not null unique,
            expires_at timestamptz not null
        );
        create index on invites (company_id);
    `.execute(database);
}
