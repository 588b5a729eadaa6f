import type { LngLat } from '@carpool/rules/geo';
import { Stack, TextInput } from '@mantine/core';
import { Marker } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMap } from '../../ui/map/map-context';
import { MapView } from '../../ui/map/map-view';
import { usePalette } from '../../ui/palette';
import { formatPosition, parsePosition } from '../../ui/position-text';
import type { PlaceFormState } from './place-values';

function Pin({
  position,
  onMove,
}: {
  position: LngLat | null;
  onMove: (to: LngLat) => void;
}): null {
  const map = useMap();
  const { coral } = usePalette();
  const [marker] = useState(() => new Marker({ color: coral, draggable: true }));
  const move = useEffectEvent(onMove);
  const [lng, lat] = position ?? [];

  useEffect(() => {
    const subscriptions = [
      map.on('click', ({ lngLat }) => move(lngLat.toArray())),
      marker.on('dragend', () => move(marker.getLngLat().toArray())),
    ];
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [map, marker]);

  useEffect(() => {
    if (lng === undefined || lat === undefined) return;
    marker.setLngLat([lng, lat]).addTo(map);
    if (!map.getBounds().contains([lng, lat])) map.jumpTo({ center: [lng, lat] });
    return () => void marker.remove();
  }, [map, marker, lng, lat]);

  return null;
}

export function PositionField({ form }: { form: PlaceFormState }): ReactNode {
  const { t } = useTranslation('places');
  const position = parsePosition(form.values.position);
  return (
    <Stack gap="xs">
      <TextInput
        label={t('position.label')}
        description={t('position.hint')}
        {...form.getInputProps('position')}
      />
      <MapView
        h={{ base: 260, lg: 340 }}
        start={position ? { center: position, zoom: 14 } : undefined}
      >
        <Pin
          position={position}
          onMove={(to) => form.setFieldValue('position', formatPosition(to))}
        />
      </MapView>
    </Stack>
  );
}
