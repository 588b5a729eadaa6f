import type { ReactNode } from 'react';
import type { ScreenProps } from '../../ui/navigation';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { Notice } from '../../ui/states';
import { NoTrips } from './no-trips';
import { useTripSearch } from './passenger-queries';
import { readSearch, toParams, type Search } from './search-params';
import { TripCard } from './trip-card';
import { WhenFields } from './when-fields';
import { useT } from './words';

type Props = ScreenProps<'TripResults'>;

function Results({
  search,
  navigation,
}: { search: Search } & Pick<Props, 'navigation'>): ReactNode {
  const query = useTripSearch(search);
  const { from, to, seats } = toParams(search);
  const change = (changes: Partial<Search>): void =>
    navigation.setParams(toParams({ ...search, ...changes }));
  return (
    <Screen fill title={`${search.from.label} – ${search.to.label}`}>
      <PagedList
        query={query}
        header={<WhenFields value={search} country={search.from.country} onChange={change} />}
        empty={
          <NoTrips search={search} otherDays={query.data?.pages[0]?.otherDays} onChange={change} />
        }
      >
        {(trip) => (
          <TripCard
            trip={trip}
            search={search}
            onPress={() => navigation.navigate('TripDetail', { id: trip.id, from, to, seats })}
          />
        )}
      </PagedList>
    </Screen>
  );
}

export function ResultsScreen({ route, navigation }: Props): ReactNode {
  const t = useT();
  const search = readSearch(route.params);
  if (search) return <Results search={search} navigation={navigation} />;
  return (
    <Screen title={t('results')}>
      <Notice
        icon="search"
        title={t('badLink')}
        action={{ label: t('findTrip'), onPress: () => navigation.replace('CarpoolSearch') }}
      />
    </Screen>
  );
}
