import { mkdir } from 'node:fs/promises';
import { CamelCasePlugin, Kysely, PostgresDialect, sql, type RawBuilder } from 'kysely';
import pg from 'pg';
import type { Config } from '../platform/config';
import type { Log } from '../platform/log';
import { OperatorError } from '../platform/operator-error';
import { openEmbedded } from './embedded/open';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

export interface OpenOptions {
  config: Config;
  dataDir: string;
  log: Log;
  /** Refuse to share an embedded database that another process is running. */
  exclusive?: boolean;
}

export interface Database {
  db: Db;
  connection: pg.ClientConfig;
  close(): Promise<void>;
}

const { TIMESTAMPTZ, DATE, INT8, NUMERIC } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;

/** Rows come back as the API writes them: times as ISO strings, counts as numbers. */
const types = new pg.TypeOverrides();
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(DATE, (text) => text);
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);

/** A value for a jsonb column. Left to itself, `pg` would send an array as a SQL array. */
export const jsonb = <Value>(value: Value): RawBuilder<Value> =>
  sql<Value>`${JSON.stringify(value)}::jsonb`;

/** Holds a named lock until the transaction ends. */
export async function lock(db: Db, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}

/** Opens PostgreSQL or the embedded engine. Both are reached through `pg`, so both behave alike. */
export async function openDatabase(options: OpenOptions): Promise<Database> {
  const { config, dataDir, log } = options;
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const embedded = config.DATABASE_URL ? undefined : await openEmbedded(options);
  const connection: pg.ClientConfig = {
    ...(embedded?.connection ?? { connectionString: config.DATABASE_URL }),
    application_name: 'carpool',
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    types,
  };
  const pool = new pg.Pool({ ...connection, max: config.DATABASE_POOL_SIZE });
  // Without listeners, a connection that the database drops would end the process.
  pool.on('error', (err) => log.warn({ err }, 'idle database connection lost'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  const close = async (): Promise<void> => {
    await pool.end();
    await embedded?.close();
  };

  await pool.query('select 1').catch(async (error: Error & { code?: string }) => {
    await close();
    const name = embedded ? 'the embedded database' : 'the database at DATABASE_URL';
    throw new OperatorError(`Cannot reach ${name}: ${error.message || error.code}`);
  });
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, connection, close };
}
