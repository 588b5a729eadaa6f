import { createStation, makeManager, setStock } from '../apps/server/test/places';
import { card, cardNames, catchHandOffs, north, withoutBaseMap } from './support/places';
import { expect, expectAccessible, test } from './support/test';

test('on my way: stations come in driving order, live, and the next is offered when mine runs out', async ({
  server,
  device,
}) => {
  const [admin, manager] = [await server.admin(), await server.user()];
  async function stocked(name: string, northM: number, eastM = 0) {
    const station = await createStation(admin, { name, ...north(northM, eastM) });
    await setStock(await makeManager(admin, manager, station), station, 'diesel', 'available');
    return station;
  }
  const end = await stocked('End', 9000);
  const middle = await stocked('Middle', 6000, 200);
  const early = await stocked('Early', 2000, -100);
  const aside = await stocked('Aside', 1000, 4000);
  await createStation(admin, { name: 'No diesel', ...north(4000), services: [{ type: 'petrol' }] });

  const page = await device({ serviceWorkers: 'block' });
  await withoutBaseMap(page);
  const handOffs = await catchHandOffs(page);
  await page.goto(`/app/places/${end.id}?service=diesel`);
  await page.getByRole('button', { name: 'Route' }).click();
  await expect(page.getByText(/about 11\smin/)).toBeVisible();
  await page.getByRole('button', { name: 'Show more of the list' }).click();
  await expect.poll(() => cardNames(page)).toEqual(['Early', 'Middle', 'End']);
  await setStock(manager, early, 'diesel', 'out_of_stock');
  await expect(card(page, 'Early')).toContainText('Diesel out of stock');
  await expectAccessible(page);

  await test.step('while guided in the app', async () => {
    await page.getByRole('button', { name: 'Navigate' }).click();
    await page.getByRole('button', { name: 'Guide me in this app' }).click();
    await expect(page.getByRole('button', { name: 'Stop speed tracking' })).toBeVisible();
    await expect(page.getByRole('button', { name: /On my way Diesel in 6.0\skm/ })).toBeVisible();
    await setStock(manager, end, 'diesel', 'out_of_stock');
    await page
      .getByRole('button', { name: /Diesel out of stock at End Go to Middle instead/ })
      .click();
    await expect(page).toHaveURL(new RegExp(`guidance.*${middle.id}`));
  });

  await test.step('after a hand-off to the maps app, even if the app was closed meanwhile', async () => {
    await page.goto(`/app/places/${middle.id}?service=diesel`);
    await page.getByRole('button', { name: 'Navigate' }).click();
    await page.getByRole('button', { name: 'Open the maps app' }).click();
    await expect(page.getByRole('button', { name: 'Stop speed tracking' })).toBeVisible();
    await page.goto('about:blank');
    await setStock(manager, middle, 'diesel', 'out_of_stock');
    await page.goto('/app/');
    await expect(page.getByText('Diesel out of stock at Middle')).toBeVisible();
    await page.getByRole('button', { name: 'Go there instead' }).click();
    await expect
      .poll(() => handOffs.map((address) => new URL(address).searchParams.get('destination')))
      .toEqual([middle, aside].map(({ lat, lng }) => `${lat},${lng}`));
    await expect(page.getByText('Your station has run out')).toBeHidden();
  });
});
