import type { Trip } from '@carpool/contract/carpool/schemas';
import { useMemo, type ReactNode } from 'react';
import { Banner } from '../../ui/banner';
import { estimateRide, toBookingInput, type Ride } from './ride';
import { RideFields } from './ride-fields';
import { TripOverview } from './trip-overview';
import { useT } from './words';

interface TripOfferProps {
  trip: Trip;
  ride: Ride;
  onChange: (changes: Partial<Ride>) => void;
}

/** A trip that can be booked. Someone who takes only part of it sees their own times in it. */
export function TripOffer({ trip, ride, onChange }: TripOfferProps): ReactNode {
  const t = useT();
  const { pickup, dropoff } = ride;
  const ends = useMemo(() => estimateRide(trip, pickup, dropoff), [trip, pickup, dropoff]);
  const asked = toBookingInput(trip, ride);
  const own =
    ends && (asked.pickup ?? asked.dropoff)
      ? [
          { ...ends[0], role: t('youGetOn') },
          { ...ends[1], role: t('youGetOff') },
        ]
      : [];
  return (
    <TripOverview trip={trip} ride={own}>
      <Banner tone="info" icon="cash" text={t('cash')} />
      <RideFields trip={trip} ride={ride} estimate={ends?.[0]} onChange={onChange} />
    </TripOverview>
  );
}
