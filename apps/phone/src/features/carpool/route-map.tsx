import type { NamedPoint } from '@carpool/rules/carpool/trip';
import { toPoint } from '@carpool/rules/geo';
import type { Route } from '@carpool/rules/route';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/format';
import { MapView } from '../../platform/map/map-view';
import { Board } from '../../ui/board';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useTripWords } from './shared-words';

interface RouteMapProps {
  route: Route;
  /** The origin, the stops and the destination. */
  points: NamedPoint[];
  /** Where passengers ask to be picked up. */
  pickups?: NamedPoint[];
}

/** A still map of a route, so that a thumb on it scrolls the page, with its length beneath. */
export function RouteMap({ route, points, pickups = [] }: RouteMapProps): ReactNode {
  const t = useTripWords();
  const format = useFormat();
  const distance = format.distance(route.distanceM);
  const last = points.length - 1;
  const pins = [
    ...pickups.map((point) => ({ ...point, icon: 'user', tone: 'sun' }) as const),
    ...points.map((point, index) => {
      if (index === 0) return { ...point, icon: 'car', tone: 'lagoon' } as const;
      if (index === last) return { ...point, icon: 'flag', tone: 'coral' } as const;
      return { ...point, text: String(index), tone: 'board' } as const;
    }),
  ]
    .map((pin, index) => ({ ...pin, id: String(index) }))
    // Later pins are drawn on top, and a nearby stop must not hide an end.
    .sort((a, b) => Number('icon' in a) - Number('icon' in b));
  return (
    <Board flush>
      <MapView
        label={t('routeMap')}
        interactive={false}
        route={route}
        pins={pins}
        camera={{ kind: 'fit', points: [...pins, ...route.geometry.map(toPoint)] }}
        style={styles.map}
      />
      <Text variant="caption" color="textMuted" style={styles.length}>
        {route.kind === 'road'
          ? t('byRoad', { distance, duration: format.duration(route.durationS) })
          : t('straight', { distance })}
      </Text>
    </Board>
  );
}

const styles = StyleSheet.create({
  map: { height: 200 },
  length: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
