import type { Feature } from 'geojson';
import type { GeoJSONSource, LayerSpecification, MapLayerMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useId } from 'react';
import { useMap } from './map-context';

type Unplaced<Spec> = Spec extends { source: string } ? Omit<Spec, 'id' | 'source'> : never;
export type Layer = Unplaced<LayerSpecification>;

/** A name that public styles serve. Without a glyph server the browser draws its own bold face. */
export const LABEL_FONT = ['Noto Sans Bold'];

interface Props {
  features: Feature[];
  /** Read once: a change of theme builds a new map. */
  layers: Layer[];
  /** Groups points that would overlap, adding up their `count`, which is 1 where absent. */
  clustered?: boolean;
  onClick?: (feature: Feature) => void;
}

export function GeoJsonLayers({ features, layers, clustered = false, onClick }: Props): null {
  const map = useMap();
  const source = useId();

  const addLayers = useEffectEvent(() =>
    layers.map((layer, index) => {
      map.addLayer({ ...layer, id: source + index, source });
      return source + index;
    }),
  );
  const click = useEffectEvent(({ features: [feature] = [] }: MapLayerMouseEvent) => {
    if (feature) onClick?.(feature);
  });
  const point = useEffectEvent((cursor: string) => {
    if (onClick) map.getCanvas().style.cursor = cursor;
  });

  useEffect(() => {
    map.addSource(source, {
      type: 'geojson',
      data: { type: 'FeatureCollection', features: [] },
      cluster: clustered,
      clusterRadius: 36,
      clusterMaxZoom: 14,
      clusterProperties: { count: ['+', ['coalesce', ['get', 'count'], 1]] },
    });
    const ids = addLayers();
    const subscriptions = [
      map.on('click', ids, (event) => click(event)),
      map.on('mouseenter', ids, () => point('pointer')),
      map.on('mouseleave', ids, () => point('')),
    ];
    return () => {
      for (const subscription of subscriptions) subscription.unsubscribe();
      for (const id of ids) map.removeLayer(id);
      map.removeSource(source);
    };
  }, [map, source, clustered]);

  useEffect(() => {
    void map.getSource<GeoJSONSource>(source)?.setData({ type: 'FeatureCollection', features });
  }, [map, source, features]);

  return null;
}
