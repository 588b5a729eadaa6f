import { distanceM } from '@carpool/rules/geo';
import { placeName } from '@carpool/rules/place';
import { DAY_MS, HOUR_MS } from '@carpool/rules/time';
import sharp from 'sharp';
import { createStation, makeManager, setStock } from '../apps/server/test/places';
import { readyForOffline } from './support/phone';
import {
  card,
  cardNames,
  cardTexts,
  catchHandOffs,
  north,
  PLACES_SYNC,
  serviceRow,
  withoutBaseMap,
} from './support/places';
import { COTONOU, expect, expectAccessible, LOME, test } from './support/test';

const ALARM_RED = 'rgb(193, 18, 31)';
const noWorker = { serviceWorkers: 'block' } as const;

test('check 1: a card shows a red out-of-stock badge; stock ages, filters apply and a closed station leaves', async ({
  server,
  device,
}) => {
  const [admin, manager] = [await server.admin(), await server.user()];
  const a = await createStation(admin, { name: 'Station A', ...north(900) });
  const b = await createStation(admin, { name: 'Station B', ...north(-400) });
  const c = await createStation(admin, {
    name: 'Station C',
    ...north(0, 1400),
    services: [{ type: 'petrol' }, { type: 'gas_cylinder' }],
  });
  for (const station of [a, b]) await makeManager(admin, manager, station);
  await setStock(manager, a, 'diesel', 'out_of_stock');

  const page = await device(noWorker);
  await withoutBaseMap(page);
  await page.clock.install();
  await page.goto('/app/');
  await page.getByRole('button', { name: 'Fuel' }).click();
  const badge = card(page, 'Station A').getByText('Diesel out of stock');
  await expect(badge.locator('..')).toHaveCSS('background-color', ALARM_RED);
  await expect.poll(() => cardNames(page)).toEqual(['Station B', 'Station A', 'Station C']);
  await expect(card(page, 'Station B')).toHaveText(
    /400\sm.*Fuel.*Hours unknown.*Stock not confirmed/,
  );
  await expect(page.getByText('Map background unavailable')).toBeVisible();
  await expectAccessible(page);

  await test.step('a status over a day old keeps its value and is marked, by the clock alone', async () => {
    await setStock(manager, a, 'diesel', 'available');
    await expect(card(page, 'Station A')).toContainText('Diesel available');
    await expect(card(page, 'Station A')).not.toContainText('not recently confirmed');
    await server.skipAhead(25 * HOUR_MS);
    await page.clock.fastForward(25 * HOUR_MS);
    await expect(card(page, 'Station A')).toHaveText(/Diesel available.*not recently confirmed/);
    await setStock(manager, b, 'diesel', 'out_of_stock');
    await expect(card(page, 'Station B')).toHaveText(/Diesel out of stock$/);
    await expect(card(page, 'Station C')).not.toContainText('Diesel');
    await manager.api.confirmStock({ params: { id: a.id } });
    await expect(card(page, 'Station A')).toHaveText(/Diesel available$/);
  });

  await test.step('a pin brings its card to the top', async () => {
    await page.getByRole('button', { name: 'Station C', exact: true }).click();
    await expect.poll(() => cardNames(page)).toEqual(['Station C', 'Station B', 'Station A']);
  });

  await test.step('filters', async () => {
    await page.getByRole('checkbox', { name: 'Diesel' }).click();
    await expect.poll(() => cardNames(page)).toEqual(['Station B', 'Station A']);
    await page.getByRole('checkbox', { name: 'Service available' }).click();
    await expect.poll(() => cardNames(page)).toEqual(['Station A']);
    await page.getByRole('radio', { name: 'Gas', exact: true }).click();
    await page.getByRole('button', { name: 'Clear the filters' }).click();
    await expect.poll(() => cardNames(page)).toEqual(['Station C']);
  });

  await test.step('a closed station leaves the open screen, the list and the stored copy', async () => {
    await card(page, 'Station C').click();
    await expect(serviceRow(page, 'Gas cylinder')).toContainText('Not confirmed');
    await admin.api.closePlace({ params: { id: c.id } });
    await expect(page.getByText('This place is no longer listed')).toBeVisible();
    await page.goto('/app/places?category=fuel');
    await expect.poll(() => cardNames(page)).toEqual(['Station B', 'Station A']);
  });

  await test.step('Share gives a link that opens the station, and can be reloaded', async () => {
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await card(page, 'Station A').click();
    await page.getByRole('button', { name: 'Share' }).click();
    await expect(page.getByText('Link copied')).toBeVisible();
    const link = await page.evaluate(() => navigator.clipboard.readText());
    expect(link).toBe(`${server.url}/app/places/${a.id}`);
    await page.goto(link);
    await expect(page.getByRole('heading', { name: 'Station A' })).toBeVisible();
    expect(page.url()).toBe(link);
  });
});

