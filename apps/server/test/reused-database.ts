import { sql } from 'kysely';
import { inject } from 'vitest';
import { openDatabase, type Db } from '../src/db/database';
import { listTables } from '../src/features/backup/schema';
import { readConfig } from '../src/platform/config';
import { createLog } from '../src/platform/log';
import { createSandbox, type Sandbox } from './databases';

export interface ReusedDatabase {
  sandbox: Sandbox;
  /** Leaves only the rows that migrations insert, and no mark of a mode. */
  empty(): Promise<void>;
  release(): Promise<void>;
}

async function planEmptying(db: Db): Promise<() => Promise<void>> {
  await db.deleteFrom('installation').execute();
  const tables = (await listTables(db)).map(({ name }) => sql.id(name));
  const refills = [];
  for (const table of tables) {
    const { rows } = await sql<{ json: string }>`
      select jsonb_agg(seed)::text as json from ${table} seed having count(*) > 0`.execute(db);
    for (const { json } of rows) {
      refills.push(
        sql`insert into ${table} select * from jsonb_populate_recordset(null::${table}, ${json})`,
      );
    }
  }
  // One statement, so that foreign keys are checked only when every table is empty.
  const deletes = tables.map((table, i) => sql`${sql.id(`t${i}`)} as (delete from ${table})`);
  const statements = [sql`with ${sql.join(deletes)} select`, ...refills];
  return async () => {
    for (const statement of statements) await statement.execute(db);
  };
}

async function open(parent?: string): Promise<ReusedDatabase> {
  const sandbox = await createSandbox(inject('template'), parent);
  const options = {
    config: readConfig(sandbox.env),
    dataDir: sandbox.dataDir,
    log: createLog('silent'),
  };
  const database = await openDatabase(options);
  return {
    sandbox,
    empty: await planEmptying(database.db),
    release: () => database.close().then(() => sandbox.remove()),
  };
}

let embedded: Promise<ReusedDatabase> | undefined;

/**
 * A database for one test file. Starting the embedded engine takes seconds, so a worker keeps its
 * own running from file to file, and each server attaches to it as a command would.
 */
export async function reuseDatabase(): Promise<ReusedDatabase> {
  if (inject('template').engine === 'postgres') return open();
  return { ...(await (embedded ??= open(inject('scratch')))), release: () => Promise.resolve() };
}
