import type { Trip } from '@carpool/contract/carpool/schemas';
import { isActive } from '@carpool/rules/carpool/booking';
import { itineraryOf } from '@carpool/rules/carpool/planning';
import { closedProblem } from '@carpool/rules/carpool/trip';
import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { useUser } from '../../api/session';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import type { ScreenProps } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { useNow } from '../../ui/use-now';
import { BookBar } from './book-bar';
import { BookingCard } from './booking-card';
import { useTrip } from './queries';
import { ReportLink } from './report-link';
import { Reviews } from './reviews';
import type { Ride } from './ride';
import { RideFields } from './ride-fields';
import { readPoint } from './search-params';
import { ShareButton } from './share-button';
import { TripOverview } from './trip-overview';
import { useT } from './words';

function rideOn(trip: Trip, wanted: Partial<Ride>): Ride {
  const { from, to } = itineraryOf(trip);
  const seats = Math.max(1, Math.min(Math.trunc(wanted.seats || 1), trip.seatsLeft));
  return { pickup: wanted.pickup ?? from, dropoff: wanted.dropoff ?? to, seats };
}

function TripDetail({ route: { params }, navigation }: ScreenProps<'TripDetail'>): ReactNode {
  const t = useT();
  const query = useTrip(params.id);
  const user = useUser();
  const nowMs = useNow();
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

  function footer(): ReactNode {
    if (!trip || booked) return null;
    if (bookable) {
      return (
        <BookBar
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
            <TripOverview trip={trip}>
              {bookable && (
                <>
                  <Banner tone="info" icon="cash" text={t('cash')} />
                  <RideFields trip={trip} ride={rideOn(trip, wanted)} onChange={change} />
                </>
              )}
            </TripOverview>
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
