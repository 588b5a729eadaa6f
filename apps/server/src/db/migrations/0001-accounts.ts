export const accounts = /* sql */ `
create table installation (
  only_row boolean primary key default true check (only_row),
  mode text not null check (mode in ('demo', 'production'))
);

-- The other roles follow from manager_links and documents.
create table users (
  id uuid primary key default gen_random_uuid(),
  phone text not null unique,
  display_name text,
  is_admin boolean not null default false,
  rating_avg double precision,
  rating_count integer not null default 0,
  suspended_at timestamptz,
  created_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token_hash text not null unique,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

create table sign_in_codes (
  id uuid primary key,
  phone text not null,
  requester text not null,
  known_device boolean not null,
  code_hash text,
  signed_in boolean not null default false,
  attempts integer not null default 0,
  language text not null,
  message_id text unique,
  sent_to_old_form boolean not null default false,
  delivery text not null default 'sent',
  created_at timestamptz not null
);
create index on sign_in_codes (phone);
create index on sign_in_codes (created_at);

create table sign_in_failures (
  phone text not null,
  requester text not null,
  known_device boolean not null,
  failures integer not null,
  last_failed_at timestamptz not null,
  primary key (phone, requester)
);

create table sign_in_days (day date primary key, sent integer not null);

create table contact_messages (
  id uuid primary key default gen_random_uuid(),
  user_id uuid references users on delete cascade,
  subject text not null,
  body text not null,
  reply_to text,
  created_at timestamptz not null,
  read_at timestamptz,
  handled_at timestamptz
);
create index on contact_messages (user_id);
create index on contact_messages (created_at, id);
create index on contact_messages (created_at, id) where handled_at is null;

create table audit_entries (
  id uuid primary key default gen_random_uuid(),
  admin_id uuid references users on delete set null,
  action text not null,
  subject_id text,
  details jsonb not null,
  confirmed boolean not null default false,
  created_at timestamptz not null
);
create index on audit_entries (created_at, id);
create index on audit_entries (admin_id);
`;
