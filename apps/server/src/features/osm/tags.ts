import type { LocalityKind } from '@carpool/rules/locality';
import type { Category } from '@carpool/rules/place';
import type { Tags } from './pbf/elements';

/** Reads tags against a table of `key=value` entries. The first entry that matches wins. */
function byTag<T>(table: Record<string, T>): (tags: Tags) => T | undefined {
  const entries = Object.entries(table).map(([tag, meaning]) => {
    const [key = '', value] = tag.split('=');
    return { key, value, meaning };
  });
  return (tags) => entries.find(({ key, value }) => tags[key] === value)?.meaning;
}

export const categoryOf = byTag<Category>({
  'amenity=fuel': 'fuel',
  'amenity=car_wash': 'car_wash',
  'shop=gas': 'gas',
  'shop=car_repair': 'garage',
  'shop=motorcycle_repair': 'garage',
  'shop=tyres': 'garage',
  'shop=car_parts': 'other',
  'amenity=compressed_air': 'other',
  'amenity=vehicle_inspection': 'other',
});

export const localityKindOf = byTag<LocalityKind>({
  'place=city': 'city',
  'place=town': 'town',
  'place=suburb': 'neighbourhood',
  'place=quarter': 'neighbourhood',
  'place=neighbourhood': 'neighbourhood',
  'place=village': 'village',
  'place=hamlet': 'hamlet',
  'place=locality': 'meeting_point',
  'place=square': 'meeting_point',
  'amenity=bus_station': 'meeting_point',
  'amenity=taxi': 'meeting_point',
  'amenity=marketplace': 'meeting_point',
  'amenity=university': 'meeting_point',
  'aeroway=aerodrome': 'meeting_point',
  'railway=station': 'meeting_point',
  'leisure=stadium': 'meeting_point',
  'junction=yes': 'meeting_point',
});

/** `major` and `main` roads get an estimated limit; a `track` is driven but not drawn. */
export type RoadClass = 'major' | 'main' | 'link' | 'street' | 'track';

const ROAD_CLASSES = new Map(
  Object.entries<string[]>({
    major: ['motorway', 'trunk', 'primary'],
    main: ['secondary'],
    link: ['tertiary'],
    street: ['unclassified', 'residential', 'living_street', 'road'],
    track: ['service', 'track'],
  }).flatMap(([rank, highways]) => highways.map((highway) => [highway, rank as RoadClass])),
);

export const roadClassOf = ({ highway, area }: Tags): RoadClass | undefined =>
  highway && area !== 'yes' ? ROAD_CLASSES.get(highway.replace(/_link$/, '')) : undefined;

export const isWater = (tags: Tags): boolean =>
  tags.natural === 'water' || tags.waterway === 'riverbank';

export const isHousing = (tags: Tags): boolean => tags.landuse === 'residential';

export const isTurnRestriction = (tags: Tags): boolean => tags.type === 'restriction';

/** Gates, fords and traffic lights, which the router takes into account. */
export const isOnRoad = (tags: Tags): boolean => Boolean(tags.barrier ?? tags.highway ?? tags.ford);

/** Whether a point or an area would become a place or a locality. */
export const isSite = (tags: Tags): boolean => Boolean(categoryOf(tags) ?? localityKindOf(tags));

export const isKeptArea = (tags: Tags): boolean => isSite(tags) || isWater(tags) || isHousing(tags);

/** An element with none of these keys is of no use, and is not even decoded. */
export const TELLING_KEYS: ReadonlySet<string> = new Set([
  ...['amenity', 'shop', 'place', 'aeroway', 'railway', 'leisure', 'junction'],
  ...['highway', 'barrier', 'ford', 'type', 'natural', 'waterway', 'landuse'],
]);

/** A tag's text on one line, cut to what the apps accept. */
export function textOf(value: string | undefined, maxLength = 120): string | undefined {
  const cut = value
    ?.replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, maxLength);
  return cut?.replace(/\p{Surrogate}/gu, '') || undefined;
}

export const nameOf = (tags: Tags): string | undefined =>
  textOf(tags['name:fr']) ?? textOf(tags.name);
