import type { FoundTrip } from '@carpool/contract/carpool/schemas';
import type { NamedPoint } from '@carpool/rules/carpool/trip';
import { wallClock } from '@carpool/rules/country';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { Badge } from '../../ui/badge';
import { PressableBoard } from '../../ui/board';
import { Rule, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { Person } from './person';
import { Price } from './price';
import { SAME_TOWN_M, WORTH_TELLING_M } from './ride';
import type { Search } from './search-params';
import { useTripWords } from './shared-words';
import { Timeline, type Moment } from './timeline';
import { useT } from './words';

interface TripCardProps {
  trip: FoundTrip;
  search: Search;
  onPress: () => void;
}

export function TripCard({ trip, search, onPress }: TripCardProps): ReactNode {
  const t = useT();
  const shared = useTripWords();
  const format = useFormat();

  function momentOf(meeting: FoundTrip['pickup'], wanted: NamedPoint): Moment {
    const distance = format.distance(meeting.gapM);
    const gap = meeting.label
      ? t('gap', { distance, place: wanted.label })
      : t('passesBy', { distance });
    const elsewhere = meeting.label !== wanted.label || meeting.gapM >= SAME_TOWN_M;
    const note = elsewhere && meeting.gapM >= WORTH_TELLING_M ? gap : undefined;
    return { ...meeting, label: meeting.label ?? wanted.label, note };
  }

  const { pickup, dropoff } = trip;
  const partOfTheWay = pickup.label !== trip.fromLabel || dropoff.label !== trip.toLabel;
  // A window that crosses midnight also finds the next day's trips.
  const { date } = wallClock(Date.parse(pickup.at), pickup.country);
  return (
    <PressableBoard label={null} onPress={onPress}>
      {date !== search.date && <Badge tone="notice" icon="calendar" label={format.date(date)} />}
      <Timeline
        trip={trip}
        points={[momentOf(pickup, search.from), momentOf(dropoff, search.to)]}
      />
      {(partOfTheWay || trip.sample) && (
        <Stack row wrap gap="xs" justify="space-between">
          {partOfTheWay && (
            <Text variant="caption" color="textMuted" style={{ flexShrink: 1 }}>
              {t('via', { from: trip.fromLabel, to: trip.toLabel })}
            </Text>
          )}
          {trip.sample && <Badge tone="notice" label={shared('sample')} />}
        </Stack>
      )}
      <Rule />
      <Person
        name={trip.driver.firstName}
        rating={trip.driver}
        after={<Price xof={trip.priceXof} note={shared('seatsLeft', { count: trip.seatsLeft })} />}
      />
    </PressableBoard>
  );
}
