import { DAY_MS } from '@carpool/rules/time';
import {
  BOHICON,
  bookAndAccept,
  CALAVI,
  LOME,
  newDriver,
  on,
  publish,
} from '../apps/server/test/carpool';
import {
  answerQuestion,
  button,
  chooseDepartureTime,
  choosePlace,
  chooseTomorrow,
  keptAnswers,
  results,
  searchTomorrow,
  shown,
  tomorrowAt,
} from './support/carpool';
import { openSignedIn, readyForOffline, signInOnPhone } from './support/phone';
import { expect, expectAccessible, test } from './support/test';

test('check 8: the day and the time window filter the trips, and an alert covers the rest', async ({
  server,
  device,
}) => {
  const driver = await newDriver(server);
  for (const time of ['07:00', '12:00', '18:00'])
    await publish(driver, { departAt: tomorrowAt(time) });
  const page = await device();
  await openSignedIn(page, await server.user(), '/app/carpool');
  const chooseWindow = async (from: string, to: string) => {
    await button(page, /^Time, /).click();
    await page.getByRole('radio', { name: from, exact: true }).click();
    await page.getByRole('radio', { name: to, exact: true }).click();
  };

  await choosePlace(page, 'From', 'parakou');
  await choosePlace(page, 'To', 'cotonou');
  await button(page, 'Swap From and To').click();
  await chooseTomorrow(page);
  await chooseWindow('6 h', '10 h');
  await expectAccessible(page);
  await button(page, 'Search').click();
  await expect(results(page)).toHaveText([/^07:00Cotonou.*Parakou.*New7\s000\sFCFA3 seats left$/]);

  await chooseWindow('20 h', '23 h');
  await button(page, 'Tell me when a trip appears').click();
  await expect(shown(page, 'We will tell you as soon as a trip appears.')).toBeVisible();
  await button(page, /at other times.*3 trips/).click();
  await expect(results(page)).toHaveText([/^07:00/, /^12:00/, /^18:00/]);

  await publish(driver, { departAt: tomorrowAt('21:00') });
  await expect(shown(page, 'A trip is available')).toBeVisible();
});

test('check 9: accepting a booking for the last two seats fills the trip and hides it', async ({
  server,
  device,
}) => {
  const driver = await newDriver(server, 'Conducteur Exemple');
  const trip = await publish(driver, { to: LOME, departAt: tomorrowAt('07:00'), seatsTotal: 2 });
  const [driverPage, page] = [await device(), await device()];
  // Both phones' clocks are set past the departure, which is for the server to decide.
  for (const each of [driverPage, page]) await each.clock.setSystemTime(Date.now() + 3 * DAY_MS);
  await openSignedIn(driverPage, driver, '/app/i-drive');

  // A guest gets as far as Book, signs in, and finds the two seats still chosen.
  await page.goto('/app/carpool');
  await searchTomorrow(page, 'cotonou', 'lome');
  await expect(results(page)).toHaveText([/07:00CotonouBenin time.*LoméTogo time.*ConducteurNew/]);
  await results(page).click();
  await button(page, 'Seats: more').click();
  await button(page, /^Book/).click();
  await signInOnPhone(page, { phone: '0197000555', name: 'Passager Exemple' });
  await expect(page.getByRole('group', { name: 'Seats' })).toHaveText(/14\s000\sFCFA2/);
  await button(page, /^Book/).click();
  const booking = page.getByRole('group', { name: 'Your booking' });
  await expect(booking).toContainText(/Pending.*Payment in cash to the driver/);
  await expect(booking).not.toContainText(/Exemple|\+229|AB 1234 RB/);

  await button(driverPage, 'Accept Passager').click();
  await expect(button(driverPage, /Full.*2 seats booked/)).toBeVisible();
  await expect(button(driverPage, 'Call Passager Exemple')).toBeVisible();
  await expect(booking).toContainText(/Accepted.*Conducteur Exemple\W*New\+229.*Plate AB 1234 RB/);
  await expectAccessible(page);
  expect(await server.api.getTrip(on(trip))).toMatchObject({ seatsLeft: 0, status: 'full' });

  await button(page, 'Back').click();
  await expect(shown(page, 'No trip yet')).toBeVisible();
  await expect(results(page)).toHaveCount(0);
});

