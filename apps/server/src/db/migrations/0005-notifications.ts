export const notifications = /* sql */ `
create table notifications (
  id uuid primary key default gen_random_uuid(),
  -- Orders those made in the same instant.
  position bigserial not null,
  user_id uuid not null references users on delete cascade,
  notice jsonb not null,
  created_at timestamptz not null,
  read_at timestamptz
);
create index on notifications (user_id, position);
create index on notifications (user_id) where read_at is null;
create index on notifications (created_at);

-- A device belongs to a session, so signing out ends its pushes, even those already queued.
create table push_devices (
  token text primary key,
  session_id uuid not null unique references sessions on delete cascade,
  language text not null
);

create table push_outbox (
  id uuid primary key default gen_random_uuid(),
  notification_id uuid not null references notifications on delete cascade,
  token text not null references push_devices on delete cascade,
  attempts integer not null default 0,
  ticket_id text,
  due_at timestamptz not null,
  expires_at timestamptz not null
);
create index on push_outbox (due_at) where ticket_id is null;
create index on push_outbox (due_at) where ticket_id is not null;
create index on push_outbox (notification_id);
create index on push_outbox (token);
`;
