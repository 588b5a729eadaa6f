export const drivers = /* sql */ `
create table documents (id uuid primary key, owner_id uuid not null references users on delete cascade, kind text not null, status text not null);
`;
