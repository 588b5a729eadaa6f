import { countryAt } from '@carpool/geodata/country-at';
import type { Country } from '@carpool/rules/country';
import { toPoint, type LngLat, type Point } from '@carpool/rules/geo';
import { chainWays } from './chains';
import { lineOf, toVertex, type Extract } from './extract';
import { measureRing } from './geometry';
import type { Tags } from './pbf/elements';
import { isKeptArea, isSite } from './tags';

/** Something mapped in Benin or Togo, as a point or as an area. */
export interface Site extends Point {
  /** `n123`, `w123` or `r123`: the element's type and number. */
  id: string;
  tags: Tags;
  country: Country;
  /** Outlines and holes alike, largest first. A point has none. */
  rings: LngLat[][];
  areaM2: number;
}

const isClosed = (line: LngLat[]): boolean =>
  line.length > 3 && String(line[0]) === String(line.at(-1));

function toSite(id: string, tags: Tags, lines: LngLat[][]): Site[] {
  const measured = lines
    .filter(isClosed)
    .map((ring) => ({ ring, ...measureRing(ring) }))
    .sort((a, b) => b.areaM2 - a.areaM2);
  // An outline that was left open still says where the thing is.
  const middle = lines[0]?.[lines[0].length >> 1];
  const centre = measured[0]?.centre ?? (middle && toPoint(middle));
  const country = centre && countryAt(centre);
  if (!country) return [];
  const rings = measured.map(({ ring }) => ring);
  return [{ id, tags, country, ...centre, rings, areaM2: measured[0]?.areaM2 ?? 0 }];
}

export function sitesOf({ nodes, ways, relations }: Extract): Site[] {
  const areas = relations.filter(({ tags }) => isKeptArea(tags));
  const memberIds = new Set(areas.flatMap(({ members }) => members.map(({ ref }) => ref)));
  const memberWays = new Map(
    ways.filter(({ id }) => memberIds.has(id)).map((way) => [way.id, way]),
  );
  return [
    ...nodes.flatMap(({ id, x, y, tags }) =>
      isSite(tags) ? toSite(`n${id}`, tags, [[toVertex(x, y)]]) : [],
    ),
    ...ways.flatMap((way) =>
      isKeptArea(way.tags) ? toSite(`w${way.id}`, way.tags, [lineOf(way)]) : [],
    ),
    ...areas.flatMap(({ id, tags, members }) => {
      const parts = members.flatMap(
        ({ type, ref }) => (type === 'way' && memberWays.get(ref)) || [],
      );
      return toSite(`r${id}`, tags, chainWays(parts, 180));
    }),
  ];
}
