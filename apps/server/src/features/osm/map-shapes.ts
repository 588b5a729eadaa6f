import { MAX_TILE_ZOOM } from '@carpool/contract/map/endpoints';
import { simplifyLine } from '../../platform/simplify';
import type { Shape } from '../map/service';
import { chainBy } from './chains';
import { lineOf, type Extract } from './extract';
import { sitesOf } from './sites';
import { isWater, nameOf, roadClassOf, textOf } from './tags';

const TOLERANCE_M = 2;
const ROAD_ZOOMS = { major: 5, main: 8, link: 11 };
/** Each zoom level further out shows only water four times as large. */
const SMALLEST_WATER_M2 = 5000;

const waterZoom = (areaM2: number): number =>
  Math.round(MAX_TILE_ZOOM - Math.log2(areaM2 / SMALLEST_WATER_M2) / 2);

/** What the base map draws of a road network. */
export function* shapesOf(network: Extract): Generator<Shape> {
  for (const { tags, rings, areaM2 } of sitesOf(network)) {
    if (!isWater(tags) || areaM2 < SMALLEST_WATER_M2) continue;
    const lines = rings.map((ring) => simplifyLine(ring, TOLERANCE_M));
    yield { kind: 'water', minZoom: waterZoom(areaM2), lines };
  }
  for (const kind of ['major', 'main', 'link'] as const) {
    // Seen from afar, a road left in short pieces would lose those under a pixel.
    const ways = network.ways.filter(({ tags }) => roadClassOf(tags) === kind);
    for (const { key, line } of chainBy(ways, ({ tags }) => nameOf(tags) ?? textOf(tags.ref))) {
      yield {
        kind,
        name: key,
        minZoom: ROAD_ZOOMS[kind],
        lines: [simplifyLine(line, TOLERANCE_M)],
      };
    }
  }
  for (const way of network.ways) {
    if (roadClassOf(way.tags) !== 'street') continue;
    const lines = [simplifyLine(lineOf(way), TOLERANCE_M)];
    yield { kind: 'street', name: nameOf(way.tags), minZoom: MAX_TILE_ZOOM, lines };
  }
}
