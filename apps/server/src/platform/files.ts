import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';

interface StoredFile {
  path: string;
  writtenAtMs: number;
}

/** Files that every process shares and that a backup includes. Paths are relative to `root`. */
export interface Files {
  root: string;
  /** Writes under a new name and returns its path once the bytes are on disk. */
  put(folder: string, extension: string, bytes: Uint8Array): Promise<string>;
  read(path: string): Promise<Buffer>;
  remove(path: string): Promise<void>;
  /** For finding files that a crash left without a row. */
  list(folder: string): Promise<StoredFile[]>;
}

/** Forces a file, or a folder's list of names, to disk. */
export async function syncPath(path: string): Promise<void> {
  // Windows cannot sync through a read-only handle, nor open a folder.
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Forces a folder and all that it holds to disk. */
export async function syncTree(folder: string): Promise<void> {
  for (const name of await readdir(folder, { recursive: true })) await syncPath(join(folder, name));
  await syncPath(folder);
}

/** The relative paths of all files under a folder, which is made if it is missing. */
export async function pathsUnder(folder: string): Promise<string[]> {
  await mkdir(folder, { recursive: true });
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)));
}

export const filesRoot = (dataDir: string): string => join(dataDir, 'files');

export function openFiles(dataDir: string): Files {
  const root = filesRoot(dataDir);
  const remove = (path: string): Promise<void> => rm(join(root, path), { force: true });
  return {
    root,
    remove,
    read: (path) => readFile(join(root, path)),
    async put(folder, extension, bytes) {
      const path = `${folder}/${randomUUID()}.${extension}`;
      const full = join(root, path);
      await mkdir(dirname(full), { recursive: true });
      try {
        await writeFile(full, bytes, { flush: true, mode: 0o600 });
        await syncPath(dirname(full));
      } catch (error) {
        await remove(path);
        throw error;
      }
      return path;
    },
    async list(folder) {
      const found: StoredFile[] = [];
      for (const name of await pathsUnder(join(root, folder))) {
        // Another process may remove the file at any moment.
        const stats = await stat(join(root, folder, name)).catch(() => null);
        if (stats) found.push({ path: `${folder}/${name}`, writtenAtMs: stats.mtimeMs });
      }
      return found;
    },
  };
}
