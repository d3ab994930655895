import { sql } from 'kysely';

export async function up(database) {
    await sql`
        create table users (
            id bigint generated always as identity primary key,
            email text not null unique,
            password_hash text not null,
            display_name text not null,
            locale text not null,
            notifications jsonb not null,
            reminded_on date,
            created_at timestamptz not null
        );

        create table sessions (
            id bigint generated always as identity primary key,
            user_id bigint not null references users on delete cascade,
            token_hash bytea not null unique,
            expires_at timestamptz not null
        );
        create index on sessions (user_id);

        create table reset_codes (
            user_id bigint primary key references users on delete cascade,
            code_hash text not null,
            tries integer not null,
            expires_at timestamptz not null
        );

        -- Wrong guesses. See services/accounts/guess-limits.js.
        create table strikes (
            key_hash bytea primary key,
            count integer not null,
            last_at timestamptz not null,
            expires_at timestamptz not null
        );
    `.execute(database);
}
