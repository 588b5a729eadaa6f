import type { Zone } from '@carpool/contract/zones/schemas';
import type { Feature } from 'geojson';
import type { ExpressionSpecification } from 'maplibre-gl';
import { useMemo, type ReactNode } from 'react';
import { GeoJsonLayers, LABEL_FONT, type Layer } from '../../ui/map/geojson-layers';
import { usePalette, type Palette } from '../../ui/palette';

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
  return [
    { type: 'fill', filter: isArea, paint: { 'fill-color': colour, 'fill-opacity': 0.15 } },
    { type: 'line', paint: { 'line-color': colour, 'line-width': 3 } },
    { type: 'symbol', filter: isArea, layout: label, paint: lettering },
    {
      type: 'symbol',
      filter: ['!', isArea],
      layout: { ...label, 'symbol-placement': 'line', 'text-rotation-alignment': 'viewport' },
      paint: lettering,
    },
  ];
}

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
      zones.toReversed().map(({ id, geometry, limitKmh, source }): Feature => ({
        type: 'Feature',
        geometry,
        properties: { id, limitKmh, colour: palette[SOURCE_COLOURS[source]] },
      })),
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
