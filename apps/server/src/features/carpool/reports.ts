import type { ReportInput } from '@carpool/contract/carpool/inputs';
import { CARPOOL_LIMITS } from '@carpool/contract/carpool/limits';
import type { Report } from '@carpool/contract/carpool/schemas';
import type { List } from '@carpool/contract/shapes';
import { canReportNoShow } from '@carpool/rules/carpool/booking';
import { DAY_MS, toIso } from '@carpool/rules/time';
import { sql, type Expression } from 'kysely';
import { pageByAge, type Paging } from '../../db/by-age';
import type { Db } from '../../db/database';
import type { Tx } from '../../platform/store';
import { partyOf } from './bookings';
import { notFound, refuse } from './refuse';
import { findBooking, lockTrip, lockUser } from './rows';

export async function addReport(
  tx: Tx,
  reporterId: string,
  { tripId, bookingId, reason, ...input }: ReportInput,
): Promise<{ id: string }> {
  await lockUser(tx, reporterId);
  const trip = await lockTrip(tx, tripId);
  const booking = bookingId ? await findBooking(tx.db, bookingId) : undefined;
  if (booking && booking.tripId !== tripId) throw notFound();
  const byDriver = booking && partyOf(reporterId, booking, trip) === 'driver';
  const reportedId = byDriver ? booking.passengerId : trip.driverId;
  if (reportedId === reporterId) refuse('forbidden');
  const due = booking && canReportNoShow(booking.status, trip.departAt, tx.nowMs);
  if (reason === 'no_show' && !due) refuse('no_show_too_early');

  const report = { tripId, reporterId, reportedId, reason, details: input.details || null };
  const today = await tx.db
    .selectFrom('reports')
    .selectAll()
    .where('reporterId', '=', reporterId)
    .where('createdAt', '>', toIso(tx.nowMs - DAY_MS))
    .execute();
  const fields = Object.keys(report) as (keyof typeof report)[];
  const repeated = today.find((row) => fields.every((field) => row[field] === report[field]));
  if (repeated) return repeated;
  if (today.length >= CARPOOL_LIMITS.reportsPerDay) refuse('rate_limited');

  const reportedRole = byDriver ? 'passenger' : 'driver';
  return tx.db
    .insertInto('reports')
    .values({ ...report, reportedRole, createdAt: toIso(tx.nowMs) })
    .returning('id')
    .executeTakeFirstOrThrow();
}

const person = (column: 'reporter_id' | 'reported_id') => sql<Report['reporter']>`(
  select json_build_object('id', id, 'displayName', display_name, 'phone', phone)
  from users where id = reports.${sql.raw(column)}
)`;

async function readReports(
  db: Db,
  condition: Expression<boolean>,
  first: 'oldest' | 'newest',
  paging: Paging,
): Promise<List<Report>> {
  const reports = db
    .selectFrom('reports')
    .innerJoin('trips', 'trips.id', 'reports.tripId')
    .selectAll('reports')
    .select(['fromLabel', 'fromCountry', 'toLabel', 'departAt'])
    .select([person('reporter_id').as('reporter'), person('reported_id').as('reported')])
    .select(
      sql<number>`(
        select greatest(count(*), 1) from reports others where reported_id = reports.reported_id
      )`.as('reportsAgainst'),
    )
    .where(condition);
  const page = await pageByAge(reports, first, paging, 'reports');
  const items = page.items.map(
    ({ tripId, fromLabel, fromCountry, toLabel, departAt, ...report }) => ({
      ...report,
      trip: { id: tripId, fromLabel, fromCountry, toLabel, departAt },
    }),
  );
  return { ...page, items };
}

export const listReports = (
  db: Db,
  { status, ...paging }: Paging & { status: Report['status'] },
): Promise<List<Report>> =>
  readReports(db, sql`reports.status = ${status}`, status === 'open' ? 'oldest' : 'newest', paging);

/** A report that a colleague has already resolved keeps their note. */
export async function resolveReport(tx: Tx, id: string, note?: string | null): Promise<Report> {
  await tx.db
    .updateTable('reports')
    .set({ status: 'resolved', note: note || null, resolvedAt: toIso(tx.nowMs) })
    .where((eb) => eb.and({ id, status: 'open' }))
    .execute();
  const [report] = (await readReports(tx.db, sql`reports.id = ${id}`, 'oldest', { limit: 1 }))
    .items;
  if (!report) throw notFound();
  return report;
}
