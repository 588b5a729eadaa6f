import type { Zone } from '@carpool/contract/zones/schemas';
import type { Feature, Geometry } from 'geojson';
import type { ExpressionSpecification } from 'maplibre-gl';
import { useMemo, type ReactNode } from 'react';
import { GeoJsonLayers, LABEL_FONT, type Layer } from '../../ui/map/geojson-layers';
import { usePalette, type Palette } from '../../ui/palette';
import { IMPORTED_FROM_ZOOM } from './queries';
import { pointsOf } from './zone-shape';

export const SOURCE_COLOURS = { admin: 'danger', posted: 'link', estimated: 'textMuted' } as const;

function layersIn(palette: Palette): Layer[] {
  const colour: ExpressionSpecification = ['get', 'colour'];
  const label = {
    'text-field': ['get', 'limitKmh'] as ExpressionSpecification,
    'text-font': LABEL_FONT,
    'text-size': 14,
  };
  const lettering = {
    'text-color': palette.text,
    'text-halo-color': palette.board,
    'text-halo-width': 2,
  };
  const isArea: ExpressionSpecification = ['==', ['geometry-type'], 'Polygon'];
  const isSign: ExpressionSpecification = ['==', ['geometry-type'], 'Point'];
  const near = { minzoom: IMPORTED_FROM_ZOOM };
  const far = { maxzoom: IMPORTED_FROM_ZOOM, filter: isSign };
  return [
    { type: 'fill', filter: isArea, paint: { 'fill-color': colour, 'fill-opacity': 0.15 } },
    { type: 'line', paint: { 'line-color': colour, 'line-width': 3 } },
    { ...near, type: 'symbol', filter: isArea, layout: label, paint: lettering },
    {
      ...near,
      type: 'symbol',
      filter: ['==', ['geometry-type'], 'LineString'],
      layout: { ...label, 'symbol-placement': 'line', 'text-rotation-alignment': 'viewport' },
      paint: lettering,
    },
    {
      ...far,
      type: 'circle',
      paint: {
        'circle-radius': 12,
        'circle-color': palette.onAlarm,
        'circle-stroke-color': palette.alarm,
        'circle-stroke-width': 3,
      },
    },
    {
      ...far,
      type: 'symbol',
      layout: { ...label, 'text-size': 12 },
      paint: { 'text-color': palette.onPaint },
    },
  ];
}

/** From afar a zone is smaller than a pixel, so it also gets a road sign on its first point. */
const shapesOf = ({ geometry }: Zone): Geometry[] => [
  geometry,
  ...pointsOf(geometry)
    .slice(0, 1)
    .map((coordinates) => ({ type: 'Point' as const, coordinates })),
];

export function ZoneLayers({
  zones,
  onChoose,
}: {
  zones: Zone[];
  onChoose?: (zone: Zone) => void;
}): ReactNode {
  const palette = usePalette();
  const features = useMemo(
    // Last drawn is on top, and those that come first outrank the rest.
    () =>
      zones.toReversed().flatMap((zone) =>
        shapesOf(zone).map((geometry): Feature => ({
          type: 'Feature',
          geometry,
          properties: {
            id: zone.id,
            limitKmh: zone.limitKmh,
            colour: palette[SOURCE_COLOURS[zone.source]],
          },
        })),
      ),
    [zones, palette],
  );
  function choose({ properties }: Feature): void {
    const zone = zones.find(({ id }) => id === properties?.id);
    if (zone) onChoose?.(zone);
  }
  return (
    <GeoJsonLayers features={features} layers={layersIn(palette)} onClick={onChoose && choose} />
  );
}
