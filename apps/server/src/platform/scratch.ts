import { mkdir, open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from './operator-error';

/**
 * Runs a command, one at a time, with an empty folder on the same disk as the data. What a killed
 * run left there, which may be copies of identity documents, goes at the next.
 */
export async function withScratch<Result>(
  dataDir: string,
  command: 'import' | 'backup' | 'restore',
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = join(dataDir, `${command}.tmp`);
  const clear = (): Promise<void> => rm(folder, { recursive: true, force: true });
  const lock = await open(join(dataDir, `${command}.lock`), 'a');
  try {
    if (!tryLock(lock.fd)) {
      throw new OperatorError(`Another ${command} is running. Wait for it to end.`);
    }
    await clear();
    await mkdir(folder);
    return await work(folder).finally(clear);
  } finally {
    await lock.close();
  }
}
