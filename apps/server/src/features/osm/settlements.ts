import { distanceM, toLngLat, type LngLat, type Point } from '@carpool/rules/geo';
import { projectOnSegment } from '@carpool/rules/line';
import { nameKey } from '@carpool/rules/names';
import { boundsOf, containsPoint } from '@carpool/rules/polygon';
import Flatbush from 'flatbush';
import { toDegrees } from './geometry';
import type { Tags } from './pbf/elements';
import type { Site } from './sites';
import { isHousing, localityKindOf } from './tags';

const LEAST_RADIUS_M = new Map([
  ['city', 3000],
  ['town', 1500],
  ['suburb', 1500],
  ['quarter', 1000],
  ['neighbourhood', 800],
  ['village', 600],
  ['hamlet', 250],
]);
/** Low for a town, which errs towards the lower limit. */
const PEOPLE_PER_M2 = 2500 / 1e6;
const MOST_RADIUS_M = 15_000;
/** Towns outgrow their last census, so one reaches on to neighbourhoods a little further out. */
const MOST_GROWTH = 1.3;
/** How far beyond a mapped area is still "near". */
const MARGIN_M = 150;
/** Below this, housing is one farm. Above that, a town's outline is its whole commune. */
const AREA_M2 = { least: 10_000, most: 300e6 };

/** How far a settlement reaches from its centre, by its class and population. Zero for anything else. */
export function radiusOf(tags: Tags): number {
  const leastM = LEAST_RADIUS_M.get(tags.place ?? '');
  if (!leastM) return 0;
  const people = parseInt((tags.population ?? '').replace(/[\s.,]/g, ''), 10) || 0;
  const radiusM = Math.sqrt(Math.max(0, people) / PEOPLE_PER_M2 / Math.PI);
  return Math.max(leastM, Math.min(MOST_RADIUS_M, radiusM));
}

export const isTown = ({ tags }: Pick<Site, 'tags'>): boolean =>
  tags.place === 'city' || tags.place === 'town';

/** The land inside some rings or within reach of them. A ring may be a single point. */
interface Patch {
  rings: LngLat[][];
  reachM: number;
}

const covers = ({ rings, reachM }: Patch, point: Point): boolean =>
  containsPoint(rings, point) ||
  rings.some((ring) =>
    ring.some((from, i) => projectOnSegment(point, from, ring[i + 1] ?? from).offsetM <= reachM),
  );

/** Finds the patches that cover a point. */
function indexPatches<P extends Patch>(patches: P[]): (point: Point) => P[] {
  if (patches.length === 0) return () => [];
  const tree = new Flatbush(patches.length);
  for (const { rings, reachM } of patches) {
    const { west, south, east, north } = boundsOf(rings.flat());
    // A little over, for the narrower degrees of longitude in the north.
    const margin = toDegrees(reachM) * 1.05;
    tree.add(west - margin, south - margin, east + margin, north + margin);
  }
  tree.finish();
  return (point) =>
    tree
      .search(point.lng, point.lat, point.lng, point.lat)
      .map((found) => patches[found] as P)
      .filter((patch) => covers(patch, point));
}

/** Whether a point is in or near a settlement. */
export function builtUpTest(sites: Site[]): (point: Point) => boolean {
  const mapped = sites
    .filter(({ tags }) => isHousing(tags) || radiusOf(tags) > 0)
    .filter(({ areaM2 }) => areaM2 >= AREA_M2.least && areaM2 <= AREA_M2.most)
    .map((site) => ({ ...site, reachM: MARGIN_M }));
  const mappedAt = indexPatches(mapped);

  // Housing around a village's centre is the village. Around a town's, it may be a single block.
  const isOutlined = (site: Site): boolean =>
    mappedAt(site).some(({ tags }) =>
      isHousing(tags)
        ? site.tags.place === 'village' || site.tags.place === 'hamlet'
        : nameKey(tags.name ?? '') === nameKey(site.tags.name ?? ''),
    );
  const guessed = sites.filter((site) => radiusOf(site.tags) > 0 && !isOutlined(site));
  const neighbourhoods = sites.filter(({ tags }) => localityKindOf(tags) === 'neighbourhood');
  const discs = guessed.map((site): Patch => {
    const radiusM = radiusOf(site.tags);
    const outskirtsM = (isTown(site) ? neighbourhoods : [])
      .map((neighbourhood) => distanceM(site, neighbourhood))
      .filter((metres) => metres <= MOST_GROWTH * radiusM);
    return { rings: [[toLngLat(site)]], reachM: Math.max(radiusM, ...outskirtsM) };
  });
  const guessedAt = indexPatches(discs);
  return (point) => guessedAt(point).length > 0 || mappedAt(point).length > 0;
}
