import { openDatabase, type OpenOptions } from '../db/database';
import { migrate, type Mode } from '../db/migrate';
import { Bus } from './bus';
import { systemClock, type Clock } from './clock';
import type { Config } from './config';
import { filesRoot, openFiles, pathsUnder, type Files } from './files';
import type { Log } from './log';
import { OperatorError } from './operator-error';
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
  /** Called before a new database is taken into use. It refuses by throwing. */
  onNewDatabase?(): void;
}

export type OpenPlatform = Platform & { close(): Promise<void> };

/** Timed work would erase another database's documents and photos, since no row names them. */
async function refuseOthersFiles(dataDir: string): Promise<void> {
  if ((await pathsUnder(filesRoot(dataDir))).length === 0) return;
  throw new OperatorError(
    `The database is empty, but ${dataDir} holds the files of another. Check DATABASE_URL, ` +
      'restore a backup, or choose another --data-dir.',
  );
}

export async function openPlatform(options: PlatformOptions): Promise<OpenPlatform> {
  const { config, dataDir, log, clock = systemClock } = options;
  const database = await openDatabase(options);
  try {
    const mode = await migrate(database.db, options.mode, async (marked) => {
      options.onNewDatabase?.();
      if (marked === 'production') await refuseOthersFiles(dataDir);
    });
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
