import type { TripAlert } from '@carpool/contract/carpool/schemas';
import { Fragment, type ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { Board } from '../../ui/board';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Rule, Stack } from '../../ui/stack';
import { toast } from '../../ui/toast';
import { MAIN_JOURNEYS } from './main-places';
import { useAlerts, useDeleteAlert } from './passenger-queries';
import { journeyName, useRecent } from './recent';
import type { Search } from './search-params';
import { rangeText } from './when-fields';
import { useT } from './words';

interface SavedProps {
  onOpen: (search: Partial<Search>) => void;
}

function Rows({ title, rows }: { title: string; rows: ReactNode[] }): ReactNode {
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      <Board flush>
        {rows.map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Rule />}
            {row}
          </Fragment>
        ))}
      </Board>
    </Section>
  );
}

export function RecentJourneys({ onOpen }: SavedProps): ReactNode {
  const { journeys } = useRecent();
  const first = journeys.length === 0;
  const rows = (first ? MAIN_JOURNEYS : journeys).map((journey) => (
    <Row
      icon={first ? 'road' : 'clock'}
      title={journeyName(journey)}
      onPress={() => onOpen(journey)}
    />
  ));
  return <Rows title={useT()(first ? 'mainJourneys' : 'recent')} rows={rows} />;
}

export function searchOf({ from, to, date, timeFrom, timeTo }: TripAlert): Omit<Search, 'seats'> {
  return { from, to, date, timeFrom: timeFrom ?? undefined, timeTo: timeTo ?? undefined };
}

export function MyAlerts({ onOpen }: SavedProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const remove = useDeleteAlert();
  const rows = useAlerts().map((alert) => (
    <Stack row gap="none">
      <Stack grow>
        <Row
          icon="bell"
          title={journeyName(alert)}
          detail={`${format.date(alert.date)} · ${rangeText(searchOf(alert)) ?? t('anyTime')}`}
          after={null}
          onPress={() => onOpen(searchOf(alert))}
        />
      </Stack>
      <IconButton
        icon="trash"
        label={t('removeAlert', { journey: journeyName(alert) })}
        disabled={remove.isPending}
        onPress={() => remove.mutate(alert.id, { onError: toast.error })}
      />
    </Stack>
  ));
  return <Rows title={t('alerts')} rows={rows} />;
}
