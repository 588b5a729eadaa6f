export const drivers = /* sql */ `
create table vehicles (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users on delete cascade,
  make text not null,
  model text not null,
  colour text not null,
  plate text not null,
  seats integer not null check (seats between 1 and 8),
  created_at timestamptz not null
);
create index on vehicles (owner_id);

create table documents (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users on delete cascade,
  kind text not null check (kind in ('licence', 'id_card', 'registration')),
  file_path text unique,
  status text not null check (status in ('pending', 'approved', 'rejected')),
  reason text,
  created_at timestamptz not null,
  reviewed_at timestamptz,
  -- A newer document replaces an older one, which bounds what one account can store.
  unique (owner_id, kind, status)
);
create index on documents (status, created_at, id);
create index on documents (status, reviewed_at) where file_path is not null;
`;
