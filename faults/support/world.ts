import { readFileSync } from 'node:fs';
import { HOUR_MS, toIso } from '@carpool/rules/time';
import { inject, onTestFinished } from 'vitest';
import { signInAt } from '../../apps/server/test/clients';
import { createSandbox, hasPostgres } from '../../apps/server/test/databases';
import { makeDriver } from '../../apps/server/test/drivers';
import { startCarpool } from '../../apps/server/test/process';

/** `npm run faults` runs the long form; `npm test` the short one. */
export const full = process.env.FAULTS === 'full';

export const ENGINES = [
  { engine: 'embedded', missing: false },
  { engine: 'postgres', missing: !hasPostgres },
];

export async function sandboxOn(engine) {
  const sandbox = await createSandbox(engine === 'embedded' ? inject('template') : 'postgres');
  onTestFinished(() => sandbox.remove());
  return sandbox;
}

/** The load comes from one address, so the limits per address are lifted. */
const UNLIMITED = { RATE_LIMIT_PER_MINUTE: '10000000', COSTLY_RATE_LIMIT_PER_MINUTE: '10000000' };

export async function startServer(
  sandbox,
  { args = ['demo', '--empty'], env = {}, nodeOptions = [] } = {},
) {
  const server = await startCarpool(sandbox, args, { env: { ...UNLIMITED, ...env }, nodeOptions });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

/** An administrator, a station with its manager, and a driver who may publish. */
export async function populate(url) {
  const admin = await signInAt(url, { phone: '+2290190000001' });
  const manager = await signInAt(url);
  const station = await admin.api.createPlace({
    body: {
      name: 'Station',
      category: 'fuel',
      lat: 6.37,
      lng: 2.39,
      services: [{ type: 'petrol' }],
    },
  });
  await admin.api.linkManager({ params: station, body: { phone: manager.phone } });
  const driver = await makeDriver(await signInAt(url), admin);
  return {
    admin,
    manager,
    station,
    driver,
    setPetrol: (status) =>
      manager.api.setServiceStatus({
        params: { id: station.id, serviceId: station.services[0].id },
        body: { status },
      }),
    publish: (hoursAhead = 24) =>
      driver.api.createTrip({
        body: {
          vehicleId: driver.vehicle.id,
          from: { label: 'Cotonou', lat: 6.37, lng: 2.42 },
          to: { label: 'Bohicon', lat: 7.18, lng: 2.07 },
          departAt: toIso(Date.now() + hoursAhead * HOUR_MS),
          seatsTotal: 3,
          priceXof: 2500,
        },
      }),
  };
}

/** Memory is read from /proc, so tests that bound it run on Linux only. */
export const canReadMemory = process.platform === 'linux';

function residentMb({ child }) {
  return Number(/VmRSS:\s+(\d+)/.exec(readFileSync(`/proc/${child.pid}/status`, 'utf8'))[1]) / 1024;
}

/** The most by which a server's memory grows while something happens. */
export async function growthMb(server, during) {
  const before = residentMb(server);
  let peak = before;
  const timer = setInterval(() => (peak = Math.max(peak, residentMb(server))), 20);
  await during().finally(() => clearInterval(timer));
  return Math.max(peak, residentMb(server)) - before;
}
