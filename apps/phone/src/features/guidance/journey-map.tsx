import type { Point } from '@carpool/rules/geo';
import { pointAlong } from '@carpool/rules/line';
import { straightRoute } from '@carpool/rules/route';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MapView, type Camera, type Pin } from '../../platform/map/map-view';
import type { Destination, JourneyState } from './journey';
import { useT } from './words';

type Vehicle = Point & { heading?: number };

/** On the road's own line while on course, which hides the GPS's jitter. */
function vehicleOf({ reading, plan, progress }: JourneyState): Vehicle | undefined {
  if (plan?.route.kind === 'road' && progress.status === 'on_course' && progress.strays === 0) {
    const { headingDeg, ...point } = pointAlong(plan.line, progress.alongM);
    return { ...point, heading: headingDeg };
  }
  const heading = progress.course?.headingDeg ?? undefined;
  return reading ? { lat: reading.lat, lng: reading.lng, heading } : undefined;
}

function cameraFor({ plan, progress }: JourneyState, vehicle: Vehicle): Camera {
  if (plan?.route.kind === 'straight' && vehicle.heading === undefined) {
    return { kind: 'fit', points: [vehicle, pointAlong(plan.line, plan.line.lengthM)] };
  }
  const adrift = progress.status === 'joining' || progress.status === 'off_course';
  return plan && adrift
    ? { kind: 'fit', points: [vehicle, pointAlong(plan.line, progress.alongM)] }
    : { kind: 'follow', point: vehicle, heading: vehicle.heading };
}

interface JourneyMapProps {
  state: JourneyState;
  destination: Destination;
}

export function JourneyMap({ state, destination }: JourneyMapProps): ReactNode {
  const t = useT();
  const vehicle = vehicleOf(state);
  const route = state.plan?.route;
  const pins = useMemo(
    (): Pin[] => [{ ...destination, id: 'destination', icon: 'flag', tone: 'coral' }],
    [destination],
  );
  return (
    <MapView
      label={t('map')}
      subject="journey"
      pins={pins}
      user={vehicle}
      route={route?.kind === 'straight' && vehicle ? straightRoute([vehicle, destination]) : route}
      camera={vehicle ? cameraFor(state, vehicle) : { kind: 'centre', point: destination }}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({ map: { flex: 1, minHeight: 144 } });
