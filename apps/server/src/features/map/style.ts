import { MAX_TILE_ZOOM, type MapTheme } from '@carpool/contract/map/endpoints';
import { MAP_ATTRIBUTION, MAP_CREDITS } from '@carpool/geodata/credits';
import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

/** The app's wall, lagoon and sun, thinned so that pins and routes stay the strongest paint. */
const PALETTES = {
  light: {
    abroad: '#EBDCC6',
    land: '#FFEFD9',
    water: '#9FE0D8',
    border: '#8C7B6B',
    casing: '#C9B394',
    major: '#FFD777',
    road: '#FFFFFF',
    text: '#1E1A17',
    textMuted: '#5C5048',
  },
  dark: {
    abroad: '#152B2E',
    land: '#1B3639',
    water: '#08191B',
    border: '#6F9693',
    casing: '#102426',
    major: '#8F7B45',
    road: '#44696B',
    text: '#FFF3E2',
    textMuted: '#B9C9C6',
  },
};
type Palette = (typeof PALETTES)[MapTheme];

/** Pixels at zoom levels 6, 12 and 18, from the smallest road to the largest. */
const ROAD_WIDTHS = {
  street: [0, 0.5, 12],
  link: [0, 1.5, 16],
  main: [0.5, 2.5, 20],
  major: [1.2, 4, 24],
};

const from = (layer: string): { source: string; 'source-layer': string } => ({
  source: 'base',
  'source-layer': layer,
});

const isKind = (...kinds: string[]): ExpressionSpecification => [
  'in',
  ['get', 'kind'],
  ['literal', kinds],
];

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

/** With no `glyphs` in the style, MapLibre letters these in the device's own typeface. */
function lettering(
  { land }: Palette,
  colour: string,
  layout: SymbolLayerSpecification['layout'],
): Pick<SymbolLayerSpecification, 'type' | 'layout' | 'paint'> {
  return {
    type: 'symbol',
    layout: { 'text-field': ['get', 'name'], 'text-font': ['sans-serif'], ...layout },
    paint: { 'text-color': colour, 'text-halo-color': land, 'text-halo-width': 1.5 },
  };
}

function labels(colours: Palette): LayerSpecification[] {
  const { text, textMuted, land } = colours;
  const townLayout: SymbolLayerSpecification['layout'] = {
    'symbol-sort-key': ['get', 'rank'],
    'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
    'text-radial-offset': 0.45,
  };
  const towns = { ...from('labels'), maxzoom: 15 };
  return [
    {
      id: 'road-names',
      ...from('roads'),
      minzoom: 13,
      ...lettering(colours, textMuted, {
        'symbol-placement': 'line',
        'symbol-spacing': 320,
        'text-size': 12,
      }),
    },
    {
      id: 'spots',
      ...from('labels'),
      minzoom: 14,
      filter: isKind('meeting_point'),
      ...lettering(colours, textMuted, { 'text-size': 11, 'text-max-width': 8 }),
    },
    {
      id: 'villages',
      ...from('labels'),
      filter: isKind('neighbourhood', 'village', 'hamlet'),
      ...lettering(colours, textMuted, {
        'symbol-sort-key': ['get', 'rank'],
        'text-size': 13,
        'text-padding': 8,
      }),
    },
    {
      id: 'town-dots',
      type: 'circle',
      ...from('labels'),
      maxzoom: 11,
      filter: isKind('city', 'town'),
      paint: {
        'circle-radius': ['case', isKind('city'), 3.5, 2],
        'circle-color': text,
        'circle-stroke-color': land,
        'circle-stroke-width': 1,
      },
    },
    {
      id: 'towns',
      ...towns,
      filter: isKind('town'),
      ...lettering(colours, text, { ...townLayout, 'text-size': 13 }),
    },
    {
      id: 'cities',
      ...towns,
      filter: isKind('city'),
      ...lettering(colours, text, {
        ...townLayout,
        'text-font': ['Roboto Bold', 'sans-serif'],
        'text-size': ['interpolate', ['linear'], ['zoom'], 5, 12, 12, 18],
      }),
    },
  ];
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
