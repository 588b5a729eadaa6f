import { rm } from 'node:fs/promises';
import type { PublicTopic } from '@carpool/contract/live';
import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { createApp, type App } from '../src/app';
import type { Mode } from '../src/db/migrate';
import type { Db } from '../src/db/database';
import { startSession } from '../src/features/accounts/sessions';
import { ensureUser } from '../src/features/accounts/users';
import { readConfig } from '../src/platform/config';
import { filesRoot } from '../src/platform/files';
import { createLog } from '../src/platform/log';
import { openPlatform, type OpenPlatform } from '../src/platform/platform';
import { apiAt, newPhone, type Api, type TestUser } from './clients';
import type { Engine, Sandbox } from './databases';
import { openLive, type LiveSocket } from './live-socket';
import { reuseDatabase, type ReusedDatabase } from './reused-database';

export const engine = process.env.TEST_ENGINE as Engine;

/** A Friday, 09:00 in Cotonou and 08:00 in Lomé. */
export const START_MS = Date.parse('2027-01-08T08:00:00Z');

export interface TestServerOptions {
  mode?: Mode;
  /** Settings. A function is called at each start, so that it can name a mock's address. */
  env?: Record<string, string> | (() => Record<string, string>);
  /** Keeps one server and its data for the whole file, for set-up that is slow. */
  shared?: boolean;
  webDir?: string;
}

/** The assembled server on a real port and database, with a clock that only the test moves. */
export class TestServer {
  sandbox!: Sandbox;
  platform!: OpenPlatform;
  app!: App;
  url = '';
  /** Log lines, as written. */
  logs: string[] = [];
  #nowMs = START_MS;

  readonly clock = {
    now: (): number => this.#nowMs,
    set: (at: string | number): void => void (this.#nowMs = new Date(at).getTime()),
    advance: (ms: number): void => void (this.#nowMs += ms),
  };

  constructor(private readonly options: TestServerOptions) {}

  get db(): Db {
    return this.platform.store.db;
  }

  /** A guest's client. */
  get api(): Api {
    return apiAt(this.url);
  }

  /** A new signed-in user, or a new session of the one with that number. */
  async user({ phone = newPhone(), name = 'Compte test', admin = false } = {}): Promise<TestUser> {
    const { id } = await ensureUser(this.db, phone, this.#nowMs);
    const changes = { displayName: name, isAdmin: admin };
    await this.db.updateTable('users').set(changes).where('id', '=', id).execute();
    const token = await startSession(this.db, id, this.#nowMs);
    return { id, phone, token, api: apiAt(this.url, token) };
  }

  admin(): Promise<TestUser> {
    return this.user({ admin: true, name: 'Admin test' });
  }

  live(options?: { token?: string; topics?: PublicTopic[] }): Promise<LiveSocket> {
    return openLive(this.url, options);
  }

  /** Runs all timed work once. It never runs by itself in a test. */
  async runJobs(): Promise<void> {
    for (const job of this.app.features.flatMap((feature) => feature.jobs ?? [])) await job.run();
  }

  /** Restarts on the same port, database and files. */
  async restart(): Promise<void> {
    await this.stop();
    await this.start(Number(new URL(this.url).port));
  }

  async start(port = 0): Promise<void> {
    const { env, webDir, mode = 'demo' } = this.options;
    this.platform = await openPlatform({
      config: readConfig({ ...this.sandbox.env, ...(typeof env === 'function' ? env() : env) }),
      dataDir: this.sandbox.dataDir,
      log: createLog('debug', { write: (line) => this.#log(line) }),
      clock: this.clock,
      mode,
    });
    this.app = await createApp(this.platform, webDir);
    this.url = await this.app.http.listen({ port, host: '127.0.0.1' });
  }

  async stop(): Promise<void> {
    this.app.http.server.closeAllConnections();
    await this.app.close();
    await this.platform.close();
  }

  #log(line: string): void {
    this.logs.push(line);
    if (line.includes('"msg":"request failed"')) console.error(line);
  }
}

/** Gives each test of the file a freshly started server on an empty database. */
export function useTestServer(options: TestServerOptions = {}): TestServer {
  const server = new TestServer(options);
  let database: ReusedDatabase;
  beforeAll(async () => {
    database = await reuseDatabase();
    server.sandbox = database.sandbox;
  });
  afterAll(() => database.release());

  (options.shared ? beforeAll : beforeEach)(async () => {
    await database.empty();
    await rm(filesRoot(server.sandbox.dataDir), { recursive: true, force: true });
    server.clock.set(START_MS);
    server.logs = [];
    await server.start();
  });
  (options.shared ? afterAll : afterEach)(() => server.stop());
  return server;
}
