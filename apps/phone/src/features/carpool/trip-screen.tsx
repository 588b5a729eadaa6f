import { ApiError } from '@carpool/contract/errors';
import { isActive } from '@carpool/rules/carpool/booking';
import { closedProblem } from '@carpool/rules/carpool/trip';
import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { useUser } from '../../api/session';
import { Button } from '../../ui/button';
import type { ScreenProps } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { Loaded, Notice } from '../../ui/states';
import { useServerNow } from '../../ui/use-server-now';
import { BookBar } from './book-bar';
import { BookingCard } from './booking-card';
import { useTrip } from './queries';
import { ReportLink } from './report-link';
import { Reviews } from './reviews';
import { rideOn, type Ride } from './ride';
import { readPoint } from './search-params';
import { ShareButton } from './share-button';
import { TripOffer } from './trip-offer';
import { TripOverview } from './trip-overview';
import { useT } from './words';

const DEAD_LINK = ['not_found', 'invalid_input'];

function TripDetail({ route: { params }, navigation }: ScreenProps<'TripDetail'>): ReactNode {
  const t = useT();
  const query = useTrip(params.id);
  const user = useUser();
  const nowMs = useServerNow();
  const scroller = useRef<ScrollView>(null);
  const [wanted, setWanted] = useState<Partial<Ride>>(() => ({
    pickup: readPoint(params.from),
    dropoff: readPoint(params.to),
    seats: Number(params.seats),
  }));
  const change = (changes: Partial<Ride>): void => setWanted({ ...wanted, ...changes });

  const trip = query.data;
  const mine = trip?.driverId === user?.id;
  const booked = !!trip?.myBooking && isActive(trip.myBooking.status);
  const bookable = trip?.status === 'open' && !closedProblem(trip, nowMs) && !mine && !booked;

  // A link that was cut short is refused as invalid. Trying again would not help.
  if (!trip && query.error instanceof ApiError && DEAD_LINK.includes(query.error.code)) {
    const action = { label: t('findTrip'), onPress: () => navigation.popTo('CarpoolSearch') };
    return (
      <Screen title={t('trip')}>
        <Notice icon="search" title={t('noSuchTrip')} body={t('noSuchTripBody')} action={action} />
      </Screen>
    );
  }

  function footer(): ReactNode {
    if (!trip || booked) return null;
    if (bookable) {
      return (
        <BookBar
          // Asking again after a refusal is a new attempt.
          key={trip.myBooking?.id}
          trip={trip}
          ride={rideOn(trip, wanted)}
          onChange={change}
          onBooked={() => scroller.current?.scrollTo({ y: 0 })}
        />
      );
    }
    return mine ? (
      <Button
        label={t('manageTrip')}
        onPress={() => navigation.navigate('DriverTrip', { id: trip.id })}
      />
    ) : (
      <Button label={t('findAnother')} onPress={() => navigation.popTo('CarpoolSearch')} />
    );
  }

  return (
    <Screen
      title={t('trip')}
      scrollRef={scroller}
      onRefresh={query.refetch}
      actions={trip && <ShareButton trip={trip} />}
      footer={footer()}
    >
      <Loaded query={query}>
        {(trip) => (
          <>
            {trip.myBooking && <BookingCard booking={trip.myBooking} trip={trip} />}
            {bookable ? (
              <TripOffer trip={trip} ride={rideOn(trip, wanted)} onChange={change} />
            ) : (
              <TripOverview trip={trip} />
            )}
            {trip.driver.ratingCount > 0 && <Reviews tripId={trip.id} />}
            {!mine && !trip.myBooking && <ReportLink trip={trip} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

/** A link or a notification can put another trip on this screen, which then starts afresh. */
export function TripScreen(props: ScreenProps<'TripDetail'>): ReactNode {
  return <TripDetail key={props.route.params.id} {...props} />;
}
