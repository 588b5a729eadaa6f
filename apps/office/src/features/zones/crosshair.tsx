import type { LngLat } from '@carpool/rules/geo';
import { Center } from '@mantine/core';
import { IconCrosshair } from '@tabler/icons-react';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useMap } from '../../ui/map/map-context';

/** Drawing without a mouse: the arrow keys move the map, and Space takes the point at its centre. */
export function Crosshair({ onPoint }: { onPoint: (point: LngLat) => void }): ReactNode {
  const map = useMap();
  const [aiming, setAiming] = useState(false);
  const take = useEffectEvent(onPoint);

  useEffect(() => {
    const canvas = map.getCanvas();
    const listening = new AbortController();
    const { signal } = listening;
    const follow = (): void => setAiming(canvas.matches(':focus-visible'));
    for (const type of ['focus', 'blur', 'keyup'])
      canvas.addEventListener(type, follow, { signal });
    canvas.addEventListener(
      'keydown',
      (event) => {
        if (event.key !== ' ') return;
        event.preventDefault();
        take(map.getCenter().toArray());
      },
      { signal },
    );
    return () => listening.abort();
  }, [map]);

  return (
    aiming && (
      <Center pos="absolute" inset={0} style={{ pointerEvents: 'none' }}>
        <IconCrosshair size={36} stroke={2.25} />
      </Center>
    )
  );
}
