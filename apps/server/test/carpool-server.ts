import { afterEach } from 'vitest';
import { reindex } from '../src/features/carpool/announce';
import { idsOf } from './carpool';
import { START_MS, useTestServer, type TestServer } from './server';

/**
 * One server for a file, with no trips and a reset clock for each test. Tests make their own users,
 * so this isolates them at a fraction of the cost of a new database.
 */
export function useCarpoolServer(): TestServer {
  const server = useTestServer({ shared: true });
  afterEach(async () => {
    server.clock.set(START_MS);
    await server.platform.store.transact(async (tx) => {
      await tx.db.deleteFrom('tripAlerts').execute();
      await tx.db.deleteFrom('reports').execute();
      reindex(tx, idsOf({ items: await tx.db.deleteFrom('trips').returning('id').execute() }));
      await tx.db.deleteFrom('tripRoutes').execute();
    });
  });
  return server;
}
