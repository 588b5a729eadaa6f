import type { Map as MapLibre } from 'maplibre-gl';
import { createContext, use } from 'react';

export const MapContext = createContext<MapLibre | null>(null);

/** The map around a component. Its style has loaded. */
export function useMap(): MapLibre {
  const map = use(MapContext);
  if (!map) throw new Error('Expected a MapView above');
  return map;
}
