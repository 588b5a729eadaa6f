import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, inject, onTestFinished, test } from 'vitest';
import { apiAt, signInAt } from '../../test/clients';
import { createSandbox, hasPostgres } from '../../test/databases';
import { uploadDocument } from '../../test/drivers';
import { runCarpool, startCarpool } from '../../test/process';
import { hasRealData, realData } from '../../test/real-data';
import { openDatabase } from '../db/database';
import { readConfig } from '../platform/config';
import { filesRoot, openFiles, pathsUnder } from '../platform/files';
import { createLog } from '../platform/log';

/** Every row as PostgreSQL prints it, and every file. The sync epoch is meant to change. */
async function contentsOf({ dataDir, env }) {
  const { db, close } = await openDatabase({
    config: readConfig(env),
    dataDir,
    log: createLog('silent'),
  });
  const contents = {};
  const tables =
    await sql`select tablename as name from pg_tables where schemaname = 'public'`.execute(db);
  for (const { name } of tables.rows) {
    const row = name === 'catalogue' ? sql`(collection, revision)` : sql`whole`;
    const { rows } = await sql`select ${row}::text as text from ${sql.id(name)} whole`.execute(db);
    contents[name] = rows.map(({ text }) => text).sort();
  }
  await close();
  for (const path of await pathsUnder(filesRoot(dataDir))) {
    contents[path] = (await readFile(join(filesRoot(dataDir), path))).toString('base64');
  }
  return contents;
}

let source, archive, original, user, licence, cursor;
const succeeded = { code: 0, output: expect.stringContaining('rows and all files') };
const refused = (text) => ({ code: 1, output: expect.stringContaining(text) });

async function sandboxFor(from) {
  const sandbox = await createSandbox(from);
  onTestFinished(() => sandbox.remove());
  return sandbox;
}

beforeAll(async () => {
  source = await createSandbox(inject('template'));
  archive = join(source.dataDir, 'backup.tgz');
  const osm = hasRealData ? ['--osm', realData('osm/benin-togo.osm.pbf')] : [];
  const server = await startCarpool(source, ['demo', ...osm]);
  user = await signInAt(server.url, { name: 'Ɖɔ́ "ɛ" \\ 🚗' });
  licence = await uploadDocument(user);
  await user.api.sendContactMessage({
    body: { subject: 'null', body: 'Deux\r\nlignes\u2028\t\\N' },
  });
  ({ cursor } = await user.api.syncPlaces());
  expect(await runCarpool(source, ['backup', archive])).toEqual(succeeded);
  await server.stop();
  original = await contentsOf(source);
});
afterAll(() => source.remove());

test.skipIf(!hasPostgres)(
  'from a running embedded server to PostgreSQL and back, every row and file is equal',
  async () => {
    expect(original.places.length).toBeGreaterThan(0);
    const postgres = await sandboxFor('postgres');
    expect(await runCarpool(postgres, ['restore', archive])).toEqual(succeeded);
    expect(await contentsOf(postgres)).toEqual(original);

    const second = join(postgres.dataDir, 'backup.tgz');
    const back = await sandboxFor(inject('template'));
    expect(await runCarpool(postgres, ['backup', second])).toEqual(succeeded);
    expect(await runCarpool(back, ['restore', second])).toEqual(succeeded);
    expect(await contentsOf(back)).toEqual(original);

    const server = await startCarpool(postgres, ['demo', '--empty']);
    onTestFinished(() => server.stop());
    const api = apiAt(server.url, user.token);
    expect((await api.documentFile({ params: licence })).size).toBeGreaterThan(0);
    expect((await api.syncPlaces({ query: { cursor } })).reset).toBe(true);
    expect((await runCarpool(postgres, ['restore', '--overwrite', archive])).output).toContain(
      'Stop the server',
    );
  },
  180_000,
);

test('existing data is replaced only when asked, and never by a damaged backup', async () => {
  const target = await sandboxFor(inject('template'));
  await runCarpool(target, ['admin', 'add', '+22890112345']);
  const before = await contentsOf(target);
  const cut = join(target.dataDir, 'cut.tgz');
  await writeFile(cut, (await readFile(archive)).subarray(0, -20));

  expect(await runCarpool(target, ['restore', archive])).toEqual(refused('--overwrite'));
  expect(await runCarpool(target, ['restore', '--overwrite', cut])).toEqual(
    refused('not a complete backup'),
  );
  expect(await contentsOf(target)).toEqual(before);

  // As a killed restore would leave it.
  await openFiles(join(target.dataDir, 'restore.tmp')).put(
    'documents',
    'jpg',
    Buffer.from('papers'),
  );
  expect(await runCarpool(target, ['restore', '--overwrite', archive])).toEqual(succeeded);
  expect(await contentsOf(target)).toEqual(original);
}, 180_000);

test.skipIf(!hasPostgres)(
  'a wrong database is neither backed up empty nor left to erase the files',
  async () => {
    const target = await sandboxFor('postgres');
    const files = openFiles(target.dataDir);
    const path = await files.put('documents', 'jpg', Buffer.from('papers'));
    const addAdmin = () => runCarpool(target, ['admin', 'add', '+22890112345']);
    expect(await runCarpool(target, ['backup', `${archive}.empty`])).toEqual(
      refused('no carpool data'),
    );
    expect(await addAdmin()).toEqual(refused('holds the files of another'));
    expect(await runCarpool(target, ['restore', archive])).toEqual(refused('the backup lacks'));
    await files.remove(path);
    expect((await addAdmin()).output).toContain('Created a production database');
  },
  180_000,
);
