/** SQL that both SQLite and PostgreSQL accept. */
export const firstMigration = [
  `create table devices (
    id text primary key,
    free_seconds integer not null default 0 check (free_seconds >= 0),
    carried_ms integer not null default 0,
    trial_used integer not null default 0,
    explanations_used integer not null default 0,
    explanations_reset_at_ms bigint,
    explanations_date text
  )`,
  `create table explanation_requests (
    id text primary key,
    body_hash text not null,
    reserved_date text,
    is_delivered integer not null default 0,
    free_retries integer not null default 0,
    created_at_ms bigint not null
  )`,
  `create index explanation_requests_by_age on explanation_requests (created_at_ms)`,
  `create table accounts (
    id text primary key,
    email text not null unique,
    password_hash text not null,
    recovery_hash text,
    pack_seconds bigint not null default 0 check (pack_seconds >= 0),
    member_seconds integer not null default 0 check (member_seconds >= 0),
    member_until_ms bigint,
    trial_used integer not null default 0,
    sync_version bigint not null default 0,
    sync_bytes bigint not null default 0
  )`,
  `create table tokens (
    hash text primary key,
    device_id text not null references devices,
    account_id text references accounts on delete cascade
  )`,
  `create index tokens_by_account on tokens (account_id)`,
  `create table purchases (
    id text primary key,
    account_id text references accounts on delete set null,
    kind text not null,
    status text not null,
    period_start_ms bigint,
    period_end_ms bigint,
    position integer not null,
    created_at_ms bigint not null
  )`,
  `create index purchases_by_account on purchases (account_id, position)`,
  `create table ledger_entries (
    holder_id text not null,
    bucket text not null,
    reason text not null,
    reference text not null,
    seconds bigint not null,
    at_ms bigint not null,
    primary key (holder_id, bucket, reason, reference)
  )`,
  `create table cap_counts (
    key text primary key,
    count integer not null,
    ends_at_ms bigint not null
  )`,
  `create index cap_counts_by_end on cap_counts (ends_at_ms)`,
  `create table shares (
    id text primary key,
    device_id text not null references devices,
    segments text not null
  )`,
  `create table sync_records (
    account_id text not null references accounts on delete cascade,
    id text not null,
    version bigint not null,
    body text not null,
    primary key (account_id, id)
  )`,
  `create index sync_records_by_version on sync_records (account_id, version)`,
];
