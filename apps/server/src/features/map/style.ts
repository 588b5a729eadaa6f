import { MAX_TILE_ZOOM, type MapTheme } from '@carpool/contract/map/endpoints';
import { MAP_ATTRIBUTION, MAP_CREDITS } from '@carpool/geodata/credits';
import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { labels } from './style-labels';
import { from, isKind, PALETTES, type Palette } from './style-parts';

/** Pixels at zoom levels 6, 12 and 18, from the smallest road to the largest. */
const ROAD_WIDTHS = {
  street: [0, 0.5, 12],
  link: [0, 1.5, 16],
  main: [0.5, 2.5, 20],
  major: [1.2, 4, 24],
};

function roads(colours: Palette, part: 'casing' | 'fill'): LayerSpecification[] {
  return Object.entries(ROAD_WIDTHS).map(([kind, widths]) => {
    const [far = 0, middle = 0, near = 0] = widths.map((width, i) =>
      part === 'casing' ? width + 0.8 * (i + 1) : width,
    );
    const fill = kind === 'major' ? colours.major : colours.road;
    return {
      id: `${kind}-${part}`,
      type: 'line',
      ...from('roads'),
      filter: isKind(kind),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': part === 'casing' ? colours.casing : fill,
        'line-width': ['interpolate', ['exponential', 1.4], ['zoom'], 6, far, 12, middle, 18, near],
      },
    };
  });
}

/** A wash around each locality, so that a town reads as one even where no street is known. */
function settlements({ settled }: Palette): LayerSpecification {
  const pixelsAtZoom12: ExpressionSpecification = [
    'match',
    ['get', 'kind'],
    'city',
    130,
    'town',
    60,
    'neighbourhood',
    70,
    25,
  ];
  return {
    id: 'settlements',
    type: 'circle',
    ...from('labels'),
    filter: isKind('city', 'town', 'neighbourhood', 'village'),
    maxzoom: 14,
    paint: {
      'circle-color': settled,
      'circle-opacity': ['interpolate', ['linear'], ['zoom'], 13, 1, 14, 0],
      'circle-pitch-alignment': 'map',
      'circle-radius': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        8,
        ['/', pixelsAtZoom12, 16],
        14,
        ['*', pixelsAtZoom12, 4],
      ],
    },
  };
}

export function styleOf(theme: MapTheme, version: string): StyleSpecification {
  const colours = PALETTES[theme];
  return {
    version: 8,
    name: `En Route, ${theme}`,
    sources: {
      base: {
        type: 'vector',
        tiles: [`/map/tiles/{z}/{x}/{y}?v=${version}`],
        maxzoom: MAX_TILE_ZOOM,
        attribution: `<a href="${MAP_CREDITS[0]?.url}" target="_blank" rel="noopener">${MAP_ATTRIBUTION}</a>`,
      },
    },
    layers: [
      { id: 'abroad', type: 'background', paint: { 'background-color': colours.abroad } },
      { id: 'land', type: 'fill', ...from('land'), paint: { 'fill-color': colours.land } },
      settlements(colours),
      // Under the water, which hides their course out to sea.
      {
        id: 'borders',
        type: 'line',
        ...from('borders'),
        layout: { 'line-join': 'round' },
        paint: { 'line-color': colours.border, 'line-width': 1.25 },
      },
      { id: 'water', type: 'fill', ...from('water'), paint: { 'fill-color': colours.water } },
      ...roads(colours, 'casing'),
      ...roads(colours, 'fill'),
      ...labels(colours),
    ],
  };
}
