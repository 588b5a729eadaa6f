import { randomBytes } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export type Engine = 'embedded' | 'postgres';

/** Whether a PostgreSQL server is at hand. Tests that need one are skipped otherwise. */
export const hasPostgres = Boolean(process.env.TEST_DATABASE_URL);

/** A database to start from: a data folder to copy, or the name of a PostgreSQL template. */
export interface Template {
  engine: Engine;
  source: string;
}

/** A data folder and the settings that go with it. */
export interface Sandbox {
  dataDir: string;
  env: Record<string, string>;
  /** What to pass to `createSandbox` to get a copy, once nothing has this one open. */
  template: Template;
  remove(): Promise<void>;
}

async function onPostgres(statement: string): Promise<void> {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new data folder with an empty database, or with a copy of a template. */
export async function createSandbox(from: Engine | Template, parent = tmpdir()): Promise<Sandbox> {
  const { engine, source } = typeof from === 'string' ? { engine: from, source: undefined } : from;
  const dataDir = await mkdtemp(join(parent, 'carpool-test-'));
  const removeFolder = (): Promise<void> => rm(dataDir, { recursive: true, force: true });
  if (engine === 'embedded') {
    if (source) await cp(source, dataDir, { recursive: true });
    return { dataDir, env: {}, template: { engine, source: dataDir }, remove: removeFolder };
  }

  const name = `carpool_test_${randomBytes(6).toString('hex')}`;
  await onPostgres(`create database ${name} template ${source ?? 'template0'}`);
  const url = new URL(process.env.TEST_DATABASE_URL ?? '');
  url.pathname = name;
  return {
    dataDir,
    env: { DATABASE_URL: url.href },
    template: { engine, source: name },
    async remove() {
      await onPostgres(`drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}
