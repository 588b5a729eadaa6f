import { CARPOOL_LIMITS } from '@carpool/contract/carpool/limits';
import { expect, it } from 'vitest';
import {
  BOHICON,
  bookAndAccept,
  COTONOU,
  idsOf,
  inBenin,
  LOME,
  newDriver,
  on,
  PARAKOU,
  publish,
  TOMORROW,
  tripNotices,
} from '../../../test/carpool';
import { useCarpoolServer } from '../../../test/carpool-server';
import { refusal, type TestUser } from '../../../test/clients';

const server = useCarpoolServer();
const wait = (user: TestUser, changes = {}) =>
  user.api.createTripAlert({ body: { from: COTONOU, to: PARAKOU, date: TOMORROW, ...changes } });

it('tells of each trip that a search would find, once, until five are told', async () => {
  const [driver, passenger] = [await newDriver(server), await server.user()];
  const wish = { from: BOHICON, timeFrom: '08:30', timeTo: '10:00' };
  await Promise.all([
    wait(passenger, wish),
    wait(passenger, { ...wish, timeTo: '09:30' }),
    wait(driver, wish),
  ]);
  const viaBohicon = (time: string, date?: string) =>
    publish(driver, { stops: [BOHICON], departAt: inBenin(time, date) });
  await publish(driver, { to: LOME });
  await viaBohicon('07:00', '2027-01-10');
  const tooLate = await viaBohicon('09:00');
  expect(await tripNotices(passenger)).toEqual([]);

  const trip = await viaBohicon('07:00');
  await driver.api.updateTrip({ ...on(trip), body: { priceXof: 500 } });
  await driver.api.updateTrip({ ...on(tooLate), body: { departAt: inBenin('07:15') } });
  expect((await passenger.api.listNotifications()).items).toMatchObject([
    { kind: 'trip_alert', tripId: tooLate.id },
    { kind: 'trip_alert', tripId: trip.id, fromLabel: 'Bohicon', at: trip.stops[0]!.at },
  ]);
  for (let i = 0; i < 4; i++) await viaBohicon('07:00');
  expect(await tripNotices(passenger)).toHaveLength(CARPOOL_LIMITS.noticesPerAlert);
  expect((await passenger.api.listTripAlerts()).items).toEqual([]);
  expect(await tripNotices(driver)).toEqual([]);
});

it('tells when a full trip reopens, unless the alert was removed', async () => {
  const driver = await newDriver(server);
  const [seated, hopeful, gone] = [await server.user(), await server.user(), await server.user()];
  const booking = await bookAndAccept(seated, driver, await publish(driver), { seats: 3 });
  await gone.api.deleteTripAlert(on(await wait(hopeful)));
  await gone.api.deleteTripAlert(on(await wait(gone)));
  await seated.api.cancelBooking(on(booking));
  expect([await tripNotices(hopeful), await tripNotices(gone)]).toEqual([['trip_alert'], []]);
});

it('keeps one alert for one wish, within limits, until its day ends', async () => {
  const user = await server.user();
  const alert = await wait(user);
  expect(await wait(user)).toEqual(alert);
  expect(await refusal(wait(user, { date: '2027-01-07' }))).toBe('day_has_passed');
  expect(await refusal(wait(user, { date: '2029-01-01' }))).toBe('departure_too_far');
  expect(await refusal(wait(user, { to: COTONOU }))).toBe('same_place');
  for (let i = 1; i < CARPOOL_LIMITS.alertsPerUser; i++)
    await wait(user, { date: `2027-01-${10 + i}` });
  expect(await refusal(wait(user, { to: LOME }))).toBe('too_many_alerts');

  server.clock.set(inBenin('00:00', '2027-01-10'));
  expect(idsOf(await user.api.listTripAlerts())).not.toContain(alert.id);
  await server.runJobs();
  expect(await server.db.selectFrom('tripAlerts').select('id').execute()).toHaveLength(19);
});
