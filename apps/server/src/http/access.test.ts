import { subscribe } from 'node:diagnostics_channel';
import { endpoints } from '@carpool/contract/endpoints';
import { expect, test } from 'vitest';
import { createStation, makeManager } from '../../test/places';
import { useTestServer } from '../../test/server';

const routes = [];
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => void routes.push(`${method} ${url}`)),
);

const server = useTestServer({ shared: true });
const all = Object.values(endpoints);
const nameOf = ({ method, path }) => `${method} ${path}`;

/** Opening an endpoint to guests takes a line here as well as one in the contract. */
const OPEN_TO_GUESTS = [
  'GET /health',
  'GET /info',
  'POST /auth/otp/request',
  'GET /auth/otp/requests/:id',
  'POST /auth/otp/verify',
  'POST /contact',
  'GET /places/nearby',
  'GET /places/:id',
  'GET /photos/:id',
  'GET /search',
  'GET /places/sync',
  'GET /localities/sync',
  'GET /zones/sync',
  'GET /map/style',
  'GET /map/tiles/:z/:x/:y',
  'GET /route',
  'GET /route/compact',
  'GET /trips',
  'GET /trips/:id',
  'GET /trips/:id/reviews',
];

/** Aims at the station where the path takes one, with a body that any manager's endpoint accepts. */
async function statusFor(token, { method, path }, station) {
  const filled = path
    .replace(/^\/places\/:id/, `/places/${station.id}`)
    .replace(/:\w+/g, crypto.randomUUID());
  const response = await fetch(server.url + filled, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: method === 'GET' ? undefined : JSON.stringify({ status: 'available', type: 'wash' }),
  });
  await response.arrayBuffer();
  return response.status;
}

async function cast() {
  const admin = await server.admin();
  const station = await createStation(admin);
  const users = {
    passenger: await server.user(),
    manager: await makeManager(admin, await server.user(), station),
    rival: await makeManager(admin, await server.user(), await createStation(admin)),
    admin,
  };
  return { station, callers: { guest: {}, forger: { token: `${admin.id}.guess` }, ...users } };
}

test('the server has every endpoint of the contract, and no other but its socket and webhook', () => {
  const served = routes.filter((route) => !route.startsWith('HEAD'));
  const extras = ['GET /live', 'GET /webhooks/whatsapp', 'POST /webhooks/whatsapp'];
  expect(served.sort()).toEqual([...all.map(nameOf), ...extras].sort());
});

test('guests may call only what is listed here, and /admin is for administrators alone', () => {
  const open = all.filter(({ access }) => access === 'public' || access === 'optional');
  expect(open.map(nameOf).sort()).toEqual([...OPEN_TO_GUESTS].sort());
  expect(
    all.filter(({ path, access }) => path.startsWith('/admin') !== (access === 'admin')),
  ).toEqual([]);
});

const strangers = { guest: 401, forger: 401 };
const REFUSED = {
  public: {},
  optional: {},
  user: strangers,
  manager: { ...strangers, passenger: 403, rival: 403, admin: 403 },
  admin: { ...strangers, passenger: 403, rival: 403, manager: 403 },
};
let people;

test.each(all)('$method $path admits $access callers and no others', async (endpoint) => {
  // Signing out and deleting the account use their callers up.
  const usesUp = /^(POST \/auth\/sign-out|DELETE \/me)$/.test(nameOf(endpoint));
  const { station, callers } = await (usesUp ? cast() : (people ??= cast()));
  const refused = {};
  for (const [who, { token }] of Object.entries(callers)) {
    const status = await statusFor(token, endpoint, station);
    expect(status).toBeLessThan(500);
    if (status === 401 || status === 403) refused[who] = status;
  }
  expect(refused).toEqual(REFUSED[endpoint.access]);
});
