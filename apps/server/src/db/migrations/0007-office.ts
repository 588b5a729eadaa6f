export const office = /* sql */ `
-- A name's words as nameWords() in the rules gives them, and also with apostrophes and hyphens
-- closed up, so that both "dali" and "ndali" find N'Dali. The cost keeps searches on the index.
create function name_words(name text) returns tsvector
language sql immutable strict parallel safe cost 1000
return (
  select array_to_tsvector(array_remove(regexp_split_to_array(
    plain || ' ' || regexp_replace(plain, '[''’-]', '', 'g'),
    '[^a-z0-9\\u00df-\\u02af\\u0370-\\u1fff\\u3040-\\ud7ff]+'
  ), ''))
  from regexp_replace(normalize(name, nfd), '[\\u0300-\\u036f]', '', 'g') as bare,
    lower(translate(bare, 'ƆɔƐɛƎǝƉɖŊŋƑƒƲʋƔɣŒÆ', 'ooeeeeddnnffvvggœæ')) as lowered,
    replace(replace(lowered, 'œ', 'oe'), 'æ', 'ae') as plain
);

create index on users using gin (name_words(display_name)) with (fastupdate = off);
create index on users (phone text_pattern_ops);
create index on users (reverse(phone) text_pattern_ops);
create index on users (created_at, id);
create index on users (created_at, id) where suspended_at is not null;
create index on users (created_at, id) where is_admin;

create index on audit_entries (action, created_at, id);
create index on audit_entries (subject_id, created_at, id);
`;
