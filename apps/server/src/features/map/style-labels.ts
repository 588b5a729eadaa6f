import type {
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { from, isKind, type Palette } from './style-parts';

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

export function labels(colours: Palette): LayerSpecification[] {
  const { text, textMuted, land } = colours;
  const townLayout: SymbolLayerSpecification['layout'] = {
    'symbol-sort-key': ['get', 'rank'],
    'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
    'text-radial-offset': 0.45,
    'text-padding': 5,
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
