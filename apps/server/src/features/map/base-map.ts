import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { MAX_TILE_ZOOM } from '@carpool/contract/map/endpoints';
import type { Locality } from '@carpool/rules/locality';
import { geoJSONToTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import Flatbush from 'flatbush';
import { LruMap } from 'toad-cache';
import type { MapEdition } from '../../platform/map-edition';
import { VERSION } from '../../platform/version';
import { bundledDrawings, drawLabel, drawShape, LAYERS, type Drawing } from './drawings';
import { readShapes } from './shapes';
import { boundsOfTile, type Tile } from './tile-grid';

export interface BaseMap {
  /** Changes whenever any tile might. */
  version: string;
  /** Gzipped. */
  tile(tile: Tile): Promise<Buffer>;
}

const GRID = { extent: 4096, buffer: 64 };
/** In grid units, of which eight make a pixel. The closest tiles are enlarged, so keep all detail. */
const TOLERANCE = 6;
const CACHED_TILES = 2000;

function encode(drawings: Drawing[], { z, x, y }: Tile): Promise<Buffer> {
  const options = { ...GRID, clip: true, maxZoom: MAX_TILE_ZOOM, tolerance: TOLERANCE };
  const layers = LAYERS.map((layer) => {
    const features = drawings
      .filter((drawing) => drawing.layer === layer && drawing.minZoom <= z)
      .map(({ geometry, properties }) => ({ type: 'Feature' as const, geometry, properties }));
    return [
      layer,
      geoJSONToTile({ type: 'FeatureCollection', features }, z, x, y, options),
    ] as const;
  });
  return promisify(gzip)(fromGeojsonVt(Object.fromEntries(layers), { version: 2, ...GRID }));
}

export async function loadBaseMap(
  edition: MapEdition | undefined,
  localities: readonly Locality[],
): Promise<BaseMap> {
  const shapes = async (tile?: Tile): Promise<Drawing[]> =>
    edition ? (await readShapes(edition.folder, tile)).map(drawShape) : [];
  const imported = await shapes();
  const overview = bundledDrawings(imported).concat(imported, localities.map(drawLabel));
  const tree = new Flatbush(overview.length);
  for (const { bounds } of overview) tree.add(bounds.west, bounds.south, bounds.east, bounds.north);
  tree.finish();

  async function draw(tile: Tile): Promise<Buffer> {
    const { west, south, east, north } = boundsOfTile(tile, GRID.buffer / GRID.extent);
    const found = tree.search(west, south, east, north).map((i) => overview[i] as Drawing);
    return encode(tile.z === MAX_TILE_ZOOM ? found.concat(await shapes(tile)) : found, tile);
  }

  const cache = new LruMap<Buffer>(CACHED_TILES);
  const contents = JSON.stringify([VERSION, edition?.id, localities]);
  return {
    version: createHash('sha256').update(contents).digest('hex').slice(0, 12),
    async tile(tile) {
      const key = `${tile.z}/${tile.x}/${tile.y}`;
      const bytes = cache.get(key) ?? (await draw(tile));
      cache.set(key, bytes);
      return bytes;
    },
  };
}
