import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import type * as Valhalla from '@valhallajs/valhallajs';
import { OperatorError } from '../../platform/operator-error';
// Valhalla needs every section, even those of services that are never called.
import defaults from './valhalla-config.json';

const PACKAGE = '@valhallajs/valhallajs';
const require = createRequire(import.meta.url);

/** The package is optional, and has binaries for Linux and Apple silicon only. */
function loadValhalla(): typeof Valhalla | undefined {
  try {
    return require(PACKAGE) as typeof Valhalla;
  } catch {
    return undefined;
  }
}

/** The version that builds and reads road tiles, or undefined where it cannot run. */
export const routerVersion = (): string | undefined => loadValhalla()?.VALHALLA_VERSION;

const tilesIn = (editionFolder: string): string => join(editionFolder, 'tiles');

const configFor = (editionFolder: string): object => ({
  ...defaults,
  mjolnir: { ...defaults.mjolnir, tile_dir: tilesIn(editionFolder) },
});

export async function buildRoadTiles(roadsFile: string, editionFolder: string): Promise<void> {
  const configFile = join(editionFolder, 'valhalla.json');
  await writeFile(configFile, JSON.stringify(configFor(editionFolder)));
  // The package's own launcher reports success when the builder is killed for lack of memory.
  const home = dirname(require.resolve(PACKAGE));
  const builder = join(home, process.platform, process.arch, 'valhalla_build_tiles');
  try {
    await promisify(execFile)(builder, ['--config', configFile, roadsFile]);
  } catch (cause) {
    const { signal, stderr } = cause as { signal?: string; stderr?: string };
    const reason = stderr?.trim().split('\n').at(-1) || signal || String(cause);
    throw new OperatorError(`The road tiles could not be built: ${reason}`, { cause });
  }
  await rm(configFile);
}

/**
 * The binding keeps one engine on each thread for each actor, found by the actor's address. An
 * actor that was freed would pass its old tiles to the next at that address, so none is let go.
 */
const actors = new Map<string, Valhalla.Actor>();

export function openRouter(editionFolder: string): Valhalla.Actor | undefined {
  const valhalla = existsSync(tilesIn(editionFolder)) ? loadValhalla() : undefined;
  if (valhalla && !actors.has(editionFolder)) {
    actors.set(editionFolder, new valhalla.Actor(configFor(editionFolder)));
  }
  return valhalla && actors.get(editionFolder);
}
