import { borderLine } from '@carpool/geodata/borders';
import { waterPolygons } from '@carpool/geodata/waters';
import { COUNTRIES, type Country } from '@carpool/rules/country';
import { toLngLat, type LngLat } from '@carpool/rules/geo';
import { LOCALITY_KINDS, type Locality, type LocalityKind } from '@carpool/rules/locality';
import type { Bounds } from '@carpool/rules/point-index';
import { boundsOf } from '@carpool/rules/polygon';
import type { Geometry } from 'geojson';
import type { Shape } from './shapes';

export const LAYERS = ['land', 'water', 'borders', 'roads', 'labels'] as const;

/** One feature of the base map. */
export interface Drawing {
  layer: (typeof LAYERS)[number];
  minZoom: number;
  bounds: Bounds;
  geometry: Geometry;
  properties: { kind?: string; name?: string; rank?: number };
}

const LABEL_ZOOMS: Record<LocalityKind, number> = {
  city: 5,
  town: 8,
  village: 10,
  neighbourhood: 11,
  hamlet: 12,
  meeting_point: 13,
};
/** Where labels collide, these are the last to give way. */
const LARGEST_CITIES = ['Cotonou', 'Lomé', 'Porto-Novo', 'Parakou'];

const area = (layer: Drawing['layer'], rings: LngLat[][], minZoom = 0): Drawing => ({
  layer,
  minZoom,
  bounds: boundsOf(rings.flat()),
  geometry: { type: 'Polygon', coordinates: rings },
  properties: {},
});

const line = (layer: Drawing['layer'], coordinates: LngLat[], minZoom = 0): Drawing => ({
  layer,
  minZoom,
  bounds: boundsOf(coordinates),
  geometry: { type: 'LineString', coordinates },
  properties: {},
});

function outlineOf(country: Country): LngLat[] {
  const [own, shared] = [borderLine(country), borderLine('shared')];
  return own.concat(String(own.at(-1)) === String(shared[0]) ? shared : shared.reverse());
}

/** The bundle's rough lakes give way to those of an import that has any. */
export const bundledDrawings = (imported: Drawing[]): Drawing[] => [
  ...COUNTRIES.map((country) => area('land', [outlineOf(country)])),
  ...[...COUNTRIES, 'shared' as const].map((name) => line('borders', borderLine(name))),
  ...waterPolygons('sea').map((rings) => area('water', rings)),
  ...(imported.some(({ layer }) => layer === 'water') ? [] : waterPolygons('lakes')).map((rings) =>
    area('water', rings),
  ),
];

export const drawShape = ({ kind, name, lines, minZoom }: Shape): Drawing =>
  kind === 'water'
    ? area('water', lines, minZoom)
    : { ...line('roads', lines.flat(), minZoom), properties: { kind, ...(name && { name }) } };

export function drawLabel({ kind, name, ...point }: Locality): Drawing {
  const largest = kind === 'city' ? LARGEST_CITIES.indexOf(name) : -1;
  return {
    layer: 'labels',
    minZoom: LABEL_ZOOMS[kind],
    bounds: boundsOf([toLngLat(point)]),
    geometry: { type: 'Point', coordinates: toLngLat(point) },
    properties: {
      kind,
      name,
      rank: largest >= 0 ? largest : LARGEST_CITIES.length + LOCALITY_KINDS.indexOf(kind),
    },
  };
}
