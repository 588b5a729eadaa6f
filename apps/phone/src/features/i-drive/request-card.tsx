import type { TripBooking, TripSummary } from '@carpool/contract/carpool/schemas';
import { actionProblem, isActive } from '@carpool/rules/carpool/booking';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { api } from '../../api/client';
import { useFormat } from '../../i18n/format';
import { Board } from '../../ui/board';
import { Button } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { useServerNow } from '../../ui/use-server-now';
import {
  BookingBadge,
  Contact,
  endsOf,
  Person,
  ReportLink,
  Timeline,
  useTripWords,
} from '../carpool/parts';
import { useTripChange } from '../carpool/queries';
import { useDriverTripWords } from './driver-trip-words';

interface RequestProps {
  trip: TripSummary;
  request: TripBooking;
}

function Answer({ trip, request }: RequestProps): ReactNode {
  const t = useDriverTripWords();
  const answer = useTripChange(trip.id, (call: 'acceptBooking' | 'declineBooking') =>
    api[call]({ params: { id: request.id } }),
  );
  const send = (call: 'acceptBooking' | 'declineBooking'): void =>
    answer.mutate(call, { onError: toast.error });
  if (actionProblem('decline', request, trip, useServerNow())) return null;

  async function decline(confirmLabel: string): Promise<void> {
    const question = { title: t('declineTitle'), body: t('declineBody'), cancelLabel: t('keep') };
    if (await confirm({ ...question, confirmLabel, destructive: true })) send('declineBooking');
  }
  const running = answer.isPending && answer.variables;
  if (request.status === 'accepted') {
    return (
      <Button
        variant="dangerLink"
        style={{ flexShrink: 1 }}
        label={t('remove')}
        busy={!!running}
        onPress={() => void decline(t('remove'))}
      />
    );
  }
  const name = request.passenger.firstName ?? '';
  return (
    <Stack row wrap>
      <Button
        compact
        variant="secondary"
        label={t('decline')}
        spokenLabel={t('declinePerson', { name })}
        busy={running === 'declineBooking'}
        disabled={running === 'acceptBooking'}
        style={styles.half}
        onPress={() => void decline(t('decline'))}
      />
      <Button
        compact
        icon="check"
        label={t('accept')}
        spokenLabel={t('acceptPerson', { name })}
        busy={running === 'acceptBooking'}
        disabled={running === 'declineBooking'}
        style={styles.half}
        onPress={() => send('acceptBooking')}
      />
    </Stack>
  );
}

/** A booking as the driver sees it: who, how many seats, where to stop for them, and what to do. */
export function RequestCard({
  trip,
  request,
  brief,
}: RequestProps & { brief?: boolean }): ReactNode {
  const t = useDriverTripWords();
  const shared = useTripWords();
  const format = useFormat();
  const { status, reason, seats, pickup, dropoff } = request;
  const [from, to] = endsOf(trip, request);
  const name = request.contact?.name ?? request.passenger.firstName;
  return (
    <Board role="group" aria-label={name ?? shared('anonymous')}>
      <Person
        name={name}
        detail={`${shared('seats', { count: seats })} · ${format.money(seats * trip.priceXof)}`}
        after={status !== 'pending' && <BookingBadge status={status} />}
      />
      {isActive(status) && (pickup || dropoff) && (
        <Timeline
          trip={trip}
          points={[
            { ...from, role: pickup ? t('askedPickup') : undefined },
            { ...to, role: dropoff ? t('askedDropoff') : undefined },
          ]}
        />
      )}
      {reason && <Text variant="caption">{t(reason)}</Text>}
      <Contact trip={trip} booking={request} />
      {status === 'pending' && <Answer trip={trip} request={request} />}
      {status !== 'pending' && !brief && (
        <Stack row wrap gap="none" justify="space-between">
          <Answer trip={trip} request={request} />
          {request.passengerId && <ReportLink trip={trip} booking={request} />}
        </Stack>
      )}
    </Board>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
