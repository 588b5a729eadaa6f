import { newer, type Place } from '@carpool/rules/place';
import type { ReactNode } from 'react';
import { useNavigation } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { useHeldPlaces, useLivePlaces, useMyStations } from '../places/queries';
import { SignedInOnly } from '../sign-in/parts';
import { Station } from './station';
import { useT } from './words';

/** A colleague may be changing the same station from another phone. */
function LiveStations({ listed }: { listed: Place[] }): ReactNode {
  const { places } = useHeldPlaces();
  useLivePlaces(listed.map(({ id }) => id));
  return listed.map((place) => (
    <Station key={place.id} place={newer(places.get(place.id), place)} />
  ));
}

export function StationScreen(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const stations = useMyStations({ always: true });
  const find = { label: t('find'), onPress: () => navigation.navigate('Places') };
  return (
    <Screen title={t('title')} onRefresh={stations.refetch}>
      <SignedInOnly icon="fuel" title={t('guestTitle')} body={t('guestBody')}>
        <Loaded
          query={stations}
          empty={(listed) =>
            listed.length === 0 && {
              icon: 'fuel',
              title: t('emptyTitle'),
              body: t('emptyBody'),
              action: find,
            }
          }
        >
          {(listed) => <LiveStations listed={listed} />}
        </Loaded>
      </SignedInOnly>
    </Screen>
  );
}
