import { existsSync } from 'node:fs';
import { readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Db } from '../db/database';
import { channel } from './bus';
import type { Files } from './files';
import type { Platform } from './platform';
import type { Tx } from './store';

/**
 * What an import made of the roads: a folder that is never changed once it has its name. The
 * database names the one in use, so roads, places and zones are replaced in one commit.
 */
export interface MapEdition {
  id: string;
  folder: string;
}

const editionChanged = channel<null>('map_edition');

export const editionsRoot = (files: Files): string => join(files.root, 'map');

export async function currentEdition(db: Db, files: Files): Promise<MapEdition | undefined> {
  const row = await db.selectFrom('mapEdition').select('id').executeTakeFirst();
  return row && { id: row.id, folder: join(editionsRoot(files), row.id) };
}

export async function switchEdition(tx: Tx, id: string): Promise<void> {
  await tx.db.deleteFrom('mapEdition').execute();
  await tx.db.insertInto('mapEdition').values({ id }).execute();
  tx.publish(editionChanged, null);
}

/** Calls back when the server starts, and after every import by any process. */
export function followEdition(
  { store, bus, files }: Pick<Platform, 'store' | 'bus' | 'files'>,
  onEdition: (edition: MapEdition | undefined) => void | Promise<void>,
): void {
  const load = async (): Promise<void> => onEdition(await currentEdition(store.db, files));
  bus.onConnect(load);
  bus.on(editionChanged, load);
}

export async function removeEditionsBut(
  files: Files,
  kept: (MapEdition | undefined)[],
): Promise<void> {
  const root = editionsRoot(files);
  for (const id of existsSync(root) ? await readdir(root) : []) {
    if (kept.some((edition) => edition?.id === id)) continue;
    // A folder that is half removed must not keep the name of a whole one.
    await rename(join(root, id), join(root, `${id}-old`));
    await rm(join(root, `${id}-old`), { recursive: true });
  }
}
