import 'maplibre-gl/dist/maplibre-gl.css';
import { pathOf } from '@carpool/contract/client';
import { endpoints } from '@carpool/contract/endpoints';
import type { LngLat } from '@carpool/rules/geo';
import { Box, type BoxProps } from '@mantine/core';
import { Map as MapLibre, NavigationControl, setWorkerUrl, type MapOptions } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServiceInfo } from '../../api/hooks';
import { useScheme } from '../palette';
import { Empty } from '../states';
import { MapContext } from './map-context';
import { TownSearch } from './town-search';

setWorkerUrl(workerUrl);

interface Camera {
  center: LngLat;
  zoom: number;
}

export interface View {
  bounds: [west: number, south: number, east: number, north: number];
  zoom: number;
}

const BOTH_COUNTRIES: Partial<MapOptions> = {
  bounds: [-0.2, 6, 3.9, 12.5],
  // Clear of the search field above and the credits below.
  fitBoundsOptions: { padding: { top: 48, bottom: 44, left: 8, right: 8 } },
};

/** Where the last map was left, so that a new theme or a return to the page shows the same spot. */
let lastCamera: Camera | undefined;

interface Props extends Pick<BoxProps, 'h'> {
  start?: Camera;
  onView?: (view: View) => void;
  /** Layers and markers, mounted once the map is ready. */
  children: ReactNode;
}

function viewOf(map: MapLibre): View {
  const [southWest, northEast] = map.getBounds().toArray();
  return { bounds: [...southWest, ...northEast], zoom: map.getZoom() };
}

function Canvas({ styleUrl, start, onView, children }: Props & { styleUrl: string }): ReactNode {
  const { t } = useTranslation();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre | null>(null);
  const [failed, setFailed] = useState(false);

  const moved = useEffectEvent((moving: MapLibre) => {
    lastCamera = { center: moving.getCenter().toArray(), zoom: moving.getZoom() };
    onView?.(viewOf(moving));
  });
  const create = useEffectEvent(
    (element: HTMLElement) =>
      new MapLibre({
        ...(start ?? lastCamera ?? BOTH_COUNTRIES),
        container: element,
        style: styleUrl,
        maxBounds: [-15, -5, 20, 25],
        dragRotate: false,
        touchPitch: false,
        transformRequest: (url) => ({ url: new URL(url, location.origin).href }),
        locale: {
          'Map.Title': t('map.title'),
          'NavigationControl.ZoomIn': t('map.zoomIn'),
          'NavigationControl.ZoomOut': t('map.zoomOut'),
          'AttributionControl.ToggleAttribution': t('map.credits'),
        },
      }),
  );

  useEffect(() => {
    if (!container.current) return;
    try {
      const created = create(container.current);
      created.addControl(new NavigationControl({ showCompass: false }));
      created.on('error', () => setFailed(true));
      created.on('style.load', () => {
        setMap(created);
        // Not sooner: a map that failed is hidden, and would report an empty view.
        created.on('moveend', () => moved(created));
        moved(created);
      });
      // Children tidy up after their parent, and need the map to do so.
      return () => queueMicrotask(() => created.remove());
    } catch {
      // The browser has no WebGL.
      setFailed(true);
    }
  }, []);

  return (
    <>
      <Box ref={container} h="100%" hidden={failed && !map} />
      {failed && !map && <Empty>{t('map.failed')}</Empty>}
      {map && (
        <MapContext value={map}>
          <TownSearch />
          {children}
        </MapContext>
      )}
    </>
  );
}

export function MapView({ h, ...props }: Props): ReactNode {
  const { i18n } = useTranslation();
  const theme = useScheme();
  const info = useServiceInfo();
  const styleUrl = info.data?.mapStyleUrl ?? pathOf(endpoints.mapStyle, { query: { theme } });
  return (
    <Box className="board" h={h} pos="relative" style={{ overflow: 'clip', isolation: 'isolate' }}>
      {!info.isPending && <Canvas key={theme + i18n.language} styleUrl={styleUrl} {...props} />}
    </Box>
  );
}
