import { DAY_MS, toIso } from '@carpool/rules/time';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { book, idsOf, newDriver, on, publish, search } from '../../../test/carpool';
import { apiAt, refusal, type TestUser } from '../../../test/clients';
import { openLive } from '../../../test/live-socket';
import { startCarpool } from '../../../test/process';
import { engine, useTestServer } from '../../../test/server';

describe.runIf(engine === 'postgres')('two server processes on one PostgreSQL', () => {
  // This one only sets the scene; what is tested goes to the two real processes.
  const server = useTestServer();

  it('never oversell under 200 simultaneous accepts and cancels, and share their events', async () => {
    server.clock.set(Date.now());
    const [a, b] = await Promise.all(
      [1, 2].map(() => startCarpool(server.sandbox, ['demo', '--empty'])),
    );
    onTestFinished(async () => void (await Promise.all([a!.stop(), b!.stop()])));
    const via = <User extends TestUser>(user: User, i: number): User => ({
      ...user,
      api: apiAt((i % 2 ? b : a)!.url, user.token),
    });

    const driver = await newDriver(server);
    const date = toIso(Date.now() + 2 * DAY_MS).slice(0, 10);
    const trip = await publish(via(driver, 0), { departAt: `${date}T12:00:00Z` });
    const foundOn = async (i: number) =>
      idsOf(await search(via(driver, i).api, undefined, undefined, { date }));
    await vi.waitFor(async () => expect(await foundOn(1)).toEqual([trip.id]), 20_000);
    const passengers = await Promise.all(Array.from({ length: 120 }, () => server.user()));
    const bookings = await Promise.all(passengers.map((passenger) => book(passenger, trip)));
    const sockets = await Promise.all(
      [a, b].map((one) => openLive(one!.url, { token: driver.token })),
    );

    // Each booking's accept and cancel go to different processes. One booking in three stays.
    const calls = bookings.flatMap((booking, i) => [
      via(driver, i).api.acceptBooking(on(booking)),
      ...(i % 3 < 2 ? [via(passengers[i]!, i + 1).api.cancelBooking(on(booking))] : []),
    ]);
    expect(calls).toHaveLength(200);
    const results = await Promise.all(calls.map(refusal));
    expect(new Set(results)).toEqual(new Set(['accepted', 'booking_closed']));

    const final = await driver.api.getTrip(on(trip));
    const seated = final.requests.filter(({ status }) => status === 'accepted');
    expect(final.seatsLeft).toBe(3 - seated.length);
    await vi.waitFor(async () => {
      expect(await Promise.all([0, 1].map(foundOn))).toEqual(
        Array(2).fill(final.seatsLeft ? [trip.id] : []),
      );
    }, 20_000);

    // Events arrive in commit order, so each socket can replay the whole race.
    await via(driver, 0).api.cancelTrip(on(trip));
    for (const socket of sockets) {
      while ((await socket.next('trip_changed')).status !== 'cancelled');
      const accepted = new Set<string>();
      let most = 0;
      for (const message of socket.messages) {
        if (message.type === 'trip_changed' && message.status === 'cancelled') break;
        if (message.type === 'trip_changed') expect(message.seatsLeft).toBe(3 - accepted.size);
        if (message.type !== 'booking_changed') continue;
        accepted[message.status === 'accepted' ? 'add' : 'delete'](message.bookingId);
        most = Math.max(most, accepted.size);
      }
      expect(most).toBe(3);
      expect(accepted).toEqual(new Set(seated.map(({ id }) => id)));
    }
  });
});
