import type { DriverTrip } from '@carpool/contract/carpool/schemas';
import { ACTIVE_STATUSES } from '@carpool/rules/carpool/booking';
import { seatsTaken } from '@carpool/rules/carpool/trip';
import { useState, type ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { PressableBoard } from '../../ui/board';
import { useNavigation } from '../../ui/navigation';
import { PagedList } from '../../ui/paged-list';
import { Section } from '../../ui/section';
import { Rule, Stack } from '../../ui/stack';
import { Notice } from '../../ui/states';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { DayLine, endsOf, Timeline, TripBadge, WhenChips } from '../carpool/parts';
import { useMyTrips, type When } from '../carpool/queries';
import { useDriverTripWords } from './driver-trip-words';
import { FirstSteps, useMissing } from './first-steps';
import { RequestCard } from './request-card';
import { useT } from './words';

/** A trip, and under it the requests to answer, then the passengers to call. */
function MyTrip({ trip }: { trip: DriverTrip }): ReactNode {
  const t = useDriverTripWords();
  const format = useFormat();
  const navigation = useNavigation();
  const ends = endsOf(trip);
  const active = ACTIVE_STATUSES.flatMap((wanted) =>
    trip.requests.filter(({ status }) => status === wanted),
  );
  return (
    <Stack>
      <PressableBoard
        label={null}
        onPress={() => navigation.navigate('DriverTrip', { id: trip.id })}
      >
        <DayLine start={ends[0]} badge={<TripBadge trip={trip} />} />
        <Timeline trip={trip} points={ends} />
        <Rule />
        <Stack row wrap justify="space-between">
          <Text variant="caption" color="textMuted">
            {t('passengersOnBoard', { count: seatsTaken(trip) })}
          </Text>
          <Text variant="label">{format.money(trip.priceXof)}</Text>
        </Stack>
      </PressableBoard>
      {active.map((request) => (
        <Stack key={request.id} style={{ marginLeft: space.lg }}>
          <RequestCard brief trip={trip} request={request} />
        </Stack>
      ))}
    </Stack>
  );
}

export function TripsTab(): ReactNode {
  const t = useDriverTripWords();
  const area = useT();
  const [when, setWhen] = useState<When>('upcoming');
  const missing = useMissing();
  return (
    <PagedList
      query={useMyTrips(when)}
      header={
        <>
          {missing && (
            <Section title={area('beforePublishing')}>
              <FirstSteps {...missing} />
            </Section>
          )}
          <WhenChips label={t('myTrips')} value={when} onChange={setWhen} />
        </>
      }
      empty={
        missing ? (
          <Text color="textMuted">{t(when === 'past' ? 'noPast' : 'noUpcoming')}</Text>
        ) : (
          <Notice
            icon="road"
            title={t(when === 'past' ? 'noPast' : 'noUpcoming')}
            body={t('noTripsBody')}
          />
        )
      }
    >
      {(trip) => <MyTrip trip={trip} />}
    </PagedList>
  );
}
