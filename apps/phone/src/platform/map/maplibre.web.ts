import type { Colors } from '@carpool/contract/palette';
import type * as MapLibre from 'maplibre-gl';
import { ROUTE_CASING_WIDTH, ROUTE_WIDTH, type SurfaceProps } from './surface-props';

export type Library = typeof MapLibre;

function loadStylesheet(href: string): Promise<unknown> {
  return new Promise((onload, onerror) => {
    const link = document.createElement('link');
    document.head.append(Object.assign(link, { rel: 'stylesheet', href, onload, onerror }));
  });
}

async function load(): Promise<Library> {
  const library = await import('maplibre-gl');
  const folder = `/app/maplibre-${library.getVersion()}`;
  library.setWorkerUrl(`${folder}/maplibre-gl-worker.mjs`);
  await loadStylesheet(`${folder}/maplibre-gl.css`);
  return library;
}

let loading: Promise<Library> | undefined;

/** MapLibre is larger than the rest of the app, so it is fetched when a map is first shown. */
export const loadMapLibre = (): Promise<Library> =>
  (loading ??= load().catch((error: unknown) => {
    loading = undefined;
    throw error;
  }));

const ROUTE = 'app-route';
const CASING = 'app-route-casing';

/** Draws the route over the base map, until the returned function is called. */
export function drawRoute(
  map: MapLibre.Map,
  { geometry, kind }: NonNullable<SurfaceProps['route']>,
  colors: Colors,
): () => void {
  const layer = {
    type: 'line',
    source: ROUTE,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
  } as const;
  const dashes = kind === 'straight' && { 'line-dasharray': [0.2, 2] };
  map.addSource(ROUTE, { type: 'geojson', data: { type: 'LineString', coordinates: geometry } });
  map.addLayer({
    ...layer,
    id: CASING,
    paint: { 'line-color': colors.board, 'line-width': ROUTE_CASING_WIDTH },
  });
  map.addLayer({
    ...layer,
    id: ROUTE,
    paint: { 'line-color': colors.link, 'line-width': ROUTE_WIDTH, ...dashes },
  });
  return () => {
    // The map itself may have gone first.
    if (map.getCanvas().isConnected) map.removeLayer(ROUTE).removeLayer(CASING).removeSource(ROUTE);
  };
}

/** The credits that the style's sources ask for, as plain text. */
export function creditsOf(map: MapLibre.Map): string[] {
  return Object.keys(map.getStyle().sources)
    .map((id) => new DOMParser().parseFromString(map.getSource(id)?.attribution ?? '', 'text/html'))
    .map(({ body }) => body.textContent.trim())
    .filter(Boolean);
}
