import { distanceM, toPoint, type Point } from '@carpool/rules/geo';
import type { Stop } from '@carpool/rules/on-my-way';
import { placeName, type Place, type ServiceType } from '@carpool/rules/place';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRoute } from '../../../api/route-provider';
import { useLanguage } from '../../../i18n/language';
import { MapView } from '../../../platform/map/map-view';
import { useNavigation, type ScreenProps } from '../../../ui/navigation';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { SkeletonCards } from '../../../ui/skeleton';
import { Stack } from '../../../ui/stack';
import { space } from '../../../ui/theme';
import { LocationBanner } from '../location-banner';
import { MapSheet, type Snap } from '../map-sheet';
import { CopyAge, WithPlace } from '../with-place';
import { placePin } from '../place-pin';
import { useOrigin } from '../use-origin';
import { NavigateButton } from './navigate-button';
import { RouteSummary } from './route-summary';
import { NoStops, RunOutOffer, StopCard, WantedChips } from './stops';
import { knownService, useCountedOn, useRunOut, useStops, useWantedService } from './use-drive';
import { useT } from './words';

/** GPS wanders, and each new start would cost another route. */
const MOVED_M = 300;

function useStart(position: Point | null): Point | null {
  const [start, setStart] = useState(position);
  if (position && (!start || distanceM(start, position) > MOVED_M)) setStart(position);
  return start;
}

function RoutePreview({ place, service }: { place: Place; service?: ServiceType }): ReactNode {
  const t = useT();
  const language = useLanguage();
  const navigation = useNavigation();
  const whereabouts = useOrigin();
  const start = useStart(whereabouts.position);
  const answer = useRoute(start && [start, place]);
  const geometry = answer.route?.geometry;
  const [type, setType] = useWantedService(service);
  const stops = useStops({ geometry, position: null }, type);
  const runOut = useRunOut({ geometry, position: start }, place, useCountedOn(place, service));
  const [snap, setSnap] = useState<Snap>('half');

  const name = placeName(place, language);
  const planning = answer.isPending || whereabouts.status === 'locating';
  const points = useMemo(
    () => [place, ...(start ? [start] : []), ...(geometry?.map(toPoint) ?? [])],
    [place, start, geometry],
  );
  const pins = [
    { ...placePin(place, language), icon: 'flag', tone: 'coral' } as const,
    ...stops
      .filter((stop) => stop.place !== place)
      .map((stop) => ({ ...placePin(stop.place, language, type), dot: true })),
  ];
  const open = (id: string): void => navigation.push('PlaceDetail', { id, service: type });
  const reroute = (stop: Stop): void =>
    navigation.replace('PlaceRoute', { id: stop.place.id, service: stop.service.type });

  const header = (
    <Stack gap="sm" style={styles.header}>
      <CopyAge />
      <LocationBanner {...whereabouts} consequence={t('needsPosition')} />
      {runOut && <RunOutOffer runOut={runOut} onPress={reroute} />}
      {geometry && (
        <Section title={t('onMyWay')}>
          <WantedChips value={type} onChange={setType} />
        </Section>
      )}
      {geometry && stops.length === 0 && <NoStops type={type} />}
      {planning && <SkeletonCards count={1} />}
    </Stack>
  );

  return (
    <Screen
      fill
      title={t('route')}
      footer={<NavigateButton place={place} service={service} from={start} />}
    >
      <MapSheet
        snap={snap}
        half={0.46}
        onSnap={setSnap}
        summary={<RouteSummary {...answer} isPending={planning} />}
        map={(covered) => (
          <MapView
            label={t('map', { place: name })}
            camera={{ kind: 'fit', points }}
            route={answer.route}
            pins={pins}
            selectedId={place.id}
            user={start}
            padding={{ bottom: covered }}
            onPinPress={open}
            style={StyleSheet.absoluteFill}
          />
        )}
      >
        <FlashList
          data={stops}
          keyExtractor={(stop) => stop.place.id}
          renderItem={({ item }) => (
            <View style={styles.row}>
              <StopCard
                stop={item}
                isDestination={item.place === place}
                onPress={() => open(item.place.id)}
              />
            </View>
          )}
          ListHeaderComponent={header}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </MapSheet>
    </Screen>
  );
}

export function RouteScreen({ route: { params } }: ScreenProps<'PlaceRoute'>): ReactNode {
  return (
    <WithPlace id={params.id} title={useT()('route')}>
      {(place) => <RoutePreview place={place} service={knownService(params.service)} />}
    </WithPlace>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  row: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
