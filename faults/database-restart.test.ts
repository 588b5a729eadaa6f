import { setTimeout as sleep } from 'node:timers/promises';
import { wallClock } from '@carpool/rules/country';
import pg from 'pg';
import { expect, test } from 'vitest';
import { apiAt, refusal } from '../apps/server/test/clients';
import { openLive } from '../apps/server/test/live-socket';
import { canRunPostgres, startCluster, temporaryFolder } from './support/cluster';
import { full, populate, startServer } from './support/world';

const patient = { timeout: 30_000 };

test.skipIf(!canRunPostgres)(
  'after PostgreSQL restarts under load, memory and open sockets are true again',
  { timeout: 600_000 },
  async () => {
    const dataDir = await temporaryFolder();
    const cluster = await startCluster(dataDir);
    const server = await startServer({ dataDir, env: { DATABASE_URL: cluster.url } });
    const guest = apiAt(server.url);
    const world = await populate(server.url);
    const live = await openLive(server.url, {
      token: world.driver.token,
      topics: [`place:${world.station.id}`],
    });

    const outcomes = new Set();
    let loaded = true;
    const load = [1, 2, 3, 4].map(async (i) => {
      while (loaded) {
        outcomes.add(
          await refusal(i % 2 ? world.setPetrol('available') : world.driver.api.listMyTrips()),
        );
        await sleep(10);
      }
    });

    for (let round = 0; round < (full ? 10 : 2); round++) {
      const trip = await world.publish(24 + 6 * round);
      const { date } = wallClock(Date.parse(trip.departAt), 'BJ');
      const found = async () => {
        const { items } = await guest.searchTrips({
          query: { from: '2.42,6.37', to: '2.07,7.18', date },
        });
        return items.find(({ id }) => id === trip.id)?.priceXof;
      };
      expect(await found()).toBe(2500);

      await cluster.stop(round % 2 ? 'fast' : 'immediate');
      await expect.poll(() => refusal(guest.health()), patient).toBe('unavailable');
      expect(await refusal(guest.nearbyPlaces({ query: { lat: 6.37, lng: 2.39 } }))).toBe(
        'accepted',
      );

      // While the server is frozen, the data changes with no event that it could hear.
      server.child.kill('SIGSTOP');
      await cluster.start();
      const other = new pg.Client(cluster.url);
      await other.connect();
      await other.query('update trips set price_xof = 3000 where id = $1', [trip.id]);
      await other.query('update places set name = $1', [`Station ${round}`]);
      await other.end();
      server.child.kill('SIGCONT');

      await live.next('resync');
      expect(await found()).toBe(3000);
      const { items } = await guest.nearbyPlaces({ query: { lat: 6.37, lng: 2.39 } });
      expect(items[0].name).toBe(`Station ${round}`);
      await live.flush();
    }

    loaded = false;
    await Promise.all(load);
    expect([...outcomes].sort()).toEqual(['accepted', 'unavailable']);
    await world.setPetrol('out_of_stock');
    await world.driver.api.updateMe({ body: { displayName: 'Après' } });
    await live.next('account_changed');
    expect(JSON.stringify(live.messages)).toContain('out_of_stock');
  },
);
