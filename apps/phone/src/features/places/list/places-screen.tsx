import { toQueryPoint } from '@carpool/contract/shapes';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../../api/online';
import { IconButton } from '../../../ui/button';
import type { ScreenProps } from '../../../ui/navigation';
import { Screen } from '../../../ui/screen';
import { OfflineTag } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { makeStyles, shape } from '../../../ui/theme';
import { useLargeText } from '../../../ui/use-large-text';
import { LocationBanner } from '../location-banner';
import { MapSheet, type Snap } from '../map-sheet';
import type { PlacesParams } from './params';
import { useTerms } from '../terms';
import { useOrigin } from '../use-origin';
import { EmptyList } from './empty-list';
import { CategoryChips, ServiceChips } from './filters';
import { PlaceList } from './place-list';
import { PlacesMap } from './places-map';
import { SearchSheet } from './search-sheet';
import { useListing } from './use-listing';
import { useRequest, type ListRequest } from './use-request';
import { useT } from './words';

const PAGE = 30;
/** A position usually comes within this. Until then a list by name would only flash by. */
const LOCATING_MS = 2000;

const toParams = ({ filter, name, town }: ListRequest): PlacesParams => ({
  category: filter.category,
  service: filter.service,
  available: filter.available ? 'true' : undefined,
  query: name,
  town: town?.name,
  at: town && toQueryPoint(town),
});

function useElapsed(ms: number): boolean {
  const [elapsed, setElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setElapsed(true), ms);
    return () => clearTimeout(timer);
  }, [ms]);
  return elapsed;
}

export function PlacesScreen({ route, navigation }: ScreenProps<'Places'>): ReactNode {
  const t = useT();
  const terms = useTerms();
  const styles = useStyles();
  const large = useLargeText();
  const online = useOnline();
  const whereabouts = useOrigin();
  const { position, status, abroad } = whereabouts;
  const request = useRequest(route.params ?? {}, position);
  const { filter, town } = request;
  const origin = town ?? position;
  const [limit, setLimit] = useState(PAGE);
  const { matches, rows, waiting, error, syncedAt } = useListing(request, origin, limit);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [chosenSnap, setSnap] = useState<Snap>();
  const [searching, setSearching] = useState(false);

  const locating = !origin && status === 'locating';
  const lost = !origin && !locating;
  const holding = !useElapsed(LOCATING_MS) && locating;
  const subject = JSON.stringify([toParams(request), !origin]);
  const count = matches.length;
  // With no position or nothing to show, the explanation matters more than the map.
  const explaining = lost || (count === 0 && (!waiting || error));
  const snap = chosenSnap ?? (explaining || large ? 'full' : 'half');

  function change(next: ListRequest, typed?: PlacesParams): void {
    setLimit(PAGE);
    setSelectedId(null);
    navigation.setParams({ ...toParams(next), ...typed });
  }
  const open = (id: string): void =>
    navigation.navigate('PlaceDetail', { id, service: filter.service });
  function select(id: string | null): void {
    if (id && id === selectedId) return open(id);
    setSelectedId(id);
    if (id) setSnap('half');
  }

  return (
    <Screen
      fill
      title={filter.category ? terms(`category.${filter.category}`) : t('title')}
      actions={<IconButton icon="search" label={t('search')} onPress={() => setSearching(true)} />}
    >
      <View style={styles.categories}>
        <CategoryChips request={request} onChange={change} />
      </View>
      <MapSheet
        snap={snap}
        half={0.6}
        onSnap={setSnap}
        map={(covered) => (
          <PlacesMap
            {...{ matches, rows, origin, subject, selectedId, covered }}
            position={abroad ? null : position}
            service={filter.service}
            onSelect={select}
          />
        )}
        summary={
          online ? (
            <Text variant="label" aria-live="polite">
              {locating
                ? t('locating')
                : count > 0 && t(origin ? 'byDistance' : 'byName', { count })}
            </Text>
          ) : (
            <OfflineTag updatedAtMs={syncedAt} />
          )
        }
        filters={<ServiceChips request={request} onChange={change} />}
      >
        <PlaceList
          rows={holding ? [] : rows}
          origin={origin}
          selected={selectedId ? matches.find(({ id }) => id === selectedId) : undefined}
          subject={subject}
          header={
            lost || (abroad && !town) ? (
              <LocationBanner {...whereabouts} consequence={t('sortedByName')} />
            ) : null
          }
          empty={
            <EmptyList
              {...{ request, error }}
              waiting={waiting || holding}
              onClear={() => change({ filter: { category: filter.category }, town })}
            />
          }
          onOpen={open}
          onEndReached={() => setLimit(Math.max(limit, rows.length + PAGE))}
        />
      </MapSheet>
      {searching && (
        <SearchSheet
          // A town keeps the filters; typed text may name something outside them.
          onSearch={(typed) => change(typed.town ? { filter } : { filter: {}, town }, typed)}
          onClose={() => setSearching(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  categories: { paddingVertical: 2, borderBottomWidth: shape.outline, borderColor: colors.outline },
}));
