import { endpoints } from '@carpool/contract/endpoints';
import { clientMessage } from '@carpool/contract/live';
import { HOUR_MS, toIso } from '@carpool/rules/time';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { nearlyValid, partsOf } from '../../test/nearly-valid';
import { makeDriver, photo } from '../../test/drivers';
import { START_MS, useTestServer } from '../../test/server';

const numRuns = process.env.FAULTS === 'full' ? 1000 : 30;
const limits = { RATE_LIMIT_PER_MINUTE: '10000000', COSTLY_RATE_LIMIT_PER_MINUTE: '10000000' };
const server = useTestServer({ shared: true, env: limits });
let image, unchanged;
beforeAll(async () => void (image = await photo()));

/** One caller with every role, and things of theirs, so that input gets past the look-ups. */
async function world() {
  const caller = await makeDriver(await server.admin(), await server.admin());
  const { api } = caller;
  const place = await api.createPlace({
    body: {
      name: 'Station',
      category: 'fuel',
      lat: 6.37,
      lng: 2.39,
      services: [{ type: 'petrol' }],
    },
  });
  await api.linkManager({ params: place, body: { phone: caller.phone } });
  const trip = await api.createTrip({
    body: {
      vehicleId: caller.vehicle.id,
      from: { label: 'Cotonou', lat: 6.37, lng: 2.42 },
      to: { label: 'Bohicon', lat: 7.18, lng: 2.07 },
      departAt: toIso(START_MS + 5 * HOUR_MS),
      seatsTotal: 3,
      priceXof: 2500,
    },
  });
  const passenger = await server.user();
  const booking = await passenger.api.createBooking({ params: trip, body: { seats: 1 } });
  const own = {
    places: place,
    trips: trip,
    bookings: booking,
    vehicles: caller.vehicle,
    documents: caller.licence,
    users: passenger,
  };
  return {
    token: caller.token,
    own,
    ids: [...Object.values(own), place.services[0]].map(({ id }) => id),
  };
}

const asText = (value) =>
  typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
const textFields = (fields) =>
  Object.entries(fields ?? {}).flatMap(([name, value]) =>
    value === undefined ? [] : [[name, asText(value)]],
  );

function send({ method, path, upload }, token, { params, query, headers, body, file }) {
  const filled = path.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(asText(params?.[name] ?? '')),
  );
  const printable = textFields(headers).filter(
    ([name, value]) => /^[a-z-]+$/.test(name) && /^[ -~]*$/.test(value),
  );
  const init = {
    method,
    headers: { ...Object.fromEntries(printable), authorization: `Bearer ${token}` },
  };
  if (upload) {
    init.body = new FormData();
    for (const [name, value] of textFields(body)) init.body.append(name, value);
    if (file) init.body.append('file', new Blob([file.bytes]), file.name);
  } else if (method !== 'GET' && body !== undefined) {
    init.headers['content-type'] = 'application/json';
    init.body = JSON.stringify(body);
  }
  return fetch(`${server.url}${filled}?${new URLSearchParams(textFields(query))}`, init);
}

test.each(Object.values(endpoints))(
  '$method $path answers bad input without a 5xx',
  { timeout: 300_000 },
  async (endpoint) => {
    // Reads change nothing, so they can share one world.
    const { token, own, ids } = await (endpoint.method === 'GET'
      ? (unchanged ??= world())
      : world());
    const subject = own[/(\w+)\/:id/.exec(endpoint.path)?.[1]];
    const damaged = fc
      .tuple(fc.nat(image.length - 1), fc.nat(255))
      .map(([at, byte]) => Uint8Array.from(image).with(at, byte));
    const file = fc.record({
      name: fc.constantFrom('a.jpg', 'a.csv', 'a.xlsx', 'a.geojson', '../../a', 'a\0'),
      bytes: fc.oneof(
        fc.constant(image),
        damaged,
        fc.uint8Array(),
        fc.json().map((json) => Buffer.from(json)),
      ),
    });
    const inputs = fc.record({
      ...partsOf(endpoint, ids),
      file: fc.option(file),
      ownSubject: fc.boolean(),
    });

    await fc.assert(
      fc.asyncProperty(inputs, async ({ ownSubject, ...input }) => {
        if (subject && ownSubject) input.params = { ...input.params, id: subject.id };
        const response = await send(endpoint, token, input);
        const text = await response.text();
        expect(response.status, text).toBeLessThan(500);
        if (!response.ok)
          expect(JSON.parse(text).error).toMatchObject({
            code: expect.any(String),
            message: expect.any(String),
          });
      }),
      {
        numRuns: endpoint.params || endpoint.query || endpoint.body ? numRuns : 1,
        endOnFailure: true,
      },
    );
  },
);

test('an address too long to parse is refused in the usual shape', async () => {
  const response = await fetch(`${server.url}/search?q=${'x'.repeat(20_000)}`);
  expect([response.status, (await response.json()).error.code]).toEqual([413, 'too_large']);
});

test('the live channel answers any message and stays open', async () => {
  const messages = fc.array(
    fc.oneof(nearlyValid(clientMessage, []).map(JSON.stringify), fc.string(), fc.uint8Array()),
  );
  await fc.assert(
    fc.asyncProperty(messages, async (batch) => {
      const live = await server.live();
      for (const message of batch)
        if ((message ?? '').length < 5000) live.socket.send(message ?? '');
      live.send({ type: 'auth', token: 'last' });
      await live.next('signed_out');
      await live.flush();
      expect(live.socket.readyState).toBe(live.socket.OPEN);
      live.socket.close();
    }),
    { numRuns },
  );
});
