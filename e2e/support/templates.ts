import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, readdir, readFile, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { waitForLock } from 'fs-native-extensions';
import { createSandbox, type Sandbox } from '../../apps/server/test/databases';
import { CARPOOL, startCarpool } from '../../apps/server/test/process';
import { realData } from '../../apps/server/test/real-data';

/** `empty` has only the administrator; `osm` adds the real extract. Samples are added at start. */
export type TemplateName = 'empty' | 'osm';

const FOLDER = resolve('.cache/journey-templates');

async function serverVersion() {
  const hash = createHash('sha256');
  for (const name of (await readdir(dirname(CARPOOL))).sort()) {
    hash.update(await readFile(join(dirname(CARPOOL), name)));
  }
  return hash.digest('hex').slice(0, 16);
}

async function ensureTemplate(name: TemplateName) {
  const version = await serverVersion();
  const source = join(FOLDER, `${name}-${version}`);
  await mkdir(FOLDER, { recursive: true });
  const lock = await open(join(FOLDER, `${name}.lock`), 'a');
  try {
    await waitForLock(lock.fd);
    if (existsSync(source)) return source;
    for (const stale of (await readdir(FOLDER)).filter((entry) => entry.startsWith(`${name}-`))) {
      await rm(join(FOLDER, stale), { recursive: true });
    }
    const osm = name === 'osm' ? ['--osm', realData('osm/benin-togo.osm.pbf')] : [];
    const draft = { dataDir: `${source}.new`, env: {} };
    await (await startCarpool(draft, ['demo', '--empty', ...osm])).stop();
    await rename(draft.dataDir, source);
    return source;
  } finally {
    await lock.close();
  }
}

/** A copy of a data folder that is prepared once for each build of the server. */
export async function sandboxFrom(name: TemplateName): Promise<Sandbox> {
  return createSandbox({ engine: 'embedded', source: await ensureTemplate(name) });
}
