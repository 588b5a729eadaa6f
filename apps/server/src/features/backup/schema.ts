import { sql } from 'kysely';
import type { Db } from '../../db/database';

export interface Table {
  name: string;
  /** Those that can be written: generated columns are left out. */
  columns: string[];
}

/** The product's tables, read from the database itself so that no new table is ever forgotten. */
export async function listTables(db: Db): Promise<Table[]> {
  const { rows } = await sql<Table>`
    select relname::text as name, array_agg(attname::text order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = current_schema()::regnamespace and relkind = 'r' and relname <> 'migrations'
      and attnum > 0 and not attisdropped and attgenerated = ''
      and not exists (select from pg_depend where objid = pg_class.oid and deptype = 'e')
    group by relname order by relname`.execute(db);
  return rows;
}

export interface Sequence {
  name: string;
  value: number;
}

export async function listSequences(db: Db): Promise<Sequence[]> {
  const { rows } = await sql<Sequence>`
    select sequencename::text as name, last_value as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`.execute(db);
  return rows;
}

/** Removes the product's tables, sequences and functions, and leaves extensions alone. */
export async function dropSchemaContents(db: Db): Promise<void> {
  const { rows } = await sql<{ statement: string }>`
    select statement from (
      select oid, format('drop %s if exists %s cascade',
        case relkind when 'S' then 'sequence' else 'table' end, oid::regclass) as statement
      from pg_class where relnamespace = current_schema()::regnamespace and relkind in ('r', 'S')
      union all
      select oid, format('drop function if exists %s cascade', oid::regprocedure)
      from pg_proc where pronamespace = current_schema()::regnamespace
    ) own
    where not exists (select from pg_depend where objid = own.oid and deptype = 'e')`.execute(db);
  for (const { statement } of rows) await sql.raw(statement).execute(db);
}

/**
 * Runs a load with triggers and foreign keys lifted, so that tables load in any order and rows
 * arrive unchanged. The keys are all checked as they are put back.
 */
export async function withoutCrossChecks(db: Db, load: () => Promise<void>): Promise<void> {
  const { rows } = await sql<{ lift: string; restore: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as lift,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname,
        pg_get_constraintdef(oid)) as restore
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace
    union all
    select format('alter table %I disable trigger user', tablename),
      format('alter table %I enable trigger user', tablename)
    from pg_tables where schemaname = current_schema() and tableowner = current_user`.execute(db);
  for (const { lift } of rows) await sql.raw(lift).execute(db);
  await load();
  for (const { restore } of rows) await sql.raw(restore).execute(db);
}
