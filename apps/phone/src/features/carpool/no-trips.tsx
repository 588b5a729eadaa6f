import type { TripResults } from '@carpool/contract/carpool/schemas';
import { isSamePlace } from '@carpool/rules/carpool/trip';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { Banner } from '../../ui/banner';
import { PressableBoard } from '../../ui/board';
import { Button } from '../../ui/button';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { toast } from '../../ui/toast';
import { offerPush } from '../notifications/queries';
import { ensureSignedIn } from '../sign-in/parts';
import { useAlerts, useCreateAlert, useDeleteAlert } from './passenger-queries';
import { searchOf } from './saved-searches';
import type { Search } from './search-params';
import { ANY_TIME, rangeText } from './when-fields';
import { useT } from './words';

function AlertSwitch({ search }: { search: Search }): ReactNode {
  const t = useT();
  const create = useCreateAlert();
  const remove = useDeleteAlert();
  const alert = useAlerts().find(
    (each) =>
      isSamePlace(each.from, search.from) &&
      isSamePlace(each.to, search.to) &&
      each.date === search.date &&
      rangeText(searchOf(each)) === rangeText(search),
  );
  if (alert) {
    const onPress = (): void => remove.mutate(alert.id, { onError: toast.error });
    const action = { label: t('alertOff'), busy: remove.isPending, onPress };
    return <Banner tone="accent" icon="bell" text={t('alertSet')} action={action} />;
  }
  function ask(): void {
    if (ensureSignedIn()) create.mutate(search, { onSuccess: offerPush, onError: toast.error });
  }
  return <Button icon="bell" label={t('alertMe')} busy={create.isPending} onPress={ask} />;
}

interface NoTripsProps extends Pick<TripResults, 'otherDays'> {
  search: Search;
  onChange: (changes: Partial<Search>) => void;
}

export function NoTrips({ search, otherDays = [], onChange }: NoTripsProps): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <Stack gap="lg" style={{ paddingTop: space.md }}>
      <Stack gap="xs" aria-live="polite">
        <Text variant="figure">{t('noTrips')}</Text>
        <Text color="textMuted">{t('noTripsBody', { count: search.seats })}</Text>
      </Stack>
      <AlertSwitch search={search} />
      {otherDays.length > 0 && (
        <Section title={t('otherDays')}>
          {otherDays.map(({ date, count }) => {
            const day = format.date(date, 'EEEE d MMMM');
            return (
              <PressableBoard
                key={date}
                flush
                label={null}
                onPress={() => onChange({ date, ...ANY_TIME })}
              >
                <Row
                  icon="calendar"
                  title={date === search.date ? t('otherHours', { day }) : day}
                  after={
                    <Text variant="label" color="link">
                      {t('trips', { count })}
                    </Text>
                  }
                />
              </PressableBoard>
            );
          })}
        </Section>
      )}
    </Stack>
  );
}
