import { sql } from 'kysely';
import { OperatorError } from '../platform/operator-error';
import { lock, type Db } from './database';
import { migrations } from './migrations';

export type Mode = 'demo' | 'production';

const COMMANDS: Record<Mode, string> = { demo: 'carpool demo', production: 'carpool serve' };

/** Applies, in order, those of the named migrations that the database lacks. */
export async function applyMigrations(db: Db, names = Object.keys(migrations)): Promise<void> {
  const wrongEncoding =
    await sql`select where current_setting('server_encoding') <> 'UTF8'`.execute(db);
  if (wrongEncoding.rows.length > 0) {
    throw new OperatorError('The database at DATABASE_URL must be created with the UTF8 encoding.');
  }
  await sql`create table if not exists migrations (name text primary key)`.execute(db);
  const applied = (await db.selectFrom('migrations').select('name').execute()).map((m) => m.name);
  const unknown = [...applied, ...names].find((name) => !(name in migrations));
  if (unknown) {
    throw new OperatorError(`This data comes from a newer release (${unknown}). Upgrade carpool.`);
  }
  for (const [name, script] of Object.entries(migrations)) {
    if (applied.includes(name) || !names.includes(name)) continue;
    await sql.raw(script).execute(db);
    await db.insertInto('migrations').values({ name }).execute();
  }
}

/**
 * Brings the schema up to date and returns the database's mark, setting it on a new one. It is one
 * transaction, so a refusal, by `onNew` too, leaves the database exactly as it found it.
 */
export function migrate(
  db: Db,
  wanted: Mode | undefined,
  onNew: (mode: Mode) => Promise<void>,
): Promise<Mode> {
  return db.transaction().execute(async (trx) => {
    await lock(trx, 'schema');
    await applyMigrations(trx);
    const marked = await trx
      .insertInto('installation')
      .values({ mode: wanted ?? 'production' })
      .onConflict((conflict) => conflict.doNothing())
      .returning('mode')
      .executeTakeFirst();
    if (marked) await onNew(marked.mode);
    const { mode } = await trx.selectFrom('installation').select('mode').executeTakeFirstOrThrow();
    if (wanted && mode !== wanted) {
      throw new OperatorError(
        `This is a ${mode} database, which only "${COMMANDS[mode]}" opens. ` +
          'Choose another with --data-dir or DATABASE_URL.',
      );
    }
    return mode;
  });
}
