export const places = /* sql */ `
create table catalogue (
  collection text primary key,
  epoch uuid not null default gen_random_uuid(),
  revision integer not null default 0
);
insert into catalogue (collection) values ('places'), ('localities'), ('zones');

create table tombstones (
  collection text not null references catalogue,
  id text not null,
  revision integer not null,
  primary key (collection, id)
);
create index on tombstones (collection, revision, id);

create table places (
  id uuid primary key,
  name text not null,
  brand text,
  category text not null check (category in ('fuel', 'car_wash', 'gas', 'garage', 'other')),
  lat double precision not null,
  lng double precision not null,
  address text not null,
  locality text not null,
  city text not null,
  country text not null check (country in ('BJ', 'TG')),
  phone text,
  hours jsonb,
  source text not null check (source in ('admin', 'osm', 'file', 'sample')),
  edits jsonb not null,
  curated boolean not null,
  closed boolean not null,
  merged_into uuid check (merged_into is null or closed),
  sort_name text collate "C" not null,
  search_words tsvector not null,
  revision integer not null
);
create index on places (revision, id);
create index on places (lat, lng);
create index on places (closed, sort_name, id);
create index on places (closed, category, sort_name, id);
create index on places using gin (search_words);

create table place_sources (
  source_id text collate "C" primary key,
  place_id uuid not null references places on delete cascade
);
create index on place_sources (place_id);

create table place_services (
  id uuid primary key,
  place_id uuid not null references places on delete cascade,
  type text not null check (type in ('petrol', 'diesel', 'gas_cylinder', 'wash', 'air', 'other')),
  status text not null check (status in ('available', 'out_of_stock', 'unconfirmed')),
  updated_at timestamptz,
  updated_by uuid references users on delete set null,
  unique (place_id, type),
  check ((status = 'unconfirmed') = (updated_at is null))
);
create index on place_services (updated_by) where updated_by is not null;
create index on place_services (updated_at) where updated_at is not null;

create table place_photos (
  id uuid primary key default gen_random_uuid(),
  place_id uuid not null references places on delete cascade,
  position integer not null,
  small_path text not null,
  large_path text not null
);
create index on place_photos (place_id);

create table manager_links (
  user_id uuid not null references users on delete cascade,
  place_id uuid not null references places on delete cascade,
  created_at timestamptz not null,
  primary key (user_id, place_id)
);
create index on manager_links (place_id);
create index on manager_links (created_at, user_id, place_id);

create table place_claims (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  place_id uuid not null references places on delete cascade,
  note text not null,
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected')),
  reason text,
  created_at timestamptz not null
);
create unique index on place_claims (user_id, place_id) where status = 'pending';
create index on place_claims (status, created_at, id);
create index on place_claims (user_id, created_at);
create index on place_claims (place_id);

create table stock_alerts (
  user_id uuid not null references users on delete cascade,
  place_id uuid not null,
  type text not null,
  created_at timestamptz not null,
  primary key (user_id, place_id, type),
  foreign key (place_id, type) references place_services (place_id, type) on delete cascade
);
create index on stock_alerts (place_id, type);
`;
