import { sql } from 'kysely';
import type { TripHooks } from '../drivers/service';
import { tell } from './announce';
import { activeBookings, isUpcoming, lockTrips } from './rows';
import { cancelTrips } from './transitions';
import { vehicleChanging } from './vehicle-changes';

export { eraseCarpooler, withdrawUser } from './leaving';
export { CARPOOL_RETENTION_DAYS } from './retention';

export const tripHooks: TripHooks = {
  vehicleChanging,
  async licenceRevoked(tx, driverId) {
    const trips = await lockTrips(tx, sql`driver_id = ${driverId}`, isUpcoming(tx.nowMs));
    const activeOn = await activeBookings(tx.db, trips);
    await cancelTrips(tx, trips);
    // The driver hears of the revocation itself, and then of each trip that loses passengers.
    for (const trip of trips) {
      if (activeOn(trip).length > 0) await tell(tx, 'driver', 'trip_withdrawn', trip);
    }
  },
};
