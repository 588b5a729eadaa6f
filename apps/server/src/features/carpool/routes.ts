import type { carpoolEndpoints } from '@carpool/contract/carpool/endpoints';
import type { BookingAction } from '@carpool/rules/carpool/booking';
import type { RouteProvider } from '@carpool/rules/route';
import { sql } from 'kysely';
import type { Feature } from '../../http/feature';
import { RawReply, type Caller } from '../../http/handlers';
import type { Platform } from '../../platform/platform';
import { addAlert, listAlerts } from './alerts';
import { actOnBooking, requestSeats } from './bookings';
import { cancelTrip, editTrip } from './change-trip';
import { followTrips } from './follow-trips';
import { createOnce } from './idempotency';
import { publishTrips } from './publish-trips';
import { listDriverReviews, rateBooking } from './ratings';
import { getBooking, getTrip, listBookings, listMyTrips } from './reading';
import { addReport, listReports, resolveReport } from './reports';
import { retentionJob } from './retention';
import { anyOf } from './rows';
import { addSampleTrips } from './samples';
import { searchTrips } from './search';
import { timelineJob } from './timeline';
import { readTrips, toSummary, type Viewer } from './views';

export function carpoolFeature(
  platform: Platform,
  roads: RouteProvider,
): Feature<typeof carpoolEndpoints> {
  const { store, clock } = platform;
  const { db } = store;
  const publisher = { store, roads };
  const index = followTrips(platform);
  const viewer = (caller?: Caller): Viewer => ({ id: caller?.id, nowMs: clock.now() });

  /** The reply is read under the trip's lock, so it shows this action's result and no later one. */
  const act =
    (action: BookingAction) =>
    ({ caller, params: { id } }: { caller: Caller; params: { id: string } }) =>
      store.transact(async (tx) => {
        await actOnBooking(tx, action, { userId: caller.id, id });
        return getBooking(tx.db, id, viewer(caller));
      });

  return {
    jobs: [timelineJob(store), retentionJob(platform)],
    addSamples: ({ accounts }) => addSampleTrips(publisher, accounts.driver),
    handlers: {
      searchTrips: ({ query }) => new RawReply(searchTrips(index(), query, clock.now())),
      getTrip: ({ caller, params }) => getTrip(db, params.id, viewer(caller)),
      listMyTrips: ({ caller, query }) => listMyTrips(db, query, viewer(caller)),
      listDriverReviews: ({ params, query }) => listDriverReviews(db, params.id, query),

      async createTrip({ caller, headers, body: { departAt, ...trip } }) {
        const attempt = { userId: caller.id, key: headers['idempotency-key'] };
        const [id = ''] = await publishTrips(publisher, attempt, {
          ...trip,
          departAts: [departAt],
        });
        return getTrip(db, id, viewer(caller));
      },

      async createTripSeries({ caller, headers, body }) {
        const attempt = { userId: caller.id, key: headers['idempotency-key'] };
        const ids = await publishTrips(publisher, attempt, body);
        const page = { order: sql`depart_at`, limit: ids.length };
        return { items: (await readTrips(db, sql`trips.id = ${anyOf(ids)}`, page)).map(toSummary) };
      },

      async updateTrip({ caller, params: { id }, body }) {
        await editTrip(publisher, { driverId: caller.id, id }, body);
        return getTrip(db, id, viewer(caller));
      },

      async cancelTrip({ caller, params: { id } }) {
        await store.transact((tx) => cancelTrip(tx, { driverId: caller.id, id }));
        return getTrip(db, id, viewer(caller));
      },

      createBooking: ({ caller, params, headers, body }) =>
        store.transact(async (tx) => {
          const attempt = { userId: caller.id, key: headers['idempotency-key'] };
          const [id = ''] = await createOnce(tx, attempt, [params, body], async () => [
            await requestSeats(tx, { passengerId: caller.id, tripId: params.id }, body),
          ]);
          return getBooking(tx.db, id, viewer(caller));
        }),
      listBookings: ({ caller, query }) => listBookings(db, query, viewer(caller)),
      getBooking: ({ caller, params }) => getBooking(db, params.id, viewer(caller)),
      acceptBooking: act('accept'),
      declineBooking: act('decline'),
      cancelBooking: act('cancel'),
      rateBooking: ({ caller, params: { id }, body }) =>
        store.transact((tx) => rateBooking(tx, { userId: caller.id, id }, body)),

      listTripAlerts: async ({ caller }) => ({
        items: await listAlerts(db, caller.id, clock.now()),
      }),
      createTripAlert: ({ caller, body }) => store.transact((tx) => addAlert(tx, caller.id, body)),
      deleteTripAlert: ({ caller, params: { id } }) =>
        db
          .deleteFrom('tripAlerts')
          .where((eb) => eb.and({ id, userId: caller.id }))
          .execute(),

      createReport: ({ caller, body }) => store.transact((tx) => addReport(tx, caller.id, body)),
      listReports: ({ query }) => listReports(db, query),
      resolveReport: ({ params, body }) =>
        store.transact((tx) => resolveReport(tx, params.id, body.note)),
    },
  };
}
