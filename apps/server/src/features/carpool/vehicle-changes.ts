import type { Vehicle } from '@carpool/contract/drivers/schemas';
import { passengerSeats } from '@carpool/rules/carpool/trip';
import { sql } from 'kysely';
import type { Tx } from '../../platform/store';
import { announceTrips, tell } from './announce';
import { refuse } from './refuse';
import { activeBookings, anyOf, idsOf, isUpcoming, lockTrips, type TripRow } from './rows';

export function vehicleColumns({
  id,
  make,
  model,
  colour,
  plate,
}: Vehicle): Pick<TripRow, 'vehicleId' | 'vehicle' | 'plate'> {
  return { vehicleId: id, vehicle: { make, model, colour }, plate };
}

/** Accepted passengers must know what to look for, and where. */
export async function tellOfNewDetails(tx: Tx, trips: TripRow[]): Promise<void> {
  const activeOn = await activeBookings(tx.db, trips);
  for (const trip of trips) {
    for (const booking of activeOn(trip).filter(({ status }) => status === 'accepted')) {
      await tell(tx, 'passenger', 'trip_updated', trip, booking);
    }
  }
}

/** Refuses a change that an upcoming trip cannot bear, and copies any other into those trips. */
export async function vehicleChanging(
  tx: Tx,
  vehicleId: string,
  next: Vehicle | null,
): Promise<void> {
  const trips = await lockTrips(tx, sql`vehicle_id = ${vehicleId}`, isUpcoming(tx.nowMs));
  const seats = next ? passengerSeats(next.seats) : 0;
  if (trips.some(({ seatsTotal }) => seatsTotal > seats)) refuse('vehicle_in_use');
  if (!next) return;

  const columns = vehicleColumns(next);
  const changed = await tx.db
    .updateTable('trips')
    .set(columns)
    .where('id', '=', anyOf(idsOf(trips)))
    .where((eb) => eb.not(eb.and(columns)))
    .returningAll()
    .execute();
  announceTrips(tx, changed);
  await tellOfNewDetails(tx, changed);
}
