import { createWriteStream } from 'node:fs';
import { link, mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { toIso } from '@carpool/rules/time';
import { sql } from 'kysely';
import { create } from 'tar';
import type { Db } from '../../db/database';
import { filesRoot, openFiles, pathsUnder, syncPath } from '../../platform/files';
import { currentEdition, removeEditionsBut } from '../../platform/map-edition';
import type { Platform } from '../../platform/platform';
import { withScratch } from '../../platform/scratch';
import { VERSION } from '../../platform/version';
import { MANIFEST_FILE, ROWS_PER_BATCH, tableFile, type Manifest } from './manifest';
import { listSequences, listTables } from './schema';

/** JSON allows Unicode's line separators inside a string, and Node 24 breaks lines at them. */
const toLine = (json: string): string =>
  `${json.replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029')}\n`;

async function dumpTable(db: Db, table: string, path: string): Promise<number> {
  let count = 0;
  async function* batches(): AsyncGenerator<string> {
    for (;;) {
      const { rows } = await sql<{
        row: string;
      }>`fetch ${sql.lit(ROWS_PER_BATCH)} from dump`.execute(db);
      if (rows.length === 0) return;
      count += rows.length;
      yield rows.map(({ row }) => toLine(row)).join('');
    }
  }
  await sql`declare dump no scroll cursor for
    select to_jsonb(dumped)::text as row from ${sql.id(table)} dumped`.execute(db);
  await pipeline(batches(), createWriteStream(path));
  await sql`close dump`.execute(db);
  return count;
}

/** Hard links hold on to files that the running server deletes, and take no space. */
async function linkFiles(from: string, to: string): Promise<void> {
  await mkdir(to, { recursive: true });
  for (const path of await pathsUnder(from)) {
    const target = join(to, path);
    await mkdir(dirname(target), { recursive: true });
    await link(join(from, path), target).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT' && error.code !== 'EEXIST') throw error;
    });
  }
}

type Source = Pick<Platform, 'store' | 'files' | 'dataDir' | 'clock'>;

/** Lays out in a folder all that the archive will hold. */
async function snapshot({ store, files, clock }: Source, staging: string): Promise<Manifest> {
  await mkdir(join(staging, 'tables'));
  // Files are linked before and after the snapshot is taken, so that it has both those deleted
  // and those written in between.
  await linkFiles(files.root, filesRoot(staging));
  return store.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (db) => {
      const applied = await db.selectFrom('migrations').select('name').orderBy('name').execute();
      await linkFiles(files.root, filesRoot(staging));
      await removeEditionsBut(openFiles(staging), [await currentEdition(db, files)]);
      const rowCounts: Record<string, number> = {};
      for (const { name } of await listTables(db)) {
        rowCounts[name] = await dumpTable(db, name, join(staging, tableFile(name)));
      }
      return {
        format: 1,
        version: VERSION,
        createdAt: toIso(clock.now()),
        migrations: applied.map(({ name }) => name),
        rowCounts,
        sequences: await listSequences(db),
      };
    });
}

/** An earlier archive of that name is replaced only once this one is whole and on disk. */
async function pack(staging: string, target: string): Promise<void> {
  const draft = `${target}.partial`;
  const options = { cwd: staging, gzip: true, portable: true, strict: true };
  try {
    await pipeline(
      create(options, [MANIFEST_FILE, 'tables', 'files']),
      createWriteStream(draft, { mode: 0o600, flush: true }),
    );
    await rename(draft, target);
    await syncPath(dirname(target));
  } finally {
    await rm(draft, { force: true });
  }
}

/** Writes one consistent snapshot of the database, with its files, while the server may run. */
export const backUp = (source: Source, target: string): Promise<Manifest> =>
  withScratch(source.dataDir, 'backup', async (staging) => {
    const manifest = await snapshot(source, staging);
    await writeFile(join(staging, MANIFEST_FILE), JSON.stringify(manifest, null, 2));
    await pack(staging, target);
    return manifest;
  });
