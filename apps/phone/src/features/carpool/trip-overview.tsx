import type { Trip } from '@carpool/contract/carpool/schemas';
import { isActive } from '@carpool/rules/carpool/booking';
import { decodePolyline } from '@carpool/rules/polyline';
import { useMemo, type ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { Board } from '../../ui/board';
import { Rule } from '../../ui/stack';
import { DayLine } from './day-line';
import { Fact } from './fact';
import { Person } from './person';
import { Price } from './price';
import { RouteMap } from './route-map';
import { useTripWords } from './shared-words';
import { Timeline } from './timeline';
import { TripBadge } from './trip-badge';
import { describeVehicle, endsOf, timedPointsOf, withRide, type RidePoint } from './trip-points';

interface TripOverviewProps {
  trip: Trip;
  /** Where a passenger would get on and off, to show among the stops. */
  ride?: RidePoint[];
  /** Goes between the facts and the map. */
  children?: ReactNode;
}

/** A trip as its driver offers it. */
export function TripOverview({ trip, ride = [], children }: TripOverviewProps): ReactNode {
  const t = useTripWords();
  const { polyline, routeKind: kind, distanceKm, durationMin } = trip;
  const route = useMemo(
    () => ({
      kind,
      geometry: decodePolyline(polyline),
      distanceM: distanceKm * 1000,
      durationS: durationMin * 60,
    }),
    [polyline, kind, distanceKm, durationMin],
  );
  const points = timedPointsOf(trip);
  const pickups = [trip.myBooking, ...trip.requests].flatMap((booking) =>
    booking?.pickup && isActive(booking.status) ? [booking.pickup] : [],
  );
  return (
    <>
      <Board>
        <DayLine start={endsOf(trip)[0]} badge={<TripBadge trip={trip} />} />
        <Timeline trip={trip} points={withRide(points, ride)} />
        {!!trip.meetingPoint && (
          <Fact icon="pin" label={t('meetingPoint')} text={trip.meetingPoint} />
        )}
        <Fact icon="car" text={describeVehicle(trip)} />
        <Rule />
        <Person
          name={trip.driver.firstName}
          rating={trip.driver}
          after={<Price xof={trip.priceXof} note={t('perSeat')} />}
        />
        {trip.sample && <Badge tone="notice" label={t('sample')} />}
      </Board>
      {children}
      <RouteMap route={route} points={points} pickups={pickups} />
    </>
  );
}
