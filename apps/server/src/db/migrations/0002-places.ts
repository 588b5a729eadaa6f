export const places = /* sql */ `
create table manager_links (user_id uuid not null references users on delete cascade, place_id uuid not null, primary key (user_id, place_id));
`;
