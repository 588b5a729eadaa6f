import { openDatabase, type OpenOptions } from '../db/database';
import { migrate, type Mode } from '../db/migrate';
import { Bus } from './bus';
import { systemClock, type Clock } from './clock';
import type { Config } from './config';
import { openFiles, type Files } from './files';
import type { Log } from './log';
import { openKeyedHash, type KeyedHash } from './secret';
import { createStore, type Store } from './store';

/** Everything that touches the outside. A feature picks what it uses. */
export interface Platform {
  mode: Mode;
  config: Config;
  dataDir: string;
  store: Store;
  bus: Bus;
  files: Files;
  keyedHash: KeyedHash;
  clock: Clock;
  log: Log;
}

export interface PlatformOptions extends OpenOptions {
  /** A server names its mode. Other commands take the database as it is marked. */
  mode?: Mode;
  clock?: Clock;
}

export type OpenPlatform = Platform & { close(): Promise<void> };

export async function openPlatform(options: PlatformOptions): Promise<OpenPlatform> {
  const { config, dataDir, log, clock = systemClock } = options;
  const database = await openDatabase(options);
  try {
    const mode = await migrate(database.db, options.mode);
    const bus = new Bus(database.connection, log);
    return {
      mode,
      config,
      dataDir,
      bus,
      clock,
      log,
      store: createStore(database.db, bus, clock),
      files: openFiles(dataDir),
      keyedHash: await openKeyedHash(dataDir),
      async close() {
        await bus.close();
        await database.close();
      },
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
