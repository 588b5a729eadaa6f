import type { TripEdit } from '@carpool/contract/carpool/inputs';
import { itineraryOf } from '@carpool/rules/carpool/planning';
import {
  closedProblem,
  editProblem,
  planProblem,
  routeChanges,
  seatsTaken,
  statusForSeats,
  termsChange,
  type Itinerary,
} from '@carpool/rules/carpool/trip';
import type { Tx } from '../../platform/store';
import { hasApprovedLicence, ownVehicle } from '../drivers/service';
import { alertWaitingPassengers } from './alerts';
import { announceTrips } from './announce';
import type { Publisher } from './publish-trips';
import { notFound, refuse } from './refuse';
import { activeBookings, findTrip, lockTrip, type TripRow } from './rows';
import { scheduleFor } from './timeline';
import { cancelTrips, conclude, declineWhatNoLongerFits } from './transitions';
import { forgetRoutes, planRoute, saveRoute, type PlannedRoute } from './trip-routes';
import { tellOfNewDetails, vehicleColumns } from './vehicle-changes';

interface OwnTrip {
  driverId: string;
  id: string;
}

function asDriver(trip: TripRow, driverId: string): TripRow {
  if (trip.driverId !== driverId) refuse('forbidden');
  return trip;
}

async function saveEdit(
  tx: Tx,
  { driverId, id }: OwnTrip,
  edit: TripEdit,
  rerouted?: { itinerary: Itinerary; route: PlannedRoute },
): Promise<void> {
  const licensed = await hasApprovedLicence(tx, driverId);
  // The driver's lock is held, so the trip's vehicle cannot change before the trip is locked too.
  const unlocked = await findTrip(tx.db, id);
  refuse(closedProblem(unlocked, tx.nowMs) ?? (licensed ? null : 'licence_required'));
  const { vehicleId = unlocked.vehicleId } = edit;
  if (!vehicleId) throw notFound();
  const vehicle = await ownVehicle(tx, driverId, vehicleId);
  const trip = await lockTrip(tx, id);

  const before = { ...trip, ...itineraryOf(trip) };
  const { departAt = trip.departAt, seatsTotal = trip.seatsTotal, priceXof = trip.priceXof } = edit;
  const after = { ...(rerouted?.itinerary ?? itineraryOf(trip)), departAt, seatsTotal, priceXof };
  refuse(editProblem(before, after, tx.nowMs) ?? planProblem(after, vehicle.seats));

  const seatsLeft = seatsTotal - seatsTaken(trip);
  const saved = await tx.db
    .updateTable('trips')
    .set({
      ...(rerouted && (await saveRoute(tx, rerouted.route))),
      ...(Date.parse(departAt) !== Date.parse(trip.departAt) && scheduleFor(departAt)),
      ...(edit.meetingPoint !== undefined && { meetingPoint: edit.meetingPoint || null }),
      ...vehicleColumns(vehicle),
      priceXof,
      seatsTotal,
      seatsLeft,
      status: statusForSeats(seatsLeft),
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  announceTrips(tx, [saved]);

  if (termsChange(before, after)) {
    // The notice describes the trip as it was, which is the one that the passenger asked for.
    const activeOn = await activeBookings(tx.db, [trip]);
    await conclude(tx, trip, activeOn(trip), 'trip_changed');
  }
  if (rerouted) await forgetRoutes(tx, [trip.routeId]);
  if (saved.meetingPoint !== trip.meetingPoint || saved.vehicleId !== trip.vehicleId) {
    await tellOfNewDetails(tx, [saved]);
  }
  await declineWhatNoLongerFits(tx, saved);
  if (saved.status === 'open') await alertWaitingPassengers(tx, [saved]);
}

export async function editTrip(
  { store, roads }: Publisher,
  own: OwnTrip,
  edit: TripEdit,
): Promise<void> {
  const current = itineraryOf(asDriver(await findTrip(store.db, own.id), own.driverId));
  const { from = current.from, to = current.to, stops = current.stops } = edit;
  const itinerary = { from, to, stops };
  const rerouted = routeChanges(current, itinerary)
    ? { itinerary, route: await planRoute(roads, itinerary) }
    : undefined;
  await store.transact((tx) => saveEdit(tx, own, edit, rerouted));
}

/** Cancelling twice is harmless, so that a retry is too. */
export async function cancelTrip(tx: Tx, { driverId, id }: OwnTrip): Promise<void> {
  const trip = asDriver(await lockTrip(tx, id), driverId);
  if (trip.status === 'cancelled') return;
  refuse(closedProblem(trip, tx.nowMs));
  await cancelTrips(tx, [trip]);
}
