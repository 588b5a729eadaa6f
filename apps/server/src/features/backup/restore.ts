import { createReadStream } from 'node:fs';
import { access, mkdir, readFile, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { sql } from 'kysely';
import { extract } from 'tar';
import { lock, openDatabase, type Db, type OpenOptions } from '../../db/database';
import { applyMigrations } from '../../db/migrate';
import { Bus, LISTENER_NAME } from '../../platform/bus';
import { renewEpochs } from '../../platform/catalogue';
import { systemClock } from '../../platform/clock';
import { filesRoot, openFiles, pathsUnder, syncTree } from '../../platform/files';
import { editionsRoot } from '../../platform/map-edition';
import { OperatorError } from '../../platform/operator-error';
import { withScratch } from '../../platform/scratch';
import { createStore } from '../../platform/store';
import {
  manifest as manifestSchema,
  MANIFEST_FILE,
  ROWS_PER_BATCH,
  tableFile,
  type Manifest,
} from './manifest';
import { dropSchemaContents, listTables, withoutCrossChecks, type Table } from './schema';

/** These have a row even in a database that nobody has used. */
const BOOKKEEPING = ['installation', 'catalogue'];

async function unpack(archive: string, staging: string): Promise<Manifest> {
  try {
    // The asynchronous form goes on writing after it has failed.
    extract({
      sync: true,
      file: archive,
      cwd: staging,
      strict: true,
      preserveOwner: false,
      filter: (_path, entry) => 'type' in entry && ['File', 'Directory'].includes(entry.type),
    });
    return manifestSchema.parse(JSON.parse(await readFile(join(staging, MANIFEST_FILE), 'utf8')));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOSPC') throw error;
    throw new OperatorError(`${archive} is not a complete backup that this release can read.`);
  }
}

async function refuseIfInUse(db: Db, overwrite: boolean | undefined): Promise<void> {
  const servers = await sql`select from pg_stat_activity
    where datname = current_database() and application_name = ${LISTENER_NAME}`.execute(db);
  if (servers.rows.length > 0) throw new OperatorError('Stop the server before restoring.');
  if (overwrite) return;
  for (const { name } of await listTables(db)) {
    const { rows } = await sql`select from ${sql.id(name)} limit 1`.execute(db);
    if (rows.length > 0 && !BOOKKEEPING.includes(name)) {
      throw new OperatorError(
        'This database already holds data. Add --overwrite to replace all of it.',
      );
    }
  }
}

/** The files may be another database's, as when DATABASE_URL was forgotten. Maps can be imported again. */
async function refuseToLoseFiles(dataDir: string, staging: string): Promise<void> {
  const files = openFiles(dataDir);
  const saved = new Set(await pathsUnder(filesRoot(staging)));
  const lost = (await pathsUnder(files.root)).filter(
    (path) => !saved.has(path) && !join(files.root, path).startsWith(editionsRoot(files)),
  );
  if (lost.length === 0) return;
  throw new OperatorError(
    `${dataDir} holds files that the backup lacks. Check DATABASE_URL, or add --overwrite to erase them.`,
  );
}

async function loadTable(db: Db, { name, columns }: Table, path: string): Promise<number> {
  const names = sql.join(columns.map((column) => sql.id(column)));
  const insert = (rows: string[]): Promise<unknown> =>
    sql`insert into ${sql.id(name)} (${names}) overriding system value select ${names}
      from jsonb_populate_recordset(null::${sql.id(name)}, ${`[${rows.join(',')}]`}::jsonb)`.execute(
      db,
    );
  await sql`delete from ${sql.id(name)}`.execute(db);
  const batch: string[] = [];
  let count = 0;
  for await (const line of createInterface({ input: createReadStream(path) })) {
    count++;
    if (batch.push(line) === ROWS_PER_BATCH) await insert(batch.splice(0));
  }
  await insert(batch);
  return count;
}

async function loadDatabase(db: Db, manifest: Manifest, staging: string): Promise<void> {
  await dropSchemaContents(db);
  await applyMigrations(db, manifest.migrations);
  await withoutCrossChecks(db, async () => {
    for (const table of await listTables(db)) {
      const count = await loadTable(db, table, join(staging, tableFile(table.name)));
      if (count !== manifest.rowCounts[table.name]) {
        throw new OperatorError(`The backup is damaged: rows of ${table.name} are missing.`);
      }
    }
  });
  for (const { name, value } of manifest.sequences) {
    await sql`select setval(${name}, ${value})`.execute(db);
  }
  await applyMigrations(db);
  await sql`analyze`.execute(db);
}

async function moveFiles(from: string, to: string): Promise<Set<string>> {
  const paths = await pathsUnder(from);
  await mkdir(to, { recursive: true });
  for (const path of paths) {
    await mkdir(dirname(join(to, path)), { recursive: true });
    await rename(join(from, path), join(to, path));
  }
  await syncTree(to);
  return new Set(paths);
}

/**
 * Replaces the database and files with a backup's. The database changes in one transaction, with
 * the new files added before it commits and the old removed after, so a failure loses nothing.
 */
export async function restore(
  options: OpenOptions,
  archive: string,
  { overwrite }: { overwrite?: boolean },
): Promise<Manifest> {
  await access(archive);
  const root = filesRoot(options.dataDir);
  const database = await openDatabase({ ...options, exclusive: true });
  const { db, connection } = database;
  return withScratch(options.dataDir, 'restore', async (staging) => {
    await refuseIfInUse(db, overwrite);
    const manifest = await unpack(archive, staging);
    if (!overwrite) await refuseToLoseFiles(options.dataDir, staging);
    const store = createStore(db, new Bus(connection, options.log), systemClock);
    const restored = await store.transact(async (tx) => {
      await lock(tx.db, 'schema');
      await loadDatabase(tx.db, manifest, staging);
      await renewEpochs(tx);
      return moveFiles(filesRoot(staging), root);
    });
    for (const path of await pathsUnder(root)) if (!restored.has(path)) await rm(join(root, path));
    return manifest;
  }).finally(() => database.close());
}
