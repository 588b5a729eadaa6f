import { distanceM, type LngLat, type Point } from '@carpool/rules/geo';
import { useMemo, useState, type ReactNode } from 'react';
import { useLiveTopics } from '../../api/live';
import { useNavigation } from '../../ui/navigation';
import { OnMyWay } from '../places/parts';
import type { Destination } from './journey';
import { say } from './voice';

/** Stations are kilometres apart, so their list need not follow every reading. */
const REFRESH_EVERY_M = 100;

interface StationsAheadProps {
  geometry: LngLat[];
  position: Point | null;
  destination: Destination;
}

export function StationsAhead({ geometry, position, destination }: StationsAheadProps): ReactNode {
  const navigation = useNavigation();
  const { placeId } = destination;
  // The voice goes on with the screen off, and must still hear of the station running out.
  useLiveTopics(placeId ? [`place:${placeId}`] : [], { inBackground: true });
  const [from, setFrom] = useState(position);
  if (position && (!from || distanceM(from, position) >= REFRESH_EVERY_M)) setFrom(position);
  return useMemo(
    () => (
      <OnMyWay
        route={geometry}
        position={from}
        destinationPlaceId={destination.placeId}
        service={destination.service}
        onRunOut={say}
        onChoose={({ id, name, lat, lng, service }) =>
          navigation.setParams({ lat, lng, label: name, placeId: id, service })
        }
      />
    ),
    [geometry, from, destination, navigation],
  );
}
