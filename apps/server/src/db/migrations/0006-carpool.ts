export const carpool = /* sql */ `
-- Named by a hash of its content, so that all trips which go the same way share one.
create table trip_routes (
  id text primary key,
  kind text not null check (kind in ('road', 'straight')),
  points jsonb not null,
  polyline text not null,
  duration_min integer not null
);

create table trips (
  id uuid primary key default gen_random_uuid(),
  driver_id uuid references users on delete set null,
  vehicle_id uuid references vehicles on delete set null,
  -- Copied, so that a past trip outlives its vehicle.
  vehicle jsonb not null,
  plate text,
  route_id text not null references trip_routes,
  route_kind text not null,
  from_label text not null,
  from_lat double precision not null,
  from_lng double precision not null,
  from_country text not null,
  to_label text not null,
  to_lat double precision not null,
  to_lng double precision not null,
  to_country text not null,
  stops jsonb not null,
  distance_km double precision not null,
  duration_min integer not null,
  meeting_point text,
  depart_at timestamptz not null,
  seats_total integer not null check (seats_total between 1 and 7),
  seats_left integer not null,
  price_xof integer not null check (price_xof between 100 and 50000),
  status text not null check (status in ('open', 'full', 'cancelled', 'done')),
  due_at timestamptz,
  sample boolean not null default false,
  created_at timestamptz not null,
  constraint seats_in_range check (seats_left between 0 and seats_total),
  constraint full_means_no_seat
    check (status not in ('open', 'full') or (status = 'full') = (seats_left = 0)),
  constraint running_trips_are_timed check ((status in ('open', 'full')) = (due_at is not null))
);
create index on trips (driver_id, depart_at, id);
create index on trips (vehicle_id);
create index on trips (route_id);
create index on trips (due_at) where due_at is not null;
create index on trips (id) where status = 'open';

create table bookings (
  id uuid primary key default gen_random_uuid(),
  -- Orders those made in the same instant.
  position bigserial not null,
  trip_id uuid not null references trips on delete cascade,
  passenger_id uuid references users on delete set null,
  seats integer not null check (seats between 1 and 7),
  status text not null
    check (status in ('pending', 'accepted', 'declined', 'cancelled', 'completed')),
  reason text,
  pickup jsonb,
  dropoff jsonb,
  created_at timestamptz not null
);
create index on bookings (trip_id, position);
create index on bookings (passenger_id);
create unique index one_active_booking on bookings (passenger_id, trip_id)
  where status in ('pending', 'accepted');

create function check_seats() returns trigger language plpgsql as $$
declare
  trip uuid := to_jsonb(coalesce(new, old)) ->> tg_argv[0];
begin
  if exists (
    select from trips
    where id = trip and seats_total - seats_left <> (
      select coalesce(sum(seats), 0) from bookings
      where trip_id = trip and status in ('accepted', 'completed')
    )
  ) then
    raise check_violation using message = 'seats left must be the total less those accepted';
  end if;
  return null;
end $$;
create constraint trigger seats_add_up after update of seats_total, seats_left on trips
  initially deferred for each row execute function check_seats('id');
create constraint trigger seats_add_up after insert or update of seats, status or delete on bookings
  initially deferred for each row execute function check_seats('trip_id');

create table ratings (
  id uuid primary key default gen_random_uuid(),
  booking_id uuid not null unique references bookings on delete cascade,
  driver_id uuid references users on delete set null,
  stars integer not null check (stars between 1 and 5),
  comment text,
  created_at timestamptz not null
);
create index on ratings (driver_id, created_at, id);

create table trip_alerts (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  wish jsonb not null,
  from_cell integer not null,
  to_cell integer not null,
  start_at timestamptz not null,
  end_at timestamptz not null,
  told_trip_ids uuid[] not null default '{}'
);
create index on trip_alerts (user_id);
create index on trip_alerts (from_cell, end_at);

create table reports (
  id uuid primary key default gen_random_uuid(),
  trip_id uuid not null references trips,
  reporter_id uuid references users on delete set null,
  reported_id uuid references users on delete set null,
  reported_role text not null check (reported_role in ('driver', 'passenger')),
  reason text not null,
  details text,
  status text not null default 'open' check (status in ('open', 'resolved')),
  note text,
  created_at timestamptz not null,
  resolved_at timestamptz
);
create index on reports (status, created_at, id);
create index on reports (reporter_id, created_at);
create index on reports (reported_id);
create index on reports (trip_id);

create table idempotency_keys (
  user_id uuid not null references users on delete cascade,
  key text not null,
  fingerprint text not null,
  result_ids uuid[] not null,
  created_at timestamptz not null,
  primary key (user_id, key)
);
create index on idempotency_keys (created_at);
`;