test('check 10: a driver cancels and the passenger is told; the return trip reverses the stops', async ({
  server,
  device,
}) => {
  const [driver, passenger] = [await newDriver(server), await server.user()];
  const trip = await publish(driver, { stops: [CALAVI, BOHICON], departAt: tomorrowAt('07:00') });
  await bookAndAccept(passenger, driver, trip);
  const [driverPage, page] = [await device(), await device()];
  await openSignedIn(page, passenger, '/app/bookings');
  const booking = page.getByRole('group', { name: 'Your booking' });
  await expect(button(booking, /^Call/)).toBeVisible();

  await openSignedIn(driverPage, driver, `/app/i-drive/trips/${trip.id}`);
  await button(driverPage, 'Cancel trip').click();
  await answerQuestion(driverPage, 'Cancel trip');

  await expect(booking).toContainText(/Cancelled.*The driver cancelled this trip/);
  await expect(button(booking, /^Call/)).toBeHidden();
  await button(page, 'Back').click();
  await button(page, /^Notifications/).click();
  await expect(button(page, /Trip cancelled/)).toHaveCount(1);

  await button(driverPage, 'Return trip').click();
  await chooseDepartureTime(driverPage, '16:30');
  await button(driverPage, 'Publish trip').click();
  await expect(shown(driverPage, 'No request yet')).toBeVisible();
  expect((await driver.api.listMyTrips()).items[0]).toMatchObject({
    fromLabel: 'Parakou',
    stops: [BOHICON, CALAVI],
    toLabel: 'Cotonou',
    departAt: tomorrowAt('16:30'),
  });
});

test('check 11: offline, a viewed trip reopens, Book says so, and nothing is sent later', async ({
  server,
  device,
}) => {
  const [driver, passenger] = [await newDriver(server), await server.user()];
  const trip = await publish(driver, { departAt: tomorrowAt('07:00') });
  await bookAndAccept(passenger, driver, await publish(driver, { departAt: tomorrowAt('15:00') }));
  const page = await device();
  const bookings = async () => (await driver.api.getTrip(on(trip))).requests;
  const kept = (text: string) => expect.poll(() => keptAnswers(page)).toContain(text);

  await openSignedIn(page, passenger, '/app/bookings');
  await kept('AB 1234 RB');
  // Before leaving: a page that is loading as the service worker starts is not taken over by it.
  await readyForOffline(page);
  await page.goto(`/app/trips/${trip.id}`);
  await kept(trip.id);
  await page.context().setOffline(true);

  await page.goto('/app/bookings');
  await expect(page.getByRole('group', { name: 'Your booking' })).toContainText('AB 1234 RB');
  await page.goto(`/app/trips/${trip.id}`);
  await expect(shown(page, /^offline$/)).toBeVisible();
  await expect(shown(page, /^Updated /)).toBeVisible();
  await button(page, /^Book/).click();
  await expect(page.getByRole('alert')).toHaveText('No connection, try again');

  // Once a change made elsewhere has reached the screen, the app has long been back online.
  await page.context().setOffline(false);
  await driver.api.updateTrip({ ...on(trip), body: { seatsTotal: 2 } });
  await expect(shown(page, '2 seats left')).toBeVisible();
  expect(await bookings()).toEqual([]);

  await button(page, /^Book/).click();
  await button(page, 'Cancel booking').click();
  await answerQuestion(page, 'Cancel booking');
  await expect(shown(page, 'You cancelled this booking.')).toBeVisible();
  expect(await bookings()).toMatchObject([{ status: 'cancelled' }]);

  // A list that was restored from storage is brought up to date like any other.
  await page.goto('/app/bookings');
  await expect(page.getByRole('group', { name: 'Your booking' })).toHaveText([
    /Cancelled/,
    /Accepted/,
  ]);
});

test.describe('on real roads', () => {
  test.use({ data: 'osm' });

  test('a trip that only passes by is found, and its driver sees the pick-up', async ({
    server,
    device,
  }) => {
    const driver = await newDriver(server);
    await publish(driver, { departAt: tomorrowAt('07:00') });
    const [driverPage, page] = [await device(), await device()];
    await openSignedIn(driverPage, driver, '/app/i-drive');
    await openSignedIn(page, await server.user({ name: 'Passager Exemple' }), '/app/carpool');

    await searchTomorrow(page, 'bohicon', 'dassa zoume');
    await expect(results(page)).toHaveText([/Bohicon.*Dassa-Zoumé.*from Cotonou to Parakou/]);
    const time = /\d\d:\d\d/.exec(await results(page).innerText())![0];
    await results(page).click();
    await expect(shown(page, `Pick-up at about ${time}`)).toBeVisible();
    await button(page, /^Book/).click();

    await expect(driverPage.getByRole('group', { name: 'Passager' })).toContainText(
      `~${time}BohiconRequested pick-up`,
    );
  });
});
