import { toLngLat, type LngLat, type Point } from '@carpool/rules/geo';
import type { Category, Place } from '@carpool/rules/place';
import { Box } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import type { Feature } from 'geojson';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { useReply } from '../../api/hooks';
import { framePoints } from '../../ui/map/frame-points';
import { GeoJsonLayers, LABEL_FONT, type Layer } from '../../ui/map/geojson-layers';
import { useMap } from '../../ui/map/map-context';
import { MapView, type View } from '../../ui/map/map-view';
import { usePalette, type Palette } from '../../ui/palette';

const layersIn = ({ coral, lagoon, onPaint, text, board }: Palette): Layer[] => [
  {
    type: 'circle',
    paint: {
      'circle-color': ['case', ['has', 'count'], lagoon, coral],
      'circle-radius': ['step', ['coalesce', ['get', 'count'], 1], 7, 2, 12, 100, 16, 1000, 21],
      'circle-stroke-color': onPaint,
      'circle-stroke-width': 2,
    },
  },
  {
    type: 'symbol',
    filter: ['has', 'count'],
    layout: {
      'text-field': ['get', 'count'],
      'text-font': LABEL_FONT,
      'text-size': 12,
      'text-allow-overlap': true,
    },
    paint: { 'text-color': onPaint },
  },
  {
    type: 'symbol',
    filter: ['has', 'name'],
    minzoom: 12,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': LABEL_FONT,
      'text-size': 12,
      'text-anchor': 'top',
      'text-offset': [0, 0.8],
    },
    paint: { 'text-color': text, 'text-halo-color': board, 'text-halo-width': 1.5 },
  },
];

const toFeature = (point: Point): Feature => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: toLngLat(point) },
  properties: point,
});

interface Props {
  category?: Category;
  /** A search's results, which the map then shows alone. */
  found?: Place[];
}

function Pins({ view, category, found }: Props & { view: View }): ReactNode {
  const map = useMap();
  const navigate = useNavigate();
  const [west, south, east, north] = view.bounds;
  const inView = useReply(
    'adminPlacesMap',
    { query: { west, south, east, north, category } },
    { enabled: !found, placeholderData: keepPreviousData },
  ).data;
  const features = useMemo(
    () => (found ?? [...(inView?.clusters ?? []), ...(inView?.places ?? [])]).map(toFeature),
    [found, inView],
  );
  useEffect(() => framePoints(map, found?.map(toLngLat) ?? []), [map, found]);

  function open({ properties, geometry }: Feature): void {
    if (properties?.id) void navigate(`/places/${properties.id}`);
    else if (geometry.type === 'Point')
      map.easeTo({ center: geometry.coordinates as LngLat, zoom: map.getZoom() + 2 });
  }

  return (
    <GeoJsonLayers clustered features={features} layers={layersIn(usePalette())} onClick={open} />
  );
}

export function PlacesMap(props: Props): ReactNode {
  const [view, setView] = useState<View>();
  return (
    <Box pos="sticky" top={16}>
      <MapView h={{ base: 260, lg: 'calc(100dvh - 13rem)' }} onView={setView}>
        {view && <Pins view={view} {...props} />}
      </MapView>
    </Box>
  );
}
