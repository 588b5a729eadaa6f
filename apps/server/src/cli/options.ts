import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { InvalidArgumentError, Option } from 'commander';
import type { z } from 'zod';
import type { Mode } from '../db/migrate';
import { readConfig } from '../platform/config';
import { createLog } from '../platform/log';
import { OperatorError } from '../platform/operator-error';
import { openPlatform, type Platform, type PlatformOptions } from '../platform/platform';

const DEFAULT_DATA_DIRS: Record<Mode, string> = {
  demo: 'carpool-demo-data',
  production: 'carpool-data',
};

export const dataDirOption = (mode: Mode = 'production'): Option =>
  new Option('--data-dir <folder>', 'where the database and files are kept').default(
    DEFAULT_DATA_DIRS[mode],
  );

/** Makes an argument parser from a schema. */
export const parsedBy =
  <Value>(schema: z.ZodType<Value>) =>
  (typed: string): Value => {
    const result = schema.safeParse(typed);
    if (result.success) return result.data;
    throw new InvalidArgumentError(`${result.error.issues[0]?.message}.`);
  };

export function platformOptions({ dataDir }: { dataDir: string }): PlatformOptions {
  const config = readConfig(process.env);
  return { config, dataDir: resolve(dataDir), log: createLog(config.LOG_LEVEL) };
}

const whereIs = ({ config, dataDir }: PlatformOptions): string =>
  config.DATABASE_URL ? 'at DATABASE_URL' : `in ${dataDir}`;

type Task = (platform: Platform) => Promise<void>;

async function run(options: PlatformOptions, task: Task): Promise<void> {
  const platform = await openPlatform(options);
  try {
    await task(platform);
  } finally {
    await platform.close();
  }
}

/** Runs a command against the database, beside the server if one is running. */
export async function withPlatform(given: { dataDir: string }, task: Task): Promise<void> {
  const options = platformOptions(given);
  let isNew = false;
  await run({ ...options, onNewDatabase: () => (isNew = true) }, (platform) => {
    // Otherwise a mistyped folder would look like success.
    if (isNew) console.error(`Created a production database ${whereIs(options)}.`);
    return task(platform);
  });
}

/** The same without creating a database, which would be backed up empty night after night. */
export function withExistingPlatform(given: { dataDir: string }, task: Task): Promise<void> {
  const options = platformOptions(given);
  if (!existsSync(options.dataDir)) {
    throw new OperatorError(`There is no data folder at ${options.dataDir}. See --data-dir.`);
  }
  const onNewDatabase = (): never => {
    throw new OperatorError(
      `There is no carpool data ${whereIs(options)}. Check --data-dir and DATABASE_URL.`,
    );
  };
  return run({ ...options, onNewDatabase }, task);
}
