import { pathOf } from '@carpool/contract/client';
import type { Endpoint } from '@carpool/contract/endpoint';
import { endpoints } from '@carpool/contract/endpoints';
import { toQueryPoint } from '@carpool/contract/shapes';
import { HOUR_MS } from '@carpool/rules/time';
import { expect, it } from 'vitest';
import { book, COTONOU, newDriver, on, PARAKOU, publish, TOMORROW } from '../../../test/carpool';
import type { TestUser } from '../../../test/clients';
import { useTestServer } from '../../../test/server';

const server = useTestServer();

it('gives numbers, full names, the plate and documents only to those entitled, and only then', async () => {
  const driver = await newDriver(server, 'Koffi Driversurname');
  const rider = await server.user({ name: 'Afi Ridersurname' });
  const fellow = await server.user({ name: 'Sena Fellowsurname' });
  const trip = await publish(driver);
  const secrets = {
    driver: [driver.phone, 'Driversurname', driver.vehicle.plate],
    rider: [rider.phone, 'Ridersurname'],
    fellow: [fellow.phone, 'Fellowsurname'],
  };
  const viewers = { driver, rider, fellow, stranger: await server.user(), guest: undefined };
  const sockets = await Promise.all(
    Object.values(viewers).map((user) =>
      server.live({ token: user?.token, topics: [`trip:${trip.id}`] }),
    ),
  );
  const ids = [trip.id, driver.licence.id];

  /** Every GET of the contract, so that a new one is covered without a change here. */
  async function readEverything(user?: TestUser): Promise<string> {
    const query = { from: toQueryPoint(COTONOU), to: toQueryPoint(PARAKOU), date: TOMORROW };
    const paths = (Object.values(endpoints) as Endpoint[])
      .filter(({ method, access }) => method === 'GET' && access !== 'admin')
      .flatMap((endpoint) => ids.map((id) => pathOf(endpoint, { params: { id }, query })))
      .filter((path) => !/^\/(map|localities)/.test(path));
    const headers = user && { authorization: `Bearer ${user.token}` };
    const replies = [...new Set(paths)].map(async (url) => {
      const reply = await server.app.http.inject({ url, headers });
      if (user !== driver) expect(reply.headers['content-type']).not.toMatch(/^image/);
      return reply.body;
    });
    return (await Promise.all(replies)).join();
  }

  /** Who can learn whose secrets. Knowing some of a person's and not all is a fault too. */
  async function disclosed(): Promise<string[]> {
    const found = [];
    for (const [viewer, user] of Object.entries(viewers)) {
      const text = await readEverything(user);
      if (user !== driver) expect(text).not.toContain(driver.licence.id);
      for (const [owner, values] of Object.entries(secrets).filter(([name]) => name !== viewer)) {
        const known = values.filter((value) => text.includes(value));
        if (known.length > 0)
          found.push(`${viewer} sees ${known.length === values.length ? owner : known}`);
      }
    }
    return found;
  }
  const pair = (name: string) => [`driver sees ${name}`, `${name} sees driver`];

  const [first, second] = [await book(rider, trip), await book(fellow, trip)];
  ids.push(first.id, second.id);
  expect(first).toMatchObject({ contact: null, plate: null });
  expect(await disclosed()).toEqual([]);

  await driver.api.acceptBooking(on(first));
  await driver.api.acceptBooking(on(second));
  expect((await disclosed()).sort()).toEqual([...pair('rider'), ...pair('fellow')].sort());

  const ended = [
    await rider.api.cancelBooking(on(first)),
    await driver.api.declineBooking(on(second)),
  ];
  expect(ended).toMatchObject(Array(2).fill({ contact: null, plate: null }));
  expect(await disclosed()).toEqual([]);

  await driver.api.acceptBooking(on(await book(rider, trip)));
  server.clock.set(Date.parse(trip.departAt) + 60 * HOUR_MS - 1);
  await server.runJobs();
  expect(await disclosed()).toEqual(pair('rider'));
  server.clock.advance(1);
  expect(await disclosed()).toEqual([]);

  await Promise.all(sockets.map((socket) => socket.flush()));
  const heard = sockets.map(({ messages }) => JSON.stringify(messages));
  for (const secret of Object.values(secrets).flat()) expect(heard.join()).not.toContain(secret);
  expect(heard.map((text) => text.includes('trip_changed'))).toEqual(Array(5).fill(true));
  expect(heard.map((text) => text.includes(first.id))).toEqual([true, true, false, false, false]);
});
