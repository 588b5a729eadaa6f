import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { waitForLock } from 'fs-native-extensions';

/** A hash that cannot be computed from the database alone. */
export type KeyedHash = (...parts: string[]) => string;

const KEY_BYTES = 32;

/** The key lives in the data folder, so that all processes share it and no database dump holds it. */
export async function openKeyedHash(dataDir: string): Promise<KeyedHash> {
  const file = await open(join(dataDir, 'secret.key'), 'a+', 0o600);
  try {
    await waitForLock(file.fd);
    let key = await file.readFile();
    if (key.length < KEY_BYTES) {
      key = randomBytes(KEY_BYTES);
      await file.truncate();
      await file.write(key);
      await file.sync();
    }
    return (...parts) => createHmac('sha256', key).update(parts.join('\n')).digest('base64url');
  } finally {
    await file.close();
  }
}

export const sha256 = (text: string): string =>
  createHash('sha256').update(text).digest('base64url');

/** Compares in constant time, whatever the lengths. */
export const sameSecret = (a: string, b: string): boolean =>
  timingSafeEqual(Buffer.from(sha256(a)), Buffer.from(sha256(b)));
