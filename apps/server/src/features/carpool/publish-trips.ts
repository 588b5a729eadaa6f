import type { TripSeriesInput } from '@carpool/contract/carpool/inputs';
import { CARPOOL_LIMITS } from '@carpool/contract/carpool/limits';
import type { Vehicle } from '@carpool/contract/drivers/schemas';
import { departureProblem, planProblem } from '@carpool/rules/carpool/trip';
import type { RouteProvider } from '@carpool/rules/route';
import { toIso } from '@carpool/rules/time';
import type { Store, Tx } from '../../platform/store';
import { hasApprovedLicence, ownVehicle } from '../drivers/service';
import { alertWaitingPassengers } from './alerts';
import { announceTrips } from './announce';
import { createOnce, type Attempt } from './idempotency';
import { refuse } from './refuse';
import { idsOf, isUpcoming, type TripRow } from './rows';
import { scheduleFor } from './timeline';
import { planRoute, saveRoute, type PlannedRoute } from './trip-routes';
import { vehicleColumns } from './vehicle-changes';

export interface Publisher {
  store: Store;
  roads: RouteProvider;
}

interface Offer extends Pick<
  TripSeriesInput,
  'departAts' | 'seatsTotal' | 'priceXof' | 'meetingPoint'
> {
  vehicle: Vehicle;
  route: PlannedRoute;
  sample?: boolean;
}

/** Saves one trip for each departure. The caller has checked the rules. */
export async function addTrips(tx: Tx, offer: Offer): Promise<TripRow[]> {
  const { vehicle, seatsTotal, priceXof, sample = false } = offer;
  const shared = {
    ...(await saveRoute(tx, offer.route)),
    ...vehicleColumns(vehicle),
    driverId: vehicle.ownerId,
    meetingPoint: offer.meetingPoint || null,
    seatsTotal,
    seatsLeft: seatsTotal,
    priceXof,
    status: 'open' as const,
    sample,
    createdAt: toIso(tx.nowMs),
  };
  const trips = await tx.db
    .insertInto('trips')
    .values(offer.departAts.map((departAt) => ({ ...shared, ...scheduleFor(departAt) })))
    .returningAll()
    .execute();
  announceTrips(tx, trips);
  await alertWaitingPassengers(tx, trips);
  return trips;
}

/** Publishes a trip for every departure or for none, and returns their ids. */
export async function publishTrips(
  { store, roads }: Publisher,
  attempt: Attempt,
  input: TripSeriesInput,
): Promise<string[]> {
  const { userId } = attempt;
  const route = await planRoute(roads, { ...input, stops: input.stops ?? [] });
  return store.transact(async (tx) => {
    const licensed = await hasApprovedLicence(tx, userId);
    return createOnce(tx, attempt, input, async () => {
      if (!licensed) refuse('licence_required');
      const vehicle = await ownVehicle(tx, userId, input.vehicleId);
      refuse(planProblem(input, vehicle.seats));
      for (const departAt of input.departAts) refuse(departureProblem(departAt, tx.nowMs));

      const { upcoming } = await tx.db
        .selectFrom('trips')
        .select(tx.db.fn.countAll<number>().as('upcoming'))
        .where('driverId', '=', userId)
        .where(isUpcoming(tx.nowMs))
        .executeTakeFirstOrThrow();
      const room = CARPOOL_LIMITS.upcomingTripsPerDriver - upcoming;
      if (input.departAts.length > room) refuse('too_many_trips');
      return idsOf(await addTrips(tx, { ...input, vehicle, route }));
    });
  });
}
