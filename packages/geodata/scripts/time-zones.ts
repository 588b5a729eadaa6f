import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { area, bboxPolygon, featureCollection, flatten, truncate, union } from '@turf/turf';
import type { LngLat } from '@carpool/rules/geo';
import geobuf from 'geobuf';
import type { Feature, FeatureCollection, Polygon } from 'geojson';
import Pbf from 'pbf';

type Box = [west: number, south: number, east: number, north: number];

/** geo-tz keeps the world as a quadtree: a square is whole zones, cut pieces, or four squares. */
type Quad = number[] | { pos: number; len: number } | { [quarter: string]: Quad | undefined };

const WORLD: Box = [-179.9999, -89.9999, 179.9999, 89.9999];
const REGION: Box = [-1, 5, 5, 13];

const folder = join(dirname(createRequire(import.meta.url).resolve('geo-tz')), '../data');
const pieces = readFileSync(join(folder, 'timezones.geojson.geo.dat'));
const index = JSON.parse(readFileSync(join(folder, 'timezones.geojson.index.json'), 'utf8')) as {
  timezones: string[];
  lookup: Quad;
};

function piecesOf(zone: string, quad: Quad | undefined, box: Box): Feature<Polygon>[] {
  const [west, south, east, north] = box;
  if (!quad || east < REGION[0] || north < REGION[1] || west > REGION[2] || south > REGION[3]) {
    return [];
  }
  if (Array.isArray(quad)) {
    return quad.includes(index.timezones.indexOf(zone)) ? [bboxPolygon(box)] : [];
  }
  if (typeof quad.pos === 'number' && typeof quad.len === 'number') {
    const bytes = pieces.subarray(quad.pos, quad.pos + quad.len);
    const { features } = geobuf.decode(new Pbf(bytes)) as FeatureCollection<Polygon>;
    return features.filter(({ properties }) => properties?.tzid === zone);
  }
  const [lng, lat] = [(west + east) / 2, (south + north) / 2];
  const { a, b, c, d } = quad as Record<string, Quad | undefined>;
  return [
    ...piecesOf(zone, a, [lng, lat, east, north]),
    ...piecesOf(zone, b, [west, lat, lng, north]),
    ...piecesOf(zone, c, [west, south, lng, lat]),
    ...piecesOf(zone, d, [lng, south, east, lat]),
  ];
}

/** A time zone's outer ring, put back together from its pieces. It includes territorial waters. */
export function outlineOf(zone: string): LngLat[] {
  // Cut pieces are stored to six digits, so whole squares must be too, or they would not meet.
  const parts = truncate(featureCollection(piecesOf(zone, index.lookup, WORLD)), { precision: 6 });
  const whole = union(parts);
  const [mainland] = whole ? flatten(whole).features.sort((a, b) => area(b) - area(a)) : [];
  if (!mainland) throw new Error(`geo-tz has no zone ${zone}`);
  return mainland.geometry.coordinates[0] as LngLat[];
}
