import { sql } from 'kysely';
import type { TripHooks } from '../drivers/service';
import { tell } from './announce';
import { isUpcoming, lockTrips } from './rows';
import { cancelTrips } from './transitions';
import { vehicleChanging } from './vehicle-changes';

export { eraseCarpooler, withdrawUser } from './leaving';
export { CARPOOL_RETENTION_DAYS } from './retention';

export const tripHooks: TripHooks = {
  vehicleChanging,
  async licenceRevoked(tx, driverId) {
    const trips = await lockTrips(tx, sql`driver_id = ${driverId}`, isUpcoming(tx.nowMs));
    await cancelTrips(tx, trips);
    for (const trip of trips) await tell(tx, 'driver', 'trip_withdrawn', trip);
  },
};
