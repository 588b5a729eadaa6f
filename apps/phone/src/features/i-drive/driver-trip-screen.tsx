import type { Trip } from '@carpool/contract/carpool/schemas';
import { isAgreed, type BookingStatus } from '@carpool/rules/carpool/booking';
import { closedProblem } from '@carpool/rules/carpool/trip';
import type { ReactNode } from 'react';
import { api } from '../../api/client';
import { useUser } from '../../api/session';
import { Banner } from '../../ui/banner';
import { Board } from '../../ui/board';
import { Button } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { useNavigation, type ScreenProps } from '../../ui/navigation';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Rule } from '../../ui/stack';
import { Loaded } from '../../ui/states';
import { toast } from '../../ui/toast';
import { useServerNow } from '../../ui/use-server-now';
import { ShareButton, TripOverview } from '../carpool/parts';
import { useTrip, useTripChange } from '../carpool/queries';
import { useDriverTripWords } from './driver-trip-words';
import { DriversOnly } from './drivers-only';
import { RequestCard } from './request-card';

const GROUPS = {
  requests: (status: BookingStatus) => status === 'pending',
  passengers: isAgreed,
  closedRequests: (status: BookingStatus) => status === 'declined' || status === 'cancelled',
};

function Requests({ trip, group }: { trip: Trip; group: keyof typeof GROUPS }): ReactNode {
  const t = useDriverTripWords();
  const requests = trip.requests.filter(({ status }) => GROUPS[group](status));
  if (requests.length === 0) return null;
  return (
    <Section title={t(group)}>
      {requests.map((request) => (
        <RequestCard key={request.id} trip={trip} request={request} />
      ))}
    </Section>
  );
}

function MyTrip({ trip }: { trip: Trip }): ReactNode {
  const t = useDriverTripWords();
  const navigation = useNavigation();
  const { id } = trip;
  const open = !closedProblem(trip, useServerNow());
  const cancel = useTripChange(id, () => api.cancelTrip({ params: { id } }));

  async function askToCancel(): Promise<void> {
    const question = { title: t('cancelTitle'), body: t('cancelBody'), cancelLabel: t('keep') };
    if (await confirm({ ...question, confirmLabel: t('cancelTrip'), destructive: true })) {
      cancel.mutate(undefined, {
        onSuccess: () => toast.done(t('tripCancelled')),
        onError: toast.error,
      });
    }
  }
  const action = (
    purpose: 'edit' | 'again' | 'return',
    icon: 'edit' | 'repeat' | 'swap',
  ): ReactNode => (
    <Row
      icon={icon}
      title={t(purpose)}
      onPress={() => navigation.navigate('TripForm', { id, purpose })}
    />
  );

  return (
    <>
      <Requests trip={trip} group="requests" />
      <TripOverview trip={trip}>
        {open && trip.requests.length === 0 && (
          <Banner tone="info" icon="share" text={t('noRequests')} />
        )}
        <Requests trip={trip} group="passengers" />
        <Board flush>
          {open && action('edit', 'edit')}
          {open && <Rule />}
          {action('return', 'swap')}
          <Rule />
          {action('again', 'repeat')}
        </Board>
      </TripOverview>
      <Requests trip={trip} group="closedRequests" />
      {open && (
        <Button
          variant="dangerLink"
          icon="ban"
          label={t('cancelTrip')}
          busy={cancel.isPending}
          onPress={() => void askToCancel()}
        />
      )}
    </>
  );
}

export function DriverTripScreen({ route }: ScreenProps<'DriverTrip'>): ReactNode {
  const t = useDriverTripWords();
  const query = useTrip(route.params.id);
  const user = useUser();
  const notMine = { icon: 'lock', title: t('myTrip'), body: t('notMine') } as const;
  return (
    <DriversOnly>
      <Screen
        title={t('myTrip')}
        onRefresh={query.refetch}
        actions={query.data && <ShareButton trip={query.data} />}
      >
        <Loaded query={query} empty={(trip) => trip.driverId !== user?.id && notMine}>
          {(trip) => <MyTrip trip={trip} />}
        </Loaded>
      </Screen>
    </DriversOnly>
  );
}
