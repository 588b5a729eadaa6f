import fc from 'fast-check';
import { expect, it } from 'vitest';
import { book, idsOf, newDriver, on, publish, search } from '../../../test/carpool';
import { refusal } from '../../../test/clients';
import { useTestServer } from '../../../test/server';

const server = useTestServer();

const step = fc.record({
  action: fc.oneof(
    { weight: 10, arbitrary: fc.constant('book') },
    { weight: 10, arbitrary: fc.constant('accept') },
    { weight: 10, arbitrary: fc.constantFrom('decline', 'cancel', 'resize') },
    { weight: 2, arbitrary: fc.constant('reprice') },
  ),
  who: fc.nat(3),
  seats: fc.integer({ min: 1, max: 4 }),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** The rules as they read in prose. It shares no code with the server. */
class Model {
  total = 3;
  bookings: { who: number; seats: number; status: string }[] = [];

  get left() {
    return this.in('accepted').reduce((left, { seats }) => left - seats, this.total);
  }

  in(...statuses: string[]) {
    return this.bookings.filter(({ status }) => statuses.includes(status));
  }

  /** Whether the step is allowed. */
  apply({ action, who, seats }: Step): boolean {
    const latest = this.bookings.findLast((booking) => booking.who === who);
    const active = latest && this.in('pending', 'accepted').includes(latest);
    if (action === 'book') {
      if (active || seats > this.left) return false;
      this.bookings.push({ who, seats, status: 'pending' });
    } else if (action === 'resize') {
      if (seats < this.total - this.left) return false;
      this.total = seats;
    } else if (action === 'reprice') {
      if (this.left < this.total) return false;
      for (const booking of this.in('pending')) booking.status = 'cancelled';
    } else {
      const status = { accept: 'accepted', decline: 'declined', cancel: 'cancelled' }[action];
      if (!active) return latest?.status === status;
      latest.status = status;
    }
    for (const booking of this.in('pending'))
      if (booking.seats > this.left) booking.status = 'declined';
    return true;
  }
}

it('keeps seats left equal to the total less those accepted, whatever is done', async () => {
  const driver = await newDriver(server);
  const passengers = await Promise.all([1, 2, 3, 4].map(() => server.user()));
  const seen = new Set<string>();

  const property = fc.asyncProperty(
    fc.array(step, { minLength: 30, maxLength: 30 }),
    async (steps) => {
      const model = new Model();
      let trip = await publish(driver);
      for (const { action, who, seats } of steps) {
        const passenger = passengers[who]!;
        const latest = trip.requests.findLast(({ passengerId }) => passengerId === passenger.id);
        const call = {
          book: () => book(passenger, trip, { seats }),
          accept: () => driver.api.acceptBooking(on(latest ?? trip)),
          decline: () => driver.api.declineBooking(on(latest ?? trip)),
          cancel: () => passenger.api.cancelBooking(on(latest ?? trip)),
          resize: () => driver.api.updateTrip({ ...on(trip), body: { seatsTotal: seats } }),
          reprice: () =>
            driver.api.updateTrip({ ...on(trip), body: { priceXof: trip.priceXof + 1 } }),
        }[action];
        expect((await refusal(call())) === 'accepted').toBe(model.apply({ action, who, seats }));

        trip = await driver.api.getTrip(on(trip));
        expect(trip).toMatchObject({
          seatsTotal: model.total,
          seatsLeft: model.left,
          status: model.left > 0 ? 'open' : 'full',
          requests: model.bookings.map(({ seats, status }) => ({ seats, status })),
        });
        expect(idsOf(await search(server.api)).includes(trip.id)).toBe(model.left > 0);
        for (const { status, reason } of trip.requests) seen.add(reason ?? status);
      }
      const cancelled = await driver.api.cancelTrip(on(trip));
      expect(cancelled.seatsLeft).toBe(model.total);
    },
  );
  await fc.assert(property, { numRuns: 6, endOnFailure: true });
  expect([...seen].sort()).toEqual([
    'accepted',
    'by_driver',
    'by_passenger',
    'full',
    'pending',
    'trip_changed',
  ]);
});
