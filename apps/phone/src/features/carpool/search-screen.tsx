import { VEHICLE_SEATS } from '@carpool/contract/drivers/schemas';
import { ApiError } from '@carpool/contract/errors';
import { isSamePlace, passengerSeats } from '@carpool/rules/carpool/trip';
import { wallClock } from '@carpool/rules/country';
import { useState, type ReactNode } from 'react';
import { errorText } from '../../i18n/errors';
import { Button, IconButton } from '../../ui/button';
import type { ScreenProps } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { Stepper } from '../../ui/stepper';
import { useServerNow } from '../../ui/use-server-now';
import { PlaceField } from './place-field';
import { rememberJourney, useRecent } from './recent';
import { MyAlerts, RecentJourneys } from './saved-searches';
import { toParams, type Search } from './search-params';
import { useTripWords } from './shared-words';
import { WhenFields } from './when-fields';
import { useT } from './words';

export function SearchScreen({ navigation }: ScreenProps<'CarpoolSearch'>): ReactNode {
  const t = useT();
  const shared = useTripWords();
  const [draft, setDraft] = useState<Partial<Search>>(() => useRecent.getState().journeys[0] ?? {});
  const [tried, setTried] = useState(false);
  const change = (changes: Partial<Search>): void => setDraft({ ...draft, ...changes });

  const { from, to, seats = 1 } = draft;
  const country = from?.country ?? 'BJ';
  const today = wallClock(useServerNow(), country).date;
  const date = draft.date && draft.date > today ? draft.date : today;
  const missing = tried ? t('missingPlace') : undefined;
  const same = from && to && isSamePlace(from, to);

  function search(changes: Partial<Search> = {}): void {
    const { from, to, ...rest } = { ...draft, seats, date, ...changes };
    setTried(true);
    if (!from || !to || isSamePlace(from, to)) return;
    change(changes);
    rememberJourney({ from, to });
    navigation.navigate('TripResults', toParams({ ...rest, from, to }));
  }

  return (
    <Screen
      title={t('carpool')}
      actions={
        <IconButton
          icon="ticket"
          label={t('myBookings')}
          onPress={() => navigation.navigate('MyBookings')}
        />
      }
      footer={<Button icon="search" label={t('search')} onPress={search} />}
    >
      <Stack row>
        <Stack grow>
          <PlaceField
            icon="locate"
            label={shared('from')}
            value={from}
            error={from ? undefined : missing}
            onChange={(point) => change({ from: point })}
          />
          <PlaceField
            icon="flag"
            label={shared('to')}
            value={to}
            near={from}
            error={same ? errorText(new ApiError('same_place')) : to ? undefined : missing}
            onChange={(point) => change({ to: point })}
          />
        </Stack>
        <IconButton
          icon="swap"
          paint="sun"
          label={t('swap')}
          onPress={() => change({ from: to, to: from })}
        />
      </Stack>
      <WhenFields value={{ ...draft, date }} country={country} onChange={change} />
      <Stepper
        label={t('seats')}
        value={seats}
        min={1}
        max={passengerSeats(VEHICLE_SEATS.max)}
        onChange={(count) => change({ seats: count })}
      />
      <MyAlerts onOpen={search} />
      <RecentJourneys onOpen={search} />
    </Screen>
  );
}
