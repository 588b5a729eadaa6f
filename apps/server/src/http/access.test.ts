import { subscribe } from 'node:diagnostics_channel';
import { endpoints } from '@carpool/contract/endpoints';
import { expect, test } from 'vitest';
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

async function statusFor(token, { method, path }) {
  const response = await fetch(server.url + path.replace(/:\w+/g, crypto.randomUUID()), {
    method,
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });
  await response.arrayBuffer();
  return response.status;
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

test.each(all)('$method $path admits $access callers and no others', async (endpoint) => {
  const [passenger, manager, admin] = [
    await server.user(),
    await server.user(),
    await server.admin(),
  ];
  const place = await admin.api.createPlace({
    body: { name: 'Station', category: 'fuel', lat: 6.37, lng: 2.39 },
  });
  await admin.api.linkManager({ params: place, body: { phone: manager.phone } });

  const callers = {
    guest: undefined,
    forger: `${admin.id}.guess`,
    passenger: passenger.token,
    manager: manager.token,
    admin: admin.token,
  };
  const refused = {};
  for (const [who, token] of Object.entries(callers)) {
    const status = await statusFor(token, endpoint);
    expect(status).toBeLessThan(500);
    if (status === 401 || status === 403) refused[who] = status;
  }
  const strangers = { guest: 401, forger: 401 };
  expect(refused).toEqual(
    {
      public: {},
      optional: {},
      user: strangers,
      manager: { ...strangers, passenger: 403, admin: 403 },
      admin: { ...strangers, passenger: 403, manager: 403 },
    }[endpoint.access],
  );
});