test('check 11: the list reopens offline with its tag, and never waits for the network', async ({
  server,
  device,
}) => {
  const admin = await server.admin();
  await createStation(admin, { name: 'Station A', ...north(500) });
  const page = await device();
  const context = page.context();

  await test.step('the first launch fills the list from a rough position while the copy is on its way', async () => {
    let release = () => {};
    const held = new Promise<void>((resolve) => (release = resolve));
    await context.route(PLACES_SYNC, (route) => held.then(() => route.continue()));
    await context.route('**/maplibre-gl*', (route) => route.abort());
    const nearby = page.waitForRequest('**/places/nearby*');
    await page.goto('/app/places?category=fuel');
    expect((await nearby).url()).toContain('lat=6.37&lng=2.39&');
    await expect(card(page, 'Station A')).toContainText(/500\sm/);
    await createStation(admin, { name: 'Station B', ...north(-50, 2000) });
    release();
    await expect(card(page, 'Station B')).toBeVisible();
  });

  await readyForOffline(page);
  await context.setOffline(true);
  await page.goto('/app/');
  await page.getByRole('button', { name: 'Fuel' }).click();
  await expect.poll(() => cardNames(page)).toEqual(['Station A', 'Station B']);
  await expect(page.getByText('offline', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(
    page.getByText(/Updated (just now|\d+\smin ago)/).filter({ visible: true }),
  ).toBeVisible();

  await test.step('offline, a route is a straight line without a duration', async () => {
    await card(page, 'Station B').click();
    await page.getByRole('button', { name: 'Route' }).click();
    await expect(page.getByText('Straight line', { exact: true })).toBeVisible();
    await expect(page.getByText(/about \d/)).toHaveCount(0);
    await context.setOffline(false);
    await expect(page.getByText(/about 2\smin/)).toBeVisible();
  });

  await test.step('a later launch shows the list before any reply', async () => {
    await context.route(
      (url) => !url.pathname.startsWith('/app/'),
      () => {},
    );
    await page.goto('/app/places');
    await expect.poll(() => cardNames(page)).toEqual(['Station A', 'Station B']);
  });
});

test('without location the list is by name; search, hours, photos and Navigate still work', async ({
  server,
  device,
}) => {
  const admin = await server.admin();
  const hours = { fri: [['06:00', '02:00']] as [string, string][] };
  const phone = '+22890112345';
  const lome = await createStation(admin, {
    name: 'Étoile',
    ...LOME,
    hours,
    phone,
    address: 'Rue du Port',
  });
  await createStation(admin, { name: 'Zénith', ...north(100), hours });
  await createStation(admin, { name: 'Baobab', ...north(5000) });
  const picture = await sharp({
    create: { width: 80, height: 60, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer();
  await admin.api.addPlacePhoto({
    params: { id: lome.id },
    file: new Blob([new Uint8Array(picture)]),
  });

  const page = await device({ ...noWorker, at: null });
  await withoutBaseMap(page);
  const handOffs = await catchHandOffs(page);
  const photos: string[] = [];
  page.on('request', (request) => request.url().includes('/photos/') && photos.push(request.url()));
  // It is 01:30 UTC on a Saturday, whatever this phone's clock has been set to.
  const weekMs = 7 * DAY_MS;
  await server.skipAhead(weekMs - ((server.now() - Date.parse('2000-01-01T01:30Z')) % weekMs));
  await page.clock.setFixedTime('2020-01-03T12:00Z');
  await page.goto('/app/places');
  await expect.poll(() => cardNames(page)).toEqual(['Baobab', 'Étoile', 'Zénith']);
  await page.getByRole('button', { name: 'Open settings' }).click();
  await expect(page.getByText('Allow location in your browser')).toBeVisible();
  await page.getByRole('button', { name: 'Cancel' }).click();

  await test.step('the same hours are open in Lomé and closed in Cotonou', async () => {
    await expect(card(page, 'Étoile')).toContainText('Open now');
    await expect(card(page, 'Zénith')).toContainText('Closed · opens Friday at 06:00');
  });

  await test.step('a town is found however it is typed, and the list is sorted around it', async () => {
    await page.getByRole('button', { name: 'Search', exact: true }).click();
    const first = page.getByRole('group', { name: 'Suggestions' }).getByRole('button').first();
    for (const [typed, town] of [
      ['porto novo', /^Porto-Novo/],
      ['ndali', /^N['’]Dali/],
      ['lome', /^Lomé/],
    ] as const) {
      await page.getByRole('textbox').fill(typed);
      await expect(first).toHaveText(town);
    }
    await expectAccessible(page);
    await first.click();
    await expect(page.getByRole('button', { name: 'Around Lomé' })).toBeVisible();
    await expect.poll(() => cardNames(page)).toEqual(['Étoile', 'Zénith', 'Baobab']);
  });

  await card(page, 'Étoile').click();
  await expect(page.getByText('Open now · closes at 02:00')).toBeVisible();
  await expect(page.getByText('Rue du Port')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call' })).toContainText('+228 90 11 23 45');
  await page.getByRole('button', { name: 'Opening hours' }).click();
  await expect(page.getByText('06:00–02:00')).toBeVisible();
  expect(photos).toEqual([]);
  const thumbnail = page.waitForResponse('**/photos/*size=small');
  await page.getByRole('button', { name: 'Show the photo' }).click();
  expect((await thumbnail).ok()).toBe(true);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Navigate' }).click();
  await expect
    .poll(() => handOffs)
    .toEqual([expect.stringContaining(`destination=${LOME.lat},${LOME.lng}`)]);

  await test.step("Home's search finds a station by name", async () => {
    await page.goto('/app/');
    await page.getByLabel('Search', { exact: true }).fill('zenit');
    await page.keyboard.press('Enter');
    await expect.poll(() => cardNames(page)).toEqual(['Zénith']);
  });
});

test.describe('on the real extract', () => {
  test.use({ data: 'osm' });

  test('the nearest stations are listed and drawn, and a long route has its stations in order', async ({
    server,
    device,
  }) => {
    const query = { ...COTONOU, category: 'fuel', limit: 1000 } as const;
    const { items } = await server.api.nearbyPlaces({ query });
    const nearest = items
      .toSorted((a, b) => distanceM(COTONOU, a) - distanceM(COTONOU, b))
      .slice(0, 3)
      .map((place) => placeName(place, 'en'));
    const page = await device(noWorker);
    const tile = page.waitForResponse('**/map/tiles/**');
    await page.goto('/app/places?category=fuel');
    await expect(page.getByText('352 places, nearest first')).toBeVisible();
    await expect.poll(async () => (await cardNames(page)).slice(0, 3)).toEqual(nearest);
    expect((await tile).ok()).toBe(true);
    const map = page.getByRole('region', { name: 'Map of places' }).locator('..');
    await expect(map.getByRole('button', { name: nearest[0] }).first()).toBeVisible();
    await expect(page.getByText('© OpenStreetMap')).toBeVisible();

    await page.getByRole('button', { name: 'Search', exact: true }).click();
    await page.getByRole('textbox').fill('parakou');
    await page.getByRole('group', { name: 'Suggestions' }).getByRole('button').first().click();
    await map
      .getByRole('button', { name: /Sonacop|Fuel station/ })
      .first()
      .waitFor();
    await card(page, 'Sonacop').first().click();
    await page.getByRole('button', { name: 'Route' }).click();
    await expect(
      page
        .getByText(/^4\d\d\skm$/)
        .filter({ visible: true })
        .first(),
    ).toBeVisible();
    await expect(page.getByText('Straight line')).toHaveCount(0);
    await page.getByRole('button', { name: 'Show more of the list' }).click();
    await expect.poll(async () => (await cardTexts(page)).length).toBeGreaterThan(3);
    const metres = (await cardTexts(page)).map((text) => {
      const [, figure, unit] = /\n([\d.]+) (k?m)\n/.exec(text)!;
      return Number(figure) * (unit === 'km' ? 1000 : 1);
    });
    expect(metres).toEqual(metres.toSorted((a, b) => a - b));
  });
});
