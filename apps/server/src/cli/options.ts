import { resolve } from 'node:path';
import { InvalidArgumentError, Option } from 'commander';
import type { z } from 'zod';
import type { Mode } from '../db/migrate';
import { readConfig } from '../platform/config';
import { createLog } from '../platform/log';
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

/** Runs a command against the database, beside the server if one is running. */
export async function withPlatform(
  options: { dataDir: string },
  command: (platform: Platform) => Promise<void>,
): Promise<void> {
  const platform = await openPlatform(platformOptions(options));
  try {
    await command(platform);
  } finally {
    await platform.close();
  }
}
