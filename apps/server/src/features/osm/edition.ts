import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { COUNTRIES, type Country } from '@carpool/rules/country';
import { syncPath, syncTree, type Files } from '../../platform/files';
import { editionsRoot, type MapEdition } from '../../platform/map-edition';
import { VERSION } from '../../platform/version';
import { writeShapes } from '../map/service';
import { buildRoadTiles, routerVersion } from '../routing/service';
import { mergeExtracts, type Extract } from './extract';
import { shapesOf } from './map-shapes';
import { releaseMemory } from './memory';
import { networkIn, writeNetwork } from './network';
import { readExtract } from './read-extract';

const NETWORK_FILE = 'network.osm.pbf';

/** The new roads, with those of any country that this import says nothing about. */
export async function mergeNetwork(
  extract: Extract,
  countries: Country[],
  current: MapEdition | undefined,
): Promise<Extract> {
  const others = COUNTRIES.filter((country) => !countries.includes(country));
  const file = current && join(current.folder, NETWORK_FILE);
  const earlier = others.length > 0 && file && existsSync(file) ? [await readExtract(file)] : [];
  return mergeExtracts([
    ...earlier.map((network) => networkIn(network, others)),
    networkIn(extract, countries),
  ]);
}

/**
 * Writes the network and the base map into a folder, and returns the edition's id. That comes from
 * the contents, so roads that have not changed are not built again.
 */
export async function draftEdition(files: Files, draft: string, network: Extract): Promise<string> {
  const hash = createHash('sha256').update(`${VERSION} ${routerVersion()}`);
  await mkdir(draft);
  if (network.ways.length > 0) {
    await writeNetwork(join(draft, NETWORK_FILE), network);
    await pipeline(createReadStream(join(draft, NETWORK_FILE)), hash, { end: false });
  }
  releaseMemory();
  const id = hash.digest('hex').slice(0, 16);
  if (!hasEdition(files, id)) await writeShapes(draft, shapesOf(network));
  return id;
}

export const hasEdition = (files: Files, id: string): boolean =>
  existsSync(join(editionsRoot(files), id));

/** Adds the road tiles, and gives the folder its name only once all of it is on disk. */
export async function finishEdition(
  files: Files,
  draft: string,
  id: string,
  withTiles: boolean,
): Promise<void> {
  if (withTiles) await buildRoadTiles(join(draft, NETWORK_FILE), draft);
  await syncTree(draft);
  await mkdir(editionsRoot(files), { recursive: true });
  await rename(draft, join(editionsRoot(files), id));
  await syncPath(editionsRoot(files));
}
