/** Numbered migrations. Never edit a released one. */
import type Sqlite from 'better-sqlite3';
import { hashCapabilities } from '../../protocol/capabilities';

const FORMAT_1 = `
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
  )`;

const FORMAT_2 = `
  alter table support_requests add column contact text;
  alter table support_requests add column request_id text;
  create unique index support_by_user on support_requests (user_id, request_id);
  create index sessions_by_user on sessions (user_id);
  create index pairings_by_user on pairings (user_id);
  create index pairings_by_expiry on pairings (expires_at);

  create table used_nonces (nonce_hash text primary key, expires_at real not null);
  create index used_nonces_by_expiry on used_nonces (expires_at);
  create table write_probe (filler blob);

  create table device_capabilities (
    device_id text primary key references devices (id) on delete cascade,
    capabilities_id text,
    capabilities text not null
  );
  insert into device_capabilities (device_id, capabilities)
    select id, json_insert(capabilities, '$.features', json('[]'))
    from devices where capabilities is not null;
  alter table devices drop column capabilities;

  alter table firmware_releases add column published_at text;
  alter table firmware_releases add column withdrawn_at text;
  create table firmware_chunks (
    version text not null references firmware_releases (version),
    start integer not null,
    data blob not null,
    primary key (version, start)
  );

  create table erasures (id integer primary key autoincrement);
  create table changes (
    id integer primary key autoincrement,
    kind text not null,
    subject text not null,
    owner_id text references users (id) on delete set null
  );
  create trigger session_ended after delete on sessions begin
    insert into changes (kind, subject) values ('session_ended', old.token_hash);
  end;
  create trigger account_deleted after delete on users begin
    insert into changes (kind, subject) values ('account_deleted', '');
    insert into erasures values (null);
  end;
  create trigger device_removed after delete on devices begin
    insert into changes (kind, subject, owner_id) values ('device_removed', old.id, old.owner_id);
    insert into erasures values (null);
  end;
  create trigger release_published after insert on firmware_releases begin
    insert into changes (kind, subject) values ('release_changed', new.version);
  end;
  create trigger release_withdrawn after update of withdrawn_at on firmware_releases begin
    insert into changes (kind, subject) values ('release_changed', new.version);
  end`;

const FORMAT_3 = `
  drop trigger account_deleted;
  drop trigger device_removed;
  drop trigger release_withdrawn;
  drop table erasures;

  create table client_ids (realm text primary key, client_id text not null);
  alter table firmware_releases add column offered_to text;
  alter table sessions add column receipt text;
  create table deleted_sessions (token_hash text primary key, expires_at text not null);
  create index deleted_sessions_by_expiry on deleted_sessions (expires_at);
  alter table support_requests add column errors text;
  alter table devices add column settings_to_restore text;
  alter table devices add column proof_hash text;

  create table capability_lists (hash text primary key, content text not null);
  alter table devices add column capabilities_hash text references capability_lists (hash);
  -- Left null, so that each robot is asked once more for lists that format 2 may have cut.
  alter table devices add column capabilities_id text;
  create index devices_by_list on devices (capabilities_hash);
  insert or ignore into capability_lists
    select hash_lists(capabilities), json_remove(capabilities, '$.id') from device_capabilities;
  update devices set capabilities_hash = hash_lists(capabilities)
    from device_capabilities where device_id = id;
  drop table device_capabilities;

  create trigger list_replaced after update of capabilities_hash on devices begin
    delete from capability_lists where hash = old.capabilities_hash
      and not exists (select 1 from devices where capabilities_hash = old.capabilities_hash);
  end;
  create trigger list_unbound after delete on devices begin
    delete from capability_lists where hash = old.capabilities_hash
      and not exists (select 1 from devices where capabilities_hash = old.capabilities_hash);
  end;
  create trigger account_deleted after delete on users begin
    insert into changes (kind, subject) values ('account_deleted', '');
  end;
  create trigger device_removed after delete on devices begin
    insert into changes (kind, subject, owner_id) values ('device_removed', old.id, old.owner_id);
  end;
  create trigger release_changed after update on firmware_releases begin
    insert into changes (kind, subject) values ('release_changed', new.version);
  end`;

/** SQLite reads a blob whole, so a download could not be streamed from one. */
function splitImages(sqlite: Sqlite.Database): void {
  const chunkBytes = 64 * 1024;
  const versions = sqlite.prepare<[], string>('select version from firmware_releases').pluck();
  const imageOf = sqlite.prepare('select image from firmware_releases where version = ?').pluck();
  const insert = sqlite.prepare('insert into firmware_chunks values (?, ?, ?)');
  for (const version of versions.all()) {
    const image = imageOf.get(version) as Buffer;
    for (let start = 0; start < image.length; start += chunkBytes) {
      insert.run(version, start, image.subarray(start, start + chunkBytes));
    }
  }
  sqlite.exec('alter table firmware_releases drop column image');
}

export const MIGRATIONS: Record<string, (sqlite: Sqlite.Database) => void> = {
  '0001_first_release': sqlite => {
    sqlite.exec(FORMAT_1);
  },
  '0002_operator_commands': sqlite => {
    sqlite.exec(FORMAT_2);
    splitImages(sqlite);
  },
  '0003_account_state': sqlite => {
    sqlite.function('hash_lists', (json: string) => hashCapabilities(JSON.parse(json)));
    sqlite.exec(FORMAT_3);
  },
};
