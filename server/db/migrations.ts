/** Numbered migrations. Never edit a released one. */
import { sql, type Migration, type QueryExecutorProvider } from 'kysely';

function statements(script: string): Migration {
  const run = async (db: QueryExecutorProvider): Promise<void> => {
    for (const statement of script.split(/;\n/)) {
      await sql.raw(statement).execute(db);
    }
  };
  // Kysely opens no transaction for SQLite, and half a migration could never be finished.
  return { up: db => (db.isTransaction ? run(db) : db.transaction().execute(run)) };
}

export const MIGRATIONS: Record<string, Migration> = {
  '0001_first_release': statements(`
    create table if not exists users (
      id text primary key,
      realm text not null,
      provider_subject text not null,
      display_name text not null,
      created_at text not null,
      unique (realm, provider_subject)
    );
    create table if not exists sessions (
      token_hash text primary key,
      user_id text not null references users (id),
      expires_at text not null
    );
    create index if not exists sessions_by_expiry on sessions (expires_at);
    create table if not exists robots (
      serial text primary key,
      secret text not null,
      binding integer not null,
      tickets_issued integer not null
    );
    create table if not exists pairings (
      id text primary key,
      serial text not null references robots (serial),
      sequence integer not null,
      user_id text not null references users (id),
      binding integer not null,
      proof_hash text not null unique,
      expires_at text not null
    );
    create index if not exists pairings_by_serial on pairings (serial);
    create table if not exists devices (
      id text primary key,
      serial text not null unique references robots (serial),
      owner_id text not null references users (id),
      binding integer not null,
      name text not null,
      body_color text not null,
      bound_at text not null,
      firmware_version text,
      last_seen_at text,
      settings text,
      settings_updated_at text,
      capabilities text
    );
    create index if not exists devices_by_owner on devices (owner_id);
    create table if not exists accessories (
      owned_by_user_id text not null references users (id),
      id text not null,
      primary key (owned_by_user_id, id)
    );
    create table if not exists fitted_accessories (
      device_id text not null references devices (id) on delete cascade,
      owned_by_user_id text not null,
      accessory_id text not null,
      primary key (device_id, accessory_id),
      foreign key (owned_by_user_id, accessory_id)
        references accessories (owned_by_user_id, id) on delete cascade
    );
    create index if not exists fitted_by_owner on fitted_accessories (owned_by_user_id);
    create table if not exists firmware_releases (
      version text primary key,
      notes text not null,
      sha256 text not null,
      size integer not null,
      image bytea not null
    );
    create table if not exists firmware_jobs (
      id text primary key,
      device_id text not null unique references devices (id) on delete cascade,
      target_version text not null references firmware_releases (version),
      state text not null,
      progress_pct integer not null,
      error text,
      boot integer not null,
      created_at text not null,
      updated_at text not null
    );
    create table if not exists support_requests (
      id text primary key,
      user_id text not null references users (id),
      message text not null,
      app_version text not null,
      phone_model text not null,
      created_at text not null
    )`),

  // A statement ends at a semicolon that ends its line, so a trigger's body must not have one.
  '0002_operator_commands': statements(`
    alter table support_requests add column contact text;
    alter table support_requests add column request_id text;
    create unique index support_by_user on support_requests (user_id, request_id);
    create index sessions_by_user on sessions (user_id);
    create index pairings_by_user on pairings (user_id);
    create index pairings_by_expiry on pairings (expires_at);
    create table changes (
      id integer primary key autoincrement,
      kind text not null,
      subject text not null,
      owner_id text references users (id) on delete set null
    );
    create trigger session_ended after delete on sessions begin
      insert into changes (kind, subject) values ('session_ended', old.token_hash); end;
    create trigger device_removed after delete on devices begin
      insert into changes (kind, subject, owner_id)
      values ('device_removed', old.id, old.owner_id); end`),
};
