import type { WebSocketRoute } from '@playwright/test';
import { createStation, makeManager, serviceAt, setStock } from '../apps/server/test/places';
import { openSignedIn, signInOnPhone } from './support/phone';
import { PLACES_SYNC, serviceRow } from './support/places';
import { expect, expectAccessible, test } from './support/test';

/** The product's promise for a change to reach an open screen. */
const LIVE = { timeout: 5000 };
const noWorker = { serviceWorkers: 'block' } as const;

test("check 2: a manager's toggle reaches another device, also across a dropped socket and a late reply", async ({
  server,
  device,
}) => {
  const admin = await server.admin();
  const station = await createStation(admin);
  const manager = await makeManager(admin, await server.user(), station);

  const viewer = await device(noWorker);
  let socket: WebSocketRoute | undefined;
  let outage = Promise.resolve();
  await viewer.routeWebSocket('**/live', async (opened) => {
    await outage;
    opened.connectToServer();
    socket = opened;
  });
  await viewer.goto(`/app/places/${station.id}`);
  const petrol = serviceRow(viewer, 'Petrol');
  await expect(petrol).toContainText('Not confirmed');

  const phone = await device(noWorker);
  await openSignedIn(phone, manager);
  await phone.getByRole('button', { name: 'Station area' }).click();
  const side = (name: string) => serviceRow(phone, 'Petrol').getByRole('radio', { name });
  await side('Out of stock').click();
  await expect(petrol).toHaveText(/Out of stock.*Updated just now/, LIVE);
  await expect(serviceRow(phone, 'Petrol')).toContainText(/Saved at \d\d:\d\d/);
  await expectAccessible(phone);
  await side('Available').click();
  await expect(petrol).toContainText('Available', LIVE);

  await test.step('what changed while the socket was down arrives when it is back', async () => {
    let end = () => {};
    outage = new Promise((resolve) => (end = resolve));
    await socket!.close();
    await setStock(manager, station, 'petrol', 'out_of_stock');
    end();
    await expect(petrol).toContainText('Out of stock', LIVE);
    await expect(side('Out of stock')).toBeChecked();
  });

  await test.step('an older reply that lands after a newer event changes nothing', async () => {
    await setStock(manager, station, 'petrol', 'available');
    await expect(petrol).toContainText('Available');
    const late = new Promise<string>((resolve) => {
      void viewer.route(
        PLACES_SYNC,
        async (route) => {
          const response = await route.fetch();
          await setStock(manager, station, 'petrol', 'out_of_stock');
          await expect(petrol).toContainText('Out of stock');
          await route.fulfill({ response });
          resolve(await response.text());
        },
        { times: 1 },
      );
    });
    await socket!.close();
    expect(await late).toContain('["petrol","available"');
    // The next sync starts only once the late one has been applied. It is left unanswered.
    await viewer.route(PLACES_SYNC, () => {});
    const next = viewer.waitForRequest(PLACES_SYNC);
    await socket!.close();
    await next;
    await expect(petrol).toContainText('Out of stock');
  });

  await test.step('services are added, reconfirmed and removed', async () => {
    await phone.getByRole('button', { name: 'Still correct' }).click();
    await expect(phone.getByText('Stock confirmed')).toBeVisible();
    await phone.getByRole('button', { name: 'Add or remove services' }).click();
    await phone.getByRole('switch', { name: 'Air' }).click();
    await expect(serviceRow(viewer, 'Air')).toContainText('Not confirmed');
    await phone.getByRole('switch', { name: 'Diesel' }).click();
    await phone.getByRole('button', { name: 'Remove the service' }).click();
    await expect(serviceRow(viewer, 'Diesel')).toBeHidden();
    await phone.getByRole('button', { name: 'Close' }).click();
  });

  await test.step('offline, a toggle fails at once, reverts and is never sent later', async () => {
    await phone.context().setOffline(true);
    await side('Available').click();
    await expect(phone.getByText('No connection, try again')).toBeVisible();
    await expect(side('Out of stock')).toBeChecked();
    const caughtUp = phone.waitForResponse(PLACES_SYNC);
    await phone.context().setOffline(false);
    await caughtUp;
    const { services } = await server.api.getPlace({ params: { id: station.id } });
    expect(services).toContainEqual(
      expect.objectContaining({ type: 'petrol', status: 'out_of_stock' }),
    );
  });
});

test('check 3: a user without a link changes nothing, but can ask for an alert and to manage', async ({
  server,
  device,
}) => {
  const admin = await server.admin();
  const station = await createStation(admin);
  const manager = await makeManager(admin, await server.user(), station);
  const { place: before } = await setStock(manager, station, 'diesel', 'out_of_stock');

  const page = await device(noWorker);
  await page.goto(`/app/places/${station.id}`);
  const alert = page.getByRole('switch', { name: 'Tell me when it is back in stock' });
  await alert.click();
  await signInOnPhone(page, { phone: '97 12 34 56', name: 'Sample Driver' });
  await expect(alert).toBeChecked();

  const { id, serviceId } = serviceAt(station, 'diesel');
  const status = await page.evaluate(async (path) => {
    const { token } = JSON.parse(localStorage.getItem('session')!).state;
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    return (await fetch(path, { method: 'PUT', headers, body: '{"status":"available"}' })).status;
  }, `/places/${id}/services/${serviceId}`);
  expect(status).toBe(403);
  expect(await server.api.getPlace({ params: { id } })).toEqual(before);

  await expect(alert).toBeEnabled();
  await setStock(manager, station, 'diesel', 'available');
  await expect(page.getByText('Back in stock', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'I manage this station' }).click();
  await page.getByRole('textbox', { name: 'Your role at the station' }).fill('Owner');
  await page.getByRole('button', { name: 'Send the request' }).click();
  await expect(page.getByText('Your request to manage it is being checked')).toBeVisible();
  const [claim] = (await admin.api.adminClaims()).items;
  expect(claim).toMatchObject({ placeId: id, note: 'Owner' });
  await admin.api.reviewClaim({ params: { id: claim!.id }, body: { status: 'approved' } });
  await page.getByRole('button', { name: 'Update the stock' }).click();
  await expect(serviceRow(page, 'Diesel').getByRole('radio', { name: 'Available' })).toBeChecked();
});
