import type { Vehicle } from '@carpool/contract/drivers/schemas';
import type { Tx } from '../../platform/store';

/** Trips depend on drivers and not the reverse, so what they must do in turn is handed in. */
export interface TripHooks {
  /** `next` is null for a deletion. Throws `vehicle_in_use` if an upcoming trip would suffer. */
  vehicleChanging(tx: Tx, vehicleId: string, next: Vehicle | null): Promise<void>;
  licenceRevoked(tx: Tx, driverId: string): Promise<void>;
}
