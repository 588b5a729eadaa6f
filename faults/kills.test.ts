import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError, NetworkError } from '@carpool/contract/errors';
import { expect, test } from 'vitest';
import { signInAt } from '../apps/server/test/clients';
import { uploadDocument } from '../apps/server/test/drivers';
import { seededRandom } from '../bench/support/measure';
import { ENGINES, full, populate, sandboxOn, startServer } from './support/world';

const KILLS = full ? 100 : 3;

/** What a booking may have become since it was last acknowledged: a write can land unanswered. */
const MAY_BECOME = {
  pending: ['pending', 'accepted', 'declined', 'cancelled'],
  accepted: ['accepted', 'cancelled'],
  cancelled: ['cancelled'],
};

async function untilKilled(step) {
  for (;;) {
    try {
      await step();
    } catch (error) {
      if (error instanceof NetworkError) return;
      if (!(error instanceof ApiError) || error.status >= 500) throw error;
    }
  }
}

/** Books, toggles and uploads at once until the server dies, noting each acknowledged write. */
function work(url, world, trip) {
  const acknowledged = { bookings: new Map(), documents: [], place: undefined };
  const book = async () => {
    const passenger = await signInAt(url);
    const note = ({ id, status }) => acknowledged.bookings.set(id, status) && { params: { id } };
    const booking = note(await passenger.api.createBooking({ params: trip, body: { seats: 1 } }));
    note(await world.driver.api.acceptBooking(booking));
    note(await passenger.api.cancelBooking(booking));
  };
  const toggle = async () => {
    const wasAvailable = acknowledged.place?.services[0].status === 'available';
    acknowledged.place = (await world.setPetrol(wasAvailable ? 'out_of_stock' : 'available')).place;
  };
  const upload = async () => {
    const owner = await signInAt(url);
    acknowledged.documents.push({ owner, document: await uploadDocument(owner) });
  };
  return {
    acknowledged,
    ended: Promise.all([book, book, book, book, toggle, upload].map(untilKilled)),
  };
}

async function verify({ driver, admin, station }, trip, { bookings, documents, place }, since) {
  const accepted = [];
  for (const [id, status] of bookings) {
    expect(MAY_BECOME[status]).toContain((await driver.api.getBooking({ params: { id } })).status);
  }
  const { requests, seatsLeft } = await driver.api.getTrip({ params: trip });
  for (const request of requests) if (request.status === 'accepted') accepted.push(request);
  expect(seatsLeft).toBe(3 - accepted.length);

  // A booking and its notice are one transaction: each has the other.
  const noticed = new Set();
  for (let cursor, more = true; more;) {
    const page = await driver.api.listNotifications({ query: { cursor, limit: 200 } });
    for (const { tripId, bookingId } of page.items) if (tripId === trip.id) noticed.add(bookingId);
    cursor = page.nextCursor;
    more = cursor && page.items.at(-1).createdAt >= since;
  }
  expect([...noticed].sort()).toEqual(requests.map(({ id }) => id).sort());

  const stored = await admin.api.getPlace({ params: station });
  if (stored.revision === place.revision) expect(stored.services).toEqual(place.services);
  else expect(stored.revision).toBe(place.revision + 1);

  for (const { owner, document } of documents) {
    expect((await owner.api.documentFile({ params: document })).size).toBeGreaterThan(0);
  }
}

test.for(ENGINES)(
  `${KILLS} kills on $engine lose no acknowledged write and break no invariant`,
  { timeout: KILLS * 60_000 },
  async ({ engine, missing }, { skip }) => {
    skip(missing, 'TEST_DATABASE_URL is not set');
    const sandbox = await sandboxOn(engine);
    let server = await startServer(sandbox);
    const { url } = server;
    const world = await populate(url);
    const random = seededRandom(6);
    let writes = 0;

    for (let kill = 0; kill < KILLS; kill++) {
      const since = new Date().toISOString();
      const trip = await world.publish(24 + 6 * kill);
      const { acknowledged, ended } = work(url, world, trip);
      const { bookings, documents } = acknowledged;
      await expect
        .poll(() => bookings.size > 0 && documents.length > 0 && acknowledged.place, {
          timeout: 30_000,
        })
        .toBeTruthy();
      await sleep(random() * 500);
      await server.stop('SIGKILL');
      await ended;

      server = await startServer(sandbox, {
        args: ['demo', '--empty', '--port', new URL(url).port],
      });
      await verify(world, trip, acknowledged, since);
      writes += bookings.size + documents.length + 1;
    }
    console.log(`${engine}: ${writes} acknowledged records checked across ${KILLS} kills`);
  },
);
