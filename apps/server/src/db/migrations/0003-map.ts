export const map = /* sql */ `
create table localities (
  id text primary key,
  name text not null,
  city text not null,
  country_code text not null check (country_code in ('BJ', 'TG')),
  kind text not null,
  lat double precision not null,
  lng double precision not null,
  revision integer not null
);
create index on localities (revision, id);

create table speed_zones (
  id uuid primary key,
  name text not null,
  limit_kmh integer not null check (limit_kmh > 0),
  source text not null check (source in ('admin', 'posted', 'estimated')),
  country text not null check (country in ('BJ', 'TG')),
  path jsonb not null,
  bounds box not null,
  dismissed boolean not null default false,
  revision integer not null
);
create index on speed_zones (revision, id) where not dismissed;
create index on speed_zones (source, id) where not dismissed;
create index on speed_zones using gist (bounds) where not dismissed;

create table map_edition (id text primary key);
`;
