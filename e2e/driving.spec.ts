import type { LngLat } from '@carpool/rules/geo';
import { simulateDrive } from '@carpool/rules/simulated-drive';
import { openSignedIn, readyForOffline } from './support/phone';
import { withoutBaseMap } from './support/places';
import { COTONOU, expect, expectAccessible, test } from './support/test';
import { inVehicle } from './support/vehicle';

const RED = 'rgb(193, 18, 31)';
const AMBER = 'rgb(255, 200, 69)';
const NEUTRAL = 'rgb(30, 26, 23)';

/** In units of about 11 m, from a spot in open country. */
const at = (east: number, north: number): LngLat => [2.2 + east / 10_000, 8 + north / 10_000];

test('check 4: at 70 in a 50 the bubble turns red and alerts once', async ({ device, server }) => {
  const page = await device();
  const car = await inVehicle(page);
  const expectAlerts = (count: number) =>
    expect.poll(car.log).toMatchObject({ sounds: count, vibrations: count });
  const expectPaint = (colour: string) => expect(car.bubble).toHaveCSS('background-color', colour);
  await page.goto('/app/');
  await car.start();

  await test.step('an unknown speed shows "--", and a spike raises nothing', async () => {
    await car.drive([COTONOU]);
    await expect(car.bubble).toContainText('--');
    await car.driveAt(COTONOU, 30, 30, 400, 30, 30, 120, 30);
    await car.expectBubble('Speed 30 km/h, Limit 50 km/h, default');
    await expectAlerts(0);
  });

  await test.step('a steady 70 is red, with a single alert', async () => {
    await car.drive(Array(8).fill({ ...COTONOU, speedMs: 19.44 }));
    await expectPaint(RED);
    await car.expectBubble('Slow down, Speed 70 km/h, Limit 50 km/h, default');
    await expectAlerts(1);
    await expectAccessible(page);
  });

  await test.step('poor fixes give "--" and no second alert', async () => {
    await expect(async () => {
      await car.drive([{ ...COTONOU, speedMs: 19.44, accuracyM: 80 }]);
      await expect(car.bubble).toContainText('--', { timeout: 500 });
    }).toPass();
    await expect(car.bubble).toContainText('Weak GPS');
    await expectPaint(NEUTRAL);
    await expectAlerts(1);
  });

  await test.step('mph changes the figures and not the colours', async () => {
    await page.getByRole('button', { name: 'Settings' }).click();
    await page.getByRole('radio', { name: 'mph' }).click();
    for (const [kmh, mph, paint] of [
      [40, 25, NEUTRAL],
      [55, 34, NEUTRAL],
      [65, 40, AMBER],
      [70, 43, RED],
    ] as const) {
      await car.driveAt(COTONOU, kmh, kmh);
      await car.expectBubble(new RegExp(`Speed ${mph} mph, Limit 31 mph`));
      await expectPaint(paint);
    }
    await page.getByRole('radio', { name: 'km/h' }).click();
  });

  await test.step('offline after a restart, a 90 road stays 90 among 30 streets', async () => {
    const { api } = await server.admin();
    const draw = (limitKmh: number, ...coordinates: LngLat[]) =>
      api.createZone({ body: { limitKmh, geometry: { type: 'LineString', coordinates } } });
    await draw(30, at(0, -50), at(0, 50));
    await draw(30, at(-10, 1.8), at(10, 1.8));
    await draw(90, at(-100, 0), at(100, 0));
    const passage = [...simulateDrive([at(-20, 0), at(20, 0)], { speedKmh: 85 })];
    await expect(async () => {
      await car.driveAt(passage[0]!, 20);
      await expect(car.bubble).toContainText('90', { timeout: 500 });
    }).toPass();
    await car.stop();
    await readyForOffline(page);
    await page.context().setOffline(true);
    await page.goto('/app/');
    await car.start();
    for (const fix of passage) {
      await car.drive([fix]);
      await car.expectBubble('Speed 85 km/h, Limit 90 km/h');
    }
    await expectAlerts(0);
    await car.driveAt(passage.at(-1)!, 110, 110);
    await expectAlerts(1);
  });
});

test('check 5: ✕ removes the bubble and ends location updates', async ({ device, server }) => {
  const page = await device({ serviceWorkers: 'block' });
  const car = await inVehicle(page);
  const place = async () => (await car.bubble.boundingBox())!;
  async function dragTo(x: number, y: number) {
    const from = await place();
    await page.mouse.move(from.x + 30, from.y + 30);
    await page.mouse.down();
    await page.mouse.move(x + 30, y + 30, { steps: 5 });
    await page.mouse.up();
  }
  await openSignedIn(page, await server.user());
  await car.start();
  await car.driveAt(COTONOU, 40);

  await test.step('the bubble stays where it is dropped, and a relaunch tracks nothing', async () => {
    await dragTo(40, 400);
    const dropped = await place();
    expect(Math.hypot(dropped.x - 40, dropped.y - 400)).toBeLessThan(2);
    await page.reload();
    await expect(car.toggle).not.toBeChecked();
    expect((await car.log()).watches).toEqual([]);
    await car.start();
    expect(await place()).toEqual(dropped);
  });

  await test.step('it cannot leave the screen, by a drag or a rotation', async () => {
    await dragTo(325, 605);
    await expect(car.bubble).toBeInViewport({ ratio: 1 });
    const corner = await place();
    await page.setViewportSize({ width: 640, height: 360 });
    await expect(car.bubble).toBeInViewport({ ratio: 1 });
    await page.setViewportSize({ width: 360, height: 640 });
    await expect.poll(place).toEqual(corner);
  });

  await test.step('✕ works over another screen, and over a sheet', async () => {
    await page.getByRole('button', { name: 'Settings' }).click();
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
    await dragTo(200, 400);
    await page.getByRole('button', { name: 'Sign out' }).click({ position: { x: 20, y: 20 } });
    const sheet = (await page.getByRole('heading', { name: 'Sign out?' }).boundingBox())!;
    await expect.poll(() => place().then(({ y, height }) => y + height)).toBeLessThan(sheet.y);
    expect(await car.bubble.getByRole('button').boundingBox()).toMatchObject({
      width: expect.closeTo(48),
      height: expect.closeTo(48),
    });
    await car.stop();
    await expect(car.bubble).toBeHidden();
    const stopped = await car.log();
    expect(stopped.watches).toEqual([]);
    await car.moveTo({ ...COTONOU, speedMs: 30 });
    await page.getByRole('button', { name: 'Cancel' }).click();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(car.toggle).not.toBeChecked();
    expect(await car.log()).toEqual(stopped);
  });

  await test.step('with location refused, only a simulated drive starts', async () => {
    const desk = await device({ at: null, serviceWorkers: 'block' });
    await withoutBaseMap(desk);
    const parked = await inVehicle(desk);
    await desk.goto('/app/');
    await parked.toggle.click();
    await expect(desk.getByText('Driving mode needs your location')).toBeVisible();
    await desk.getByRole('button', { name: 'Cancel' }).click();
    await expect(parked.bubble).toBeHidden();

    await desk.getByRole('button', { name: 'Try a simulated drive' }).click();
    await expect(desk.getByText('the drive follows a straight line')).toBeVisible();
    await expectAccessible(desk);
    await desk.getByRole('button', { name: 'Start the drive' }).click();
    await expect(desk.getByText('Straight line', { exact: true })).toBeVisible();
    await parked.expectBubble('Slow down, Speed 70 km/h, Limit 50 km/h, default');
    await expect.poll(parked.log).toMatchObject({ watches: [], sounds: 1 });
  });
});
