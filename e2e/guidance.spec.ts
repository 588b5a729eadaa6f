import { toQueryPoint } from '@carpool/contract/shapes';
import type { Point } from '@carpool/rules/geo';
import { measureLine, pointAlong, projectOnLine } from '@carpool/rules/line';
import { expect, expectAccessible, test } from './support/test';
import { inVehicle } from './support/vehicle';

test.use({ data: 'osm' });

const AKPAKPA = { lat: 6.3665, lng: 2.4496 };
const CADJEHOUN = { lat: 6.3585, lng: 2.3952 };
const ETOILE_ROUGE = { lat: 6.3706, lng: 2.4098 };

test('guidance on real roads reroutes, outlasts the network and arrives', async ({
  device,
  server,
}) => {
  async function roadBetween(from: Point, to: Point) {
    const query = { from: toQueryPoint(from), to: toQueryPoint(to) };
    return measureLine((await server.api.route({ query })).geometry);
  }
  const fixesAlong = (line: ReturnType<typeof measureLine>, fromM: number, toM: number) =>
    Array.from({ length: Math.ceil((toM - fromM) / 80) + 1 }, (_, i) => ({
      ...pointAlong(line, fromM + i * 80),
      speedMs: 12,
    }));
  const planned = await roadBetween(AKPAKPA, CADJEHOUN);
  const page = await device({ at: pointAlong(planned, 0) });
  const car = await inVehicle(page);
  let routeRequests = 0;
  page.on('request', (request) => (routeRequests += Number(request.url().includes('/route/'))));

  await page.goto(`/app/guidance?lat=${CADJEHOUN.lat}&lng=${CADJEHOUN.lng}&label=Cadjèhoun`);
  await page.getByRole('button', { name: 'Start guidance' }).click();
  await expect(page.getByText(/^about \d+.min$/)).toBeVisible();
  await car.drive(fixesAlong(planned, 0, 400));
  await car.expectBubble(/Speed 43 km\/h, Limit \d+ km\/h/);
  await expectAccessible(page);
  expect(routeRequests).toBe(1);

  const other = await roadBetween(ETOILE_ROUGE, CADJEHOUN);
  const elsewhere = { ...pointAlong(other, 100), speedMs: 12 };
  expect(projectOnLine(planned, elsewhere).offsetM).toBeGreaterThan(100);
  await expect(async () => {
    await car.drive([elsewhere]);
    expect(routeRequests).toBe(2);
  }).toPass({ intervals: [300] });
  await expect(page.getByText(/new route|left the route/)).toBeHidden();

  await page.context().setOffline(true);
  await car.drive(fixesAlong(other, 100, other.lengthM));
  await expect(page.getByText('You have arrived')).toBeVisible();
  const { spoken } = await car.log();
  expect(spoken.filter((sentence) => sentence === 'You have left the route')).toHaveLength(1);
  expect(spoken).toContainEqual(expect.stringMatching(/^In \d+ metres, (turn|bear|keep|at the)/));
  expect(spoken.at(-1)).toBe('You have arrived');
  expect(routeRequests).toBe(2);

  await test.step('a simulated drive is guided along the road, at the chosen speed', async () => {
    await page.context().setOffline(false);
    await page.getByRole('button', { name: 'Finish' }).click();
    await page.getByRole('button', { name: 'Try a simulated drive' }).click();
    await page.getByRole('radio', { name: 'Bohicon → Parakou' }).click();
    await page.getByRole('button', { name: 'Simulated speed: fewer' }).click();
    await page.getByRole('button', { name: 'Start the drive' }).click();
    await expect(page.getByText(/^about \d.h/)).toBeVisible();
    await car.expectBubble(/Speed 60 km\/h, Limit 50 km\/h, estimated/);
    expect((await car.log()).watches).toEqual([]);
  });
});
