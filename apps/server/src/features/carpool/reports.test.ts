import type { ReportInput } from '@carpool/contract/carpool/inputs';
import { CARPOOL_LIMITS } from '@carpool/contract/carpool/limits';
import { DAY_MS, MINUTE_MS } from '@carpool/rules/time';
import { expect, it } from 'vitest';
import { bookAndAccept, idsOf, newDriver, on, publish } from '../../../test/carpool';
import { refusal, type TestUser } from '../../../test/clients';
import { useTestServer } from '../../../test/server';

const server = useTestServer();

it('queues reports of a person or a no-show for an administrator to resolve', async () => {
  const driver = await newDriver(server);
  const [passenger, stranger, admin] = [
    await server.user(),
    await server.user(),
    await server.admin(),
  ];
  const trip = await publish(driver);
  const { id: bookingId } = await bookAndAccept(passenger, driver, trip);
  const report = (by: TestUser, body: Partial<ReportInput>) =>
    by.api.createReport({ body: { tripId: trip.id, reason: 'no_show', ...body } });

  expect(await refusal(report(driver, { bookingId }))).toBe('no_show_too_early');
  expect(await refusal(report(driver, { reason: 'other' }))).toBe('forbidden');
  expect(await refusal(report(stranger, { bookingId, reason: 'other' }))).toBe('not_found');
  const fraud = await report(stranger, { reason: 'fraud', details: 'Asks for a deposit' });
  server.clock.set(Date.parse(trip.departAt) + MINUTE_MS);
  expect(await refusal(report(stranger, {}))).toBe('no_show_too_early');
  const absent = await report(driver, { bookingId });
  expect(await report(driver, { bookingId })).toEqual(absent);
  server.clock.advance(MINUTE_MS);
  const unsafe = await report(passenger, { bookingId, reason: 'unsafe_driving' });

  const page = await admin.api.listReports({ query: { limit: 2 } });
  expect(page.items).toMatchObject([
    { ...fraud, reported: { phone: driver.phone }, reportedRole: 'driver', reportsAgainst: 2 },
    { ...absent, reporter: { id: driver.id }, reported: { id: passenger.id }, reportsAgainst: 1 },
  ]);
  expect(idsOf(await admin.api.listReports({ query: { cursor: page.nextCursor } }))).toEqual([
    unsafe.id,
  ]);
  for (const note of ['Warned', 'Late']) {
    const resolved = await admin.api.resolveReport({ ...on(fraud), body: { note } });
    expect(resolved).toMatchObject({ status: 'resolved', note: 'Warned' });
  }
  expect(idsOf(await admin.api.listReports({ query: { status: 'resolved' } }))).toEqual([fraud.id]);

  for (let i = 1; i < CARPOOL_LIMITS.reportsPerDay; i++)
    await report(stranger, { reason: 'other', details: `${i}` });
  expect(await refusal(report(stranger, { reason: 'other' }))).toBe('rate_limited');

  server.clock.advance(366 * DAY_MS);
  await server.runJobs();
  const kept = idsOf({ items: await server.db.selectFrom('reports').select('id').execute() });
  expect([kept.includes(fraud.id), kept.includes(absent.id)]).toEqual([false, true]);
});
